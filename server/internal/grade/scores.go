package grade

import (
	"math"

	"thumbstamp/server/internal/ai"
)

// MinWinningScore is the lowest overall score that counts toward the win rate.
const MinWinningScore = 80

// letterBands is ordered by descending minScore. "A−" is written with a minus sign, U+2212.
var letterBands = []struct {
	minScore int
	letter   string
}{{95, "S"}, {90, "A+"}, {85, "A"}, {80, "A−"}, {70, "B"}, {60, "C"}, {50, "D"}}

// Scores holds each criterion's score, from 0 to 100.
type Scores struct {
	Clickability     int
	Composition      int
	ColorHarmony     int
	Readability      int
	EmotionalImpact  int
	BrandConsistency int
}

// MapByCriterion returns the six scores keyed by their criteria.
func (s Scores) MapByCriterion() map[ai.Criterion]int {
	return map[ai.Criterion]int{
		ai.Clickability: s.Clickability, ai.Composition: s.Composition, ai.ColorHarmony: s.ColorHarmony,
		ai.Readability: s.Readability, ai.EmotionalImpact: s.EmotionalImpact, ai.BrandConsistency: s.BrandConsistency,
	}
}

// CalculateOverall returns the rounded mean of the six scores.
func (s Scores) CalculateOverall() int {
	sum := s.Clickability + s.Composition + s.ColorHarmony + s.Readability + s.EmotionalImpact + s.BrandConsistency
	return CalculateMean(sum, len(ai.Criteria))
}

// CalculateMean returns scoreSum divided by scoreCount, with a half rounded up.
func CalculateMean(scoreSum, scoreCount int) int {
	return int(math.Round(float64(scoreSum) / float64(scoreCount)))
}

// CalculateLetter returns the letter for an overall score.
func CalculateLetter(overall int) string {
	for _, band := range letterBands {
		if overall >= band.minScore {
			return band.letter
		}
	}
	return "F"
}
