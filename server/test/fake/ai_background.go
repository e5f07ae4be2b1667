package fake

import (
	"bytes"
	"cmp"
	"embed"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"math"
	"slices"

	"github.com/disintegration/imaging"

	"thumbstamp/server/internal/ai"
)

//go:embed backgrounds/*.jpg
var backgroundFiles embed.FS

// styleIDByMoodID chooses the illustration for a style profile, which has a mood but no style.
var styleIDByMoodID = map[string]string{
	"energetic":    "fitness",
	"calm":         "vlog",
	"warm":         "food",
	"playful":      "reaction",
	"dramatic":     "gaming",
	"adventurous":  "cinematic",
	"professional": "educational",
	"mysterious":   "tech",
}

// variations holds the changes for the first, second and later repeats of a request.
// Each crop keeps the right edge, where the illustrations have their subject.
var variations = []struct {
	hueDegrees, zoom float64
	anchor           imaging.Anchor
}{{-10, 1.12, imaging.TopRight}, {8, 1.12, imaging.BottomRight}, {-6, 1.05, imaging.Right}, {5, 1.18, imaging.Right}}

// CreateBackground returns the illustration for request as a JPEG. A profile's colors and motifs
// are applied to it, and a repeatCount above zero varies its framing and hue.
func CreateBackground(request ai.ImageRequest, repeatCount int) ([]byte, error) {
	styleID := cmp.Or(request.StyleID, styleIDByMoodID[request.MoodID])
	data, err := backgroundFiles.ReadFile("backgrounds/" + styleID + "-" + getOrientation(request.PlatformID) + ".jpg")
	if err != nil {
		return nil, fmt.Errorf("read background for style %q: %w", styleID, err)
	}
	if repeatCount == 0 && len(request.Colors) == 0 && len(request.Motifs) == 0 {
		return data, nil
	}

	background, err := imaging.Decode(bytes.NewReader(data))
	if err != nil {
		return nil, fmt.Errorf("decode background for style %q: %w", styleID, err)
	}
	if repeatCount > 0 {
		variation := variations[(repeatCount-1)%len(variations)]
		background = rotateHue(cropForZoom(background, variation.zoom, variation.anchor), variation.hueDegrees)
	}
	if len(request.Colors) > 0 {
		if background, err = applyPalette(background, request.Colors); err != nil {
			return nil, err
		}
	}
	if background, err = drawMotifs(background, request.Motifs); err != nil {
		return nil, err
	}

	var buffer bytes.Buffer
	if err := jpeg.Encode(&buffer, background, &jpeg.Options{Quality: 90}); err != nil {
		return nil, fmt.Errorf("encode background: %w", err)
	}
	return buffer.Bytes(), nil
}

func getOrientation(platformID string) string {
	switch platformID {
	case "tiktok":
		return "portrait"
	case "instagram":
		return "square"
	default:
		return "landscape"
	}
}

func cropForZoom(source image.Image, zoom float64, anchor imaging.Anchor) image.Image {
	size := source.Bounds().Size()
	return imaging.CropAnchor(source, int(float64(size.X)/zoom), int(float64(size.Y)/zoom), anchor)
}

func rotateHue(source image.Image, degrees float64) image.Image {
	sine, cosine := math.Sincos(degrees * math.Pi / 180)
	return imaging.AdjustFunc(source, func(pixel color.NRGBA) color.NRGBA {
		luma, blueChroma, redChroma := color.RGBToYCbCr(pixel.R, pixel.G, pixel.B)
		x, y := float64(blueChroma)-128, float64(redChroma)-128
		pixel.R, pixel.G, pixel.B = color.YCbCrToRGB(luma, clampByte(128+x*cosine-y*sine), clampByte(128+x*sine+y*cosine))
		return pixel
	})
}

// applyPalette maps each pixel's luma onto a gradient through hexColors, darkest first.
func applyPalette(source image.Image, hexColors []string) (image.Image, error) {
	stops := make([]color.NRGBA, len(hexColors))
	for index, hexColor := range hexColors {
		stop := &stops[index]
		if _, err := fmt.Sscanf(hexColor, "#%02x%02x%02x", &stop.R, &stop.G, &stop.B); err != nil {
			return nil, fmt.Errorf("parse color %q: %w", hexColor, err)
		}
	}
	if len(stops) == 1 {
		stops = append(stops, color.NRGBA{}, color.NRGBA{R: 255, G: 255, B: 255})
	}
	slices.SortFunc(stops, func(a, b color.NRGBA) int { return cmp.Compare(calculateLuma(a), calculateLuma(b)) })

	return imaging.AdjustFunc(source, func(pixel color.NRGBA) color.NRGBA {
		position := calculateLuma(pixel) / 256 * float64(len(stops)-1)
		from, to := stops[int(position)], stops[int(position)+1]
		// Blending only the middle of each interval keeps most pixels at an unmixed brand color.
		weight := normalizeValue(position-math.Floor(position), 0.2, 0.8)
		mix := func(a, b uint8) uint8 { return clampByte(float64(a)*(1-weight) + float64(b)*weight) }
		return color.NRGBA{R: mix(from.R, to.R), G: mix(from.G, to.G), B: mix(from.B, to.B), A: 255}
	}), nil
}

// drawMotifs places the motifs in a row below the middle, which every platform's crop keeps.
func drawMotifs(background image.Image, motifs [][]byte) (image.Image, error) {
	size := background.Bounds().Size()
	motifSize := min(size.X, size.Y) / 6
	for index, data := range motifs {
		motif, err := imaging.Decode(bytes.NewReader(data))
		if err != nil {
			return nil, fmt.Errorf("decode motif %d: %w", index, err)
		}
		position := image.Pt(size.X*9/10-(index+1)*motifSize, size.Y*11/20)
		background = imaging.Overlay(background, imaging.Fit(motif, motifSize, motifSize, imaging.Linear), position, 0.9)
	}
	return background, nil
}

func calculateLuma(pixel color.NRGBA) float64 {
	return 0.299*float64(pixel.R) + 0.587*float64(pixel.G) + 0.114*float64(pixel.B)
}

func clampByte(value float64) uint8 {
	return uint8(min(max(value, 0), 255))
}
