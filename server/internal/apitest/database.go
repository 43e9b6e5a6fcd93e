// Package apitest runs the real router on a real PostgreSQL database for tests.
package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"

	"lampwright/server/internal/database"
)

const defaultDatabaseURL = "postgres:///lampwright_dev"

// The tests of one package share a database. Each test has its own organisation in it.
var (
	sharedDatabase    *database.Database
	sharedDatabaseURL string
)

// Main creates the package's database, runs its tests and drops the database. Call it from TestMain.
func Main(m *testing.M) {
	if err := runWithDatabase(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithDatabase(m *testing.M) error {
	databaseURL, dropDatabase, err := CreateDatabase()
	if err != nil {
		return err
	}
	sharedDatabaseURL = databaseURL
	if sharedDatabase, err = database.Open(context.Background(), databaseURL); err != nil {
		return errors.Join(err, dropDatabase())
	}
	m.Run()
	return errors.Join(sharedDatabase.Close(), dropDatabase())
}

// CreateDatabase creates an empty database on the PostgreSQL server at DATABASE_URL.
func CreateDatabase() (databaseURL string, dropDatabase func() error, err error) {
	name := "lampwright_test_" + strings.ToLower(rand.Text())
	if databaseURL, err = getDatabaseURL(name); err != nil {
		return "", nil, err
	}
	dropDatabase = func() error { return executeOnServer("DROP DATABASE " + name + " WITH (FORCE)") }
	return databaseURL, dropDatabase, executeOnServer("CREATE DATABASE " + name)
}

func getDatabaseURL(databaseName string) (string, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + databaseName
	return databaseURL.String(), nil
}

func executeOnServer(statement string) error {
	ctx := context.Background()
	maintenanceURL, err := getDatabaseURL("postgres")
	if err != nil {
		return err
	}
	connection, err := pgx.Connect(ctx, maintenanceURL)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL; start it or set DATABASE_URL: %w", err)
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
