package httpapi

import (
	"context"

	"lampwright/server/internal/devicesync"
)

func (server *Server) SyncWrites(ctx context.Context, request SyncWritesRequestObject) (SyncWritesResponseObject, error) {
	response, err := devicesync.ApplyItems(server.newScope(ctx), request.Body.Items)
	return SyncWrites200JSONResponse(response), err
}
