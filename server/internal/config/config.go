// Package config reads and validates the settings that every entry point shares.
package config

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"
)

const minSessionSecretBytes = 32

// Role selects what a process does.
type Role string

// The roles.
const (
	RoleAll    Role = "all"
	RoleAPI    Role = "api"
	RoleWorker Role = "worker"
)

// Config holds the core settings. The provider packages define their own.
type Config struct {
	Role                   Role          `env:"ROLE" envDefault:"all"`
	Port                   uint16        `env:"PORT" envDefault:"8080"`
	PublicURL              string        `env:"PUBLIC_URL"`
	TrustedProxies         []string      `env:"TRUSTED_PROXIES"`
	SessionSecret          string        `env:"SESSION_SECRET,notEmpty"`
	DatabaseURL            string        `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int           `env:"DATABASE_MAX_CONNECTIONS" envDefault:"10"`
	RedisURL               string        `env:"REDIS_URL,notEmpty"`
	RedisPrefix            string        `env:"REDIS_PREFIX" envDefault:"thumbstamp"`
	WorkerConcurrency      int           `env:"WORKER_CONCURRENCY" envDefault:"256"`
	GenerationTimeout      time.Duration `env:"GENERATION_TIMEOUT" envDefault:"55s"`
}

// Validate returns an error that names each variable whose value is unusable.
func (c Config) Validate() error {
	var problems []error
	require := func(isValid bool, format string, arguments ...any) {
		if !isValid {
			problems = append(problems, fmt.Errorf(format, arguments...))
		}
	}
	roles := []Role{RoleAll, RoleAPI, RoleWorker}
	require(slices.Contains(roles, c.Role), "ROLE %q is not one of %v", c.Role, roles)
	if c.PublicURL != "" {
		_, err := ParseHTTPURL("PUBLIC_URL", c.PublicURL)
		problems = append(problems, err)
		require(!strings.HasSuffix(c.PublicURL, "/"), "PUBLIC_URL %q has a trailing slash", c.PublicURL)
	}
	require(len(c.SessionSecret) >= minSessionSecretBytes, "SESSION_SECRET is shorter than %d bytes", minSessionSecretBytes)
	require(c.DatabaseMaxConnections > 0, "DATABASE_MAX_CONNECTIONS %d is not positive", c.DatabaseMaxConnections)
	require(c.WorkerConcurrency > 0, "WORKER_CONCURRENCY %d is not positive", c.WorkerConcurrency)
	require(c.GenerationTimeout > 0, "GENERATION_TIMEOUT %s is not positive", c.GenerationTimeout)
	return errors.Join(problems...)
}

// ServesAPI reports whether the process answers API requests.
func (c Config) ServesAPI() bool {
	return c.Role != RoleWorker
}

// RunsWorker reports whether the process runs jobs and scheduled tasks.
func (c Config) RunsWorker() bool {
	return c.Role != RoleAPI
}
