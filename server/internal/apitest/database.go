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

	"lampwright/server/internal/database"
	"lampwright/server/internal/devdatabase"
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

// GetDatabaseURL returns the address of the database that the package's tests share.
func GetDatabaseURL() string {
	return sharedDatabaseURL
}

// CreateDatabase creates an empty database on the PostgreSQL server at DATABASE_URL.
func CreateDatabase() (databaseURL string, dropDatabase func() error, err error) {
	name := "lampwright_test_" + strings.ToLower(rand.Text())
	if databaseURL, err = buildDatabaseURL(name); err != nil {
		return "", nil, err
	}
	dropDatabase = func() error { return devdatabase.Drop(context.Background(), databaseURL) }
	return databaseURL, dropDatabase, devdatabase.CreateIfAbsent(context.Background(), databaseURL)
}

func buildDatabaseURL(databaseName string) (string, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + databaseName
	return databaseURL.String(), nil
}
