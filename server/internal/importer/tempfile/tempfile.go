// Package tempfile holds data that is too large for memory.
package tempfile

import (
	"errors"
	"os"
)

// File is a temporary file that Close deletes.
type File struct {
	*os.File
}

// Create returns an empty file that is open for reading and writing.
func Create() (File, error) {
	file, err := os.CreateTemp("", "lampwright-import-*")
	return File{file}, err
}

func (file File) Close() error {
	return errors.Join(file.File.Close(), os.Remove(file.Name()))
}
