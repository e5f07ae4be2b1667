package thumbnail

import (
	"context"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/job"
)

// Filter selects ready thumbnails. A zero field matches everything; From and To are inclusive.
type Filter struct {
	Platform string
	StyleID  string
	Source   Source
	From     time.Time
	To       time.Time
}

// Page is a part of the gallery, newest first.
type Page struct {
	Items      []Thumbnail
	NextCursor string // Empty on the last page.
	TotalCount *int   // Set on the first page only.
}

// sortKey identifies the last item of a page.
type sortKey struct {
	CreatedAt time.Time `json:"t"`
	ID        uuid.UUID `json:"i"`
}

// List returns up to limit thumbnails that follow cursor, which is empty for the first page.
func (s *Service) List(ctx context.Context, userID uuid.UUID, filter Filter, cursor string, limit int) (Page, error) {
	// One extra row shows whether another page follows.
	query := s.selectMatches(ctx, userID, filter).Order("created_at DESC, id DESC").Limit(limit + 1)
	if cursor != "" {
		last, err := decodeCursor(cursor)
		if err != nil {
			return Page{}, apperror.NewInvalidField("cursor", "is not a nextCursor value")
		}
		query = query.Where("(created_at, id) < (?, ?)", last.CreatedAt, last.ID)
	}
	var page Page
	if err := query.Find(&page.Items).Error; err != nil {
		return Page{}, fmt.Errorf("list thumbnails: %w", err)
	}

	var err error
	if len(page.Items) > limit {
		page.Items = page.Items[:limit]
		if page.NextCursor, err = encodeCursor(page.Items[limit-1]); err != nil {
			return Page{}, err
		}
	}
	if cursor == "" {
		var totalCount int64
		err = s.selectMatches(ctx, userID, filter).Count(&totalCount).Error
		page.TotalCount = new(int(totalCount))
	}
	return page, err
}

func (s *Service) selectMatches(ctx context.Context, userID uuid.UUID, filter Filter) *gorm.DB {
	// GORM leaves the struct's zero fields out of the condition.
	query := s.DB.WithContext(ctx).Model(&Thumbnail{}).Where("user_id = ?", userID).
		Where(Thumbnail{Status: job.Ready, Platform: filter.Platform, StyleID: filter.StyleID, Source: filter.Source})
	if !filter.From.IsZero() {
		query = query.Where("created_at >= ?", filter.From)
	}
	if !filter.To.IsZero() {
		query = query.Where("created_at <= ?", filter.To)
	}
	return query
}

func encodeCursor(last Thumbnail) (string, error) {
	encoded, err := json.Marshal(sortKey{CreatedAt: last.CreatedAt, ID: last.ID})
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

func decodeCursor(cursor string) (sortKey, error) {
	var last sortKey
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err == nil {
		err = json.Unmarshal(encoded, &last)
	}
	return last, err
}
