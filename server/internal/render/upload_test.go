package render_test

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"fmt"
	"image"
	"image/color"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/render"
	"thumbstamp/server/test/imagetest"
)

const (
	markerEXIF         = 0xE1
	markerColorProfile = 0xE2
)

// wideGamutColor in Display P3 is expectedSRGBColor in sRGB.
var (
	wideGamutColor    = color.NRGBA{R: 200, G: 100, B: 60, A: 255}
	expectedSRGBColor = color.NRGBA{R: 216, G: 93, B: 43, A: 255}
)

func normalizeUpload(t *testing.T, file []byte) image.Image {
	t.Helper()
	result, err := render.New(1).NormalizeUpload(t.Context(), bytes.NewReader(file))
	require.NoError(t, err)
	return imagetest.Decode(t, result.Image)
}

// createCornerImage returns a 64×32 white image with a red top left corner.
func createCornerImage() *image.NRGBA {
	pixels := imagetest.CreateSolid(64, 32, imagetest.White)
	imagetest.FillRectangle(pixels, image.Rect(0, 0, 16, 16), imagetest.Red)
	return pixels
}

func insertEXIF(jpegFile, exif []byte) []byte {
	return imagetest.InsertJPEGSegment(jpegFile, markerEXIF, append([]byte("Exif\x00\x00"), exif...))
}

func createJPEGWithProfile(t testing.TB, profile []byte) []byte {
	file := imagetest.EncodeJPEG(t, imagetest.CreateSolid(16, 16, wideGamutColor))
	return imagetest.InsertJPEGSegment(file, markerColorProfile, append([]byte("ICC_PROFILE\x00\x01\x01"), profile...))
}

func TestNormalizeUploadAppliesEveryJPEGOrientation(t *testing.T) {
	redPointByOrientation := map[byte]image.Point{
		1: {4, 4}, 2: {60, 4}, 3: {60, 28}, 4: {4, 28}, 5: {4, 4}, 6: {28, 4}, 7: {28, 60}, 8: {4, 60},
	}
	for orientation, redPoint := range redPointByOrientation {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			file := insertEXIF(imagetest.EncodeJPEG(t, createCornerImage()), imagetest.CreateEXIF(orientation))

			pixels := normalizeUpload(t, file)

			assert.Equal(t, orientation >= 5, pixels.Bounds().Dx() < pixels.Bounds().Dy())
			imagetest.AssertColor(t, imagetest.Red, pixels, redPoint.X, redPoint.Y)
		})
	}
}

func TestNormalizeUploadAppliesPNGOrientation(t *testing.T) {
	file := imagetest.InsertPNGChunk(imagetest.EncodePNG(t, createCornerImage()), "eXIf", imagetest.CreateEXIF(6))

	imagetest.AssertColor(t, imagetest.Red, normalizeUpload(t, file), 28, 4)
}

func TestNormalizeUploadAppliesWebPOrientation(t *testing.T) {
	file := imagetest.CreateWebP(
		imagetest.CreateWebPHeaderChunk(imagetest.WebPEXIFFlag),
		[]byte(imagetest.LossyWebPChunk),
		imagetest.CreateWebPChunk("EXIF", imagetest.CreateEXIF(3)),
	)

	assert.Greater(t, imagetest.GetColor(normalizeUpload(t, file), 2, 8).R, uint8(200))
}

func TestNormalizeUploadIgnoresCorruptEXIF(t *testing.T) {
	file := insertEXIF(imagetest.EncodeJPEG(t, createCornerImage()), []byte("MM\x00\x2a\xff\xff\xff\xff"))

	imagetest.AssertColor(t, imagetest.Red, normalizeUpload(t, file), 4, 4)
}

func TestNormalizeUploadRemovesMetadata(t *testing.T) {
	file := insertEXIF(imagetest.EncodeJPEG(t, createCornerImage()), append(imagetest.CreateEXIF(1), "GPS 48.85N"...))

	result, err := render.New(1).NormalizeUpload(t.Context(), bytes.NewReader(file))

	require.NoError(t, err)
	assert.NotContains(t, string(result.Image)+string(result.Preview), "Exif")
}

func TestNormalizeUploadConvertsAJPEGProfileToSRGB(t *testing.T) {
	file := createJPEGWithProfile(t, imagetest.CreateDisplayP3Profile())

	imagetest.AssertColor(t, expectedSRGBColor, normalizeUpload(t, file), 8, 8)
}

func TestNormalizeUploadConvertsAPNGProfileToSRGB(t *testing.T) {
	chunk := bytes.NewBufferString("Display P3\x00\x00")
	compressor := zlib.NewWriter(chunk)
	_, err := compressor.Write(imagetest.CreateDisplayP3Profile())
	require.NoError(t, err)
	require.NoError(t, compressor.Close())
	file := imagetest.InsertPNGChunk(imagetest.EncodePNG(t, imagetest.CreateSolid(16, 16, wideGamutColor)), "iCCP", chunk.Bytes())

	imagetest.AssertColor(t, expectedSRGBColor, normalizeUpload(t, file), 8, 8)
}

func TestNormalizeUploadIgnoresAProfileWithACorruptLength(t *testing.T) {
	validProfile := imagetest.CreateDisplayP3Profile()
	offsetByField := map[string]int{
		"tag count": 128, "tag length": 140, "curve point count": bytes.Index(validProfile, []byte("curv")) + 8,
	}
	for field, offset := range offsetByField {
		t.Run(field, func(t *testing.T) {
			profile := slices.Clone(validProfile)
			binary.BigEndian.PutUint32(profile[offset:], 0xF0000000)

			imagetest.AssertColor(t, wideGamutColor, normalizeUpload(t, createJPEGWithProfile(t, profile)), 8, 8)
		})
	}
}

