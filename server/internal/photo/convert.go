package photo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"io"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp"
	"golang.org/x/sync/semaphore"

	"thikana/server/internal/apperror"
)

const (
	maxLongEdgePixels = 1600
	cardWidthPixels   = 900
	cardHeightPixels  = 600
	maxPixelCount     = 16_000_000
	jpegQuality       = 80
)

var (
	errUnsupportedFormat = apperror.New(apperror.KindUnsupportedMedia, "unsupported_photo_format", "Choose a JPEG, PNG or WebP photo")
	errTooManyPixels     = apperror.New(apperror.KindTooLarge, "photo_too_many_pixels", "This photo's resolution is too high. Choose a smaller copy")
	errDamaged           = apperror.New(apperror.KindInvalid, "damaged_photo", "This photo is damaged. Choose another one")

	decodedPixels = semaphore.NewWeighted(maxPixelCount)
)

// convertImage returns the upright JPEG copies of file, with no metadata.
func convertImage(ctx context.Context, file *io.SectionReader) (map[Variant][]byte, error) {
	config, format, err := image.DecodeConfig(io.NewSectionReader(file, 0, file.Size()))
	if err != nil || (format != "jpeg" && format != "png" && format != "webp") {
		return nil, errUnsupportedFormat
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount > maxPixelCount {
		return nil, errTooManyPixels
	}
	if err := decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return nil, err
	}
	defer decodedPixels.Release(pixelCount)

	decoded, err := imaging.Decode(file, imaging.AutoOrientation(true))
	if err != nil {
		return nil, errDamaged
	}
	full := imaging.Fit(decoded, maxLongEdgePixels, maxLongEdgePixels, imaging.CatmullRom)
	full = imaging.OverlayCenter(imaging.New(full.Rect.Dx(), full.Rect.Dy(), color.White), full, 1)

	copies := map[Variant][]byte{}
	for variant, resized := range map[Variant]image.Image{VariantFull: full, VariantCard: imaging.Fit(full, cardWidthPixels, cardHeightPixels, imaging.CatmullRom)} {
		var encoded bytes.Buffer
		if err := jpeg.Encode(&encoded, resized, &jpeg.Options{Quality: jpegQuality}); err != nil {
			return nil, fmt.Errorf("encode photo: %w", err)
		}
		copies[variant] = encoded.Bytes()
	}
	return copies, nil
}
