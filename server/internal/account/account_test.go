package account_test

import (
	"context"
	"image/color"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/app"
	"thumbstamp/server/internal/config"
	"thumbstamp/server/internal/imagestore"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/fake"
)

func deleteAccount(client *apitest.Client) {
	client.Delete("/account").RequireStatus(http.StatusNoContent)
}

// createUserWithEveryRecord returns a user who has used every feature that stores something.
func createUserWithEveryRecord(t *testing.T, server *apitest.Server) *apitest.Client {
	t.Helper()
	client := server.CreateUser(plan.Starter)
	client.Subscribe(plan.Pro)
	client.SignInSocially("apple", client.User.Email).RequireStatus(http.StatusOK)
	client.Post("/auth/code", map[string]any{"email": client.User.Email}).RequireStatus(http.StatusNoContent)
	client.CreateProfile()
	client.CreateElement(api.ElementKindLogo, true)
	client.Generate(apitest.NewGenerateRequest())
	client.CreateComparison(client.UploadColor(color.White), client.UploadColor(color.Black))
	server.AI.SetMode(fake.AIModeRefusal)
	client.PostGeneration().RequireStatus(http.StatusUnprocessableEntity)
	return client
}

func TestErasureLeavesNoRowFileOrRedisKey(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := createUserWithEveryRecord(t, server)
	// A table that this user does not fill would be missing from the proof.
	transientTables := []string{"reservations", "account_erasures"}
	require.ElementsMatch(t, listTables(t, server), append(listNonEmptyTables(t, server), transientTables...))
	require.Regexp(t, `table .*file .*redis `, strings.Join(listReferences(t, server, client.User), " "))

	deleteAccount(client)
	require.NoError(t, runFinalErasure(t, server))

	assert.Empty(t, listReferences(t, server, client.User))
	assert.Empty(t, listNonEmptyTables(t, server))
}

func TestDeletionEndsEverySessionAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.WithRole(config.RoleAPI))
	client, secondDevice := server.CreateUser(plan.Starter), server.NewClient()
	secondDevice.Token = apitest.Decode[api.Session](client.SignInSocially("google", client.User.Email), http.StatusOK).Token

	deleteAccount(client)

	client.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	secondDevice.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestErasureStartsWithoutWaitingForTheSchedule(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)
	client.Subscribe(plan.Pro)
	client.UploadColor(color.White)

	deleteAccount(client)

	apitest.WaitUntil(t, "the queue has processed a task", func() bool { return len(listRedisKeys(t, server, "}:processed")) > 0 })
	assert.Empty(t, server.Hosted.Checkout.ListSubscriptions())
	assert.Empty(t, server.ListFiles())
}

func TestErasureKeepsOtherUsersData(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.WithRole(config.RoleAPI))
	client, otherClient := server.CreateUser(plan.Starter), server.CreateUser(plan.Starter)
	otherClient.Subscribe(plan.Pro)
	otherClient.UploadColor(color.White)
	expected := listReferences(t, server, otherClient.User)

	deleteAccount(client)
	require.NoError(t, server.Account.ErasePending(t.Context()))

	assert.ElementsMatch(t, expected, listReferences(t, server, otherClient.User))
	assert.Len(t, server.Hosted.Checkout.ListSubscriptions(), 1)
}

func TestErasureExpiresAnOpenCheckout(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.WithRole(config.RoleAPI))
	client := server.CreateUser(plan.Starter)
	pageURL := client.CreateCheckout(plan.Pro)

	deleteAccount(client)
	require.NoError(t, server.Account.ErasePending(t.Context()))

	client.SubmitAction(pageURL, "pay").RequireStatus(http.StatusGone)
}

func TestErasureCancelsTheSubscriptionAfterAProviderOutage(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.WithRole(config.RoleAPI))
	client := server.CreateUser(plan.Starter)
	client.Subscribe(plan.Pro)
	client.UploadColor(color.White)
	server.Hosted.Checkout.SetUnavailable(true)
	deleteAccount(client)
	require.Error(t, runFinalErasure(t, server))
	require.Equal(t, []string{"table account_erasures"}, listReferences(t, server, client.User))

	server.Hosted.Checkout.SetUnavailable(false)
	require.NoError(t, server.Account.ErasePending(t.Context()))

	assert.Empty(t, server.Hosted.Checkout.ListSubscriptions())
	assert.Zero(t, server.Hosted.Checkout.CountCustomers())
	assert.Empty(t, listReferences(t, server, client.User))
}

func TestErasureRevokesTheAppleGrantAfterAProviderOutage(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.WithRole(config.RoleAPI))
	client := server.CreateUser(plan.Starter)
	client.SignInSocially("apple", client.User.Email).RequireStatus(http.StatusOK)
	server.Hosted.Apple.SetUnavailablePath("/")
	deleteAccount(client)
	require.Error(t, runFinalErasure(t, server))

	server.Hosted.Apple.SetUnavailablePath("")
	require.NoError(t, server.Account.ErasePending(t.Context()))

	assert.Zero(t, server.Hosted.Apple.CountRefreshTokens())
}

func TestSigningUpAgainDuringTheErasureCreatesASeparateAccount(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.WithRole(config.RoleAPI))
	client := server.CreateUser(plan.Pro)
	deleteAccount(client)
	client.Post("/auth/code", map[string]any{"email": client.User.Email}).RequireStatus(http.StatusNoContent)
	require.NoError(t, server.Account.ErasePending(t.Context()))

	response := client.Post("/auth/verify", map[string]any{"email": client.User.Email, "code": server.Mail.LastCode(client.User.Email)})

	actual := apitest.Decode[api.Session](response, http.StatusOK).User
	assert.NotEqual(t, client.User.ID, actual.ID)
	assert.EqualValues(t, plan.Starter, actual.Plan)
}

// delayedStore holds writes until released, and ignores deletions as if the worker then crashed.
type delayedStore struct {
	imagestore.Store
	isWriting atomic.Bool
	released  chan struct{}
}

func (s *delayedStore) Put(ctx context.Context, key string, data []byte) error {
	s.isWriting.Store(true)
	<-s.released
	return s.Store.Put(ctx, key, data)
}

func (s *delayedStore) Delete(context.Context, string) error { return nil }

func (s *delayedStore) DeletePrefix(context.Context, string) error { return nil }

func TestErasureRemovesFilesThatARunningJobWritesLater(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.WithRole(config.RoleAPI))
	store := &delayedStore{Store: server.Images, released: make(chan struct{})}
	worker := server.StartPeer(apitest.WithRole(config.RoleWorker), func(dependencies *app.Dependencies) { dependencies.Images = store })
	client := server.CreateUser(plan.Starter)
	responses := make(chan apitest.Response, 1)
	go func() { responses <- client.PostGeneration() }()
	apitest.WaitUntil(t, "the job is writing its files", store.isWriting.Load)

	deleteAccount(client)
	firstPassError := server.Account.ErasePending(t.Context())
	close(store.released)
	worker.Stop()
	require.NoError(t, firstPassError)
	(<-responses).RequireError(http.StatusNotFound, "not_found")
	require.NotEmpty(t, server.ListFiles())
	require.NoError(t, runFinalErasure(t, server))

	assert.Empty(t, listReferences(t, server, client.User))
}
