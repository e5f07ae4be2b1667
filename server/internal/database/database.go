// Package database connects to PostgreSQL and applies the migrations.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-migrate/migrate/v4"
	migratedatabase "github.com/golang-migrate/migrate/v4/database"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/google/uuid"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/migrations"
)

const maxIdleTime = 30 * time.Second

// Open returns a pool of at most maxConnections whose GORM timestamps come from now.
func Open(ctx context.Context, url string, maxConnections int, now func() time.Time) (*gorm.DB, error) {
	pool, err := sql.Open("pgx", url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		NowFunc:                now,
		SkipDefaultTransaction: true,
		Logger:                 logger.Discard, // Callers receive the errors, and GORM's log would hold query values.
	})
}

// Close closes the pool behind db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies the pending migrations. An advisory lock serializes processes that start together.
func Migrate(url string) error {
	// golang-migrate closes the pool that it is given, so it gets its own.
	pool, err := sql.Open("pgx", url)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	driver, err := migratepgx.WithInstance(pool, &migratepgx.Config{})
	if err != nil {
		return errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}
	return errors.Join(applyMigrations(driver), driver.Close())
}

func applyMigrations(driver migratedatabase.Driver) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("prepare migrations: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// TakeOwned returns the row of T with the given ID. Another user's row is a NotFound error that names resourceName.
func TakeOwned[T any](db *gorm.DB, resourceName string, userID, id uuid.UUID) (T, error) {
	var row T
	err := db.Take(&row, "id = ? AND user_id = ?", id, userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.New(apperror.NotFound, "%s %s not found", resourceName, id)
	}
	return row, err
}

// FindOptional returns a row of T that matches condition, or nil if there is none.
func FindOptional[T any](db *gorm.DB, condition string, values ...any) (*T, error) {
	var row T
	result := db.Where(condition, values...).Limit(1).Find(&row)
	if result.Error != nil {
		return nil, fmt.Errorf("find %T: %w", row, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, nil
	}
	return &row, nil
}
