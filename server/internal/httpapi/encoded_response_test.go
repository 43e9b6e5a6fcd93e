package httpapi

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/internal/readmodel"
)

func TestEncodedListSurvivesCompression(t *testing.T) {
	item := strings.Repeat("a", 2*minCompressedBytes)
	list := &readmodel.EncodedList{}
	require.NoError(t, list.AppendItem(item))
	router := gin.New()
	router.GET("/", gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minCompressedBytes)), func(c *gin.Context) {
		assert.NoError(t, encodedListResponse{list}.writeTo(c.Writer))
	})
	server := httptest.NewServer(router)
	defer server.Close()

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL, nil)
	require.NoError(t, err)
	response, err := server.Client().Do(request)
	require.NoError(t, err)
	defer response.Body.Close()

	var body struct{ Items []string }
	require.True(t, response.Uncompressed)
	require.NoError(t, json.NewDecoder(response.Body).Decode(&body))
	assert.Equal(t, []string{item}, body.Items)
}
