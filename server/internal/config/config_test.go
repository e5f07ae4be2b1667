package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"

	"thumbstamp/server/internal/config"
)

func parseConfig(overrides map[string]string) error {
	environment := map[string]string{
		"DATABASE_URL": "postgres:///app", "REDIS_URL": "redis://127.0.0.1", "SESSION_SECRET": strings.Repeat("s", 32),
	}
	maps.Copy(environment, overrides)
	parsed, err := env.ParseAsWithOptions[config.Config](env.Options{Environment: environment})
	if err != nil {
		return err
	}
	return parsed.Validate()
}

func TestDefaultsAreValid(t *testing.T) {
	assert.NoError(t, parseConfig(nil))
}

func TestUnusableValueIsNamed(t *testing.T) {
	unusableValues := map[string]string{
		"DATABASE_URL": "", "REDIS_URL": "", "SESSION_SECRET": "short", "ROLE": "web", "PUBLIC_URL": "example.com",
		"GENERATION_TIMEOUT": "0s", "WORKER_CONCURRENCY": "0", "DATABASE_MAX_CONNECTIONS": "-1",
	}
	for variable, value := range unusableValues {
		t.Run(variable, func(t *testing.T) {
			assert.ErrorContains(t, parseConfig(map[string]string{variable: value}), variable)
		})
	}
}
