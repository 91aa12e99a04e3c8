package photo

import (
	"image"
	"io"
	"log/slog"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
)

// uprightTransforms maps an EXIF orientation to its correction. imaging rotates anticlockwise.
var uprightTransforms = map[uint16]func(image.Image) *image.NRGBA{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// readOrientation returns the EXIF orientation, or 0 when file has none that is readable.
// imaging's own AutoOrientation would rotate a full-sized copy, and reads only JPEG.
func readOrientation(file *io.SectionReader, format imagemeta.ImageFormat) uint16 {
	var orientation uint16
	_, err := imagemeta.Decode(imagemeta.Options{
		R:               reopenSection(file),
		ImageFormat:     format,
		Sources:         imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool { return tag.Namespace == "IFD0" && tag.Tag == "Orientation" },
		HandleTag: func(tag imagemeta.TagInfo) error {
			orientation, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	if err != nil {
		slog.Debug("read EXIF orientation", "error", err)
	}
	return orientation
}
