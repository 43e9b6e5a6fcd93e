package photo_test

import (
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/storage"
)

// fixture is a work record of the Operative.
type fixture struct {
	*apitest.Organisation
	t          *testing.T
	workRecord api.WorkRecord
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	organisation := apitest.NewOrganisation(t)
	return fixture{organisation, t, organisation.CreateWorkRecord()}
}

func (f fixture) uploadPhoto(content []byte) *apitest.Response {
	return f.Operative.UploadPhoto(f.workRecord.ID, uuid.New(), content)
}

func (f fixture) fetchPhotos() []api.Photo {
	return f.Supervisor.FetchTicket(f.workRecord.TicketID).WorkRecords[0].Photos
}

// assertPhotoCount checks the work record and the stored files.
func (f fixture) assertPhotoCount(expectedCount int) {
	f.t.Helper()
	assert.Len(f.t, f.fetchPhotos(), expectedCount)
	paths, err := filepath.Glob(filepath.Join(f.Server.Store.(storage.Disk).Directory, "*", "photos", "*"))
	require.NoError(f.t, err)
	assert.Len(f.t, paths, expectedCount)
}

func newJPEG(sizeBytes int) []byte {
	content := make([]byte, sizeBytes)
	copy(content, apitest.JPEG)
	return content
}

func TestPhotoIsServedWithTheTypeOfItsContent(t *testing.T) {
	f := newFixture(t)
	for contentType, content := range map[string]string{"image/jpeg": "\xff\xd8\xff\xe0", "image/png": "\x89PNG\r\n\x1a\n", "image/webp": "RIFF\x00\x00\x00\x00WEBPVP8 "} {
		photo := apitest.Decode[api.Photo](f.uploadPhoto([]byte(content)))

		response := f.Clerk.Get("/photos/" + photo.ID.String())

		assert.Equal(t, contentType, response.Header().Get("Content-Type"))
		assert.Equal(t, content, response.Body.String())
	}
}

func TestSixthPhotoIsRefused(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		f.uploadPhoto(apitest.JPEG).RequireSuccess()
	}

	f.uploadPhoto(apitest.JPEG).RequireRefusal(http.StatusConflict, "too_many_photos")

	f.assertPhotoCount(5)
}

func TestConcurrentUploadsStopAtFivePhotos(t *testing.T) {
	f := newFixture(t)

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() { f.uploadPhoto(apitest.JPEG) })
	}
	group.Wait()

	f.assertPhotoCount(5)
}

func TestPhotoOf10MBIsAccepted(t *testing.T) {
	f := newFixture(t)

	f.uploadPhoto(newJPEG(10 << 20)).RequireSuccess()

	f.assertPhotoCount(1)
}

func TestPhotoAbove10MBIsRefusedWithTheLimit(t *testing.T) {
	f := newFixture(t)

	refusal := f.uploadPhoto(newJPEG(10<<20+1)).RequireRefusal(http.StatusRequestEntityTooLarge, "too_large")

	assert.Equal(t, new(10_485_760), refusal.Limit)
	f.assertPhotoCount(0)
}

func TestFileThatIsNotAnAcceptedImageIsRefusedWhateverItsName(t *testing.T) {
	f := newFixture(t)

	for _, content := range []string{"", "%PDF-1.7", "<svg></svg>", "GIF89a"} {
		f.uploadPhoto([]byte(content)).RequireRefusal(http.StatusUnsupportedMediaType, "unsupported_image")
	}

	f.assertPhotoCount(0)
}

func TestRepeatedUploadAddsOnePhoto(t *testing.T) {
	f := newFixture(t)
	photo := apitest.Decode[api.Photo](f.uploadPhoto(apitest.JPEG))

	repeated := apitest.Decode[api.Photo](f.Operative.UploadPhoto(f.workRecord.ID, photo.ID, apitest.JPEG))

	assert.Equal(t, photo, repeated)
	f.assertPhotoCount(1)
}

func TestIDOfAnotherWorkRecordsPhotoIsRefusedAndOverwritesNothing(t *testing.T) {
	f := newFixture(t)
	photo := apitest.Decode[api.Photo](f.uploadPhoto(apitest.JPEG))

	f.Operative.UploadPhoto(f.CreateWorkRecord().ID, photo.ID, newJPEG(100)).RequireRefusal(http.StatusConflict, "id_taken")

	assert.Equal(t, apitest.JPEG, f.Clerk.Get("/photos/"+photo.ID.String()).Body.Bytes())
}

func TestMalformedIDIsRefused(t *testing.T) {
	f := newFixture(t)

	f.Operative.Upload("/work-records/"+f.workRecord.ID.String()+"/photos", "photo.jpg", apitest.JPEG, map[string]string{"id": "1"}).RequireInvalidField("id")
}

func TestFailedWriteLeavesNoPhotoRecord(t *testing.T) {
	f := newFixture(t)
	f.Server.Store = storage.Disk{Directory: os.DevNull}
	f.Server.Logger = slog.New(slog.DiscardHandler)

	f.uploadPhoto(apitest.JPEG).RequireRefusal(http.StatusInternalServerError, "internal_error")

	assert.Empty(t, f.fetchPhotos())
}

func TestOnlyTheAuthorOfTheWorkCanAddPhotos(t *testing.T) {
	f := newFixture(t)

	f.NewClient(api.RoleOperative).UploadPhoto(f.workRecord.ID, uuid.New(), apitest.JPEG).RequireRefusal(http.StatusForbidden, "not_permitted")
}

func TestDeactivatedUserCanFinishUploading(t *testing.T) {
	f := newFixture(t)
	f.DeactivateUser(f.Operative)

	f.uploadPhoto(apitest.JPEG).RequireSuccess()

	f.assertPhotoCount(1)
}
