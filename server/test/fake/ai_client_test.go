package fake_test

import (
	"bytes"
	"image"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/catalog"
	"thumbstamp/server/test/fake"
)

func generateBackground(t *testing.T, client *fake.AIClient, request ai.ImageRequest) image.Image {
	t.Helper()
	data, err := client.GenerateImage(t.Context(), request)
	require.NoError(t, err)
	background, err := imaging.Decode(bytes.NewReader(data))
	require.NoError(t, err)
	return background
}

func gradeScoreSum(t *testing.T, client *fake.AIClient, picture image.Image) int {
	t.Helper()
	var data bytes.Buffer
	require.NoError(t, imaging.Encode(&data, picture, imaging.JPEG))
	assessments, err := client.GradeImages(t.Context(), ai.GradeRequest{Image: data.Bytes()})
	require.NoError(t, err)
	sum := 0
	for _, rating := range assessments[0].Ratings {
		require.True(t, rating.Score >= 0 && rating.Score <= ai.MaxScore, "score %d is out of range", rating.Score)
		sum += rating.Score
	}
	return sum
}

func TestCreateBackgroundCoversEveryStyleAndMood(t *testing.T) {
	t.Parallel()
	for _, platform := range catalog.Platforms {
		for _, style := range catalog.Styles {
			_, err := fake.CreateBackground(ai.ImageRequest{StyleID: style.ID, PlatformID: platform.ID}, 0)
			require.NoError(t, err)
		}
		for _, mood := range catalog.Moods {
			_, err := fake.CreateBackground(ai.ImageRequest{MoodID: mood.ID, PlatformID: platform.ID}, 0)
			require.NoError(t, err)
		}
	}
}

func TestAIClientVariesRepeatedRequest(t *testing.T) {
	t.Parallel()
	client, request := fake.NewAIClient(), ai.ImageRequest{Title: "Bali", StyleID: "travel", PlatformID: "instagram"}

	first, second := generateBackground(t, client, request), generateBackground(t, client, request)

	assert.NotEqual(t, first.At(10, 10), second.At(10, 10))
}

func TestAIClientPaintsWithProfileColors(t *testing.T) {
	t.Parallel()
	request := ai.ImageRequest{MoodID: "calm", PlatformID: "instagram", Colors: []string{"#00FF00", "#003300"}}

	red, green, blue, _ := generateBackground(t, fake.NewAIClient(), request).At(10, 10).RGBA()

	assert.Greater(t, green, 10*max(red, blue))
}

func TestAIClientScoresWorsePictureLower(t *testing.T) {
	t.Parallel()
	client := fake.NewAIClient()
	original := imaging.Resize(generateBackground(t, client, ai.ImageRequest{StyleID: "reaction"}), 320, 0, imaging.Box)
	originalSum := gradeScoreSum(t, client, original)

	assert.Less(t, gradeScoreSum(t, client, imaging.Blur(original, 5)), originalSum)
	assert.Less(t, gradeScoreSum(t, client, imaging.AdjustContrast(original, -70)), originalSum)
	assert.Less(t, gradeScoreSum(t, client, imaging.Grayscale(original)), originalSum)
}

func TestAIClientReturnsCriteriaWithQueuedMean(t *testing.T) {
	t.Parallel()
	client, picture := fake.NewAIClient(), image.NewGray(image.Rect(0, 0, 16, 9))
	for overall := range ai.MaxScore + 1 {
		client.SetOverallScores(overall)

		assert.Equal(t, overall*len(ai.Criteria), gradeScoreSum(t, client, picture))
	}
}
