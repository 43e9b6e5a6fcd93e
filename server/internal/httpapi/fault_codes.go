package httpapi

import (
	"context"

	"lampwright/server/internal/settings"
)

func (server *Server) CreateFaultCode(ctx context.Context, request CreateFaultCodeRequestObject) (CreateFaultCodeResponseObject, error) {
	faultCode, err := settings.CreateFaultCode(server.newScope(ctx), *request.Body)
	return CreateFaultCode201JSONResponse(faultCode), err
}

func (server *Server) UpdateFaultCode(ctx context.Context, request UpdateFaultCodeRequestObject) (UpdateFaultCodeResponseObject, error) {
	faultCode, err := settings.UpdateFaultCode(server.newScope(ctx), request.ID, *request.Body)
	return UpdateFaultCode200JSONResponse(faultCode), err
}
