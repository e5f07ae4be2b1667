package render_test

import (
	"image"
	"image/color"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/catalog"
	"thumbstamp/server/internal/render"
	"thumbstamp/server/test/imagetest"
)

func createRequest(t *testing.T, backgroundColor color.NRGBA) render.Request {
	t.Helper()
	background := imagetest.EncodePNG(t, imagetest.CreateSolid(32, 32, backgroundColor))
	return render.Request{Background: background, PlatformID: "youtube", StyleID: "vlog"}
}

func renderThumbnail(t *testing.T, request render.Request) render.Result {
	t.Helper()
	result, err := render.New(1).RenderThumbnail(t.Context(), request)
	require.NoError(t, err)
	return result
}

func renderPixels(t *testing.T, request render.Request) image.Image {
	t.Helper()
	return imagetest.Decode(t, renderThumbnail(t, request).Image)
}

// findBounds returns the bounds of the pixels that match, to within two pixels.
func findBounds(pixels image.Image, matches func(color.NRGBA) bool) image.Rectangle {
	var bounds image.Rectangle
	for y := 0; y < pixels.Bounds().Dy(); y += 2 {
		for x := 0; x < pixels.Bounds().Dx(); x += 2 {
			if matches(imagetest.GetColor(pixels, x, y)) {
				bounds = bounds.Union(image.Rect(x, y, x+1, y+1))
			}
		}
	}
	return bounds
}

func findColor(pixels image.Image, expected color.NRGBA) image.Rectangle {
	return findBounds(pixels, func(actual color.NRGBA) bool { return imagetest.IsSimilar(expected, actual) })
}

func getLayout(t *testing.T, position string) catalog.Layout {
	t.Helper()
	platform, found := catalog.FindPlatform("youtube")
	require.True(t, found)
	return platform.Layouts[position]
}

func createElement(t *testing.T, kind string, width, height int, fill color.NRGBA) render.Element {
	t.Helper()
	return render.Element{Kind: kind, Image: imagetest.EncodePNG(t, imagetest.CreateSolid(width, height, fill))}
}

func TestRenderThumbnailHasThePlatformSizeAndAPreview(t *testing.T) {
	t.Parallel()
	for _, platform := range catalog.Platforms {
		request := createRequest(t, imagetest.Blue)
		request.PlatformID = platform.ID

		result := renderThumbnail(t, request)

		expected := image.Pt(platform.Width, platform.Height)
		assert.Equal(t, expected, image.Pt(result.Width, result.Height))
		assert.Equal(t, expected, imagetest.Decode(t, result.Image).Bounds().Size())
		previewSize := imagetest.Decode(t, result.Preview).Bounds().Size()
		assert.Equal(t, 480, max(previewSize.X, previewSize.Y))
	}
}

func TestRenderForScreenFitsAPhoneAtThePlatformsAspectRatio(t *testing.T) {
	t.Parallel()
	for platformID, expected := range map[string]image.Point{"youtube": {1024, 576}, "tiktok": {432, 768}, "twitter": {1024, 341}} {
		request := createRequest(t, imagetest.Blue)
		request.PlatformID = platformID

		result, err := render.New(1).RenderForScreen(t.Context(), request)

		require.NoError(t, err)
		assert.Equal(t, expected, imagetest.Decode(t, result.Image).Bounds().Size())
	}
}

func TestRenderThumbnailCropsWithoutDistortion(t *testing.T) {
	t.Parallel()
	background := imagetest.CreateSolid(300, 300, imagetest.White)
	imagetest.FillRectangle(background, image.Rect(120, 120, 180, 180), imagetest.Black)

	pixels := renderPixels(t, render.Request{Background: imagetest.EncodePNG(t, background), PlatformID: "twitter"})

	square := findBounds(pixels, func(pixel color.NRGBA) bool { return pixel.G < 128 })
	assert.InDelta(t, 300, square.Dx(), 3)
	assert.InDelta(t, 300, square.Dy(), 3)
}

func TestRenderThumbnailKeepsNoiseUnderTwoMillionBytes(t *testing.T) {
	t.Parallel()
	background := imagetest.EncodeJPEG(t, imagetest.CreateNoise(1080, 1920))

	result := renderThumbnail(t, render.Request{Background: background, PlatformID: "tiktok"})

	assert.Less(t, len(result.Image), 2_000_000)
}

func TestRenderThumbnailRejectsAnUnusableBackground(t *testing.T) {
	file := imagetest.EncodeJPEG(t, imagetest.CreateNoise(64, 64))
	backgrounds := map[string][]byte{
		"empty": nil, "HTML": []byte("<html></html>"), "truncated": file[:len(file)/2], "oversized": imagetest.CreatePNGHeader(9000, 9000),
	}
	for name, background := range backgrounds {
		_, err := render.New(1).RenderThumbnail(t.Context(), render.Request{Background: background, PlatformID: "youtube"})

		assert.ErrorIs(t, err, render.ErrInvalidBackground, name)
	}
}

func TestRenderThumbnailNamesAnUnknownValue(t *testing.T) {
	changes := map[string]func(*render.Request){
		"platform ID":       func(request *render.Request) { request.PlatformID = "x" },
		"style ID":          func(request *render.Request) { request.StyleID = "x" },
		"headline position": func(request *render.Request) { request.HeadlinePosition = "x" },
		"font ID":           func(request *render.Request) { request.FontIDs = []string{"x"} },
		"color":             func(request *render.Request) { request.Colors = []string{"x"} },
		"kind": func(request *render.Request) {
			request.Elements = []render.Element{createElement(t, "x", 1, 1, imagetest.Red)}
		},
	}
	for name, change := range changes {
		request := createRequest(t, imagetest.Blue)
		change(&request)

		_, err := render.New(1).RenderThumbnail(t.Context(), request)

		assert.ErrorContains(t, err, name+` "x"`)
	}
}

