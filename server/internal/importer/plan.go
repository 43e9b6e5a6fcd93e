package importer

import (
	"strings"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/asset"
)

// rowPlan is what a row without errors does to its asset.
type rowPlan struct {
	assetID    uuid.UUID
	typeID     uuid.UUID
	reference  string
	isNew      bool
	hasLantern bool
	// position is where the asset is after the import.
	position api.Position
	// values holds the values to write, by field key.
	values    api.FieldValues
	circuitID *uuid.UUID
	// changes and conflicts are empty for a new asset. An overwritten conflict is in both.
	changes, conflicts []api.ImportChange
}

// planRow compares row with stored, which is nil for a new asset.
func (job *job) planRow(row identifiedRow, stored *assetState) (plan rowPlan, failure *failure) {
	if stored == nil {
		plan, failure = job.planCreation(row)
	} else {
		plan, failure = job.planUpdate(row, stored)
	}
	if pillarReference, hasCircuit := plan.values[circuitKey].(string); hasCircuit {
		plan.circuitID = new(job.pillarsByReference[strings.ToLower(pillarReference)].ID)
	}
	return plan, failure
}

func (job *job) planCreation(row identifiedRow) (rowPlan, *failure) {
	if row.position == nil {
		return rowPlan{}, newFailure(api.ImportErrorCodeMissingPosition)
	}
	if failure := job.validateDistance(*row.position); failure != nil {
		return rowPlan{}, failure
	}
	cellValues, failure := job.readValues(row, nil)
	if failure != nil {
		return rowPlan{}, failure
	}
	values := make(api.FieldValues, len(cellValues))
	for _, cell := range cellValues {
		values[cell.key] = cell.value
	}
	for _, field := range job.schema.Fields {
		if field.Required && !field.Hidden && field.AssetTypeID == row.assetType.ID && values[field.Key] == nil {
			return rowPlan{}, newFailure(api.ImportErrorCodeMissingRequiredValue, field.Label)
		}
	}

	// Version 7 ids follow the order of the file, so rows at one position match the same assets next time.
	created := storedAsset{ID: uuid.Must(uuid.NewV7()), Reference: row.reference}
	if created.Reference == "" {
		created.Reference = job.matcher.generateReference()
	}
	if row.assetType.IsFeederPillar {
		job.pillarsByReference[strings.ToLower(created.Reference)] = created
	}
	return rowPlan{
		assetID: created.ID, typeID: row.assetType.ID, reference: created.Reference, isNew: true, position: *row.position, values: values,
	}, nil
}

func (job *job) planUpdate(row identifiedRow, stored *assetState) (rowPlan, *failure) {
	if stored.TypeID != row.assetType.ID {
		return rowPlan{}, newFailure(api.ImportErrorCodeTypeMismatch)
	}
	differences, failure := job.listDifferences(row, stored)
	if failure != nil {
		return rowPlan{}, failure
	}
	plan := rowPlan{
		assetID: stored.ID, typeID: stored.TypeID, reference: stored.Reference, hasLantern: stored.HasLantern,
		position: api.Position{Lat: stored.Lat, Lng: stored.Lng}, values: api.FieldValues{},
	}
	for _, difference := range differences {
		if stored.isEdited(difference.FieldKey, difference.StoredValue) {
			plan.conflicts = append(plan.conflicts, difference)
			if !job.request.OverwriteConflicts {
				continue
			}
		}
		if difference.FieldKey == wattageKey && stored.HasSharedWattage {
			return rowPlan{}, newFailure(api.ImportErrorCodeSeveralComponents)
		}
		plan.changes = append(plan.changes, difference)
		if difference.FieldKey == string(api.StandardFieldKeyPosition) {
			plan.position = *row.position
		} else {
			plan.values[difference.FieldKey] = difference.FileValue
		}
	}
	return plan, nil
}

// listDifferences compares positions as history shows them, which is to about 10 cm.
func (job *job) listDifferences(row identifiedRow, stored *assetState) ([]api.ImportChange, *failure) {
	var differences []api.ImportChange
	addIfDifferent := func(cell cellValue, storedValue any) {
		if cell.value != storedValue {
			differences = append(differences, api.ImportChange{
				Line: row.Line, Reference: stored.Reference, FieldKey: cell.key, Column: cell.columnName, StoredValue: storedValue, FileValue: cell.value,
			})
		}
	}

	if row.position != nil {
		cell := cellValue{key: string(api.StandardFieldKeyPosition), columnName: "Position", value: asset.FormatPosition(row.position.Lat, row.position.Lng)}
		addIfDifferent(cell, asset.FormatPosition(stored.Lat, stored.Lng))
		if failure := job.validateDistance(*row.position); failure != nil && len(differences) > 0 {
			return nil, failure
		}
	}
	cellValues, failure := job.readValues(row, stored.Values)
	for _, cell := range cellValues {
		addIfDifferent(cell, stored.Values[cell.key])
	}
	return differences, failure
}

func (job *job) validateDistance(position api.Position) *failure {
	if isDistant(position, job.centre) {
		return newFailure(api.ImportErrorCodeDistantPosition, asset.FormatPosition(position.Lat, position.Lng), maxDistanceKm)
	}
	return nil
}
