// Command dev is the development server: the real application with fake providers, seed accounts and /dev routes.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/app"
	"thumbstamp/server/internal/config"
	"thumbstamp/server/internal/imagestore"
	"thumbstamp/server/test/fake"
	"thumbstamp/server/test/localservice"
)

// defaultModelDelay is long enough to see the progress screen.
const defaultModelDelay = 1500 * time.Millisecond

type settings struct {
	Core             config.Config
	StorageDirectory string `env:"STORAGE_DIRECTORY" envDefault:".data/images"`
	SeedAccounts     bool   `env:"SEED_ACCOUNTS" envDefault:"true"`
}

func main() {
	logger := slog.New(slog.NewTextHandler(os.Stdout, nil))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop)
	if err := run(ctx, logger); err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, logger *slog.Logger) error {
	parsed, err := parseSettings()
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", fmt.Sprintf(":%d", parsed.Core.Port))
	if err != nil {
		return fmt.Errorf("%w; free the port or set PORT", err)
	}
	if err := localservice.CreateDatabase(ctx, parsed.Core.DatabaseURL); err != nil {
		return err
	}
	images, err := imagestore.NewDiskStore(parsed.StorageDirectory)
	if err != nil {
		return err
	}
	controls := &controls{ai: fake.NewAIClient(), mail: fake.NewMailSender(), aiMode: fake.AIModeOK}
	controls.ai.SetDelay(defaultModelDelay)
	aiClient, err := selectAIClient(controls.ai)
	if err != nil {
		return err
	}

	parsed.Core.PublicURL = fmt.Sprintf("http://127.0.0.1:%d", parsed.Core.Port)
	hosted := fake.NewHostedProviders(parsed.Core.PublicURL, time.Now)

	controls.app, err = app.New(ctx, app.Dependencies{
		Config: parsed.Core, Billing: hosted.Checkout.Config(), Social: hosted.SocialConfig(),
		ReturnURLPatterns: []string{"exp://*", "http://*"}, // Expo Go and the browser preview.
		AI:                aiClient, Mail: loggingMailSender{controls.mail, logger}, Images: images, Now: time.Now, Logger: logger,
	})
	if err != nil {
		return err
	}
	if parsed.SeedAccounts {
		if err := seedAccounts(ctx, controls.app); err != nil {
			return errors.Join(fmt.Errorf("seed accounts: %w", err), controls.app.Close())
		}
	}
	controls.app.Handler = controls.newRouter(hosted.WrapAPI(controls.app.Handler))
	return errors.Join(controls.app.Serve(ctx, listener), controls.app.Close())
}

// parseSettings reads the environment over defaults for local services.
func parseSettings() (settings, error) {
	environment := map[string]string{
		"DATABASE_URL":             localservice.GetDatabaseURL(),
		"DATABASE_MAX_CONNECTIONS": "5",
		"REDIS_URL":                localservice.GetRedisURL(),
		"REDIS_PREFIX":             "thumbstamp-dev",
		"SESSION_SECRET":           "development-only-session-secret-0123456789",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	return env.ParseAsWithOptions[settings](env.Options{Environment: environment})
}

// selectAIClient returns the real client if AI_BASE_URL is set.
func selectAIClient(fakeClient *fake.AIClient) (ai.Client, error) {
	if os.Getenv("AI_BASE_URL") == "" {
		return fakeClient, nil
	}
	aiConfig, err := env.ParseAs[ai.Config]()
	if err != nil {
		return nil, err
	}
	return ai.NewHTTPClient(aiConfig)
}

// loggingMailSender prints each code, since no email is sent.
type loggingMailSender struct {
	sender *fake.MailSender
	logger *slog.Logger
}

func (s loggingMailSender) SendSignInCode(ctx context.Context, email, code string) error {
	s.logger.InfoContext(ctx, "sign-in code", "email", email, "code", code)
	return s.sender.SendSignInCode(ctx, email, code)
}
