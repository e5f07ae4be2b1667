package render

import (
	"encoding/hex"
	"fmt"
	"image/color"
	"slices"
	"strings"

	"thumbstamp/server/internal/catalog"
)

// profileHeadlineStyle supplies whatever a style profile leaves unset.
var profileHeadlineStyle = catalog.HeadlineStyle{
	FontID: "poppins", TextColor: "#FFFFFF", AccentColor: "#FFE14D", OutlineColor: "#111111",
}

// palette holds the colors of a headline.
type palette struct {
	text, accent, outline color.NRGBA
}

// treatment is the resolved appearance of a headline. Without hasOutline, the outline is drawn only on a background
// that would leave the text with too little contrast.
type treatment struct {
	palette
	fontID, accentFontID string
	uppercase            bool
	hasOutline           bool
	hasShadow            bool
}

func resolveTreatment(request Request) (treatment, error) {
	headlineStyle := profileHeadlineStyle
	if request.StyleID != "" {
		style, found := catalog.FindStyle(request.StyleID)
		if !found {
			return treatment{}, fmt.Errorf("unknown style ID %q", request.StyleID)
		}
		headlineStyle = style.Headline
	}
	result := treatment{
		fontID:     headlineStyle.FontID,
		uppercase:  headlineStyle.Uppercase,
		hasOutline: headlineStyle.OutlineColor != "" || len(request.Colors) > 0,
		hasShadow:  headlineStyle.Shadow,
	}
	if len(request.FontIDs) > 0 {
		result.fontID, result.accentFontID = request.FontIDs[0], request.FontIDs[len(request.FontIDs)-1]
	}

	var err error
	if len(request.Colors) > 0 {
		result.palette, err = createBrandPalette(request.Colors)
	} else {
		result.palette, err = createStylePalette(headlineStyle)
	}
	return result, err
}

func createStylePalette(style catalog.HeadlineStyle) (palette, error) {
	colors, err := parseColors(slices.DeleteFunc(
		[]string{style.TextColor, style.AccentColor, style.OutlineColor},
		func(value string) bool { return value == "" },
	))
	if err != nil {
		return palette{}, err
	}
	return createPalette(colors[0], colors[1], colors[2:]), nil
}

// createBrandPalette fills the text with the brand's light colors and outlines it with a dark one. A brand with only
// dark colors gets dark text in a white outline.
func createBrandPalette(hexColors []string) (palette, error) {
	colors, err := parseColors(hexColors)
	if err != nil {
		return palette{}, err
	}
	lightColors := slices.DeleteFunc(slices.Clone(colors), func(value color.NRGBA) bool { return !isLight(value) })
	switch len(lightColors) {
	case 0:
		return createPalette(colors[0], colors[min(1, len(colors)-1)], nil), nil
	case 1:
		return createPalette(white, lightColors[0], colors), nil
	default:
		return createPalette(lightColors[0], lightColors[1], colors), nil
	}
}

// createPalette takes as the outline the first of outlineCandidates that contrasts with both fills, or else black or
// white, and adjusts a fill that still lacks contrast.
func createPalette(text, accent color.NRGBA, outlineCandidates []color.NRGBA) palette {
	for _, outline := range outlineCandidates {
		if hasContrast(text, getColorRange(outline)) && hasContrast(accent, getColorRange(outline)) {
			return palette{text, accent, outline}
		}
	}
	result := palette{outline: white}
	if isLight(text) {
		result.outline = black
	}
	result.text, _ = adjustForContrast(text, getColorRange(result.outline), 100)
	result.accent, _ = adjustForContrast(accent, getColorRange(result.outline), 100)
	return result
}

func isLight(value color.NRGBA) bool {
	return hasContrast(value, getColorRange(black))
}

func parseColors(hexColors []string) ([]color.NRGBA, error) {
	colors := make([]color.NRGBA, len(hexColors))
	for index, hexColor := range hexColors {
		channels, err := hex.DecodeString(strings.TrimPrefix(hexColor, "#"))
		if err != nil || len(channels) != 3 {
			return nil, fmt.Errorf("color %q does not match #RRGGBB", hexColor)
		}
		colors[index] = color.NRGBA{R: channels[0], G: channels[1], B: channels[2], A: 255}
	}
	return colors, nil
}
