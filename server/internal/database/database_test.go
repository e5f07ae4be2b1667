package database_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/database"
	"thumbstamp/server/test/apitest"
)

func TestProcessesThatStartTogetherMigrateOnce(t *testing.T) {
	t.Parallel()
	settings, _ := apitest.CreateStorage(t)
	var group sync.WaitGroup

	for range 3 {
		group.Go(func() { assert.NoError(t, database.Migrate(settings.DatabaseURL)) })
	}

	group.Wait()
}

func TestMalformedURLErrorHoldsNoPassword(t *testing.T) {
	err := database.Migrate("postgres://app:secret-password@127.0.0.1:port/app")

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "secret-password")
}
