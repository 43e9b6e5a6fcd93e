package httpapi

import (
	"context"

	"lampwright/server/internal/assetexport"
)

func (server *Server) ExportAssets(ctx context.Context, request ExportAssetsRequestObject) (ExportAssetsResponseObject, error) {
	content, err := assetexport.ExportCSV(server.newScope(ctx), request.Body.AssetIDs)
	return ExportAssets200TextCsvResponse{Body: content}, err
}
