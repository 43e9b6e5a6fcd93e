package apitest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/model"
)

// JPEG is the smallest content that is recognised as a JPEG image.
var JPEG = []byte("\xff\xd8\xff")

// FetchTicket returns the ticket with id as the API presents it.
func (client *Client) FetchTicket(id uuid.UUID) api.Ticket {
	client.organisation.t.Helper()
	return Decode[api.Ticket](client.Get("/tickets/" + id.String()))
}

// CreateGroupedTicket raises one ticket for the assets of request and requires that it is accepted.
func (client *Client) CreateGroupedTicket(request api.CreateTicketsRequest) api.TicketSummary {
	client.organisation.t.Helper()
	request.Grouping = api.TicketGroupingGrouped
	created := Decode[api.CreatedTickets](client.Post("/tickets", request))
	require.Len(client.organisation.t, created.Items, 1)
	return created.Items[0]
}

// CreateAssignedTicket raises one ticket for assetIDs and assigns it to the organisation's Operative.
func (organisation *Organisation) CreateAssignedTicket(assetIDs ...uuid.UUID) api.TicketSummary {
	organisation.t.Helper()
	return organisation.Supervisor.CreateGroupedTicket(api.CreateTicketsRequest{AssetIDs: assetIDs, AssigneeID: &organisation.Operative.User.ID})
}

func (client *Client) StartTicket(id uuid.UUID) *Response {
	client.organisation.t.Helper()
	return client.Post("/tickets/"+id.String()+"/start", api.StartTicketRequest{DeviceCreatedID: uuid.New()})
}

func (client *Client) CompleteTicket(id uuid.UUID, records ...api.WorkRecordInput) *Response {
	client.organisation.t.Helper()
	return client.Post("/tickets/"+id.String()+"/complete", api.CompleteTicketRequest{DeviceCreatedID: uuid.New(), WorkRecords: records})
}

func (client *Client) CancelTicket(id uuid.UUID) *Response {
	client.organisation.t.Helper()
	return client.Post("/tickets/"+id.String()+"/cancel", JSON{})
}

// NewRepair returns a work record that changes no component.
func NewRepair(assetID uuid.UUID) api.WorkRecordInput {
	return api.WorkRecordInput{ID: uuid.New(), AssetID: assetID, WorkType: "Repair"}
}

// CreateWorkRecord has the Operative repair a new asset on a new ticket.
func (organisation *Organisation) CreateWorkRecord() api.WorkRecord {
	organisation.t.Helper()
	assetID := organisation.InsertAsset(model.Asset{}).ID
	ticketID := organisation.CreateAssignedTicket(assetID).ID
	return Decode[api.Ticket](organisation.Operative.CompleteTicket(ticketID, NewRepair(assetID))).WorkRecords[0]
}

func (client *Client) UploadPhoto(workRecordID, photoID uuid.UUID, content []byte) *Response {
	client.organisation.t.Helper()
	return client.Upload("/work-records/"+workRecordID.String()+"/photos", "photo.jpg", content, map[string]string{"id": photoID.String()})
}

// DeactivateUser has the Admin deactivate the user of client.
func (organisation *Organisation) DeactivateUser(client *Client) {
	organisation.t.Helper()
	organisation.Admin.Patch("/users/"+client.User.ID.String(), JSON{"active": false}).RequireSuccess()
}
