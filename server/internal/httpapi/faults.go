package httpapi

import (
	"context"

	"lampwright/server/internal/fault"
)

func (server *Server) ListFaults(ctx context.Context, request ListFaultsRequestObject) (ListFaultsResponseObject, error) {
	list, err := fault.List(server.newScope(ctx), request.Params)
	return ListFaults200JSONResponse(list), err
}

func (server *Server) CountFaults(ctx context.Context, _ CountFaultsRequestObject) (CountFaultsResponseObject, error) {
	counts, err := fault.Count(server.newScope(ctx))
	return CountFaults200JSONResponse(counts), err
}

func (server *Server) GetFault(ctx context.Context, request GetFaultRequestObject) (GetFaultResponseObject, error) {
	detail, err := fault.Get(server.newScope(ctx), request.ID)
	return GetFault200JSONResponse(detail), err
}

func (server *Server) CreateFault(ctx context.Context, request CreateFaultRequestObject) (CreateFaultResponseObject, error) {
	detail, err := fault.Report(server.newScope(ctx), *request.Body)
	return CreateFault201JSONResponse(detail), err
}

func (server *Server) CancelFaults(ctx context.Context, request CancelFaultsRequestObject) (CancelFaultsResponseObject, error) {
	return CancelFaults204Response{}, fault.Cancel(server.newScope(ctx), *request.Body)
}
