package pmtiles_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"testing"

	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"

	"thikana/server/internal/pmtiles"
	"thikana/server/internal/pmtiles/pmtilestest"
)

var layouts = map[string]pmtilestest.Options{
	"root directory":   {},
	"leaf directories": {EntriesPerLeaf: 3},
	"uncompressed":     {EntriesPerLeaf: 3, IsUncompressed: true},
}

// buildTiles returns the west half of zoom 3. Its southern tiles are identical, and so form a run.
func buildTiles() map[maptile.Tile][]byte {
	tiles := map[maptile.Tile][]byte{}
	for x := range uint32(4) {
		for y := range uint32(4) {
			tiles[maptile.New(x, y, 3)] = fmt.Appendf(nil, "land %d %d", x, y)
			tiles[maptile.New(x, y+4, 3)] = []byte("sea")
		}
	}
	return tiles
}

func openArchive(data []byte) (*pmtiles.Archive, error) {
	return pmtiles.NewArchive(bytes.NewReader(data), int64(len(data)))
}

func verifyArchive(data []byte) error {
	archive, err := openArchive(data)
	if err != nil {
		return err
	}
	return archive.WalkTiles(func(uint64, uint64, []byte) {})
}

func TestComputeTileIDMatchesTheSpecification(t *testing.T) {
	for tile, expected := range map[maptile.Tile]uint64{
		maptile.New(0, 0, 0): 0, maptile.New(0, 0, 1): 1, maptile.New(0, 1, 1): 2, maptile.New(1, 1, 1): 3,
		maptile.New(1, 0, 1): 4, maptile.New(0, 0, 2): 5, maptile.New(3423, 1763, 12): 19078479,
	} {
		require.Equal(t, expected, pmtiles.ComputeTileID(tile), "%v", tile)
	}
}

func TestReadTileReturnsEachStoredTileAndNoOther(t *testing.T) {
	for name, options := range layouts {
		t.Run(name, func(t *testing.T) {
			expected := buildTiles()
			archive, err := openArchive(pmtilestest.BuildArchive(expected, options))
			require.NoError(t, err)

			for _, tile := range maptile.ChildrenInZoomRange(maptile.New(0, 0, 0), 0, 4) {
				actual, err := archive.ReadTile(tile)
				require.NoError(t, err)
				require.Equal(t, expected[tile], actual, "%v", tile)
			}
		})
	}
}

func TestWalkTilesVisitsEachRunOnce(t *testing.T) {
	archive, err := openArchive(pmtilestest.BuildArchive(buildTiles(), layouts["leaf directories"]))
	require.NoError(t, err)

	actual := map[string]uint64{}
	require.NoError(t, archive.WalkTiles(func(_, runLength uint64, data []byte) { actual[string(data)] += runLength }))

	require.Len(t, actual, 17)
	require.EqualValues(t, 16, actual["sea"])
}

func TestInvalidArchiveIsRefusedWithTheCause(t *testing.T) {
	setByte := func(offset int, value byte) func([]byte) []byte {
		return func(data []byte) []byte {
			data[offset] = value
			return data
		}
	}
	for expected, corrupt := range map[string]func([]byte) []byte{
		"read PMTiles header":           func(data []byte) []byte { return data[:20] },
		"not a PMTiles archive":         setByte(0, 'X'),
		"unsupported PMTiles version 2": setByte(pmtilestest.VersionOffset, 2),
		"unsupported tile type 2":       setByte(pmtilestest.TileTypeOffset, 2),
		"unsupported compression 3":     setByte(pmtilestest.TileCompressionOffset, 3),
		"unsupported compression 4":     setByte(pmtilestest.InternalCompressionOffset, 4),
		"truncated archive":             func(data []byte) []byte { return data[:len(data)-1] },
		"read directory":                setByte(pmtilestest.HeaderLength, 0),
		"invalid checksum":              func(data []byte) []byte { return setByte(len(data)-1, 0xFF)(data) },
	} {
		t.Run(expected, func(t *testing.T) {
			require.ErrorContains(t, verifyArchive(corrupt(pmtilestest.BuildArchive(buildTiles(), pmtilestest.Options{}))), expected)
		})
	}
}

func TestLeafDirectoryCycleIsAnError(t *testing.T) {
	tile := maptile.New(0, 0, 0)
	data := pmtilestest.BuildArchive(map[maptile.Tile][]byte{tile: []byte("land")}, layouts["uncompressed"])
	// The root and its only leaf have the same length, so the root can serve as its own leaf.
	const leafSectionOffset = 40
	binary.LittleEndian.PutUint64(data[leafSectionOffset:], pmtilestest.HeaderLength)

	require.ErrorContains(t, verifyArchive(data), "nested")
}

func TestArchiveWithNoTilesIsAnError(t *testing.T) {
	require.ErrorContains(t, verifyArchive(pmtilestest.BuildArchive(nil, pmtilestest.Options{})), "no entries")
}

func TestOversizedTileIsAnError(t *testing.T) {
	data := pmtilestest.BuildArchive(map[maptile.Tile][]byte{{}: make([]byte, 9<<20)}, pmtilestest.Options{})

	require.ErrorContains(t, verifyArchive(data), "decompressed size exceeds")
}

// FuzzArchive checks that no input panics or hangs, and that an archive that verifies can be read.
func FuzzArchive(f *testing.F) {
	for _, options := range layouts {
		f.Add(pmtilestest.BuildArchive(buildTiles(), options))
	}
	tiles := maptile.ChildrenInZoomRange(maptile.New(0, 0, 0), 0, 3)
	f.Fuzz(func(t *testing.T, data []byte) {
		archive, err := openArchive(data)
		if err != nil {
			return
		}
		isVerified := verifyArchive(data) == nil
		for _, tile := range tiles {
			if _, err := archive.ReadTile(tile); isVerified {
				require.NoError(t, err)
			}
		}
	})
}
