package importer

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/assetrow"
	"lampwright/server/internal/importer/parse"
	"lampwright/server/internal/importer/table"
	"lampwright/server/internal/model"
	"lampwright/server/internal/optional"
)

// standardFieldKinds has the targets that are read like a custom field. Each is also an api.StandardFieldKey.
var standardFieldKinds = map[api.ImportTarget]api.FieldKind{
	api.ImportTargetStreet:                 api.FieldKindText,
	api.ImportTargetLocationDescription:    api.FieldKindText,
	api.ImportTargetCircuitID:              api.FieldKindText,
	api.ImportTargetLanternWattageW:        api.FieldKindNumber,
	api.ImportTargetLanternMake:            api.FieldKindText,
	api.ImportTargetLanternSupplier:        api.FieldKindText,
	api.ImportTargetLanternInstalledOn:     api.FieldKindDate,
	api.ImportTargetLanternGuaranteeMonths: api.FieldKindNumber,
}

// column is a mapped column of the file.
type column struct {
	table.Column
	mapping api.ImportColumnMapping
	// fieldsByTypeID holds the field that the column fills, for each asset type that has it.
	fieldsByTypeID map[uuid.UUID]model.FieldDefinition

	// The survey sets conventions and, for a new choice field, options.
	conventions parse.Conventions
	options     []string
}

// getCell returns the column's cell of row, or the user's replacement for it. A nil column is empty.
func (column *column) getCell(row table.Row) table.Cell {
	if column == nil {
		return table.Cell{}
	}
	cell := row.GetCell(column.Index)
	if replacement, isReplaced := column.mapping.Replacements[cell.Text]; isReplaced {
		return table.Cell{Text: table.CleanText(replacement)}
	}
	return cell
}

func (column *column) hasKind(kind api.FieldKind) bool {
	for _, field := range column.fieldsByTypeID {
		if field.Kind == kind {
			return true
		}
	}
	return false
}

// layout is a mapping resolved against a file. A column is nil when nothing is mapped to it.
type layout struct {
	reference, assetType                          *column
	latitude, longitude, easting, northing, point *column
	// valueColumns are the columns of standard, lantern and custom fields.
	valueColumns []*column
}

func (layout *layout) hasPosition() bool {
	return layout.latitude != nil || layout.easting != nil || layout.point != nil
}

func resolveLayout(file *table.Table, mapping api.ImportMapping, schema assetrow.Schema) (*layout, error) {
	if err := validateMapping(mapping); err != nil {
		return nil, err
	}
	columnsByTarget := map[api.ImportTarget]*column{}
	var valueColumns []*column
	for _, item := range mapping {
		index := slices.IndexFunc(file.Columns, func(column table.Column) bool { return column.Name == item.Column })
		if index < 0 {
			return nil, newMappingError("column %q is not in the file", item.Column)
		}
		resolved := &column{Column: file.Columns[index], mapping: item, fieldsByTypeID: findFields(item, schema)}
		if item.Target == api.ImportTargetCustomField && len(resolved.fieldsByTypeID) == 0 {
			return nil, newMappingError("field_key of column %q is not the key of a custom field", item.Column)
		}
		columnsByTarget[item.Target] = resolved
		if len(resolved.fieldsByTypeID) > 0 {
			valueColumns = append(valueColumns, resolved)
		}
	}
	return &layout{
		reference:    columnsByTarget[api.ImportTargetReference],
		assetType:    columnsByTarget[api.ImportTargetAssetType],
		latitude:     columnsByTarget[api.ImportTargetLatitude],
		longitude:    columnsByTarget[api.ImportTargetLongitude],
		easting:      columnsByTarget[api.ImportTargetEasting],
		northing:     columnsByTarget[api.ImportTargetNorthing],
		point:        columnsByTarget[api.ImportTargetPoint],
		valueColumns: valueColumns,
	}, nil
}

func validateMapping(mapping api.ImportMapping) error {
	type destination struct {
		target api.ImportTarget
		name   string
	}
	isMapped := map[destination]bool{}
	for _, item := range mapping {
		key := destination{target: item.Target}
		switch item.Target {
		case api.ImportTargetCustomField:
			key.name = optional.GetOr(item.FieldKey, "")
		case api.ImportTargetNewField, api.ImportTargetIgnore:
			key.name = item.Column
		}
		if isMapped[key] {
			return newMappingError("column %q has the same target as an earlier item", item.Column)
		}
		isMapped[key] = true
	}
	hasTarget := func(target api.ImportTarget) bool { return isMapped[destination{target: target}] }
	if hasTarget(api.ImportTargetLatitude) != hasTarget(api.ImportTargetLongitude) ||
		hasTarget(api.ImportTargetEasting) != hasTarget(api.ImportTargetNorthing) {
		return newPositionNotMappedError()
	}
	return nil
}

// findFields returns the field that item fills on each asset type. A new field has no key yet, unless the
// type has a field with its label, as it has after an earlier import with the same mapping.
func findFields(item api.ImportColumnMapping, schema assetrow.Schema) map[uuid.UUID]model.FieldDefinition {
	fieldsByTypeID := map[uuid.UUID]model.FieldDefinition{}
	for _, assetType := range schema.Types {
		if kind, isStandard := standardFieldKinds[item.Target]; isStandard {
			fieldsByTypeID[assetType.ID] = model.FieldDefinition{Key: string(item.Target), Kind: kind}
		} else if item.Target == api.ImportTargetNewField {
			fieldsByTypeID[assetType.ID] = model.FieldDefinition{Label: item.Column, Kind: optional.GetOr(item.FieldKind, api.FieldKindText)}
		}
	}
	for _, field := range schema.Fields {
		hasKey := item.Target == api.ImportTargetCustomField && field.Key == optional.GetOr(item.FieldKey, "")
		hasLabel := item.Target == api.ImportTargetNewField && strings.EqualFold(field.Label, item.Column)
		if hasKey || hasLabel {
			fieldsByTypeID[field.AssetTypeID] = field
		}
	}
	return fieldsByTypeID
}
