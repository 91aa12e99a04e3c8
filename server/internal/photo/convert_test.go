package photo

import (
	"bytes"
	"context"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io"
	"slices"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"
)

const cameraMetadata = "GPS 12.9116 77.6389"

func openBytes(content []byte) *io.SectionReader {
	return io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content)))
}

func encodeAs(t *testing.T, source image.Image, format imaging.Format) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, imaging.Encode(&content, source, format, imaging.PNGCompressionLevel(png.BestSpeed)))
	return content.Bytes()
}

func convertAndDecode(t *testing.T, content []byte, variant Variant) image.Image {
	t.Helper()
	copies, err := convertImage(t.Context(), openBytes(content))
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(copies[variant]))
	require.NoError(t, err)
	return decoded
}

func requireColor(t *testing.T, expected color.Color, source image.Image, x, y int) {
	t.Helper()
	listChannels := func(value color.Color) []uint8 {
		converted := color.RGBAModel.Convert(value).(color.RGBA)
		return []uint8{converted.R, converted.G, converted.B}
	}
	require.InDeltaSlice(t, listChannels(expected), listChannels(source.At(x, y)), 6, "pixel (%d, %d)", x, y)
}

// insertEXIF adds an APP1 segment with orientation and cameraMetadata to a JPEG.
func insertEXIF(content []byte, orientation byte) []byte {
	// A big-endian TIFF header, and one directory whose only entry is tag 0x0112.
	payload := slices.Concat([]byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00"),
		[]byte{orientation, 0, 0, 0, 0, 0, 0}, []byte(cameraMetadata))
	return slices.Concat(content[:2], binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(payload)+2)), payload, content[2:])
}

