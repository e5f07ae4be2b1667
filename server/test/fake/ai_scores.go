package fake

import (
	"bytes"
	"fmt"
	"image"
	"maps"
	"math"

	"github.com/disintegration/imaging"

	"thumbstamp/server/internal/ai"
)

const (
	// feedSize is the long side, in pixels, of a thumbnail in a phone's feed.
	feedSize = 168
	// Luma differences between neighboring pixels that count as texture and as an outline.
	textureThreshold = 12
	outlineThreshold = 70

	minMeasuredScore = 28
	maxMeasuredScore = 94
)

// Scores holds a score for each criterion.
type Scores map[ai.Criterion]int

// imageProperties holds measurements from 0 (poor) to 1 (good).
type imageProperties struct {
	contrast, saturation, sharpness, simplicity, exposure, paletteUnity float64
}

// MeasureScores scores an encoded image by its contrast, color, sharpness and clutter at feed size.
func MeasureScores(data []byte) (Scores, error) {
	source, err := imaging.Decode(bytes.NewReader(data))
	if err != nil {
		return nil, fmt.Errorf("decode image to grade: %w", err)
	}
	p := measureProperties(imaging.Fit(source, feedSize, feedSize, imaging.Box))
	return Scores{
		ai.Clickability:     scaleToScore(0.4*p.contrast + 0.3*p.sharpness + 0.3*p.saturation),
		ai.Composition:      scaleToScore(p.simplicity * (0.25 + 0.4*p.sharpness + 0.35*p.contrast)),
		ai.ColorHarmony:     scaleToScore(0.4*p.saturation + 0.35*p.paletteUnity + 0.25*p.contrast),
		ai.Readability:      scaleToScore(p.sharpness * (0.4 + 0.3*p.simplicity + 0.3*p.contrast)),
		ai.EmotionalImpact:  scaleToScore(0.35*p.saturation + 0.3*p.contrast + 0.2*p.exposure),
		ai.BrandConsistency: scaleToScore(0.45*p.paletteUnity + 0.2*p.simplicity + 0.25*p.sharpness),
	}, nil
}

// ShiftToMean returns scores that keep their spread where possible and have exactly the given mean.
func (s Scores) ShiftToMean(mean int) Scores {
	shifted := maps.Clone(s)
	difference := min(max(mean, 0), ai.MaxScore) * len(ai.Criteria)
	for _, score := range s {
		difference -= score
	}
	for index := 0; difference != 0; index++ {
		criterion := ai.Criteria[index%len(ai.Criteria)]
		step := min(max(difference, -1), 1)
		if score := shifted[criterion] + step; score >= 0 && score <= ai.MaxScore {
			shifted[criterion] = score
			difference -= step
		}
	}
	return shifted
}

func measureProperties(picture *image.NRGBA) imageProperties {
	var lumaSum, lumaSquareSum, chromaSum, textureCount, outlineCount float64
	colorCounts := map[[3]uint8]float64{}
	size := picture.Bounds().Size()
	for y := range size.Y {
		for x := range size.X {
			pixel := picture.NRGBAAt(x, y)
			luma := calculateLuma(pixel)
			lumaSum += luma
			lumaSquareSum += luma * luma
			chromaSum += float64(max(pixel.R, pixel.G, pixel.B) - min(pixel.R, pixel.G, pixel.B))
			colorCounts[[3]uint8{pixel.R / 64, pixel.G / 64, pixel.B / 64}]++

			left, above := picture.NRGBAAt(max(x-1, 0), y), picture.NRGBAAt(x, max(y-1, 0))
			switch gradient := max(math.Abs(luma-calculateLuma(left)), math.Abs(luma-calculateLuma(above))); {
			case gradient >= outlineThreshold:
				outlineCount++
			case gradient >= textureThreshold:
				textureCount++
			}
		}
	}

	pixelCount := float64(size.X * size.Y)
	meanLuma := lumaSum / pixelCount
	var colorCountSquareSum float64
	for _, count := range colorCounts {
		colorCountSquareSum += count * count
	}
	effectiveColorCount := pixelCount * pixelCount / colorCountSquareSum
	return imageProperties{
		contrast:     normalizeValue(math.Sqrt(max(lumaSquareSum/pixelCount-meanLuma*meanLuma, 0)), 10, 62),
		saturation:   normalizeValue(chromaSum/pixelCount, 0, 85),
		sharpness:    normalizeValue(outlineCount/pixelCount, 0, 0.06),
		simplicity:   normalizeValue(textureCount/pixelCount, 0.6, 0.08),
		exposure:     normalizeValue(math.Abs(meanLuma-128), 128, 40),
		paletteUnity: normalizeValue(effectiveColorCount, 20, 3),
	}
}

// normalizeValue maps poorValue to 0 and goodValue to 1, and clamps the result to that range.
func normalizeValue(value, poorValue, goodValue float64) float64 {
	return min(max((value-poorValue)/(goodValue-poorValue), 0), 1)
}

func scaleToScore(quality float64) int {
	return minMeasuredScore + int(math.Round(quality*(maxMeasuredScore-minMeasuredScore)))
}
