package render

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"math"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/errgroup"

	"thumbstamp/server/internal/catalog"
	"thumbstamp/server/internal/render/raster"
)

// Kinds of Element.
const (
	KindLogo    = "logo"
	KindOverlay = "overlay"
)

// elementGap is the space, in pixels, between elements that share a region.
const elementGap = 12

// prepareElements returns each element scaled and positioned in its kind's region.
func prepareElements(elements []Element, platform catalog.Platform, position string) ([]*image.NRGBA, error) {
	layout := platform.Layouts[position]
	regionByKind := map[string]image.Rectangle{KindLogo: layout.Logo, KindOverlay: layout.Overlay}
	decoded, err := decodeElements(elements)
	if err != nil {
		return nil, err
	}
	imagesByKind := map[string][]image.Image{}
	for index, element := range elements {
		if _, found := regionByKind[element.Kind]; !found {
			return nil, fmt.Errorf("element %d has unknown kind %q", index, element.Kind)
		}
		imagesByKind[element.Kind] = append(imagesByKind[element.Kind], decoded[index])
	}

	var layers []*image.NRGBA
	for kind, images := range imagesByKind {
		for index, bounds := range arrangeElements(images, regionByKind[kind], image.Pt(platform.Width, platform.Height)) {
			layer := imaging.Resize(images[index], bounds.Dx(), bounds.Dy(), imaging.CatmullRom)
			layer.Rect = bounds
			layers = append(layers, layer)
		}
	}
	return layers, nil
}

func decodeElements(elements []Element) ([]image.Image, error) {
	images := make([]image.Image, len(elements))
	var group errgroup.Group
	for index, element := range elements {
		group.Go(func() (err error) {
			if images[index], err = png.Decode(bytes.NewReader(element.Image)); err != nil {
				return fmt.Errorf("decode element %d: %w", index, err)
			}
			return nil
		})
	}
	return images, group.Wait()
}

// arrangeElements returns the bounds of each image in the grid that shows the smallest of them largest. The grid is
// aligned with the region's corner that is nearest to a corner of the canvas.
func arrangeElements(images []image.Image, region image.Rectangle, canvasSize image.Point) []image.Rectangle {
	var best []image.Rectangle
	bestArea := 0
	for columnCount := 1; columnCount <= len(images); columnCount++ {
		if grid, smallestArea := arrangeGrid(images, region.Size(), columnCount); smallestArea > bestArea {
			best, bestArea = grid, smallestArea
		}
	}

	var extent image.Rectangle
	for _, bounds := range best {
		extent = extent.Union(bounds)
	}
	origin := region.Min
	if region.Min.X+region.Max.X > canvasSize.X {
		origin.X = region.Max.X - extent.Max.X
	}
	if region.Min.Y+region.Max.Y > canvasSize.Y {
		origin.Y = region.Max.Y - extent.Max.Y
	}
	for index := range best {
		best[index] = best[index].Add(origin)
	}
	return best
}

// arrangeGrid fits the images into equal cells of an area at the origin, and closes up the unused space.
func arrangeGrid(images []image.Image, size image.Point, columnCount int) (grid []image.Rectangle, smallestArea int) {
	rowCount := (len(images) + columnCount - 1) / columnCount
	cellSize := image.Pt((size.X+elementGap)/columnCount-elementGap, (size.Y+elementGap)/rowCount-elementGap)
	smallestArea = math.MaxInt
	var cursor image.Point
	rowBottom := 0
	for index, source := range images {
		if index > 0 && index%columnCount == 0 {
			cursor = image.Pt(0, rowBottom+elementGap)
		}
		fitted := raster.FitSize(source.Bounds().Size(), cellSize)
		grid = append(grid, image.Rectangle{Min: cursor, Max: cursor.Add(fitted)})
		smallestArea = min(smallestArea, fitted.X*fitted.Y)
		rowBottom = max(rowBottom, cursor.Y+fitted.Y)
		cursor.X += fitted.X + elementGap
	}
	return grid, smallestArea
}
