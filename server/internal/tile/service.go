// Package tile renders and caches raster map tiles.
package tile

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime"
	"sync"
	"time"

	"github.com/paulmach/orb/maptile"
	"golang.org/x/sync/semaphore"
	"golang.org/x/sync/singleflight"

	"thikana/server/internal/apperror"
	"thikana/server/internal/geocode"
	"thikana/server/internal/tile/streets"
)

const (
	maxZoom = 18
	// maxRenderCount bounds the memory of simultaneous renders on a machine with many cores.
	maxRenderCount = 4
	queueTimeout   = 10 * time.Second
)

var (
	// ErrNotFound is the refusal of a tile outside the map.
	ErrNotFound = apperror.New(apperror.KindNotFound, "tile_not_found", "This map tile does not exist")
	errBusy     = apperror.New(apperror.KindUnavailable, "tiles_busy", "The map is busy. Please try again")
)

// Config holds the tile settings.
type Config struct {
	ArchiveDirectory string `env:"TILE_ARCHIVE_DIRECTORY"`
	CacheMegabytes   uint32 `env:"TILE_CACHE_MEGABYTES" envDefault:"512"`
}

// Service renders and caches tiles.
type Service struct {
	streets *streets.Library
	cache   *diskCache
	// loadRenderer decodes the bundled data on the first request for a tile.
	loadRenderer func() (*renderer, error)
	renderSlots  *semaphore.Weighted
	renders      singleflight.Group
}

// Image is an encoded tile.
type Image struct {
	JPEG []byte
	// Version changes with the archives, the bundled data and the style.
	Version string
}

// NewService opens every archive in config.ArchiveDirectory, and the cache in cacheDirectory.
func NewService(config Config, cacheDirectory string, gazetteer *geocode.Gazetteer) (*Service, error) {
	cache, err := openDiskCache(cacheDirectory, int64(config.CacheMegabytes)<<20)
	if err != nil {
		return nil, fmt.Errorf("open tile cache: %w", err)
	}
	library, err := streets.OpenLibrary(config.ArchiveDirectory)
	if err != nil {
		return nil, err
	}
	// Rendering takes at most half of the cores, which leaves the rest to the API.
	slotCount := min(max(runtime.GOMAXPROCS(0)/2, 1), maxRenderCount)
	return &Service{
		streets:      library,
		cache:        cache,
		loadRenderer: sync.OnceValues(func() (*renderer, error) { return newRenderer(library, gazetteer.ListPlaces()) }),
		renderSlots:  semaphore.NewWeighted(int64(slotCount)),
	}, nil
}

// Close releases the archives.
func (s *Service) Close() error { return s.streets.Close() }

// GetTile returns tile from the cache, and renders it first when it is not there.
func (s *Service) GetTile(ctx context.Context, tile maptile.Tile) (Image, error) {
	if tile.Z > maxZoom || !tile.Valid() {
		return Image{}, ErrNotFound
	}
	renderer, err := s.loadRenderer()
	if err != nil {
		return Image{}, err
	}
	// Files of another version are never read again, so the cache evicts them first.
	fileName := fmt.Sprintf("%s-%d-%d-%d.jpg", renderer.version, tile.Z, tile.X, tile.Y)
	data, isCached := s.cache.read(fileName)
	if !isCached {
		data, err = s.renderOnce(ctx, fileName, func() ([]byte, error) { return renderer.renderTile(tile) })
	}
	return Image{JPEG: data, Version: renderer.version}, err
}

// renderOnce waits for a render slot, then calls render unless another request has cached fileName or is
// rendering it. A request that is cancelled while it waits, as when the map is panned, renders nothing.
func (s *Service) renderOnce(ctx context.Context, fileName string, render func() ([]byte, error)) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, queueTimeout)
	defer cancel()
	if err := s.renderSlots.Acquire(ctx, 1); err != nil {
		return nil, errors.Join(errBusy, err)
	}
	defer s.renderSlots.Release(1)

	result, err, _ := s.renders.Do(fileName, func() (any, error) {
		if data, isCached := s.cache.read(fileName); isCached {
			return data, nil
		}
		data, err := render()
		if err != nil {
			return nil, err
		}
		if err := s.cache.write(fileName, data); err != nil {
			slog.Warn("write tile cache", "error", err)
		}
		return data, nil
	})
	if err != nil {
		return nil, err
	}
	return result.([]byte), nil
}
