package main

import (
	"net/http"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func TestRequestsGet503DuringADatabaseOutageAndSucceedAfterIt(t *testing.T) {
	proxy := startDatabaseProxy(t)
	organisation := newOrganisation(t, startServer(t, "DATABASE_URL="+proxy.databaseURL).waitUntilListening(t))

	proxy.startOutage()
	organisation.Clerk.Get("/lookups").RequireRefusal(http.StatusServiceUnavailable, "unavailable")
	proxy.endOutage()

	organisation.Clerk.Get("/lookups").RequireSuccess()
}

func TestSocketIsToldToRefetchAfterADatabaseOutageAndGetsLaterEvents(t *testing.T) {
	proxy := startDatabaseProxy(t)
	process := startServer(t, "DATABASE_URL="+proxy.databaseURL).waitUntilListening(t)
	organisation := newOrganisation(t, process)
	socket := organisation.Supervisor.SubscribeToEvents(process.baseURL)

	proxy.startOutage()
	organisation.Clerk.Get("/health")
	proxy.endOutage()

	assert.Equal(t, api.LiveEvent{
		Topics: []api.EventTopic{"assets", "faults", "tickets", "cable_faults", "claims", "bulk_batches", "lookups", "reports"},
	}, socket.ReadEvent())
	fault := organisation.Clerk.CreateFault(organisation.InsertAsset(model.Asset{}).ID, "OUT")
	assert.Equal(t, []uuid.UUID{fault.AssetID}, socket.ReadEvent().AssetIDs)
}

// interruptAssetWrite calls interrupt while the request that send makes has written assets and not yet committed.
func interruptAssetWrite(t *testing.T, db *gorm.DB, send func() *apitest.Response, interrupt func()) *apitest.Response {
	t.Helper()
	require.NoError(t, db.Exec(`
		CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql SET lock_timeout = 0
		AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
		CREATE TRIGGER wait_for_lock AFTER INSERT OR UPDATE ON assets FOR EACH ROW EXECUTE FUNCTION wait_for_lock()`).Error)
	// Dropping the trigger waits for the interrupted transaction to end.
	defer func() { require.NoError(t, db.Exec("DROP FUNCTION wait_for_lock CASCADE").Error) }()

	responses := make(chan *apitest.Response, 1)
	require.NoError(t, db.Transaction(func(transaction *gorm.DB) error {
		require.NoError(t, transaction.Exec("SELECT pg_advisory_xact_lock(1)").Error)
		go func() { responses <- send() }()
		apitest.WaitUntilBlockedBy(t, transaction)
		interrupt()
		return nil
	}))
	return <-responses
}

// killDuringWrite sends a request to a new server process and kills the process before the write commits.
func killDuringWrite(t *testing.T, organisation *apitest.Organisation, send func() *apitest.Response) {
	t.Helper()
	process := startServer(t).waitUntilListening(t)
	inProcessHandler := organisation.Handler
	organisation.Handler = process.handler
	interruptAssetWrite(t, organisation.Server.DB, send, func() {
		require.NoError(t, process.Process.Kill())
		require.ErrorContains(t, process.Wait(), "killed")
	}).RequireRefusal(http.StatusBadGateway, "no_response")
	organisation.Handler = inProcessHandler
}

func TestKillingTheServerDuringABulkUpdateChangesNothing(t *testing.T) {
	organisation := apitest.NewOrganisationAt(t, time.Now())
	update := apitest.JSON{"asset_ids": organisation.InsertAssets(50, model.Asset{Street: "Mill Lane"}), "field_key": "street", "new_value": "High Street"}
	update["preview_token"] = apitest.Decode[api.BulkPreview](organisation.Admin.Post("/bulk/preview", update)).PreviewToken

	killDuringWrite(t, organisation, func() *apitest.Response { return organisation.Admin.Post("/bulk/apply", update) })

	preview := apitest.Decode[api.BulkPreview](organisation.Admin.Post("/bulk/preview", update))
	assert.Equal(t, []api.ValueCount{{Value: "Mill Lane", AssetCount: 50}}, preview.BeforeValues)
	assert.Empty(t, apitest.Decode[api.BulkBatchList](organisation.Admin.Get("/bulk")).Items)
}

func TestKillingTheServerDuringAnImportLeavesNoAssetsAndNoProgress(t *testing.T) {
	organisation := apitest.NewOrganisationAt(t, time.Now())
	file := []byte("Reference,Latitude,Longitude,Wattage\nN-1,51.54,-0.14,70\nN-2,51.55,-0.14,70\n")
	fields := map[string]string{"type_id": organisation.GetColumnTypeID().String()}

	killDuringWrite(t, organisation, func() *apitest.Response {
		return organisation.Admin.Upload("/imports/apply", "assets.csv", file, fields)
	})

	assert.Empty(t, apitest.Decode[api.AssetSummaryList](organisation.Admin.Get("/assets")).Items)
	assert.Zero(t, apitest.Decode[api.ImportProgress](organisation.Admin.Get("/imports/progress")))
}

func TestTerminationFinishesTheRequestInFlightAndClosesSockets(t *testing.T) {
	process := startServer(t).waitUntilListening(t)
	organisation := newOrganisation(t, process)
	socket := newOrganisation(t, process).Clerk.SubscribeToEvents(process.baseURL)
	request := api.CreateFaultRequest{DeviceCreatedID: uuid.New(), AssetID: organisation.InsertAsset(model.Asset{}).ID}

	response := interruptAssetWrite(t, organisation.Server.DB, func() *apitest.Response { return organisation.Clerk.Post("/faults", request) }, func() {
		require.NoError(t, process.Process.Signal(syscall.SIGTERM))
		require.Eventually(t, func() bool { return organisation.Clerk.Get("/health").Code == http.StatusBadGateway }, time.Minute, 20*time.Millisecond)
	})

	response.RequireSuccess()
	assert.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode())
	assert.NoError(t, process.Wait())
}
