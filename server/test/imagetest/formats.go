package imagetest

import (
	"bytes"
	"encoding/binary"
	"slices"
)

// Go has no WebP encoder, so these are the image chunks of two 16×16 files.
const (
	// LossyWebPChunk is gray 16 on the left half and gray 240 on the right.
	LossyWebPChunk = "VP8 \x1e\x00\x00\x00\x50\x01\x00\x9d\x01\x2a\x10\x00\x10\x00\x00\x80\x08\x25\xa4\x00\x04\x74\x00\x00" +
		"\xfe\x83\xff\xff\xfb\xa7\x68\x00\x00\x00"
	// LosslessWebPChunk is Red.
	LosslessWebPChunk = "VP8L\x11\x00\x00\x00\x2f\x0f\xc0\x03\x00\x07\x50\x90\x82\x17\xa4\xff\x81\x88\xe8\x7f\x00\x00"
)

// Flags of an extended WebP file.
const (
	WebPAnimationFlag = 1 << 1
	WebPEXIFFlag      = 1 << 3
)

// CreateWebP returns a WebP file that holds chunks.
func CreateWebP(chunks ...[]byte) []byte {
	return CreateWebPChunk("RIFF", append([]byte("WEBP"), slices.Concat(chunks...)...))
}

// CreateWebPHeaderChunk returns the VP8X chunk of an extended 16×16 file.
func CreateWebPHeaderChunk(flags byte) []byte {
	return CreateWebPChunk("VP8X", []byte{flags, 0, 0, 0, 15, 0, 0, 15, 0, 0})
}

// CreateWebPChunk returns a RIFF chunk. The length of payload is even.
func CreateWebPChunk(chunkType string, payload []byte) []byte {
	return append(binary.LittleEndian.AppendUint32([]byte(chunkType), uint32(len(payload))), payload...)
}

// CreateEXIF returns an EXIF block, without the JPEG prefix, that holds only an orientation.
func CreateEXIF(orientation byte) []byte {
	return []byte{'M', 'M', 0, 42, 0, 0, 0, 8, 0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0}
}

// CreateDisplayP3Profile returns an ICC profile with Display P3 primaries and a gamma of 2.2.
func CreateDisplayP3Profile() []byte {
	encodeXYZ := func(values ...float64) []byte {
		tag := []byte("XYZ \x00\x00\x00\x00")
		for _, value := range values {
			tag = binary.BigEndian.AppendUint32(tag, uint32(int32(value*65536)))
		}
		return tag
	}
	gamma := []byte("curv\x00\x00\x00\x00\x00\x00\x00\x01\x02\x33\x00\x00")
	whitePoint := encodeXYZ(0.9642, 1, 0.8249)
	signatures := []string{"wtpt", "rXYZ", "gXYZ", "bXYZ", "rTRC", "gTRC", "bTRC"}
	tags := [][]byte{
		whitePoint, encodeXYZ(0.5151, 0.2412, -0.0011), encodeXYZ(0.2920, 0.6922, 0.0419),
		encodeXYZ(0.1571, 0.0666, 0.7841), gamma, gamma, gamma,
	}

	profile := make([]byte, 128)
	copy(profile[8:], "\x04\x00\x00\x00mntrRGB XYZ ")
	copy(profile[36:], "acsp")
	copy(profile[68:], whitePoint[8:])
	profile = binary.BigEndian.AppendUint32(profile, uint32(len(tags)))
	offset := len(profile) + 12*len(tags)
	for index, tag := range tags {
		profile = binary.BigEndian.AppendUint32(append(profile, signatures[index]...), uint32(offset))
		profile = binary.BigEndian.AppendUint32(profile, uint32(len(tag)))
		offset += len(tag)
	}
	binary.BigEndian.PutUint32(profile, uint32(offset))
	return append(profile, slices.Concat(tags...)...)
}

// FlatJPEG describes a JPEG without subsampling whose every sample is 128, in modes that Go cannot encode.
type FlatJPEG struct {
	Width, Height int
	// ComponentCount is 3 for YCbCr or 4 for CMYK.
	ComponentCount int
	IsProgressive  bool
	ScanCount      int
}

// Encode returns the file. Its Huffman tables have one code, a zero bit, for a zero difference or the end of a block.
func (f FlatJPEG) Encode() []byte {
	frame := binary.BigEndian.AppendUint16(binary.BigEndian.AppendUint16([]byte{8}, uint16(f.Height)), uint16(f.Width))
	frame = append(frame, byte(f.ComponentCount))
	scanHeader := []byte{byte(f.ComponentCount)}
	for index := range byte(f.ComponentCount) {
		frame = append(frame, index+1, 0x11, 0)
		scanHeader = append(scanHeader, index+1, 0)
	}
	frameMarker, lastCoefficient, bitsPerBlock := byte(0xC0), byte(63), 2
	if f.IsProgressive {
		frameMarker, lastCoefficient, bitsPerBlock = 0xC2, 0, 1
	}
	blockCount := (f.Width + 7) / 8 * ((f.Height + 7) / 8) * f.ComponentCount
	scan := append(createJPEGSegment(0xDA, append(scanHeader, 0, lastCoefficient, 0)), make([]byte, (blockCount*bitsPerBlock+7)/8)...)
	huffmanTable := append([]byte{1}, make([]byte, 16)...)

	file := []byte{0xFF, 0xD8}
	if f.ComponentCount == 4 {
		file = append(file, createJPEGSegment(0xEE, []byte("Adobe\x00\x64\x00\x00\x00\x00\x00"))...)
	}
	return slices.Concat(
		file,
		createJPEGSegment(0xDB, append([]byte{0}, bytes.Repeat([]byte{1}, 64)...)),
		createJPEGSegment(frameMarker, frame),
		createJPEGSegment(0xC4, slices.Concat([]byte{0x00}, huffmanTable, []byte{0x10}, huffmanTable)),
		bytes.Repeat(scan, max(f.ScanCount, 1)),
		[]byte{0xFF, 0xD9},
	)
}
