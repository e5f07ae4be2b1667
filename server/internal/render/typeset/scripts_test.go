package typeset_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/catalog"
	"thumbstamp/server/internal/render/typeset"
)

func listGlyphs(block typeset.Block) []typeset.Glyph {
	var glyphs []typeset.Glyph
	for _, line := range block.Lines {
		glyphs = append(glyphs, line.Glyphs...)
	}
	return glyphs
}

func listFontIDs(block typeset.Block) []string {
	var fontIDs []string
	for _, glyph := range listGlyphs(block) {
		fontIDs = append(fontIDs, glyph.FontID)
	}
	return slices.Compact(fontIDs)
}

// getVisualOrder returns the visible characters of a line from left to right.
func getVisualOrder(line typeset.Line) string {
	var characters []rune
	for _, glyph := range line.Glyphs {
		characters = append(characters, glyph.Character)
	}
	return string(characters)
}

func TestEveryFontSetsEverySupportedScript(t *testing.T) {
	texts := []string{
		"My first vlog", "Моё первое видео", "Η πρώτη μου", "Bí mật nấu phở", "رحلتي الأولى", "הסרטון הראשון", "मेरी यात्रा",
		"আমার প্রথম", "என் முதல்", "เที่ยวเชียงใหม่", "東京で朝ごはん", "서울 아침", "我的视频", "臺灣美食", "🍜 ★ → ™",
	}
	for _, font := range catalog.Fonts {
		for _, text := range texts {
			assert.Equal(t, strings.ReplaceAll(text, " ", ""), strings.ReplaceAll(strings.Join(listLines(layOut(t, text, font.ID)), ""), " ", ""))
		}
	}
}

func TestLayoutUsesOneFontForAScriptThatTheStyleFontCoversInPart(t *testing.T) {
	assert.Equal(t, []string{"anton"}, listFontIDs(layOut(t, "Bí mật nấu phở 2!", "bebas-neue")))
}

func TestLayoutKeepsTheStyleFontBesideAFallback(t *testing.T) {
	assert.Equal(t, []string{"oswald", "anton"}, listFontIDs(layOut(t, "Моё первое video", "anton")))
}

func TestLayoutSelectsRegionalHanForms(t *testing.T) {
	for text, expected := range map[string]string{"東京で": "noto-sans-jp", "東京": "noto-sans-sc", "東京 서울": "noto-sans-kr"} {
		assert.Equal(t, []string{expected}, listFontIDs(layOut(t, text, "poppins")), text)
	}
}

func TestLayoutSetsTheLastLineInTheAccentFont(t *testing.T) {
	options := createOptions("poppins")
	options.AccentFontID = "anton"

	block, err := typeset.Layout("One\ntwo", options)

	require.NoError(t, err)
	assert.Equal(t, []string{"poppins", "anton"}, listFontIDs(block))
}

// typesetting v0.3.4 and v0.3.5 fail this test.
func TestLayoutJoinsArabicLetters(t *testing.T) {
	isolated := listGlyphs(layOut(t, "ه", "poppins"))[0].ID

	joined := listGlyphs(layOut(t, "ههه", "poppins"))

	require.Len(t, joined, 3)
	assert.Len(t, map[any]bool{isolated: true, joined[0].ID: true, joined[1].ID: true, joined[2].ID: true}, 4)
}

func TestLayoutOrdersBidirectionalText(t *testing.T) {
	cases := map[string]string{
		"مصر 2027":             "2027رصم",
		"אב cd 12":             "cd12בא",
		"Our trip אב 27 today": "Ourtrip27באtoday",
	}
	for text, expected := range cases {
		block := layOut(t, text+"\n.", "poppins")

		assert.Equal(t, expected, getVisualOrder(block.Lines[0]), text)
	}
}

func TestLayoutAlignsRightToLeftLinesOnTheRight(t *testing.T) {
	lines := layOut(t, "שלום שלום\nאב", "poppins").Lines

	getRightEdge := func(line typeset.Line) float64 { return line.Glyphs[len(line.Glyphs)-1].Ink.Right }
	assert.InDelta(t, getRightEdge(lines[0]), getRightEdge(lines[1]), 0.01)
}

func TestLayoutFormsDevanagariConjuncts(t *testing.T) {
	assert.Len(t, listGlyphs(layOut(t, "क्ष", "anton")), 1)
}

func TestRasterizeDrawsEachEmojiSequenceAsOneBitmap(t *testing.T) {
	for _, text := range []string{"🍜", "👩🏽‍🍳", "1️⃣", "🇯🇵", "❤️", "مصر 👩🏽‍🍳", "यात्रा 👩🏽‍🍳"} {
		artwork, err := layOut(t, text, "playfair-display").Rasterize(0)

		require.NoError(t, err)
		require.Len(t, artwork.Emoji, 1, text)
		assert.NotEqual(t, make([]uint8, len(artwork.Emoji[0].Pix)), artwork.Emoji[0].Pix, text)
	}
}

func TestLayoutFitsOneHundredEmoji(t *testing.T) {
	block := layOut(t, strings.Repeat("🎉", 100), "bangers")

	assert.Len(t, listGlyphs(block), 100)
	requireInsideArea(t, block, createOptions("bangers").Area)
}

func TestLayoutDrawsCommonSymbolsThatNoFontHas(t *testing.T) {
	for _, symbol := range "➜➔➤⟶►◄✗✘✕✦✧✩⋆☐" {
		block, err := typeset.Layout("A "+string(symbol)+" B", createOptions("poppins"))

		require.NoError(t, err, string(symbol))
		assert.Len(t, listGlyphs(block), 3, string(symbol))
	}
}

func TestLayoutReportsTextThatNoFontCovers(t *testing.T) {
	_, err := typeset.Layout("Hello ሰላም", createOptions("poppins"))

	assert.ErrorIs(t, err, typeset.ErrMissingGlyph)
}
