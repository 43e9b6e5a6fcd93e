// Package storage keeps photos and tile archives.
package storage

import (
	"context"
	"errors"
	"io"

	"lampwright/server/internal/config"
)

// ErrNotFound is returned by Get for a key that has no object.
var ErrNotFound = errors.New("object does not exist")

// Store holds objects under slash-separated keys.
type Store interface {
	// Put stores content under key. Readers see the whole object or none of it.
	Put(ctx context.Context, key string, content io.ReadSeeker) error
	Get(ctx context.Context, key string) (io.ReadCloser, error)
	// Delete succeeds for a key that has no object.
	Delete(ctx context.Context, key string) error
}

// New returns the store that settings select.
func New(settings config.Storage) (Store, error) {
	if settings.S3.IsConfigured() {
		return newS3(settings.S3)
	}
	return Disk{Directory: settings.Directory}, nil
}
