package typeset

import (
	"slices"

	"github.com/go-text/typesetting/language"

	usertext "thumbstamp/server/internal/text"
)

const (
	emojiPresentationSelector = '\uFE0F'
	combiningKeycap           = '\u20E3'
)

// selectFonts returns a font ID for each grapheme. All letters of one script get the same font when any font covers
// them all, and digits and punctuation follow the letters beside them, so that a word never mixes typefaces.
func selectFonts(graphemes []grapheme, primaryFontID string) ([]string, error) {
	lettersByScript := map[language.Script][]rune{}
	for _, cluster := range graphemes {
		if cluster.script.Strong() {
			lettersByScript[cluster.script] = append(lettersByScript[cluster.script], cluster.runes...)
		}
	}

	candidatesByScript := map[language.Script][]string{}
	for script, letters := range lettersByScript {
		candidates := listScriptFonts(script, primaryFontID, lettersByScript)
		if fontID, found := findCoveringFont(candidates, letters); found {
			candidates = []string{fontID}
		}
		candidatesByScript[script] = candidates
	}

	fontIDs := make([]string, len(graphemes))
	for index, cluster := range graphemes {
		candidates := candidatesByScript[findAdjacentScript(graphemes, index)]
		candidates = slices.Concat(candidates, []string{primaryFontID}, symbolFontIDs)
		if slices.Contains(cluster.runes, emojiPresentationSelector) || slices.Contains(cluster.runes, combiningKeycap) {
			candidates = slices.Insert(candidates, 0, emojiFontID)
		}
		fontID, found := findCoveringFont(candidates, cluster.runes)
		if !found {
			return nil, ErrMissingGlyph
		}
		fontIDs[index] = fontID
	}
	return fontIDs, nil
}

// listScriptFonts returns the fonts to try for script. Han characters take the regional forms of the kana or Hangul
// in the same text.
func listScriptFonts(script language.Script, primaryFontID string, lettersByScript map[language.Script][]rune) []string {
	fontIDs := slices.Concat([]string{primaryFontID}, similarFontIDs[primaryFontID])
	if script == language.Han {
		for _, companion := range []language.Script{language.Hiragana, language.Katakana, language.Hangul} {
			if len(lettersByScript[companion]) > 0 {
				fontIDs = append(fontIDs, scriptFontIDs[companion]...)
			}
		}
	}
	return slices.Concat(fontIDs, scriptFontIDs[script], []string{sansFontID})
}

// findAdjacentScript returns the script of the nearest letter at or before index, or else of the first one after it.
func findAdjacentScript(graphemes []grapheme, index int) language.Script {
	for _, cluster := range slices.Backward(graphemes[:index+1]) {
		if cluster.script.Strong() {
			return cluster.script
		}
	}
	for _, cluster := range graphemes[index:] {
		if cluster.script.Strong() {
			return cluster.script
		}
	}
	return language.Common
}

func findCoveringFont(fontIDs []string, runes []rune) (string, bool) {
	for _, fontID := range fontIDs {
		parsedFont := fontLoaders[fontID]()
		isMissing := func(character rune) bool {
			glyphID, found := parsedFont.NominalGlyph(character)
			// The shaper hides a zero-width character that the font lacks.
			return (!found || glyphID == 0) && !usertext.IsZeroWidth(character)
		}
		if !slices.ContainsFunc(runes, isMissing) {
			return fontID, true
		}
	}
	return "", false
}
