package main

import (
	"bytes"
	"image"
	"image/color"
	"image/png"
	"math"

	"github.com/srwiley/rasterx"
)

const (
	elementSize   = 512
	elementCenter = elementSize / 2
)

// elementCanvas draws antialiased shapes on a transparent square.
type elementCanvas struct {
	image  *image.RGBA
	filler *rasterx.Filler
}

func drawCompassLogo() ([]byte, error) {
	teal, cream := color.RGBA{R: 0x14, G: 0x4F, B: 0x5E, A: 0xFF}, color.RGBA{R: 0xFF, G: 0xF1, B: 0xD0, A: 0xFF}
	canvas := newElementCanvas()
	canvas.fillCircle(cream, 0, 0, 250)
	canvas.fillCircle(teal, 0, 0, 232)
	canvas.fillPolygon(cream, [2]float64{128, -128}, [2]float64{52, 52}, [2]float64{-128, 128}, [2]float64{-52, -52})
	canvas.fillCircle(teal, 0, 0, 28)
	return canvas.encodePNG()
}

func drawSunOverlay() ([]byte, error) {
	const rayCount, rayRadius, rayStart, rayEnd = 10, 17, 160, 228
	orange := color.RGBA{R: 0xF0, G: 0x8C, B: 0x22, A: 0xFF}
	canvas := newElementCanvas()
	canvas.fillCircle(orange, 0, 0, 108)
	for index := range rayCount {
		sine, cosine := math.Sincos(2 * math.Pi * float64(index) / rayCount)
		rotate := func(x, y float64) [2]float64 { return [2]float64{x*cosine - y*sine, x*sine + y*cosine} }
		canvas.fillPolygon(orange,
			rotate(rayStart, -rayRadius), rotate(rayEnd, -rayRadius), rotate(rayEnd, rayRadius), rotate(rayStart, rayRadius))
		canvas.fillCircle(orange, rayStart*cosine, rayStart*sine, rayRadius)
		canvas.fillCircle(orange, rayEnd*cosine, rayEnd*sine, rayRadius)
	}
	return canvas.encodePNG()
}

func newElementCanvas() elementCanvas {
	target := image.NewRGBA(image.Rect(0, 0, elementSize, elementSize))
	scanner := rasterx.NewScannerGV(elementSize, elementSize, target, target.Bounds())
	return elementCanvas{image: target, filler: rasterx.NewFiller(elementSize, elementSize, scanner)}
}

// fillCircle takes coordinates relative to the canvas's center.
func (c elementCanvas) fillCircle(fill color.Color, x, y, radius float64) {
	rasterx.AddCircle(elementCenter+x, elementCenter+y, radius, c.filler)
	c.fillPath(fill)
}

// fillPolygon takes coordinates relative to the canvas's center.
func (c elementCanvas) fillPolygon(fill color.Color, vertices ...[2]float64) {
	c.filler.Start(rasterx.ToFixedP(elementCenter+vertices[0][0], elementCenter+vertices[0][1]))
	for _, vertex := range vertices[1:] {
		c.filler.Line(rasterx.ToFixedP(elementCenter+vertex[0], elementCenter+vertex[1]))
	}
	c.filler.Stop(true)
	c.fillPath(fill)
}

func (c elementCanvas) fillPath(fill color.Color) {
	c.filler.SetColor(fill)
	c.filler.Draw()
	c.filler.Clear()
}

func (c elementCanvas) encodePNG() ([]byte, error) {
	var buffer bytes.Buffer
	err := png.Encode(&buffer, c.image)
	return buffer.Bytes(), err
}
