package importer

import (
	"database/sql"
	"encoding/json"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/claim"
	"lampwright/server/internal/database"
	"lampwright/server/internal/readmodel"
)

// In assetRecord and lanternRecord, nil leaves a stored value alone.
type assetRecord struct {
	ID                  uuid.UUID       `json:"id"`
	TypeID              uuid.UUID       `json:"type_id"`
	Reference           string          `json:"reference"`
	Lat                 float64         `json:"lat"`
	Lng                 float64         `json:"lng"`
	Street              any             `json:"street"`
	LocationDescription any             `json:"location_description"`
	CircuitID           *uuid.UUID      `json:"circuit_id"`
	Custom              api.FieldValues `json:"custom"`
	// TotalWattageW applies to a new asset, whose only component is the row's lantern.
	TotalWattageW any `json:"total_wattage_w"`
}

type lanternRecord struct {
	AssetID         uuid.UUID `json:"asset_id"`
	Make            any       `json:"make"`
	WattageW        any       `json:"wattage_w"`
	Supplier        any       `json:"supplier"`
	InstalledOn     any       `json:"installed_on"`
	GuaranteeMonths any       `json:"guarantee_months"`
}

const (
	insertAssetsSQL = `
		INSERT INTO assets (id, org_id, type_id, reference, lat, lng, street, location_description,
			circuit_id, custom, total_wattage_w, created_at, updated_at)
		SELECT id, @org_id, type_id, reference, lat, lng, coalesce(street, ''), coalesce(location_description, ''),
			circuit_id, custom, total_wattage_w, @now, @now
		FROM json_populate_recordset(NULL::assets, @records)`

	// An import cannot change a status, so this statement does the rest of what asset.MarkChanged would
	// without writing each row a second time.
	updateAssetsSQL = `
		UPDATE assets SET lat = file.lat, lng = file.lng,
			street = coalesce(file.street, assets.street),
			location_description = coalesce(file.location_description, assets.location_description),
			circuit_id = coalesce(file.circuit_id, assets.circuit_id),
			custom = assets.custom || file.custom, ` + asset.AssignTotalWattageSQL + `,
			version = assets.version + 1, updated_at = greatest(assets.updated_at, @now)
		FROM json_populate_recordset(NULL::assets, @records) AS file
		WHERE assets.id = file.id AND assets.org_id = @org_id`

	insertLanternsSQL = `
		INSERT INTO components (id, org_id, asset_id, kind, make, wattage_w, supplier, installed_on, guarantee_months, created_at)
		SELECT gen_random_uuid(), @org_id, asset_id, 'Lantern', coalesce(make, ''), wattage_w, coalesce(supplier, ''),
			installed_on, coalesce(guarantee_months, 0), @now
		FROM json_populate_recordset(NULL::components, @records)`

	updateLanternsSQL = `
		UPDATE components SET make = coalesce(file.make, components.make),
			wattage_w = coalesce(file.wattage_w, components.wattage_w),
			supplier = coalesce(file.supplier, components.supplier),
			installed_on = coalesce(file.installed_on, components.installed_on),
			guarantee_months = coalesce(file.guarantee_months, components.guarantee_months)
		FROM json_populate_recordset(NULL::components, @records) AS file
		WHERE components.asset_id = file.asset_id AND components.org_id = @org_id
			AND components.is_lantern AND components.removed_on IS NULL`
)

// writePlans stores a batch in a fixed number of statements.
func writePlans(scope access.Scope, plans []rowPlan) error {
	var newAssets, updatedAssets []assetRecord
	var newLanterns, updatedLanterns []lanternRecord
	var changes []asset.Change
	for _, plan := range plans {
		if plan.isNew {
			newAssets = append(newAssets, plan.toAssetRecord())
		} else {
			updatedAssets = append(updatedAssets, plan.toAssetRecord())
		}
		if lantern, hasValues := plan.toLanternRecord(); hasValues && plan.hasLantern {
			updatedLanterns = append(updatedLanterns, lantern)
		} else if hasValues {
			newLanterns = append(newLanterns, lantern)
		}
		for _, change := range plan.changes {
			changes = append(changes, asset.Change{AssetID: plan.assetID, FieldKey: change.FieldKey, Before: change.StoredValue, After: change.FileValue})
		}
	}

	err := writeRecords(scope, insertAssetsSQL, newAssets)
	if database.IsUniqueViolation(err, "assets_reference_key") {
		return apperror.Conflict("reference_taken", "an asset with a reference of the file was added during the import")
	}
	if err != nil {
		return err
	}
	if err := writeRecords(scope, insertLanternsSQL, newLanterns); err != nil {
		return err
	}
	if err := writeRecords(scope, updateLanternsSQL, updatedLanterns); err != nil {
		return err
	}
	if err := writeRecords(scope, updateAssetsSQL, updatedAssets); err != nil {
		return err
	}
	correctedAssetIDs := readmodel.CollectIDs(updatedLanterns, func(lantern lanternRecord) uuid.UUID { return lantern.AssetID })
	if err := claim.CopySuppliers(scope, correctedAssetIDs); err != nil {
		return err
	}
	return asset.RecordChanges(scope, api.ChangeSourceImport, changes)
}

func writeRecords[Record any](scope access.Scope, statement string, records []Record) error {
	if len(records) == 0 {
		return nil
	}
	recordsJSON, err := json.Marshal(records)
	if err != nil {
		return err
	}
	return scope.DB.Exec(statement, sql.Named("records", string(recordsJSON)), sql.Named("org_id", scope.OrgID), sql.Named("now", scope.Now)).Error
}

func (plan rowPlan) toAssetRecord() assetRecord {
	custom := api.FieldValues{}
	for key, value := range plan.values {
		if !isStandardKey(key) {
			custom[key] = value
		}
	}
	return assetRecord{
		ID:                  plan.assetID,
		TypeID:              plan.typeID,
		Reference:           plan.reference,
		Lat:                 plan.position.Lat,
		Lng:                 plan.position.Lng,
		Street:              plan.values[string(api.StandardFieldKeyStreet)],
		LocationDescription: plan.values[string(api.StandardFieldKeyLocationDescription)],
		CircuitID:           plan.circuitID,
		Custom:              custom,
		TotalWattageW:       plan.values[wattageKey],
	}
}

func (plan rowPlan) toLanternRecord() (record lanternRecord, hasValues bool) {
	record = lanternRecord{
		AssetID:         plan.assetID,
		Make:            plan.values[string(api.StandardFieldKeyLanternMake)],
		WattageW:        plan.values[wattageKey],
		Supplier:        plan.values[string(api.StandardFieldKeyLanternSupplier)],
		InstalledOn:     plan.values[string(api.StandardFieldKeyLanternInstalledOn)],
		GuaranteeMonths: plan.values[guaranteeKey],
	}
	return record, record != lanternRecord{AssetID: plan.assetID}
}
