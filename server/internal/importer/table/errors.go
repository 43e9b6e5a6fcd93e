package table

import (
	"net/http"

	"lampwright/server/internal/apperror"
)

func newRefusal(code, format string, args ...any) *apperror.Error {
	return apperror.New(http.StatusUnprocessableEntity, code, format, args...)
}

func newUnsupportedFormatError() error {
	return newRefusal("unsupported_format", "file is not CSV, TSV, XLSX or a GeoJSON FeatureCollection")
}

func newNoRowsError() error {
	return newRefusal("no_rows", "file has no rows below its header")
}

func newEncodingError(line int) error {
	refusal := newRefusal("unsupported_encoding", "line %d is not valid UTF-8. Save the file as CSV UTF-8", line)
	refusal.Body.Line = &line
	return refusal
}

func newMalformedFileError(line int, cause error) error {
	refusal := newRefusal("malformed_file", "line or feature %d cannot be parsed: %v", line, cause)
	refusal.Body.Line = &line
	return refusal
}
