package typeset

import (
	"image"
	"math"
)

// Box is a rectangle with fractional coordinates and y pointing down.
type Box struct {
	Left, Top, Right, Bottom float64
}

// Enclose returns the smallest pixel rectangle that contains the box grown by margin on each side.
func (b Box) Enclose(margin float64) image.Rectangle {
	return image.Rect(
		int(math.Floor(b.Left-margin)), int(math.Floor(b.Top-margin)),
		int(math.Ceil(b.Right+margin)), int(math.Ceil(b.Bottom+margin)),
	)
}

func (b Box) getWidth() float64 {
	return b.Right - b.Left
}

func (b Box) isEmpty() bool {
	return b.Right <= b.Left || b.Bottom <= b.Top
}

func (b Box) union(other Box) Box {
	if other.isEmpty() {
		return b
	}
	if b.isEmpty() {
		return other
	}
	return Box{min(b.Left, other.Left), min(b.Top, other.Top), max(b.Right, other.Right), max(b.Bottom, other.Bottom)}
}

// transform scales the box about the origin and then moves it by (x, y).
func (b Box) transform(scale, x, y float64) Box {
	return Box{x + b.Left*scale, y + b.Top*scale, x + b.Right*scale, y + b.Bottom*scale}
}
