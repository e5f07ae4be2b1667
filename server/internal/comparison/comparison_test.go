package comparison_test

import (
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/comparison"
	"thumbstamp/server/internal/grade"
)

// createGrade takes scores in the order of ai.Criteria, and gives every criterion the same note.
func createGrade(note string, scores ...int) grade.Grade {
	ratings := map[ai.Criterion]ai.Rating{}
	for index, criterion := range ai.Criteria {
		ratings[criterion] = ai.Rating{Score: scores[index], Note: note}
	}
	return grade.New(uuid.New(), uuid.Nil, grade.Request{}, ai.Assessment{Ratings: ratings})
}

func drawGrade(t *rapid.T, note string) grade.Grade {
	return createGrade(note, rapid.SliceOfN(rapid.IntRange(0, 100), 6, 6).Draw(t, note)...)
}

func TestGapOfTwoPointsOrLessIsTie(t *testing.T) {
	t.Parallel()
	for overallA, expected := range map[int]comparison.Winner{
		77: comparison.SlotB, 78: comparison.Tie, 80: comparison.Tie, 82: comparison.Tie, 83: comparison.SlotA,
	} {
		result := comparison.New(uuid.New(), grade.Grade{Overall: overallA}, grade.Grade{Overall: 80})

		assert.Equal(t, expected, result.Winner, "%d against 80", overallA)
	}
}

func TestReasonsQuoteNotesOfCriteriaThatDifferMost(t *testing.T) {
	t.Parallel()
	gradeA := createGrade("First note.", 90, 70, 85, 94, 50, 76)
	gradeB := createGrade("Second note.", 89, 50, 80, 69, 80, 70)

	result := comparison.New(uuid.New(), gradeA, gradeB)

	assert.Equal(t, []string{
		"A leads on text readability, 94 to 69. First note.",
		"B trails on composition, 50 to 70. Second note.",
		"B leads on emotional impact, 80 to 50. Second note.",
	}, result.Reasons)
}

func TestEqualScoresHaveOneReason(t *testing.T) {
	t.Parallel()
	same := createGrade("Note.", 90, 70, 85, 94, 50, 76)

	assert.Equal(t, []string{"A and B score the same on all six criteria."}, comparison.New(uuid.New(), same, same).Reasons)
}

func TestSwappingSlotsSwapsOnlySlotNames(t *testing.T) {
	t.Parallel()
	swapSlots := strings.NewReplacer("A", "B", "B", "A").Replace
	rapid.Check(t, func(t *rapid.T) {
		first, second := drawGrade(t, "first"), drawGrade(t, "second")
		if first.Scores == second.Scores {
			return
		}

		original, swapped := comparison.New(uuid.Nil, first, second), comparison.New(uuid.Nil, second, first)

		assert.Equal(t, swapSlots(string(original.Winner)), string(swapped.Winner))
		assert.Equal(t, swapSlots(strings.Join(original.Reasons, "\n")), strings.Join(swapped.Reasons, "\n"))
	})
}

func TestFirstReasonFavorsWinner(t *testing.T) {
	t.Parallel()
	expectedPatterns := map[comparison.Winner]*regexp.Regexp{
		comparison.SlotA: regexp.MustCompile(`^(A leads .* first|B trails .* second)$`),
		comparison.SlotB: regexp.MustCompile(`^(B leads .* second|A trails .* first)$`),
		comparison.Tie:   regexp.MustCompile(`^[AB] `),
	}
	rapid.Check(t, func(t *rapid.T) {
		result := comparison.New(uuid.Nil, drawGrade(t, "first"), drawGrade(t, "second"))

		require.NotEmpty(t, result.Reasons)
		assert.Regexp(t, expectedPatterns[result.Winner], result.Reasons[0])
	})
}
