package brand_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/ratelimit"
	"thumbstamp/server/internal/render"
	"thumbstamp/server/test/apitest"
)

func getHeadlineSample(client *apitest.Client, colors, fonts string) apitest.Response {
	return client.Get("/headline-sample?" + url.Values{"colors": {colors}, "fonts": {fonts}}.Encode())
}

func TestStarterGetsTheRenderersHeadlineSample(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)
	expected, err := render.New(1).RenderHeadlineSample(t.Context(), []string{"#0B2230", "#FF9A4D"}, []string{"anton", "bangers"})
	require.NoError(t, err)

	assert.Equal(t, expected, getHeadlineSample(client, "#0B2230,#FF9A4D", "anton,bangers").Body)
}

func TestHeadlineSampleNeedsNoColorOrFont(t *testing.T) {
	t.Parallel()

	getHeadlineSample(apitest.Start(t).CreateUser(plan.Pro), "", "").RequireStatus(http.StatusOK)
}

func TestInvalidHeadlineSampleNamesItsParameter(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Pro)
	testCases := []struct{ colors, fonts, expectedField string }{
		{"orange", "", "colors"},
		{strings.Repeat("#000000,", 5) + "#000000", "", "colors"},
		{"", "noto-sans", "fonts"},
		{"", "anton,anton,anton", "fonts"},
	}

	for _, testCase := range testCases {
		body := getHeadlineSample(client, testCase.colors, testCase.fonts).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

		assert.Equal(t, &testCase.expectedField, body.Field)
	}
}

func TestHeadlineSampleIsRateLimited(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Pro)
	server.ExhaustRateLimit(client, ratelimit.PreviewsPerUser)

	getHeadlineSample(client, "", "").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
