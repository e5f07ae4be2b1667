package httpapi

// omitZero returns nil for the zero value, which leaves an optional field out of a response.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// dereference returns the zero value for an absent optional field.
func dereference[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

// convertAll maps items. The result is never nil, so it encodes as a JSON array.
func convertAll[Input, Output any](items []Input, convert func(Input) Output) []Output {
	converted := make([]Output, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
