package ai

import (
	"image"
	"strings"
)

// imageModelFamily holds the request parameters that differ between image models.
type imageModelFamily struct {
	sizeByPlatformID map[string]image.Point
	standardQuality  string
	studioQuality    string
	// Exactly one of outputFormat and responseFormat is set; each family rejects the other.
	outputFormat   string
	responseFormat string
	acceptsMotifs  bool
}

var (
	// customSizeFamily accepts any size whose edges are multiples of 16, with a ratio of at most
	// 3:1 and at least 655,360 pixels.
	customSizeFamily = imageModelFamily{
		sizeByPlatformID: map[string]image.Point{
			"youtube": {1280, 720}, "tiktok": {1152, 2048}, "instagram": {1088, 1088}, "twitter": {1536, 512}, "facebook": {1216, 640},
		},
		standardQuality: "medium", studioQuality: "high", outputFormat: "jpeg", acceptsMotifs: true,
	}
	gptImage1Family = imageModelFamily{
		sizeByPlatformID: createFixedSizes(1536),
		standardQuality:  "medium", studioQuality: "high", outputFormat: "jpeg", acceptsMotifs: true,
	}
	dallE3Family = imageModelFamily{
		sizeByPlatformID: createFixedSizes(1792),
		standardQuality:  "standard", studioQuality: "hd", responseFormat: "b64_json",
	}
)

// getImageModelFamily also recognizes names with a gateway's prefix, such as "vendor/gpt-image-1".
func getImageModelFamily(model string) imageModelFamily {
	switch {
	case strings.Contains(model, "gpt-image-1"):
		return gptImage1Family
	case strings.Contains(model, "dall-e-3"):
		return dallE3Family
	default:
		return customSizeFamily
	}
}

func createFixedSizes(longSide int) map[string]image.Point {
	const shortSide = 1024
	landscape := image.Pt(longSide, shortSide)
	return map[string]image.Point{
		"youtube": landscape, "twitter": landscape, "facebook": landscape,
		"tiktok": {shortSide, longSide}, "instagram": {shortSide, shortSide},
	}
}
