package importer

import (
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/assetrow"
	"lampwright/server/internal/importer/table"
	"lampwright/server/internal/model"
)

const (
	maxBatchRowCount = 5000
	maxBatchBytes    = 8 << 20
	// cellOverheadBytes approximates the memory of a cell and its parsed value, apart from the text.
	cellOverheadBytes = 80
)

// job is one preview or import of a file.
type job struct {
	scope   access.Scope
	request Request
	file    *table.Table
	// isApplying makes the job lock the matched assets and store the new fields.
	isApplying bool

	// prepare sets the remaining fields.
	schema      assetrow.Schema
	defaultType model.AssetType
	centre      api.Position
	layout      *layout
	survey      *survey
	matcher     *matcher
	// pillarsByReference has lower-case keys. It grows with each feeder pillar that the file creates.
	pillarsByReference map[string]storedAsset
	report             *report
}

// batchHandler receives the plans of the rows of a batch that create or update an asset.
type batchHandler func(plans []rowPlan, batchRowCount int) error

func (job *job) run(handleBatch batchHandler) error {
	if err := job.prepare(); err != nil {
		return err
	}
	if job.layout.assetType == nil {
		return job.processRows(func(table.Row) bool { return true }, handleBatch)
	}
	// Feeder pillars go first, so that a circuit can name one that is further down the file.
	if err := job.processRows(job.isFeederPillar, handleBatch); err != nil {
		return err
	}
	return job.processRows(func(row table.Row) bool { return !job.isFeederPillar(row) }, handleBatch)
}

func (job *job) prepare() (err error) {
	if job.schema, job.defaultType, err = loadSchema(job.scope, job.request); err != nil {
		return err
	}
	err = job.scope.DB.Raw("SELECT centre_lat AS lat, centre_lng AS lng FROM organisations WHERE id = ?", job.scope.OrgID).Scan(&job.centre).Error
	if err != nil {
		return err
	}
	mapping := job.request.Mapping
	if mapping == nil {
		mapping = suggestMapping(job.file, job.schema, job.defaultType)
	}
	job.report = newReport(mapping, job.file.RowCount)
	if job.layout, err = resolveLayout(job.file, mapping, job.schema); err != nil {
		return err
	}
	if job.survey, err = job.surveyRows(); err != nil {
		return err
	}
	if job.matcher, err = job.loadMatcher(); err != nil {
		return err
	}
	if job.pillarsByReference, err = loadFeederPillars(job.scope); err != nil {
		return err
	}
	return job.defineNewFields()
}

func (job *job) processRows(isIncluded func(table.Row) bool, handleBatch batchHandler) error {
	var batch []table.Row
	batchBytes := 0
	for row, err := range job.file.Rows() {
		if err != nil {
			return err
		}
		if !isIncluded(row) {
			continue
		}
		batch = append(batch, row)
		for _, cell := range row.Cells {
			batchBytes += len(cell.Text) + cellOverheadBytes
		}
		if len(batch) == maxBatchRowCount || batchBytes >= maxBatchBytes {
			if err := job.processBatch(batch, handleBatch); err != nil {
				return err
			}
			batch, batchBytes = batch[:0], 0
		}
	}
	return job.processBatch(batch, handleBatch)
}

func (job *job) processBatch(batch []table.Row, handleBatch batchHandler) error {
	var rows []identifiedRow
	var matchedIDs []uuid.UUID
	for _, tableRow := range batch {
		row, failure := job.identifyRow(tableRow)
		if failure != nil {
			job.report.addFailure(row, failure)
			continue
		}
		rows = append(rows, row)
		if row.matchedID != uuid.Nil {
			matchedIDs = append(matchedIDs, row.matchedID)
		}
	}
	statesByID, err := loadAssetStates(job.scope, matchedIDs)
	if err != nil {
		return err
	}

	var plans []rowPlan
	for _, row := range rows {
		plan, failure := job.planRow(row, statesByID[row.matchedID])
		if failure != nil {
			job.report.addFailure(row, failure)
			continue
		}
		job.report.addPlan(plan)
		if plan.isNew || len(plan.changes) > 0 {
			plans = append(plans, plan)
		}
	}
	return handleBatch(plans, len(batch))
}
