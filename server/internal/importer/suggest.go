package importer

import (
	"math"
	"regexp"
	"slices"
	"strings"

	"lampwright/server/api"
	"lampwright/server/internal/assetrow"
	"lampwright/server/internal/importer/parse"
	"lampwright/server/internal/importer/table"
	"lampwright/server/internal/model"
)

const notFound = -1

var identifierHeaderPattern = regexp.MustCompile(`((?i:[ _-](id|ref|reference|number|num|no))|ID|Id|Ref|Number|No)\W*$`)

// suggester assigns targets in order of confidence. Each column and each target is assigned once.
type suggester struct {
	file    *table.Table
	mapping api.ImportMapping
}

// suggestMapping returns one item for each column of file.
func suggestMapping(file *table.Table, schema assetrow.Schema, defaultType model.AssetType) api.ImportMapping {
	suggester := suggester{file: file, mapping: api.ImportMapping{}}
	for _, column := range file.Columns {
		suggester.mapping = append(suggester.mapping, api.ImportColumnMapping{Column: column.Name, Target: api.ImportTargetIgnore})
	}
	suggester.assignPosition()
	hasReferenceColumn := suggester.assignByHeader(api.ImportTargetReference, hasValues)
	hasTypeColumn := suggester.assignByHeader(api.ImportTargetAssetType, func(column table.Column) bool {
		return slices.ContainsFunc(schema.Types, func(assetType model.AssetType) bool {
			return slices.ContainsFunc(column.Samples, func(cell table.Cell) bool { return strings.EqualFold(cell.Text, assetType.Name) })
		})
	})
	suggester.assignCustomFields(schema, slices.DeleteFunc(slices.Clone(schema.Fields), func(field model.FieldDefinition) bool {
		return field.Hidden || (!hasTypeColumn && field.AssetTypeID != defaultType.ID)
	}))
	for target := range standardFieldKinds {
		if defaultType.IsLighting || hasTypeColumn || !isLanternKey(string(target)) || target == api.ImportTargetLanternWattageW {
			suggester.assignByHeader(target, func(column table.Column) bool { return !hasPoints(column) })
		}
	}
	if !hasReferenceColumn {
		suggester.assign(api.ImportTargetReference, suggester.findFallbackReference())
	}
	return suggester.mapping
}

// assignPosition prefers a GeoJSON geometry, then degrees, then WKT, then the grid, which converts less exactly.
func (suggester suggester) assignPosition() {
	if suggester.file.Format == table.FormatGeoJSON && hasValues(suggester.file.Columns[0]) {
		suggester.assign(api.ImportTargetPoint, 0)
		return
	}
	latitude, longitude := api.ImportTargetLatitude, api.ImportTargetLongitude
	easting, northing := api.ImportTargetEasting, api.ImportTargetNorthing
	switch {
	case suggester.assignPair(longitude, latitude, headersByTarget[longitude], headersByTarget[latitude], hasValues):
	case suggester.assignPair(longitude, latitude, xHeaders, yHeaders, hasDegrees):
	case suggester.assign(api.ImportTargetPoint, suggester.findColumn(hasPoints)):
	case suggester.assignPair(easting, northing, headersByTarget[easting], headersByTarget[northing], hasValues):
	default:
		suggester.assignPair(easting, northing, xHeaders, yHeaders, hasValues)
	}
}

func (suggester suggester) assignPair(xTarget, yTarget api.ImportTarget, xNames, yNames []string, isSuitable func(table.Column) bool) bool {
	xIndex, yIndex := suggester.findByHeader(xNames, isSuitable), suggester.findByHeader(yNames, isSuitable)
	return xIndex != notFound && yIndex != notFound && suggester.assign(xTarget, xIndex) && suggester.assign(yTarget, yIndex)
}

