package photo

import (
	"image"
	"math"
)

// expandVideoRange corrects a decoded lossy WebP in place. Its luma spans 16 to 235 and its chroma
// 16 to 240, but image.YCbCr assumes 0 to 255, which would wash the colours out.
func expandVideoRange(decoded image.Image) {
	var planes *image.YCbCr
	switch decoded := decoded.(type) {
	case *image.YCbCr:
		planes = decoded
	case *image.NYCbCrA:
		planes = &decoded.YCbCr
	default:
		return
	}
	scaleSamples(planes.Y, 16, 0, 255.0/219)
	scaleSamples(planes.Cb, 128, 128, 255.0/224)
	scaleSamples(planes.Cr, 128, 128, 255.0/224)
}

func scaleSamples(samples []uint8, sourceOrigin, targetOrigin, scale float64) {
	var scaled [256]uint8
	for value := range scaled {
		scaled[value] = uint8(min(max(math.Round((float64(value)-sourceOrigin)*scale+targetOrigin), 0), 255))
	}
	for index, value := range samples {
		samples[index] = scaled[value]
	}
}
