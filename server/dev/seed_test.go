package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/test/apitest"
)

func TestSeedAccounts(t *testing.T) {
	server := apitest.Start(t)
	require.NoError(t, seedAccounts(t.Context(), server.App))
	account, err := findOrCreateUser(server.DB, "pro@example.com")
	require.NoError(t, err)
	token, err := server.Auth.CreateSession(t.Context(), account.ID)
	require.NoError(t, err)
	signIn := func(t *testing.T) *apitest.Client {
		client := apitest.NewClient(t, server.URL)
		client.Token = token
		return client
	}

	t.Run("adds nothing on a second run", func(t *testing.T) {
		expectedFiles := server.ListFiles()

		require.NoError(t, seedAccounts(t.Context(), server.App))

		assert.Equal(t, expectedFiles, server.ListFiles())
	})

	t.Run("gives Pro improving grades on every platform", func(t *testing.T) {
		report := apitest.Decode[api.Analytics](signIn(t).Get("/analytics"), http.StatusOK)

		assert.Len(t, report.AdvancedMetrics.Platforms, 5)
		assert.Greater(t, report.Trend[len(report.Trend)-1].Overall, report.Trend[0].Overall)
	})

	t.Run("stores backgrounds that can be redrawn", func(t *testing.T) {
		client := signIn(t)
		original := client.ListThumbnails("platform=twitter").Items[0]
		require.NotEmpty(t, original.ElementIds)

		response := client.Post("/thumbnails/"+original.ID.String()+"/versions", api.VersionRequest{Headline: original.Headline})

		version := apitest.Decode[api.Thumbnail](response, http.StatusCreated)
		assert.Equal(t, client.Get("/images/"+original.ImageKey).Body, client.Get("/images/"+version.ImageKey).Body)
	})
}
