package imagefile

import (
	"bytes"
	"fmt"
	"image"
	"io"
	"math"

	"github.com/disintegration/imaging"
	"golang.org/x/image/webp"
)

// maxScanCount bounds the decoding time of a progressive JPEG, each of whose scans can visit every pixel for a few
// bytes of input. Encoders write about ten.
const maxScanCount = 64

// transformByOrientation maps an EXIF orientation to the transform that makes the image upright.
var transformByOrientation = map[int]func(image.Image) *image.NRGBA{
	2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV, 5: imaging.Transpose,
	6: imaging.Rotate270, 7: imaging.Transverse, 8: imaging.Rotate90,
}

// Decode returns the pixels as stored, ignoring the orientation and color profile. Call Header.CheckSize first.
func Decode(file []byte, format Format) (decoded image.Image, err error) {
	defer func() {
		if cause := recover(); cause != nil {
			decoded, err = nil, newCorruptFileError(format, fmt.Errorf("decoder panic: %v", cause))
		}
	}()
	if format == JPEG {
		if scanCount := bytes.Count(file, []byte{0xFF, markerStartOfScan, 0}); scanCount > maxScanCount {
			return nil, fmt.Errorf("JPEG scan count %d exceeds the limit of %d", scanCount, maxScanCount)
		}
	}
	decoded, err = codecs[format].decode(bytes.NewReader(file))
	if err != nil {
		return nil, newCorruptFileError(format, err)
	}
	return decoded, nil
}

// DecodeNormalized returns the image upright, in sRGB, and scaled down to at most maxLongSide pixels.
func DecodeNormalized(file []byte, format Format, metadata Metadata, maxLongSide int) (image.Image, error) {
	pixels, err := Decode(file, format)
	if err != nil {
		return nil, err
	}
	// Resizing first makes the other steps cheap, but it would discard the ink values that a CMYK profile describes.
	if _, isCMYK := pixels.(*image.CMYK); isCMYK {
		pixels = scaleDown(convertToSRGB(pixels, metadata.colorProfile), maxLongSide)
	} else {
		pixels = convertToSRGB(scaleDown(pixels, maxLongSide), metadata.colorProfile)
	}
	if transform, found := transformByOrientation[metadata.orientation]; found {
		pixels = transform(pixels)
	}
	return pixels, nil
}

func scaleDown(source image.Image, maxLongSide int) image.Image {
	size := source.Bounds().Size()
	switch {
	case max(size.X, size.Y) <= maxLongSide:
		return source
	case size.X >= size.Y:
		return imaging.Resize(source, maxLongSide, 0, imaging.CatmullRom)
	default:
		return imaging.Resize(source, 0, maxLongSide, imaging.CatmullRom)
	}
}

// decodeWebP expands a lossy WebP's limited-range samples (ITU-R BT.601), which the decoder returns in an image type
// that is defined as full range.
func decodeWebP(file io.Reader) (image.Image, error) {
	decoded, err := webp.Decode(file)
	switch pixels := decoded.(type) {
	case *image.YCbCr:
		expandRange(pixels)
	case *image.NYCbCrA:
		expandRange(&pixels.YCbCr)
	}
	return decoded, err
}

func expandRange(pixels *image.YCbCr) {
	rescaleSamples(pixels.Y, 16, 0, 255.0/219)
	rescaleSamples(pixels.Cb, 128, 128, 255.0/224)
	rescaleSamples(pixels.Cr, 128, 128, 255.0/224)
}

func rescaleSamples(samples []uint8, sourceZero, destinationZero, gain float64) {
	var table [256]uint8
	for value := range table {
		table[value] = uint8(min(max(math.Round((float64(value)-sourceZero)*gain+destinationZero), 0), 255))
	}
	for index, value := range samples {
		samples[index] = table[value]
	}
}
