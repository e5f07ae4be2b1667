// Package worker runs queued jobs and scheduled tasks.
package worker

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"

	"thumbstamp/server/internal/account"
	"thumbstamp/server/internal/job"
)

// queuePollInterval is how long an idle worker sleeps between looks at the queue; a user waits for half of it.
const queuePollInterval = 5 * time.Millisecond

// ScheduledTask is periodic maintenance. Every worker process runs it, so it must be idempotent and safe to overlap.
type ScheduledTask struct {
	Name     string
	Schedule string // In robfig/cron's syntax.
	Run      func(ctx context.Context) error
}

// Dependencies are what a Worker needs.
type Dependencies struct {
	Redis       *redis.Client
	Jobs        *job.Runner
	Account     *account.Service
	Tasks       []ScheduledTask
	Concurrency int
	Logger      *slog.Logger
}

// Worker is a running asynq server and scheduler.
type Worker struct {
	queueServer *asynq.Server
	scheduler   *cron.Cron
	cancelTasks context.CancelFunc
}

// Start begins to process jobs and to run the scheduled tasks.
func Start(dependencies Dependencies) (*Worker, error) {
	logger := dependencies.Logger
	taskCtx, cancelTasks := context.WithCancel(context.Background())
	worker := &Worker{
		queueServer: asynq.NewServerFromRedisClient(dependencies.Redis, asynq.Config{
			Concurrency:       dependencies.Concurrency,
			Queues:            map[string]int{dependencies.Jobs.QueueName: 1},
			TaskCheckInterval: queuePollInterval,
			ShutdownTimeout:   dependencies.Jobs.GetMaxDuration(),
			Logger:            queueLogger{logger},
			LogLevel:          asynq.WarnLevel,
		}),
		scheduler:   cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger))),
		cancelTasks: cancelTasks,
	}

	for _, task := range dependencies.Tasks {
		_, err := worker.scheduler.AddFunc(task.Schedule, func() {
			if err := task.Run(taskCtx); err != nil && taskCtx.Err() == nil {
				logger.Error("scheduled task", "task", task.Name, "error", err)
			}
		})
		if err != nil {
			return nil, fmt.Errorf("schedule task %s at %q: %w", task.Name, task.Schedule, err)
		}
	}

	handlers := asynq.NewServeMux()
	handlers.HandleFunc(job.TaskType, dependencies.Jobs.ProcessTask)
	handlers.HandleFunc(account.TaskType, func(ctx context.Context, _ *asynq.Task) error {
		return dependencies.Account.ErasePending(ctx)
	})
	if err := worker.queueServer.Start(handlers); err != nil {
		return nil, fmt.Errorf("start queue server: %w", err)
	}
	worker.scheduler.Start()
	return worker, nil
}

// Stop lets the running jobs finish, and interrupts the scheduled tasks.
func (w *Worker) Stop() {
	w.queueServer.Shutdown()
	w.cancelTasks()
	<-w.scheduler.Stop().Done()
}

// queueLogger sends asynq's messages to the structured log.
type queueLogger struct {
	logger *slog.Logger
}

func (l queueLogger) Debug(parts ...any) { l.logger.Debug("queue", "detail", fmt.Sprint(parts...)) }
func (l queueLogger) Info(parts ...any)  { l.logger.Info("queue", "detail", fmt.Sprint(parts...)) }
func (l queueLogger) Warn(parts ...any)  { l.logger.Warn("queue", "detail", fmt.Sprint(parts...)) }
func (l queueLogger) Error(parts ...any) { l.logger.Error("queue", "detail", fmt.Sprint(parts...)) }
func (l queueLogger) Fatal(parts ...any) { panic(fmt.Sprint(parts...)) }
