package render

import (
	"image"
	"image/color"
	"image/draw"
	"sync"

	"github.com/disintegration/imaging"
	"github.com/srwiley/rasterx"

	"thumbstamp/server/internal/catalog"
	"thumbstamp/server/internal/render/typeset"
)

const (
	watermarkText   = "Thumbstamp"
	watermarkFontID = "shantell-sans"
)

// pillColor is opaque enough to give white text 4.5:1 contrast over a white background.
var pillColor = color.NRGBA{R: 20, G: 16, B: 14, A: 170}

// watermarkLoaders draw each platform's watermark on first use, by platform ID.
var watermarkLoaders = func() map[string]func() (*image.NRGBA, error) {
	loaders := map[string]func() (*image.NRGBA, error){}
	for _, platform := range catalog.Platforms {
		loaders[platform.ID] = sync.OnceValues(func() (*image.NRGBA, error) { return createWatermark(platform.Watermark) })
	}
	return loaders
}()

// createWatermark draws the app's name on a translucent pill that fills bounds.
func createWatermark(bounds image.Rectangle) (*image.NRGBA, error) {
	width, height := bounds.Dx(), bounds.Dy()
	block, err := typeset.Layout(watermarkText, typeset.Options{
		FontID:       watermarkFontID,
		Area:         image.Rect(height*2/5, height/5, width-height*2/5, height-height/10),
		Alignment:    typeset.AlignCenter,
		MaxCapHeight: float64(height),
	})
	if err != nil {
		return nil, err
	}
	artwork, err := block.Rasterize(0)
	if err != nil {
		return nil, err
	}
	label := image.NewNRGBA(artwork.Text.Rect)
	draw.DrawMask(label, label.Rect, image.White, image.Point{}, artwork.Text, label.Rect.Min, draw.Src)

	pill := image.NewRGBA(image.Rect(0, 0, width, height))
	filler := rasterx.NewFiller(width, height, rasterx.NewScannerGV(width, height, pill, pill.Rect))
	filler.SetColor(pillColor)
	radius := float64(height) / 2
	rasterx.AddRoundRect(0, 0, float64(width), float64(height), radius, radius, 0, rasterx.RoundGap, filler)
	filler.Draw()

	watermark := imaging.Overlay(pill, label, label.Rect.Min, 1)
	watermark.Rect = bounds
	return watermark, nil
}
