// Package tempfile holds data that is too large for memory.
package tempfile

import (
	"errors"
	"io"
	"os"
)

// File is a temporary file that Close deletes.
type File struct {
	*os.File
}

// Create returns an empty file that is open for reading and writing.
func Create() (File, error) {
	file, err := os.CreateTemp("", "lampwright-*")
	return File{file}, err
}

// CreateWithContent returns a file that holds what write wrote, ready to be read from its start.
func CreateWithContent(write func(io.Writer) error) (io.ReadCloser, error) {
	file, err := Create()
	if err != nil {
		return nil, err
	}
	// Writing at an offset leaves the file's read position at its start.
	if err := write(io.NewOffsetWriter(file, 0)); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return file, nil
}

func (file File) Close() error {
	return errors.Join(file.File.Close(), os.Remove(file.Name()))
}
