// Package localservice creates and removes the databases and Redis keys of the dev server and the tests.
package localservice

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
)

// GetDatabaseURL returns DATABASE_URL, or else the dev database over the local socket as the OS user.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///thumbstamp_dev")
}

// GetRedisURL returns REDIS_URL, or else the local server.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

// BuildDatabaseURL returns the URL of another database on the server of GetDatabaseURL.
func BuildDatabaseURL(databaseName string) (string, error) {
	parsed, err := url.Parse(GetDatabaseURL())
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	parsed.Path = "/" + databaseName
	return parsed.String(), nil
}

// CreateDatabase creates the URL's database unless it exists.
func CreateDatabase(ctx context.Context, databaseURL string) error {
	err := executeOnServer(ctx, databaseURL, "CREATE DATABASE %s")
	if serverErr, ok := errors.AsType[*pgconn.PgError](err); ok && serverErr.Code == pgerrcode.DuplicateDatabase {
		return nil
	}
	return err
}

// DropDatabase deletes the URL's database.
func DropDatabase(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "DROP DATABASE %s WITH (FORCE)")
}

// DeleteRedisKeys removes the keys and the queue of one REDIS_PREFIX.
func DeleteRedisKeys(ctx context.Context, client *redis.Client, prefix string) error {
	keys := client.Scan(ctx, 0, "*"+prefix+"*", 1000).Iterator()
	for key := range keys.Vals(ctx) {
		if err := client.Del(ctx, key).Err(); err != nil {
			return err
		}
	}
	return errors.Join(keys.Err(), client.SRem(ctx, "asynq:queues", prefix).Err())
}

// executeOnServer runs a statement about the URL's database from the maintenance database.
func executeOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseName := settings.Database
	settings.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL (start it, or set DATABASE_URL): %w", err)
	}
	_, err = connection.Exec(ctx, fmt.Sprintf(statementFormat, pgx.Identifier{databaseName}.Sanitize()))
	return errors.Join(err, connection.Close(ctx))
}
