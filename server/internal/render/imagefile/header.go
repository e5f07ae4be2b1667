// Package imagefile inspects and decodes untrusted JPEG, PNG and WebP files.
package imagefile

import (
	"bufio"
	"errors"
	"fmt"
	"image"
	"image/png"
	"io"
	"strings"

	"github.com/gabriel-vasile/mimetype"
	"github.com/kovidgoyal/imaging/jpeg"
	"golang.org/x/image/webp"
)

// maxSideLength is the largest side of a JPEG. It bounds the resampler's tables for a very thin PNG or WebP.
const maxSideLength = 65535

// Format is a file format, as its media type.
type Format string

// The supported formats.
const (
	JPEG Format = "image/jpeg"
	PNG  Format = "image/png"
	WebP Format = "image/webp"
)

// String returns an image format's usual name, such as JPEG, and any other format's media type.
func (f Format) String() string {
	if name, isImage := strings.CutPrefix(string(f), "image/"); isImage {
		return strings.ToUpper(name)
	}
	return string(f)
}

type codec struct {
	decodeConfig func(io.Reader) (image.Config, error)
	decode       func(io.Reader) (image.Image, error)
	readMetadata func(file []byte) Metadata
}

// The JPEG decoder is a fork of the standard one that also reads the subsampling modes that jpegli writes.
var codecs = map[Format]codec{
	JPEG: {jpeg.DecodeConfig, jpeg.Decode, readJPEGMetadata},
	PNG:  {png.DecodeConfig, png.Decode, readPNGMetadata},
	WebP: {webp.DecodeConfig, decodeWebP, readWebPMetadata},
}

// Header is what the start of a file declares.
type Header struct {
	Format        Format
	Width, Height int
}

// ReadHeader detects the format from the bytes and reads the dimensions, without decoding any pixels.
func ReadHeader(file io.Reader) (Header, error) {
	reader := bufio.NewReader(file)
	prefix, err := reader.Peek(reader.Size())
	if err != nil && !errors.Is(err, io.EOF) {
		return Header{}, fmt.Errorf("read image header: %w", err)
	}
	if len(prefix) == 0 {
		return Header{}, errors.New("file is empty")
	}

	detected := mimetype.Detect(prefix)
	for mediaType := detected; mediaType != nil; mediaType = mediaType.Parent() {
		format := Format(mediaType.String())
		if formatCodec, found := codecs[format]; found {
			config, err := formatCodec.decodeConfig(reader)
			if err != nil {
				return Header{}, newCorruptFileError(format, err)
			}
			if config.Width == 0 || config.Height == 0 {
				return Header{}, newCorruptFileError(format, errors.New("width or height is 0"))
			}
			return Header{format, config.Width, config.Height}, nil
		}
	}
	return Header{}, fmt.Errorf("file format %s is not supported; expected JPEG, PNG or WebP", Format(detected.String()))
}

// CheckSize returns an error when the image has more than maxPixelCount pixels, or a side that is too long.
func (h Header) CheckSize(maxPixelCount int) error {
	if max(h.Width, h.Height) > maxSideLength {
		return fmt.Errorf("image size %d×%d exceeds the limit of %d pixels per side", h.Width, h.Height, maxSideLength)
	}
	if h.Width*h.Height > maxPixelCount {
		return fmt.Errorf("image size %d×%d exceeds the limit of %d megapixels", h.Width, h.Height, maxPixelCount/1_000_000)
	}
	return nil
}

func newCorruptFileError(format Format, cause error) error {
	return fmt.Errorf("%s file is truncated or corrupt: %w", format, cause)
}
