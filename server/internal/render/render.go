// Package render composes thumbnails and normalizes uploaded images.
package render

import (
	"bytes"
	"fmt"
	"image"
	"image/png"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/errgroup"
	"golang.org/x/sync/semaphore"

	"thumbstamp/server/internal/render/raster"
)

const (
	// maxImageBytes is YouTube's limit for a thumbnail uploaded from a phone.
	maxImageBytes   = 2_000_000
	imageQuality    = 90
	qualityStep     = 10
	previewQuality  = 80
	previewLongSide = 480

	maxConcurrentUploads = 4
	// decodeMemoryBudget is shared by concurrent decodes. One that needs more runs alone, up to maxDecodeMemory.
	decodeMemoryBudget = 400 << 20
	maxDecodeMemory    = 768 << 20
)

// maxScreenSize is the pixel size of an image that spans a phone's width.
var maxScreenSize = image.Pt(1024, 768)

// Renderer runs image work with bounded concurrency and memory. Uploads and screen previews have their own slots, so
// that a generation never queues behind a burst of them.
type Renderer struct {
	renderSlots  *semaphore.Weighted
	screenSlots  *semaphore.Weighted
	uploadSlots  *semaphore.Weighted
	decodeMemory *semaphore.Weighted
}

// Result is an encoded image.
type Result struct {
	Image []byte
	// Preview is a JPEG of at most 480 px on the long side.
	Preview       []byte
	Width, Height int
	// HeadlineOmitted is true when no bundled font covers the headline, so that the image has none.
	HeadlineOmitted bool
}

// New returns a Renderer that runs at most concurrency renders at a time, and at most as many of each other kind.
func New(concurrency int) *Renderer {
	return &Renderer{
		renderSlots:  semaphore.NewWeighted(int64(concurrency)),
		screenSlots:  semaphore.NewWeighted(int64(concurrency)),
		uploadSlots:  semaphore.NewWeighted(int64(min(concurrency, maxConcurrentUploads))),
		decodeMemory: semaphore.NewWeighted(decodeMemoryBudget),
	}
}

func encodeWithPreview(canvas raster.Canvas) (Result, error) {
	result := Result{Width: canvas.Rect.Dx(), Height: canvas.Rect.Dy()}
	var group errgroup.Group
	group.Go(func() (err error) {
		result.Image, err = encodeWithinLimit(canvas)
		return err
	})
	group.Go(func() (err error) {
		result.Preview, err = canvas.Fit(image.Pt(previewLongSide, previewLongSide)).EncodeJPEG(previewQuality)
		return err
	})
	err := group.Wait()
	return result, err
}

func encodeForScreen(canvas raster.Canvas) (Result, error) {
	reduced := canvas.Fit(maxScreenSize)
	file, err := reduced.EncodeJPEG(previewQuality)
	return Result{Image: file, Width: reduced.Rect.Dx(), Height: reduced.Rect.Dy()}, err
}

// encodeWithinLimit lowers the quality until the file is under maxImageBytes, which only noise-like images need.
func encodeWithinLimit(canvas raster.Canvas) ([]byte, error) {
	for quality := imageQuality; ; quality -= qualityStep {
		file, err := canvas.EncodeJPEG(quality)
		if err != nil || len(file) < maxImageBytes || quality <= qualityStep {
			return file, err
		}
	}
}

// encodePNG writes 8 bits a channel, whatever the layout of pixels. The default compression level would take two
// to three times as long, for a file that is about a tenth smaller.
func encodePNG(pixels image.Image) ([]byte, error) {
	var encoded bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	if err := encoder.Encode(&encoded, imaging.Clone(pixels)); err != nil {
		return nil, fmt.Errorf("encode PNG: %w", err)
	}
	return encoded.Bytes(), nil
}
