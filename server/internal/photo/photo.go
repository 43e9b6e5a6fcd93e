// Package photo stores and serves the photos of work records.
package photo

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
	"lampwright/server/internal/storage"
)

const maxPhotosPerWorkRecord = 5

var acceptedContentTypes = []string{"image/jpeg", "image/png", "image/webp"}

// Upload is a received photo.
type Upload struct {
	ID           uuid.UUID
	WorkRecordID uuid.UUID
	Content      io.ReadSeeker
	SizeBytes    int64
}

// Add attaches a photo to the caller's own work record. Repeating a photo's id changes nothing.
//
// The object is written before the row, under a key of its own. So no row ever lacks its object, a repeat
// cannot overwrite a stored photo, and a slow store holds no database connection.
func Add(ctx context.Context, scope access.Scope, store storage.Store, upload Upload) (api.Photo, error) {
	workRecord, err := access.FindByID[model.WorkRecord](scope, "work record", upload.WorkRecordID)
	if err != nil {
		return api.Photo{}, err
	}
	if workRecord.DoneBy != scope.UserID {
		return api.Photo{}, apperror.Forbidden("work record %s was not done by user %s", workRecord.ID, scope.UserID)
	}
	contentType, err := detectContentType(upload.Content)
	if err != nil {
		return api.Photo{}, err
	}
	photo := model.Photo{
		ID:           upload.ID,
		OrgID:        scope.OrgID,
		WorkRecordID: workRecord.ID,
		StorageKey:   fmt.Sprintf("%s/photos/%s", scope.OrgID, uuid.New()),
		ContentType:  contentType,
		SizeBytes:    upload.SizeBytes,
		CreatedAt:    scope.Now,
	}
	if err := store.Put(ctx, photo.StorageKey, upload.Content); err != nil {
		return api.Photo{}, fmt.Errorf("store photo %s: %w", photo.ID, err)
	}

	var isRepeat bool
	err = scope.Transact(func(scope access.Scope) (err error) {
		isRepeat, err = insertPhoto(scope, workRecord, photo)
		return err
	})
	// After a server failure the object stays, because a commit that reports an error may have succeeded.
	if _, isRefusal := apperror.As(err); isRefusal || isRepeat {
		err = errors.Join(err, store.Delete(ctx, photo.StorageKey))
	}
	return api.Photo{ID: photo.ID}, err
}

func detectContentType(content io.ReadSeeker) (string, error) {
	const signatureBytes = 512
	signature, err := io.ReadAll(io.LimitReader(content, signatureBytes))
	if err != nil {
		return "", err
	}
	contentType := http.DetectContentType(signature)
	if !slices.Contains(acceptedContentTypes, contentType) {
		return "", apperror.New(http.StatusUnsupportedMediaType, "unsupported_image", "file is %s, expected JPEG, PNG or WebP", contentType)
	}
	_, err = content.Seek(0, io.SeekStart)
	return contentType, err
}

func insertPhoto(scope access.Scope, workRecord model.WorkRecord, photo model.Photo) (isRepeat bool, err error) {
	assetIDs := []uuid.UUID{workRecord.AssetID}
	if _, err := asset.Lock(scope, assetIDs); err != nil {
		return false, err
	}
	var photoIDs []uuid.UUID
	err = scope.InOrganisation().Model(&model.Photo{}).Where("work_record_id = ?", workRecord.ID).Pluck("id", &photoIDs).Error
	switch {
	case err != nil:
		return false, err
	case slices.Contains(photoIDs, photo.ID):
		return true, nil
	case len(photoIDs) >= maxPhotosPerWorkRecord:
		refusal := apperror.Conflict("too_many_photos", "work record %s has the maximum of %d photos", workRecord.ID, maxPhotosPerWorkRecord)
		refusal.Body.Limit = new(maxPhotosPerWorkRecord)
		return false, refusal
	}

	err = scope.DB.Create(&photo).Error
	if database.IsUniqueViolation(err, "photos_pkey") {
		return false, apperror.Conflict("id_taken", "id %s belongs to a photo of another work record", photo.ID)
	}
	if err != nil {
		return false, err
	}
	err = scope.DB.Exec("UPDATE tickets SET version = version + 1 WHERE org_id = ? AND id = ?", scope.OrgID, workRecord.TicketID).Error
	if err != nil {
		return false, err
	}
	return false, asset.MarkChanged(scope, assetIDs, api.EventTopicTickets)
}

// Open returns a photo of the caller's organisation with its content, which the caller must close.
func Open(ctx context.Context, scope access.Scope, store storage.Store, id uuid.UUID) (model.Photo, io.ReadCloser, error) {
	photo, err := access.FindByID[model.Photo](scope, "photo", id)
	if err != nil {
		return photo, nil, err
	}
	content, err := store.Get(ctx, photo.StorageKey)
	if err != nil {
		return photo, nil, fmt.Errorf("read object %s: %w", photo.StorageKey, err)
	}
	return photo, content, nil
}
