// Package render composes thumbnails and normalizes uploaded images.
package render

import (
	"image"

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

// Renderer runs image work with bounded concurrency and memory. Uploads have their own limits, so that a burst of
// them cannot delay a generation.
type Renderer struct {
	renderSlots  *semaphore.Weighted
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

// New returns a Renderer that runs at most concurrency renders, and as many uploads, at a time.
func New(concurrency int) *Renderer {
	return &Renderer{
		renderSlots:  semaphore.NewWeighted(int64(concurrency)),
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
		previewSize := raster.FitSize(canvas.Rect.Size(), image.Pt(previewLongSide, previewLongSide))
		result.Preview, err = canvas.Fill(previewSize).EncodeJPEG(previewQuality)
		return err
	})
	err := group.Wait()
	return result, err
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
