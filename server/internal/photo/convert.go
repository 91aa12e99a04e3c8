package photo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"io"
	"runtime"
	"time"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"thikana/server/internal/apperror"
)

const (
	maxLongEdgePixels = 1600
	fullQuality       = 82
	// The card copy has 2.5 pixels a point on the widest card, which hides the lower quality.
	cardWidthPixels  = 900
	cardHeightPixels = 600
	cardQuality      = 65

	// conversionTimeout covers the wait for memory and the decoding. It is below the app's 15 s.
	conversionTimeout = 12 * time.Second
	// conversionBudgetBytes bounds the memory of all the conversions in progress.
	conversionBudgetBytes = 96 << 20
	// The resized, rotated and cropped copies take about this much, whatever the size of a larger source.
	workingBytesPerPixel = 12
	maxWorkingPixelCount = 4_000_000
)

var (
	errBusy = apperror.New(apperror.KindUnavailable, "photo_timeout", "This photo is taking too long to process. Please try again")

	conversionBudget = semaphore.NewWeighted(conversionBudgetBytes)
)

// convertImage returns the upright JPEG copies of file, with no metadata.
func convertImage(ctx context.Context, file *io.SectionReader) (map[Variant][]byte, error) {
	header, err := readHeader(file)
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithTimeout(ctx, conversionTimeout)
	defer cancel()
	reservedBytes := min(header.decodeBytes+workingBytesPerPixel*min(header.pixelCount, maxWorkingPixelCount), conversionBudgetBytes)
	if err := conversionBudget.Acquire(ctx, reservedBytes); err != nil {
		return nil, errBusy
	}
	defer releaseBudget(reservedBytes)

	full, err := decodeUpright(ctx, file, header.format)
	if err != nil {
		return nil, err
	}
	fullContent, err := encodeJPEG(full, fullQuality)
	if err != nil {
		return nil, err
	}
	cardContent, err := encodeJPEG(buildCard(full), cardQuality)
	if err != nil {
		return nil, err
	}
	return map[Variant][]byte{VariantFull: fullContent, VariantCard: cardContent}, nil
}

// releaseBudget collects a large conversion's garbage first, or the next one would allocate on top of it.
func releaseBudget(reservedBytes int64) {
	if reservedBytes > conversionBudgetBytes/2 {
		runtime.GC()
	}
	conversionBudget.Release(reservedBytes)
}

// decodeUpright returns an opaque image whose long edge is at most maxLongEdgePixels.
func decodeUpright(ctx context.Context, file *io.SectionReader, format imagemeta.ImageFormat) (image.Image, error) {
	decoded, _, err := image.Decode(contextReader{ctx: ctx, reader: reopenSection(file)})
	if ctx.Err() != nil {
		return nil, errBusy
	}
	if err != nil {
		return nil, errDamaged
	}
	if format == imagemeta.WebP {
		expandVideoRange(decoded)
	}
	if size := decoded.Bounds().Size(); max(size.X, size.Y) > maxLongEdgePixels {
		decoded = imaging.Fit(decoded, maxLongEdgePixels, maxLongEdgePixels, imaging.CatmullRom)
	}
	if transform, isNeeded := uprightTransforms[readOrientation(file, format)]; isNeeded {
		decoded = transform(decoded)
	}
	return flattenOnWhite(decoded), nil
}

// buildCard crops the centre of full to the card's aspect ratio. It never enlarges.
func buildCard(full image.Image) image.Image {
	size := full.Bounds().Size()
	width := min(cardWidthPixels, size.X, size.Y*cardWidthPixels/cardHeightPixels)
	height := max(width*cardHeightPixels/cardWidthPixels, 1)
	return flattenOnWhite(imaging.Fill(full, width, height, imaging.Center, imaging.CatmullRom))
}

// flattenOnWhite returns an opaque image of a type that image/jpeg has a fast path for.
func flattenOnWhite(source image.Image) image.Image {
	if _, isYCbCr := source.(*image.YCbCr); isYCbCr {
		return source
	}
	if straight, isNRGBA := source.(*image.NRGBA); isNRGBA && straight.Opaque() {
		return (*image.RGBA)(straight)
	}
	flattened := image.NewRGBA(source.Bounds())
	draw.Draw(flattened, flattened.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(flattened, flattened.Rect, source, flattened.Rect.Min, draw.Over)
	return flattened
}

func encodeJPEG(source image.Image, quality int) ([]byte, error) {
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, source, &jpeg.Options{Quality: quality}); err != nil {
		return nil, fmt.Errorf("encode photo: %w", err)
	}
	return encoded.Bytes(), nil
}

// contextReader stops a decoder when ctx ends. A progressive JPEG can hold any number of scans.
type contextReader struct {
	ctx    context.Context
	reader io.Reader
}

func (c contextReader) Read(buffer []byte) (int, error) {
	if err := c.ctx.Err(); err != nil {
		return 0, err
	}
	return c.reader.Read(buffer)
}
