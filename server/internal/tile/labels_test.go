package tile

import (
	"image"
	"image/draw"
	"slices"
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/require"

	"thikana/server/internal/geocode"
	"thikana/server/internal/tile/feature"
	"thikana/server/internal/tile/label"
	"thikana/server/internal/tile/tiletest"
)

// view is a square of adjacent tiles, with the labels that each one draws.
type view map[maptile.Tile][]label.Label

func placeView(t *testing.T, renderer *renderer, center orb.Point, zoom maptile.Zoom) view {
	tiles := view{}
	middle := maptile.At(center, zoom)
	for x := middle.X - 2; x <= middle.X+2; x++ {
		for y := middle.Y - 2; y <= middle.Y+2; y++ {
			tile := maptile.New(x, y, zoom)
			_, features, err := renderer.loadStreets(tile)
			require.NoError(t, err)
			labels, err := renderer.placeLabels(tile, features)
			require.NoError(t, err)
			tiles[tile] = slices.DeleteFunc(labels, func(placed label.Label) bool { return !placed.Bound.Intersects(computePixelBound(tile)) })
		}
	}
	return tiles
}

func computePixelBound(tile maptile.Tile) orb.Bound {
	return feature.ScaleBound(feature.ComputeWorldBound(tile), feature.ComputeWorldSize(tile.Z))
}

func containsLabel(labels []label.Label, target label.Label) bool {
	return slices.ContainsFunc(labels, func(other label.Label) bool { return other.Name == target.Name && other.Bound == target.Bound })
}

// listLabels returns each label once, however many tiles draw it.
func (v view) listLabels() []label.Label {
	var distinct []label.Label
	for _, labels := range v {
		for _, placed := range labels {
			if !containsLabel(distinct, placed) {
				distinct = append(distinct, placed)
			}
		}
	}
	return distinct
}

func (v view) listNames() []string {
	var names []string
	for _, placed := range v.listLabels() {
		names = append(names, placed.Name)
	}
	return names
}

func loadPlaces(t *testing.T) []geocode.Place {
	gazetteer, err := geocode.Load()
	require.NoError(t, err)
	return gazetteer.ListPlaces()
}

func TestLabelsAcrossTileEdges(t *testing.T) {
	renderer := openRenderer(t, tiletest.WriteArchive(t, 1), loadPlaces(t))
	var views []view
	for zoom := maptile.Zoom(4); zoom <= 17; zoom++ {
		views = append(views, placeView(t, renderer, tiletest.Town.Center(), zoom))
	}
	forEachPair := func(check func(a, b label.Label)) {
		for _, tiles := range views {
			labels := tiles.listLabels()
			require.NotEmpty(t, labels)
			for index, a := range labels {
				for _, b := range labels[:index] {
					check(a, b)
				}
			}
		}
	}

	t.Run("none is cut", func(t *testing.T) {
		for _, tiles := range views {
			for _, placed := range tiles.listLabels() {
				for tile, labels := range tiles {
					if placed.Bound.Intersects(computePixelBound(tile)) {
						require.True(t, containsLabel(labels, placed), "tile %v omits its part of %s", tile, placed.Name)
					}
				}
			}
		}
	})
	t.Run("none overlaps another", func(t *testing.T) {
		forEachPair(func(a, b label.Label) {
			for _, box := range a.Boxes {
				if slices.ContainsFunc(b.Boxes, box.Intersects) {
					t.Fatalf("%s overlaps %s", a.Name, b.Name)
				}
			}
		})
	})
	t.Run("none is doubled", func(t *testing.T) {
		forEachPair(func(a, b label.Label) {
			if a.Name == b.Name {
				require.Greater(t, planar.Distance(a.Bound.Center(), b.Bound.Center()), feature.TileSize/2.0, a.Name)
			}
		})
	})
}

func TestLabelsDrawOnlyInsideTheirBoxes(t *testing.T) {
	renderer := openRenderer(t, tiletest.WriteArchive(t, 1), nil)
	for tile, labels := range placeView(t, renderer, tiletest.Town.Center(), 15) {
		pixels := image.NewRGBA(image.Rect(0, 0, feature.TileSize, feature.TileSize))
		label.Draw(pixels, tile, labels)
		require.Equal(t, len(labels) > 0, slices.Max(pixels.Pix) > 0)

		origin := computePixelBound(tile).Min
		for _, placed := range labels {
			for _, box := range placed.Boxes {
				area := image.Rect(int(box.Min[0]), int(box.Min[1]), int(box.Max[0])+1, int(box.Max[1])+1)
				draw.Draw(pixels, area.Sub(image.Pt(int(origin[0]), int(origin[1]))), image.Transparent, image.Point{}, draw.Src)
			}
		}
		require.Zero(t, slices.Max(pixels.Pix), "tile %v", tile)
	}
}

func TestArchiveNamesRoadsStationsAndNeighbourhoods(t *testing.T) {
	names := placeView(t, openRenderer(t, tiletest.WriteArchive(t, 1), nil), tiletest.Town.Center(), 15).listNames()

	for _, expected := range []string{"Main Road", "Cross Road", "Halt", "Sector"} {
		require.Contains(t, strings.Join(names, ","), expected)
	}
}

func TestCuratedLocalityWinsOverTheArchivesNames(t *testing.T) {
	places := []geocode.Place{buildCuratedLocality("HSR Layout", tiletest.Town.Center())}

	names := placeView(t, openRenderer(t, tiletest.WriteArchive(t, 1), places), tiletest.Town.Center(), 14).listNames()

	require.Contains(t, names, "HSR Layout")
}

func TestTwoSpellingsOfANameAreLabelledOnce(t *testing.T) {
	position := orb.Point{77.67, 12.93}
	places := []geocode.Place{buildCuratedLocality("Bellandur", position), buildCuratedLocality("Bellanduru", orb.Point{77.67, 12.94})}

	require.Equal(t, []string{"Bellandur"}, placeView(t, openRenderer(t, "", places), position, 13).listNames())
}

func TestNameInAScriptOutsideTheFontIsLeftOut(t *testing.T) {
	position := orb.Point{77.67, 12.93}

	require.Empty(t, placeView(t, openRenderer(t, "", []geocode.Place{buildCuratedLocality("ಅಗರ", position)}), position, 13).listNames())
}

func TestCountryViewNamesEveryMetro(t *testing.T) {
	names := placeView(t, openRenderer(t, "", loadPlaces(t)), orb.Point{80, 21}, 4).listNames()

	require.Subset(t, names, []string{"Ahmedabad", "Bengaluru", "Chennai", "Delhi", "Hyderabad", "Kolkata", "Mumbai", "Pune"})
}
