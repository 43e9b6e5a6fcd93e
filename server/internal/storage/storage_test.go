package storage_test

import (
	"errors"
	"io"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/internal/config"
	"lampwright/server/internal/storage"
	"lampwright/server/internal/storage/storagetest"
)

const key = "organisation/photos/1"

// runOnEachStore runs test on a disk store and an S3 store that each hold "first" under key.
func runOnEachStore(t *testing.T, test func(*testing.T, storage.Store)) {
	for name, settings := range map[string]config.Storage{"disk": {Directory: t.TempDir()}, "s3": {S3: storagetest.StartS3(t)}} {
		t.Run(name, func(t *testing.T) {
			store, err := storage.New(settings)
			require.NoError(t, err)
			require.NoError(t, store.Put(t.Context(), key, strings.NewReader("first")))
			test(t, store)
		})
	}
}

func readObject(t *testing.T, store storage.Store) string {
	t.Helper()
	reader, err := store.Get(t.Context(), key)
	require.NoError(t, err)
	defer reader.Close()
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	return string(content)
}

func TestGetReturnsTheStoredContent(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store storage.Store) {
		assert.Equal(t, "first", readObject(t, store))
	})
}

func TestPutReplacesAnObject(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store storage.Store) {
		require.NoError(t, store.Put(t.Context(), key, strings.NewReader("second")))

		assert.Equal(t, "second", readObject(t, store))
	})
}

func TestFailedPutKeepsThePreviousObject(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store storage.Store) {
		content := strings.NewReader("second")
		failingContent := struct {
			io.Reader
			io.Seeker
		}{io.MultiReader(content, iotest.ErrReader(errors.New("read failed"))), content}

		require.Error(t, store.Put(t.Context(), key, failingContent))

		assert.Equal(t, "first", readObject(t, store))
	})
}

func TestDeletedObjectIsNotFound(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store storage.Store) {
		require.NoError(t, store.Delete(t.Context(), key))

		_, err := store.Get(t.Context(), key)

		assert.ErrorIs(t, err, storage.ErrNotFound)
	})
}

func TestDeleteSucceedsForAnAbsentKey(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store storage.Store) {
		assert.NoError(t, store.Delete(t.Context(), "absent/key"))
	})
}

func TestIncompleteS3SettingsAreRefused(t *testing.T) {
	_, err := storage.New(config.Storage{Directory: t.TempDir(), S3: config.S3{Bucket: "lampwright"}})

	assert.ErrorContains(t, err, "S3_ENDPOINT")
}
