package media_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
)

func putFile(t *testing.T, server *apitest.Server, key string) string {
	require.NoError(t, server.Images.Put(t.Context(), key, []byte("data")))
	return key
}

func putOrphan(t *testing.T, server *apitest.Server, userID uuid.UUID) string {
	return putFile(t, server, userID.String()+"/"+uuid.NewString()+".jpg")
}

func removeOrphansAfter(t *testing.T, server *apitest.Server, age time.Duration) {
	require.NoError(t, server.Media.RemoveOrphans(t.Context(), server.DB, time.Now().Add(age)))
}

func TestSweepRemovesOnlyUnreferencedFiles(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Pro)
	client.CreateElement(api.ElementKindLogo, true)
	client.Generate(apitest.NewGenerateRequest())
	server.CreateUser(plan.Starter).UploadBlank("youtube")
	referencedKeys := server.ListFiles()
	putOrphan(t, server, client.User.ID)
	putOrphan(t, server, uuid.New())

	removeOrphansAfter(t, server, 2*time.Hour)

	assert.Equal(t, referencedKeys, server.ListFiles())
}

func TestSweepKeepsAFileWhoseRowMayBeUncommitted(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	key := putOrphan(t, server, uuid.New())

	removeOrphansAfter(t, server, time.Minute)

	assert.Equal(t, []string{key}, server.ListFiles())
}

func TestSweepKeepsAFileThatTheServerDidNotWrite(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	key := putFile(t, server, uuid.NewString()+"/notes.jpg")

	removeOrphansAfter(t, server, 2*time.Hour)

	assert.Equal(t, []string{key}, server.ListFiles())
}
