// Package database connects to PostgreSQL and migrates its schema.
package database

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"lampwright/server/migrations"
)

const maxOpenConnections = 20

// Database is a connection pool.
type Database struct {
	*gorm.DB
	pool *sql.DB
}

// Close closes every connection of the pool.
func (database *Database) Close() error {
	return database.pool.Close()
}

// ParseConfig returns the configuration of a connection to url with the server's session settings.
func ParseConfig(url string) (*pgx.ConnConfig, error) {
	connectionConfig, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	// Without a timeout, a host that drops packets holds every request for minutes.
	connectionConfig.ConnectTimeout = cmp.Or(connectionConfig.ConnectTimeout, 10*time.Second)
	// A field write that waits behind an import fails with a retryable error instead of holding a connection.
	connectionConfig.RuntimeParams["lock_timeout"] = "5s"
	// Compiling a report query takes longer than running it.
	connectionConfig.RuntimeParams["jit"] = "off"
	// The default of 4 assumes a rotating disk, and makes the planner read a whole table to find 2,000 ids.
	connectionConfig.RuntimeParams["random_page_cost"] = "1.1"
	return connectionConfig, nil
}

// Open connects to the database at url and applies pending migrations. Concurrent callers are serialised.
func Open(ctx context.Context, url string) (*Database, error) {
	connectionConfig, err := ParseConfig(url)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerCodecs))
	pool.SetMaxOpenConns(maxOpenConnections)
	pool.SetMaxIdleConns(maxOpenConnections)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                   logger.Discard,
		SkipDefaultTransaction:   true,
		DisableNestedTransaction: true,
		CreateBatchSize:          1000,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	if err := migrate(ctx, pool); err != nil {
		return nil, errors.Join(fmt.Errorf("migrate database: %w", err), pool.Close())
	}
	return &Database{DB: db, pool: pool}, nil
}

func migrate(ctx context.Context, pool *sql.DB) error {
	const retryIntervalSeconds, maxRetryCount = 1, 300
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(retryIntervalSeconds, maxRetryCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
