package catalog_test

import (
	"image"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/catalog"
)

func listRegions(platform catalog.Platform, position string) []image.Rectangle {
	layout := platform.Layouts[position]
	return []image.Rectangle{layout.Headline, layout.Logo, layout.Overlay, platform.Watermark}
}

func TestPlatformsHaveTheirPublishedSizes(t *testing.T) {
	expected := map[string]image.Point{
		"youtube": {1280, 720}, "tiktok": {1080, 1920}, "instagram": {1080, 1080}, "twitter": {1500, 500}, "facebook": {1200, 630},
	}

	actual := map[string]image.Point{}
	for _, platform := range catalog.Platforms {
		actual[platform.ID] = image.Pt(platform.Width, platform.Height)
	}

	assert.Equal(t, expected, actual)
}

func TestEveryPlatformHasALayoutForEveryPosition(t *testing.T) {
	for _, platform := range catalog.Platforms {
		assert.ElementsMatch(t, catalog.HeadlinePositions, slices.Collect(maps.Keys(platform.Layouts)), platform.ID)
		assert.Contains(t, catalog.HeadlinePositions, platform.DefaultHeadlinePosition, platform.ID)
	}
}

func TestLayoutRegionsDoNotOverlap(t *testing.T) {
	for _, platform := range catalog.Platforms {
		for _, position := range catalog.HeadlinePositions {
			regions := listRegions(platform, position)
			for index, region := range regions {
				assert.False(t, slices.ContainsFunc(regions[:index], region.Overlaps), "%s %s %v", platform.ID, position, region)
			}
		}
	}
}

func TestLayoutRegionsAvoidPlatformCropsAndControls(t *testing.T) {
	constraints := map[string]struct{ visible, covered image.Rectangle }{
		"youtube":   {image.Rect(0, 0, 1280, 720), image.Rect(1020, 610, 1280, 720)},
		"tiktok":    {image.Rect(0, 420, 1080, 1500), image.Rect(940, 0, 1080, 1920)},
		"instagram": {visible: image.Rect(135, 0, 945, 1080)},
		"twitter":   {image.Rect(90, 60, 1410, 440), image.Rect(0, 320, 400, 500)},
		"facebook":  {visible: image.Rect(0, 0, 1200, 630)},
	}
	for _, platform := range catalog.Platforms {
		for _, position := range catalog.HeadlinePositions {
			for _, region := range listRegions(platform, position) {
				constraint := constraints[platform.ID]
				assert.True(t, region.In(constraint.visible), "%s %s %v is cropped", platform.ID, position, region)
				assert.False(t, region.Overlaps(constraint.covered), "%s %s %v is covered", platform.ID, position, region)
			}
		}
	}
}

func TestEveryStyleHasItsOwnPrompt(t *testing.T) {
	prompts := map[string]bool{}
	for _, style := range catalog.Styles {
		prompts[style.Prompt] = true
	}

	assert.Len(t, prompts, 12)
}

func TestFindStyleReturnsTheStyleWithTheID(t *testing.T) {
	style, found := catalog.FindStyle("vlog")

	require.True(t, found)
	assert.Equal(t, "Vlog", style.Name)
}

func TestFindStyleReportsAnUnknownID(t *testing.T) {
	_, found := catalog.FindStyle("unknown")

	assert.False(t, found)
}
