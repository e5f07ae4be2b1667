package typeset

import (
	"slices"
	"unicode"

	"golang.org/x/text/unicode/bidi"
)

// resolveBidiLevels sets the base direction and each grapheme's embedding level (UAX #9): even levels run left to
// right. The base direction is right to left when the first letter, or at least a third of the letters, is.
func (p *paragraph) resolveBidiLevels() {
	var letterCount, rightToLeftCount int
	for _, character := range p.runes {
		properties, _ := bidi.LookupRune(character)
		switch properties.Class() {
		case bidi.R, bidi.AL:
			p.isRightToLeft = p.isRightToLeft || letterCount == 0
			rightToLeftCount++
			letterCount++
		case bidi.L:
			letterCount++
		}
	}
	if rightToLeftCount == 0 {
		return
	}
	p.isRightToLeft = p.isRightToLeft || 3*rightToLeftCount >= letterCount

	levels := calculateRuneLevels(p.runes, p.isRightToLeft)
	for index := range p.graphemes {
		p.graphemes[index].bidiLevel = levels[p.graphemes[index].offset]
	}
}

// calculateRuneLevels derives levels from the runs of the bidi package, which reports only their directions.
func calculateRuneLevels(runes []rune, isRightToLeft bool) []int {
	levels := make([]int, len(runes))
	baseDirection := bidi.LeftToRight
	if isRightToLeft {
		baseDirection = bidi.RightToLeft
	}
	var bidiParagraph bidi.Paragraph
	if _, err := bidiParagraph.SetString(string(runes), bidi.DefaultDirection(baseDirection)); err != nil {
		return levels
	}
	ordering, err := bidiParagraph.Order()
	if err != nil {
		return levels
	}

	for runIndex := range ordering.NumRuns() {
		run := ordering.Run(runIndex)
		first, last := run.Pos()
		level, end := 2, last+1
		switch {
		case run.Direction() == bidi.RightToLeft:
			level = 1
		case !isRightToLeft:
			// A number that follows right-to-left text belongs to it; the rest of the run stays at level 0.
			end = first
			if runIndex > 0 {
				end += measureLeadingNumber(runes[first : last+1])
			}
		}
		for index := first; index < end; index++ {
			levels[index] = level
		}
	}
	return levels
}

func measureLeadingNumber(runes []rune) int {
	length := 0
	for index, character := range runes {
		if unicode.IsSpace(character) || unicode.IsLetter(character) {
			break
		}
		if unicode.IsDigit(character) {
			length = index + 1
		}
	}
	return length
}

// sortVisually reorders the runs of one line from logical to left-to-right order (UAX #9, rule L2).
func sortVisually(runs []textRun) {
	for level := 2; level >= 1; level-- {
		for start := 0; start < len(runs); start++ {
			end := start
			for end < len(runs) && runs[end].bidiLevel >= level {
				end++
			}
			slices.Reverse(runs[start:end])
			start = end
		}
	}
}
