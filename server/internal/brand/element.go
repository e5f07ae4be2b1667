package brand

import (
	"context"
	"io"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/database"
	"thumbstamp/server/internal/media"
	"thumbstamp/server/internal/ratelimit"
	"thumbstamp/server/internal/render"
	"thumbstamp/server/internal/user"
)

// The kinds of element. The renderer composites logos and overlays; motifs go to the model as reference images.
const (
	Logo    = render.KindLogo
	Overlay = render.KindOverlay
	Motif   = "motif"
)

var elementKinds = []string{Logo, Overlay, Motif}

// Element is an image that generations can include.
type Element struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Name      string
	Kind      string
	ImageKey  string
	DefaultOn bool
	CreatedAt time.Time
}

// ElementUpload is a new element.
type ElementUpload struct {
	Name      string
	Kind      string
	DefaultOn bool
	File      io.ReadSeeker
}

// ElementChanges are the fields to change; nil keeps a field.
type ElementChanges struct {
	Name      *string
	DefaultOn *bool
}

// ListElements returns the user's elements, oldest first.
func (s *Service) ListElements(ctx context.Context, userID uuid.UUID) ([]Element, error) {
	var elements []Element
	err := s.DB.WithContext(ctx).Order("created_at, id").Find(&elements, "user_id = ?", userID).Error
	return elements, err
}

// CreateElement stores an uploaded image as an element.
func (s *Service) CreateElement(ctx context.Context, account user.User, upload ElementUpload) (Element, error) {
	if err := account.RequirePro("uploading an element"); err != nil {
		return Element{}, err
	}
	name, err := nameRule.Normalize(upload.Name)
	if err != nil {
		return Element{}, err
	}
	if !slices.Contains(elementKinds, upload.Kind) {
		return Element{}, apperror.NewInvalidField("kind", "is not one of %v", elementKinds)
	}
	if err := requireElementCapacity(s.DB.WithContext(ctx), account.ID, upload.DefaultOn); err != nil {
		return Element{}, err
	}
	if err := s.Limiter.Consume(ctx, ratelimit.UploadsPerUser, account.ID.String()); err != nil {
		return Element{}, err
	}
	normalized, err := s.Renderer.NormalizeElement(ctx, upload.File)
	if err != nil {
		return Element{}, err
	}

	files := media.Files{}
	element := Element{
		ID: uuid.New(), UserID: account.ID, Name: name, Kind: upload.Kind, DefaultOn: upload.DefaultOn,
		ImageKey: files.Add(normalized.Image, media.PNG),
	}
	err = s.Media.SaveWithRow(ctx, account.ID, files, func() error {
		return s.runAsPro(ctx, account.ID, func(tx *gorm.DB) error {
			// The first check spared the decoding; this one, under the lock, is exact.
			if err := requireElementCapacity(tx, account.ID, upload.DefaultOn); err != nil {
				return err
			}
			return tx.Create(&element).Error
		})
	})
	return element, err
}

// UpdateElement renames an element or changes whether it is used by default.
func (s *Service) UpdateElement(ctx context.Context, userID, id uuid.UUID, changes ElementChanges) (Element, error) {
	var element Element
	err := s.runAsPro(ctx, userID, func(tx *gorm.DB) (err error) {
		if element, err = database.TakeOwned[Element](tx, "element", userID, id); err != nil {
			return err
		}
		if changes.Name != nil {
			if element.Name, err = nameRule.Normalize(*changes.Name); err != nil {
				return err
			}
		}
		if changes.DefaultOn != nil {
			if *changes.DefaultOn && !element.DefaultOn {
				if err := requireDefaultCapacity(tx, userID); err != nil {
					return err
				}
			}
			element.DefaultOn = *changes.DefaultOn
		}
		return tx.Save(&element).Error
	})
	return element, err
}

// DeleteElement deletes an element and its file. Thumbnails keep their own copy of it.
func (s *Service) DeleteElement(ctx context.Context, userID, id uuid.UUID) error {
	var element Element
	err := s.runAsPro(ctx, userID, func(tx *gorm.DB) (err error) {
		if element, err = database.TakeOwned[Element](tx, "element", userID, id); err != nil {
			return err
		}
		return tx.Delete(&element).Error
	})
	if err == nil {
		s.Media.Delete(ctx, userID, element.ImageKey)
	}
	return err
}

func requireElementCapacity(db *gorm.DB, userID uuid.UUID, isDefaultOn bool) error {
	err := requireCapacity(db.Model(&Element{}).Where("user_id = ?", userID), "elements", MaxElements)
	if err != nil || !isDefaultOn {
		return err
	}
	return requireDefaultCapacity(db, userID)
}

// requireDefaultCapacity keeps the default-on elements few enough to fit one generation.
func requireDefaultCapacity(db *gorm.DB, userID uuid.UUID) error {
	defaults := db.Model(&Element{}).Where("user_id = ? AND default_on", userID)
	return requireCapacity(defaults, "default-on elements", MaxElementsPerGeneration)
}
