package typeset

import (
	"sync"

	"github.com/go-text/typesetting/di"
	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/font/opentype"
	"github.com/go-text/typesetting/language"
	"github.com/go-text/typesetting/shaping"
	"golang.org/x/image/math/fixed"
)

// shapingSize is the font size at which text is shaped. Results are divided by it, so they are in ems.
const shapingSize = 1000

var liningNumerals = []shaping.FontFeature{{Tag: opentype.MustNewTag("lnum"), Value: 1}}

// shaper holds the shaping state that is not safe for concurrent use.
type shaper struct {
	harfbuzz shaping.HarfbuzzShaper
	faces    map[string]*font.Face
}

var shaperPool = sync.Pool{New: func() any { return &shaper{faces: map[string]*font.Face{}} }}

// textRun is a span that is shaped in one call.
type textRun struct {
	span
	fontID    string
	script    language.Script
	bidiLevel int
	isAccent  bool
}

// shapedGlyph is a glyph whose origin and ink are in ems from the start of its line's baseline, with y pointing down.
type shapedGlyph struct {
	id        font.GID
	run       textRun
	runeIndex int
	advance   float64
	x, y      float64
	ink       Box
}

type shapedLine struct {
	span
	glyphs []shapedGlyph
	ink    Box
}

// styledText is a paragraph with the font of each grapheme, as plain text and as accent text.
type styledText struct {
	paragraph
	fontIDs       []string
	accentFontIDs []string
}

func (s *shaper) getFace(fontID string) *font.Face {
	if s.faces[fontID] == nil {
		s.faces[fontID] = font.NewFace(fontLoaders[fontID]())
	}
	return s.faces[fontID]
}

// measureCapHeight returns the height of a capital letter in ems.
func (s *shaper) measureCapHeight(fontID string) float64 {
	face := s.getFace(fontID)
	glyphID, _ := face.NominalGlyph('H')
	extents, _ := face.GlyphExtents(glyphID)
	return float64(extents.YBearing) / float64(face.Upem())
}

// measureOffsets returns the advance from the start of the text to each grapheme and to its end.
func (s *shaper) measureOffsets(text styledText, accentStart int) []float64 {
	advances := make([]float64, len(text.runes))
	for _, glyph := range s.shapeLine(text, span{0, len(text.graphemes)}, accentStart).glyphs {
		advances[glyph.runeIndex] += glyph.advance
	}
	offsets := make([]float64, len(text.graphemes)+1)
	for index, cluster := range text.graphemes {
		offsets[index+1] = offsets[index]
		for _, advance := range advances[cluster.offset:][:len(cluster.runes)] {
			offsets[index+1] += advance
		}
	}
	return offsets
}

// shapeLine returns the glyphs of line from left to right. Graphemes from accentStart on are accent text.
func (s *shaper) shapeLine(text styledText, line span, accentStart int) shapedLine {
	lineStart := text.getRuneOffset(line.start)
	result := shapedLine{span: line}
	penX := 0.0
	for _, run := range text.splitRuns(line, accentStart) {
		direction := di.DirectionLTR
		if run.bidiLevel%2 == 1 && run.fontID != emojiFontID {
			direction = di.DirectionRTL
		}
		output := s.harfbuzz.Shape(shaping.Input{
			Text:         text.runes[lineStart:text.getRuneOffset(line.end)],
			RunStart:     text.getRuneOffset(run.start) - lineStart,
			RunEnd:       text.getRuneOffset(run.end) - lineStart,
			Direction:    direction,
			Script:       run.script,
			Face:         s.getFace(run.fontID),
			FontFeatures: liningNumerals,
			Size:         fixed.I(shapingSize),
		})
		for _, glyph := range output.Glyphs {
			x, y := penX+convertToEms(glyph.XOffset), -convertToEms(glyph.YOffset)
			left, top := x+convertToEms(glyph.XBearing), y-convertToEms(glyph.YBearing)
			ink := Box{left, top, left + convertToEms(glyph.Width), top - convertToEms(glyph.Height)}
			result.glyphs = append(result.glyphs, shapedGlyph{
				id: glyph.GlyphID, run: run, runeIndex: lineStart + glyph.TextIndex(),
				advance: convertToEms(glyph.Advance), x: x, y: y, ink: ink,
			})
			result.ink = result.ink.union(ink)
			penX += convertToEms(glyph.Advance)
		}
	}
	return result
}

// splitRuns returns the runs of line in visual order. Each emoji is a run of its own, so that the script around it
// cannot affect its ligatures.
func (t styledText) splitRuns(line span, accentStart int) []textRun {
	var runs []textRun
	for index := line.start; index < line.end; index++ {
		run := textRun{
			span:      span{index, index + 1},
			fontID:    t.fontIDs[index],
			script:    findAdjacentScript(t.graphemes, index),
			bidiLevel: t.graphemes[index].bidiLevel,
			isAccent:  index >= accentStart,
		}
		if run.isAccent {
			run.fontID = t.accentFontIDs[index]
		}
		if run.fontID == emojiFontID {
			run.script = language.Common
		}
		if last := len(runs) - 1; last >= 0 && runs[last].canJoin(run) {
			runs[last].end = run.end
		} else {
			runs = append(runs, run)
		}
	}
	sortVisually(runs)
	return runs
}

func (r textRun) canJoin(next textRun) bool {
	next.span = r.span
	return r == next && r.fontID != emojiFontID
}

func (p paragraph) getRuneOffset(graphemeIndex int) int {
	if graphemeIndex == len(p.graphemes) {
		return len(p.runes)
	}
	return p.graphemes[graphemeIndex].offset
}

func convertToEms(length fixed.Int26_6) float64 {
	return float64(length) / float64(fixed.I(shapingSize))
}
