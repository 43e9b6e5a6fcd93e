package migrations_test

import (
	"database/sql"
	"fmt"
	"os"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/internal/apitest"
	"lampwright/server/migrations"
)

// migrateFromVersion loads testdata/version_N.sql into that version of the schema and applies the later migrations.
func migrateFromVersion(t *testing.T, version int64) *sql.DB {
	databaseURL, dropDatabase, err := apitest.CreateDatabase()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, dropDatabase()) })
	pool, err := sql.Open("pgx", databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, pool.Close()) })
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	statements, err := os.ReadFile(fmt.Sprintf("testdata/version_%d.sql", version))
	require.NoError(t, err)

	_, err = provider.UpTo(t.Context(), version)
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), string(statements))
	require.NoError(t, err)
	_, err = provider.Up(t.Context())
	require.NoError(t, err)
	return pool
}

func TestMigrationDerivesTheTotalWattageOfStoredAssets(t *testing.T) {
	pool := migrateFromVersion(t, 8)

	var wattagesJSON string
	require.NoError(t, pool.QueryRowContext(t.Context(), "SELECT json_object_agg(reference, total_wattage_w) FROM assets").Scan(&wattagesJSON))
	assert.JSONEq(t, `{"twin": 70, "replaced": 40, "unknown": null}`, wattagesJSON)
}
