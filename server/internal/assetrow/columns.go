package assetrow

import (
	"fmt"
	"slices"
	"strings"
	"unicode"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/model"
)

// StatusKey is the key of the one exported column that cannot be imported.
const StatusKey = "status"

// Column is a column of an exported list.
type Column struct {
	Header string
	// Key is an api.ImportTarget or StatusKey for a standard column, and the field key for a custom one.
	Key string
}

// StandardColumns lists the columns that precede the custom fields.
var StandardColumns = []Column{
	{"Reference", string(api.ImportTargetReference)},
	{"Asset type", string(api.ImportTargetAssetType)},
	{"Asset status", StatusKey},
	{"Street", string(api.ImportTargetStreet)},
	{"Location description", string(api.ImportTargetLocationDescription)},
	{"Latitude", string(api.ImportTargetLatitude)},
	{"Longitude", string(api.ImportTargetLongitude)},
	{"Circuit", string(api.ImportTargetCircuitID)},
	{"Wattage (W)", string(api.ImportTargetLanternWattageW)},
	{"Lantern make", string(api.ImportTargetLanternMake)},
	{"Lantern supplier", string(api.ImportTargetLanternSupplier)},
	{"Lantern install date", string(api.ImportTargetLanternInstalledOn)},
	{"Lantern guarantee (months)", string(api.ImportTargetLanternGuaranteeMonths)},
}

// Schema holds an organisation's asset types and custom fields, each in display order.
type Schema struct {
	Types  []model.AssetType
	Fields []model.FieldDefinition
}

// LoadSchema returns the schema of the actor's organisation.
func LoadSchema(scope access.Scope) (Schema, error) {
	var schema Schema
	if err := scope.InOrganisation().Order("created_at, name").Find(&schema.Types).Error; err != nil {
		return Schema{}, err
	}
	err := scope.InOrganisation().Order("sort_order, key, id").Find(&schema.Fields).Error
	return schema, err
}

// ListCustomColumns returns one column for each field key. Its header is the field's label, followed by
// the key when another column has the same normalised header.
func (schema Schema) ListCustomColumns() []Column {
	var columns []Column
	for _, field := range schema.Fields {
		if !slices.ContainsFunc(columns, func(column Column) bool { return column.Key == field.Key }) {
			columns = append(columns, Column{Header: field.Label, Key: field.Key})
		}
	}
	countByHeader := map[string]int{"": 1}
	for _, column := range slices.Concat(StandardColumns, columns) {
		countByHeader[NormaliseHeader(column.Header)]++
	}
	for index, column := range columns {
		if countByHeader[NormaliseHeader(column.Header)] > 1 {
			columns[index].Header = fmt.Sprintf("%s (%s)", column.Header, column.Key)
		}
	}
	return columns
}

// NormaliseHeader returns the letters and digits of header in lower case.
func NormaliseHeader(header string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, header)
}
