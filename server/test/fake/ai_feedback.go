package fake

import (
	"cmp"
	"slices"

	"thumbstamp/server/internal/ai"
)

const (
	highScore     = 80
	middleScore   = 60
	feedbackCount = 2
)

type feedback struct {
	highNote, middleNote, lowNote, strength, suggestion string
}

var feedbackByCriterion = map[ai.Criterion]feedback{
	ai.Clickability: {
		highNote:   "Bold contrast and one clear hook make it stand out in a feed.",
		middleNote: "It gets noticed, but the hook takes a second look.",
		lowNote:    "Nothing jumps out, so it is easy to scroll past.",
		strength:   "The contrast between subject and background catches the eye.",
		suggestion: "Make the main subject about a third larger so it stops the scroll.",
	},
	ai.Composition: {
		highNote:   "One focal point with room around it leads the eye straight in.",
		middleNote: "The layout is tidy, but the focal point could be stronger.",
		lowNote:    "There is no clear focal point for the eye to land on.",
		strength:   "The layout is uncluttered, so the eye knows where to go.",
		suggestion: "Crop in on one subject and keep the area around it plain.",
	},
	ai.ColorHarmony: {
		highNote:   "A tight, vivid palette ties the whole image together.",
		middleNote: "The colors sit well together but lack one strong accent.",
		lowNote:    "The colors look washed out or pull in different directions.",
		strength:   "The colors work together and stay vivid at small sizes.",
		suggestion: "Keep two main colors and add one bright accent on the subject.",
	},
	ai.Readability: {
		highNote:   "Crisp, high-contrast shapes read instantly at feed size.",
		middleNote: "It reads at full size but softens at feed size.",
		lowNote:    "Edges blur into the background at feed size.",
		strength:   "It reads instantly, even at the size of a phone feed.",
		suggestion: "Use three or four large words with a dark outline.",
	},
	ai.EmotionalImpact: {
		highNote:   "Rich light and color set a mood you feel right away.",
		middleNote: "The mood is pleasant, but it doesn't raise the stakes.",
		lowNote:    "Flat light leaves it without a clear mood.",
		strength:   "The light and color set a clear mood.",
		suggestion: "Add a face with a strong expression to give viewers a feeling to share.",
	},
	ai.BrandConsistency: {
		highNote:   "Color and shapes follow one look that viewers would recognize.",
		middleNote: "The look is mostly consistent, with little that is yours alone.",
		lowNote:    "Its parts look like they come from different designs.",
		strength:   "Everything follows one recognizable look.",
		suggestion: "Repeat one signature color or your logo in the same corner every time.",
	},
}

// CreateAssessment adds notes, strengths for the best criteria and suggestions for the worst.
func (s Scores) CreateAssessment() ai.Assessment {
	assessment := ai.Assessment{Ratings: map[ai.Criterion]ai.Rating{}, Strengths: []string{}}
	for criterion, score := range s {
		assessment.Ratings[criterion] = ai.Rating{Score: score, Note: feedbackByCriterion[criterion].selectNote(score)}
	}

	ranking := slices.Clone(ai.Criteria)
	slices.SortStableFunc(ranking, func(a, b ai.Criterion) int { return cmp.Compare(s[b], s[a]) })
	for index := range feedbackCount {
		best, worst := ranking[index], ranking[len(ranking)-1-index]
		if index == 0 || s[best] >= middleScore {
			assessment.Strengths = append(assessment.Strengths, feedbackByCriterion[best].strength)
		}
		assessment.Suggestions = append(assessment.Suggestions, feedbackByCriterion[worst].suggestion)
	}
	return assessment
}

func (f feedback) selectNote(score int) string {
	switch {
	case score >= highScore:
		return f.highNote
	case score >= middleScore:
		return f.middleNote
	default:
		return f.lowNote
	}
}
