package render

import (
	"image"
	"image/color"
	"math"

	"thumbstamp/server/internal/render/raster"
)

// minContrast is WCAG's 4.5:1 plus a margin for JPEG error.
const minContrast = 4.8

var (
	black = color.NRGBA{A: 255}
	white = color.NRGBA{R: 255, G: 255, B: 255, A: 255}
)

// linearLight maps an 8-bit sRGB value to linear light.
var linearLight = func() (table [256]float64) {
	for index := range table {
		value := float64(index) / 255
		table[index] = value / 12.92
		if value > 0.04045 {
			table[index] = math.Pow((value+0.055)/1.055, 2.4)
		}
	}
	return table
}()

// luminanceRange spans the relative luminances of the pixels behind a text.
type luminanceRange struct {
	darkest, lightest float64
}

// emptyRange spans no pixels, so every color contrasts with it.
var emptyRange = luminanceRange{darkest: math.Inf(1), lightest: math.Inf(-1)}

func calculateLuminance(value color.NRGBA) float64 {
	return 0.2126*linearLight[value.R] + 0.7152*linearLight[value.G] + 0.0722*linearLight[value.B]
}

func getColorRange(value color.NRGBA) luminanceRange {
	luminance := calculateLuminance(value)
	return luminanceRange{luminance, luminance}
}

// measureBackdrop returns the luminance range of the canvas inside bounds wherever mask has coverage.
func measureBackdrop(canvas raster.Canvas, mask *image.Alpha, bounds image.Rectangle) luminanceRange {
	const sampleSpacing = 2
	backdrop := emptyRange
	bounds = bounds.Intersect(mask.Rect).Intersect(canvas.Rect)
	for y := bounds.Min.Y; y < bounds.Max.Y; y += sampleSpacing {
		for x := bounds.Min.X; x < bounds.Max.X; x += sampleSpacing {
			if mask.Pix[mask.PixOffset(x, y)] == 0 {
				continue
			}
			chromaOffset := y/2*canvas.CStride + x/2
			red, green, blue := color.YCbCrToRGB(canvas.Y[canvas.YOffset(x, y)], canvas.Cb[chromaOffset], canvas.Cr[chromaOffset])
			luminance := calculateLuminance(color.NRGBA{R: red, G: green, B: blue})
			if luminance < backdrop.darkest {
				backdrop.darkest = luminance
			}
			if luminance > backdrop.lightest {
				backdrop.lightest = luminance
			}
		}
	}
	return backdrop
}

// hasContrast reports whether text reaches minContrast against every luminance in backdrop.
func hasContrast(text color.NRGBA, backdrop luminanceRange) bool {
	luminance := calculateLuminance(text) + 0.05
	return luminance >= minContrast*(backdrop.lightest+0.05) || minContrast*luminance <= backdrop.darkest+0.05
}

// adjustForContrast lightens or darkens text by the least amount, up to maxPercent, that gives it minContrast against
// backdrop.
func adjustForContrast(text color.NRGBA, backdrop luminanceRange, maxPercent int) (color.NRGBA, bool) {
	for percent := 0; percent <= maxPercent; percent++ {
		for _, shift := range []int{percent, -percent} {
			if adjusted := shiftColor(text, shift); hasContrast(adjusted, backdrop) {
				return adjusted, true
			}
		}
	}
	return text, false
}

// shiftColor adds percent of the full range to every channel, which keeps more saturation than mixing in black.
func shiftColor(value color.NRGBA, percent int) color.NRGBA {
	shift := func(channel uint8) uint8 { return uint8(min(max(int(channel)+255*percent/100, 0), 255)) }
	return color.NRGBA{R: shift(value.R), G: shift(value.G), B: shift(value.B), A: 255}
}
