package ai

// Criterion identifies one of the six aspects that an image is scored on.
type Criterion string

// The criteria, named as in the HTTP API.
const (
	Clickability     Criterion = "clickability"
	Composition      Criterion = "composition"
	ColorHarmony     Criterion = "colorHarmony"
	Readability      Criterion = "readability"
	EmotionalImpact  Criterion = "emotionalImpact"
	BrandConsistency Criterion = "brandConsistency"
)

// MaxScore is the highest score of a criterion; the lowest is 0.
const MaxScore = 100

// Criteria lists every criterion in display order.
var Criteria = []Criterion{Clickability, Composition, ColorHarmony, Readability, EmotionalImpact, BrandConsistency}

// Rating is the model's judgment of one criterion.
type Rating struct {
	Note  string `json:"note"`
	Score int    `json:"score"`
}

// Assessment is the model's judgment of one image. Ratings has an entry for each of Criteria.
type Assessment struct {
	Ratings     map[Criterion]Rating `json:"ratings"`
	Strengths   []string             `json:"strengths"`
	Suggestions []string             `json:"suggestions"`
}
