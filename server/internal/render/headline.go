package render

import (
	"image"
	"image/color"
	"math"

	"thumbstamp/server/internal/catalog"
	"thumbstamp/server/internal/render/raster"
	"thumbstamp/server/internal/render/typeset"
)

// Lengths in ems.
const (
	outlineWidth     = 0.065
	shadowBlurRadius = 0.06
	shadowOffset     = 0.045
)

const (
	// maxCapHeightRatio limits a short headline's capitals to this share of the image's shorter side.
	maxCapHeightRatio = 0.22
	// legibleSizeRatio is the font size, as a share of the image's width, that is 7 px in a 168 px feed tile.
	legibleSizeRatio = 7.0 / 168
	// maxColorShiftPercent is how much a text color may be lightened or darkened before the text is outlined instead.
	maxColorShiftPercent = 16
	// maxInvertedShiftPercent is that limit for the accent once the text has switched between light and dark.
	maxInvertedShiftPercent = 60
)

var shadowColor = color.NRGBA{A: 120}

var alignmentByPosition = map[string]typeset.Alignment{
	catalog.PositionLeft:   typeset.AlignLeft,
	catalog.PositionRight:  typeset.AlignRight,
	catalog.PositionTop:    typeset.AlignCenter,
	catalog.PositionBottom: typeset.AlignCenter,
}

// headline is a rasterized headline. Its final colors depend on the background, so they are chosen in draw.
type headline struct {
	typeset.Artwork
	treatment treatment
	fontSize  float64
	// shadow is nil unless the treatment always has one.
	shadow *image.Alpha
}

func prepareHeadline(text string, style treatment, platform catalog.Platform, position string) (headline, error) {
	block, err := typeset.Layout(text, typeset.Options{
		FontID:          style.fontID,
		AccentFontID:    style.accentFontID,
		Uppercase:       style.uppercase,
		Area:            platform.Layouts[position].Headline,
		Alignment:       alignmentByPosition[position],
		Margin:          outlineWidth,
		MaxCapHeight:    maxCapHeightRatio * float64(min(platform.Width, platform.Height)),
		LegibleFontSize: legibleSizeRatio * float64(platform.Width),
	})
	if err != nil {
		return headline{}, err
	}
	artwork, err := block.Rasterize(outlineWidth * block.FontSize)
	if err != nil {
		return headline{}, err
	}

	result := headline{Artwork: artwork, treatment: style, fontSize: block.FontSize}
	switch {
	case style.hasOutline:
		result.shadow = result.createShadow(artwork.Outline)
	case style.hasShadow:
		result.shadow = result.createShadow(artwork.Text, artwork.Accent)
	}
	return result, nil
}

func (h headline) createShadow(masks ...*image.Alpha) *image.Alpha {
	radius := shadowBlurRadius * h.fontSize
	var bounds image.Rectangle
	for _, mask := range masks {
		bounds = bounds.Union(mask.Rect)
	}
	silhouette := image.NewAlpha(bounds.Inset(-int(math.Ceil(3*radius)) - 1))
	for _, mask := range masks {
		for y := mask.Rect.Min.Y; y < mask.Rect.Max.Y; y++ {
			row := silhouette.Pix[silhouette.PixOffset(mask.Rect.Min.X, y):][:mask.Rect.Dx()]
			for x, coverage := range mask.Pix[mask.PixOffset(mask.Rect.Min.X, y):][:len(row)] {
				row[x] = max(row[x], coverage)
			}
		}
	}
	shadow := raster.Blur(silhouette, radius)
	shadow.Rect = shadow.Rect.Add(image.Pt(0, int(shadowOffset*h.fontSize)))
	return shadow
}

func (h headline) draw(canvas raster.Canvas) {
	colors, isOutlined := h.ensureContrast(canvas)
	h.drawMasks(colors, isOutlined, canvas.DrawMask)
	for _, emoji := range h.Emoji {
		canvas.DrawImage(emoji)
	}
}

// drawMasks calls drawMask for the shadow, the outline and the glyphs, from back to front.
func (h headline) drawMasks(colors palette, isOutlined bool, drawMask func(mask *image.Alpha, fill color.NRGBA)) {
	// A shadow directly behind dark text would lower its contrast.
	if h.shadow != nil && (isOutlined || isLight(colors.text)) {
		drawMask(h.shadow, shadowColor)
	}
	if isOutlined {
		drawMask(h.Outline, colors.outline)
	}
	drawMask(h.Text, colors.text)
	drawMask(h.Accent, colors.accent)
}

// ensureContrast returns colors that reach minContrast, by the least visible remedy that works: a soft scrim, which
// it draws, then slightly lighter or darker fills, then inverted fills, and last an outline.
func (h headline) ensureContrast(canvas raster.Canvas) (colors palette, isOutlined bool) {
	if h.treatment.hasOutline {
		return h.treatment.palette, true
	}
	textBackdrop, accentBackdrop := h.measureBackdrops(canvas)
	opacity := max(
		calculateScrimOpacity(h.treatment.text, textBackdrop),
		calculateScrimOpacity(h.treatment.accent, accentBackdrop),
	)
	if opacity > 0 && opacity <= maxScrimOpacity {
		drawScrim(canvas, h.Outline.Rect, opacity)
		textBackdrop, accentBackdrop = h.measureBackdrops(canvas)
	}

	text, isTextReadable := adjustForContrast(h.treatment.text, textBackdrop, maxColorShiftPercent)
	accentShiftPercent := maxColorShiftPercent
	if !isTextReadable && hasContrast(h.treatment.outline, textBackdrop) {
		text, isTextReadable, accentShiftPercent = h.treatment.outline, true, maxInvertedShiftPercent
	}
	accent, isAccentReadable := adjustForContrast(h.treatment.accent, accentBackdrop, accentShiftPercent)
	if isTextReadable && isAccentReadable {
		return palette{text: text, accent: accent}, false
	}
	return h.treatment.palette, true
}

// measureBackdrops measures the background along the edges of the plain and of the accent glyphs.
func (h headline) measureBackdrops(canvas raster.Canvas) (text, accent luminanceRange) {
	measure := func(glyphs *image.Alpha) luminanceRange {
		if glyphs.Rect.Empty() {
			return emptyRange
		}
		return measureBackdrop(canvas, h.Outline, glyphs.Rect.Inset(-int(outlineWidth*h.fontSize)))
	}
	return measure(h.Text), measure(h.Accent)
}
