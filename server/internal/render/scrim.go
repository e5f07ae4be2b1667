package render

import (
	"image"
	"image/color"
	"math"
	"sort"

	"thumbstamp/server/internal/render/raster"
)

const (
	// maxScrimOpacity is the most that a background can be darkened before the scrim looks like a smudge.
	maxScrimOpacity = 0.55
	// scrimFeatherRatio is the width of the scrim's fading edge as a share of the image's shorter side.
	scrimFeatherRatio = 0.3
)

// calculateScrimOpacity returns the opacity of black that gives a light fill minContrast against backdrop. It is
// zero when the fill has that contrast already, and above 1 when no opacity suffices.
func calculateScrimOpacity(fill color.NRGBA, backdrop luminanceRange) float64 {
	if hasContrast(fill, backdrop) {
		return 0
	}
	if !isLight(fill) {
		return math.Inf(1)
	}
	// Compositing scales sRGB values, so the ratio is taken between the grays of the two luminances.
	findGray := func(luminance float64) float64 { return float64(sort.SearchFloat64s(linearLight[:], luminance)) }
	allowedLuminance := (calculateLuminance(fill)+0.05)/minContrast - 0.05
	return 1 - (findGray(allowedLuminance)-2)/findGray(backdrop.lightest)
}

// drawScrim darkens the canvas by opacity inside bounds, and fades out smoothly around them.
func drawScrim(canvas raster.Canvas, bounds image.Rectangle, opacity float64) {
	feather := int(scrimFeatherRatio * float64(min(canvas.Rect.Dx(), canvas.Rect.Dy())))
	mask := image.NewAlpha(bounds.Inset(-feather).Intersect(canvas.Rect))
	calculateFalloff := func(position, start, end int) uint32 {
		progress := 1 - float64(max(start-position, position-end, 0))/float64(feather)
		return uint32(255 * progress * progress * (3 - 2*progress))
	}

	columnFalloffs := make([]uint32, mask.Rect.Dx())
	for index := range columnFalloffs {
		columnFalloffs[index] = calculateFalloff(mask.Rect.Min.X+index, bounds.Min.X, bounds.Max.X)
	}
	for rowIndex := range mask.Rect.Dy() {
		rowFalloff := calculateFalloff(mask.Rect.Min.Y+rowIndex, bounds.Min.Y, bounds.Max.Y)
		row := mask.Pix[rowIndex*mask.Stride:][:len(columnFalloffs)]
		for index, columnFalloff := range columnFalloffs {
			row[index] = uint8(rowFalloff * columnFalloff / 255)
		}
	}
	canvas.DrawMask(mask, color.NRGBA{A: uint8(math.Ceil(255 * opacity))})
}
