package httpapi

import (
	"context"

	"github.com/google/uuid"

	"lampwright/server/internal/access"
	"lampwright/server/internal/cablefault"
	"lampwright/server/internal/idempotency"
	"lampwright/server/internal/optional"
)

func (server *Server) ListCableFaults(ctx context.Context, request ListCableFaultsRequestObject) (ListCableFaultsResponseObject, error) {
	list, err := cablefault.List(server.newScope(ctx), request.Params)
	return ListCableFaults200JSONResponse(list), err
}

func (server *Server) GetCableFault(ctx context.Context, request GetCableFaultRequestObject) (GetCableFaultResponseObject, error) {
	cableFault, err := cablefault.Get(server.newScope(ctx), request.ID)
	return GetCableFault200JSONResponse(cableFault), err
}

func (server *Server) CreateCableFault(ctx context.Context, request CreateCableFaultRequestObject) (CreateCableFaultResponseObject, error) {
	scope := server.newScope(ctx)
	result, err := idempotency.Run(scope, optional.GetOr(request.Body.DeviceCreatedID, uuid.New()),
		func(scope access.Scope) (idempotency.Result, error) { return cablefault.Create(scope, *request.Body) })
	if err != nil {
		return nil, err
	}
	cableFault, err := cablefault.Get(scope, result.RecordID)
	return CreateCableFault201JSONResponse(cableFault), err
}

func (server *Server) UpdateCableFault(ctx context.Context, request UpdateCableFaultRequestObject) (UpdateCableFaultResponseObject, error) {
	cableFault, err := cablefault.Update(server.newScope(ctx), request.ID, *request.Body)
	return UpdateCableFault200JSONResponse(cableFault), err
}
