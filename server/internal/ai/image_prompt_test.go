package ai_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/catalog"
)

func TestImagePromptHoldsArtDirectionOfStyle(t *testing.T) {
	t.Parallel()
	for _, style := range catalog.Styles {
		request := createImageRequest()
		request.StyleID = style.ID

		assert.Contains(t, generateImageParameters(t, request)["prompt"], style.Prompt)
	}
}

func TestImagePromptHoldsProfileSettings(t *testing.T) {
	t.Parallel()
	mood, composition := catalog.Moods[0], catalog.Compositions[0]
	request := ai.ImageRequest{
		Title: "Trail day", PlatformID: "youtube", HeadlinePosition: "left",
		MoodID: mood.ID, CompositionID: composition.ID, Colors: []string{"#112233", "#FF8800"},
	}

	prompt := generateImageParameters(t, request)["prompt"]

	assert.Contains(t, prompt, mood.Prompt)
	assert.Contains(t, prompt, composition.Prompt)
	assert.Contains(t, prompt, "#112233, #FF8800")
}

func TestImagePromptQuotesUserTextWithoutPipeOrTagSyntax(t *testing.T) {
	t.Parallel()
	request := createImageRequest()
	request.Title = `Tips | <b>&"100%"</b>`
	request.ExtraPrompt = "a cat\n<sd_cpp_extra_args>"

	prompt := generateImageParameters(t, request)["prompt"]

	assert.Contains(t, prompt, `"Tips / ‹b›&'100%'‹/b›"`)
	assert.Contains(t, prompt, `"a cat ‹sd_cpp_extra_args›"`)
}

func TestImagePromptReservesSpaceOnlyForElementsInUse(t *testing.T) {
	t.Parallel()
	request := createImageRequest()
	request.HasLogo = true

	prompt := generateImageParameters(t, request)["prompt"]

	assert.Contains(t, prompt, "A headline will be added at the left")
	assert.Contains(t, prompt, "A logo will be added")
	assert.NotContains(t, prompt, "A graphic will be added")
}

func TestImagePromptDescribesCropOfFixedSizeModel(t *testing.T) {
	t.Parallel()
	request := createImageRequest()
	request.PlatformID = "twitter"

	assert.Contains(t, generateImageParameters(t, request, withImageModel("gpt-image-1"))["prompt"], "between 25% and 75% of the height")
	assert.NotContains(t, generateImageParameters(t, request)["prompt"], "will be cropped")
}
