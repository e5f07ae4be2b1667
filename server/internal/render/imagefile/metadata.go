package imagefile

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"io"
)

const (
	maxColorProfileBytes = 4 << 20
	exifPrefix           = "Exif\x00\x00"

	markerBaselineFrame    = 0xC0
	markerProgressiveFrame = 0xC2
	markerRestart0         = 0xD0
	markerRestart7         = 0xD7
	markerStartOfScan      = 0xDA
	markerEXIF             = 0xE1
	markerColorProfile     = 0xE2
)

// Metadata is what a file says about its pixels.
type Metadata struct {
	IsAnimated bool
	// BytesPerPixel is an upper estimate of the memory that decoding takes.
	BytesPerPixel float64
	orientation   int
	colorProfile  []byte
}

// ReadMetadata reads a file whose header is valid. Malformed metadata is ignored.
//
// The imaging library's reader is not used: it allocates whatever length a chunk declares, inflates profiles without
// a limit, and rejects a whole image for one bad EXIF field.
func ReadMetadata(file []byte, format Format) Metadata {
	return codecs[format].readMetadata(file)
}

func readJPEGMetadata(file []byte) Metadata {
	const profilePrefix, profileHeaderLength = "ICC_PROFILE\x00", 14
	var metadata Metadata
	for rest := file[2:]; len(rest) >= 4; {
		marker := rest[1]
		// Like the decoder, skip stray bytes, fill bytes and markers without a length.
		if rest[0] != 0xFF || marker == 0xFF || marker == 0 || (marker >= markerRestart0 && marker <= markerRestart7) {
			rest = rest[1:]
			continue
		}
		end := 2 + int(binary.BigEndian.Uint16(rest[2:]))
		if marker == markerStartOfScan || end < 4 || end > len(rest) {
			break
		}
		segment := rest[4:end]
		rest = rest[end:]

		switch {
		case marker >= markerBaselineFrame && marker <= markerProgressiveFrame:
			metadata.BytesPerPixel = max(metadata.BytesPerPixel, estimateJPEGMemory(segment, marker == markerProgressiveFrame))
		case marker == markerEXIF && bytes.HasPrefix(segment, []byte(exifPrefix)):
			metadata.orientation = readOrientation(segment)
		case marker == markerColorProfile && bytes.HasPrefix(segment, []byte(profilePrefix)):
			metadata.colorProfile = append(metadata.colorProfile, segment[min(profileHeaderLength, len(segment)):]...)
		}
	}
	return metadata
}

// estimateJPEGMemory returns the bytes per pixel of the decoder's planes, of its 32-bit coefficients for a progressive
// file, and of the interleaved copy that it makes of an RGB or CMYK image.
func estimateJPEGMemory(frame []byte, isProgressive bool) float64 {
	const componentsOffset, componentLength, coefficientBytes = 6, 3, 4
	var componentCount, blockCount, maxHorizontal, maxVertical int
	for offset := componentsOffset; offset+componentLength <= len(frame); offset += componentLength {
		horizontal, vertical := int(frame[offset+1]>>4), int(frame[offset+1]&0x0F)
		maxHorizontal, maxVertical = max(maxHorizontal, horizontal), max(maxVertical, vertical)
		blockCount += horizontal * vertical
		componentCount++
	}
	mcuBlockCount := max(maxHorizontal*maxVertical, 1)

	bytesPerPixel := float64(componentCount)
	if isProgressive {
		bytesPerPixel += coefficientBytes * float64(blockCount) / float64(mcuBlockCount)
	}
	switch {
	case componentCount == 4:
		bytesPerPixel += 4 + 3 // The CMYK image, and its conversion to sRGB.
	case componentCount == 3 && frame[componentsOffset] != 1:
		bytesPerPixel += 3
	}
	return bytesPerPixel
}

func readPNGMetadata(file []byte) Metadata {
	const signatureLength, bitDepthOffset, interlaceOffset, chunkOverhead = 8, 8, 12, 12
	var metadata Metadata
	for rest := file[signatureLength:]; len(rest) >= chunkOverhead; {
		length := int(binary.BigEndian.Uint32(rest))
		if length > len(rest)-chunkOverhead {
			break
		}
		chunkType, chunk := string(rest[4:8]), rest[8:8+length]
		rest = rest[length+chunkOverhead:]

		switch {
		case chunkType == "IHDR" && length > interlaceOffset && metadata.BytesPerPixel == 0:
			// Four channels of 8 or 16 bits; an interlaced image's passes are decoded into a second copy.
			metadata.BytesPerPixel = 4 * float64(max(chunk[bitDepthOffset]/8, 1)) * float64(1+chunk[interlaceOffset])
		case chunkType == "acTL":
			frameCount, _ := readUint32(chunk, 0)
			metadata.IsAnimated = frameCount > 1
		case chunkType == "eXIf":
			metadata.orientation = readOrientation(chunk)
		case chunkType == "iCCP" && metadata.colorProfile == nil:
			metadata.colorProfile = inflateColorProfile(chunk)
		}
	}
	return metadata
}

// inflateColorProfile returns the profile in a PNG iCCP chunk, or an empty slice when it is corrupt.
func inflateColorProfile(chunk []byte) []byte {
	_, compressed, _ := bytes.Cut(chunk, []byte{0, 0})
	reader, err := zlib.NewReader(bytes.NewReader(compressed))
	if err != nil {
		return []byte{}
	}
	profile, err := io.ReadAll(io.LimitReader(reader, maxColorProfileBytes))
	if err != nil {
		return []byte{}
	}
	return profile
}

func readWebPMetadata(file []byte) Metadata {
	const headerLength, chunkOverhead, animationFlag = 12, 8, 1 << 1
	// A lossless image with a palette is decoded into two RGBA buffers.
	metadata := Metadata{BytesPerPixel: 8}
	for rest := file[headerLength:]; len(rest) >= chunkOverhead; {
		length := int(binary.LittleEndian.Uint32(rest[4:]))
		if length > len(rest)-chunkOverhead {
			break
		}
		chunkType, chunk := string(rest[:4]), rest[chunkOverhead:chunkOverhead+length]
		rest = rest[min(chunkOverhead+length+length%2, len(rest)):]

		switch {
		case chunkType == "VP8X" && length > 0:
			metadata.IsAnimated = chunk[0]&animationFlag != 0
		case chunkType == "EXIF":
			metadata.orientation = readOrientation(chunk)
		case chunkType == "ICCP":
			metadata.colorProfile = chunk
		}
	}
	return metadata
}

// readOrientation returns the orientation in the first directory of an EXIF block, or 0 when it has none.
func readOrientation(exif []byte) int {
	const headerLength, entryLength, valueOffset, orientationTag = 8, 12, 8, 0x0112
	tiff := bytes.TrimPrefix(exif, []byte(exifPrefix))
	if len(tiff) < headerLength {
		return 0
	}
	var order binary.ByteOrder = binary.BigEndian
	if tiff[0] == 'I' {
		order = binary.LittleEndian
	}
	directoryOffset := int(order.Uint32(tiff[4:]))
	if directoryOffset+2 > len(tiff) {
		return 0
	}
	entries := tiff[directoryOffset+2:]
	for index := range min(int(order.Uint16(tiff[directoryOffset:])), len(entries)/entryLength) {
		if entry := entries[index*entryLength:]; order.Uint16(entry) == orientationTag {
			return int(order.Uint16(entry[valueOffset:]))
		}
	}
	return 0
}
