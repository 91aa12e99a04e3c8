// Package basemap holds the bundled map of India, which cmd/generate-basemap writes.
package basemap

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/project"

	"thikana/server/internal/tile/feature"
)

// Data is one gzipped vector tile of the whole world, with a layer for each feature.Class.
//
//go:embed basemap.mvt.gz
var Data []byte

// Load returns the base map's features, decoded on the first call.
var Load = sync.OnceValues(func() (feature.Set, error) {
	layers, err := mvt.UnmarshalGzipped(Data)
	if err != nil {
		return nil, fmt.Errorf("decode base map: %w", err)
	}
	features := feature.Set{}
	for _, layer := range layers {
		projectToWorld := func(point orb.Point) orb.Point { return feature.ScalePoint(point, 1/float64(layer.Extent)) }
		for _, source := range layer.Features {
			name, minZoom := source.Properties.MustString("name", ""), source.Properties.MustFloat64("min_zoom", 0)
			features.Add(feature.Class(layer.Name), name, minZoom, project.Geometry(source.Geometry, projectToWorld))
		}
	}
	return features, nil
})
