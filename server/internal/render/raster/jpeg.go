package raster

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"image"
	"image/jpeg"

	"golang.org/x/sync/errgroup"
)

const (
	// mcuSize is the side, in pixels, of a minimum coded unit with 4:2:0 subsampling.
	mcuSize = 16
	// stripHeight is a multiple of mcuSize.
	stripHeight = 4 * mcuSize

	markerStartOfFrame    = 0xC0
	markerRestart0        = 0xD0
	markerEndOfImage      = 0xD9
	markerStartOfScan     = 0xDA
	markerRestartInterval = 0xDD
	restartMarkerCount    = 8
)

// EncodeJPEG returns the canvas as a baseline JPEG without metadata.
//
// The standard encoder uses one core, so horizontal strips are encoded concurrently as separate files and their
// scans are joined with restart markers (ITU-T T.81, B.2.4.4). A restart resets the decoder to its state at the start
// of a scan and the strips share their tables, so the result decodes to the same pixels as a single pass.
func (c Canvas) EncodeJPEG(quality int) ([]byte, error) {
	size := c.Rect.Size()
	strips := make([]bytes.Buffer, (size.Y+stripHeight-1)/stripHeight)
	var group errgroup.Group
	for index := range strips {
		group.Go(func() error {
			strip := c.SubImage(image.Rect(0, index*stripHeight, size.X, (index+1)*stripHeight))
			return jpeg.Encode(&strips[index], strip, &jpeg.Options{Quality: quality})
		})
	}
	if err := group.Wait(); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return joinStrips(strips, size), nil
}

func joinStrips(strips []bytes.Buffer, size image.Point) []byte {
	const markerLength = 2
	const frameHeightOffset = 5

	first := strips[0].Bytes()
	scanHeaderStart, scanStart := findSegment(first, markerStartOfScan)
	frameStart, _ := findSegment(first, markerStartOfFrame)
	binary.BigEndian.PutUint16(first[frameStart+frameHeightOffset:], uint16(size.Y))
	mcusPerStrip := (size.X + mcuSize - 1) / mcuSize * (stripHeight / mcuSize)

	parts := [][]byte{
		first[:scanHeaderStart],
		binary.BigEndian.AppendUint16([]byte{0xFF, markerRestartInterval, 0, 4}, uint16(mcusPerStrip)),
		first[scanHeaderStart:scanStart],
	}
	for index := range strips {
		if index > 0 {
			parts = append(parts, []byte{0xFF, markerRestart0 + byte((index-1)%restartMarkerCount)})
		}
		parts = append(parts, strips[index].Bytes()[scanStart:strips[index].Len()-markerLength])
	}
	return bytes.Join(append(parts, []byte{0xFF, markerEndOfImage}), nil)
}

// findSegment returns the byte range of a header segment that the standard encoder always writes.
func findSegment(file []byte, marker byte) (start, end int) {
	for start = 2; ; start = end {
		end = start + 2 + int(binary.BigEndian.Uint16(file[start+2:]))
		if file[start+1] == marker {
			return start, end
		}
	}
}
