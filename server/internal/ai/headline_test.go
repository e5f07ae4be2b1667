package ai_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/test/fake"
)

const longTitle = "Seven days in the Alps with nothing but a tent"

func TestShortenTitleReturnsHeadlineOfModel(t *testing.T) {
	t.Parallel()
	client, _ := startClient(t)

	headline, err := client.ShortenTitle(t.Context(), longTitle)

	require.NoError(t, err)
	assert.Equal(t, "Seven days in the Alps", headline)
}

func TestShortenTitleRejectsUnusableHeadline(t *testing.T) {
	t.Parallel()
	for _, headline := range []string{" ", "one two three four five six", "Extraordinarily uncomfortable mountaineering misadventures"} {
		client, provider := startClient(t)
		provider.QueueFaults(fake.NewAIChatFault("stop", `{"headline":"`+headline+`"}`))

		_, err := client.ShortenTitle(t.Context(), longTitle)

		require.ErrorIs(t, err, ai.ErrUnavailable, headline)
	}
}
