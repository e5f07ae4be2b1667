package typeset

import (
	"math"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/go-text/typesetting/language"
	"github.com/go-text/typesetting/segmenter"
)

// breakKind ranks a position as a line break; a higher kind reads better.
type breakKind int

const (
	noBreak breakKind = iota
	graphemeBreak
	// kanaBreak is inside a Japanese word, at a position that UAX #14 allows.
	kanaBreak
	syllableBreak
	wordBreak
	typedBreak
)

// minSplitWidths is the width, in ems, above which a word may be split at a break of a lower kind.
var minSplitWidths = map[breakKind]float64{syllableBreak: 5.5, kanaBreak: 8, graphemeBreak: 8}

// Thai has no spaces between words, and finding them takes a dictionary. These characters start or end a syllable,
// or cannot start one.
const (
	thaiFollowingSigns = "ะาๅๆฯ"
	thaiLeadingVowels  = "เแโใไ"
	thaiFinalSigns     = "ะำๆ"
)

// honorificPrefix belongs to the Japanese word that follows it, unlike other hiragana.
const honorificPrefix = 'お'

// costTolerance makes rounding error a tie, which the arrangement with the longer first lines wins.
const costTolerance = 1e-6

// span is a half-open range of grapheme indices.
type span struct {
	start, end int
}

func (p *paragraph) classifyBreaks(textSegmenter *segmenter.Segmenter, typedLines []string) {
	kindByOffset := map[int]breakKind{}
	for iterator := textSegmenter.LineIterator(); iterator.Next(); {
		kindByOffset[iterator.Line().Offset] = wordBreak
	}
	offset := 0
	for _, line := range typedLines {
		kindByOffset[offset] = typedBreak
		offset += utf8.RuneCountInString(line) + 1
	}

	for index := 1; index < len(p.graphemes); index++ {
		kind, isAllowed := kindByOffset[p.graphemes[index].offset]
		switch {
		case !isAllowed:
			kind = classifyForcedBreak(p.graphemes[index-1], p.graphemes[index])
		case kind == wordBreak:
			kind = p.classifyAllowedBreak(index)
		}
		p.graphemes[index].breakBefore = kind
	}
}

// classifyAllowedBreak ranks the break before the grapheme at index, which UAX #14 allows.
func (p *paragraph) classifyAllowedBreak(index int) breakKind {
	previous, current := p.graphemes[index-1], p.graphemes[index]
	switch {
	case p.isHonorificPrefix(index - 1):
		return kanaBreak
	case p.isHonorificPrefix(index), !continuesWord(previous, current):
		return wordBreak
	case current.script == language.Hiragana, current.script == language.Katakana:
		return kanaBreak
	default:
		return syllableBreak
	}
}

func (p *paragraph) isHonorificPrefix(index int) bool {
	return p.graphemes[index].runes[0] == honorificPrefix &&
		index+1 < len(p.graphemes) && p.graphemes[index+1].script == language.Han
}

// classifyForcedBreak ranks a break that UAX #14 does not offer, which is every break inside Thai text.
func classifyForcedBreak(previous, current grapheme) breakKind {
	switch {
	case current.script != language.Thai:
		return graphemeBreak
	case strings.ContainsRune(thaiLeadingVowels, previous.runes[0]), strings.ContainsRune(thaiFollowingSigns, current.runes[0]):
		return noBreak
	case strings.ContainsRune(thaiLeadingVowels, current.runes[0]), strings.ContainsAny(string(previous.runes), thaiFinalSigns):
		return syllableBreak
	default:
		return graphemeBreak
	}
}

// continuesWord reports whether a break that UAX #14 allows is likely to be inside a word. In CJK text that is where
// the script does not change, where hiragana inflects what precedes it, and where a counter follows its number. In
// other text it is wherever there is no space, as after a hyphen or a slash.
func continuesWord(previous, current grapheme) bool {
	switch current.script {
	case language.Hiragana, language.Hangul:
		return previous.isAlphanumeric()
	case language.Han, language.Katakana:
		return previous.script == current.script || (previous.script == language.Common && previous.isAlphanumeric())
	default:
		return !previous.isSpace()
	}
}

// lineBreaker chooses line breaks from approximate grapheme widths.
type lineBreaker struct {
	graphemes []grapheme
	// offsets and lastLineOffsets hold the distance in ems from the start of the text to each grapheme, and to its
	// end, in the headline's font and in the last line's font.
	offsets         []float64
	lastLineOffsets []float64
}

// listBreaks returns the grapheme indices at which a line may start, followed by the grapheme count. Breaks below
// wordBreak are offered only inside words that are too wide.
func (b lineBreaker) listBreaks(lowestKind breakKind) []int {
	breaks := []int{0}
	for index := 1; index < len(b.graphemes); index++ {
		if b.graphemes[index].breakBefore >= max(lowestKind, wordBreak) {
			breaks = append(breaks, index)
		}
	}
	breaks = append(breaks, len(b.graphemes))

	for kind := syllableBreak; kind >= lowestKind; kind-- {
		for index, end := range slices.Clone(breaks[1:]) {
			start := breaks[index]
			if b.offsets[end]-b.offsets[start] <= minSplitWidths[kind] {
				continue
			}
			for position := start + 1; position < end; position++ {
				if b.graphemes[position].breakBefore == kind && !b.graphemes[position].isSpace() {
					breaks = append(breaks, position)
				}
			}
		}
		slices.Sort(breaks)
	}
	return breaks
}

// balanceLines returns, for each line count from 1 to maxLineCount that breaks allows, the lines of the most even
// width. It minimizes the sum of the widths to the fourth power, which the widest line dominates.
func (b lineBreaker) balanceLines(breaks []int, maxLineCount int) [][]span {
	type solution struct {
		cost  float64
		lines []span
	}
	// previous[index] is the best way to set the text before breaks[index] in one line fewer.
	previous := []solution{{}}
	var results [][]span
	for lineCount := 1; lineCount <= min(maxLineCount, len(breaks)-1); lineCount++ {
		current := slices.Repeat([]solution{{cost: math.Inf(1)}}, len(breaks))
		for endIndex := lineCount; endIndex < len(breaks); endIndex++ {
			offsets := b.offsets
			if lineCount > 1 && endIndex == len(breaks)-1 {
				offsets = b.lastLineOffsets
			}
			bestIndex := 0
			for startIndex := lineCount - 1; startIndex < min(endIndex, len(previous)); startIndex++ {
				line := b.trimSpace(span{breaks[startIndex], breaks[endIndex]})
				width := offsets[line.end] - offsets[line.start]
				if cost := previous[startIndex].cost + width*width*width*width; cost <= current[endIndex].cost+costTolerance {
					current[endIndex].cost, bestIndex = cost, startIndex
				}
			}
			lastLine := b.trimSpace(span{breaks[bestIndex], breaks[endIndex]})
			current[endIndex].lines = append(slices.Clip(previous[bestIndex].lines), lastLine)
		}
		results = append(results, current[len(breaks)-1].lines)
		previous = current
	}
	return results
}

func (b lineBreaker) trimSpace(line span) span {
	if line.end-line.start > 1 && b.graphemes[line.end-1].isSpace() {
		line.end--
	}
	return line
}
