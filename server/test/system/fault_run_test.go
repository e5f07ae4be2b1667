package system_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/config"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/fake"
)

const (
	faultRunUserCount  = 50
	generationsPerUser = 20
	// maxSendCount bounds how often a client resends a request whose outcome it does not know.
	maxSendCount = 60
	// disruptionInterval is the number of finished generations between two disruptions.
	disruptionInterval = 50
	outageDuration     = time.Second
)

// faultRun drives generations through two API and two worker processes.
type faultRun struct {
	*deployment
	apis, workers []*process

	mutex        sync.Mutex
	statusCounts map[int]int
	receivedIDs  []uuid.UUID
}

// BenchmarkFaultRun makes 1,000 generations while a fifth of the model's replies are faulty and the processes and
// their connections fail, and then checks the quota and the storage. Run it with -benchtime=1x.
func BenchmarkFaultRun(b *testing.B) {
	for b.Loop() {
		run := startFaultRun(b)
		finished := run.startUsers()
		finishedCount, disruptionCount := 0, 0
		for range finished {
			if finishedCount++; finishedCount%disruptionInterval == 0 {
				run.disrupt(disruptionCount)
				disruptionCount++
			}
		}

		run.assertConsistency()
		b.ReportMetric(float64(disruptionCount), "disruptions")
		for status, count := range run.statusCounts {
			b.ReportMetric(float64(count), fmt.Sprintf("status-%d", status))
		}
	}
}

func startFaultRun(b *testing.B) *faultRun {
	site := newDeployment(b)
	site.environment["GENERATION_TIMEOUT"] = "10s"
	site.model.SetDelay(2 * time.Second)
	site.model.SetCyclicFaults(5,
		fake.NewAIErrorFault(http.StatusServiceUnavailable, "server_is_overloaded"),
		fake.NewAIErrorFault(http.StatusBadRequest, "moderation_blocked"),
		fake.NewAIRateLimitFault(1),
		fake.NewAIErrorFault(http.StatusTooManyRequests, "credit_balance_exhausted"),
		fake.NewAIDisconnectFault(),
		fake.NewAIReplyFault(http.StatusOK, `{"data":[{"b64_json":"AAAA"}]}`),
		fake.NewAITimeoutFault(),
	)
	return &faultRun{
		deployment: site, statusCounts: map[int]int{},
		apis:    []*process{site.startProcess(config.RoleAPI), site.startProcess(config.RoleAPI)},
		workers: []*process{site.startProcess(config.RoleWorker), site.startProcess(config.RoleWorker)},
	}
}

// startUsers returns a channel that receives one value for each finished generation, and closes after the last.
// It is unbuffered, so that the users cannot finish ahead of the disruptions.
func (r *faultRun) startUsers() <-chan struct{} {
	finished := make(chan struct{})
	var users sync.WaitGroup
	for userIndex := range faultRunUserCount {
		client := r.observer.CreateUser(plan.Creator)
		users.Go(func() {
			for range generationsPerUser {
				r.generate(client.WithIdempotencyKey(uuid.NewString()), userIndex)
				finished <- struct{}{}
			}
		})
	}
	go func() {
		users.Wait()
		close(finished)
	}()
	return finished
}

// generate resends the request, to each API process in turn, until the answer is a thumbnail or a stored failure.
func (r *faultRun) generate(client *apitest.Client, firstAPIIndex int) {
	for sendIndex := range maxSendCount {
		response := client.WithBaseURL(r.apis[(firstAPIIndex+sendIndex)%len(r.apis)].url).PostGeneration()
		var outcome struct {
			ID     uuid.UUID
			Status api.JobStatus
		}
		if json.Unmarshal(response.Body, &outcome) != nil || outcome.Status == "" {
			time.Sleep(outageDuration / 2)
			continue
		}
		r.mutex.Lock()
		defer r.mutex.Unlock()
		r.statusCounts[response.Status]++
		if outcome.Status == api.JobStatusReady {
			r.receivedIDs = append(r.receivedIDs, outcome.ID)
		}
		return
	}
	r.t.Errorf("a generation had no outcome after %d requests", maxSendCount)
}

func (r *faultRun) disrupt(disruptionIndex int) {
	apiProcess, worker := r.apis[disruptionIndex%len(r.apis)], r.workers[disruptionIndex%len(r.workers)]
	crash := func(target *process) {
		target.kill()
		target.start()
	}
	interrupt := func(connections *proxy) {
		connections.cut()
		time.Sleep(outageDuration)
		connections.restore()
	}
	disruptions := []func(){
		func() { crash(worker) },
		func() { interrupt(r.redisProxy) },
		func() { crash(apiProcess) },
		func() { interrupt(r.postgresProxy) },
		func() {
			apiProcess.stopGracefully()
			apiProcess.start()
		},
	}
	disruptions[disruptionIndex%len(disruptions)]()
}

func (r *faultRun) assertConsistency() {
	assert.Zero(r.t, r.countRows("thumbnails WHERE status = 'pending'"), "pending thumbnails")
	assert.Zero(r.t, r.countRows("reservations"), "reservations")
	assert.Zero(r.t, r.countRows(`users WHERE (SELECT coalesce(sum(used_count), 0) FROM usages WHERE user_id = users.id)
		<> (SELECT count(*) FROM thumbnails WHERE user_id = users.id AND status = 'ready')`), "users whose usage differs from their images")

	var readyIDs []uuid.UUID
	require.NoError(r.t, r.observer.DB.Table("thumbnails").Where("status = 'ready'").Pluck("id", &readyIDs).Error)
	assert.ElementsMatch(r.t, readyIDs, r.receivedIDs, "the charged thumbnails are those that clients received")

	var referencedKeys []string
	references := r.observer.DB.Raw("SELECT user_id || '/' || image_key FROM image_references WHERE image_key <> ''")
	require.NoError(r.t, references.Scan(&referencedKeys).Error)
	assert.Subset(r.t, r.observer.ListFiles(), referencedKeys, "every referenced file exists")
}
