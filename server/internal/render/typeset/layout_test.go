package typeset_test

import (
	"image"
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"thumbstamp/server/internal/catalog"
	"thumbstamp/server/internal/render/typeset"
)

const margin = 0.065

func createOptions(fontID string) typeset.Options {
	return typeset.Options{
		FontID: fontID, Area: image.Rect(56, 104, 752, 616), Margin: margin, MaxCapHeight: 160, LegibleFontSize: 53,
	}
}

func layOut(t *testing.T, text, fontID string) typeset.Block {
	t.Helper()
	block, err := typeset.Layout(text, createOptions(fontID))
	require.NoError(t, err)
	return block
}

func listLines(block typeset.Block) []string {
	var lines []string
	for _, line := range block.Lines {
		lines = append(lines, line.Text)
	}
	return lines
}

func requireInsideArea(t require.TestingT, block typeset.Block, area image.Rectangle) {
	artwork, err := block.Rasterize(margin * block.FontSize)
	require.NoError(t, err)
	bounds := artwork.Text.Rect.Union(artwork.Accent.Rect).Union(artwork.Outline.Rect)
	for _, emoji := range artwork.Emoji {
		bounds = bounds.Union(emoji.Rect)
	}
	require.True(t, bounds.In(area), "artwork %v is outside area %v", bounds, area)
}

func TestLayoutBreaksLines(t *testing.T) {
	cases := map[string]struct {
		text     string
		expected []string
	}{
		"into even widths":           {"Desk setup under $300", []string{"Desk setup", "under $300"}},
		"without an orphan":          {"This chip changes it", []string{"This chip", "changes it"}},
		"where they were typed":      {"My\nfirst vlog", []string{"My", "first vlog"}},
		"at spaces before hyphens":   {"10-minute pizza", []string{"10-minute", "pizza"}},
		"between Japanese phrases":   {"東京で朝ごはん", []string{"東京で", "朝ごはん"}},
		"not inside a katakana word": {"ショッピングモールでチャレンジ", []string{"ショッピングモールで", "チャレンジ"}},
		"before an honorific prefix": {"教えてくれないお金の増やし方", []string{"教えてくれない", "お金の増やし方"}},
		"between Korean words":       {"최고의 아침식사", []string{"최고의", "아침식사"}},
		"between Thai syllables":     {"ครั้งแรกในชีวิตเที่ยว", []string{"ครั้งแรก", "ในชีวิตเที่ยว"}},
		"not inside a legible word":  {"Internationalization", []string{"Internationalization"}},
		"not before CJK punctuation": {"十大必吃！十大必吃！", []string{"十大必吃！", "十大必吃！"}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, listLines(layOut(t, testCase.text, "poppins")))
		})
	}
}

func TestLayoutNeverSeparatesACharacterFromTheOneItDependsOn(t *testing.T) {
	t.Parallel()
	const invalidLineStarts, invalidLineEnds = "、。！？」ーっゃョッะาๆ", "「เแโใไ"
	words := []string{
		"「東京」", "ちょっと", "しゃしん、", "ショッピング", "ラーメン。", "本当？", "必吃！", "เที่ยว", "โทรศัพท์", "ราคา", "ง่ายๆ", "ไป", "แนะนำ", "ครอบครัว",
	}
	rapid.Check(t, func(t *rapid.T) {
		text := strings.Join(rapid.SliceOfN(rapid.SampledFrom(words), 1, 16).Draw(t, "words"), "")

		block, err := typeset.Layout(text, generateOptions().Draw(t, "options"))

		require.NoError(t, err)
		for _, line := range listLines(block) {
			require.Equal(t, line, strings.TrimRight(strings.TrimLeft(line, invalidLineStarts), invalidLineEnds))
		}
	})
}

func TestLayoutSplitsAWordThatWouldBeIllegible(t *testing.T) {
	text := strings.Repeat("W", 60)

	block := layOut(t, text, "orbitron")

	assert.Equal(t, text, strings.Join(listLines(block), ""))
	assert.GreaterOrEqual(t, block.FontSize, 53.0)
}

func TestLayoutRewrapsTypedLinesThatWouldBeIllegible(t *testing.T) {
	block := layOut(t, strings.Repeat("a\n", 30), "poppins")

	assert.GreaterOrEqual(t, block.FontSize, 53.0)
}

func TestLayoutTreatsUntidyTextAsCleanText(t *testing.T) {
	cases := map[string]string{
		"  My   first\tvlog  ": "My first vlog",
		"Cafe\u0301":           "Café",
		"One\r\n\r\ntwo\x00":   "One\ntwo",
		"\u202Eabc \u200B":     "abc",
		"𝐁𝐨𝐥𝐝":                 "Bold",
		"\u3164One\u2800two":   "One two",
	}
	for untidy, clean := range cases {
		assert.Equal(t, layOut(t, clean, "poppins"), layOut(t, untidy, "poppins"), "%q", untidy)
	}
}

func TestLayoutHasNoLinesForInvisibleText(t *testing.T) {
	for _, text := range []string{"", " \n ", "\u200B\u200D"} {
		assert.Empty(t, layOut(t, text, "poppins").Lines, "%q", text)
	}
}

func TestLayoutUppercasesByLanguage(t *testing.T) {
	options := createOptions("anton")
	options.Uppercase = true
	for text, expected := range map[string]string{"Straße": "STRASSE", "πρώτη": "ΠΡΩΤΗ", "ılık iş": "ILIK İŞ"} {
		block, err := typeset.Layout(text, options)

		require.NoError(t, err)
		assert.Equal(t, expected, strings.Join(listLines(block), " "))
	}
}

