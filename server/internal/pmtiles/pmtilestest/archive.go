// Package pmtilestest builds PMTiles archives for tests.
package pmtilestest

import (
	"bytes"
	"compress/gzip"
	"encoding/binary"
	"maps"
	"slices"

	"github.com/paulmach/orb/maptile"

	"thikana/server/internal/pmtiles"
)

// Byte offsets of header fields.
const (
	VersionOffset             = 7
	InternalCompressionOffset = 97
	TileCompressionOffset     = 98
	TileTypeOffset            = 99
	maxZoomOffset             = 101
	HeaderLength              = 127
)

// Options select the archive's layout.
type Options struct {
	// EntriesPerLeaf is 0 for a root directory that lists the tiles itself.
	EntriesPerLeaf int
	IsUncompressed bool
}

type entry struct{ tileID, runLength, offset, length uint64 }

// BuildArchive returns an archive of tiles. Consecutive identical tiles become one run.
func BuildArchive(tiles map[maptile.Tile][]byte, options Options) []byte {
	compress, compression := compressGzip, byte(2)
	if options.IsUncompressed {
		compress, compression = bytes.Clone, 1
	}
	dataByID := map[uint64][]byte{}
	var maxZoom maptile.Zoom
	for tile, data := range tiles {
		dataByID[pmtiles.ComputeTileID(tile)] = data
		maxZoom = max(maxZoom, tile.Z)
	}

	var entries []entry
	var tileData, leaves []byte
	for _, tileID := range slices.Sorted(maps.Keys(dataByID)) {
		if previous, hasPrevious := dataByID[tileID-1]; hasPrevious && bytes.Equal(previous, dataByID[tileID]) {
			entries[len(entries)-1].runLength++
			continue
		}
		data := compress(dataByID[tileID])
		entries = append(entries, entry{tileID, 1, uint64(len(tileData)), uint64(len(data))})
		tileData = append(tileData, data...)
	}
	rootEntries := entries
	if options.EntriesPerLeaf > 0 {
		rootEntries = nil
		for chunk := range slices.Chunk(entries, options.EntriesPerLeaf) {
			leaf := compress(encodeDirectory(chunk))
			rootEntries = append(rootEntries, entry{chunk[0].tileID, 0, uint64(len(leaves)), uint64(len(leaf))})
			leaves = append(leaves, leaf...)
		}
	}

	archive := make([]byte, HeaderLength)
	copy(archive, "PMTiles\x03")
	archive[InternalCompressionOffset], archive[TileCompressionOffset] = compression, compression
	archive[TileTypeOffset], archive[maxZoomOffset] = 1, byte(maxZoom)
	for index, section := range [][]byte{compress(encodeDirectory(rootEntries)), compress([]byte("{}")), leaves, tileData} {
		binary.LittleEndian.PutUint64(archive[8+16*index:], uint64(len(archive)))
		binary.LittleEndian.PutUint64(archive[16+16*index:], uint64(len(section)))
		archive = append(archive, section...)
	}
	return archive
}

func encodeDirectory(entries []entry) []byte {
	var idDeltas, runLengths, lengths, offsets []byte
	var previous entry
	for index, current := range entries {
		idDeltas = binary.AppendUvarint(idDeltas, current.tileID-previous.tileID)
		runLengths = binary.AppendUvarint(runLengths, current.runLength)
		lengths = binary.AppendUvarint(lengths, current.length)
		// Entries are contiguous, which every offset but the first encodes as 0.
		if index == 0 {
			offsets = binary.AppendUvarint(offsets, current.offset+1)
		} else {
			offsets = append(offsets, 0)
		}
		previous = current
	}
	return slices.Concat(binary.AppendUvarint(nil, uint64(len(entries))), idDeltas, runLengths, lengths, offsets)
}

// compressGzip ignores errors because writing to a bytes.Buffer cannot fail.
func compressGzip(data []byte) []byte {
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	_, _ = writer.Write(data)
	_ = writer.Close()
	return buffer.Bytes()
}
