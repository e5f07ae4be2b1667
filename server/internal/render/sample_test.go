package render_test

import (
	"image"
	"image/color"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/render"
	"thumbstamp/server/test/imagetest"
)

func TestHeadlineSampleOverABackgroundMatchesTheThumbnail(t *testing.T) {
	t.Parallel()
	gray := color.NRGBA{R: 128, G: 128, B: 128, A: 255}
	for _, colors := range [][]string{nil, {"#0A1F44"}, {"#0A1F44", "#FF8800"}, {"#FFFF00", "#777777"}} {
		request := createRequest(t, gray)
		request.StyleID, request.Headline, request.Colors, request.FontIDs = "", "Your next\nbig video", colors, []string{"anton", "bangers"}
		expected := renderPixels(t, request)

		sample, err := render.New(1).RenderHeadlineSample(t.Context(), request.Colors, request.FontIDs)

		require.NoError(t, err)
		actual := imaging.Overlay(imagetest.CreateSolid(1280, 720, gray), imagetest.Decode(t, sample), image.Point{}, 1)
		assert.Less(t, imagetest.MeasureLargestDifference(expected, actual), 24, colors)
	}
}
