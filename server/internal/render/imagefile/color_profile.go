package imagefile

import (
	"bytes"
	"encoding/binary"
	"image"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/icc"
)

// convertToSRGB applies an ICC profile. As in a browser, an absent or unusable profile leaves the pixels as they are.
func convertToSRGB(pixels image.Image, profileData []byte) (result image.Image) {
	if !hasValidLengths(profileData) {
		return pixels
	}
	defer func() {
		if recover() != nil {
			result = pixels
		}
	}()
	profile, err := icc.NewProfileReader(bytes.NewReader(profileData)).ReadProfile()
	if err != nil {
		return pixels
	}
	converted, err := imaging.ConvertToSRGB(profile, imaging.Relative, true, pixels)
	if err != nil {
		return pixels
	}
	return converted
}

// hasValidLengths checks the fields of an ICC profile (ICC.1:2022) from which the parser allocates memory without
// comparing them with the profile's size: a corrupt one would exhaust the process's memory.
func hasValidLengths(profile []byte) bool {
	const tagCountOffset, tagTableOffset, tagEntryLength = 128, 132, 12
	tagCount, found := readUint32(profile, tagCountOffset)
	if !found || tagTableOffset+tagCount*tagEntryLength > len(profile) {
		return false
	}
	for index := range tagCount {
		offset, _ := readUint32(profile, tagTableOffset+index*tagEntryLength+4)
		length, _ := readUint32(profile, tagTableOffset+index*tagEntryLength+8)
		if offset+length > len(profile) || !hasValidLookupTable(profile[offset:offset+length]) {
			return false
		}
	}
	return hasValidCurves(profile)
}

// hasValidLookupTable checks the sample size of the color table in a lutAToBType or lutBToAType tag.
func hasValidLookupTable(tag []byte) bool {
	const tableOffsetField, sampleSizeField = 24, 16
	if !bytes.HasPrefix(tag, []byte("mAB ")) && !bytes.HasPrefix(tag, []byte("mBA ")) {
		return true
	}
	tableOffset, _ := readUint32(tag, tableOffsetField)
	return tableOffset == 0 || (tableOffset+sampleSizeField < len(tag) && tag[tableOffset+sampleSizeField] != 0)
}

// hasValidCurves checks the point count of every curveType, whether it is a tag or is nested in one.
func hasValidCurves(profile []byte) bool {
	for {
		_, rest, found := bytes.Cut(profile, []byte("curv"))
		if !found {
			return true
		}
		if pointCount, _ := readUint32(rest, 4); 2*pointCount > len(rest) {
			return false
		}
		profile = rest
	}
}

func readUint32(data []byte, offset int) (int, bool) {
	if offset+4 > len(data) {
		return 0, false
	}
	return int(binary.BigEndian.Uint32(data[offset:])), true
}
