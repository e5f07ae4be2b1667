package render

import (
	"context"
	"fmt"
	"image"
	"image/color"
	"image/draw"

	"thumbstamp/server/internal/catalog"
)

const (
	sampleText       = "Your next\nbig video"
	samplePlatformID = "youtube"
)

// RenderHeadlineSample returns a PNG of a YouTube thumbnail that is transparent apart from a headline in a style
// profile's colors and fonts. Such a headline is always outlined, so it looks the same on any background.
func (r *Renderer) RenderHeadlineSample(ctx context.Context, colors, fontIDs []string) ([]byte, error) {
	if err := r.screenSlots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for render slot: %w", err)
	}
	defer r.screenSlots.Release(1)

	style, err := resolveTreatment(Request{Colors: colors, FontIDs: fontIDs})
	if err != nil {
		return nil, fmt.Errorf("render headline sample: %w", err)
	}
	platform, _ := catalog.FindPlatform(samplePlatformID)
	text, err := prepareHeadline(sampleText, style, platform, platform.DefaultHeadlinePosition)
	if err != nil {
		return nil, fmt.Errorf("render headline sample: %w", err)
	}

	sample := image.NewRGBA(image.Rect(0, 0, platform.Width, platform.Height))
	text.drawMasks(style.palette, style.hasOutline, func(mask *image.Alpha, fill color.NRGBA) {
		draw.DrawMask(sample, mask.Rect, image.NewUniform(fill), image.Point{}, mask, mask.Rect.Min, draw.Over)
	})
	return encodePNG(sample)
}
