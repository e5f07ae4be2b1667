package account_test

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/test/apitest"
)

// listReferences returns each table, file and Redis key that holds the user's ID, email or a hash of either.
func listReferences(t *testing.T, server *apitest.Server, owner api.User) []string {
	t.Helper()
	identifiers := []string{owner.ID.String(), owner.Email}
	for _, identifier := range slices.Clone(identifiers) {
		identifiers = append(identifiers, fmt.Sprintf("%x", sha256.Sum256([]byte(identifier))))
	}
	pattern := regexp.MustCompile(strings.Join(identifiers, "|"))

	var references []string
	for _, table := range listTables(t, server) {
		var matchCount int64
		require.NoError(t, server.DB.Table(table+" AS entry").Where("entry::text ~ ?", pattern.String()).Count(&matchCount).Error)
		if matchCount > 0 {
			references = append(references, "table "+table)
		}
	}
	for _, key := range server.ListFiles() {
		if pattern.MatchString(key) {
			references = append(references, "file "+key)
		}
	}
	for _, key := range listRedisKeys(t, server, "*") {
		if pattern.MatchString(key + readRedisValue(t, server, key)) {
			references = append(references, "redis "+key)
		}
	}
	return references
}

func listTables(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	return slices.DeleteFunc(tables, func(table string) bool { return table == "schema_migrations" })
}

func listNonEmptyTables(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	return slices.DeleteFunc(listTables(t, server), func(table string) bool { return countRows(t, server, table) == 0 })
}

func countRows(t *testing.T, server *apitest.Server, table string) int64 {
	t.Helper()
	var rowCount int64
	require.NoError(t, server.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}

// listRedisKeys returns the server's keys whose part after its prefix matches suffixPattern.
func listRedisKeys(t *testing.T, server *apitest.Server, suffixPattern string) []string {
	t.Helper()
	keys, err := server.Redis.Keys(t.Context(), "*"+server.Config.RedisPrefix+suffixPattern).Result()
	require.NoError(t, err)
	return keys
}

func readRedisValue(t *testing.T, server *apitest.Server, key string) string {
	t.Helper()
	commandByType := map[string][]any{
		"none":   {"GET", key},
		"string": {"GET", key},
		"hash":   {"HGETALL", key},
		"list":   {"LRANGE", key, 0, -1},
		"set":    {"SMEMBERS", key},
		"zset":   {"ZRANGE", key, 0, -1},
	}
	value, err := server.Redis.Do(t.Context(), commandByType[server.Redis.Type(t.Context(), key).Val()]...).Result()
	if !errors.Is(err, redis.Nil) {
		require.NoError(t, err)
	}
	return fmt.Sprint(value)
}

// runFinalErasure runs the erasure job at a time when every job of a deleted user must have ended.
func runFinalErasure(t *testing.T, server *apitest.Server) error {
	t.Helper()
	server.Clock.Advance(10 * time.Minute)
	return server.Account.ErasePending(t.Context())
}
