package event_test

import (
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func startServer(t *testing.T) (organisation *apitest.Organisation, baseURL string) {
	t.Helper()
	organisation = apitest.NewOrganisation(t)
	require.NoError(t, organisation.Server.Events.Listen(apitest.GetDatabaseURL(), organisation.Server.Logger))
	t.Cleanup(organisation.Server.Events.Close)
	server := httptest.NewServer(organisation.Handler)
	t.Cleanup(server.Close)
	return organisation, server.URL
}

func TestFaultFromOneDeviceReachesAnotherWithItsAsset(t *testing.T) {
	organisation, baseURL := startServer(t)
	socket := organisation.Supervisor.SubscribeToEvents(baseURL)
	assetID := organisation.InsertAsset(model.Asset{}).ID

	organisation.Operative.CreateFault(assetID, "OUT")

	liveEvent := socket.ReadEvent()
	assert.Subset(t, liveEvent.Topics, []api.EventTopic{"assets", "faults"})
	assert.Equal(t, []uuid.UUID{assetID}, liveEvent.AssetIDs)
}

func TestChangeToManyAssetsIsOneEventWithBounds(t *testing.T) {
	organisation, baseURL := startServer(t)
	socket := organisation.Clerk.SubscribeToEvents(baseURL)

	organisation.CreateAssignedTicket(organisation.InsertAssets(300, model.Asset{})...)
	organisation.Admin.Patch("/organisation", apitest.JSON{"name": "Renamed"}).RequireSuccess()

	assert.Equal(t, api.LiveEvent{
		Topics: []api.EventTopic{"assets", "tickets", "faults"},
		Bounds: &api.Bounds{West: -0.14, South: 51.54, East: -0.14, North: 51.54},
	}, socket.ReadEvent())
	assert.Contains(t, socket.ReadEvent().Topics, api.EventTopicLookups)
}

func TestEventsOfAnotherOrganisationAreNotDelivered(t *testing.T) {
	organisation, baseURL := startServer(t)
	socket := organisation.Clerk.SubscribeToEvents(baseURL)
	other := apitest.NewOrganisation(t)
	ownAssetID := organisation.InsertAsset(model.Asset{}).ID

	other.Clerk.CreateFault(other.InsertAsset(model.Asset{}).ID, "OUT")
	organisation.Clerk.CreateFault(ownAssetID, "OUT")

	assert.Equal(t, []uuid.UUID{ownAssetID}, socket.ReadEvent().AssetIDs)
}

func TestInvalidTokenClosesTheSocket(t *testing.T) {
	_, baseURL := startServer(t)

	assert.Equal(t, 4401, apitest.DialSocket(t, baseURL, "invalid").ReadCloseCode())
}

func TestDeactivationClosesOnlyThatUsersSocket(t *testing.T) {
	organisation, baseURL := startServer(t)
	operativeSocket := organisation.Operative.SubscribeToEvents(baseURL)
	clerkSocket := organisation.Clerk.SubscribeToEvents(baseURL)

	organisation.DeactivateUser(organisation.Operative)

	assert.Equal(t, 4401, operativeSocket.ReadCloseCode())
	assert.Contains(t, clerkSocket.ReadEvent().Topics, api.EventTopicLookups)
}

func TestShutdownClosesSocketsAsGoingAway(t *testing.T) {
	organisation, baseURL := startServer(t)
	socket := organisation.Clerk.SubscribeToEvents(baseURL)

	organisation.Server.Events.Close()

	assert.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode())
}
