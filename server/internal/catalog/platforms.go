package catalog

import "image"

// Headline positions.
const (
	PositionLeft   = "left"
	PositionRight  = "right"
	PositionTop    = "top"
	PositionBottom = "bottom"
)

// HeadlinePositions lists the keys of every Platform.Layouts.
var HeadlinePositions = []string{PositionLeft, PositionRight, PositionTop, PositionBottom}

// Layout holds the pixel regions for one headline position. The regions overlap neither each other, nor the
// watermark, nor the controls that the platform draws over the image.
type Layout struct {
	Headline image.Rectangle
	Logo     image.Rectangle
	Overlay  image.Rectangle
}

// Platform is an output target.
type Platform struct {
	ID                      string
	Name                    string
	Width                   int
	Height                  int
	DefaultHeadlinePosition string
	Watermark               image.Rectangle
	Layouts                 map[string]Layout
}

// Platforms lists the output targets in display order.
var Platforms = []Platform{
	{
		// The duration badge covers x > 1020, y > 610.
		ID: "youtube", Name: "YouTube", Width: 1280, Height: 720, DefaultHeadlinePosition: PositionLeft,
		Watermark: image.Rect(40, 632, 290, 688),
		Layouts: map[string]Layout{
			PositionLeft:   {image.Rect(56, 104, 752, 616), image.Rect(880, 36, 1240, 166), image.Rect(840, 200, 1240, 600)},
			PositionRight:  {image.Rect(528, 110, 1224, 610), image.Rect(40, 36, 400, 166), image.Rect(40, 200, 440, 600)},
			PositionTop:    {image.Rect(60, 44, 1220, 310), image.Rect(40, 480, 400, 610), image.Rect(840, 330, 1240, 600)},
			PositionBottom: {image.Rect(60, 344, 1220, 610), image.Rect(880, 36, 1240, 166), image.Rect(40, 36, 440, 324)},
		},
	},
	{
		// The profile grid keeps 420 < y < 1500, and the action buttons cover x > 940.
		ID: "tiktok", Name: "TikTok", Width: 1080, Height: 1920, DefaultHeadlinePosition: PositionTop,
		Watermark: image.Rect(64, 1436, 350, 1500),
		Layouts: map[string]Layout{
			PositionLeft:   {image.Rect(64, 590, 664, 1330), image.Rect(600, 420, 940, 570), image.Rect(680, 1100, 940, 1500)},
			PositionRight:  {image.Rect(340, 590, 940, 1330), image.Rect(64, 420, 404, 570), image.Rect(64, 1020, 324, 1420)},
			PositionTop:    {image.Rect(140, 420, 940, 780), image.Rect(64, 1270, 424, 1420), image.Rect(520, 1080, 940, 1500)},
			PositionBottom: {image.Rect(140, 1056, 940, 1416), image.Rect(64, 420, 424, 570), image.Rect(520, 420, 940, 840)},
		},
	},
	{
		// The profile grid keeps 135 < x < 945.
		ID: "instagram", Name: "Instagram", Width: 1080, Height: 1080, DefaultHeadlinePosition: PositionTop,
		Watermark: image.Rect(150, 984, 400, 1040),
		Layouts: map[string]Layout{
			PositionLeft:   {image.Rect(150, 220, 670, 860), image.Rect(610, 40, 930, 180), image.Rect(686, 680, 930, 1040)},
			PositionRight:  {image.Rect(410, 220, 930, 860), image.Rect(150, 40, 470, 180), image.Rect(150, 600, 394, 960)},
			PositionTop:    {image.Rect(150, 48, 930, 352), image.Rect(150, 824, 470, 964), image.Rect(570, 680, 930, 1040)},
			PositionBottom: {image.Rect(150, 660, 930, 964), image.Rect(150, 40, 470, 180), image.Rect(570, 40, 930, 400)},
		},
	},
	{
		// The margins are cropped on some screens, and the avatar covers x < 400, y > 320.
		ID: "twitter", Name: "X", Width: 1500, Height: 500, DefaultHeadlinePosition: PositionLeft,
		Watermark: image.Rect(1196, 392, 1410, 440),
		Layouts: map[string]Layout{
			PositionLeft:   {image.Rect(90, 60, 880, 320), image.Rect(1110, 60, 1410, 160), image.Rect(1030, 176, 1410, 376)},
			PositionRight:  {image.Rect(590, 100, 1410, 380), image.Rect(90, 60, 390, 150), image.Rect(90, 166, 570, 320)},
			PositionTop:    {image.Rect(90, 60, 1410, 250), image.Rect(420, 340, 720, 440), image.Rect(780, 266, 1180, 440)},
			PositionBottom: {image.Rect(400, 240, 1180, 440), image.Rect(1110, 60, 1410, 160), image.Rect(90, 60, 490, 224)},
		},
	},
	{
		ID: "facebook", Name: "Facebook", Width: 1200, Height: 630, DefaultHeadlinePosition: PositionLeft,
		Watermark: image.Rect(36, 548, 268, 600),
		Layouts: map[string]Layout{
			PositionLeft:   {image.Rect(52, 94, 704, 536), image.Rect(824, 32, 1164, 152), image.Rect(784, 200, 1164, 600)},
			PositionRight:  {image.Rect(496, 94, 1148, 536), image.Rect(36, 32, 376, 152), image.Rect(36, 180, 416, 530)},
			PositionTop:    {image.Rect(56, 40, 1144, 280), image.Rect(36, 410, 376, 530), image.Rect(784, 300, 1164, 600)},
			PositionBottom: {image.Rect(56, 296, 1144, 536), image.Rect(824, 32, 1164, 152), image.Rect(36, 32, 416, 280)},
		},
	},
}

// FindPlatform returns the platform with the given ID.
func FindPlatform(id string) (Platform, bool) {
	return findEntry(Platforms, func(platform Platform) bool { return platform.ID == id })
}
