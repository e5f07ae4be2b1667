package system_test

import (
	"encoding/json"
	"image"
	"maps"
	"net/http"
	"os/exec"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/config"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/user"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/fake"
)

var codePattern = regexp.MustCompile(`Subject: (\d{6})`)

func signInByEmail(t *testing.T, site *deployment, server *process) (client *apitest.Client, code string) {
	client = apitest.NewClient(t, server.url)
	client.Post("/auth/code", api.SendSignInCodeJSONBody{Email: "ana@example.com"}).RequireStatus(http.StatusNoContent)
	code = string(codePattern.FindSubmatch((<-site.emails).Data)[1])
	response := client.Post("/auth/verify", api.VerifySignInCodeJSONBody{Email: "ana@example.com", Code: code})
	client.Token = apitest.Decode[api.Session](response, http.StatusOK).Token
	return client, code
}

// startSlowGeneration returns once the model is working on the request.
func startSlowGeneration(t *testing.T, site *deployment, client *apitest.Client) <-chan apitest.Response {
	site.model.SetDelay(time.Second)
	responses := client.StartGeneration()
	apitest.WaitUntil(t, "the model is called", func() bool { return site.model.RequestCount() > 0 })
	return responses
}

func TestMissingSettingStopsTheStartAndIsNamed(t *testing.T) {
	t.Parallel()
	site := newDeployment(t)

	for _, variable := range []string{"DATABASE_URL", "REDIS_URL", "SESSION_SECRET", "SMTP_HOST", "AI_BASE_URL", "STORAGE_DIRECTORY"} {
		environment := maps.Clone(site.environment)
		delete(environment, variable)
		command := exec.CommandContext(t.Context(), binaryPath)
		command.Env = formatEnvironment(environment)

		output, err := command.CombinedOutput()

		require.Error(t, err)
		assert.Contains(t, string(output), variable)
	}
}

func TestUserSignsInGeneratesAndGradesThroughTheRealClients(t *testing.T) {
	t.Parallel()
	site := newDeployment(t)
	client, _ := signInByEmail(t, site, site.startProcess(config.RoleAll))

	generated := client.Generate(apitest.NewGenerateRequest())
	grade := client.CreateGrade(generated)

	assert.Equal(t, image.Pt(1280, 720), client.GetImage(generated.ImageKey).Bounds().Size())
	assert.Equal(t, []api.Grade{grade}, client.GetDetail(generated).Grades)
}

func TestLogHoldsNoCodeTokenOrKey(t *testing.T) {
	t.Parallel()
	site := newDeployment(t)
	server := site.startProcess(config.RoleAll)
	client, code := signInByEmail(t, site, server)
	site.model.QueueFaults(fake.NewAIReplyFault(http.StatusUnauthorized, "Incorrect API key provided: "+modelAPIKey))
	client.PostGeneration().RequireStatus(http.StatusBadGateway)
	client.Get("/auth/social/callback?state=unknown&code=provider-code")

	server.stopGracefully()

	for _, secret := range []string{client.Token, modelAPIKey, "provider-code", "ana@example.com"} {
		assert.NotContains(t, server.readLog(), secret)
	}
	assert.NotRegexp(t, `[^.\w]`+code+`\b`, server.readLog())
}

func TestEachJobLogsItsQueueWaitModelLatencyAndOutcome(t *testing.T) {
	t.Parallel()
	site := newDeployment(t)
	server := site.startProcess(config.RoleAll)
	site.createUser(plan.Starter, server).PostGeneration().RequireStatus(http.StatusCreated)

	server.stopGracefully()

	assert.Regexp(t, `"msg":"job",.*"outcome":"ready","queue_wait_ms":\d+,"model_latency_ms":\d+`, server.readLog())
}

