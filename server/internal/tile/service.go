// Package tile renders and caches raster map tiles.
package tile

import "thikana/server/internal/geocode"

// Config holds the tile settings.
type Config struct {
	ArchiveDirectory string `env:"TILE_ARCHIVE_DIRECTORY"`
}

// Service renders and caches tiles.
type Service struct{}

// NewService opens every archive in config.ArchiveDirectory, and the cache in cacheDirectory.
func NewService(config Config, cacheDirectory string, gazetteer *geocode.Gazetteer) (*Service, error) {
	return &Service{}, nil
}

// Close releases the archives.
func (s *Service) Close() error { return nil }
