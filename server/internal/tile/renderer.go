package tile

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"image"
	"image/jpeg"

	"github.com/paulmach/orb/maptile"

	"thikana/server/internal/geocode"
	"thikana/server/internal/tile/basemap"
	"thikana/server/internal/tile/feature"
	"thikana/server/internal/tile/label"
	"thikana/server/internal/tile/paint"
	"thikana/server/internal/tile/streets"
)

const (
	// drawingRevision invalidates cached tiles. Increase it with any change to the drawing code;
	// a change to the style tables or the data needs none.
	drawingRevision = 1
	jpegQuality     = 85
	// gridMinZoom is the zoom from which a tile without detailed streets is schematic.
	gridMinZoom  = 13
	versionBytes = 8
)

// renderer draws tiles. It is safe for concurrent use.
type renderer struct {
	streets *streets.Library
	baseMap feature.Set
	names   *label.Index
	// version is a digest of everything that decides a tile's pixels.
	version string
}

func newRenderer(library *streets.Library, places []geocode.Place) (*renderer, error) {
	baseMap, err := basemap.Load()
	if err != nil {
		return nil, err
	}
	return &renderer{
		streets: library,
		baseMap: addLocalityAreas(baseMap, places),
		names:   label.NewIndex(places, baseMap),
		version: computeVersion(library, places),
	}, nil
}

func computeVersion(library *streets.Library, places []geocode.Place) string {
	digest := sha256.New()
	fmt.Fprintln(digest, drawingRevision, jpegQuality, paint.DescribeStyle(), label.DescribeStyle())
	digest.Write(basemap.Data)
	digest.Write(library.GetDigest())
	for _, place := range places {
		fmt.Fprintln(digest, place.Name, place.Kind, place.Lat, place.Lng, place.IsCurated, place.Prominence, place.Population)
	}
	return hex.EncodeToString(digest.Sum(nil)[:versionBytes])
}

// renderTile returns tile as a JPEG.
func (r *renderer) renderTile(tile maptile.Tile) ([]byte, error) {
	source, features, err := r.loadStreets(tile)
	if err != nil {
		return nil, err
	}
	canvas := paint.NewCanvas(tile)
	if source == nil {
		canvas.DrawBaseMap(r.baseMap)
	} else {
		canvas.DrawStreets(features)
	}
	canvas.DrawBorders(r.baseMap)
	if tile.Z >= gridMinZoom && (source == nil || !source.IsDetailed) {
		canvas.DrawGrid()
	}

	labels, err := r.placeLabels(tile, features)
	if err != nil {
		return nil, err
	}
	label.Draw(canvas.Image, tile, labels)
	return EncodeJPEG(canvas.Image)
}

// loadStreets returns a nil source where no archive covers tile.
func (r *renderer) loadStreets(tile maptile.Tile) (*streets.Source, feature.Set, error) {
	// A tile shows at half its pixel size, so it takes the archive's detail from one zoom lower.
	source, err := r.streets.FindSource(label.FindBlock(tile))
	if err != nil || source == nil {
		return nil, nil, err
	}
	features, err := r.streets.LoadFeatures(source)
	return source, features, err
}

func (r *renderer) placeLabels(tile maptile.Tile, features feature.Set) ([]label.Label, error) {
	var lookupError error
	labels := r.names.PlaceLabels(tile, features, func(block maptile.Tile) bool {
		source, err := r.streets.FindSource(block)
		lookupError = errors.Join(lookupError, err)
		return source != nil && source.IsDetailed
	})
	return labels, lookupError
}

// EncodeJPEG encodes a tile's pixels as the server sends them.
func EncodeJPEG(pixels *image.RGBA) ([]byte, error) {
	var buffer bytes.Buffer
	err := jpeg.Encode(&buffer, pixels, &jpeg.Options{Quality: jpegQuality})
	return buffer.Bytes(), err
}
