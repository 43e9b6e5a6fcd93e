package httpapi

import (
	"cmp"
	"context"
	"net/http"

	"github.com/google/uuid"

	"lampwright/server/internal/apperror"
	"lampwright/server/internal/photo"
)

func (server *Server) UploadPhoto(ctx context.Context, request UploadPhotoRequestObject) (UploadPhotoResponseObject, error) {
	received, err := receiveUpload(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	defer received.Close()
	id, err := uuid.Parse(cmp.Or(received.GetField("id"), uuid.NewString()))
	if err != nil {
		return nil, apperror.InvalidField("id", "is not a UUID: %v", err)
	}
	added, err := photo.Add(ctx, server.newScope(ctx), server.Store,
		photo.Upload{ID: id, WorkRecordID: request.ID, Content: received.File, SizeBytes: received.SizeBytes})
	return UploadPhoto201JSONResponse(added), err
}

func (server *Server) DownloadPhoto(ctx context.Context, request DownloadPhotoRequestObject) (DownloadPhotoResponseObject, error) {
	record, content, err := photo.Open(ctx, server.newScope(ctx), server.Store, request.ID)
	return photoResponse{Body: content, ContentType: record.ContentType, ContentLength: record.SizeBytes}, err
}

// photoResponse lets the device, but no shared cache, keep a photo, whose content never changes.
type photoResponse DownloadPhoto200ImageResponse

func (response photoResponse) VisitDownloadPhotoResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Cache-Control", "private, max-age=31536000, immutable")
	writer.Header().Add("Vary", "Authorization")
	writer.Header().Set("X-Content-Type-Options", "nosniff")
	return DownloadPhoto200ImageResponse(response).VisitDownloadPhotoResponse(writer)
}
