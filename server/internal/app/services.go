package app

import (
	"context"
	"runtime"

	"github.com/hibiken/asynq"

	"thumbstamp/server/internal/auth"
	"thumbstamp/server/internal/brand"
	"thumbstamp/server/internal/job"
	"thumbstamp/server/internal/media"
	"thumbstamp/server/internal/quota"
	"thumbstamp/server/internal/ratelimit"
	"thumbstamp/server/internal/render"
	"thumbstamp/server/internal/thumbnail"
	"thumbstamp/server/internal/worker"
)

func (a *App) buildServices() error {
	settings, now, logger := a.dependencies.Config, a.dependencies.Now, a.dependencies.Logger
	limiter := ratelimit.New(a.redis, settings.RedisPrefix)
	renderer := render.New(runtime.GOMAXPROCS(0))

	a.Media = media.NewService(a.dependencies.Images, logger)
	a.Quota = &quota.Service{DB: a.DB, Now: now}
	a.Auth = auth.NewService(auth.Dependencies{
		DB: a.DB, Mail: a.dependencies.Mail, Limiter: limiter, Secret: []byte(settings.SessionSecret), Now: now,
	})
	a.Jobs = job.NewRunner(job.Dependencies{
		DB: a.DB, Queue: asynq.NewClientFromRedisClient(a.redis), QueueName: settings.RedisPrefix, Events: a.events,
		Limiter: limiter, Timeout: settings.GenerationTimeout, Now: now, Logger: logger,
	})
	a.Brand = brand.NewService(brand.Dependencies{DB: a.DB, Media: a.Media, Renderer: renderer, Limiter: limiter})
	a.Thumbnails = thumbnail.NewService(thumbnail.Dependencies{
		DB: a.DB, Jobs: a.Jobs, AI: a.dependencies.AI, Renderer: renderer, Media: a.Media, Limiter: limiter, Now: now,
	})
	return nil
}

// ListScheduledTasks returns the maintenance that worker processes run.
func (a *App) ListScheduledTasks() []worker.ScheduledTask {
	removeOrphans := func(ctx context.Context) error { return a.Media.RemoveOrphans(ctx, a.DB, a.dependencies.Now()) }
	return []worker.ScheduledTask{
		{Name: "expire_jobs", Schedule: "@every 2s", Run: a.Jobs.ExpireOverdue},
		{Name: "purge_jobs", Schedule: "*/10 * * * *", Run: a.Jobs.PurgeFinished},
		{Name: "purge_failed_thumbnails", Schedule: "*/10 * * * *", Run: a.Thumbnails.PurgeFailed},
		{Name: "purge_sessions_and_codes", Schedule: "*/10 * * * *", Run: a.Auth.PurgeExpired},
		{Name: "remove_orphaned_files", Schedule: "30 */6 * * *", Run: removeOrphans},
	}
}
