package raster_test

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"thumbstamp/server/internal/render/raster"
	"thumbstamp/server/test/imagetest"
)

func TestEncodeJPEGDecodesToTheSamePixelsAsTheStandardEncoder(t *testing.T) {
	for _, size := range []image.Point{{1, 1}, {33, 64}, {50, 65}, {97, 700}} {
		canvas := raster.Flatten(imagetest.CreateNoise(size.X, size.Y))
		var expectedFile bytes.Buffer
		require.NoError(t, jpeg.Encode(&expectedFile, canvas.YCbCr, &jpeg.Options{Quality: 90}))

		actualFile, err := canvas.EncodeJPEG(90)

		require.NoError(t, err)
		assert.Equal(t, imagetest.Decode(t, expectedFile.Bytes()), imagetest.Decode(t, actualFile), "size %v", size)
	}
}

func TestFillKeepsASolidColorAtAnySize(t *testing.T) {
	rapid.Check(t, func(property *rapid.T) {
		side := rapid.IntRange(1, 90)
		source := imagetest.CreateSolid(side.Draw(property, "sourceWidth"), side.Draw(property, "sourceHeight"), imagetest.Red)
		size := image.Pt(side.Draw(property, "width"), side.Draw(property, "height"))

		canvas := raster.Flatten(source).Fill(size)

		require.Equal(property, size, canvas.Rect.Size())
		for _, corner := range []image.Point{{0, 0}, {size.X - 1, 0}, {0, size.Y - 1}, {size.X - 1, size.Y - 1}} {
			require.True(property, imagetest.IsSimilar(imagetest.Red, imagetest.GetColor(canvas, corner.X, corner.Y)))
		}
	})
}

func TestFillCropsToTheCenter(t *testing.T) {
	source := imagetest.CreateSolid(300, 100, imagetest.Red)
	imagetest.FillRectangle(source, image.Rect(96, 0, 204, 100), imagetest.Blue)

	canvas := raster.Flatten(source).Fill(image.Pt(100, 100))

	imagetest.AssertColor(t, imagetest.Blue, canvas, 0, 50)
	imagetest.AssertColor(t, imagetest.Blue, canvas, 99, 50)
}

func TestFillAveragesFineDetailWhenReducing(t *testing.T) {
	stripes := imagetest.CreateSolid(300, 300, imagetest.Black)
	for x := 0; x < 300; x += 2 {
		imagetest.FillRectangle(stripes, image.Rect(x, 0, x+1, 300), imagetest.White)
	}

	canvas := raster.Flatten(stripes).Fill(image.Pt(100, 100))

	imagetest.AssertColor(t, color.NRGBA{R: 128, G: 128, B: 128, A: 255}, canvas, 50, 50)
}

func TestDrawImageBlendsByAlphaAtOddCoordinates(t *testing.T) {
	canvas := raster.Flatten(imagetest.CreateSolid(20, 20, imagetest.Black))
	layer := imagetest.CreateSolid(9, 9, color.NRGBA{R: 200, G: 100, A: 128})
	layer.Rect = layer.Rect.Add(image.Pt(5, 5))

	canvas.DrawImage(layer)

	imagetest.AssertColor(t, color.NRGBA{R: 100, G: 50, A: 255}, canvas, 9, 9)
	imagetest.AssertColor(t, imagetest.Black, canvas, 3, 9)
	imagetest.AssertColor(t, imagetest.Black, canvas, 14, 9)
}

func TestDrawMaskClipsToTheCanvas(t *testing.T) {
	canvas := raster.Flatten(imagetest.CreateSolid(20, 20, imagetest.Black))
	mask := &image.Alpha{Pix: bytes.Repeat([]byte{255}, 40*40), Stride: 40, Rect: image.Rect(-11, -11, 29, 29)}

	canvas.DrawMask(mask, imagetest.Green)

	imagetest.AssertColor(t, imagetest.Green, canvas, 0, 0)
	imagetest.AssertColor(t, imagetest.Green, canvas, 19, 19)
}

func TestFitSizeNeverEnlarges(t *testing.T) {
	assert.Equal(t, image.Pt(30, 20), raster.FitSize(image.Pt(30, 20), image.Pt(480, 480)))
}

func TestFitSizeKeepsAtLeastOnePixel(t *testing.T) {
	assert.Equal(t, image.Pt(480, 1), raster.FitSize(image.Pt(5000, 1), image.Pt(480, 480)))
}
