package importer

import (
	"context"
	"errors"

	"lampwright/server/api"
	"lampwright/server/internal/access"
)

// GetProgress returns the progress of the organisation's running import. Both counts are 0 when there is none.
func GetProgress(scope access.Scope) (api.ImportProgress, error) {
	var progress api.ImportProgress
	err := scope.InOrganisation().Table("import_progress").Scan(&progress).Error
	return progress, err
}

// progressRecorder needs a scope outside the import's transaction, whose writes nobody sees until it commits.
type progressRecorder struct {
	scope             access.Scope
	processedRowCount int
	rowCount          int
}

// track keeps a progress record while command runs.
func (progress *progressRecorder) track(command func() error) error {
	if err := progress.advance(0); err != nil {
		return err
	}
	commandErr := command()
	db := progress.scope.DB.WithContext(context.WithoutCancel(progress.scope.DB.Statement.Context))
	return errors.Join(commandErr, db.Exec("DELETE FROM import_progress WHERE org_id = ?", progress.scope.OrgID).Error)
}

func (progress *progressRecorder) advance(rowCount int) error {
	progress.processedRowCount += rowCount
	return progress.scope.DB.Exec(`
		INSERT INTO import_progress (org_id, processed_row_count, row_count) VALUES (?, ?, ?)
		ON CONFLICT (org_id) DO UPDATE SET processed_row_count = excluded.processed_row_count, row_count = excluded.row_count`,
		progress.scope.OrgID, progress.processedRowCount, progress.rowCount).Error
}
