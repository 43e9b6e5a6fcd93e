// Package pagination implements the opaque keyset cursors of list operations.
package pagination

import (
	"encoding/base64"
	"encoding/json"

	"lampwright/server/internal/apperror"
)

const defaultPageSize = 50

// GetPageSize returns the limit parameter or its default.
func GetPageSize(limit *int) int {
	if limit == nil {
		return defaultPageSize
	}
	return *limit
}

// DecodeCursor returns the sort key in cursor, or nil for the first page.
func DecodeCursor[Key any](cursor *string) (*Key, error) {
	if cursor == nil {
		return nil, nil
	}
	var key Key
	keyJSON, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(keyJSON, &key) != nil {
		return nil, apperror.InvalidField("cursor", "is not a next_cursor of this list")
	}
	return &key, nil
}

// TrimPage takes the rows of a query limited to pageSize+1 and returns the page with its next cursor.
func TrimPage[Row, Key any](rows []Row, pageSize int, getKey func(Row) Key) ([]Row, *string, error) {
	if len(rows) == 0 {
		// A nil slice would encode as null.
		return []Row{}, nil, nil
	}
	if len(rows) <= pageSize {
		return rows, nil, nil
	}
	keyJSON, err := json.Marshal(getKey(rows[pageSize-1]))
	return rows[:pageSize], new(base64.RawURLEncoding.EncodeToString(keyJSON)), err
}
