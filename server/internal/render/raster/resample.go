package raster

import (
	"image"
	"math"

	"github.com/disintegration/imaging"
)

const (
	// weightBits is the fixed-point precision of a filter weight. Two passes over 8-bit samples fit in an int32.
	weightBits = 11
	// tapGroupSize is the number of taps that the inner loops handle per iteration.
	tapGroupSize = 4
	// maxInterpolatedStep is the largest reduction that shows no aliasing without a widened filter, which has twice
	// the tap groups.
	maxInterpolatedStep = 1.25
)

// plane is one 8-bit channel of an image.
type plane struct {
	samples []uint8
	stride  int
	size    image.Point
}

func (p plane) getRow(y int) []uint8 {
	return p.samples[y*p.stride:][:p.size.X]
}

// sampling maps destination to source coordinates: the destination's corner is at (left, top) in the source, and
// one destination sample spans step source samples.
type sampling struct {
	left, top, step float64
}

// tapGroup holds the weights of consecutive source samples, from start, for the destination sample at index.
type tapGroup struct {
	index   int32
	start   int32
	weights [tapGroupSize]int32
}

// calculateTaps returns the same number of tap groups for each destination sample along one axis. Taps beyond the
// source's edges have zero weight.
func calculateTaps(destinationLength, sourceLength int, offset, step float64, filter imaging.ResampleFilter) []tapGroup {
	scale := 1.0
	if step > maxInterpolatedStep {
		scale = step
	}
	radius := filter.Support * scale
	groupCount := int(math.Ceil(2 * radius / tapGroupSize))
	weights := make([]float64, groupCount*tapGroupSize)
	groups := make([]tapGroup, destinationLength*groupCount)

	for index := range destinationLength {
		center := min(max(offset+(float64(index)+0.5)*step-0.5, 0), float64(sourceLength-1))
		start := max(int(math.Floor(center-radius))+1, 0)
		total := 0.0
		for tap := range weights {
			weights[tap] = 0
			if start+tap < sourceLength {
				weights[tap] = filter.Kernel((float64(start+tap) - center) / scale)
			}
			total += weights[tap]
		}

		// Rounding the running sum, not each weight, makes the weights add up to exactly one.
		runningSum, assigned := 0.0, int32(0)
		for tap, weight := range weights {
			runningSum += weight
			rounded := int32(math.Round(runningSum / total * (1 << weightBits)))
			group := &groups[index*groupCount+tap/tapGroupSize]
			group.index = int32(index)
			group.start = int32(min(start+tap/tapGroupSize*tapGroupSize, sourceLength-1))
			group.weights[tap%tapGroupSize] = rounded - assigned
			assigned = rounded
		}
	}
	return groups
}

// resample fills destination from source with a separable filter, one destination row at a time.
func resample(destination, source plane, mapping sampling, filter imaging.ResampleFilter) {
	if mapping == (sampling{step: 1}) && destination.size == source.size {
		for y := range destination.size.Y {
			copy(destination.getRow(y), source.getRow(y))
		}
		return
	}

	columnTaps := calculateTaps(destination.size.X, source.size.X, mapping.left, mapping.step, filter)
	rowTaps := calculateTaps(destination.size.Y, source.size.Y, mapping.top, mapping.step, filter)
	groupCount := len(rowTaps) / destination.size.Y

	splitRows(destination.size.Y, func(startRow, endRow int) {
		blendedRow := make([]int32, source.size.X+tapGroupSize)
		sums := make([]int32, destination.size.X)
		for y := startRow; y < endRow; y++ {
			clear(blendedRow)
			for _, group := range rowTaps[y*groupCount:][:groupCount] {
				accumulateRows(blendedRow[:source.size.X], source, group)
			}
			clear(sums)
			accumulateColumns(sums, blendedRow, columnTaps)
			storeRow(destination.getRow(y), sums)
		}
	})
}

func accumulateRows(sums []int32, source plane, group tapGroup) {
	getRow := func(tap int) []uint8 { return source.getRow(min(int(group.start)+tap, source.size.Y-1)) }
	row0, row1, row2, row3 := getRow(0)[:len(sums)], getRow(1)[:len(sums)], getRow(2)[:len(sums)], getRow(3)[:len(sums)]
	weight0, weight1, weight2, weight3 := group.weights[0], group.weights[1], group.weights[2], group.weights[3]
	for x := range sums {
		sums[x] += int32(row0[x])*weight0 + int32(row1[x])*weight1 + int32(row2[x])*weight2 + int32(row3[x])*weight3
	}
}

func accumulateColumns(sums, row []int32, groups []tapGroup) {
	for index := range groups {
		group := &groups[index]
		taps := (*[tapGroupSize]int32)(row[group.start:])
		sums[group.index] += taps[0]*group.weights[0] + taps[1]*group.weights[1] +
			taps[2]*group.weights[2] + taps[3]*group.weights[3]
	}
}

func storeRow(row []uint8, sums []int32) {
	const half = 1 << (2*weightBits - 1)
	for x, sum := range sums[:len(row)] {
		row[x] = uint8(min(max((sum+half)>>(2*weightBits), 0), 255))
	}
}

// Blur returns a copy of mask with a near-Gaussian blur whose standard deviation is about 0.8 × radius. It shrinks
// the mask by radius and enlarges it again, so its cost does not grow with radius.
func Blur(mask *image.Alpha, radius float64) *image.Alpha {
	step := max(radius, 1)
	size := mask.Rect.Size()
	reducedSize := image.Pt(int(math.Ceil(float64(size.X)/step)), int(math.Ceil(float64(size.Y)/step)))
	reduced := plane{make([]uint8, reducedSize.X*reducedSize.Y), reducedSize.X, reducedSize}
	resample(reduced, plane{mask.Pix, mask.Stride, size}, sampling{step: step}, imaging.BSpline)

	blurred := image.NewAlpha(mask.Rect)
	resample(plane{blurred.Pix, blurred.Stride, size}, reduced, sampling{step: 1 / step}, imaging.BSpline)
	return blurred
}
