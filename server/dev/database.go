package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	setupTimeout = 10 * time.Second

	// SQLSTATE codes.
	missingDatabaseCode   = "3D000"
	duplicateDatabaseCode = "42P04"
	uniqueViolationCode   = "23505"
)

// createDatabaseIfMissing creates the database that databaseURL names. Each error is one line that says what to do.
func createDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	ctx, cancel := context.WithTimeout(ctx, setupTimeout)
	defer cancel()
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}

	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err == nil {
		return connection.Close(ctx)
	}
	serverError, hasAnswered := errors.AsType[*pgconn.PgError](err)
	switch {
	case !hasAnswered:
		return fmt.Errorf("cannot reach PostgreSQL at %s:%d; start it, or set DATABASE_URL",
			connectionConfig.Host, connectionConfig.Port)
	case serverError.Code != missingDatabaseCode:
		return fmt.Errorf("PostgreSQL refused the connection (%s); set DATABASE_URL to postgres://user:password@%s:%d/%s",
			serverError.Message, connectionConfig.Host, connectionConfig.Port, connectionConfig.Database)
	default:
		return createDatabase(ctx, connectionConfig)
	}
}

func createDatabase(ctx context.Context, connectionConfig *pgx.ConnConfig) error {
	name := connectionConfig.Database
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return fmt.Errorf("connect to create database %q: %w", name, err)
	}
	defer func() { _ = connection.Close(ctx) }()

	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
	serverError, hasAnswered := errors.AsType[*pgconn.PgError](err)
	wasCreatedConcurrently := hasAnswered && (serverError.Code == duplicateDatabaseCode || serverError.Code == uniqueViolationCode)
	if err != nil && !wasCreatedConcurrently {
		return fmt.Errorf("create database %q: %w", name, err)
	}
	return nil
}
