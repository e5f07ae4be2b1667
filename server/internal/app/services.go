package app

import (
	"context"
	"runtime"

	"github.com/hibiken/asynq"

	"thumbstamp/server/internal/account"
	"thumbstamp/server/internal/analytics"
	"thumbstamp/server/internal/applink"
	"thumbstamp/server/internal/auth"
	"thumbstamp/server/internal/billing"
	"thumbstamp/server/internal/brand"
	"thumbstamp/server/internal/comparison"
	"thumbstamp/server/internal/grade"
	"thumbstamp/server/internal/job"
	"thumbstamp/server/internal/media"
	"thumbstamp/server/internal/quota"
	"thumbstamp/server/internal/ratelimit"
	"thumbstamp/server/internal/render"
	"thumbstamp/server/internal/social"
	"thumbstamp/server/internal/thumbnail"
	"thumbstamp/server/internal/worker"
)

func (a *App) buildServices() (err error) {
	settings, now, logger := a.dependencies.Config, a.dependencies.Now, a.dependencies.Logger
	limiter := ratelimit.New(a.redis, settings.RedisPrefix, now)
	queue := asynq.NewClientFromRedisClient(a.redis)
	returnURLs := applink.NewAllowlist(a.dependencies.ReturnURLPatterns...)
	renderer := render.New(runtime.GOMAXPROCS(0))

	a.Media = media.NewService(a.dependencies.Images, logger)
	a.Quota = &quota.Service{DB: a.DB, Now: now}
	a.Auth = auth.NewService(auth.Dependencies{
		DB: a.DB, Mail: a.dependencies.Mail, Limiter: limiter, Secret: []byte(settings.SessionSecret), Now: now,
	})
	a.Jobs = job.NewRunner(job.Dependencies{
		DB: a.DB, Queue: queue, QueueName: settings.RedisPrefix, Events: a.events,
		Limiter: limiter, Timeout: settings.GenerationTimeout, Now: now, Logger: logger,
	})
	a.Brand = brand.NewService(brand.Dependencies{DB: a.DB, Media: a.Media, Renderer: renderer, Limiter: limiter})
	a.Thumbnails = thumbnail.NewService(thumbnail.Dependencies{
		DB: a.DB, Jobs: a.Jobs, AI: a.dependencies.AI, Renderer: renderer, Media: a.Media, Limiter: limiter, Now: now,
	})
	a.Grades = grade.NewService(grade.Dependencies{DB: a.DB, Jobs: a.Jobs, AI: a.dependencies.AI, Media: a.Media, Renderer: renderer})
	a.Comparisons = comparison.NewService(comparison.Dependencies{DB: a.DB, Jobs: a.Jobs, Grades: a.Grades})
	a.Analytics = analytics.NewService(analytics.Dependencies{DB: a.DB, Now: now})

	a.Billing, err = billing.NewService(billing.Dependencies{
		Config: a.dependencies.Billing, PublicURL: settings.PublicURL, ReturnURLs: returnURLs,
		DB: a.DB, Limiter: limiter, Logger: logger, Now: now,
	})
	if err != nil {
		return err
	}
	a.Social, err = social.NewService(social.Dependencies{
		Config: a.dependencies.Social, PublicURL: settings.PublicURL, ReturnURLs: returnURLs,
		DB: a.DB, Redis: a.redis, RedisPrefix: settings.RedisPrefix, Limiter: limiter, Now: now,
	})
	if err != nil {
		return err
	}
	a.Account = account.NewService(account.Dependencies{
		DB: a.DB, Store: a.dependencies.Images, Limiter: limiter, Billing: a.Billing, Social: a.Social,
		Queue: queue, QueueName: a.Jobs.QueueName, MaxJobDuration: a.Jobs.GetMaxDuration(), Logger: logger, Now: now,
	})
	return nil
}

// ListScheduledTasks returns the maintenance that worker processes run.
func (a *App) ListScheduledTasks() []worker.ScheduledTask {
	removeOrphans := func(ctx context.Context) error { return a.Media.RemoveOrphans(ctx, a.DB, a.dependencies.Now()) }
	return []worker.ScheduledTask{
		{Name: "expire_jobs", Schedule: "@every 2s", Run: a.Jobs.ExpireOverdue},
		{Name: "erase_accounts", Schedule: "* * * * *", Run: a.Account.ErasePending},
		{Name: "reconcile_subscriptions", Schedule: "*/5 * * * *", Run: a.Billing.ReconcileSubscriptions},
		{Name: "purge_jobs", Schedule: "*/10 * * * *", Run: a.Jobs.PurgeFinished},
		{Name: "purge_failed_thumbnails", Schedule: "*/10 * * * *", Run: a.Thumbnails.PurgeFailed},
		{Name: "purge_sessions_and_codes", Schedule: "*/10 * * * *", Run: a.Auth.PurgeExpired},
		{Name: "remove_orphaned_files", Schedule: "30 */6 * * *", Run: removeOrphans},
	}
}
