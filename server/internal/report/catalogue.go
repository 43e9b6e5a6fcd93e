package report

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
)

// catalogue is the part of an organisation's settings that reports depend on.
type catalogue struct {
	AnnualBurningHours int
	EnergyPricePerKwh  *decimal.Decimal
	AssetTypes         []api.ReportOption `gorm:"serializer:json"`
	FaultCodes         []api.ReportOption `gorm:"serializer:json"`
	Users              []api.ReportOption `gorm:"serializer:json"`
	CustomFields       []customField      `gorm:"serializer:json"`
}

const catalogueSQL = `
SELECT annual_burning_hours, energy_price_per_kwh,
	(SELECT json_agg(json_build_object('value', id, 'label', name) ORDER BY lower(name))
		FROM asset_types WHERE org_id = organisations.id) AS asset_types,
	(SELECT json_agg(json_build_object('value', id, 'label', label) ORDER BY lower(label))
		FROM fault_codes WHERE org_id = organisations.id) AS fault_codes,
	(SELECT json_agg(json_build_object('value', id, 'label', display_name) ORDER BY lower(display_name))
		FROM users WHERE org_id = organisations.id) AS users,
	(SELECT json_agg(field_definitions ORDER BY sort_order, key, id)
		FROM field_definitions WHERE org_id = organisations.id) AS custom_fields
FROM organisations WHERE id = ?`

func loadCatalogue(scope access.Scope) (catalogue, error) {
	var loaded catalogue
	err := scope.DB.Raw(catalogueSQL, scope.OrgID).Scan(&loaded).Error
	return loaded, err
}

func (c catalogue) hasAssetType(id uuid.UUID) bool {
	_, isFound := findOption(c.AssetTypes, id.String())
	return isFound
}

// newSubjectContext limits the custom fields to those of typeID, unless it is nil.
func (c catalogue) newSubjectContext(typeID *uuid.UUID, bound parameters) (subjectContext, error) {
	if typeID != nil && !c.hasAssetType(*typeID) {
		return subjectContext{}, apperror.NotFound("type_id", typeID)
	}
	assetFields := slices.Concat(listStandardAssetFields(c), buildCustomFields(c.CustomFields, typeID, bound))
	return subjectContext{catalogue: c, assetFields: assetFields}, nil
}

// ListFields returns the allow-list of a subject.
func ListFields(scope access.Scope, params api.ListReportFieldsParams) (api.ReportFieldList, error) {
	catalogue, err := loadCatalogue(scope)
	if err != nil {
		return api.ReportFieldList{}, err
	}
	context, err := catalogue.newSubjectContext(params.TypeID, newParameters(scope))
	if err != nil {
		return api.ReportFieldList{}, err
	}
	subject := subjectBuilders[params.Subject](context)
	items := make([]api.ReportField, len(subject.fields))
	for index, field := range subject.fields {
		items[index] = api.ReportField{Column: field.ReportColumn, Operators: append([]api.ReportOperator{}, field.operators...)}
	}
	return api.ReportFieldList{Items: items, DefaultColumns: subject.defaultColumns}, nil
}
