package render_test

import (
	"bytes"
	"context"
	"image/gif"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/render"
	"thumbstamp/server/test/imagetest"
)

// blockingFile stops in the read that loads the whole file, which happens while the upload holds a slot.
type blockingFile struct {
	*bytes.Reader
	blocked  chan struct{}
	released <-chan struct{}
}

func (f blockingFile) Read(buffer []byte) (int, error) {
	if int64(len(buffer)) != f.Size() {
		return f.Reader.Read(buffer)
	}
	close(f.blocked)
	<-f.released
	return 0, io.ErrUnexpectedEOF
}

// createBusyRenderer returns a renderer whose only upload slot is taken until the test ends.
func createBusyRenderer(t *testing.T) *render.Renderer {
	t.Helper()
	renderer := render.New(1)
	file := blockingFile{bytes.NewReader(imagetest.EncodePNG(t, createCornerImage())), make(chan struct{}), t.Context().Done()}
	go func() { _, _ = renderer.NormalizeUpload(t.Context(), file) }()
	<-file.blocked
	return renderer
}

func padFile(file []byte, byteCount int) []byte {
	return append(file, make([]byte, byteCount-len(file))...)
}

func TestNormalizeUploadNamesTheCauseOfARefusal(t *testing.T) {
	jpegFile := imagetest.EncodeJPEG(t, imagetest.CreateNoise(64, 64))
	pngFile := imagetest.EncodePNG(t, createCornerImage())
	var gifFile bytes.Buffer
	require.NoError(t, gif.Encode(&gifFile, createCornerImage(), nil))
	cases := map[string]struct {
		file            []byte
		expectedCode    apperror.Code
		expectedMessage string
	}{
		"empty file":     {nil, apperror.UnsupportedImage, "empty"},
		"text":           {[]byte("hello"), apperror.UnsupportedImage, "text/plain"},
		"GIF":            {gifFile.Bytes(), apperror.UnsupportedImage, "GIF"},
		"HEIC":           {[]byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"), apperror.UnsupportedImage, "HEIC"},
		"truncated JPEG": {jpegFile[:len(jpegFile)/2], apperror.UnsupportedImage, "truncated"},
		"truncated PNG":  {pngFile[:len(pngFile)-20], apperror.UnsupportedImage, "truncated"},
		"animated PNG": {
			imagetest.InsertPNGChunk(pngFile, "acTL", []byte{0, 0, 0, 2, 0, 0, 0, 0}), apperror.UnsupportedImage, "animated",
		},
		"animated WebP": {
			imagetest.CreateWebP(imagetest.CreateWebPHeaderChunk(imagetest.WebPAnimationFlag)), apperror.UnsupportedImage, "animated",
		},
		"too many scans": {
			imagetest.FlatJPEG{Width: 16, Height: 16, ComponentCount: 3, IsProgressive: true, ScanCount: 65}.Encode(),
			apperror.UnsupportedImage, "scan count 65",
		},
		"too many bytes":  {padFile(jpegFile, render.MaxUploadBytes+1), apperror.PayloadTooLarge, "10 MiB"},
		"too many pixels": {imagetest.CreatePNGHeader(10_000, 5_001), apperror.PayloadTooLarge, "50 megapixels"},
		"too long a side": {imagetest.CreatePNGHeader(1, 70_000), apperror.PayloadTooLarge, "65535 pixels per side"},
		"too much memory": {
			imagetest.FlatJPEG{Width: 10_000, Height: 5_000, ComponentCount: 4, IsProgressive: true}.Encode(),
			apperror.PayloadTooLarge, "progressive",
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := render.New(1).NormalizeUpload(t.Context(), bytes.NewReader(testCase.file))

			require.ErrorContains(t, err, testCase.expectedMessage)
			assert.Equal(t, testCase.expectedCode, apperror.GetCode(err))
		})
	}
}

func TestNormalizeUploadAcceptsAFileAtTheSizeLimit(t *testing.T) {
	file := padFile(imagetest.EncodeJPEG(t, createCornerImage()), render.MaxUploadBytes)

	assert.Equal(t, 64, normalizeUpload(t, file).Bounds().Dx())
}

func TestNormalizeElementRefusesAFileOverItsSizeLimit(t *testing.T) {
	file := padFile(imagetest.EncodePNG(t, createCornerImage()), render.MaxElementBytes+1)

	_, err := render.New(1).NormalizeElement(t.Context(), bytes.NewReader(file))

	assert.ErrorContains(t, err, "5 MiB")
}

func TestNormalizeElementRefusesWebP(t *testing.T) {
	file := imagetest.CreateWebP([]byte(imagetest.LosslessWebPChunk))

	_, err := render.New(1).NormalizeElement(t.Context(), bytes.NewReader(file))

	assert.ErrorContains(t, err, "expected JPEG or PNG")
}

func TestNormalizeUploadRefusesTooManyPixelsWhileDecodersAreBusy(t *testing.T) {
	_, err := createBusyRenderer(t).NormalizeUpload(t.Context(), bytes.NewReader(imagetest.CreatePNGHeader(9_000, 9_000)))

	assert.Equal(t, apperror.PayloadTooLarge, apperror.GetCode(err))
}

func TestNormalizeUploadStopsWaitingWhenItsContextEnds(t *testing.T) {
	renderer := createBusyRenderer(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := renderer.NormalizeUpload(ctx, bytes.NewReader(imagetest.EncodePNG(t, createCornerImage())))

	assert.ErrorIs(t, err, context.Canceled)
}

func TestRenderThumbnailDoesNotWaitForUploads(t *testing.T) {
	_, err := createBusyRenderer(t).RenderThumbnail(t.Context(), createRequest(t, imagetest.Blue))

	assert.NoError(t, err)
}
