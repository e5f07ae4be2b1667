package typeset

import (
	"slices"
	"strings"
	"unicode"

	"github.com/go-text/typesetting/language"
	"github.com/go-text/typesetting/segmenter"
	"golang.org/x/text/cases"
	textlanguage "golang.org/x/text/language"
	"golang.org/x/text/unicode/norm"

	usertext "thumbstamp/server/internal/text"
)

// grapheme is a user-perceived character: the unit of font selection, bidi ordering and line breaking.
type grapheme struct {
	runes []rune
	// offset is the index of the first rune in paragraph.runes.
	offset int
	// script is language.Common for digits, punctuation, spaces and emoji.
	script      language.Script
	bidiLevel   int
	breakBefore breakKind
}

func (g grapheme) isSpace() bool {
	return len(g.runes) == 1 && g.runes[0] == ' '
}

func (g grapheme) isAlphanumeric() bool {
	return unicode.In(g.runes[0], unicode.Letter, unicode.Digit)
}

// paragraph is normalized text with its segmentation.
type paragraph struct {
	runes     []rune
	graphemes []grapheme
	// typedLineCount is the number of lines that the text had as typed.
	typedLineCount int
	isRightToLeft  bool
}

func newParagraph(text string, uppercase bool) paragraph {
	lines := normalizeLines(text, uppercase)
	result := paragraph{runes: []rune(strings.Join(lines, " ")), typedLineCount: len(lines)}
	if len(lines) == 0 {
		return result
	}

	var textSegmenter segmenter.Segmenter
	textSegmenter.Init(result.runes)
	for iterator := textSegmenter.GraphemeIterator(); iterator.Next(); {
		cluster := iterator.Grapheme()
		script := language.LookupScript(cluster.Text[0])
		if !script.Strong() {
			script = language.Common
		}
		result.graphemes = append(result.graphemes, grapheme{runes: cluster.Text, offset: cluster.Offset, script: script})
	}
	result.classifyBreaks(&textSegmenter, lines)
	result.resolveBidiLevels()
	return result
}

// normalizeLines returns the visible lines of text in NFC, with single spaces and without control characters.
func normalizeLines(text string, uppercase bool) []string {
	var characters strings.Builder
	for _, character := range symbolReplacer.Replace(strings.ToValidUTF8(text, "")) {
		switch {
		case unicode.IsSpace(character):
			characters.WriteRune(character)
		case unicode.IsControl(character), unicode.Is(unicode.Bidi_Control, character):
		case unicode.Is(styledLetters, character):
			characters.WriteString(norm.NFKC.String(string(character)))
		default:
			characters.WriteRune(character)
		}
	}
	text = characters.String()
	if uppercase {
		text = convertToUppercase(norm.NFC.String(text))
	}

	var lines []string
	for line := range strings.Lines(norm.NFC.String(text)) {
		words := slices.DeleteFunc(strings.Fields(line), func(word string) bool {
			return strings.TrimFunc(word, usertext.IsZeroWidth) == ""
		})
		if len(words) > 0 {
			lines = append(lines, strings.Join(words, " "))
		}
	}
	return lines
}

// symbolReplacer substitutes a similar character for the symbols and blank fillers that titles often hold but no
// bundled font has. One of them would otherwise remove the whole headline.
var symbolReplacer = strings.NewReplacer(
	"➜", "→", "➔", "→", "➤", "→", "⟶", "→", "►", "▶", "◄", "◀",
	"✗", "×", "✘", "×", "✕", "×", "✦", "★", "⋆", "★", "✧", "☆", "✩", "☆", "☐", "□",
	"\u2800", " ", "\u3164", " ", "\uFFA0", " ",
)

// styledLetters are the mathematical alphabets that people paste as bold or script text. No bundled font has them,
// so they are drawn as plain letters.
var styledLetters = &unicode.RangeTable{R32: []unicode.Range32{{Lo: 0x1D400, Hi: 0x1D7FF, Stride: 1}}}

// convertToUppercase applies the Turkish rule for i and the Greek rule for accents when the letters call for them.
func convertToUppercase(text string) string {
	tag := textlanguage.Und
	switch {
	case strings.ContainsAny(text, "ığĞİ"):
		tag = textlanguage.Turkish
	case strings.ContainsFunc(text, func(character rune) bool { return unicode.Is(unicode.Greek, character) }):
		tag = textlanguage.Greek
	}
	return cases.Upper(tag).String(text)
}
