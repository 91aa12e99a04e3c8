package tile

import (
	"bytes"
	"image/color"
	"image/jpeg"
	"math"
	"slices"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
	"thikana/server/internal/geocode"
	"thikana/server/internal/tile/feature"
	"thikana/server/internal/tile/streets"
	"thikana/server/internal/tile/tiletest"
)

var (
	waterColor       = color.RGBA{R: 0xB5, G: 0xD8, B: 0xF5}
	landColor        = color.RGBA{R: 0xEE, G: 0xF1, B: 0xF5}
	countryColor     = color.RGBA{R: 0xF7, G: 0xF9, B: 0xFC}
	foreignLandColor = color.RGBA{R: 0xE1, G: 0xE7, B: 0xEF}
)

func openRenderer(t *testing.T, archiveDirectory string, places []geocode.Place) *renderer {
	library, err := streets.OpenLibrary(archiveDirectory)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, library.Close()) })
	renderer, err := newRenderer(library, places)
	require.NoError(t, err)
	return renderer
}

func buildCuratedLocality(name string, position orb.Point) geocode.Place {
	return geocode.Place{Place: api.Place{Name: name, Kind: api.PlaceKindLocality, Lng: position[0], Lat: position[1]}, IsCurated: true}
}

// requireColorNear asserts the median colour around position, which ignores thin lines, dots and JPEG noise.
func requireColorNear(t *testing.T, expected color.RGBA, renderer *renderer, position orb.Point, zoom maptile.Zoom) {
	t.Helper()
	data, err := renderer.renderTile(maptile.At(position, zoom))
	require.NoError(t, err)
	pixels, err := jpeg.Decode(bytes.NewReader(data))
	require.NoError(t, err)

	const radius = 4
	var center [2]int
	for axis, coordinate := range maptile.Fraction(position, zoom) {
		center[axis] = min(max(int(math.Mod(coordinate, 1)*feature.TileSize), radius), feature.TileSize-1-radius)
	}
	var samples []color.RGBA
	for y := -radius; y <= radius; y++ {
		for x := -radius; x <= radius; x++ {
			samples = append(samples, color.RGBAModel.Convert(pixels.At(center[0]+x, center[1]+y)).(color.RGBA))
		}
	}
	slices.SortFunc(samples, func(a, b color.RGBA) int { return int(a.R) - int(b.R) })
	actual := samples[len(samples)/2]
	require.InDeltaSlice(t, []uint8{expected.R, expected.G, expected.B}, []uint8{actual.R, actual.G, actual.B}, 4, "at %v, zoom %d", position, zoom)
}

func TestBaseMapDrawsTheBorderThatIndiaPublishes(t *testing.T) {
	renderer := openRenderer(t, "", nil)
	gilgit, aksaiChin, tawang, muzaffarabad := orb.Point{74.3, 35.9}, orb.Point{79.5, 35.1}, orb.Point{91.9, 27.6}, orb.Point{73.7, 34.4}

	for _, position := range []orb.Point{gilgit, aksaiChin, tawang, muzaffarabad} {
		requireColorNear(t, countryColor, renderer, position, 9)
	}
}

func TestBaseMapDrawsNeighboursAndTheSea(t *testing.T) {
	renderer := openRenderer(t, "", nil)

	requireColorNear(t, foreignLandColor, renderer, orb.Point{64, 27}, 4)
	requireColorNear(t, foreignLandColor, renderer, orb.Point{20, 20}, 2)
	requireColorNear(t, waterColor, renderer, orb.Point{88, 10}, 4)
}

func TestBaseMapKeepsLandAndSeaAtEveryStreetZoom(t *testing.T) {
	renderer := openRenderer(t, "", nil)

	for zoom := maptile.Zoom(gridMinZoom); zoom <= maxZoom; zoom++ {
		requireColorNear(t, landColor, renderer, orb.Point{78.4, 17.4}, zoom)
		requireColorNear(t, waterColor, renderer, orb.Point{72.5, 19}, zoom)
	}
}

func TestCuratedLocalityIsNeverInTheSea(t *testing.T) {
	renderer := openRenderer(t, "", []geocode.Place{buildCuratedLocality("Island", orb.Point{72.5, 19})})

	requireColorNear(t, color.RGBA{R: 0xFA, G: 0xFB, B: 0xFE}, renderer, orb.Point{72.5, 19.005}, 15)
}

func TestArchiveIsDrawnBeyondItsDeepestZoom(t *testing.T) {
	renderer := openRenderer(t, tiletest.WriteArchive(t, 1), nil)
	lake := tiletest.Town.Children()[0].Center()

	for zoom := maptile.Zoom(15); zoom <= maxZoom; zoom++ {
		requireColorNear(t, waterColor, renderer, lake, zoom)
	}
}

func TestTileOutsideTheArchiveShowsTheBaseMap(t *testing.T) {
	tile := maptile.At(orb.Point{72.83, 19.06}, 14)
	expected, err := openRenderer(t, "", nil).renderTile(tile)
	require.NoError(t, err)

	actual, err := openRenderer(t, tiletest.WriteArchive(t, 1), nil).renderTile(tile)

	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

func TestVersionDependsOnArchiveContentAlone(t *testing.T) {
	version := openRenderer(t, tiletest.WriteArchive(t, 1), nil).version

	require.Equal(t, version, openRenderer(t, tiletest.WriteArchive(t, 1), nil).version)
	require.NotEqual(t, version, openRenderer(t, tiletest.WriteArchive(t, 2), nil).version)
}

func TestVersionChangesWithThePlaces(t *testing.T) {
	before := openRenderer(t, "", []geocode.Place{buildCuratedLocality("Ulsoor", orb.Point{77.62, 12.98})})
	after := openRenderer(t, "", []geocode.Place{buildCuratedLocality("Halasuru", orb.Point{77.62, 12.98})})

	require.NotEqual(t, before.version, after.version)
}
