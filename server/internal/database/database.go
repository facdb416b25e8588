package database

import (
	"context"
	"database/sql"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"udaya/server/migrations"
)

const (
	connectTimeout            = 5 * time.Second
	maxConnectionLifetime     = 30 * time.Minute
	migrationLockPollSeconds  = 1
	migrationLockAttemptCount = 300
)

// Database is a connection pool on a migrated schema.
type Database struct {
	ORM  *gorm.DB
	Pool *sql.DB

	connectionConfig *pgx.ConnConfig
}

// Open connects to databaseURL with at most poolSize connections and applies pending migrations.
func Open(ctx context.Context, databaseURL string, poolSize int) (*Database, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.ConnectTimeout = connectTimeout

	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxLifetime(maxConnectionLifetime)

	// GORM's log would quote query parameters, which hold user text. Callers log the returned errors.
	orm, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}),
		&gorm.Config{Logger: logger.Discard, SkipDefaultTransaction: true})
	if err == nil {
		err = applyMigrations(ctx, pool)
	}
	if err != nil {
		_ = pool.Close()
		return nil, fmt.Errorf("open database %q: %w", connectionConfig.Database, err)
	}
	return &Database{ORM: orm, Pool: pool, connectionConfig: connectionConfig}, nil
}

// ConnectSession opens a connection outside the pool, for session state such as an advisory lock or LISTEN.
func (d *Database) ConnectSession(ctx context.Context) (*pgx.Conn, error) {
	return pgx.ConnectConfig(ctx, d.connectionConfig)
}

// RemoveNULCharacters returns text without U+0000, which PostgreSQL cannot store.
func RemoveNULCharacters(text string) string {
	return strings.ReplaceAll(text, "\x00", "")
}

func applyMigrations(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockPollSeconds, migrationLockAttemptCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
