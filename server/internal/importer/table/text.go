package table

import (
	"fmt"
	"io"
	"strings"
	"unicode"
	"unicode/utf8"

	unicodeencoding "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"
)

var errRowTooLong = fmt.Errorf("row is longer than %d bytes", maxRowBytes)

// decodeText reads file from its start as UTF-8, or as the encoding of its byte-order mark.
func decodeText(file *io.SectionReader) io.Reader {
	return transform.NewReader(io.NewSectionReader(file, 0, file.Size()), unicodeencoding.BOMOverride(transform.Nop))
}

// isMisencoded reports whether text has invalid UTF-8, or a replacement character that stands for it.
func isMisencoded(text string) bool {
	return strings.ContainsRune(text, utf8.RuneError)
}

// CleanText removes the differences that are invisible: outer spaces, no-break spaces, control
// characters other than line feeds and tabs, and decomposed accents.
func CleanText(text string) string {
	return strings.TrimSpace(norm.NFC.String(strings.Map(func(character rune) rune {
		switch {
		case character == '\u00a0' || character == '\u202f':
			return ' '
		case character == '\u200b' || character == '\ufeff', unicode.IsControl(character) && character != '\n' && character != '\t':
			return -1
		default:
			return character
		}
	}, text)))
}

// rowLimitReader fails when more than maxRowBytes are read after a call to startRow.
type rowLimitReader struct {
	source    io.Reader
	readBytes int
}

func (reader *rowLimitReader) startRow() {
	reader.readBytes = 0
}

func (reader *rowLimitReader) Read(buffer []byte) (int, error) {
	if reader.readBytes > maxRowBytes {
		return 0, errRowTooLong
	}
	count, err := reader.source.Read(buffer)
	reader.readBytes += count
	return count, err
}

// lineFeedReader converts CR and CRLF line endings to LF. encoding/csv does not end a line at a lone CR.
type lineFeedReader struct {
	source       io.Reader
	previousByte byte
}

func (reader *lineFeedReader) Read(buffer []byte) (int, error) {
	count, err := reader.source.Read(buffer)
	converted := buffer[:0]
	for _, current := range buffer[:count] {
		if current == '\r' {
			converted = append(converted, '\n')
		} else if current != '\n' || reader.previousByte != '\r' {
			converted = append(converted, current)
		}
		reader.previousByte = current
	}
	return len(converted), err
}
