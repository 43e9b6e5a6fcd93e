package tilearchive_test

import (
	"encoding/binary"
	"math"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/storage"
)

// Byte offsets in a PMTiles header.
const (
	versionOffset         = 7
	tileDataLengthOffset  = 64
	tileCompressionOffset = 98
	tileTypeOffset        = 99
)

// buildArchive returns an uncompressed archive of Camden with one tile at zoom 0.
func buildArchive(tile string) []byte {
	rootDirectory := []byte{1, 0, 1, byte(len(tile)), 1}
	archive := []byte("PMTiles\x03")
	for _, value := range []uint64{127, 5, 132, 2, 134, 0, 134, uint64(len(tile)), 1, 1, 1} {
		archive = binary.LittleEndian.AppendUint64(archive, value)
	}
	archive = append(archive, 1, 1, 1, 1, 0, 0)
	for _, value := range []int32{-2135000, 515126000, -1053000, 515730000} {
		archive = binary.LittleEndian.AppendUint32(archive, uint32(value))
	}
	archive = append(archive, make([]byte, 9)...)
	return append(append(archive, rootDirectory...), "{}"+tile...)
}

func buildArchiveWithByte(offset int, value byte) []byte {
	archive := buildArchive("tile")
	archive[offset] = value
	return archive
}

func uploadArchive(client *apitest.Client, content []byte) *apitest.Response {
	return client.Upload("/tile-archive", "map.pmtiles", content, nil)
}

func TestUploadReturnsTheSizeAndBoundsOfTheArchive(t *testing.T) {
	organisation := apitest.NewOrganisation(t)

	archive := apitest.Decode[api.TileArchive](uploadArchive(organisation.Admin, buildArchive("tile")))

	assert.Equal(t, 138, archive.SizeBytes)
	assert.Equal(t, api.Bounds{West: -0.2135, South: 51.5126, East: -0.1053, North: 51.573}, archive.Bounds)
}

func TestDownloadReturnsTheLatestUpload(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	uploadArchive(organisation.Admin, buildArchive("first")).RequireSuccess()
	uploadArchive(organisation.Admin, buildArchive("second")).RequireSuccess()

	assert.Equal(t, buildArchive("second"), organisation.Operative.Get("/tile-archive").Body.Bytes())
}

func TestUploadDeletesThePreviousFile(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	uploadArchive(organisation.Admin, buildArchive("first")).RequireSuccess()
	uploadArchive(organisation.Admin, buildArchive("second")).RequireSuccess()

	paths, err := filepath.Glob(organisation.Server.Store.(storage.Disk).Directory + "/*/*/*.pmtiles")

	require.NoError(t, err)
	assert.Len(t, paths, 1)
}

func TestUploadRefusesAnArchiveThatTheMapCannotDraw(t *testing.T) {
	overflowingArchive := buildArchive("tile")
	binary.LittleEndian.PutUint64(overflowingArchive[tileDataLengthOffset:], math.MaxUint64)
	cases := map[string]struct {
		content      []byte
		expectedCode string
	}{
		"empty file":          {nil, "invalid_tile_archive"},
		"other format":        {buildArchiveWithByte(0, 'S'), "invalid_tile_archive"},
		"version 2":           {buildArchiveWithByte(versionOffset, 2), "invalid_tile_archive"},
		"truncated file":      {buildArchive("tile")[:136], "invalid_tile_archive"},
		"overflowing section": {overflowingArchive, "invalid_tile_archive"},
		"no tiles":            {buildArchive(""), "invalid_tile_archive"},
		"PNG tiles":           {buildArchiveWithByte(tileTypeOffset, 2), "unsupported_tile_type"},
		"Brotli tiles":        {buildArchiveWithByte(tileCompressionOffset, 3), "unsupported_tile_type"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			response := uploadArchive(apitest.NewOrganisation(t).Admin, testCase.content)

			response.RequireRefusal(http.StatusUnprocessableEntity, testCase.expectedCode)
		})
	}
}

func TestRefusedUploadKeepsThePreviousArchive(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	uploadArchive(organisation.Admin, buildArchive("tile")).RequireSuccess()

	uploadArchive(organisation.Admin, []byte("text"))

	assert.Equal(t, buildArchive("tile"), organisation.Admin.Get("/tile-archive").Body.Bytes())
}

func TestDownloadGives404AfterDelete(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	uploadArchive(organisation.Admin, buildArchive("tile")).RequireSuccess()

	organisation.Admin.Delete("/tile-archive").RequireSuccess()

	organisation.Admin.Get("/tile-archive").RequireRefusal(http.StatusNotFound, "not_found")
}

func TestDownloadDoesNotServeAnotherOrganisationsArchive(t *testing.T) {
	uploadArchive(apitest.NewOrganisation(t).Admin, buildArchive("tile")).RequireSuccess()

	apitest.NewOrganisation(t).Admin.Get("/tile-archive").RequireRefusal(http.StatusNotFound, "not_found")
}