// assignCustomFields matches the headers of an exported list first, then the labels and keys of fields.
func (suggester suggester) assignCustomFields(schema assetrow.Schema, fields []model.FieldDefinition) {
	candidates := schema.ListCustomColumns()
	isAvailable := map[string]bool{}
	for _, field := range fields {
		candidates = append(candidates, assetrow.Column{Header: field.Label, Key: field.Key}, assetrow.Column{Header: field.Key, Key: field.Key})
		isAvailable[field.Key] = true
	}
	isNotStandard := func(column table.Column) bool {
		return !slices.ContainsFunc(assetrow.StandardColumns, func(standard assetrow.Column) bool { return standard.Header == column.Name })
	}
	for _, candidate := range candidates {
		index := suggester.findByHeader([]string{assetrow.NormaliseHeader(candidate.Header)}, isNotStandard)
		if index != notFound && isAvailable[candidate.Key] {
			suggester.mapping[index].Target, suggester.mapping[index].FieldKey = api.ImportTargetCustomField, &candidate.Key
			isAvailable[candidate.Key] = false
		}
	}
}

func (suggester suggester) assignByHeader(target api.ImportTarget, isSuitable func(table.Column) bool) bool {
	return suggester.assign(target, suggester.findByHeader(headersByTarget[target], isSuitable))
}

// assign reports whether it gave target to the column at index.
func (suggester suggester) assign(target api.ImportTarget, index int) bool {
	if index == notFound || slices.ContainsFunc(suggester.mapping, func(item api.ImportColumnMapping) bool { return item.Target == target }) {
		return false
	}
	suggester.mapping[index].Target = target
	return true
}

func (suggester suggester) findByHeader(headers []string, isSuitable func(table.Column) bool) int {
	for _, header := range headers {
		index := suggester.findColumn(func(column table.Column) bool {
			return assetrow.NormaliseHeader(column.Name) == header && isSuitable(column)
		})
		if index != notFound {
			return index
		}
	}
	return notFound
}

// findColumn returns the index of the first suitable column that has no target yet.
func (suggester suggester) findColumn(isSuitable func(table.Column) bool) int {
	for index, column := range suggester.file.Columns {
		if suggester.mapping[index].Target == api.ImportTargetIgnore && isSuitable(column) {
			return index
		}
	}
	return notFound
}

// findFallbackReference prefers an identifier without repeats, then one that a GIS generated, then one with few repeats.
func (suggester suggester) findFallbackReference() int {
	isUniqueIdentifier := func(column table.Column) bool { return suggester.isIdentifier(column) && suggester.isUnique(column) }
	if index := suggester.findColumn(isUniqueIdentifier); index != notFound {
		return index
	}
	if index := suggester.findByHeader(generatedIDHeaders, hasValues); index != notFound {
		return index
	}
	return suggester.findColumn(suggester.isIdentifier)
}

// isIdentifier rejects a column like "Unit no", whose numbers start again in each street.
func (suggester suggester) isIdentifier(column table.Column) bool {
	const minDistinctShare = 0.9
	sampledRowCount := min(suggester.file.RowCount, table.MaxSampleCount)
	isGenerated := slices.Contains(generatedIDHeaders, assetrow.NormaliseHeader(column.Name))
	return !isGenerated && identifierHeaderPattern.MatchString(column.Name) &&
		float64(len(listDistinctTexts(column))) >= minDistinctShare*float64(sampledRowCount)
}

// isUnique reports whether every row has a different value. A read error is left for the import to report.
func (suggester suggester) isUnique(column table.Column) bool {
	isSeen := map[string]bool{"": true}
	for row, err := range suggester.file.Rows() {
		text := row.GetCell(column.Index).Text
		if err != nil || isSeen[text] {
			return false
		}
		isSeen[text] = true
	}
	return true
}

func hasValues(column table.Column) bool {
	return len(column.Samples) > 0
}

func hasPoints(column table.Column) bool {
	return isTrueOfMostSamples(column, func(text string) bool {
		_, _, err := parse.Point(text)
		return err == nil
	})
}

func hasDegrees(column table.Column) bool {
	return isTrueOfMostSamples(column, func(text string) bool {
		degrees, err := parse.Degrees(text)
		return err == nil && degrees != 0 && math.Abs(degrees) <= maxLongitude
	})
}

func isTrueOfMostSamples(column table.Column, isMatch func(text string) bool) bool {
	return countSamples(column, isMatch)*2 > len(column.Samples)
}
