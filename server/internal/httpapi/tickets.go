package httpapi

import (
	"context"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/idempotency"
	"lampwright/server/internal/optional"
	"lampwright/server/internal/ticket"
)

func (server *Server) ListTickets(ctx context.Context, request ListTicketsRequestObject) (ListTicketsResponseObject, error) {
	list, err := ticket.List(server.newScope(ctx), request.Params)
	return ListTickets200JSONResponse(list), err
}

func (server *Server) ListOwnTickets(ctx context.Context, request ListOwnTicketsRequestObject) (ListOwnTicketsResponseObject, error) {
	list, err := ticket.ListOwn(server.newScope(ctx), request.Params)
	return ListOwnTickets200JSONResponse(list), err
}

func (server *Server) CountTickets(ctx context.Context, request CountTicketsRequestObject) (CountTicketsResponseObject, error) {
	counts, err := ticket.Count(server.newScope(ctx), request.Params)
	return CountTickets200JSONResponse(counts), err
}

func (server *Server) GetTicket(ctx context.Context, request GetTicketRequestObject) (GetTicketResponseObject, error) {
	found, err := ticket.Get(server.newScope(ctx), request.ID)
	return GetTicket200JSONResponse(found), err
}

func (server *Server) PreviewTickets(ctx context.Context, request PreviewTicketsRequestObject) (PreviewTicketsResponseObject, error) {
	preview, err := ticket.Preview(server.newScope(ctx), *request.Body)
	return PreviewTickets200JSONResponse(preview), err
}

func (server *Server) CreateTickets(ctx context.Context, request CreateTicketsRequestObject) (CreateTicketsResponseObject, error) {
	scope := server.newScope(ctx)
	result, err := idempotency.Run(scope, optional.GetOr(request.Body.DeviceCreatedID, uuid.New()),
		func(scope access.Scope) (idempotency.Result, error) { return ticket.Create(scope, *request.Body) })
	if err != nil {
		return nil, err
	}
	summaries, err := ticket.LoadVisibleSummaries(scope, result.TicketIDs)
	return CreateTickets201JSONResponse{Items: summaries, SkippedCount: result.SkippedCount}, err
}

func (server *Server) UpdateTicket(ctx context.Context, request UpdateTicketRequestObject) (UpdateTicketResponseObject, error) {
	updated, err := ticket.Update(server.newScope(ctx), request.ID, *request.Body)
	return UpdateTicket200JSONResponse(updated), err
}

func (server *Server) CancelTicket(ctx context.Context, request CancelTicketRequestObject) (CancelTicketResponseObject, error) {
	cancelled, err := ticket.Cancel(server.newScope(ctx), request.ID, *request.Body)
	return CancelTicket200JSONResponse(cancelled), err
}

func (server *Server) StartTicket(ctx context.Context, request StartTicketRequestObject) (StartTicketResponseObject, error) {
	started, err := server.writeTicket(ctx, request.Body.DeviceCreatedID,
		func(scope access.Scope) (idempotency.Result, error) { return ticket.StartOnline(scope, request.ID) })
	return StartTicket200JSONResponse(started), err
}

func (server *Server) CompleteTicket(ctx context.Context, request CompleteTicketRequestObject) (CompleteTicketResponseObject, error) {
	payload := api.CompleteTicketPayload{TicketID: request.ID, WorkRecords: request.Body.WorkRecords}
	completed, err := server.writeTicket(ctx, request.Body.DeviceCreatedID,
		func(scope access.Scope) (idempotency.Result, error) { return ticket.CompleteOnline(scope, payload) })
	return CompleteTicket200JSONResponse(completed), err
}

func (server *Server) writeTicket(ctx context.Context, deviceCreatedID uuid.UUID, write func(access.Scope) (idempotency.Result, error)) (api.Ticket, error) {
	scope := server.newScope(ctx)
	result, err := idempotency.Run(scope, deviceCreatedID, write)
	if err != nil {
		return api.Ticket{}, err
	}
	return ticket.GetWritten(scope, result)
}