// buildPNGHeader returns a PNG with no pixel data.
func buildPNGHeader(width, height uint32, bitDepth byte) []byte {
	chunk := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32([]byte("IHDR"), width), height)
	chunk = append(chunk, bitDepth, 6, 0, 0, 0)
	return binary.BigEndian.AppendUint32(append([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0d"), chunk...), crc32.ChecksumIEEE(chunk))
}

// buildJPEGHeader returns a 4:2:0 JPEG whose frame header has marker and the given size.
func buildJPEGHeader(t *testing.T, marker byte, width, height uint16) []byte {
	t.Helper()
	content := encodeAs(t, imaging.New(8, 8, color.White), imaging.JPEG)
	frame := content[bytes.Index(content, []byte{markerPrefix, markerBaselineFrame}):]
	frame[1] = marker
	binary.BigEndian.PutUint16(frame[5:], height)
	binary.BigEndian.PutUint16(frame[7:], width)
	return content
}

func TestConvertAppliesEveryOrientation(t *testing.T) {
	stored := imaging.Paste(imaging.New(96, 64, color.White), imaging.New(32, 32, color.Black), image.Point{})
	// EXIF defines each value by the corner in which the stored image's first pixel appears.
	expectedCorners := map[byte]image.Point{1: {0, 0}, 2: {95, 0}, 3: {95, 63}, 4: {0, 63}, 5: {0, 0}, 6: {63, 0}, 7: {63, 95}, 8: {0, 95}}

	for orientation, corner := range expectedCorners {
		actual := convertAndDecode(t, insertEXIF(encodeAs(t, stored, imaging.JPEG), orientation), VariantFull)

		require.Equal(t, orientation >= 5, actual.Bounds().Dy() == 96, "orientation %d", orientation)
		requireColor(t, color.Black, actual, corner.X, corner.Y)
	}
}

func TestConvertDropsMetadata(t *testing.T) {
	content := insertEXIF(encodeAs(t, imaging.New(96, 64, color.White), imaging.JPEG), 1)

	actual, err := convertImage(t.Context(), openBytes(content))

	require.NoError(t, err)
	require.NotContains(t, string(actual[VariantFull]), cameraMetadata)
	require.NotContains(t, string(actual[VariantCard]), cameraMetadata)
}

func TestConvertResizesWithoutEnlarging(t *testing.T) {
	cases := []struct{ source, expectedFull, expectedCard image.Point }{
		{image.Pt(2000, 1500), image.Pt(1600, 1200), image.Pt(900, 600)},
		{image.Pt(600, 2000), image.Pt(480, 1600), image.Pt(480, 320)},
		{image.Pt(400, 120), image.Pt(400, 120), image.Pt(180, 120)},
		{image.Pt(4000, 1), image.Pt(1600, 1), image.Pt(1, 1)},
		{image.Pt(1, 4000), image.Pt(1, 1600), image.Pt(1, 1)},
	}
	for _, testCase := range cases {
		content := encodeAs(t, image.NewGray(image.Rectangle{Max: testCase.source}), imaging.PNG)

		require.Equal(t, testCase.expectedFull, convertAndDecode(t, content, VariantFull).Bounds().Size())
		require.Equal(t, testCase.expectedCard, convertAndDecode(t, content, VariantCard).Bounds().Size())
	}
}

func TestConvertFlattensTransparencyOnWhite(t *testing.T) {
	content := encodeAs(t, imaging.New(32, 32, color.Transparent), imaging.PNG)

	requireColor(t, color.White, convertAndDecode(t, content, VariantFull), 16, 16)
}

func TestConvertKeepsColorsOfLossyWebP(t *testing.T) {
	// A white 16 × 16 image.
	content := []byte("RIFF\x26\x00\x00\x00WEBPVP\x38\x20\x1a\x00\x00\x00\x30\x01\x00\x9d\x01\x2a\x10\x00\x10\x00\x00\xc0\x12\x25\xa4\x00\x03\x70\x00\xfe\xfe\xdd\x78\x00\x00\x00")

	requireColor(t, color.White, convertAndDecode(t, content, VariantFull), 8, 8)
}

func TestConvertRefusesBadFiles(t *testing.T) {
	small := imaging.New(64, 64, color.White)
	validPNG := encodeAs(t, small, imaging.PNG)
	cases := map[string]struct {
		content  []byte
		expected error
	}{
		"empty":                   {nil, errUnsupportedFormat},
		"TIFF":                    {encodeAs(t, small, imaging.TIFF), errUnsupportedFormat},
		"GIF":                     {encodeAs(t, small, imaging.GIF), errUnsupportedFormat},
		"HEIC":                    {[]byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00"), errHEIC},
		"truncated PNG":           {validPNG[:len(validPNG)/2], errDamaged},
		"too many pixels":         {buildPNGHeader(5001, 5000, 8), errTooManyPixels},
		"too long an edge":        {buildPNGHeader(1_000_000, 1, 8), errTooManyPixels},
		"large 16-bit PNG":        {buildPNGHeader(5000, 4000, 16), errTooManyPixels},
		"large progressive JPEG":  {buildJPEGHeader(t, markerProgressiveFrame, 6000, 4000), errTooManyPixels},
		"JPEG without dimensions": {buildJPEGHeader(t, markerBaselineFrame, 0, 0), errDamaged},
	}
	for name, testCase := range cases {
		_, err := convertImage(t.Context(), openBytes(testCase.content))

		require.ErrorIs(t, err, testCase.expected, name)
	}
}

func TestReadHeaderAcceptsPhoneCameraSizes(t *testing.T) {
	for _, content := range [][]byte{buildJPEGHeader(t, markerBaselineFrame, 6000, 4000), buildJPEGHeader(t, markerProgressiveFrame, 3264, 2448)} {
		_, err := readHeader(openBytes(content))

		require.NoError(t, err)
	}
}

func TestConvertWaitsForMemoryBudget(t *testing.T) {
	require.NoError(t, conversionBudget.Acquire(t.Context(), conversionBudgetBytes))
	defer conversionBudget.Release(conversionBudgetBytes)
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	_, err := convertImage(ctx, openBytes(encodeAs(t, imaging.New(8, 8, color.White), imaging.JPEG)))

	require.ErrorIs(t, err, errBusy)
}
