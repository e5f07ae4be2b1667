package comparison

import (
	"cmp"
	"fmt"
	"slices"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/grade"
)

const (
	maxReasonCount    = 3
	equalScoresReason = "A and B score the same on all six criteria."
)

var criterionLabels = map[ai.Criterion]string{
	ai.Clickability:     "clickability",
	ai.Composition:      "composition",
	ai.ColorHarmony:     "color harmony",
	ai.Readability:      "text readability",
	ai.EmotionalImpact:  "emotional impact",
	ai.BrandConsistency: "brand consistency",
}

// slotRating is one slot's result on one criterion.
type slotRating struct {
	slot  Winner
	score int
	note  string
}

// difference is a criterion on which the slots' scores differ.
type difference struct {
	criterion     ai.Criterion
	higher, lower slotRating
}

// createReasons explains the criteria that differ most, starting with those that favor winner.
func createReasons(gradeA, gradeB grade.Grade, winner Winner) []string {
	differences := listDifferences(gradeA, gradeB)
	if len(differences) == 0 {
		return []string{equalScoresReason}
	}
	slices.SortStableFunc(differences, func(first, second difference) int {
		return cmp.Compare(second.higher.score-second.lower.score, first.higher.score-first.lower.score)
	})

	var winnerReasons, otherReasons []string
	for _, current := range differences[:min(len(differences), maxReasonCount)] {
		if current.higher.slot == winner {
			winnerReasons = append(winnerReasons, current.formatReason())
		} else {
			otherReasons = append(otherReasons, current.formatReason())
		}
	}
	return append(winnerReasons, otherReasons...)
}

func listDifferences(gradeA, gradeB grade.Grade) []difference {
	scoresA, scoresB := gradeA.MapByCriterion(), gradeB.MapByCriterion()
	var differences []difference
	for _, criterion := range ai.Criteria {
		ratingA := slotRating{slot: SlotA, score: scoresA[criterion], note: gradeA.Notes[criterion]}
		ratingB := slotRating{slot: SlotB, score: scoresB[criterion], note: gradeB.Notes[criterion]}
		switch {
		case ratingA.score > ratingB.score:
			differences = append(differences, difference{criterion: criterion, higher: ratingA, lower: ratingB})
		case ratingB.score > ratingA.score:
			differences = append(differences, difference{criterion: criterion, higher: ratingB, lower: ratingA})
		}
	}
	return differences
}

// formatReason quotes the note that accounts for the gap. The note of a middling score names a flaw, which
// cannot explain a lead, so the lower slot's note is used unless the higher score is strong.
func (d difference) formatReason() string {
	label := criterionLabels[d.criterion]
	if d.higher.score >= grade.MinWinningScore {
		return fmt.Sprintf("%s leads on %s, %d to %d. %s", d.higher.slot, label, d.higher.score, d.lower.score, d.higher.note)
	}
	return fmt.Sprintf("%s trails on %s, %d to %d. %s", d.lower.slot, label, d.lower.score, d.higher.score, d.lower.note)
}
