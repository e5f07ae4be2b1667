package raster

import (
	"image"
	"image/color"
)

// blockWeight is the total alpha of the four opaque pixels that share a chroma sample.
const blockWeight = 4 * 255

// DrawMask paints fill through mask, at the mask's own coordinates.
func (c Canvas) DrawMask(mask *image.Alpha, fill color.NRGBA) {
	luma, cb, cr := color.RGBToYCbCr(fill.R, fill.G, fill.B)
	opacity := uint32(fill.A)
	bounds := mask.Rect.Intersect(c.Rect)

	c.blendRowPairs(bounds, func(y int, chroma []chromaSum) {
		lumaRow := c.Y[c.YOffset(bounds.Min.X, y):][:bounds.Dx()]
		for index, coverage := range mask.Pix[mask.PixOffset(bounds.Min.X, y):][:len(lumaRow)] {
			if coverage != 0 {
				alpha := uint32(coverage) * opacity / 255
				lumaRow[index] = blendSample(lumaRow[index], luma, alpha)
				chroma[(index+bounds.Min.X&1)>>1].add(cb, cr, alpha)
			}
		}
	})
}

// DrawImage composites layer over the canvas, at the layer's own coordinates.
func (c Canvas) DrawImage(layer *image.NRGBA) {
	bounds := layer.Rect.Intersect(c.Rect)

	c.blendRowPairs(bounds, func(y int, chroma []chromaSum) {
		lumaRow := c.Y[c.YOffset(bounds.Min.X, y):][:bounds.Dx()]
		pixels := layer.Pix[layer.PixOffset(bounds.Min.X, y):]
		for index := range lumaRow {
			if pixel := pixels[4*index:][:4]; pixel[3] != 0 {
				luma, cb, cr := color.RGBToYCbCr(pixel[0], pixel[1], pixel[2])
				lumaRow[index] = blendSample(lumaRow[index], luma, uint32(pixel[3]))
				chroma[(index+bounds.Min.X&1)>>1].add(cb, cr, uint32(pixel[3]))
			}
		}
	})
}

// chromaSum accumulates the premultiplied chroma and the alpha of the pixels in one 2×2 block.
type chromaSum struct {
	cb, cr, alpha uint32
}

func (s *chromaSum) add(cb, cr uint8, alpha uint32) {
	s.cb += uint32(cb) * alpha
	s.cr += uint32(cr) * alpha
	s.alpha += alpha
}

// blendRowPairs calls blendRow for each row of bounds, and blends the chroma that it accumulates after each pair.
func (c Canvas) blendRowPairs(bounds image.Rectangle, blendRow func(y int, chroma []chromaSum)) {
	if bounds.Empty() {
		return
	}
	blocks := image.Rect(bounds.Min.X/2, bounds.Min.Y/2, (bounds.Max.X+1)/2, (bounds.Max.Y+1)/2)
	splitRows(blocks.Dy(), func(startRow, endRow int) {
		chroma := make([]chromaSum, blocks.Dx())
		for chromaY := blocks.Min.Y + startRow; chromaY < blocks.Min.Y+endRow; chromaY++ {
			clear(chroma)
			for y := max(2*chromaY, bounds.Min.Y); y < min(2*chromaY+2, bounds.Max.Y); y++ {
				blendRow(y, chroma)
			}
			offset := chromaY*c.CStride + blocks.Min.X
			cbRow, crRow := c.Cb[offset:][:len(chroma)], c.Cr[offset:][:len(chroma)]
			for x, sum := range chroma {
				if sum.alpha != 0 {
					cbRow[x] = uint8((uint32(cbRow[x])*(blockWeight-sum.alpha) + sum.cb + blockWeight/2) / blockWeight)
					crRow[x] = uint8((uint32(crRow[x])*(blockWeight-sum.alpha) + sum.cr + blockWeight/2) / blockWeight)
				}
			}
		}
	})
}

func blendSample(backdrop, source uint8, alpha uint32) uint8 {
	return uint8((uint32(backdrop)*(255-alpha) + uint32(source)*alpha + 127) / 255)
}
