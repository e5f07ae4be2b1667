package thumbnail

import "github.com/google/uuid"

// background is what a generation's versions share: the model's picture and copies of the brand values, which
// therefore outlive the profile and the elements.
type background struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ImageKey  string
	Colors    []string `gorm:"serializer:json"`
	FontIDs   []string `gorm:"serializer:json"`
	Layers    []layer  `gorm:"serializer:json"`
	EditCount int
}

// layer is a logo or an overlay. The image_references view reads its imageKey.
type layer struct {
	Kind     string `json:"kind"`
	ImageKey string `json:"imageKey"`
}

func (b background) listImageKeys() []string {
	keys := []string{b.ImageKey}
	for _, layer := range b.Layers {
		keys = append(keys, layer.ImageKey)
	}
	return keys
}
