package photo

import (
	"encoding/binary"
	"image/color"
	"io"
)

const (
	markerPrefix           = 0xff
	markerBaselineFrame    = 0xc0
	markerProgressiveFrame = 0xc2
	// Restart and other markers from here up to the start of a scan never precede a valid frame header.
	markerFirstRestart = 0xd0
	markerStartOfScan  = 0xda
	maxComponentCount  = 4
)

// jpegFrame holds the parts of a frame header that decide the decoder's memory use.
// image.DecodeConfig reports neither.
type jpegFrame struct {
	isProgressive   bool
	samplesPerPixel float64
}

func estimateJPEGBytesPerPixel(file *io.SectionReader, model color.Model) float64 {
	frame, isFound := findJPEGFrame(file)
	if !isFound {
		frame = jpegFrame{isProgressive: true, samplesPerPixel: maxComponentCount}
	}
	bytesPerPixel := frame.samplesPerPixel
	if frame.isProgressive {
		// The decoder keeps an int32 coefficient for every sample until the last scan.
		bytesPerPixel += 4 * frame.samplesPerPixel
	}
	if model != color.YCbCrModel && model != color.GrayModel {
		// RGB and CMYK samples are copied to an interleaved image.
		bytesPerPixel += 4
	}
	return bytesPerPixel
}

// findJPEGFrame walks the marker segments up to the frame header.
func findJPEGFrame(file *io.SectionReader) (jpegFrame, bool) {
	// A frame header is the marker, length, precision, height, width, component count and 3 bytes a component.
	const componentsOffset = 10
	var segment [componentsOffset + 3*maxComponentCount]byte
	for offset := int64(2); ; offset += 2 + int64(binary.BigEndian.Uint16(segment[2:])) {
		if _, err := file.ReadAt(segment[:], offset); err != nil || segment[0] != markerPrefix {
			return jpegFrame{}, false
		}
		switch marker := segment[1]; {
		case marker >= markerBaselineFrame && marker <= markerProgressiveFrame:
			componentCount := min(segment[componentsOffset-1], maxComponentCount)
			return jpegFrame{
				isProgressive:   marker == markerProgressiveFrame,
				samplesPerPixel: countSamplesPerPixel(segment[componentsOffset:][:3*componentCount]),
			}, true
		case marker == 0, marker == markerPrefix, marker >= markerFirstRestart && marker <= markerStartOfScan:
			return jpegFrame{}, false
		}
	}
}

// countSamplesPerPixel returns 1.5 for 4:2:0 components, and 3 for 4:4:4.
func countSamplesPerPixel(components []byte) float64 {
	totalBlockCount, maxBlockCount := 0, 1
	for index := 1; index < len(components); index += 3 {
		blockCount := int(components[index]>>4) * int(components[index]&0x0f)
		totalBlockCount += blockCount
		maxBlockCount = max(maxBlockCount, blockCount)
	}
	return float64(totalBlockCount) / float64(maxBlockCount)
}
