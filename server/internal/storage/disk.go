package storage

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"
)

// Disk stores each object as a file below Directory.
type Disk struct {
	Directory string
}

func (disk Disk) Put(_ context.Context, key string, content io.ReadSeeker) error {
	path := disk.resolvePath(key)
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return err
	}
	file, err := os.CreateTemp(filepath.Dir(path), ".upload-*")
	if err != nil {
		return err
	}
	_, copyErr := io.Copy(file, content)
	if err := errors.Join(copyErr, file.Sync(), file.Close()); err != nil {
		return errors.Join(err, os.Remove(file.Name()))
	}
	return os.Rename(file.Name(), path)
}

func (disk Disk) Get(_ context.Context, key string) (io.ReadCloser, error) {
	file, err := os.Open(disk.resolvePath(key))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrNotFound
	}
	return file, err
}

func (disk Disk) Delete(_ context.Context, key string) error {
	if err := os.Remove(disk.resolvePath(key)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

func (disk Disk) resolvePath(key string) string {
	return filepath.Join(disk.Directory, filepath.FromSlash(key))
}
