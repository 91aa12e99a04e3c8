// Package streets reads map features from PMTiles archives in the Protomaps basemap schema.
package streets

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"hash"
	"os"
	"path/filepath"
	"strings"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/paulmach/orb/maptile"

	"thikana/server/internal/pmtiles"
	"thikana/server/internal/tile/feature"
)

const (
	// minSourceZoom is the first archive zoom in use. A city's archive has too few tiles below it to draw a region.
	minSourceZoom = 9
	// decodedTileCount bounds memory: the densest tile decodes to about 2 MB.
	decodedTileCount = 12
)

// Library is the set of open archives. It is safe for concurrent use.
type Library struct {
	archives []archive
	digest   hash.Hash
	decoded  *lru.Cache[maptile.Tile, feature.Set]
}

type archive struct {
	*pmtiles.Archive
	file *os.File
}

// Source is the archive tile that covers an area best.
type Source struct {
	archive archive
	tile    maptile.Tile
	// IsDetailed is false beyond the edge of an extract, where only a coarser ancestor tile exists.
	IsDetailed bool
}

// OpenLibrary opens and verifies every .pmtiles file in directory. An empty string gives an empty Library.
func OpenLibrary(directory string) (*Library, error) {
	decoded, err := lru.New[maptile.Tile, feature.Set](decodedTileCount)
	if err != nil {
		return nil, err
	}
	library := &Library{digest: sha256.New(), decoded: decoded}
	if directory == "" {
		return library, nil
	}
	entries, err := os.ReadDir(directory)
	if err != nil {
		return nil, fmt.Errorf("read TILE_ARCHIVE_DIRECTORY: %w", err)
	}
	for _, entry := range entries {
		if !strings.EqualFold(filepath.Ext(entry.Name()), ".pmtiles") {
			continue
		}
		path := filepath.Join(directory, entry.Name())
		if err := library.openArchive(path); err != nil {
			return nil, errors.Join(fmt.Errorf("tile archive %s: %w", path, err), library.Close())
		}
	}
	return library, nil
}

// Close closes every archive.
func (l *Library) Close() error {
	var err error
	for _, archive := range l.archives {
		err = errors.Join(err, archive.file.Close())
	}
	return err
}

// GetDigest returns a hash of every tile in the archives.
func (l *Library) GetDigest() []byte { return l.digest.Sum(nil) }

// FindSource returns the deepest archive tile that is area or its ancestor, or nil when there is none.
func (l *Library) FindSource(area maptile.Tile) (*Source, error) {
	for tile := area; tile.Z >= minSourceZoom; tile = tile.Parent() {
		for _, archive := range l.archives {
			isFound, err := archive.HasTile(tile)
			if err != nil {
				return nil, archive.wrapError(err)
			}
			if isFound {
				return &Source{archive: archive, tile: tile, IsDetailed: tile.Z == min(area.Z, archive.GetMaxZoom())}, nil
			}
		}
	}
	return nil, nil
}

// LoadFeatures returns the features of source. The caller must not modify them.
func (l *Library) LoadFeatures(source *Source) (feature.Set, error) {
	if features, isCached := l.decoded.Get(source.tile); isCached {
		return features, nil
	}
	data, err := source.archive.ReadTile(source.tile)
	if err != nil {
		return nil, source.archive.wrapError(err)
	}
	features, err := decodeTile(data, source.tile)
	if err != nil {
		return nil, source.archive.wrapError(err)
	}
	l.decoded.Add(source.tile, features)
	return features, nil
}

func (l *Library) openArchive(path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	reader, err := l.verifyArchive(file)
	if err != nil {
		return errors.Join(err, file.Close())
	}
	l.archives = append(l.archives, archive{reader, file})
	return nil
}

// verifyArchive reads every tile of file into the digest, and checks the schema.
func (l *Library) verifyArchive(file *os.File) (*pmtiles.Archive, error) {
	info, err := file.Stat()
	if err != nil {
		return nil, err
	}
	reader, err := pmtiles.NewArchive(file, info.Size())
	if err != nil {
		return nil, err
	}
	hasKnownFeatures := false
	err = reader.WalkTiles(func(tileID, runLength uint64, data []byte) {
		fmt.Fprintln(l.digest, tileID, runLength, len(data))
		l.digest.Write(data)
		if !hasKnownFeatures {
			features, err := decodeTile(data, maptile.Tile{})
			hasKnownFeatures = err == nil && len(features[feature.Land]) > 0
		}
	})
	if err != nil {
		return nil, err
	}
	if !hasKnownFeatures {
		return nil, errors.New("unsupported schema: no tile has the earth layer of the Protomaps basemap, version 4")
	}
	return reader, nil
}

func (a archive) wrapError(err error) error {
	return fmt.Errorf("tile archive %s: %w", a.file.Name(), err)
}
