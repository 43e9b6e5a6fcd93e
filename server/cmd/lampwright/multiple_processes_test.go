package main

import (
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
	"lampwright/server/internal/storage/storagetest"
)

func TestProcessesThatStartTogetherMigrateAnEmptyDatabase(t *testing.T) {
	databaseURL, dropDatabase, err := apitest.CreateDatabase()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, dropDatabase()) })

	processes := []*serverProcess{startServer(t, "DATABASE_URL="+databaseURL), startServer(t, "DATABASE_URL="+databaseURL)}

	for _, process := range processes {
		newOrganisation(t, process.waitUntilListening(t)).SignIn("nobody@example.test", "password").
			RequireRefusal(http.StatusUnauthorized, "invalid_credentials")
	}
}

func TestTwoProcessesBehaveAsOne(t *testing.T) {
	s3 := storagetest.StartS3(t)
	environment := []string{"S3_ENDPOINT=" + s3.Endpoint, "S3_BUCKET=" + s3.Bucket, "S3_ACCESS_KEY_ID=" + s3.AccessKeyID, "S3_SECRET_ACCESS_KEY=" + s3.SecretAccessKey}
	first := startServer(t, environment...).waitUntilListening(t)
	second := startServer(t, environment...).waitUntilListening(t)

	t.Run("an event reaches a socket of the other process", func(t *testing.T) {
		organisation := newOrganisation(t, first)
		socket := organisation.Supervisor.SubscribeToEvents(second.baseURL)

		fault := organisation.Operative.CreateFault(organisation.InsertAsset(model.Asset{}).ID, "OUT")

		assert.Equal(t, []uuid.UUID{fault.AssetID}, socket.ReadEvent().AssetIDs)
	})

	t.Run("a write that is resent to the other process returns the first result", func(t *testing.T) {
		organisation := newOrganisation(t, first)
		item := organisation.NewSyncItem(api.SyncKindCreateFault, api.CreateFaultPayload{AssetID: organisation.InsertAsset(model.Asset{}).ID})
		firstResults := organisation.Operative.SyncItems(item).Results

		organisation.Handler = second.handler

		assert.Equal(t, firstResults, organisation.Operative.SyncItems(item).Results)
	})

	t.Run("sign-in failures add up", func(t *testing.T) {
		organisation := newOrganisation(t, first)
		for range 10 {
			organisation.SignIn(organisation.Clerk.User.Email, "incorrect")
		}

		organisation.Handler = second.handler

		organisation.SignIn(organisation.Clerk.User.Email, apitest.Password).RequireRefusal(http.StatusTooManyRequests, "too_many_attempts")
	})

	t.Run("a photo is served by the other process", func(t *testing.T) {
		organisation := newOrganisation(t, first)
		photoID := uuid.New()
		organisation.Operative.UploadPhoto(organisation.CreateWorkRecord().ID, photoID, apitest.JPEG).RequireSuccess()

		organisation.Handler = second.handler

		assert.Equal(t, apitest.JPEG, organisation.Clerk.Get("/photos/"+photoID.String()).Body.Bytes())
	})

	t.Run("a tile archive is served by the other process", func(t *testing.T) {
		organisation := newOrganisation(t, first)
		archive, err := os.ReadFile("testdata/one-tile.pmtiles")
		require.NoError(t, err)
		organisation.Admin.Upload("/tile-archive", "map.pmtiles", archive, nil).RequireSuccess()

		organisation.Handler = second.handler

		assert.Equal(t, archive, organisation.Clerk.Get("/tile-archive").Body.Bytes())
	})
}
