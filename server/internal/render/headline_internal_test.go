package render

import (
	"fmt"
	"image"
	"image/color"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"thumbstamp/server/internal/catalog"
	"thumbstamp/server/internal/render/raster"
	"thumbstamp/server/test/imagetest"
)

// These tests are internal because they need the glyph masks to tell which pixels are text and which surround it.

const requiredContrast = 4.5

func calculateContrast(first, second float64) float64 {
	return (max(first, second) + 0.05) / (min(first, second) + 0.05)
}

func prepareStyledHeadline(t *testing.T, text, styleID string, platform catalog.Platform) headline {
	t.Helper()
	style, err := resolveTreatment(Request{StyleID: styleID})
	require.NoError(t, err)
	prepared, err := prepareHeadline(text, style, platform, platform.DefaultHeadlinePosition)
	require.NoError(t, err)
	return prepared
}

// createScene returns smooth areas of every hue and brightness, as in a photograph.
func createScene(size image.Point) raster.Canvas {
	return raster.Flatten(imagetest.CreateNoise(24, 24)).Fill(size)
}

func createBackgrounds(platform catalog.Platform) map[string]raster.Canvas {
	size := image.Pt(platform.Width, platform.Height)
	createSolid := func(fill color.NRGBA) raster.Canvas {
		return raster.Flatten(imagetest.CreateSolid(2, 2, fill)).Fill(size)
	}
	return map[string]raster.Canvas{
		"white": createSolid(white), "black": createSolid(black), "gray": createSolid(shiftColor(black, 50)),
		"noise": raster.Flatten(imagetest.CreateNoise(size.X, size.Y)), "scene": createScene(size),
	}
}

func cloneCanvas(canvas raster.Canvas) raster.Canvas {
	return canvas.Fill(canvas.Rect.Size())
}

// sampleLuminances returns the sorted luminances inside the glyphs and in the band around them. Pixels whose 2×2
// chroma block crosses an edge are antialiased, so they are skipped.
func sampleLuminances(t *testing.T, pixels image.Image, prepared headline, glyphs *image.Alpha) (inside, around []float64) {
	t.Helper()
	hasCoverage := func(mask *image.Alpha, x, y int, coverage uint8) bool {
		return mask.AlphaAt(x, y).A == coverage && mask.AlphaAt(x+1, y).A == coverage &&
			mask.AlphaAt(x, y+1).A == coverage && mask.AlphaAt(x+1, y+1).A == coverage
	}
	for y := glyphs.Rect.Min.Y &^ 1; y < glyphs.Rect.Max.Y; y += 6 {
		for x := glyphs.Rect.Min.X &^ 1; x < glyphs.Rect.Max.X; x += 6 {
			if hasCoverage(glyphs, x, y, 255) {
				inside = append(inside, calculateLuminance(imagetest.GetColor(pixels, x, y)))
			} else if hasCoverage(prepared.Outline, x, y, 255) && hasCoverage(prepared.Text, x, y, 0) && hasCoverage(prepared.Accent, x, y, 0) {
				around = append(around, calculateLuminance(imagetest.GetColor(pixels, x, y)))
			}
		}
	}
	require.NotEmpty(t, inside)
	require.NotEmpty(t, around)
	slices.Sort(inside)
	slices.Sort(around)
	return inside, around
}

// listContrasts returns the contrast of each of fills with each of backdrops, lowest first.
func listContrasts(fills, backdrops []float64) []float64 {
	var contrasts []float64
	for _, fill := range fills {
		for _, backdrop := range backdrops {
			contrasts = append(contrasts, calculateContrast(fill, backdrop))
		}
	}
	slices.Sort(contrasts)
	return contrasts
}

func TestHeadlineHasContrastInEveryStyleOnEveryPlatformAndBackground(t *testing.T) {
	t.Parallel()
	for _, platform := range catalog.Platforms {
		t.Run(platform.ID, func(t *testing.T) {
			t.Parallel()
			backgrounds := createBackgrounds(platform)
			for _, style := range catalog.Styles {
				prepared := prepareStyledHeadline(t, "48 hours in Bali", style.ID, platform)
				for name, background := range backgrounds {
					canvas := cloneCanvas(background)

					prepared.draw(canvas)

					for _, glyphs := range []*image.Alpha{prepared.Text, prepared.Accent} {
						inside, around := sampleLuminances(t, canvas, prepared, glyphs)
						contrasts := listContrasts([]float64{slices.Min(inside), slices.Max(inside)}, around)
						assert.GreaterOrEqual(t, contrasts[0], requiredContrast, "%s on %s", style.ID, name)
					}
				}
			}
		})
	}
}

