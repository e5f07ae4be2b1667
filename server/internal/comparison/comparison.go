// Package comparison grades two thumbnails independently and names the better one.
package comparison

import (
	"time"

	"github.com/google/uuid"

	"thumbstamp/server/internal/grade"
)

// maxTieGap is the largest difference of overall scores that is a tie.
const maxTieGap = 2

// Winner is the slot with the higher overall score, or Tie.
type Winner string

// The outcomes of a comparison.
const (
	SlotA Winner = "A"
	SlotB Winner = "B"
	Tie   Winner = "tie"
)

// Comparison is the result of comparing two thumbnails.
type Comparison struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ThumbAID  uuid.UUID `gorm:"column:thumb_a_id"`
	ThumbBID  uuid.UUID `gorm:"column:thumb_b_id"`
	GradeAID  uuid.UUID `gorm:"column:grade_a_id"`
	GradeBID  uuid.UUID `gorm:"column:grade_b_id"`
	GradeA    grade.Grade
	GradeB    grade.Grade
	Winner    Winner
	Reasons   []string `gorm:"serializer:json"`
	CreatedAt time.Time
}

// New returns the unsaved Comparison of two grades.
func New(id uuid.UUID, gradeA, gradeB grade.Grade) Comparison {
	winner := selectWinner(gradeA.Overall, gradeB.Overall)
	return Comparison{
		ID: id, UserID: gradeA.UserID, ThumbAID: gradeA.ThumbnailID, ThumbBID: gradeB.ThumbnailID,
		GradeAID: gradeA.ID, GradeBID: gradeB.ID, GradeA: gradeA, GradeB: gradeB,
		Winner: winner, Reasons: createReasons(gradeA, gradeB, winner),
	}
}

func selectWinner(overallA, overallB int) Winner {
	switch {
	case overallA-overallB > maxTieGap:
		return SlotA
	case overallB-overallA > maxTieGap:
		return SlotB
	default:
		return Tie
	}
}
