package pmtiles

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/require"

	"lampwright/server/internal/apperror"
)

func FuzzReadBoundsReturnsAnAreaOrARefusal(f *testing.F) {
	f.Add(append([]byte("PMTiles\x03\x7f"), make([]byte, 200)...))
	f.Fuzz(func(t *testing.T, content []byte) {
		bounds, err := ReadBounds(bytes.NewReader(content), int64(len(content)))

		_, isRefusal := apperror.As(err)
		require.True(t, isRefusal || (bounds.West < bounds.East && bounds.South < bounds.North))
	})
}
