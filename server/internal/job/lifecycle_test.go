package job_test

import (
	"context"
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/config"
	"thumbstamp/server/internal/job"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/user"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/fake"
)

// abandonGeneration starts a generation and disconnects once it is stored, as an app that is killed does.
func abandonGeneration(t *testing.T, client *apitest.Client) {
	t.Helper()
	pendingCount := len(client.ListUnfinishedGenerations())
	ctx, disconnect := context.WithCancel(t.Context())
	responses := client.WithContext(ctx).StartGeneration()
	apitest.WaitUntil(t, "the job is stored", func() bool { return len(client.ListUnfinishedGenerations()) > pendingCount })
	disconnect()
	<-responses
}

func TestJobOutlivesItsRequest(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.WithRole(config.RoleAPI))
	client := server.CreateUser(plan.Starter)
	abandonGeneration(t, client)

	server.StartPeer(apitest.WithRole(config.RoleWorker))

	apitest.WaitUntil(t, "the thumbnail is in the gallery", func() bool { return len(client.ListThumbnails("").Items) == 1 })
	assert.Equal(t, 1, client.GetUsage().Generations.UsedCount)
}

func TestScheduleFailsAJobWhoseWorkerNeverAnswers(t *testing.T) {
	t.Parallel()
	model := apitest.NewBlockingAI()
	defer model.Release()
	server := apitest.Start(t, model.Install)
	client := server.CreateUser(plan.Starter)
	abandonGeneration(t, client)
	<-model.Started

	server.Clock.Advance(server.Config.GenerationTimeout)

	apitest.WaitUntil(t, "the job has failed", func() bool { return client.ListUnfinishedGenerations()[0].Status == api.JobStatusFailed })
	assertUnchargedFailure(t, server, client, api.ErrorCodeAiTimeout)
}

func TestExpiredReservationsDoNotBlockANewRequest(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.WithRole(config.RoleAPI))
	client := server.CreateUser(plan.Starter)
	abandonGeneration(t, client)
	abandonGeneration(t, client)
	client.PostGeneration().RequireStatus(http.StatusPaymentRequired)
	server.Clock.Advance(server.Config.GenerationTimeout)

	abandonGeneration(t, client)

	assert.Equal(t, api.JobStatusPending, client.ListUnfinishedGenerations()[0].Status)
}

func TestDeadlineStartsWhenTheUserLockIsHeld(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)
	var responses <-chan apitest.Response

	require.NoError(t, user.RunLocked(server.DB, client.User.ID, func(*gorm.DB, user.User) error {
		responses = client.StartGeneration()
		apitest.WaitUntil(t, "the request waits for the lock", func() bool {
			var waitingCount int64
			query := server.DB.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'")
			return query.Count(&waitingCount).Error == nil && waitingCount > 0
		})
		server.Clock.Advance(time.Hour)
		return nil
	}))

	(<-responses).RequireStatus(http.StatusCreated)
}

func TestPendingThumbnailCannotBeDeleted(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t, apitest.WithRole(config.RoleAPI)).CreateUser(plan.Starter)
	abandonGeneration(t, client)

	response := client.Delete("/thumbnails/" + client.ListUnfinishedGenerations()[0].ThumbnailID.String())

	response.RequireError(http.StatusConflict, api.ErrorCodeConflict)
}

func TestRequestCompletesWhenItsEventsAreLost(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.WithRole(config.RoleAPI))
	server.StartPeer(apitest.WithRole(config.RoleWorker))
	silentBroker, err := job.NewBroker(t.Context(), server.Redis, server.Config.RedisPrefix+":unused", slog.Default())
	require.NoError(t, err)
	defer silentBroker.Close()
	server.Jobs.Events = silentBroker

	server.CreateUser(plan.Starter).PostGeneration().RequireStatus(http.StatusCreated)
}

func TestGracefulStopFinishesARunningGeneration(t *testing.T) {
	t.Parallel()
	model := apitest.NewBlockingAI()
	defer model.Release()
	server := apitest.Start(t, model.Install)
	responses := server.CreateUser(plan.Starter).StartGeneration()
	<-model.Started

	go server.Stop()
	apitest.WaitUntil(t, "the listener is closed", func() bool { return server.NewClient().Get("/healthz").Status == 0 })
	model.Release()

	(<-responses).RequireStatus(http.StatusCreated)
}

func TestModelCallsHoldNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	model := apitest.NewBlockingAI()
	defer model.Release()
	server := apitest.Start(t, model.Install)
	server.AI.SetMode(fake.AIModeError)
	client := server.CreateUser(plan.Pro)

	for range server.Config.DatabaseMaxConnections + 1 {
		client.StartGeneration()
		<-model.Started
	}

	assert.Len(t, client.ListUnfinishedGenerations(), server.Config.DatabaseMaxConnections+1)
}

func TestDismissedFailureLeavesTheList(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.AI.SetMode(fake.AIModeError)
	client := server.CreateUser(plan.Starter)
	failure := client.PostGeneration().RequireError(http.StatusBadGateway, api.ErrorCodeAiUnavailable)

	client.Delete("/thumbnails/" + failure.ThumbnailID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, client.ListUnfinishedGenerations())
}

func TestUnfinishedListHoldsTheNewestHundred(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.AI.SetMode(fake.AIModeError)
	client := server.CreateUser(plan.Starter)
	newest := client.PostGeneration().RequireError(http.StatusBadGateway, api.ErrorCodeAiUnavailable)
	require.NoError(t, server.DB.Exec(`
		INSERT INTO jobs SELECT gen_random_uuid(), user_id, action, copy_number, request, payload, reservation_id, deadline,
			status, stage, error_code, created_at - interval '1 hour'
		FROM jobs, generate_series(1, 100) AS copy_number`).Error)

	unfinished := client.ListUnfinishedGenerations()

	require.Len(t, unfinished, 100)
	assert.Equal(t, *newest.ThumbnailID, unfinished[0].ThumbnailID)
}

func TestFailuresArePurgedAfterADay(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.AI.SetMode(fake.AIModeError)
	client := server.CreateUser(plan.Starter)
	oldFailure := client.PostGeneration().RequireError(http.StatusBadGateway, api.ErrorCodeAiUnavailable)
	server.Clock.Advance(24 * time.Hour)
	client.PostGeneration().RequireStatus(http.StatusBadGateway)

	for _, task := range server.ListScheduledTasks() {
		require.NoError(t, task.Run(t.Context()), task.Name)
	}

	assert.Len(t, client.ListUnfinishedGenerations(), 1)
	client.Get("/thumbnails/" + oldFailure.ThumbnailID.String()).RequireStatus(http.StatusNotFound)
}
