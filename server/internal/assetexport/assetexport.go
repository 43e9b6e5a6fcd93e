// Package assetexport writes a list of assets as a CSV file that the importer reads back with no change.
package assetexport

import (
	"bytes"
	"slices"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/assetrow"
	"lampwright/server/internal/csvexport"
	"lampwright/server/internal/model"
	"lampwright/server/internal/readmodel"
)

var statusLabels = map[api.AssetStatus]string{
	api.AssetStatusOk:     "OK",
	api.AssetStatusFaulty: "Faulty",
	api.AssetStatusInWork: "In work",
}

// ExportCSV returns one row for each asset with ids that is not removed, ordered by reference.
func ExportCSV(scope access.Scope, ids []uuid.UUID) (*bytes.Buffer, error) {
	rows, err := loadRows(scope, ids)
	if err != nil {
		return nil, err
	}
	schema, err := assetrow.LoadSchema(scope)
	if err != nil {
		return nil, err
	}
	customColumns := listVisibleColumns(schema, rows)

	var output bytes.Buffer
	writer, err := csvexport.NewWriter(&output)
	if err != nil {
		return nil, err
	}
	var headers []any
	for _, column := range slices.Concat(assetrow.StandardColumns, customColumns) {
		headers = append(headers, column.Header)
	}
	if err := writer.WriteRow(headers...); err != nil {
		return nil, err
	}
	for _, row := range rows {
		var values []any
		for _, column := range assetrow.StandardColumns {
			values = append(values, getStandardValue(schema, row, column.Key))
		}
		for _, column := range customColumns {
			values = append(values, row.Values[column.Key])
		}
		if err := writer.WriteRow(values...); err != nil {
			return nil, err
		}
	}
	return &output, writer.Flush()
}

func loadRows(scope access.Scope, ids []uuid.UUID) ([]assetrow.Row, error) {
	rows, err := assetrow.Load(scope, ids)
	if err != nil {
		return nil, err
	}
	if err := readmodel.RequireAllFound("asset", ids, rows, func(row assetrow.Row) uuid.UUID { return row.ID }); err != nil {
		return nil, err
	}
	return slices.DeleteFunc(rows, func(row assetrow.Row) bool { return row.Status == api.AssetStatusRemoved }), nil
}

// listVisibleColumns returns the columns of the custom fields that the type of at least one of rows shows.
func listVisibleColumns(schema assetrow.Schema, rows []assetrow.Row) []assetrow.Column {
	isExportedType := map[uuid.UUID]bool{}
	for _, row := range rows {
		isExportedType[row.TypeID] = true
	}
	return slices.DeleteFunc(schema.ListCustomColumns(), func(column assetrow.Column) bool {
		return !slices.ContainsFunc(schema.Fields, func(field model.FieldDefinition) bool {
			return field.Key == column.Key && !field.Hidden && isExportedType[field.AssetTypeID]
		})
	})
}

func getStandardValue(schema assetrow.Schema, row assetrow.Row, key string) any {
	switch api.ImportTarget(key) {
	case api.ImportTargetReference:
		return row.Reference
	case api.ImportTargetAssetType:
		index := slices.IndexFunc(schema.Types, func(assetType model.AssetType) bool { return assetType.ID == row.TypeID })
		return schema.Types[index].Name
	case assetrow.StatusKey:
		return statusLabels[row.Status]
	case api.ImportTargetLatitude:
		return row.Lat
	case api.ImportTargetLongitude:
		return row.Lng
	default:
		return row.Values[key]
	}
}
