// Package apitest starts the application on its own PostgreSQL database and Redis prefix, and calls it over HTTP.
package apitest

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/app"
	"thumbstamp/server/internal/config"
	"thumbstamp/server/internal/imagestore"
	"thumbstamp/server/test/fake"
	"thumbstamp/server/test/localservice"
)

// waitTimeout is generous because the race detector slows rendering about tenfold.
const waitTimeout = 60 * time.Second

// Option changes the application's dependencies before it starts.
type Option func(dependencies *app.Dependencies)

// Server is a running application and its fakes.
type Server struct {
	*app.App
	URL              string
	AI               *fake.AIClient
	Mail             *fake.MailSender
	Hosted           *fake.HostedProviders
	Images           imagestore.Store
	Redis            *redis.Client
	Clock            *Clock
	Config           config.Config
	StorageDirectory string
	// Stop shuts the server down gracefully. The test's cleanup calls it too.
	Stop func()

	t            testing.TB
	dependencies app.Dependencies
}

// Start runs the API and the worker on an empty database until the test ends.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	directory := t.TempDir()
	images, err := imagestore.NewDiskStore(directory)
	require.NoError(t, err)
	server := Server{t: t, AI: fake.NewAIClient(), Mail: fake.NewMailSender(), Images: images, StorageDirectory: directory, Clock: &Clock{}}
	server.Config, server.Redis = CreateStorage(t)
	server.dependencies = app.Dependencies{
		Config: server.Config, AI: server.AI, Mail: server.Mail, Images: images, Now: server.Clock.Now,
		Logger: slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
	}
	return server.StartPeer(options...)
}

// StartPeer runs another application on the same storage, clock, AI and mail, as a second process would.
func (s *Server) StartPeer(options ...Option) *Server {
	s.t.Helper()
	listener, err := new(net.ListenConfig).Listen(s.t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	peer := *s
	peer.URL = "http://" + listener.Addr().String()
	peer.Hosted = fake.NewHostedProviders(peer.URL, s.Clock.Now)
	dependencies := s.dependencies
	dependencies.Config.PublicURL = peer.URL
	dependencies.Billing, dependencies.Social = peer.Hosted.Checkout.Config(), peer.Hosted.SocialConfig()
	for _, option := range options {
		option(&dependencies)
	}
	peer.App, err = app.New(s.t.Context(), dependencies)
	require.NoError(s.t, err)
	peer.Handler = peer.Hosted.WrapAPI(peer.Handler)

	ctx, cancel := context.WithCancel(context.Background())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- peer.Serve(ctx, listener) }()
	peer.Stop = sync.OnceFunc(func() {
		httpClient.CloseIdleConnections() // Shutdown waits five seconds for a connection that was never used.
		cancel()
		assert.NoError(s.t, <-serveErrors)
		assert.NoError(s.t, peer.Close())
	})
	s.t.Cleanup(peer.Stop)
	return &peer
}

// CreateStorage creates a database and a Redis prefix that last until the test ends, and returns their settings.
func CreateStorage(t testing.TB) (config.Config, *redis.Client) {
	t.Helper()
	name := "thumbstamp_test_" + strings.ToLower(rand.Text())
	databaseURL, err := localservice.BuildDatabaseURL(name)
	require.NoError(t, err)
	require.NoError(t, localservice.CreateDatabase(t.Context(), databaseURL))
	redisOptions, err := redis.ParseURL(localservice.GetRedisURL())
	require.NoError(t, err)
	redisClient := redis.NewClient(redisOptions)
	t.Cleanup(func() {
		assert.NoError(t, localservice.DropDatabase(context.Background(), databaseURL))
		assert.NoError(t, localservice.DeleteRedisKeys(context.Background(), redisClient, name))
		assert.NoError(t, redisClient.Close())
	})

	return config.Config{
		Role: config.RoleAll, SessionSecret: rand.Text() + rand.Text(),
		DatabaseURL: databaseURL, DatabaseMaxConnections: 3, RedisURL: localservice.GetRedisURL(), RedisPrefix: name,
		WorkerConcurrency: 16, GenerationTimeout: waitTimeout,
	}, redisClient
}

// WithTimeout sets the deadline of AI actions.
func WithTimeout(timeout time.Duration) Option {
	return func(dependencies *app.Dependencies) { dependencies.Config.GenerationTimeout = timeout }
}

// WithRole runs only the API or only the worker.
func WithRole(role config.Role) Option {
	return func(dependencies *app.Dependencies) { dependencies.Config.Role = role }
}

// ListFiles returns the store keys of every image file.
func (s *Server) ListFiles() []string {
	s.t.Helper()
	var keys []string
	for object, err := range s.Images.List(s.t.Context(), "") {
		require.NoError(s.t, err)
		keys = append(keys, object.Key)
	}
	return keys
}

// WaitUntil polls condition, and fails the test if it stays false.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	timeout, ticks := time.After(waitTimeout), time.Tick(10*time.Millisecond)
	for !condition() {
		select {
		case <-ticks:
		case <-timeout:
			require.FailNow(t, "timed out waiting until "+description)
		}
	}
}
