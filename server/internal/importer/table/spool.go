package table

import (
	"bufio"
	"encoding/gob"
	"errors"
	"io"
	"math"

	"lampwright/server/internal/tempfile"
)

const spoolBufferBytes = 256 << 10

// spool is a temporary file of rows.
type spool struct {
	file    tempfile.File
	buffer  *bufio.Writer
	encoder *gob.Encoder
}

func createSpool() (*spool, error) {
	file, err := tempfile.Create()
	if err != nil {
		return nil, err
	}
	buffer := bufio.NewWriterSize(file, spoolBufferBytes)
	return &spool{file: file, buffer: buffer, encoder: gob.NewEncoder(buffer)}, nil
}

func (spool *spool) writeRow(row Row) error {
	return spool.encoder.Encode(row)
}

func (spool *spool) flush() error {
	return spool.buffer.Flush()
}

func (spool *spool) readRows() rowSource {
	return func(yield func(Row, error) bool) {
		decoder := gob.NewDecoder(bufio.NewReaderSize(io.NewSectionReader(spool.file, 0, math.MaxInt64), spoolBufferBytes))
		for {
			var row Row
			err := decoder.Decode(&row)
			if errors.Is(err, io.EOF) || !yield(row, err) || err != nil {
				return
			}
		}
	}
}

func (spool *spool) close() error {
	return spool.file.Close()
}
