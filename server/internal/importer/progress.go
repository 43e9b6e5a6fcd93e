package importer

import (
	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/access"
)

// GetProgress returns the progress of the organisation's running import. Both counts are 0 when there is none.
func GetProgress(scope access.Scope) (api.ImportProgress, error) {
	var progress api.ImportProgress
	// A transaction holds a lock on its own id until it ends.
	err := scope.InOrganisation().Table("import_progress").
		Where("transaction_id IN (SELECT transactionid FROM pg_locks)").
		Scan(&progress).Error
	return progress, err
}

// progressRecorder needs a scope outside the import's transaction, whose writes are invisible until it commits.
type progressRecorder struct {
	scope             access.Scope
	transactionID     string
	processedRowCount int
	rowCount          int
}

// start records an import that runs until transaction ends.
func (progress *progressRecorder) start(transaction *gorm.DB) error {
	if err := transaction.Raw("SELECT pg_current_xact_id()::xid::text").Scan(&progress.transactionID).Error; err != nil {
		return err
	}
	return progress.advance(0)
}

func (progress *progressRecorder) advance(rowCount int) error {
	progress.processedRowCount += rowCount
	return progress.scope.DB.Exec(`
		INSERT INTO import_progress (org_id, transaction_id, processed_row_count, row_count) VALUES (?, ?::text::xid, ?, ?)
		ON CONFLICT (org_id) DO UPDATE SET transaction_id = excluded.transaction_id,
			processed_row_count = excluded.processed_row_count, row_count = excluded.row_count`,
		progress.scope.OrgID, progress.transactionID, progress.processedRowCount, progress.rowCount).Error
}