func TestRenderThumbnailDrawsTheHeadlineAtItsPosition(t *testing.T) {
	t.Parallel()
	for _, position := range catalog.HeadlinePositions {
		request := createRequest(t, imagetest.Black)
		request.Headline, request.HeadlinePosition = "My first vlog", position

		bounds := findBounds(renderPixels(t, request), func(pixel color.NRGBA) bool { return pixel.R > 64 })

		assert.Greater(t, bounds.Dx(), 500, position)
		assert.True(t, bounds.In(getLayout(t, position).Headline), "%s: %v", position, bounds)
	}
}

func TestRenderThumbnailOmitsAHeadlineThatNoFontCovers(t *testing.T) {
	t.Parallel()
	request := createRequest(t, imagetest.Blue)
	expected := renderThumbnail(t, request)
	expected.HeadlineOmitted = true
	request.Headline = "ሰላም"

	assert.Equal(t, expected, renderThumbnail(t, request))
}

func TestRenderThumbnailDrawsTheWatermarkInImageAndPreview(t *testing.T) {
	t.Parallel()
	request := createRequest(t, imagetest.White)
	request.Watermark = true

	result := renderThumbnail(t, request)

	isDark := func(pixel color.NRGBA) bool { return pixel.G < 128 }
	bounds := findBounds(imagetest.Decode(t, result.Image), isDark)
	assert.True(t, bounds.In(catalog.Platforms[0].Watermark), "%v", bounds)
	assert.Greater(t, bounds.Dx(), 200)
	assert.False(t, findBounds(imagetest.Decode(t, result.Preview), isDark).Empty())
}

func TestRenderThumbnailLeavesTheBackgroundAloneWithoutHeadlineOrWatermark(t *testing.T) {
	t.Parallel()
	pixels := renderPixels(t, createRequest(t, imagetest.Blue))

	assert.True(t, findBounds(pixels, func(pixel color.NRGBA) bool { return !imagetest.IsSimilar(imagetest.Blue, pixel) }).Empty())
}

func TestRenderThumbnailUsesProfileColors(t *testing.T) {
	t.Parallel()
	request := createRequest(t, imagetest.Blue)
	request.StyleID, request.Headline, request.Colors = "", "Brand\nnew", []string{"#FF8800", "#00FFCC"}

	pixels := renderPixels(t, request)

	firstLine := findColor(pixels, color.NRGBA{R: 255, G: 136, A: 255})
	lastLine := findColor(pixels, color.NRGBA{G: 255, B: 204, A: 255})
	assert.Greater(t, firstLine.Dx(), 300)
	assert.Greater(t, lastLine.Min.Y, firstLine.Max.Y)
}

func TestRenderThumbnailUsesProfileFonts(t *testing.T) {
	t.Parallel()
	measureWidth := func(fontID string) int {
		request := createRequest(t, imagetest.Black)
		request.StyleID, request.Headline, request.FontIDs = "", "Go", []string{fontID}
		return findColor(renderPixels(t, request), imagetest.White).Dx()
	}

	assert.Greater(t, measureWidth("orbitron"), measureWidth("anton")*3/2)
}

func TestRenderThumbnailFitsALogoInItsRegionWithoutDistortion(t *testing.T) {
	t.Parallel()
	request := createRequest(t, imagetest.White)
	request.Elements = []render.Element{createElement(t, render.KindLogo, 400, 400, imagetest.Black)}

	bounds := findColor(renderPixels(t, request), imagetest.Black)

	region := getLayout(t, catalog.PositionLeft).Logo
	assert.True(t, bounds.In(region), "%v", bounds)
	assert.InDelta(t, region.Dy(), bounds.Dx(), 3)
	assert.InDelta(t, region.Dy(), bounds.Dy(), 3)
}

func TestRenderThumbnailShowsTheBackgroundThroughAnOverlay(t *testing.T) {
	t.Parallel()
	frame := imagetest.CreateSolid(200, 200, imagetest.Red)
	imagetest.FillRectangle(frame, image.Rect(50, 50, 150, 150), color.Transparent)
	request := createRequest(t, imagetest.Blue)
	request.Elements = []render.Element{{Kind: render.KindOverlay, Image: imagetest.EncodePNG(t, frame)}}

	pixels := renderPixels(t, request)

	corner := getLayout(t, catalog.PositionLeft).Overlay.Max
	imagetest.AssertColor(t, imagetest.Red, pixels, corner.X-25, corner.Y-25)
	imagetest.AssertColor(t, imagetest.Blue, pixels, corner.X-100, corner.Y-100)
}

func TestRenderThumbnailSeparatesElementsThatShareARegion(t *testing.T) {
	t.Parallel()
	colors := []color.NRGBA{imagetest.Red, imagetest.Green, imagetest.Blue, {R: 255, G: 200, A: 255}, {R: 200, B: 200, A: 255}}
	request := createRequest(t, imagetest.White)
	for index, fill := range colors {
		request.Elements = append(request.Elements, createElement(t, render.KindLogo, 100+60*index, 200, fill))
	}

	pixels := renderPixels(t, request)

	var previous []image.Rectangle
	for _, fill := range colors {
		bounds := findColor(pixels, fill)
		require.False(t, bounds.Empty())
		assert.True(t, bounds.In(getLayout(t, catalog.PositionLeft).Logo), "%v", bounds)
		assert.False(t, slices.ContainsFunc(previous, bounds.Overlaps), "%v", bounds)
		previous = append(previous, bounds)
	}
}
