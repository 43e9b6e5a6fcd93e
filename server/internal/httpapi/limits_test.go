package httpapi_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lampwright/server/internal/apitest"
)

const (
	multipartContentType = "multipart/form-data; boundary=boundary"
	filePartHeader       = "--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"file\"\r\n\r\n"
)

type zeroReader struct{}

func (zeroReader) Read(buffer []byte) (int, error) {
	clear(buffer)
	return len(buffer), nil
}

// newStreamedRequest returns a request whose body is prefix and then 1 GB, and a function that counts the bytes read.
func newStreamedRequest(path, contentType, prefix string) (request *http.Request, countReadBytes func() int64) {
	const sizeBytes = 1 << 30
	content := &io.LimitedReader{R: zeroReader{}, N: sizeBytes}
	request = httptest.NewRequest(http.MethodPost, path, io.MultiReader(strings.NewReader(prefix), content))
	request.Header.Set("Content-Type", contentType)
	return request, func() int64 { return sizeBytes - content.N }
}

func postPaddedJSON(client *apitest.Client, sizeBytes int) *apitest.Response {
	const body = `{"items": []}`
	request := httptest.NewRequest(http.MethodPost, "/sync", strings.NewReader(body+strings.Repeat(" ", sizeBytes-len(body))))
	request.Header.Set("Content-Type", "application/json")
	return client.Send(request)
}

func TestJSONBodyIsLimitedTo5MB(t *testing.T) {
	client := apitest.NewOrganisation(t).Clerk

	postPaddedJSON(client, 5_242_880).RequireSuccess()
	refusal := postPaddedJSON(client, 5_242_881).RequireRefusal(http.StatusRequestEntityTooLarge, "too_large")

	assert.Equal(t, new(5_242_880), refusal.Limit)
}

func TestJSONBodyOfUndeclaredSizeIsReadOnlyUpToItsLimit(t *testing.T) {
	request, countReadBytes := newStreamedRequest("/sync", "application/json", "")

	apitest.NewOrganisation(t).Clerk.Send(request).RequireRefusal(http.StatusRequestEntityTooLarge, "too_large")

	assert.Equal(t, int64(5_242_881), countReadBytes())
}

func TestUploadThatDeclaresTooLargeASizeIsRefusedUnread(t *testing.T) {
	admin := apitest.NewOrganisation(t).Admin
	for path, expectedLimit := range map[string]int{
		"/work-records/" + uuid.NewString() + "/photos": 10_485_760,
		"/imports/preview": 104_857_600,
		"/imports/apply":   104_857_600,
		"/tile-archive":    524_288_000,
	} {
		request, countReadBytes := newStreamedRequest(path, multipartContentType, filePartHeader)
		request.ContentLength = 1 << 30

		refusal := admin.Send(request).RequireRefusal(http.StatusRequestEntityTooLarge, "too_large")

		assert.Equal(t, &expectedLimit, refusal.Limit, path)
		assert.Zero(t, countReadBytes(), path)
	}
}

func TestUploadOfUndeclaredSizeIsReadOnlyUpToItsLimit(t *testing.T) {
	request, countReadBytes := newStreamedRequest("/work-records/"+uuid.NewString()+"/photos", multipartContentType, filePartHeader)

	apitest.NewOrganisation(t).Operative.Send(request).RequireRefusal(http.StatusRequestEntityTooLarge, "too_large")

	assert.Less(t, countReadBytes(), int64(12<<20))
}

// streamZeros uploads a file of sizeBytes zero bytes without declaring its size or holding it in memory.
func streamZeros(client *apitest.Client, path string, sizeBytes int64) *apitest.Response {
	body := io.MultiReader(strings.NewReader(filePartHeader), io.LimitReader(zeroReader{}, sizeBytes), strings.NewReader("\r\n--boundary--\r\n"))
	request := httptest.NewRequest(http.MethodPost, path, body)
	request.Header.Set("Content-Type", multipartContentType)
	return client.Send(request)
}

// A file at the limit is refused by the check that follows the size check.
func TestImportFileIsLimitedTo100MB(t *testing.T) {
	admin := apitest.NewOrganisation(t).Admin

	streamZeros(admin, "/imports/inspect", 104_857_600).RequireInvalidField("type_id")
	streamZeros(admin, "/imports/inspect", 104_857_601).RequireRefusal(http.StatusRequestEntityTooLarge, "too_large")
}

func TestTileArchiveOf500MBPassesTheSizeCheck(t *testing.T) {
	admin := apitest.NewOrganisation(t).Admin

	streamZeros(admin, "/tile-archive", 524_288_000).RequireRefusal(http.StatusUnprocessableEntity, "invalid_tile_archive")
}
