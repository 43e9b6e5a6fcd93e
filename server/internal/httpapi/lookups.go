package httpapi

import (
	"context"

	"lampwright/server/internal/settings"
)

func (server *Server) GetLookups(ctx context.Context, _ GetLookupsRequestObject) (GetLookupsResponseObject, error) {
	lookups, err := settings.GetLookups(server.newScope(ctx))
	return GetLookups200JSONResponse(lookups), err
}
