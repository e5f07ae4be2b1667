package typeset

import (
	"math"
	"slices"
)

const (
	maxLineCount = 10
	// Each line above preferredLineCount, up to maxDiscountedLines of them, discounts an arrangement's score.
	preferredLineCount = 2
	maxDiscountedLines = 2
	// An arrangement with discounted lines is discounted again when one has less than orphanWidthRatio of its width.
	orphanWidthRatio = 0.35
	orphanFactor     = 0.8

	// Line spacing, in ems: the least gap between a baseline and the capitals below it, and between any two lines' ink.
	capitalGap = 0.25
	inkGap     = 0.1
)

// breakPolicy is one step in relaxing where lines may break.
type breakPolicy struct {
	lowestKind breakKind
	// An arrangement's score is its font size times scoreFactor, and times extraLineFactor for each discounted line.
	scoreFactor     float64
	extraLineFactor float64
}

var (
	typedPolicy    = breakPolicy{typedBreak, 1, 1}
	wordPolicy     = breakPolicy{wordBreak, 1, 0.87}
	syllablePolicy = breakPolicy{syllableBreak, 0.75, 0.8}
	graphemePolicy = breakPolicy{graphemeBreak, 0.7, 0.8}
)

// arrangement is one way to break the text into lines, with the largest font size at which it fits.
type arrangement struct {
	lines []shapedLine
	// ink is in ems from the first baseline, with every line's ink starting at x = 0.
	ink       Box
	linePitch float64
	fontSize  float64
	score     float64
}

// fitter searches the arrangements of one text.
type fitter struct {
	shaper    *shaper
	text      styledText
	options   Options
	breaker   lineBreaker
	capHeight float64
}

func newFitter(textShaper *shaper, text styledText, options Options) fitter {
	return fitter{
		shaper:  textShaper,
		text:    text,
		options: options,
		breaker: lineBreaker{
			graphemes:       text.graphemes,
			offsets:         textShaper.measureOffsets(text, len(text.graphemes)),
			lastLineOffsets: textShaper.measureOffsets(text, 0),
		},
		capHeight: textShaper.measureCapHeight(options.FontID),
	}
}

// findBestArrangement keeps typed line breaks, and keeps words whole, unless the result would be illegible.
func (f fitter) findBestArrangement() arrangement {
	if count := f.text.typedLineCount; count > 1 && count <= maxLineCount {
		candidates := f.breaker.balanceLines(f.breaker.listBreaks(typedBreak), count)
		if typed := f.buildArrangement(candidates[len(candidates)-1], typedPolicy); typed.fontSize >= f.options.LegibleFontSize {
			return typed
		}
	}
	best := f.findBetterArrangement(arrangement{}, wordPolicy)
	best = f.findBetterArrangement(best, syllablePolicy)
	if best.fontSize < f.options.LegibleFontSize {
		best = f.findBetterArrangement(best, graphemePolicy)
	}
	return best
}

// findBetterArrangement returns the highest-scoring of best and the arrangements that policy allows.
func (f fitter) findBetterArrangement(best arrangement, policy breakPolicy) arrangement {
	for _, lines := range f.breaker.balanceLines(f.breaker.listBreaks(policy.lowestKind), maxLineCount) {
		// Shaping is the expensive step, so stop once the area's height alone rules out further lines.
		sizeLimit := float64(f.options.Area.Dy()) / (float64(len(lines)-1) * (f.capHeight + capitalGap))
		if sizeLimit*policy.scoreFactor <= best.score {
			break
		}
		if candidate := f.buildArrangement(lines, policy); candidate.score > best.score {
			best = candidate
		}
	}
	return best
}

func (f fitter) buildArrangement(lines []span, policy breakPolicy) arrangement {
	result := arrangement{linePitch: f.capHeight + capitalGap}
	accentStart := f.findAccentStart(lines)
	for index, line := range lines {
		shaped := f.shaper.shapeLine(f.text, line, accentStart)
		if index > 0 {
			result.linePitch = max(result.linePitch, result.lines[index-1].ink.Bottom-shaped.ink.Top+inkGap)
		}
		result.lines = append(result.lines, shaped)
	}
	for index, line := range result.lines {
		result.ink = result.ink.union(line.ink.transform(1, -line.ink.Left, float64(index)*result.linePitch))
	}
	if result.ink.isEmpty() {
		return arrangement{}
	}

	// One pixel on each side absorbs the rounding of the ink to whole pixels.
	area, margins := f.options.Area.Inset(1), 2*f.options.Margin
	result.fontSize = min(
		float64(area.Dx())/(result.ink.getWidth()+margins),
		float64(area.Dy())/(result.ink.Bottom-result.ink.Top+margins),
		f.options.MaxCapHeight/f.capHeight,
	)
	result.score = f.calculateScore(result, policy)
	return result
}

// calculateScore prefers few lines without an orphan. Up to the legible size, only the font size counts.
func (f fitter) calculateScore(candidate arrangement, policy breakPolicy) float64 {
	discountedLineCount := min(max(len(candidate.lines)-preferredLineCount, 0), maxDiscountedLines)
	discountedSize := candidate.fontSize * math.Pow(policy.extraLineFactor, float64(discountedLineCount))
	isOrphan := func(line shapedLine) bool { return line.ink.getWidth() < orphanWidthRatio*candidate.ink.getWidth() }
	if discountedLineCount > 0 && slices.ContainsFunc(candidate.lines, isOrphan) {
		discountedSize *= orphanFactor
	}
	return policy.scoreFactor * max(discountedSize, min(candidate.fontSize, f.options.LegibleFontSize))
}

// findAccentStart returns the first grapheme of the last line that has a letter or digit. When that is the first
// line, it returns the first grapheme of the last such word, provided that another word precedes it.
func (f fitter) findAccentStart(lines []span) int {
	graphemes := f.text.graphemes
	for _, line := range slices.Backward(lines[1:]) {
		if slices.ContainsFunc(graphemes[line.start:line.end], grapheme.isAlphanumeric) {
			return line.start
		}
	}
	for index := lines[0].end - 1; index > 0; index-- {
		if graphemes[index-1].isSpace() && slices.ContainsFunc(graphemes[index:], grapheme.isAlphanumeric) {
			return index
		}
	}
	return len(graphemes)
}
