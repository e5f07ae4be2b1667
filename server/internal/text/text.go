// Package text normalizes and validates the text that users type.
package text

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"thumbstamp/server/internal/apperror"
)

// Rule describes one text field.
type Rule struct {
	Field           string
	MaxLength       int // In code points, after normalization.
	IsRequired      bool
	KeepsLineBreaks bool
}

// Normalize returns value in NFC with its whitespace collapsed, or an error that names the field.
// A value without a visible character becomes "".
func (r Rule) Normalize(value string) (string, error) {
	if !utf8.ValidString(value) {
		return "", apperror.NewInvalidField(r.Field, "is not valid UTF-8")
	}
	for _, character := range value {
		if unicode.IsControl(character) && !unicode.IsSpace(character) {
			return "", apperror.NewInvalidField(r.Field, "contains control character %U", character)
		}
	}

	lines := []string{norm.NFC.String(value)}
	if r.KeepsLineBreaks {
		lines = strings.FieldsFunc(lines[0], isLineBreak)
	}
	lines = slices.DeleteFunc(lines, isBlank)
	for index, line := range lines {
		lines[index] = strings.Join(strings.Fields(line), " ")
	}
	normalized := strings.Join(lines, "\n")

	if normalized == "" && r.IsRequired {
		return "", apperror.NewInvalidField(r.Field, "is blank")
	}
	if length := utf8.RuneCountInString(normalized); length > r.MaxLength {
		return "", apperror.NewInvalidField(r.Field, "length %d exceeds limit %d", length, r.MaxLength)
	}
	return normalized, nil
}

// IsInvisible reports whether character is whitespace or has no width.
func IsInvisible(character rune) bool {
	return unicode.IsSpace(character) || IsZeroWidth(character)
}

// IsZeroWidth reports whether character is a format character, a variation selector or a filler.
func IsZeroWidth(character rune) bool {
	return unicode.In(character, unicode.Cf, unicode.Variation_Selector, unicode.Other_Default_Ignorable_Code_Point)
}

func isLineBreak(character rune) bool {
	return character == '\n' || character == '\r' || unicode.In(character, unicode.Zl, unicode.Zp)
}

func isBlank(line string) bool {
	return strings.TrimFunc(line, IsInvisible) == ""
}
