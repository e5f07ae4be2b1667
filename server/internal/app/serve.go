package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"thumbstamp/server/internal/worker"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout allows the largest upload on a slow mobile network.
	transferTimeout = 3 * time.Minute
	idleTimeout     = 2 * time.Minute
)

// Serve answers requests on listener and runs the worker, as the role says. When ctx ends it stops accepting
// requests and lets the running requests and jobs finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	settings, logger := a.dependencies.Config, a.dependencies.Logger
	if settings.RunsWorker() {
		runningWorker, err := worker.Start(worker.Dependencies{
			Redis: a.redis, Jobs: a.Jobs, Account: a.Account, Tasks: a.ListScheduledTasks(),
			Concurrency: settings.WorkerConcurrency, Logger: logger,
		})
		if err != nil {
			return err
		}
		// The worker stops after the HTTP server, since waiting requests may have jobs in the queue.
		defer runningWorker.Stop()
	}

	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout + a.Jobs.GetMaxDuration(),
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String(), "role", settings.Role)

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	logger.InfoContext(ctx, "shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), a.Jobs.GetMaxDuration())
	defer cancel()
	return server.Shutdown(shutdownCtx)
}
