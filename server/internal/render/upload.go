package render

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"io"
	"runtime/debug"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/render/imagefile"
	"thumbstamp/server/internal/render/raster"
)

// File size limits.
const (
	MaxUploadBytes  = 10 << 20
	MaxElementBytes = 5 << 20
)

const (
	maxUploadPixelCount = 50_000_000
	uploadLongSide      = 1280
	elementLongSide     = 1024

	// largeDecodeMemory is the size from which a decode's memory is freed at once, instead of at the next collection.
	largeDecodeMemory = 96 << 20
)

// uploadRules are the limits for one kind of upload.
type uploadRules struct {
	maxBytes    int64
	maxLongSide int
	acceptsWebP bool
}

// NormalizeUpload returns an uploaded thumbnail as a JPEG that is upright, in sRGB, flattened on white, without
// metadata and at most 1280 px on the long side. A file that is refused gives an apperror that names the cause.
func (r *Renderer) NormalizeUpload(ctx context.Context, file io.ReadSeeker) (Result, error) {
	rules := uploadRules{maxBytes: MaxUploadBytes, maxLongSide: uploadLongSide, acceptsWebP: true}
	return r.normalizeFile(ctx, file, rules, func(pixels image.Image) (Result, error) {
		return encodeWithPreview(raster.Flatten(pixels))
	})
}

// NormalizeElement is NormalizeUpload for a brand element: it returns a PNG that keeps transparency, and no preview.
func (r *Renderer) NormalizeElement(ctx context.Context, file io.ReadSeeker) (Result, error) {
	rules := uploadRules{maxBytes: MaxElementBytes, maxLongSide: elementLongSide}
	return r.normalizeFile(ctx, file, rules, func(pixels image.Image) (Result, error) {
		encoded, err := encodePNG(pixels)
		return Result{Image: encoded, Width: pixels.Bounds().Dx(), Height: pixels.Bounds().Dy()}, err
	})
}

// DownscaleForGrading returns a stored JPEG at no more than 1280 px on the long side.
func (r *Renderer) DownscaleForGrading(ctx context.Context, file []byte) ([]byte, error) {
	header, err := imagefile.ReadHeader(bytes.NewReader(file))
	if err != nil {
		return nil, fmt.Errorf("downscale for grading: %w", err)
	}
	if max(header.Width, header.Height) <= uploadLongSide {
		return file, nil
	}

	if err := r.renderSlots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for render slot: %w", err)
	}
	defer r.renderSlots.Release(1)

	canvas, err := decodeToSize(file, raster.FitSize(image.Pt(header.Width, header.Height), image.Pt(uploadLongSide, uploadLongSide)))
	if err != nil {
		return nil, fmt.Errorf("downscale for grading: %w", err)
	}
	return canvas.EncodeJPEG(imageQuality)
}

// normalizeFile checks the limits before it waits for a slot, so a refusal is quick however busy the decoders are, and
// loads the file only after, so waiting uploads take no memory.
func (r *Renderer) normalizeFile(
	ctx context.Context, file io.ReadSeeker, rules uploadRules, encode func(image.Image) (Result, error),
) (Result, error) {
	byteCount, err := file.Seek(0, io.SeekEnd)
	if err != nil {
		return Result{}, fmt.Errorf("measure upload: %w", err)
	}
	if byteCount > rules.maxBytes {
		return Result{}, apperror.New(apperror.PayloadTooLarge, "file size %d bytes exceeds the limit of %d MiB", byteCount, rules.maxBytes>>20)
	}
	header, err := readUploadHeader(file, rules)
	if err != nil {
		return Result{}, err
	}

	if err := r.uploadSlots.Acquire(ctx, 1); err != nil {
		return Result{}, fmt.Errorf("wait for upload slot: %w", err)
	}
	defer r.uploadSlots.Release(1)

	data := make([]byte, byteCount)
	if _, err := io.ReadFull(file, data); err != nil {
		return Result{}, fmt.Errorf("read upload: %w", err)
	}
	pixels, err := r.decodeUpload(ctx, data, header, rules)
	if err != nil {
		return Result{}, err
	}
	return encode(pixels)
}

// readUploadHeader checks the format and the pixel count, and leaves file at its start.
func readUploadHeader(file io.ReadSeeker, rules uploadRules) (imagefile.Header, error) {
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return imagefile.Header{}, fmt.Errorf("rewind upload: %w", err)
	}
	header, err := imagefile.ReadHeader(file)
	if err != nil {
		return imagefile.Header{}, apperror.New(apperror.UnsupportedImage, "%v", err)
	}
	if header.Format == imagefile.WebP && !rules.acceptsWebP {
		return imagefile.Header{}, apperror.New(apperror.UnsupportedImage, "file format %s is not supported; expected JPEG or PNG", header.Format)
	}
	if err := header.CheckSize(maxUploadPixelCount); err != nil {
		return imagefile.Header{}, apperror.New(apperror.PayloadTooLarge, "%v", err)
	}
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return imagefile.Header{}, fmt.Errorf("rewind upload: %w", err)
	}
	return header, nil
}

func (r *Renderer) decodeUpload(ctx context.Context, data []byte, header imagefile.Header, rules uploadRules) (image.Image, error) {
	metadata := imagefile.ReadMetadata(data, header.Format)
	if metadata.IsAnimated {
		return nil, apperror.New(apperror.UnsupportedImage, "animated images are not supported; expected a still image")
	}
	memory := int64(metadata.BytesPerPixel * float64(header.Width*header.Height))
	if memory > maxDecodeMemory {
		return nil, apperror.New(apperror.PayloadTooLarge,
			"image size %d×%d exceeds the limit of %d megapixels for a progressive RGB or CMYK JPEG",
			header.Width, header.Height, int(maxDecodeMemory/metadata.BytesPerPixel/1e6))
	}

	reservedMemory := min(memory, decodeMemoryBudget)
	if err := r.decodeMemory.Acquire(ctx, reservedMemory); err != nil {
		return nil, fmt.Errorf("wait for decode memory: %w", err)
	}
	defer r.decodeMemory.Release(reservedMemory)
	if memory >= largeDecodeMemory {
		defer debug.FreeOSMemory()
	}

	pixels, err := imagefile.DecodeNormalized(data, header.Format, metadata, rules.maxLongSide)
	if err != nil {
		return nil, apperror.New(apperror.UnsupportedImage, "%v", err)
	}
	return pixels, nil
}
