package httpapi

import (
	"context"

	"lampwright/server/internal/settings"
)

func (server *Server) CreateField(ctx context.Context, request CreateFieldRequestObject) (CreateFieldResponseObject, error) {
	field, err := settings.CreateField(server.newScope(ctx), request.ID, *request.Body)
	return CreateField201JSONResponse(field), err
}

func (server *Server) UpdateField(ctx context.Context, request UpdateFieldRequestObject) (UpdateFieldResponseObject, error) {
	field, err := settings.UpdateField(server.newScope(ctx), request.ID, *request.Body)
	return UpdateField200JSONResponse(field), err
}

func (server *Server) DeleteField(ctx context.Context, request DeleteFieldRequestObject) (DeleteFieldResponseObject, error) {
	return DeleteField204Response{}, settings.DeleteField(server.newScope(ctx), request.ID)
}
