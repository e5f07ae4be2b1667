// Package app wires the server together. The production main, the dev main and the tests all start it through New.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/billing"
	"thumbstamp/server/internal/config"
	"thumbstamp/server/internal/database"
	"thumbstamp/server/internal/httpapi"
	"thumbstamp/server/internal/imagestore"
	"thumbstamp/server/internal/job"
	"thumbstamp/server/internal/mail"
	"thumbstamp/server/internal/social"
)

const readinessTimeout = 2 * time.Second

// Dependencies are the settings and the outside providers.
type Dependencies struct {
	Config  config.Config
	Billing billing.Config
	Social  social.Config
	// ReturnURLPatterns allows links into the app besides those of its own scheme.
	ReturnURLPatterns []string
	AI                ai.Client
	Mail              mail.Sender
	Images            imagestore.Store
	Now               func() time.Time
	Logger            *slog.Logger
}

// App is a connected server that is not yet serving.
type App struct {
	httpapi.Services
	DB      *gorm.DB
	Handler http.Handler

	dependencies Dependencies
	redis        *redis.Client
	events       *job.Broker
	closed       chan struct{}
}

// New connects to PostgreSQL and Redis, applies the migrations and builds the services. The caller must call Close.
func New(ctx context.Context, dependencies Dependencies) (*App, error) {
	if err := dependencies.Config.Validate(); err != nil {
		return nil, err
	}
	// PostgreSQL stores microseconds, and a response must equal a later read of the same row.
	clock := dependencies.Now
	dependencies.Now = func() time.Time { return clock().Truncate(time.Microsecond) }

	app := &App{dependencies: dependencies, closed: make(chan struct{})}
	if err := app.connect(ctx); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	if err := app.buildServices(); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	if err := app.buildHandler(); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Close ends the WebSockets and the connections to PostgreSQL and Redis.
func (a *App) Close() error {
	close(a.closed)
	var err error
	if a.events != nil {
		err = a.events.Close()
	}
	if a.redis != nil {
		err = errors.Join(err, a.redis.Close())
	}
	if a.DB != nil {
		err = errors.Join(err, database.Close(a.DB))
	}
	return err
}

func (a *App) connect(ctx context.Context) error {
	settings := a.dependencies.Config
	err := database.Migrate(settings.DatabaseURL)
	if err != nil {
		return err
	}
	if a.DB, err = database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections, a.dependencies.Now); err != nil {
		return err
	}

	options, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		// The parser's error quotes the URL, password included.
		return errors.New("REDIS_URL is not a valid redis://, rediss:// or unix:// URL")
	}
	options.ContextTimeoutEnabled = true
	a.redis = redis.NewClient(options)
	a.events, err = job.NewBroker(ctx, a.redis, settings.RedisPrefix+":events", a.dependencies.Logger)
	return err
}

func (a *App) buildHandler() (err error) {
	a.Handler, err = httpapi.NewRouter(httpapi.Dependencies{
		Services: a.Services, CheckReadiness: a.checkReadiness, Closed: a.closed,
		TrustedProxies: a.dependencies.Config.TrustedProxies, Now: a.dependencies.Now, Logger: a.dependencies.Logger,
	})
	if err != nil {
		return fmt.Errorf("build router: %w", err)
	}
	if !a.dependencies.Config.ServesAPI() {
		a.Handler = httpapi.RestrictToHealthChecks(a.Handler)
	}
	return nil
}

func (a *App) checkReadiness(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := a.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return apperror.Wrap(err, apperror.ServiceUnavailable, "PostgreSQL is unavailable")
	}
	if err := a.redis.Ping(ctx).Err(); err != nil {
		return apperror.Wrap(err, apperror.ServiceUnavailable, "Redis is unavailable")
	}
	if err := a.dependencies.Images.Ping(ctx); err != nil {
		return apperror.Wrap(err, apperror.ServiceUnavailable, "the image store is unavailable")
	}
	return nil
}
