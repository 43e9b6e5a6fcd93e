package report

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/database"
	"lampwright/server/internal/event"
)

type savedReport struct {
	ID         uuid.UUID
	OrgID      uuid.UUID
	Name       string
	Definition api.ReportDefinition `gorm:"serializer:json"`
}

func (record savedReport) toAPI(unavailableFields []api.UnavailableReportField) api.SavedReport {
	return api.SavedReport{ID: record.ID, Name: record.Name, Definition: record.Definition, UnavailableFields: unavailableFields}
}

// ListSaved returns the organisation's saved reports, each checked against the current settings.
func ListSaved(scope access.Scope) (api.SavedReportList, error) {
	var records []savedReport
	if err := scope.InOrganisation().Order("lower(name)").Find(&records).Error; err != nil {
		return api.SavedReportList{}, err
	}
	catalogue, err := loadCatalogue(scope)
	if err != nil {
		return api.SavedReportList{}, err
	}
	items := make([]api.SavedReport, len(records))
	for index, record := range records {
		unavailableFields, err := findUnavailableFields(scope, catalogue, record.Definition)
		if err != nil {
			return api.SavedReportList{}, err
		}
		items[index] = record.toAPI(unavailableFields)
	}
	return api.SavedReportList{Items: items}, nil
}

// CreateSaved saves a new report.
func CreateSaved(scope access.Scope, request api.SaveReportRequest) (api.SavedReport, error) {
	return saveReport(scope, uuid.New(), request, func(db *gorm.DB, record savedReport) *gorm.DB {
		return db.Create(&record)
	})
}

// UpdateSaved replaces the name and definition of a saved report.
func UpdateSaved(scope access.Scope, id uuid.UUID, request api.SaveReportRequest) (api.SavedReport, error) {
	return saveReport(scope, id, request, func(db *gorm.DB, record savedReport) *gorm.DB {
		return db.Where("id = ? AND org_id = ?", id, scope.OrgID).Select("name", "definition").Updates(&record)
	})
}

// DeleteSaved deletes a saved report.
func DeleteSaved(scope access.Scope, id uuid.UUID) error {
	return writeReport(scope, id, func(db *gorm.DB) *gorm.DB {
		return db.Delete(&savedReport{}, "id = ? AND org_id = ?", id, scope.OrgID)
	})
}

func saveReport(scope access.Scope, id uuid.UUID, request api.SaveReportRequest, store func(*gorm.DB, savedReport) *gorm.DB) (api.SavedReport, error) {
	if _, err := prepareQuery(scope, api.RunReportRequest{Definition: &request.Definition}); err != nil {
		return api.SavedReport{}, err
	}
	record := savedReport{ID: id, OrgID: scope.OrgID, Name: strings.TrimSpace(request.Name), Definition: request.Definition}
	err := writeReport(scope, id, func(db *gorm.DB) *gorm.DB { return store(db, record) })
	if database.IsUniqueViolation(err, "saved_reports_name_key") {
		return api.SavedReport{}, apperror.Conflict("report_name_taken", "name %q is used by another report", record.Name)
	}
	return record.toAPI([]api.UnavailableReportField{}), err
}

// writeReport runs a statement that must affect the report with id, and publishes the reports topic.
func writeReport(scope access.Scope, id uuid.UUID, execute func(*gorm.DB) *gorm.DB) error {
	return scope.Transact(func(scope access.Scope) error {
		result := execute(scope.DB)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return apperror.NotFound("report", id)
		}
		return event.PublishTopics(scope, api.EventTopicReports)
	})
}
