package job_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/fake"
)

// postGenerations sends requestCount requests at once, and counts their statuses.
func postGenerations(client *apitest.Client, requestCount int) map[int]int {
	return apitest.CountStatuses(requestCount, func(int) apitest.Response { return client.PostGeneration() })
}

// startWithRefusals returns a server whose model refuses, and a user who has had refusalCount refusals.
func startWithRefusals(t *testing.T, refusalCount int) (*apitest.Server, *apitest.Client) {
	t.Helper()
	server := apitest.Start(t)
	server.AI.SetMode(fake.AIModeRefusal)
	client := server.CreateUser(plan.Pro)
	for range refusalCount {
		client.PostGeneration().RequireStatus(http.StatusUnprocessableEntity)
	}
	return server, client
}

func TestThirtyFirstRequestInAMinuteIsRateLimited(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.AI.SetMode(fake.AIModeError)

	counts := postGenerations(server.CreateUser(plan.Pro), 40)

	assert.Equal(t, map[int]int{http.StatusBadGateway: 30, http.StatusTooManyRequests: 10}, counts)
}

func TestResentRequestsDoNotCountTowardTheRate(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)

	counts := postGenerations(client.WithIdempotencyKey("key"), 40)

	assert.Equal(t, map[int]int{http.StatusCreated: 40}, counts)
}

func TestRerunsOfAFailedRequestCountTowardTheRate(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.AI.SetMode(fake.AIModeError)
	client := server.CreateUser(plan.Starter).WithIdempotencyKey("key")
	for range 30 {
		client.PostGeneration().RequireStatus(http.StatusBadGateway)
	}

	client.PostGeneration().RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestThirtyRefusalsStopFurtherRequestsForADay(t *testing.T) {
	t.Parallel()
	server, client := startWithRefusals(t, 30)
	server.Clock.Advance(20 * time.Hour)

	response := client.PostGeneration()

	assert.Contains(t, response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited).Message, "refused_ai_requests")
	assert.InDelta(t, 4, response.GetRetryAfter().Hours(), 0.1)
}

func TestSimultaneousRefusalsCannotExceedTheDailyLimit(t *testing.T) {
	t.Parallel()
	server, client := startWithRefusals(t, 29)
	server.Clock.Advance(time.Minute)
	server.AI.SetDelay(100 * time.Millisecond)

	counts := postGenerations(client, 10)

	assert.Equal(t, map[int]int{http.StatusUnprocessableEntity: 1, http.StatusTooManyRequests: 9}, counts)
}
