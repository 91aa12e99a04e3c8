// Package pmtiles reads vector tiles from PMTiles version 3 archives.
package pmtiles

import (
	"bytes"
	"fmt"
	"io"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/klauspost/compress/gzip"
	"github.com/paulmach/orb/maptile"
)

const (
	// maxSectionBytes limits a tile or a directory, before and after decompression.
	maxSectionBytes = 8 << 20
	// maxDirectoryDepth counts the root, and stops a cycle of leaf directories.
	maxDirectoryDepth = 4
	cachedLeafCount   = 16
)

var errDirectoryDepth = fmt.Errorf("directories are nested more than %d deep", maxDirectoryDepth)

// Archive is safe for concurrent use.
type Archive struct {
	source io.ReaderAt
	header header
	root   directory
	leaves *lru.Cache[section, directory]
}

// NewArchive reads the header and the root directory from source, which is size bytes long.
func NewArchive(source io.ReaderAt, size int64) (*Archive, error) {
	header, err := readHeader(source, size)
	if err != nil {
		return nil, err
	}
	leaves, err := lru.New[section, directory](cachedLeafCount)
	if err != nil {
		return nil, err
	}
	archive := &Archive{source: source, header: header, leaves: leaves}
	if archive.root, err = archive.readDirectory(header.RootDirectory, section{Length: header.RootDirectory.Length}); err != nil {
		return nil, err
	}
	return archive, nil
}

// GetMaxZoom returns the deepest zoom that the archive holds.
func (a *Archive) GetMaxZoom() maptile.Zoom { return maptile.Zoom(a.header.MaxZoom) }

// HasTile reports whether the archive holds tile.
func (a *Archive) HasTile(tile maptile.Tile) (bool, error) {
	_, isFound, err := a.findEntry(ComputeTileID(tile))
	return isFound, err
}

// ReadTile returns the decompressed tile, or nil when the archive does not hold it.
func (a *Archive) ReadTile(tile maptile.Tile) ([]byte, error) {
	match, isFound, err := a.findEntry(ComputeTileID(tile))
	if err != nil || !isFound {
		return nil, err
	}
	return a.readSection(a.header.TileData, match.section, a.header.TileCompression)
}

// WalkTiles calls visit with the decompressed data of each run of identical tiles, in order of tile id.
// It reads the whole archive, so it also finds any corrupt directory or gzip checksum.
func (a *Archive) WalkTiles(visit func(tileID, runLength uint64, data []byte)) error {
	var nextTileID uint64
	var walkDirectory func(entries directory, depth int) error
	walkDirectory = func(entries directory, depth int) error {
		if depth > maxDirectoryDepth {
			return errDirectoryDepth
		}
		for _, current := range entries {
			if current.tileID < nextTileID {
				return fmt.Errorf("tile id %d is out of order", current.tileID)
			}
			if current.isLeaf() {
				leaf, err := a.readLeaf(current.section)
				if err != nil {
					return err
				}
				if err := walkDirectory(leaf, depth+1); err != nil {
					return err
				}
				continue
			}
			data, err := a.readSection(a.header.TileData, current.section, a.header.TileCompression)
			if err != nil {
				return fmt.Errorf("read tile id %d: %w", current.tileID, err)
			}
			visit(current.tileID, current.runLength, data)
			nextTileID = current.tileID + current.runLength
		}
		return nil
	}
	return walkDirectory(a.root, 1)
}

func (a *Archive) findEntry(tileID uint64) (entry, bool, error) {
	entries := a.root
	for range maxDirectoryDepth {
		match, isFound := entries.findEntry(tileID)
		if !isFound || !match.isLeaf() {
			return match, isFound, nil
		}
		var err error
		if entries, err = a.readLeaf(match.section); err != nil {
			return entry{}, false, err
		}
	}
	return entry{}, false, errDirectoryDepth
}

func (a *Archive) readLeaf(part section) (directory, error) {
	if leaf, isCached := a.leaves.Get(part); isCached {
		return leaf, nil
	}
	leaf, err := a.readDirectory(a.header.LeafDirectories, part)
	if err != nil {
		return nil, err
	}
	a.leaves.Add(part, leaf)
	return leaf, nil
}

func (a *Archive) readDirectory(parent, part section) (directory, error) {
	data, err := a.readSection(parent, part, a.header.InternalCompression)
	if err != nil {
		return nil, fmt.Errorf("read directory: %w", err)
	}
	entries, err := parseDirectory(data)
	if err != nil {
		return nil, fmt.Errorf("parse directory: %w", err)
	}
	return entries, nil
}

// readSection returns the decompressed bytes of part, whose offset is relative to parent.
func (a *Archive) readSection(parent, part section, compression uint8) ([]byte, error) {
	if !parent.contains(part) || part.Length > maxSectionBytes {
		return nil, fmt.Errorf("invalid range of %d bytes at offset %d", part.Length, part.Offset)
	}
	data := make([]byte, part.Length)
	if _, err := a.source.ReadAt(data, int64(parent.Offset+part.Offset)); err != nil {
		return nil, err
	}
	if compression == compressionNone {
		return data, nil
	}

	reader, err := gzip.NewReader(bytes.NewReader(data))
	if err != nil {
		return nil, err
	}
	if data, err = io.ReadAll(io.LimitReader(reader, maxSectionBytes+1)); err != nil {
		return nil, err
	}
	if len(data) > maxSectionBytes {
		return nil, fmt.Errorf("decompressed size exceeds %d bytes", maxSectionBytes)
	}
	return data, nil
}
