// Command server is the production server. docs/deployment.md lists its environment variables.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/app"
	"thumbstamp/server/internal/billing"
	"thumbstamp/server/internal/config"
	"thumbstamp/server/internal/imagestore"
	"thumbstamp/server/internal/mail"
	"thumbstamp/server/internal/social"
)

// defaultMemoryLimit makes the garbage collector keep the process under 1 GiB while it decodes the largest uploads.
const defaultMemoryLimit = 850 << 20

type settings struct {
	Core    config.Config
	AI      ai.Config
	Mail    mail.Config
	Images  imagestore.Config
	Billing billing.Config
	Social  social.Config
}

// redisLogger sends go-redis's messages to the structured log.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.WarnContext(ctx, "redis", "detail", fmt.Sprintf(format, arguments...))
}

func main() {
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimit)
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	slog.SetDefault(logger)
	redis.SetLogger(redisLogger{logger})

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restoring the default handlers lets a second signal end the process at once.
	context.AfterFunc(ctx, stop)
	if err := run(ctx, logger); err != nil {
		logger.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, logger *slog.Logger) error {
	parsed, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	aiClient, aiErr := ai.NewHTTPClient(parsed.AI)
	mailSender, mailErr := mail.NewSMTPSender(parsed.Mail)
	images, imagesErr := imagestore.New(ctx, parsed.Images)
	if err := errors.Join(aiErr, mailErr, imagesErr); err != nil {
		return err
	}

	application, err := app.New(ctx, app.Dependencies{
		Config: parsed.Core, Billing: parsed.Billing, Social: parsed.Social,
		AI: aiClient, Mail: mailSender, Images: images, Now: time.Now, Logger: logger,
	})
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", fmt.Sprintf(":%d", parsed.Core.Port))
	if err == nil {
		err = application.Serve(ctx, listener)
	}
	return errors.Join(err, application.Close())
}
