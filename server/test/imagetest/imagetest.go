// Package imagetest constructs image files for tests.
package imagetest

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// Opaque colors.
var (
	Black = color.NRGBA{A: 255}
	White = color.NRGBA{R: 255, G: 255, B: 255, A: 255}
	Red   = color.NRGBA{R: 224, G: 32, B: 32, A: 255}
	Green = color.NRGBA{R: 32, G: 192, B: 64, A: 255}
	Blue  = color.NRGBA{R: 32, G: 64, B: 224, A: 255}
)

// pngHeaderLength is the length of the PNG signature and the IHDR chunk.
const pngHeaderLength = 33

// CreateSolid returns an image of one color.
func CreateSolid(width, height int, fill color.Color) *image.NRGBA {
	pixels := image.NewNRGBA(image.Rect(0, 0, width, height))
	FillRectangle(pixels, pixels.Rect, fill)
	return pixels
}

// FillRectangle replaces the pixels inside bounds.
func FillRectangle(pixels *image.NRGBA, bounds image.Rectangle, fill color.Color) {
	draw.Draw(pixels, bounds, image.NewUniform(fill), image.Point{}, draw.Src)
}

// CreateNoise returns repeatable noise in which every sample is at one end of its range.
func CreateNoise(width, height int) *image.YCbCr {
	pixels := image.NewYCbCr(image.Rect(0, 0, width, height), image.YCbCrSubsampleRatio420)
	random := rand.New(rand.NewPCG(1, 2))
	for _, plane := range [][]uint8{pixels.Y, pixels.Cb, pixels.Cr} {
		for index := range plane {
			plane[index] = 255 * uint8(random.IntN(2))
		}
	}
	return pixels
}

// EncodeJPEG returns pixels as a high-quality JPEG.
func EncodeJPEG(t testing.TB, pixels image.Image) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, pixels, &jpeg.Options{Quality: 95}))
	return file.Bytes()
}

// EncodePNG returns pixels as a PNG.
func EncodePNG(t testing.TB, pixels image.Image) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, (&png.Encoder{CompressionLevel: png.BestSpeed}).Encode(&file, pixels))
	return file.Bytes()
}

// Decode decodes a JPEG or PNG with the standard library.
func Decode(t testing.TB, file []byte) image.Image {
	t.Helper()
	pixels, _, err := image.Decode(bytes.NewReader(file))
	require.NoError(t, err)
	return pixels
}

// GetColor returns the pixel at (x, y).
func GetColor(pixels image.Image, x, y int) color.NRGBA {
	return color.NRGBAModel.Convert(pixels.At(x, y)).(color.NRGBA)
}

// IsSimilar reports whether two colors differ by no more than JPEG compression explains.
func IsSimilar(first, second color.NRGBA) bool {
	const tolerance = 6
	isClose := func(a, b uint8) bool { return max(a, b)-min(a, b) <= tolerance }
	return isClose(first.R, second.R) && isClose(first.G, second.G) && isClose(first.B, second.B) && isClose(first.A, second.A)
}

// AssertColor asserts that the pixel at (x, y) is similar to expected.
func AssertColor(t testing.TB, expected color.NRGBA, pixels image.Image, x, y int) {
	t.Helper()
	actual := GetColor(pixels, x, y)
	assert.True(t, IsSimilar(expected, actual), "pixel (%d, %d): expected %v, actual %v", x, y, expected, actual)
}

// MeasureLargestDifference returns the most, from 0 to 255, by which a channel differs between two images of any size.
// It reduces both first, which averages out JPEG error.
func MeasureLargestDifference(first, second image.Image) int {
	reduce := func(pixels image.Image) []uint8 { return imaging.Resize(pixels, 128, 72, imaging.Box).Pix }
	firstSamples, secondSamples := reduce(first), reduce(second)
	largest := 0
	for index, sample := range firstSamples {
		largest = max(largest, int(max(sample, secondSamples[index])-min(sample, secondSamples[index])))
	}
	return largest
}

// InsertJPEGSegment returns file with a segment after its start marker.
func InsertJPEGSegment(file []byte, marker byte, payload []byte) []byte {
	return slices.Concat(file[:2], createJPEGSegment(marker, payload), file[2:])
}

func createJPEGSegment(marker byte, payload []byte) []byte {
	return append(binary.BigEndian.AppendUint16([]byte{0xFF, marker}, uint16(len(payload)+2)), payload...)
}

// InsertPNGChunk returns file with a chunk after its header.
func InsertPNGChunk(file []byte, chunkType string, payload []byte) []byte {
	return slices.Concat(file[:pngHeaderLength], createPNGChunk(chunkType, payload), file[pngHeaderLength:])
}

// CreatePNGHeader returns the start of a PNG that declares the given size and has no pixels.
func CreatePNGHeader(width, height uint32) []byte {
	size := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32(nil, width), height)
	return append([]byte("\x89PNG\r\n\x1a\n"), createPNGChunk("IHDR", append(size, 8, 6, 0, 0, 0))...)
}

func createPNGChunk(chunkType string, payload []byte) []byte {
	body := append([]byte(chunkType), payload...)
	chunk := append(binary.BigEndian.AppendUint32(nil, uint32(len(payload))), body...)
	return binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(body))
}
