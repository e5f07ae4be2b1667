package typeset

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/png"

	"github.com/disintegration/imaging"
	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/font/opentype"
	"github.com/srwiley/rasterx"
	"golang.org/x/image/math/fixed"
)

// Artwork holds the rasterized parts of a Block, each at its own pixel coordinates.
type Artwork struct {
	// Text and Accent are the coverage of the plain and the accent glyphs.
	Text, Accent *image.Alpha
	// Outline is the coverage of a stroke along the edges of every glyph in Text and Accent.
	Outline *image.Alpha
	Emoji   []*image.NRGBA
}

// Rasterize draws the block, with an outline that extends outlineWidth pixels to each side of the glyphs' edges.
func (b Block) Rasterize(outlineWidth float64) (Artwork, error) {
	textShaper := shaperPool.Get().(*shaper)
	defer shaperPool.Put(textShaper)

	var artwork Artwork
	var text, accent []glyphOutline
	for _, line := range b.Lines {
		for _, glyph := range line.Glyphs {
			face := textShaper.getFace(glyph.FontID)
			switch data := face.GlyphData(glyph.ID).(type) {
			case font.GlyphBitmap:
				emoji, err := scaleBitmap(data, glyph.Ink.Enclose(0))
				if err != nil {
					return Artwork{}, err
				}
				artwork.Emoji = append(artwork.Emoji, emoji)
			case font.GlyphOutline:
				outline := glyphOutline{glyph, data.Segments, b.FontSize / float64(face.Upem())}
				if glyph.IsAccent {
					accent = append(accent, outline)
				} else {
					text = append(text, outline)
				}
			}
		}
	}

	artwork.Text = drawOutlines(text, 0)
	artwork.Accent = drawOutlines(accent, 0)
	artwork.Outline = drawOutlines(append(text, accent...), outlineWidth)
	return artwork, nil
}

func scaleBitmap(bitmap font.GlyphBitmap, bounds image.Rectangle) (*image.NRGBA, error) {
	decoded, err := png.Decode(bytes.NewReader(bitmap.Data))
	if err != nil {
		return nil, fmt.Errorf("decode emoji bitmap: %w", err)
	}
	scaled := imaging.Resize(decoded, bounds.Dx(), bounds.Dy(), imaging.CatmullRom)
	scaled.Rect = bounds
	return scaled, nil
}

// glyphOutline is a glyph's path in font units, with the scale that converts them to pixels.
type glyphOutline struct {
	Glyph
	segments []font.Segment
	scale    float64
}

// drawOutlines fills the glyphs when strokeRadius is zero, and strokes their edges otherwise.
func drawOutlines(glyphs []glyphOutline, strokeRadius float64) *image.Alpha {
	var ink Box
	for _, glyph := range glyphs {
		ink = ink.union(glyph.Ink)
	}
	if ink.isEmpty() {
		return &image.Alpha{}
	}
	bounds := ink.Enclose(strokeRadius)
	mask := image.NewAlpha(image.Rectangle{Max: bounds.Size()})

	scanner := rasterx.NewScannerGV(0, 0, mask, mask.Rect)
	scanner.SetColor(color.Opaque)
	stroker := rasterx.NewStroker(0, 0, scanner)
	stroker.SetStroke(fixed.Int26_6(2*strokeRadius*64), 0, rasterx.RoundCap, nil, rasterx.RoundGap, rasterx.Round)
	var path rasterx.Adder = stroker
	if strokeRadius == 0 {
		path = &stroker.Filler
	}
	for _, glyph := range glyphs {
		scanner.Clear()
		glyph.addContours(path, bounds.Min)
		scanner.Draw()
	}
	mask.Rect = bounds
	return mask
}

// addContours adds the glyph's contours to path, in pixels from origin.
func (g glyphOutline) addContours(path rasterx.Adder, origin image.Point) {
	convert := func(point font.SegmentPoint) fixed.Point26_6 {
		return rasterx.ToFixedP(
			g.x+float64(point.X)*g.scale-float64(origin.X),
			g.y-float64(point.Y)*g.scale-float64(origin.Y),
		)
	}
	for index, segment := range g.segments {
		switch segment.Op {
		case opentype.SegmentOpMoveTo:
			path.Start(convert(segment.Args[0]))
		case opentype.SegmentOpLineTo:
			path.Line(convert(segment.Args[0]))
		case opentype.SegmentOpQuadTo:
			path.QuadBezier(convert(segment.Args[0]), convert(segment.Args[1]))
		case opentype.SegmentOpCubeTo:
			path.CubeBezier(convert(segment.Args[0]), convert(segment.Args[1]), convert(segment.Args[2]))
		}
		if index == len(g.segments)-1 || g.segments[index+1].Op == opentype.SegmentOpMoveTo {
			path.Stop(true)
		}
	}
}
