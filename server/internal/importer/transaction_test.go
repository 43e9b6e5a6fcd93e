package importer_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
	"lampwright/server/internal/model"
)

func (f fixture) getProgress() api.ImportProgress {
	return apitest.Decode[api.ImportProgress](f.Admin.Get("/imports/progress"))
}

// startBlockedImport starts an import of rowCount rows, whose last row waits for an uncommitted asset with the
// same reference. finishImport commits that asset and returns the import's response.
func startBlockedImport(t *testing.T, f fixture, rowCount int) (finishImport func() *apitest.Response) {
	t.Helper()
	transaction := f.Server.DB.Begin()
	require.NoError(t, transaction.Create(&model.Asset{
		ID: uuid.New(), OrgID: f.ID, TypeID: f.GetColumnTypeID(), Reference: fmt.Sprint("L-", rowCount-1),
		Status: api.AssetStatusOk, Custom: api.FieldValues{},
	}).Error)
	responses := make(chan *apitest.Response, 1)
	go func() { responses <- f.upload("apply", buildLargeCSV(rowCount)) }()
	apitest.WaitUntilBlockedBy(t, transaction)

	return func() *apitest.Response {
		require.NoError(t, transaction.Commit().Error)
		return <-responses
	}
}

func TestProgressCountsTheRowsOfARunningImport(t *testing.T) {
	f := newFixture(t)
	finishImport := startBlockedImport(t, f, 5001)
	defer finishImport()

	assert.Equal(t, api.ImportProgress{ProcessedRowCount: 5000, RowCount: 5001}, f.getProgress())
}

func TestProgressIsEmptyAfterAnImport(t *testing.T) {
	f := newFixture(t)
	f.applyFile(oneLightCSV)

	assert.Equal(t, api.ImportProgress{}, f.getProgress())
}

func TestSecondImportIsRefusedWhileOneIsRunning(t *testing.T) {
	f := newFixture(t)
	finishImport := startBlockedImport(t, f, 1)
	defer finishImport()

	f.upload("apply", oneLightCSV).RequireRefusal(http.StatusConflict, "import_in_progress")
}

func TestFailureInTheLastBatchImportsNothing(t *testing.T) {
	f := newFixture(t)
	finishImport := startBlockedImport(t, f, 5001)

	finishImport().RequireRefusal(http.StatusConflict, "reference_taken")

	assert.Equal(t, []string{"L-5000"}, f.listReferences())
}
