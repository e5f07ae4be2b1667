package system_test

import (
	"context"
	"fmt"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/config"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/fake"
	"thumbstamp/server/test/smtptest"
)

const modelAPIKey = "model-api-key-0123456789"

var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "thumbstamp-system-")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "server")
	build := exec.CommandContext(context.Background(), "go", "build", "-o", binaryPath, "thumbstamp/server/cmd/server")
	build.Env = append(os.Environ(), "CGO_ENABLED=0")
	if output, err := build.CombinedOutput(); err != nil {
		panic(fmt.Sprintf("build cmd/server: %v\n%s", err, output))
	}
	m.Run()
}

// deployment is the services and the environment that server processes share.
type deployment struct {
	// observer runs no jobs. It creates users and inspects the storage without passing through the proxies.
	observer      *apitest.Server
	model         *fake.AIProvider
	emails        <-chan smtptest.Envelope
	postgresProxy *proxy
	redisProxy    *proxy
	environment   map[string]string
	t             testing.TB
}

func newDeployment(t testing.TB) *deployment {
	observer := apitest.Start(t, apitest.WithRole(config.RoleAPI))
	model := fake.NewAIProvider(modelAPIKey)
	modelServer := httptest.NewServer(model)
	t.Cleanup(modelServer.Close)
	smtpConfig, emails := smtptest.Start(t)
	postgresProxy, databaseURL := startPostgresProxy(t, observer.Config.DatabaseURL)
	redisProxy, redisURL := startRedisProxy(t, observer.Config.RedisURL)

	return &deployment{
		t: t, observer: observer, model: model, emails: emails, postgresProxy: postgresProxy, redisProxy: redisProxy,
		environment: map[string]string{
			"DATABASE_URL": databaseURL, "REDIS_URL": redisURL, "REDIS_PREFIX": observer.Config.RedisPrefix,
			"SESSION_SECRET": observer.Config.SessionSecret, "STORAGE_DIRECTORY": observer.StorageDirectory,
			"AI_BASE_URL": modelServer.URL + "/v1", "AI_API_KEY": modelAPIKey,
			"AI_IMAGE_MODEL": "gpt-image-2.6-flare", "AI_VISION_MODEL": "vision-model",
			"SMTP_HOST": smtpConfig.Host, "SMTP_PORT": strconv.Itoa(smtpConfig.Port), "SMTP_TLS": smtpConfig.TLSMode,
			"SMTP_USERNAME": smtpConfig.Username, "SMTP_PASSWORD": smtpConfig.Password, "SMTP_FROM": smtpConfig.From,
		},
	}
}

func (d *deployment) createUser(planID plan.ID, server *process) *apitest.Client {
	return d.observer.CreateUser(planID).WithBaseURL(server.url)
}

func (d *deployment) countRows(query string) (rowCount int) {
	require.NoError(d.t, d.observer.DB.Raw("SELECT count(*) FROM "+query).Scan(&rowCount).Error)
	return rowCount
}
