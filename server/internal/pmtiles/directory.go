package pmtiles

import (
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
	"math"
	"sort"

	"github.com/paulmach/orb/maptile"
)

// columnCount is the number of varints in an entry: tile id, run length, length and offset.
const columnCount = 4

// entry locates the data of runLength consecutive tiles, or a leaf directory when runLength is 0.
type entry struct {
	tileID    uint64
	runLength uint64
	section
}

func (e entry) isLeaf() bool { return e.runLength == 0 }

// directory is sorted by tileID.
type directory []entry

func parseDirectory(data []byte) (directory, error) {
	reader := bytes.NewReader(data)
	entryCount, err := binary.ReadUvarint(reader)
	if err != nil {
		return nil, fmt.Errorf("read entry count: %w", err)
	}
	if entryCount == 0 {
		return nil, errors.New("no entries")
	}
	if entryCount > uint64(reader.Len()/columnCount) {
		return nil, fmt.Errorf("%d entries cannot fit in %d bytes", entryCount, len(data))
	}
	var columns [columnCount][]uint64
	for column := range columns {
		columns[column] = make([]uint64, entryCount)
		for index := range columns[column] {
			if columns[column][index], err = binary.ReadUvarint(reader); err != nil {
				return nil, fmt.Errorf("read entry %d: %w", index, err)
			}
		}
	}
	idDeltas, runLengths, lengths, offsets := columns[0], columns[1], columns[2], columns[3]

	entries := make(directory, entryCount)
	var previous entry
	for index := range entries {
		current := entry{previous.tileID + idDeltas[index], runLengths[index], section{offsets[index] - 1, lengths[index]}}
		if index > 0 && current.tileID <= previous.tileID {
			return nil, errors.New("tile ids are not ascending")
		}
		if current.runLength > math.MaxUint64-current.tileID {
			return nil, fmt.Errorf("run length %d overflows the tile id", current.runLength)
		}
		// Offsets are stored plus one, and 0 means contiguous with the previous entry.
		if offsets[index] == 0 {
			current.Offset = previous.Offset + previous.Length
		}
		entries[index], previous = current, current
	}
	return entries, nil
}

// findEntry returns the run that holds tileID, or the leaf directory that may hold it.
func (d directory) findEntry(tileID uint64) (entry, bool) {
	index := sort.Search(len(d), func(index int) bool { return d[index].tileID > tileID }) - 1
	if index < 0 {
		return entry{}, false
	}
	return d[index], d[index].isLeaf() || tileID-d[index].tileID < d[index].runLength
}

// ComputeTileID returns the number of tiles at lower zooms plus tile's index on its zoom's Hilbert curve.
func ComputeTileID(tile maptile.Tile) uint64 {
	id := (uint64(1)<<(2*tile.Z) - 1) / 3
	x, y := uint64(tile.X), uint64(tile.Y)
	for half := uint64(1) << tile.Z / 2; half > 0; half /= 2 {
		isEast, isSouth := x >= half, y >= half
		x, y = x%half, y%half
		switch {
		case !isEast && !isSouth:
			x, y = y, x
		case !isEast:
			id += half * half
		case isSouth:
			id += 2 * half * half
		default:
			id += 3 * half * half
			x, y = half-1-y, half-1-x
		}
	}
	return id
}
