package pmtiles

import (
	"encoding/binary"
	"errors"
	"fmt"
	"io"
)

const (
	magicNumber      = "PMTiles"
	supportedVersion = 3
	tileTypeVector   = 1
	compressionNone  = 1
	compressionGzip  = 2
)

// section is a byte range of the archive.
type section struct{ Offset, Length uint64 }

// contains reports whether inner, whose offset is relative to s, ends within s.
func (s section) contains(inner section) bool {
	return inner.Offset <= s.Length && inner.Length <= s.Length-inner.Offset
}

// header has the layout of the first 127 bytes of an archive.
type header struct {
	Magic               [7]byte
	Version             uint8
	RootDirectory       section
	Metadata            section
	LeafDirectories     section
	TileData            section
	_                   [25]byte // Tile counts and the clustered flag.
	InternalCompression uint8
	TileCompression     uint8
	TileType            uint8
	MinZoom             uint8
	MaxZoom             uint8
	_                   [25]byte // Bounds and centre.
}

func readHeader(source io.ReaderAt, size int64) (header, error) {
	var h header
	if err := binary.Read(io.NewSectionReader(source, 0, size), binary.LittleEndian, &h); err != nil {
		return header{}, fmt.Errorf("read PMTiles header: %w", err)
	}
	if string(h.Magic[:]) != magicNumber {
		return header{}, errors.New("not a PMTiles archive")
	}
	if h.Version != supportedVersion {
		return header{}, fmt.Errorf("unsupported PMTiles version %d, expected %d", h.Version, supportedVersion)
	}
	if h.TileType != tileTypeVector {
		return header{}, fmt.Errorf("unsupported tile type %d, expected vector tiles (MVT)", h.TileType)
	}
	for _, compression := range []uint8{h.InternalCompression, h.TileCompression} {
		if compression != compressionNone && compression != compressionGzip {
			return header{}, fmt.Errorf("unsupported compression %d, expected gzip or none", compression)
		}
	}
	file := section{Length: uint64(size)}
	for _, part := range []section{h.RootDirectory, h.Metadata, h.LeafDirectories, h.TileData} {
		if !file.contains(part) {
			return header{}, fmt.Errorf("truncated archive: a section of %d bytes at offset %d exceeds the file size %d", part.Length, part.Offset, size)
		}
	}
	return h, nil
}
