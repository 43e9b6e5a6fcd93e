package httpapi

import (
	"context"

	"lampwright/server/internal/settings"
)

func (server *Server) CreateAssetType(ctx context.Context, request CreateAssetTypeRequestObject) (CreateAssetTypeResponseObject, error) {
	assetType, err := settings.CreateAssetType(server.newScope(ctx), *request.Body)
	return CreateAssetType201JSONResponse(assetType), err
}

func (server *Server) UpdateAssetType(ctx context.Context, request UpdateAssetTypeRequestObject) (UpdateAssetTypeResponseObject, error) {
	assetType, err := settings.UpdateAssetType(server.newScope(ctx), request.ID, *request.Body)
	return UpdateAssetType200JSONResponse(assetType), err
}

func (server *Server) DeleteAssetType(ctx context.Context, request DeleteAssetTypeRequestObject) (DeleteAssetTypeResponseObject, error) {
	return DeleteAssetType204Response{}, settings.DeleteAssetType(server.newScope(ctx), request.ID)
}
