package render

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"image"

	"golang.org/x/sync/errgroup"
	"golang.org/x/sync/semaphore"

	"thumbstamp/server/internal/catalog"
	"thumbstamp/server/internal/render/imagefile"
	"thumbstamp/server/internal/render/raster"
	"thumbstamp/server/internal/render/typeset"
)

// maxBackgroundPixelCount is above the largest size that an image model is asked for.
const maxBackgroundPixelCount = 4096 * 4096

// ErrInvalidBackground means that Request.Background is no usable image.
var ErrInvalidBackground = errors.New("invalid background")

// Request describes one thumbnail.
type Request struct {
	// Background is a JPEG, PNG or WebP file of any aspect ratio.
	Background []byte
	PlatformID string
	// StyleID is empty for a thumbnail that uses a style profile.
	StyleID string
	// Headline is empty for a thumbnail without text.
	Headline string
	// HeadlinePosition defaults to the platform's.
	HeadlinePosition string
	// Colors and FontIDs come from a style profile. A second font sets the last line.
	Colors    []string
	FontIDs   []string
	Elements  []Element
	Watermark bool
}

// Element is a logo or an overlay.
type Element struct {
	Kind string
	// Image is a PNG file from NormalizeElement.
	Image []byte
}

// RenderThumbnail crops the background to the platform's size and draws the headline, elements and watermark on it.
func (r *Renderer) RenderThumbnail(ctx context.Context, request Request) (Result, error) {
	return renderInSlot(ctx, r.renderSlots, request, encodeWithPreview)
}

// RenderForScreen returns the image of RenderThumbnail, reduced to a phone's screen and without a preview.
func (r *Renderer) RenderForScreen(ctx context.Context, request Request) (Result, error) {
	return renderInSlot(ctx, r.screenSlots, request, encodeForScreen)
}

// encodeFunc turns a finished canvas into files.
type encodeFunc func(raster.Canvas) (Result, error)

func renderInSlot(ctx context.Context, slots *semaphore.Weighted, request Request, encode encodeFunc) (Result, error) {
	platform, found := catalog.FindPlatform(request.PlatformID)
	if !found {
		return Result{}, fmt.Errorf("render thumbnail: unknown platform ID %q", request.PlatformID)
	}
	request.HeadlinePosition = cmp.Or(request.HeadlinePosition, platform.DefaultHeadlinePosition)
	if _, found := platform.Layouts[request.HeadlinePosition]; !found {
		return Result{}, fmt.Errorf("render thumbnail: unknown headline position %q", request.HeadlinePosition)
	}

	if err := slots.Acquire(ctx, 1); err != nil {
		return Result{}, fmt.Errorf("wait for render slot: %w", err)
	}
	defer slots.Release(1)

	result, err := composeThumbnail(request, platform, encode)
	if err != nil {
		return Result{}, fmt.Errorf("render thumbnail: %w", err)
	}
	return result, nil
}

func composeThumbnail(request Request, platform catalog.Platform, encode encodeFunc) (Result, error) {
	style, err := resolveTreatment(request)
	if err != nil {
		return Result{}, err
	}

	var (
		group           errgroup.Group
		canvas          raster.Canvas
		text            headline
		headlineOmitted bool
		layers          []*image.NRGBA
	)
	group.Go(func() (err error) {
		if canvas, err = decodeToSize(request.Background, image.Pt(platform.Width, platform.Height)); err != nil {
			return fmt.Errorf("%w: %w", ErrInvalidBackground, err)
		}
		return nil
	})
	group.Go(func() (err error) {
		text, err = prepareHeadline(request.Headline, style, platform, request.HeadlinePosition)
		if headlineOmitted = errors.Is(err, typeset.ErrMissingGlyph); headlineOmitted {
			return nil
		}
		return err
	})
	group.Go(func() (err error) {
		layers, err = prepareLayers(request, platform)
		return err
	})
	if err := group.Wait(); err != nil {
		return Result{}, err
	}

	if !headlineOmitted {
		text.draw(canvas)
	}
	for _, layer := range layers {
		canvas.DrawImage(layer)
	}
	result, err := encode(canvas)
	result.HeadlineOmitted = headlineOmitted
	return result, err
}

// decodeToSize returns the largest centered crop of an image file that has the aspect ratio of size, at that size.
func decodeToSize(file []byte, size image.Point) (raster.Canvas, error) {
	header, err := imagefile.ReadHeader(bytes.NewReader(file))
	if err != nil {
		return raster.Canvas{}, err
	}
	if err := header.CheckSize(maxBackgroundPixelCount); err != nil {
		return raster.Canvas{}, err
	}
	decoded, err := imagefile.Decode(file, header.Format)
	if err != nil {
		return raster.Canvas{}, err
	}
	return raster.Flatten(decoded).Fill(size), nil
}

// prepareLayers returns the elements and the watermark, positioned on the canvas.
func prepareLayers(request Request, platform catalog.Platform) ([]*image.NRGBA, error) {
	layers, err := prepareElements(request.Elements, platform, request.HeadlinePosition)
	if err != nil || !request.Watermark {
		return layers, err
	}
	watermark, err := watermarkLoaders[platform.ID]()
	return append(layers, watermark), err
}