func TestNormalizeUploadKeepsTheColorsOfEachEncoding(t *testing.T) {
	gray := func(value uint8) color.NRGBA { return color.NRGBA{R: value, G: value, B: value, A: 255} }
	bounds := image.Rect(0, 0, 16, 16)
	grayPixels := &image.Gray{Pix: bytes.Repeat([]byte{90}, 256), Stride: 16, Rect: bounds}
	deepPixels := &image.NRGBA64{Pix: bytes.Repeat([]byte{224, 0, 32, 0, 32, 0, 255, 255}, 256), Stride: 128, Rect: bounds}
	cases := map[string]struct {
		file     []byte
		expected color.NRGBA
	}{
		"gray JPEG":               {imagetest.EncodeJPEG(t, grayPixels), gray(90)},
		"progressive JPEG":        {imagetest.FlatJPEG{Width: 16, Height: 16, ComponentCount: 3, IsProgressive: true}.Encode(), gray(128)},
		"CMYK JPEG":               {imagetest.FlatJPEG{Width: 16, Height: 16, ComponentCount: 4}.Encode(), gray(64)},
		"16-bit PNG":              {imagetest.EncodePNG(t, deepPixels), imagetest.Red},
		"paletted PNG":            {imagetest.EncodePNG(t, image.NewPaletted(bounds, color.Palette{imagetest.Blue})), imagetest.Blue},
		"transparent PNG":         {imagetest.EncodePNG(t, image.NewNRGBA(bounds)), imagetest.White},
		"transparent palette PNG": {imagetest.EncodePNG(t, image.NewPaletted(bounds, color.Palette{color.Transparent})), imagetest.White},
		"lossless WebP":           {imagetest.CreateWebP([]byte(imagetest.LosslessWebPChunk)), imagetest.Red},
		"lossy WebP":              {imagetest.CreateWebP([]byte(imagetest.LossyWebPChunk)), gray(16)},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			pixels := normalizeUpload(t, testCase.file)

			assert.Equal(t, bounds, pixels.Bounds())
			imagetest.AssertColor(t, testCase.expected, pixels, 2, 8)
		})
	}
}

func TestNormalizeUploadScalesTheLongSideDown(t *testing.T) {
	for size, expected := range map[image.Point]image.Point{{1600, 100}: {1280, 80}, {100, 1600}: {80, 1280}, {5000, 1}: {1280, 1}} {
		file := imagetest.EncodePNG(t, imagetest.CreateSolid(size.X, size.Y, imagetest.Red))

		result, err := render.New(1).NormalizeUpload(t.Context(), bytes.NewReader(file))

		require.NoError(t, err)
		assert.Equal(t, expected, image.Pt(result.Width, result.Height))
		assert.Equal(t, expected, imagetest.Decode(t, result.Image).Bounds().Size())
	}
}

func TestNormalizeElementKeepsTransparency(t *testing.T) {
	source := image.NewNRGBA(image.Rect(0, 0, 40, 40))
	imagetest.FillRectangle(source, image.Rect(0, 0, 20, 40), color.NRGBA{R: 10, G: 200, B: 90, A: 130})

	result, err := render.New(1).NormalizeElement(t.Context(), bytes.NewReader(imagetest.EncodePNG(t, source)))

	require.NoError(t, err)
	assert.Equal(t, source, imagetest.Decode(t, result.Image))
}

func TestDownscaleForGradingLimitsTheLongSide(t *testing.T) {
	file := imagetest.EncodeJPEG(t, imagetest.CreateSolid(1500, 500, imagetest.Red))

	downscaled, err := render.New(1).DownscaleForGrading(t.Context(), file)

	require.NoError(t, err)
	assert.Equal(t, image.Pt(1280, 427), imagetest.Decode(t, downscaled).Bounds().Size())
}

func TestDownscaleForGradingReturnsASmallImageUnchanged(t *testing.T) {
	file := imagetest.EncodeJPEG(t, imagetest.CreateSolid(1280, 16, imagetest.Red))

	downscaled, err := render.New(1).DownscaleForGrading(t.Context(), file)

	require.NoError(t, err)
	assert.Equal(t, file, downscaled)
}

func FuzzNormalizeUpload(f *testing.F) {
	f.Add(insertEXIF(imagetest.EncodeJPEG(f, createCornerImage()), imagetest.CreateEXIF(6)))
	f.Add(createJPEGWithProfile(f, imagetest.CreateDisplayP3Profile()))
	f.Add(imagetest.FlatJPEG{Width: 17, Height: 9, ComponentCount: 4, IsProgressive: true}.Encode())
	f.Add(imagetest.InsertPNGChunk(imagetest.EncodePNG(f, createCornerImage()), "eXIf", imagetest.CreateEXIF(3)))
	f.Add(imagetest.CreateWebP([]byte(imagetest.LosslessWebPChunk)))
	f.Add(imagetest.CreateWebP(imagetest.CreateWebPHeaderChunk(0), []byte(imagetest.LossyWebPChunk)))
	renderer := render.New(1)

	f.Fuzz(func(t *testing.T, file []byte) {
		result, err := renderer.NormalizeUpload(t.Context(), bytes.NewReader(file))

		if err != nil {
			require.Contains(t, []apperror.Code{apperror.UnsupportedImage, apperror.PayloadTooLarge}, apperror.GetCode(err))
			return
		}
		require.Equal(t, image.Pt(result.Width, result.Height), imagetest.Decode(t, result.Image).Bounds().Size())
		require.LessOrEqual(t, max(result.Width, result.Height), 1280)
	})
}