// JPEG ringing shifts single pixels along every edge, so this compares the median fill with 99% of the band.
func TestHeadlineKeepsItsContrastInTheEncodedFile(t *testing.T) {
	t.Parallel()
	platform := catalog.Platforms[0]
	backgrounds := createBackgrounds(platform)
	for _, style := range catalog.Styles {
		prepared := prepareStyledHeadline(t, "48 hours in Bali", style.ID, platform)
		for _, name := range []string{"white", "scene"} {
			canvas := cloneCanvas(backgrounds[name])
			prepared.draw(canvas)

			file, err := encodeWithinLimit(canvas)

			require.NoError(t, err)
			decoded := imagetest.Decode(t, file)
			for _, glyphs := range []*image.Alpha{prepared.Text, prepared.Accent} {
				inside, around := sampleLuminances(t, decoded, prepared, glyphs)
				contrasts := listContrasts([]float64{inside[len(inside)/2]}, around)
				assert.GreaterOrEqual(t, contrasts[len(contrasts)/100], requiredContrast, "%s on %s", style.ID, name)
			}
		}
	}
}

func TestHeadlineOfFortyCharactersIsLegibleAndInsideTheSafeArea(t *testing.T) {
	t.Parallel()
	const feedWidth, minFeedFontSize = 168, 7.0
	for _, platform := range catalog.Platforms {
		for _, style := range catalog.Styles {
			prepared := prepareStyledHeadline(t, "What I learned from one year on the road", style.ID, platform)

			area := platform.Layouts[platform.DefaultHeadlinePosition].Headline
			assert.True(t, prepared.Outline.Rect.In(area), "%s on %s", style.ID, platform.ID)
			assert.GreaterOrEqual(t, prepared.fontSize*feedWidth/float64(platform.Width), minFeedFontSize, "%s on %s", style.ID, platform.ID)
		}
	}
}

func TestHeadlineAtTheLengthLimitIsInsideTheSafeArea(t *testing.T) {
	t.Parallel()
	for _, platform := range catalog.Platforms {
		for _, text := range []string{strings.Repeat("W", 100), strings.Repeat("Long words", 10), strings.Repeat("東京で朝ごはん", 4)} {
			prepared := prepareStyledHeadline(t, text, "gaming", platform)

			area := platform.Layouts[platform.DefaultHeadlinePosition].Headline
			assert.False(t, prepared.Outline.Rect.Empty())
			assert.True(t, prepared.Outline.Rect.In(area), "%q on %s", text, platform.ID)
		}
	}
}

func TestPlainHeadlineIsOutlinedOnlyWhenNothingElseGivesContrast(t *testing.T) {
	t.Parallel()
	platform := catalog.Platforms[0]
	size := image.Pt(platform.Width, platform.Height)
	prepared := prepareStyledHeadline(t, "This chip changes it", "tech", platform)
	for _, grayPercent := range []int{0, 50, 100} {
		canvas := raster.Flatten(imagetest.CreateSolid(2, 2, shiftColor(black, grayPercent))).Fill(size)

		_, isOutlined := prepared.ensureContrast(canvas)

		assert.False(t, isOutlined, "%d%% gray", grayPercent)
	}

	_, isOutlined := prepared.ensureContrast(createScene(size))

	assert.True(t, isOutlined)
}

func TestBrandPaletteHasContrastWhateverTheColors(t *testing.T) {
	hexColor := rapid.Map(rapid.IntRange(0, 0xFFFFFF), func(value int) string { return fmt.Sprintf("#%06X", value) })
	rapid.Check(t, func(t *rapid.T) {
		colors, err := createBrandPalette(rapid.SliceOfN(hexColor, 1, 5).Draw(t, "colors"))

		require.NoError(t, err)
		for _, fill := range []color.NRGBA{colors.text, colors.accent} {
			require.GreaterOrEqual(t, calculateContrast(calculateLuminance(fill), calculateLuminance(colors.outline)), requiredContrast)
		}
	})
}

func TestBrandPaletteOutlinesALightColorWithADarkOne(t *testing.T) {
	actual, err := createBrandPalette([]string{"#0A1F44", "#FF8800"})

	require.NoError(t, err)
	assert.Equal(t, palette{white, color.NRGBA{R: 0xFF, G: 0x88, A: 255}, color.NRGBA{R: 0x0A, G: 0x1F, B: 0x44, A: 255}}, actual)
}

func TestCalculateLuminanceMatchesWCAG(t *testing.T) {
	gray := color.NRGBA{R: 0x76, G: 0x76, B: 0x76, A: 255}

	assert.InDelta(t, 4.54, calculateContrast(calculateLuminance(gray), calculateLuminance(white)), 0.01)
}
