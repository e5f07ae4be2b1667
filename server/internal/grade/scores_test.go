package grade_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"thumbstamp/server/internal/grade"
)

func TestCalculateLetterAtEveryBoundary(t *testing.T) {
	t.Parallel()
	for overall, expected := range map[int]string{
		100: "S", 95: "S", 94: "A+", 90: "A+", 89: "A", 85: "A", 84: "A−", 80: "A−",
		79: "B", 70: "B", 69: "C", 60: "C", 59: "D", 50: "D", 49: "F", 0: "F",
	} {
		assert.Equal(t, expected, grade.CalculateLetter(overall), "overall %d", overall)
	}
}

func TestCalculateOverallRoundsHalfUp(t *testing.T) {
	t.Parallel()
	for clickability, expected := range map[int]int{76: 79, 77: 80, 82: 80, 83: 81} {
		scores := grade.Scores{
			Clickability: clickability, Composition: 80, ColorHarmony: 80, Readability: 80, EmotionalImpact: 80, BrandConsistency: 80,
		}

		assert.Equal(t, expected, scores.CalculateOverall(), "clickability %d", clickability)
	}
}

func TestOverallIsNearestIntegerToMean(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		values := rapid.SliceOfN(rapid.IntRange(0, 100), 6, 6).Draw(t, "scores")
		scores := grade.Scores{
			Clickability: values[0], Composition: values[1], ColorHarmony: values[2],
			Readability: values[3], EmotionalImpact: values[4], BrandConsistency: values[5],
		}
		sum := 0
		for _, value := range values {
			sum += value
		}

		assert.InDelta(t, float64(sum)/6, scores.CalculateOverall(), 0.5)
	})
}

func TestHigherScoreNeverGetsLowerLetter(t *testing.T) {
	t.Parallel()
	ascendingLetters := []string{"F", "D", "C", "B", "A−", "A", "A+", "S"}
	rapid.Check(t, func(t *rapid.T) {
		lower := rapid.IntRange(0, 100).Draw(t, "lower")
		higher := rapid.IntRange(lower, 100).Draw(t, "higher")

		assert.Contains(t, ascendingLetters[slices.Index(ascendingLetters, grade.CalculateLetter(lower)):], grade.CalculateLetter(higher))
	})
}
