package fake

import (
	"context"
	"fmt"
	"strings"
	"sync"
	"time"

	"thumbstamp/server/internal/ai"
)

// AIMode selects how an AIClient answers.
type AIMode string

// The modes of an AIClient.
const (
	AIModeOK      AIMode = "ok"
	AIModeRefusal AIMode = "refusal"
	AIModeTimeout AIMode = "timeout"
	AIModeError   AIMode = "error"
)

// AIClient is an ai.Client that needs no model. It is safe for concurrent use.
type AIClient struct {
	mutex            sync.Mutex
	mode             AIMode
	delay            time.Duration
	image            []byte
	overallScores    []int
	imageCallCount   int
	gradeCallCount   int
	lastImageRequest ai.ImageRequest
	lastGradeBatch   []ai.GradeRequest
	repeatCounts     map[string]int
}

var _ ai.Client = (*AIClient)(nil)

// NewAIClient returns a client that succeeds without delay.
func NewAIClient() *AIClient {
	return &AIClient{mode: AIModeOK, repeatCounts: map[string]int{}}
}

// SetMode sets the outcome of later calls, and forgets earlier requests, so that none counts as a repeat.
func (c *AIClient) SetMode(mode AIMode) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.mode = mode
	clear(c.repeatCounts)
}

// SetDelay sets how long later image and grade calls take.
func (c *AIClient) SetDelay(delay time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.delay = delay
}

// SetImage makes later image calls return image. A nil image restores the backgrounds.
func (c *AIClient) SetImage(image []byte) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.image = image
}

// SetOverallScores sets the overall scores of the next graded images. In a comparison, slot A
// takes the first score and slot B the second.
func (c *AIClient) SetOverallScores(scores ...int) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.overallScores = scores
}

// ImageCallCount returns the number of GenerateImage calls.
func (c *AIClient) ImageCallCount() int {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.imageCallCount
}

// GradeCallCount returns the number of images passed to GradeImages.
func (c *AIClient) GradeCallCount() int {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.gradeCallCount
}

// LastImageRequest returns the argument of the latest GenerateImage call.
func (c *AIClient) LastImageRequest() ai.ImageRequest {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.lastImageRequest
}

// LastGradeRequests returns the arguments of the latest GradeImages call.
func (c *AIClient) LastGradeRequests() []ai.GradeRequest {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.lastGradeBatch
}

// GenerateImage returns the background of the requested style, varied when a request repeats.
func (c *AIClient) GenerateImage(ctx context.Context, request ai.ImageRequest) ([]byte, error) {
	repeatKey := strings.Join([]string{request.Title, request.StyleID, request.MoodID, request.PlatformID}, "\n")

	c.mutex.Lock()
	c.imageCallCount++
	c.lastImageRequest = request
	mode, delay, image, repeatCount := c.mode, c.delay, c.image, c.repeatCounts[repeatKey]
	if mode == AIModeOK {
		c.repeatCounts[repeatKey]++
	}
	c.mutex.Unlock()

	if err := simulateModelCall(ctx, mode, delay); err != nil {
		return nil, err
	}
	if image != nil {
		return image, nil
	}
	return CreateBackground(request, repeatCount)
}

// ShortenTitle returns the first words of title.
func (c *AIClient) ShortenTitle(ctx context.Context, title string) (string, error) {
	c.mutex.Lock()
	mode := c.mode
	c.mutex.Unlock()

	if err := simulateModelCall(ctx, mode, 0); err != nil {
		return "", err
	}
	return truncateTitle(title), nil
}

// GradeImages derives assessments from measured properties of the images.
func (c *AIClient) GradeImages(ctx context.Context, requests ...ai.GradeRequest) ([]ai.Assessment, error) {
	c.mutex.Lock()
	c.gradeCallCount += len(requests)
	c.lastGradeBatch = requests
	mode, delay := c.mode, c.delay
	var overallScores []int
	if mode == AIModeOK {
		scoreCount := min(len(requests), len(c.overallScores))
		overallScores, c.overallScores = c.overallScores[:scoreCount], c.overallScores[scoreCount:]
	}
	c.mutex.Unlock()

	if err := simulateModelCall(ctx, mode, delay); err != nil {
		return nil, err
	}
	assessments := make([]ai.Assessment, len(requests))
	for index, request := range requests {
		scores, err := MeasureScores(request.Image)
		if err != nil {
			return nil, fmt.Errorf("%w: %w", ai.ErrUnavailable, err)
		}
		if index < len(overallScores) {
			scores = scores.ShiftToMean(overallScores[index])
		}
		assessments[index] = scores.CreateAssessment()
	}
	return assessments, nil
}

func simulateModelCall(ctx context.Context, mode AIMode, delay time.Duration) error {
	if mode == AIModeTimeout {
		<-ctx.Done()
		return ctx.Err()
	}
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(delay):
	}
	switch mode {
	case AIModeRefusal:
		return fmt.Errorf("%w: simulated refusal", ai.ErrRefused)
	case AIModeError:
		return fmt.Errorf("%w: simulated provider error", ai.ErrUnavailable)
	default:
		return nil
	}
}

func truncateTitle(title string) string {
	words := strings.Fields(title)
	words = words[:min(len(words), ai.MaxHeadlineWordCount)]
	return strings.TrimRight(strings.Join(words, " "), ",;:")
}
