package ai

import (
	"context"
	_ "embed"
	"errors"
	"math"
	"strings"
	"unicode/utf8"

	"golang.org/x/sync/errgroup"

	"thumbstamp/server/internal/catalog"
)

// RubricVersion is stored with each grade. Increase it with any change to rubric.txt or
// viewingContextByPlatformID that can move scores.
const RubricVersion = 1

const (
	maxFeedbackCount  = 3
	maxSentenceLength = 400
)

//go:embed rubric.txt
var rubric string

var viewingContextByPlatformID = map[string]string{
	"youtube":   "a 16:9 video thumbnail; a duration badge covers the bottom right corner",
	"tiktok":    "a 9:16 cover; the profile grid crops the top and bottom, and buttons cover the right edge",
	"instagram": "a square post; the profile grid crops an eighth from each side",
	"twitter":   "a 3:1 profile header; the avatar covers the lower left, and the edges may be cropped",
	"facebook":  "a 1.91:1 feed image, shown uncropped",
}

// assessmentReply is an Assessment before validation.
type assessmentReply struct {
	Ratings map[Criterion]struct {
		Note  string   `json:"note"`
		Score *float64 `json:"score"`
	} `json:"ratings"`
	Strengths   []string `json:"strengths"`
	Suggestions []string `json:"suggestions"`
}

// GradeImages sends one request for each image, so that no image influences another's scores.
// It repeats a request once if the reply is invalid.
func (c *HTTPClient) GradeImages(ctx context.Context, requests ...GradeRequest) ([]Assessment, error) {
	assessments := make([]Assessment, len(requests))
	group, ctx := errgroup.WithContext(ctx)
	for index, request := range requests {
		group.Go(func() (err error) {
			assessments[index], err = c.gradeImage(ctx, request)
			if errors.Is(err, errInvalidReply) {
				assessments[index], err = c.gradeImage(ctx, request)
			}
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return assessments, nil
}

func (c *HTTPClient) gradeImage(ctx context.Context, request GradeRequest) (Assessment, error) {
	var reply assessmentReply
	err := c.completeChat(ctx, chatPrompt{
		instructions: rubric,
		userText:     describeGradeRequest(request),
		jpegImage:    request.Image,
		schemaName:   "assessment",
		schema:       createAssessmentSchema(),
	}, &reply)
	if err != nil {
		return Assessment{}, err
	}
	return validateAssessment(reply)
}

func describeGradeRequest(request GradeRequest) string {
	quoteOptional := func(text string) string {
		if text == "" {
			return "none"
		}
		return quoteUserText(text)
	}
	platform, _ := catalog.FindPlatform(request.PlatformID)
	return strings.Join([]string{
		"Platform: " + platform.Name + ", " + viewingContextByPlatformID[platform.ID],
		"Title: " + quoteOptional(request.Title),
		"Brand note: " + quoteOptional(request.BrandNote),
	}, "\n")
}

// createAssessmentSchema relies on sorted keys: the model writes each note before its score, and
// the ratings before the strengths and suggestions.
func createAssessmentSchema() jsonObject {
	ratings := jsonObject{}
	for _, criterion := range Criteria {
		ratings[string(criterion)] = createObjectSchema(jsonObject{
			"note":  jsonObject{"type": "string"},
			"score": jsonObject{"type": "integer", "minimum": 0, "maximum": MaxScore},
		})
	}
	sentences := jsonObject{"type": "array", "items": jsonObject{"type": "string"}, "minItems": 1, "maxItems": maxFeedbackCount}
	return createObjectSchema(jsonObject{"ratings": createObjectSchema(ratings), "strengths": sentences, "suggestions": sentences})
}

// validateAssessment repeats the schema's checks, because some servers ignore the schema.
func validateAssessment(reply assessmentReply) (Assessment, error) {
	ratings := make(map[Criterion]Rating, len(Criteria))
	for _, criterion := range Criteria {
		rating := reply.Ratings[criterion]
		if rating.Score == nil {
			return Assessment{}, newInvalidReplyError("%s has no score", criterion)
		}
		if score := *rating.Score; score < 0 || score > MaxScore || score != math.Trunc(score) {
			return Assessment{}, newInvalidReplyError("%s score %v is not an integer from 0 to %d", criterion, score, MaxScore)
		}
		note, err := validateSentence(string(criterion)+" note", rating.Note)
		if err != nil {
			return Assessment{}, err
		}
		ratings[criterion] = Rating{Note: note, Score: int(*rating.Score)}
	}
	strengths, err := validateSentences("strengths", reply.Strengths)
	if err != nil {
		return Assessment{}, err
	}
	suggestions, err := validateSentences("suggestions", reply.Suggestions)
	if err != nil {
		return Assessment{}, err
	}
	return Assessment{Ratings: ratings, Strengths: strengths, Suggestions: suggestions}, nil
}

// validateSentences keeps the first maxFeedbackCount sentences.
func validateSentences(fieldName string, sentences []string) ([]string, error) {
	if len(sentences) == 0 {
		return nil, newInvalidReplyError("%s is empty", fieldName)
	}
	validSentences := make([]string, min(len(sentences), maxFeedbackCount))
	for index := range validSentences {
		sentence, err := validateSentence(fieldName+" item", sentences[index])
		if err != nil {
			return nil, err
		}
		validSentences[index] = sentence
	}
	return validSentences, nil
}

func validateSentence(fieldName, sentence string) (string, error) {
	sentence = collapseWhitespace(sentence)
	if length := utf8.RuneCountInString(sentence); length == 0 || length > maxSentenceLength {
		return "", newInvalidReplyError("%s has %d characters, expected 1 to %d", fieldName, length, maxSentenceLength)
	}
	return sentence, nil
}
