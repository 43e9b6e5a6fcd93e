// Package devdatabase creates and drops the databases of development, tests and benchmarks.
package devdatabase

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// CreateIfAbsent creates the database that url names.
func CreateIfAbsent(ctx context.Context, url string) error {
	connection, databaseName, err := connectToServer(ctx, url)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", databaseName).Scan(&exists)
	if err != nil || exists {
		return err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
	return err
}

// Drop drops the database that url names and closes its connections.
func Drop(ctx context.Context, url string) error {
	connection, databaseName, err := connectToServer(ctx, url)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	_, err = connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{databaseName}.Sanitize()+" WITH (FORCE)")
	return err
}

// connectToServer connects to the maintenance database of the server at url.
func connectToServer(ctx context.Context, url string) (connection *pgx.Conn, databaseName string, err error) {
	connectionConfig, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseName, connectionConfig.Database = connectionConfig.Database, "postgres"
	if connection, err = pgx.ConnectConfig(ctx, connectionConfig); err != nil {
		return nil, "", fmt.Errorf("PostgreSQL is unreachable; start it, or set DATABASE_URL to its address: %w", err)
	}
	return connection, databaseName, nil
}