func TestLayoutAccentsTheLastLineOrWord(t *testing.T) {
	for text, expected := range map[string]string{"One\ntwo six": "twosix", "Go up": "up", "Solo": "", "One\ntwo\n🎉": "two🎉"} {
		var actual []rune
		for _, glyph := range listGlyphs(layOut(t, text, "poppins")) {
			if glyph.IsAccent {
				actual = append(actual, glyph.Character)
			}
		}
		assert.Equal(t, expected, string(actual), "%q", text)
	}
}

func TestLayoutRejectsAnUnknownFont(t *testing.T) {
	_, err := typeset.Layout("Hello", createOptions("unknown"))

	assert.ErrorContains(t, err, `unknown font ID "unknown"`)
}

func generateHeadline() *rapid.Generator[string] {
	fragments := []string{
		" ", " ", " ", "\n", "W", "i", "Hello", "jumpy", "Ậ", "phở", "видео", "πρώτη", "2027", "!", "(", "<b>", "-",
		"رحلتي", "שלום", "क्षत्रिय", "প্রথম", "வீடியோ", "เที่ยว", "東京", "ごはん", "서울", "🍜", "👩🏽‍🍳", "1️⃣",
	}
	return rapid.Map(rapid.SliceOfN(rapid.SampledFrom(fragments), 1, 30), func(parts []string) string {
		return strings.Join(parts, "")
	})
}

func generateOptions() *rapid.Generator[typeset.Options] {
	return rapid.Custom(func(t *rapid.T) typeset.Options {
		options := createOptions(rapid.SampledFrom(catalog.Fonts).Draw(t, "font").ID)
		options.AccentFontID = rapid.SampledFrom(catalog.Fonts).Draw(t, "accentFont").ID
		options.Alignment = rapid.SampledFrom([]typeset.Alignment{typeset.AlignLeft, typeset.AlignCenter, typeset.AlignRight}).Draw(t, "alignment")
		platform := rapid.SampledFrom(catalog.Platforms).Draw(t, "platform")
		options.Area = platform.Layouts[rapid.SampledFrom(catalog.HeadlinePositions).Draw(t, "position")].Headline
		return options
	})
}

func TestLayoutStaysInsideTheArea(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		options := generateOptions().Draw(t, "options")

		block, err := typeset.Layout(generateHeadline().Draw(t, "text"), options)

		require.NoError(t, err)
		requireInsideArea(t, block, options.Area)
	})
}

func TestLayoutKeepsEveryCharacterInOrder(t *testing.T) {
	t.Parallel()
	removeSpaces := strings.NewReplacer(" ", "", "\n", "").Replace
	rapid.Check(t, func(t *rapid.T) {
		text := generateHeadline().Draw(t, "text")

		block, err := typeset.Layout(text, generateOptions().Draw(t, "options"))

		require.NoError(t, err)
		require.Equal(t, removeSpaces(text), removeSpaces(strings.Join(listLines(block), "")))
	})
}

func TestLayoutFillsTheAreaUnlessTheSizeIsCapped(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		options := generateOptions().Draw(t, "options")
		options.MaxCapHeight = 1e6

		block, err := typeset.Layout("A"+generateHeadline().Draw(t, "text"), options)

		require.NoError(t, err)
		size := block.Ink.Enclose(margin * block.FontSize).Size()
		require.LessOrEqual(t, min(options.Area.Dx()-size.X, options.Area.Dy()-size.Y), 2)
	})
}

func requireFitOrMissingGlyph(t require.TestingT, text string, options typeset.Options) {
	block, err := typeset.Layout(text, options)
	if err != nil {
		require.ErrorIs(t, err, typeset.ErrMissingGlyph)
		return
	}
	requireInsideArea(t, block, options.Area)
}

func TestLayoutHandlesMalformedSequencesInEveryScript(t *testing.T) {
	t.Parallel()
	createBlock := func(first, last uint16) *unicode.RangeTable {
		return &unicode.RangeTable{R16: []unicode.Range16{{Lo: first, Hi: last, Stride: 1}}}
	}
	blocks := []*unicode.RangeTable{
		createBlock(0x0300, 0x036F), createBlock(0x0591, 0x05EA), createBlock(0x0600, 0x0669), createBlock(0x0900, 0x097F),
		unicode.Bengali, unicode.Tamil, unicode.Thai, createBlock(0x1100, 0x11FF), createBlock(0x2000, 0x206F), createBlock(0x3001, 0x30FF),
	}
	rapid.Check(t, func(t *rapid.T) {
		character := rapid.RuneFrom([]rune(" a1(\u200C\u200D\uFE0F\u20E3🏽🇯👩"), rapid.SampledFrom(blocks).Draw(t, "block"))

		requireFitOrMissingGlyph(t, rapid.StringOfN(character, 1, 40, -1).Draw(t, "text"), generateOptions().Draw(t, "options"))
	})
}

func FuzzLayout(f *testing.F) {
	for _, text := range []string{"My first vlog", "رحلتي (2027) abc", "👩🏽‍🍳1️⃣", "क्षत्रिय\nเที่ยว", "Z\u0351\u036B\u0343a", "東京、ごはん"} {
		f.Add(text, uint8(0), false)
	}
	f.Fuzz(func(t *testing.T, text string, fontIndex uint8, uppercase bool) {
		options := createOptions(catalog.Fonts[int(fontIndex)%len(catalog.Fonts)].ID)
		options.Uppercase = uppercase
		characters := []rune(text)

		requireFitOrMissingGlyph(t, string(characters[:min(len(characters), 100)]), options)
	})
}
