package photo

import (
	"bytes"
	"image"
	"image/color"
	_ "image/jpeg"
	_ "image/png"
	"io"
	"slices"

	"github.com/bep/imagemeta"
	_ "golang.org/x/image/webp"

	"thikana/server/internal/apperror"
)

const (
	maxPixelCount = 25_000_000
	maxEdgePixels = 16_384
	// maxDecodeBytes refuses a file within maxPixelCount whose encoding needs too much memory.
	maxDecodeBytes = 64 << 20
)

var (
	errUnsupportedFormat = apperror.New(apperror.KindUnsupportedMedia, "unsupported_photo_format", "Choose a JPEG, PNG or WebP photo")
	errHEIC              = apperror.New(apperror.KindUnsupportedMedia, "unsupported_photo_format", "HEIC photos cannot be uploaded. Choose a JPEG, PNG or WebP photo")
	errTooManyPixels     = apperror.New(apperror.KindTooLarge, "photo_too_many_pixels", "This photo has too many pixels. Choose a smaller copy")
	errDamaged           = apperror.New(apperror.KindInvalid, "damaged_photo", "This photo is damaged. Choose another one")

	heicBrands = []string{"heic", "heix", "heim", "heis", "hevc", "hevx", "mif1", "msf1"}
)

// header is what a file declares before its pixel data.
type header struct {
	format      imagemeta.ImageFormat
	pixelCount  int64
	decodeBytes int64
}

// readHeader refuses a file whose format or dimensions are not accepted, without decoding it.
func readHeader(file *io.SectionReader) (header, error) {
	format, err := detectFormat(file)
	if err != nil {
		return header{}, err
	}
	config, _, err := image.DecodeConfig(reopenSection(file))
	if err != nil || config.Width == 0 || config.Height == 0 {
		return header{}, errDamaged
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	decodeBytes := int64(float64(pixelCount) * estimateBytesPerPixel(file, format, config.ColorModel))
	if pixelCount > maxPixelCount || max(config.Width, config.Height) > maxEdgePixels || decodeBytes > maxDecodeBytes {
		return header{}, errTooManyPixels
	}
	return header{format: format, pixelCount: pixelCount, decodeBytes: decodeBytes}, nil
}

// detectFormat runs before any decoder, because imaging also registers TIFF and BMP.
func detectFormat(file *io.SectionReader) (imagemeta.ImageFormat, error) {
	var signature [12]byte
	if _, err := file.ReadAt(signature[:], 0); err != nil {
		return 0, errUnsupportedFormat
	}
	switch {
	case bytes.HasPrefix(signature[:], []byte("\xff\xd8")):
		return imagemeta.JPEG, nil
	case bytes.HasPrefix(signature[:], []byte("\x89PNG")):
		return imagemeta.PNG, nil
	case string(signature[:4]) == "RIFF" && string(signature[8:]) == "WEBP":
		return imagemeta.WebP, nil
	case string(signature[4:8]) == "ftyp" && slices.Contains(heicBrands, string(signature[8:])):
		return 0, errHEIC
	}
	return 0, errUnsupportedFormat
}

// estimateBytesPerPixel returns an upper bound on the memory that the format's decoder allocates.
func estimateBytesPerPixel(file *io.SectionReader, format imagemeta.ImageFormat, model color.Model) float64 {
	switch format {
	case imagemeta.JPEG:
		return estimateJPEGBytesPerPixel(file, model)
	case imagemeta.PNG:
		return estimatePNGBytesPerPixel(file)
	default:
		// An extended WebP header does not tell lossy from lossless, which needs two 32-bit copies.
		return 8
	}
}

func estimatePNGBytesPerPixel(file *io.SectionReader) float64 {
	// The IHDR chunk comes first, so its fields have fixed offsets.
	const bitDepthOffset, interlaceOffset = 24, 28
	var prefix [interlaceOffset + 1]byte
	_, err := file.ReadAt(prefix[:], 0)
	bytesPerPixel := 4.0
	if err != nil || prefix[bitDepthOffset] == 16 {
		bytesPerPixel *= 2
	}
	if prefix[interlaceOffset] != 0 {
		bytesPerPixel *= 2
	}
	return bytesPerPixel
}

// reopenSection returns a reader at the start of file.
func reopenSection(file *io.SectionReader) *io.SectionReader {
	return io.NewSectionReader(file, 0, file.Size())
}
