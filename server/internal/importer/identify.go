package importer

import (
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/importer/table"
	"lampwright/server/internal/model"
)

const maxReferenceLength = 100

// identifiedRow is a row whose reference, type and position have been read.
type identifiedRow struct {
	table.Row
	// reference is empty for a new asset whose reference is to be generated.
	reference string
	assetType model.AssetType
	// position is nil when its cells are empty.
	position *api.Position
	// matchedID is uuid.Nil for a new asset.
	matchedID uuid.UUID
}

func (job *job) identifyRow(tableRow table.Row) (identifiedRow, *failure) {
	row := identifiedRow{Row: tableRow, reference: job.layout.reference.getCell(tableRow).Text}
	if row.HasExtraCells {
		return row, newFailure(api.ImportErrorCodeExtraCells)
	}
	if job.layout.reference != nil {
		if failure := validateReference(row.reference); failure != nil {
			return row, failure
		}
		key := strings.ToLower(row.reference)
		if firstLine := job.survey.firstLineByReference[key]; firstLine != row.Line {
			return row, newFailure(api.ImportErrorCodeRepeatedReference, firstLine)
		}
		row.matchedID = job.matcher.assetsByReference[key].ID
	}

	var isKnownType bool
	if row.assetType, isKnownType = job.findType(tableRow); !isKnownType {
		column := job.layout.assetType
		if failure := job.reportUnreadableCell(column, tableRow, api.ImportErrorCodeUnknownType); failure != nil {
			return row, failure
		}
	}

	coordinates, failure := job.layout.readCoordinates(tableRow)
	if coordinates == nil {
		return row, failure
	}
	position, failure := coordinates.toPosition()
	if failure != nil {
		return row, failure
	}
	row.position = &position
	if job.layout.reference == nil {
		stored := job.matcher.takeByPosition(row.assetType.ID, position)
		row.matchedID, row.reference = stored.ID, stored.Reference
	}
	return row, nil
}

func validateReference(reference string) *failure {
	switch {
	case reference == "":
		return newFailure(api.ImportErrorCodeMissingReference)
	case utf8.RuneCountInString(reference) > maxReferenceLength:
		return newFailure(api.ImportErrorCodeTextTooLong, "Reference", quoteText(reference))
	case table.RoundedIntegerPattern.MatchString(reference):
		return newFailure(api.ImportErrorCodeInvalidReference, quoteText(reference))
	default:
		return nil
	}
}

// findType returns the asset type that row names, or else the default type.
func (job *job) findType(row table.Row) (assetType model.AssetType, isKnown bool) {
	name := job.layout.assetType.getCell(row).Text
	for _, candidate := range job.schema.Types {
		if strings.EqualFold(candidate.Name, name) {
			return candidate, true
		}
	}
	return job.defaultType, name == ""
}

func (job *job) isFeederPillar(row table.Row) bool {
	assetType, _ := job.findType(row)
	return assetType.IsFeederPillar
}
