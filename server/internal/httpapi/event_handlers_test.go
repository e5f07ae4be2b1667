package httpapi_test

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/config"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/fake"
)

func readEvent(t *testing.T, socket *websocket.Conn) api.JobEvent {
	var event api.JobEvent
	require.NoError(t, socket.ReadJSON(&event))
	return event
}

func TestSocketReportsTheStagesOfAJobInAnotherProcess(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter).WithIdempotencyKey("key")
	socket := client.WithBaseURL(server.StartPeer(apitest.WithRole(config.RoleAPI)).URL).SubscribeToEvents()

	generated := client.Generate(apitest.NewGenerateRequest())

	expected := api.JobEvent{Type: "generation", IdempotencyKey: "key", ResultID: generated.ID, Status: "pending", Stage: "generating"}
	assert.Equal(t, expected, readEvent(t, socket))
	expected.Stage = "rendering"
	assert.Equal(t, expected, readEvent(t, socket))
	expected.Status = "ready"
	assert.Equal(t, expected, readEvent(t, socket))
}

func TestSocketCarriesNoEventOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.AI.SetMode(fake.AIModeError)
	client := server.CreateUser(plan.Starter)
	socket := client.SubscribeToEvents()

	server.CreateUser(plan.Starter).WithIdempotencyKey("other").PostGeneration()
	client.WithIdempotencyKey("own").PostGeneration()

	assert.Equal(t, "own", readEvent(t, socket).IdempotencyKey)
}

func TestSocketWithAnInvalidTokenIsClosed(t *testing.T) {
	t.Parallel()

	_, _, err := apitest.Start(t).NewClient().DialEvents().ReadMessage()

	assert.True(t, websocket.IsCloseError(err, 4401), "error: %v", err)
}

func TestStoppingServerTellsTheSocketToReconnect(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	socket := server.CreateUser(plan.Starter).SubscribeToEvents()

	server.Stop()

	_, _, err := socket.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater), "error: %v", err)
}
