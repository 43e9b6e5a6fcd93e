package httpapi

import (
	"context"

	"lampwright/server/internal/tilearchive"
)

func (server *Server) UploadTileArchive(ctx context.Context, request UploadTileArchiveRequestObject) (UploadTileArchiveResponseObject, error) {
	received, err := receiveUpload(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	defer received.Close()
	archive, err := tilearchive.Replace(server.newScope(ctx), server.Store, received.File, received.SizeBytes)
	return UploadTileArchive201JSONResponse(archive), err
}

func (server *Server) DownloadTileArchive(ctx context.Context, _ DownloadTileArchiveRequestObject) (DownloadTileArchiveResponseObject, error) {
	content, sizeBytes, err := tilearchive.Open(server.newScope(ctx), server.Store)
	return DownloadTileArchive200ApplicationOctetStreamResponse{Body: content, ContentLength: sizeBytes}, err
}

func (server *Server) DeleteTileArchive(ctx context.Context, _ DeleteTileArchiveRequestObject) (DeleteTileArchiveResponseObject, error) {
	return DeleteTileArchive204Response{}, tilearchive.Delete(server.newScope(ctx), server.Store)
}
