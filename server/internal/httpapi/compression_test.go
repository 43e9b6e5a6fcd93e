package httpapi_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func TestCompressedListOfSeveralChunksArrivesWhole(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	organisation.InsertAssets(1000, model.Asset{})
	server := httptest.NewServer(organisation.Handler)
	defer server.Close()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+"/assets?bbox=-180,-85,180,85", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+organisation.Clerk.Token)

	response, err := server.Client().Do(request)
	require.NoError(t, err)
	defer response.Body.Close()

	var list api.AssetSummaryList
	require.True(t, response.Uncompressed)
	require.NoError(t, json.NewDecoder(response.Body).Decode(&list))
	assert.Len(t, list.Items, 1000)
}
