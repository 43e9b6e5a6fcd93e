package httpapi

import (
	"context"

	"lampwright/server/internal/settings"
)

func (server *Server) UpdateOrganisation(ctx context.Context, request UpdateOrganisationRequestObject) (UpdateOrganisationResponseObject, error) {
	organisation, err := settings.UpdateOrganisation(server.newScope(ctx), *request.Body)
	return UpdateOrganisation200JSONResponse(organisation), err
}
