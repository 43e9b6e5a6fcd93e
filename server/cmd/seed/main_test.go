package main

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lampwright/server/internal/apitest"
	"lampwright/server/internal/database"
	"lampwright/server/internal/settings"
	"lampwright/server/internal/storage"
)

const demoDirectory = "../../../dev/demo"

// seedTime is just after midnight in Helsinki, when yesterday's actions are closest to the end of the history.
var seedTime = time.Date(2027, time.March, 28, 21, 5, 0, 0, time.UTC)

func openEmptyDatabase(t *testing.T) *gorm.DB {
	t.Helper()
	databaseURL, dropDatabase, err := apitest.CreateDatabase()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, dropDatabase()) })
	db, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, db.Close()) })
	return db.DB
}

func TestDemoDataHasRecordsInEveryStatusAndNoneInTheFuture(t *testing.T) {
	db := openEmptyDatabase(t)

	_, err := seedIfEmpty(db, storage.Disk{Directory: t.TempDir()}, demoDirectory, seedTime)

	require.NoError(t, err)
	for table, expectedStatuses := range map[string][]string{
		"assets":       {"ok", "faulty", "in_work"},
		"faults":       {"open", "ticketed", "fixed", "cancelled"},
		"tickets":      {"new", "assigned", "in_progress", "completed", "cancelled"},
		"cable_faults": {"reported", "located", "repaired", "closed"},
		"claims":       {"flagged", "accepted", "rejected", "recovered"},
	} {
		var statuses []string
		require.NoError(t, db.Table(table).Distinct().Pluck("status", &statuses).Error)
		assert.ElementsMatch(t, expectedStatuses, statuses, table)
	}
	assert.Zero(t, countRows(t, db.Table("assets").Where("updated_at > ?", seedTime)))
}

func TestSeedLeavesADatabaseWithAnOrganisationAlone(t *testing.T) {
	db := openEmptyDatabase(t)
	_, err := settings.CreateOrganisation(db, settings.NewOrganisation{Name: "Camden", Currency: "GBP", TimeZone: "Europe/London"})
	require.NoError(t, err)

	_, err = seedIfEmpty(db, storage.Disk{Directory: t.TempDir()}, demoDirectory, seedTime)

	require.NoError(t, err)
	assert.Zero(t, countRows(t, db.Table("users")))
}

func TestFailedSeedLeavesTheDatabaseEmpty(t *testing.T) {
	db, directory := openEmptyDatabase(t), t.TempDir()
	require.NoError(t, os.CopyFS(directory, os.DirFS(demoDirectory)))
	// Users are created after the organisations, so this fails after the first writes.
	logins := `{"users": [{"email": "admin@example.test", "organisation": "other"}]}`
	require.NoError(t, os.WriteFile(filepath.Join(directory, "logins.json"), []byte(logins), 0o600))

	_, err := seedIfEmpty(db, storage.Disk{Directory: t.TempDir()}, directory, seedTime)

	assert.ErrorContains(t, err, "expected demo, empty or none")
	assert.Zero(t, countRows(t, db.Table("organisations")))
}

func countRows(t *testing.T, query *gorm.DB) (rowCount int64) {
	t.Helper()
	require.NoError(t, query.Count(&rowCount).Error)
	return rowCount
}
