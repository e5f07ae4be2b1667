package quota_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/quota"
	"thumbstamp/server/internal/user"
	"thumbstamp/server/test/apitest"
)

func TestGenerationAtQuotaMakesNoModelCall(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)
	client.PostGeneration().RequireStatus(http.StatusCreated)
	client.PostGeneration().RequireStatus(http.StatusCreated)

	client.PostGeneration().RequireError(http.StatusPaymentRequired, api.ErrorCodeQuotaExceeded)

	assert.Equal(t, 2, server.AI.ImageCallCount())
	assert.Empty(t, client.ListUnfinishedGenerations())
}

func TestLastGenerationGoesToOneOfFiveRequestsAcrossProcesses(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)
	client.PostGeneration().RequireStatus(http.StatusCreated)
	clients := []*apitest.Client{client, client.WithBaseURL(server.StartPeer().URL)}

	counts := apitest.CountStatuses(5, func(index int) apitest.Response { return clients[index%2].PostGeneration() })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusPaymentRequired: 4}, counts)
	assert.Equal(t, 2, server.AI.ImageCallCount())
}

func TestStarterUsageResetsWithTheCalendarMonth(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.Clock.Set(time.Date(2030, time.January, 31, 23, 0, 0, 0, time.UTC))
	client := server.CreateUser(plan.Starter)
	client.PostGeneration().RequireStatus(http.StatusCreated)

	server.Clock.Advance(time.Hour)

	usage := client.GetUsage()
	assert.Equal(t, api.UsageCounter{UsedCount: 0, Limit: 2}, usage.Generations)
	assert.Equal(t, time.Date(2030, time.March, 1, 0, 0, 0, 0, time.UTC), usage.PeriodEnd)
}

func TestPaidUsageLastsUntilBillingStartsANewCycle(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Creator)
	client.PostGeneration().RequireStatus(http.StatusCreated)

	server.Clock.Advance(40 * 24 * time.Hour)
	countBeforeRenewal := client.GetUsage().Generations.UsedCount
	server.SetPlan(client, plan.Creator)

	assert.Equal(t, 1, countBeforeRenewal)
	assert.Zero(t, client.GetUsage().Generations.UsedCount)
}

func TestJobIsChargedToThePeriodOfItsReservation(t *testing.T) {
	t.Parallel()
	model := apitest.NewBlockingAI()
	defer model.Release()
	server := apitest.Start(t, model.Install, apitest.WithTimeout(time.Hour))
	january := time.Date(2030, time.January, 31, 23, 50, 0, 0, time.UTC)
	server.Clock.Set(january)
	client := server.CreateUser(plan.Starter)
	responses := client.StartGeneration()
	<-model.Started

	server.Clock.Advance(20 * time.Minute)
	model.Release()

	(<-responses).RequireStatus(http.StatusCreated)
	assert.Zero(t, client.GetUsage().Generations.UsedCount)
	server.Clock.Set(january)
	assert.Equal(t, 1, client.GetUsage().Generations.UsedCount)
}

func TestDeletingAThumbnailReturnsNoQuota(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)
	generated := client.Generate(apitest.NewGenerateRequest())

	client.Delete("/thumbnails/" + generated.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, client.GetUsage().Generations.UsedCount)
}

func TestUsageEqualsCommitsAndNeverExceedsTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	now := time.Now()
	limit := plan.Get(plan.Starter).Limits[plan.Grading]

	rapid.Check(t, func(t *rapid.T) {
		tx := server.DB.Begin()
		defer tx.Rollback()
		account, err := user.FindOrCreate(tx, "property@example.com", now)
		require.NoError(t, err)
		var issuedIDs []uuid.UUID
		liveIDs, commitCount := map[uuid.UUID]bool{}, 0
		drawIssuedID := func(t *rapid.T) uuid.UUID {
			return rapid.SampledFrom(append(issuedIDs, uuid.Nil)).Draw(t, "reservationID")
		}

		t.Repeat(map[string]func(*rapid.T){
			"reserve": func(t *rapid.T) {
				reservation, err := quota.Reserve(tx, account, plan.Grading, now, now.Add(time.Minute))
				require.Equal(t, commitCount+len(liveIDs) < limit, err == nil)
				if err == nil {
					issuedIDs, liveIDs[reservation.ID] = append(issuedIDs, reservation.ID), true
				}
			},
			"commit": func(t *rapid.T) {
				id := drawIssuedID(t)
				require.Equal(t, liveIDs[id], quota.Commit(tx, id, now) == nil)
				if liveIDs[id] {
					commitCount++
				}
				delete(liveIDs, id)
			},
			"commit after expiry": func(t *rapid.T) {
				require.ErrorIs(t, quota.Commit(tx, drawIssuedID(t), now.Add(time.Hour)), quota.ErrReservationLost)
			},
			"release": func(t *rapid.T) {
				id := drawIssuedID(t)
				require.Equal(t, liveIDs[id], quota.Release(tx, id) == nil)
				delete(liveIDs, id)
			},
		})

		usage, err := (&quota.Service{DB: tx, Now: time.Now}).GetUsage(t.Context(), account)
		require.NoError(t, err)
		assert.Equal(t, commitCount, usage.UsedCounts[plan.Grading])
	})
}
