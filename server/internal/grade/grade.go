// Package grade scores thumbnails with the vision model and stores the results.
package grade

import (
	"time"

	"github.com/google/uuid"

	"thumbstamp/server/internal/ai"
)

// NewestFirst is the SQL ordering of grades from the latest to the earliest.
const NewestFirst = "created_at DESC, sequence_number DESC"

// Grade is one assessment of a thumbnail.
type Grade struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	ThumbnailID uuid.UUID
	Platform    string
	BrandNote   string
	Scores
	Overall       int
	Notes         map[ai.Criterion]string `gorm:"serializer:json"`
	Strengths     []string                `gorm:"serializer:json"`
	Suggestions   []string                `gorm:"serializer:json"`
	RubricVersion int
	CreatedAt     time.Time
}

// Summary is the part of a Grade that lists show.
type Summary struct {
	ID          uuid.UUID
	ThumbnailID uuid.UUID
	Overall     int
	CreatedAt   time.Time
}

// Request names the thumbnail to grade and the context to judge it in.
type Request struct {
	ThumbnailID uuid.UUID `json:"thumbnailId"`
	Platform    string    `json:"platform"`
	BrandNote   string    `json:"brandNote"`
}

// New returns the unsaved Grade that assessment gives to the thumbnail of request.
func New(id, userID uuid.UUID, request Request, assessment ai.Assessment) Grade {
	notes := make(map[ai.Criterion]string, len(assessment.Ratings))
	for criterion, rating := range assessment.Ratings {
		notes[criterion] = rating.Note
	}
	scores := Scores{
		Clickability:     assessment.Ratings[ai.Clickability].Score,
		Composition:      assessment.Ratings[ai.Composition].Score,
		ColorHarmony:     assessment.Ratings[ai.ColorHarmony].Score,
		Readability:      assessment.Ratings[ai.Readability].Score,
		EmotionalImpact:  assessment.Ratings[ai.EmotionalImpact].Score,
		BrandConsistency: assessment.Ratings[ai.BrandConsistency].Score,
	}
	return Grade{
		ID: id, UserID: userID, ThumbnailID: request.ThumbnailID, Platform: request.Platform, BrandNote: request.BrandNote,
		Scores: scores, Overall: scores.CalculateOverall(), Notes: notes,
		Strengths: assessment.Strengths, Suggestions: assessment.Suggestions, RubricVersion: ai.RubricVersion,
	}
}
