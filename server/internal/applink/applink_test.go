package applink_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/applink"
)

func TestBuildURLAddsParametersToPermittedURLs(t *testing.T) {
	t.Parallel()
	allowlist := applink.NewAllowlist("https://app.example.com")

	for returnURL, expected := range map[string]string{
		"thumbstamp://return":              "thumbstamp://return?code=a%26b",
		"thumbstamp:///return":             "thumbstamp:///return?code=a%26b",
		"thumbstamp://return?plan=pro":     "thumbstamp://return?code=a%26b&plan=pro",
		"thumbstamp://return?code=earlier": "thumbstamp://return?code=a%26b",
		"https://app.example.com/return":   "https://app.example.com/return?code=a%26b",
	} {
		actual, err := allowlist.BuildURL(returnURL, url.Values{"code": {"a&b"}})

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestValidateRejectsOtherURLs(t *testing.T) {
	t.Parallel()
	allowlist := applink.NewAllowlist("https://app.example.com")

	for _, returnURL := range []string{
		"",
		"/return",
		"//app.example.com",
		"http://app.example.com",
		"https://app.example.com.other.example",
		"https://app.example.com@other.example",
		"https://other.example/thumbstamp://return",
		"thumbstamp:return",
		"thumbstamp://return\r\nHeader: value",
		"thumbstamp://" + strings.Repeat("a", 500),
	} {
		assert.Error(t, allowlist.Validate(returnURL), returnURL)
	}
}

func TestPageKeepsMarkupInALinkAsText(t *testing.T) {
	page, err := applink.RenderPage(`thumbstamp://return#"><script>`)

	require.NoError(t, err)
	assert.NotContains(t, page.String(), "<script>")
}
