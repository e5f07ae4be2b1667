// Package typeset shapes a short text in any bundled script, fits it into an area and rasterizes it.
package typeset

import (
	"cmp"
	"errors"
	"fmt"
	"image"

	"github.com/go-text/typesetting/font"
)

// ErrMissingGlyph means that no bundled font covers a character of the text.
var ErrMissingGlyph = errors.New("no bundled font covers the text")

// Alignment is the horizontal position of the text in its area.
type Alignment float64

// Each alignment is the share of the spare width that goes to the left of the text.
const (
	AlignLeft   Alignment = 0
	AlignCenter Alignment = 0.5
	AlignRight  Alignment = 1
)

// Options describes how a text is set. The text is centered vertically in Area.
type Options struct {
	FontID string
	// AccentFontID is the font of the accent text: the last line, or the last word of a single line. It defaults to
	// FontID.
	AccentFontID string
	Uppercase    bool
	Area         image.Rectangle
	Alignment    Alignment
	// Margin is the space, in ems, to keep between the ink and the edges of Area.
	Margin float64
	// MaxCapHeight limits the font size, in pixels of FontID's capital letters.
	MaxCapHeight float64
	// LegibleFontSize is the size, in pixels, below which typed line breaks are dropped and long words are split.
	LegibleFontSize float64
}

// Block is text that has been fitted to an area. It has no lines when the text has nothing visible.
type Block struct {
	FontSize float64
	Lines    []Line
	Ink      Box
}

// Line is one line of a Block.
type Line struct {
	Text string
	// Glyphs are the visible glyphs from left to right.
	Glyphs []Glyph
}

// Glyph is a positioned glyph. Coordinates are pixels.
type Glyph struct {
	ID     font.GID
	FontID string
	// Character is the first rune of the cluster that the glyph draws.
	Character rune
	IsAccent  bool
	Ink       Box
	x, y      float64
}

// Layout sets text as large as fits in options.Area, in lines of balanced width.
func Layout(text string, options Options) (block Block, err error) {
	// The text comes from a user and callers run this on their own goroutines, where a panic would end the process.
	defer func() {
		if cause := recover(); cause != nil {
			block, err = Block{}, fmt.Errorf("lay out text: panic: %v", cause)
		}
	}()
	options.AccentFontID = cmp.Or(options.AccentFontID, options.FontID)
	styled, err := styleText(text, options)
	if err != nil || len(styled.graphemes) == 0 {
		return Block{}, err
	}

	textShaper := shaperPool.Get().(*shaper)
	fitted := newFitter(textShaper, styled, options).findBestArrangement()
	shaperPool.Put(textShaper)
	return positionLines(styled, fitted, options)
}

func styleText(text string, options Options) (styled styledText, err error) {
	for _, fontID := range []string{options.FontID, options.AccentFontID} {
		if fontLoaders[fontID] == nil {
			return styledText{}, fmt.Errorf("unknown font ID %q", fontID)
		}
	}
	styled.paragraph = newParagraph(text, options.Uppercase)
	if styled.fontIDs, err = selectFonts(styled.graphemes, options.FontID); err != nil {
		return styledText{}, err
	}
	styled.accentFontIDs, err = selectFonts(styled.graphemes, options.AccentFontID)
	return styled, err
}

// positionLines converts an arrangement from ems to pixels. Right-to-left lines share their right edge even when
// the block is on the left of the area.
func positionLines(text styledText, fitted arrangement, options Options) (Block, error) {
	size := fitted.fontSize
	area := options.Area.Inset(1)
	blockWidth := fitted.ink.getWidth() * size
	spareWidth := float64(area.Dx()) - blockWidth - 2*options.Margin*size
	blockLeft := float64(area.Min.X) + options.Margin*size + spareWidth*float64(options.Alignment)
	firstBaseline := (float64(area.Min.Y+area.Max.Y) - (fitted.ink.Top+fitted.ink.Bottom)*size) / 2
	lineAlignment := options.Alignment
	if text.isRightToLeft && lineAlignment == AlignLeft {
		lineAlignment = AlignRight
	}

	block := Block{FontSize: size}
	for index, shaped := range fitted.lines {
		originX := blockLeft + (blockWidth-shaped.ink.getWidth()*size)*float64(lineAlignment) - shaped.ink.Left*size
		originY := firstBaseline + float64(index)*fitted.linePitch*size
		line := Line{Text: string(text.runes[text.getRuneOffset(shaped.start):text.getRuneOffset(shaped.end)])}
		for _, glyph := range shaped.glyphs {
			if glyph.id == 0 {
				return Block{}, ErrMissingGlyph
			}
			if glyph.ink.isEmpty() {
				continue
			}
			ink := glyph.ink.transform(size, originX, originY)
			block.Ink = block.Ink.union(ink)
			line.Glyphs = append(line.Glyphs, Glyph{
				ID: glyph.id, FontID: glyph.run.fontID, Character: text.runes[glyph.runeIndex],
				IsAccent: glyph.run.isAccent, Ink: ink, x: originX + glyph.x*size, y: originY + glyph.y*size,
			})
		}
		block.Lines = append(block.Lines, line)
	}
	return block, nil
}
