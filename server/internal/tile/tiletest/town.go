// Package tiletest builds a street archive of an invented town, for tests.
package tiletest

import (
	"fmt"
	"math/rand/v2"
	"os"
	"path/filepath"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"

	"thikana/server/internal/pmtiles/pmtilestest"
)

const (
	extent = mvt.DefaultExtent
	buffer = 64
)

// Town is the area that the archive covers, at zooms 13 and 14. It lies on land, in Bengaluru.
var Town = maptile.At(orb.Point{77.64, 12.91}, 13)

// WriteArchive writes the town's archive in a new directory, which it returns. seed positions the names.
// The middle of each archive tile is a lake.
func WriteArchive(t testing.TB, seed uint64) string {
	t.Helper()
	random := rand.New(rand.NewPCG(seed, 0))
	tiles := map[maptile.Tile][]byte{}
	for _, tile := range append(Town.Children(), Town) {
		data, err := mvt.Marshal(buildLayers(random))
		require.NoError(t, err)
		tiles[tile] = data
	}
	return WriteFile(t, "town.pmtiles", pmtilestest.BuildArchive(tiles, pmtilestest.Options{EntriesPerLeaf: 2}))
}

// WriteFile writes data to a file in a new directory, which it returns.
func WriteFile(t testing.TB, name string, data []byte) string {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, name), data, 0o644))
	return directory
}

func buildLayers(random *rand.Rand) mvt.Layers {
	collections := map[string]*geojson.FeatureCollection{}
	add := func(layer, kind, detail, name string, geometry orb.Geometry) {
		if collections[layer] == nil {
			collections[layer] = geojson.NewFeatureCollection()
		}
		added := geojson.NewFeature(geometry)
		added.Properties = geojson.Properties{"kind": kind, "kind_detail": detail, "name": name}
		collections[layer].Append(added)
	}
	wholeTile := orb.Bound{Max: orb.Point{extent, extent}}
	add("earth", "earth", "", "", wholeTile.Pad(buffer).ToPolygon())
	add("water", "water", "lake", "", wholeTile.Pad(-extent*3/8).ToPolygon())
	for index := range 4 {
		position := float64(300 + index*1100)
		add("roads", "major_road", "primary", fmt.Sprintf("Main Road %d", index), orb.LineString{{position, -buffer}, {position, extent + buffer}})
		add("roads", "major_road", "trunk", fmt.Sprintf("Cross Road %d", index), orb.LineString{{-buffer, position}, {extent + buffer, position}})
	}
	pickPoint := func() orb.Point { return orb.Point{float64(random.IntN(extent)), float64(random.IntN(extent))} }
	for range 3 {
		add("pois", "station", "", fmt.Sprintf("Halt %d", random.IntN(1e6)), pickPoint())
	}
	for range 20 {
		add("places", "neighbourhood", "", fmt.Sprintf("Sector %d", random.IntN(1e6)), pickPoint())
	}

	// The two entrances of a station lie on either side of each tile's west and east edge.
	for _, x := range []float64{-buffer / 2, buffer / 2, extent - buffer/2, extent + buffer/2} {
		add("pois", "station", "", "Junction", orb.Point{x, 900})
	}

	var layers mvt.Layers
	for _, name := range []string{"earth", "water", "roads", "pois", "places"} {
		layers = append(layers, mvt.NewLayer(name, collections[name]))
	}
	return layers
}
