package apitest

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
)

// FetchAsset returns the asset with id as the API presents it.
func (client *Client) FetchAsset(id uuid.UUID) api.Asset {
	client.organisation.t.Helper()
	return Decode[api.Asset](client.Get("/assets/" + id.String()))
}

// FetchFault returns the fault with id as the API presents it.
func (client *Client) FetchFault(id uuid.UUID) api.FaultDetail {
	client.organisation.t.Helper()
	return Decode[api.FaultDetail](client.Get("/faults/" + id.String()))
}

// CreateFault reports a fault with a starter fault code and requires that it is accepted.
func (client *Client) CreateFault(assetID uuid.UUID, code string) api.FaultDetail {
	client.organisation.t.Helper()
	return Decode[api.FaultDetail](client.Post("/faults", api.CreateFaultRequest{
		DeviceCreatedID: uuid.New(),
		AssetID:         assetID,
		FaultCodeID:     new(client.organisation.GetFaultCodeID(code)),
	}))
}

// NewSyncItem returns a queued write that occurred at the server's current time.
func (organisation *Organisation) NewSyncItem(kind api.SyncKind, payload any) api.SyncItem {
	organisation.t.Helper()
	payloadJSON, err := json.Marshal(payload)
	require.NoError(organisation.t, err)
	return api.SyncItem{DeviceCreatedID: uuid.New(), Kind: kind, OccurredAt: organisation.Now(), Payload: payloadJSON}
}

// SyncItems uploads one batch and requires a 200 response.
func (client *Client) SyncItems(items ...api.SyncItem) api.SyncResponse {
	client.organisation.t.Helper()
	return Decode[api.SyncResponse](client.Post("/sync", api.SyncRequest{Items: items}))
}

// SyncWrite uploads one new queued write and returns its result.
func (client *Client) SyncWrite(kind api.SyncKind, payload any) api.SyncResult {
	client.organisation.t.Helper()
	return client.SyncItems(client.organisation.NewSyncItem(kind, payload)).Results[0]
}

// NewDate returns a calendar date as the models hold it.
func NewDate(year int, month time.Month, day int) *time.Time {
	return new(time.Date(year, month, day, 0, 0, 0, 0, time.UTC))
}
