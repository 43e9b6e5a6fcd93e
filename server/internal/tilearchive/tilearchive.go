// Package tilearchive validates and stores each organisation's offline map.
package tilearchive

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/event"
	"lampwright/server/internal/storage"
	"lampwright/server/internal/tilearchive/pmtiles"
)

type tileArchive struct {
	ID         uuid.UUID
	OrgID      uuid.UUID
	SizeBytes  int
	Bounds     api.Bounds `gorm:"embedded"`
	UploadedAt time.Time
}

func (archive tileArchive) toAPI() api.TileArchive {
	return api.TileArchive{ID: archive.ID, SizeBytes: archive.SizeBytes, Bounds: archive.Bounds, UploadedAt: archive.UploadedAt}
}

// FindCurrent returns the organisation's archive, or nil when it uses the bundled map.
func FindCurrent(scope access.Scope) (*api.TileArchive, error) {
	var archives []tileArchive
	if err := scope.InOrganisation().Find(&archives).Error; err != nil || len(archives) == 0 {
		return nil, err
	}
	return new(archives[0].toAPI()), nil
}

// Open returns the content of the organisation's archive, which the caller must close.
func Open(scope access.Scope, store storage.Store) (content io.ReadCloser, sizeBytes int64, err error) {
	archive, err := FindCurrent(scope)
	if err != nil {
		return nil, 0, err
	}
	if archive == nil {
		return nil, 0, apperror.New(http.StatusNotFound, "not_found", "organisation has no tile archive")
	}
	content, err = store.Get(scope.DB.Statement.Context, getStorageKey(scope, archive.ID))
	return content, int64(archive.SizeBytes), err
}

// Replace validates content and makes it the organisation's archive. A failure keeps the previous one.
func Replace(scope access.Scope, store storage.Store, content io.ReaderAt, sizeBytes int64) (api.TileArchive, error) {
	bounds, err := pmtiles.ReadBounds(content, sizeBytes)
	if err != nil {
		return api.TileArchive{}, err
	}
	ctx := scope.DB.Statement.Context
	archive := tileArchive{ID: uuid.New(), OrgID: scope.OrgID, SizeBytes: int(sizeBytes), Bounds: bounds, UploadedAt: scope.Now}
	if err := store.Put(ctx, getStorageKey(scope, archive.ID), io.NewSectionReader(content, 0, sizeBytes)); err != nil {
		return api.TileArchive{}, err
	}
	previous, err := swapRecord(scope, &archive)
	if err != nil {
		return api.TileArchive{}, errors.Join(err, deleteContent(scope, store, archive))
	}
	return archive.toAPI(), deleteContent(scope, store, previous...)
}

// Delete returns the organisation to the bundled map. It succeeds when there is no archive.
func Delete(scope access.Scope, store storage.Store) error {
	previous, err := swapRecord(scope, nil)
	if err != nil {
		return err
	}
	return deleteContent(scope, store, previous...)
}

// swapRecord deletes and returns the organisation's record, if any, and inserts replacement unless it is nil.
func swapRecord(scope access.Scope, replacement *tileArchive) (previous []tileArchive, err error) {
	err = scope.Transact(func(scope access.Scope) error {
		if err := scope.LockOrganisation(); err != nil {
			return err
		}
		if err := scope.InOrganisation().Clauses(clause.Returning{}).Delete(&previous).Error; err != nil {
			return err
		}
		if replacement != nil {
			if err := scope.DB.Create(replacement).Error; err != nil {
				return err
			}
		}
		return event.PublishTopics(scope, api.EventTopicLookups)
	})
	return previous, err
}

func deleteContent(scope access.Scope, store storage.Store, archives ...tileArchive) error {
	ctx := context.WithoutCancel(scope.DB.Statement.Context)
	for _, archive := range archives {
		if err := store.Delete(ctx, getStorageKey(scope, archive.ID)); err != nil {
			return err
		}
	}
	return nil
}

func getStorageKey(scope access.Scope, archiveID uuid.UUID) string {
	return fmt.Sprintf("%s/tile-archives/%s.pmtiles", scope.OrgID, archiveID)
}
