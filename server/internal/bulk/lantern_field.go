package bulk

import (
	"encoding/json"
	"fmt"
	"maps"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/claim"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
	"lampwright/server/internal/readmodel"
)

const activeLanternSQL = "components.is_lantern AND components.removed_on IS NULL"

// lanternField is a column of every active lantern of an asset.
type lanternField struct {
	column  string
	sqlType string
	kind    api.FieldKind
	// absentSQL is what the column stores for an absent value.
	absentSQL string
	maximum   float64
}

var lanternFields = map[api.StandardFieldKey]lanternField{
	api.StandardFieldKeyLanternMake:        {column: "make", sqlType: "text", kind: api.FieldKindText, absentSQL: "''"},
	api.StandardFieldKeyLanternSupplier:    {column: "supplier", sqlType: "text", kind: api.FieldKindText, absentSQL: "''"},
	api.StandardFieldKeyLanternInstalledOn: {column: "installed_on", sqlType: "date", kind: api.FieldKindDate, absentSQL: "NULL"},
	api.StandardFieldKeyLanternWattageW: {
		column: "wattage_w", sqlType: "double precision", kind: api.FieldKindNumber, absentSQL: "NULL", maximum: asset.MaxWattageW,
	},
	api.StandardFieldKeyLanternGuaranteeMonths: {
		column: "guarantee_months", sqlType: "integer", kind: api.FieldKindNumber, absentSQL: "0", maximum: asset.MaxGuaranteeMonths,
	},
}

func (lantern lanternField) buildValueSQL() string {
	return fmt.Sprintf("nullif(components.%s, %s)", lantern.column, lantern.absentSQL)
}

func (lantern lanternField) buildCondition(text string) clause.Expr {
	return gorm.Expr(fmt.Sprintf(`EXISTS (
		SELECT FROM components WHERE components.asset_id = assets.id AND components.org_id = assets.org_id AND %s
			AND lower(?) IN (lower(components.%s::text), lower(coalesce(%s::text, '')))
	)`, activeLanternSQL, lantern.column, lantern.buildValueSQL()), text)
}

func (lantern lanternField) planChanges(scope access.Scope, assets []model.Asset, newValue any) ([]model.BulkChange, error) {
	after, err := lantern.normaliseValue(newValue)
	if err != nil {
		return nil, err
	}
	assetsByID := readmodel.IndexByID(assets, model.Asset.GetID)
	var lanterns []struct {
		ID, AssetID uuid.UUID
		Value       any `gorm:"serializer:json"`
	}
	err = scope.InOrganisation().Table("components").
		Select("id, asset_id, to_jsonb("+lantern.buildValueSQL()+") AS value").
		Where("asset_id = ANY(?) AND "+activeLanternSQL, database.UUIDArray(slices.Collect(maps.Keys(assetsByID)))).
		Order("id").
		Find(&lanterns).Error

	changes := make([]model.BulkChange, len(lanterns))
	for index, component := range lanterns {
		changes[index] = newChange(assetsByID[component.AssetID], component.Value, after)
		changes[index].ComponentID = component.ID
	}
	return changes, err
}

func (lantern lanternField) normaliseValue(value any) (any, error) {
	normalised, err := normaliseStandardValue(lantern.kind, value)
	number, isNumber := normalised.(float64)
	switch {
	case normalised != nil && lantern.kind == api.FieldKindDate:
		return normalised, validateInstallationDate(normalised.(string))
	case !isNumber:
		return normalised, err
	case number < 0 || number > lantern.maximum:
		return nil, newInvalidValueError("%s is %v, must be between 0 and %v", lantern.column, number, lantern.maximum)
	case lantern.sqlType == "integer" && number != math.Trunc(number):
		return nil, newInvalidValueError("%s is %v, must be an integer", lantern.column, number)
	case lantern.absentSQL == "0" && number == 0:
		return nil, nil
	default:
		return number, nil
	}
}

func validateInstallationDate(text string) error {
	date, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return err
	}
	return asset.ValidateInstallationDate("new_value", date)
}

func (lantern lanternField) writeChanges(scope access.Scope, changes []model.BulkChange) error {
	changesJSON, err := json.Marshal(changes)
	if err != nil {
		return err
	}
	statement := fmt.Sprintf(`
		UPDATE components SET %s = coalesce(changes.after, %s)
		FROM json_to_recordset(?) AS changes (component_id uuid, after %s)
		WHERE components.id = changes.component_id AND components.org_id = ?`,
		lantern.column, lantern.absentSQL, lantern.sqlType)
	if err := scope.DB.Exec(statement, string(changesJSON), scope.OrgID).Error; err != nil {
		return err
	}
	assetIDs := slices.Collect(maps.Keys(collectAssetIDs(changes)))
	if err := claim.CopySuppliers(scope, assetIDs); err != nil {
		return err
	}
	return asset.MarkChanged(scope, assetIDs, api.EventTopicBulkBatches)
}
