// Package raster resizes, composites and encodes pixels. It works in planar YCbCr 4:2:0, the layout of a JPEG, which
// has half the samples of RGB and needs no color conversion between decoding and encoding.
package raster

import (
	"image"
	"image/color"
	"image/draw"
	"math"
	"runtime"
	"sync"

	"github.com/disintegration/imaging"
)

// Canvas is an opaque YCbCr 4:2:0 image whose origin is (0, 0).
type Canvas struct {
	*image.YCbCr
}

func newCanvas(size image.Point) Canvas {
	return Canvas{image.NewYCbCr(image.Rectangle{Max: size}, image.YCbCrSubsampleRatio420)}
}

// Flatten converts source to a canvas of the same size, with white behind any transparency. The canvas shares the
// pixels of a source that already has its layout.
func Flatten(source image.Image) Canvas {
	bounds := source.Bounds()
	planar, isPlanar := source.(*image.YCbCr)
	if isPlanar && planar.SubsampleRatio == image.YCbCrSubsampleRatio420 && bounds.Min == (image.Point{}) {
		return Canvas{planar}
	}

	canvas := newCanvas(bounds.Size())
	splitRows(canvas.getChromaSize().Y, func(startRow, endRow int) {
		rowPair := image.NewRGBA(image.Rect(0, 0, bounds.Dx(), 2))
		for row := startRow; row < endRow; row++ {
			draw.Draw(rowPair, rowPair.Rect, source, bounds.Min.Add(image.Pt(0, 2*row)), draw.Src)
			canvas.setRowPair(row, rowPair)
		}
	})
	return canvas
}

// setRowPair writes the two luma rows and the chroma row at chromaY from premultiplied pixels, flattened on white.
func (c Canvas) setRowPair(chromaY int, rowPair *image.RGBA) {
	size := c.Rect.Size()
	for chromaX := range c.getChromaSize().X {
		var cbSum, crSum int
		for corner := range 4 {
			x, y := min(2*chromaX+corner%2, size.X-1), min(2*chromaY+corner/2, size.Y-1)
			pixel := rowPair.Pix[y%2*rowPair.Stride+4*x:][:4]
			white := 255 - pixel[3]
			luma, cb, cr := color.RGBToYCbCr(pixel[0]+white, pixel[1]+white, pixel[2]+white)
			c.Y[y*c.YStride+x] = luma
			cbSum += int(cb)
			crSum += int(cr)
		}
		c.Cb[chromaY*c.CStride+chromaX] = uint8((cbSum + 2) / 4)
		c.Cr[chromaY*c.CStride+chromaX] = uint8((crSum + 2) / 4)
	}
}

// Fill returns a new canvas of the given size that holds the largest centered crop with that aspect ratio.
func (c Canvas) Fill(size image.Point) Canvas {
	sourceWidth, sourceHeight := float64(c.Rect.Dx()), float64(c.Rect.Dy())
	step := min(sourceWidth/float64(size.X), sourceHeight/float64(size.Y))
	left := (sourceWidth - step*float64(size.X)) / 2
	top := (sourceHeight - step*float64(size.Y)) / 2

	resized := newCanvas(size)
	sourcePlanes := c.getPlanes()
	for index, destination := range resized.getPlanes() {
		subsampling := 2.0
		if index == 0 {
			subsampling = 1
		}
		resample(destination, sourcePlanes[index], sampling{left / subsampling, top / subsampling, step}, imaging.CatmullRom)
	}
	return resized
}

// Fit returns a new canvas that holds the whole image at its FitSize.
func (c Canvas) Fit(limit image.Point) Canvas {
	return c.Fill(FitSize(c.Rect.Size(), limit))
}

// FitSize scales size down, never up, so that it fits inside limit with its aspect ratio.
func FitSize(size, limit image.Point) image.Point {
	scale := min(1, float64(limit.X)/float64(size.X), float64(limit.Y)/float64(size.Y))
	return image.Pt(max(1, int(math.Round(float64(size.X)*scale))), max(1, int(math.Round(float64(size.Y)*scale))))
}

func (c Canvas) getChromaSize() image.Point {
	return image.Pt((c.Rect.Dx()+1)/2, (c.Rect.Dy()+1)/2)
}

func (c Canvas) getPlanes() [3]plane {
	return [3]plane{
		{c.Y, c.YStride, c.Rect.Size()},
		{c.Cb, c.CStride, c.getChromaSize()},
		{c.Cr, c.CStride, c.getChromaSize()},
	}
}

// splitRows calls process concurrently on consecutive ranges that cover [0, rowCount), and waits for all of them.
func splitRows(rowCount int, process func(startRow, endRow int)) {
	const minRowsPerRange = 32
	rangeCount := max(1, min(runtime.GOMAXPROCS(0), rowCount/minRowsPerRange))
	var group sync.WaitGroup
	for index := range rangeCount {
		group.Go(func() { process(rowCount*index/rangeCount, rowCount*(index+1)/rangeCount) })
	}
	group.Wait()
}
