package httpapi

import (
	"context"

	"lampwright/server/internal/asset"
)

func (server *Server) ListAssets(ctx context.Context, request ListAssetsRequestObject) (ListAssetsResponseObject, error) {
	if asset.IsBoundsRequest(request.Params) {
		list, err := asset.ListInBounds(server.newScope(ctx), request.Params)
		return encodedListResponse{list}, err
	}
	list, err := asset.List(server.newScope(ctx), request.Params)
	return ListAssets200JSONResponse(list), err
}

func (server *Server) CountAssetsByCell(ctx context.Context, request CountAssetsByCellRequestObject) (CountAssetsByCellResponseObject, error) {
	list, err := asset.CountByCell(server.newScope(ctx), request.Params)
	return CountAssetsByCell200JSONResponse(list), err
}

func (server *Server) ListAssetDetails(ctx context.Context, request ListAssetDetailsRequestObject) (ListAssetDetailsResponseObject, error) {
	list, err := asset.ListDetails(server.newScope(ctx), *request.Body)
	return ListAssetDetails200JSONResponse(list), err
}

func (server *Server) SelectAssets(ctx context.Context, request SelectAssetsRequestObject) (SelectAssetsResponseObject, error) {
	list, err := asset.SelectInPolygon(server.newScope(ctx), *request.Body)
	return encodedListResponse{list}, err
}

func (server *Server) GetAsset(ctx context.Context, request GetAssetRequestObject) (GetAssetResponseObject, error) {
	record, err := asset.Get(server.newScope(ctx), request.ID)
	return GetAsset200JSONResponse(record), err
}

func (server *Server) ListAssetHistory(ctx context.Context, request ListAssetHistoryRequestObject) (ListAssetHistoryResponseObject, error) {
	list, err := asset.ListHistory(server.newScope(ctx), request.ID, request.Params)
	return ListAssetHistory200JSONResponse(list), err
}

func (server *Server) CreateAsset(ctx context.Context, request CreateAssetRequestObject) (CreateAssetResponseObject, error) {
	record, err := asset.CreateOnline(server.newScope(ctx), *request.Body)
	return CreateAsset201JSONResponse(record), err
}

func (server *Server) UpdateAsset(ctx context.Context, request UpdateAssetRequestObject) (UpdateAssetResponseObject, error) {
	record, err := asset.UpdateOnline(server.newScope(ctx), request.ID, *request.Body)
	return UpdateAsset200JSONResponse(record), err
}

func (server *Server) DeleteAsset(ctx context.Context, request DeleteAssetRequestObject) (DeleteAssetResponseObject, error) {
	return DeleteAsset204Response{}, asset.Delete(server.newScope(ctx), request.ID)
}