func TestProviderFaultsAreUncharged(t *testing.T) {
	t.Parallel()
	site := newDeployment(t)
	client := site.createUser(plan.Starter, site.startProcess(config.RoleAll))
	testCases := map[string]struct {
		fault          http.HandlerFunc
		expectedStatus int
	}{
		"refusal":           {fake.NewAIErrorFault(http.StatusBadRequest, "moderation_blocked"), http.StatusUnprocessableEntity},
		"rate limit":        {fake.NewAIRateLimitFault(0), http.StatusBadGateway},
		"overload":          {fake.NewAIErrorFault(http.StatusServiceUnavailable, "server_is_overloaded"), http.StatusBadGateway},
		"bad key":           {fake.NewAIErrorFault(http.StatusUnauthorized, "invalid_api_key"), http.StatusBadGateway},
		"exhausted billing": {fake.NewAIErrorFault(http.StatusTooManyRequests, "credit_balance_exhausted"), http.StatusBadGateway},
		"empty reply":       {fake.NewAIReplyFault(http.StatusOK, `{"data":[]}`), http.StatusBadGateway},
		"corrupt image":     {fake.NewAIReplyFault(http.StatusOK, `{"data":[{"b64_json":"AAAA"}]}`), http.StatusBadGateway},
	}

	for name, testCase := range testCases {
		site.model.SetCyclicFaults(1, testCase.fault)

		assert.Equal(t, testCase.expectedStatus, client.PostGeneration().Status, name)
	}
	assert.Zero(t, client.GetUsage().Generations.UsedCount)
}

func TestKilledWorkersJobTimesOutUncharged(t *testing.T) {
	t.Parallel()
	site := newDeployment(t)
	site.environment["GENERATION_TIMEOUT"] = "3s"
	worker := site.startProcess(config.RoleWorker)
	client := site.createUser(plan.Starter, site.startProcess(config.RoleAPI))
	site.model.QueueFaults(fake.NewAITimeoutFault())
	responses := startSlowGeneration(t, site, client)

	worker.kill()

	(<-responses).RequireError(http.StatusGatewayTimeout, api.ErrorCodeAiTimeout)
	assert.Zero(t, client.GetUsage().Generations.UsedCount)
}

func TestTerminatedWorkerFinishesItsJob(t *testing.T) {
	t.Parallel()
	site := newDeployment(t)
	worker := site.startProcess(config.RoleWorker)
	responses := startSlowGeneration(t, site, site.createUser(plan.Starter, site.startProcess(config.RoleAPI)))

	worker.stopGracefully()

	(<-responses).RequireStatus(http.StatusCreated)
}

func TestRunningGenerationSurvivesARedisOutage(t *testing.T) {
	t.Parallel()
	site := newDeployment(t)
	responses := startSlowGeneration(t, site, site.createUser(plan.Starter, site.startProcess(config.RoleAll)))

	site.redisProxy.cut()

	(<-responses).RequireStatus(http.StatusCreated)
}

func TestRunningGenerationSurvivesDroppedDatabaseConnections(t *testing.T) {
	t.Parallel()
	site := newDeployment(t)
	responses := startSlowGeneration(t, site, site.createUser(plan.Starter, site.startProcess(config.RoleAll)))

	site.postgresProxy.cut()
	site.postgresProxy.restore()

	(<-responses).RequireStatus(http.StatusCreated)
}

func TestRequestDuringARedisOutageIsRefusedUncharged(t *testing.T) {
	t.Parallel()
	site := newDeployment(t)
	client := site.createUser(plan.Starter, site.startProcess(config.RoleAll))

	site.redisProxy.cut()

	client.PostGeneration().RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	assert.Zero(t, client.GetUsage().Generations.UsedCount)
}

func TestRequestDuringARedisOutageStartsNoTransaction(t *testing.T) {
	t.Parallel()
	site := newDeployment(t)
	client := site.createUser(plan.Starter, site.startProcess(config.RoleAPI))
	tx := site.observer.DB.Begin()
	defer tx.Rollback()
	_, err := user.Lock(tx, client.User.ID)
	require.NoError(t, err)

	site.redisProxy.cut()

	// A transaction would wait for the lock, and time out as an internal error.
	client.PostGeneration().RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestLogIsJSONWhenRedisIsUnreachable(t *testing.T) {
	t.Parallel()
	site := newDeployment(t)
	server := site.startProcess(config.RoleAll)

	site.redisProxy.stop()

	apitest.WaitUntil(t, "the client logs the outage", func() bool { return strings.Contains(server.readLog(), "failed to dial") })
	server.kill()
	for line := range strings.Lines(server.readLog()) {
		assert.True(t, json.Valid([]byte(line)), line)
	}
}
