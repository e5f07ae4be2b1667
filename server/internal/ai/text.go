package ai

import (
	"strings"
	"unicode"
)

// syntaxReplacer removes the characters that some servers interpret: a pipe starts a negative
// prompt, a tag overrides generation parameters, and a double quote would end the quoted value.
var syntaxReplacer = strings.NewReplacer("|", "/", "<", "‹", ">", "›", `"`, "'")

// quoteUserText returns text as one quoted line that a prompt can hold as data.
func quoteUserText(text string) string {
	return `"` + syntaxReplacer.Replace(collapseWhitespace(text)) + `"`
}

// collapseWhitespace trims text and turns each run of spaces or control characters into one space.
func collapseWhitespace(text string) string {
	return strings.Join(strings.FieldsFunc(text, func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) }), " ")
}
