// Package catalog defines the fixed choices of the product: platforms, styles, fonts, moods and compositions.
package catalog

import "slices"

func findEntry[T any](entries []T, matches func(T) bool) (T, bool) {
	index := slices.IndexFunc(entries, matches)
	if index < 0 {
		var zero T
		return zero, false
	}
	return entries[index], true
}
