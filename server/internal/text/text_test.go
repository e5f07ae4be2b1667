package text_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/text"
)

var titleRule = text.Rule{Field: "title", MaxLength: 100, IsRequired: true}

func TestNormalizeCleansTypedText(t *testing.T) {
	testCases := map[string]struct{ input, expected string }{
		"runs of whitespace": {"  My   first\tvlog\u00a0\r\n", "My first vlog"},
		"combining accent":   {"Cafe\u0301", "Café"},
		"joined emoji":       {"Ramen 👩🏽\u200d🍳", "Ramen 👩🏽\u200d🍳"},
		"markup":             {`Tips | <b>&"100%"</b>`, `Tips | <b>&"100%"</b>`},
		"100 emoji":          {strings.Repeat("🍜", 100), strings.Repeat("🍜", 100)},
		"100 after NFC":      {strings.Repeat("e\u0301", 100), strings.Repeat("é", 100)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual, err := titleRule.Normalize(testCase.input)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestNormalizeNamesTheFieldAndTheCause(t *testing.T) {
	testCases := map[string]struct{ input, expectedMessage string }{
		"spaces":         {"   ", "title: is blank"},
		"zero width":     {"\u200b\ufeff \u2060\u3164", "title: is blank"},
		"NUL":            {"a\x00b", "title: contains control character U+0000"},
		"invalid UTF-8":  {"a\xffb", "title: is not valid UTF-8"},
		"101 characters": {strings.Repeat("a", 101), "title: length 101 exceeds limit 100"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := titleRule.Normalize(testCase.input)

			assert.EqualError(t, err, testCase.expectedMessage)
		})
	}
}

func TestNormalizeKeepsLineBreaksAndDropsBlankLines(t *testing.T) {
	rule := text.Rule{Field: "headline", MaxLength: 100, KeepsLineBreaks: true}

	actual, err := rule.Normalize("My  first \r\n \n vlog\n")

	require.NoError(t, err)
	assert.Equal(t, "My first\nvlog", actual)
}
