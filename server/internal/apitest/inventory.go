package apitest

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
)

const copiedAssetColumns = "org_id, type_id, lat, lng, street, location_description, status, custom, circuit_id, created_at, updated_at, removed_at"

// Insert writes model records directly to the database.
func (organisation *Organisation) Insert(records any) {
	organisation.t.Helper()
	require.NoError(organisation.t, sharedDatabase.Create(records).Error)
}

// GetFaultCodeID returns the id of a starter fault code: OUT is p2, DAY is p3 and DOOR is p1.
func (organisation *Organisation) GetFaultCodeID(code string) uuid.UUID {
	organisation.t.Helper()
	var faultCode model.FaultCode
	require.NoError(organisation.t, sharedDatabase.Take(&faultCode, "org_id = ? AND code = ?", organisation.ID, code).Error)
	return faultCode.ID
}

// InsertAssetType stores assetType with a new id and OUT as its default fault code.
func (organisation *Organisation) InsertAssetType(assetType model.AssetType) model.AssetType {
	organisation.t.Helper()
	assetType.ID = uuid.New()
	assetType.OrgID = organisation.ID
	assetType.Icon = "column"
	assetType.DefaultFaultCodeID = organisation.GetFaultCodeID("OUT")
	assetType.CreatedAt = organisation.Now()
	organisation.Insert(&assetType)
	return assetType
}

// GetColumnTypeID returns the id of the lighting type "Column", which it creates on first use.
func (organisation *Organisation) GetColumnTypeID() uuid.UUID {
	organisation.t.Helper()
	if organisation.columnTypeID == uuid.Nil {
		organisation.columnTypeID = organisation.InsertAssetType(model.AssetType{Name: "Column", IsLighting: true}).ID
	}
	return organisation.columnTypeID
}

// InsertField stores field, by default as a text field of the Column type that is labelled with its key.
func (organisation *Organisation) InsertField(field model.FieldDefinition) model.FieldDefinition {
	organisation.t.Helper()
	field.ID = uuid.New()
	field.OrgID = organisation.ID
	field.Label = cmp.Or(field.Label, field.Key)
	field.Kind = cmp.Or(field.Kind, api.FieldKindText)
	if field.AssetTypeID == uuid.Nil {
		field.AssetTypeID = organisation.GetColumnTypeID()
	}
	if field.Options == nil {
		field.Options = []string{}
	}
	organisation.Insert(&field)
	return field
}

// InsertAsset stores asset, by default as an ok Column at Centre with a generated reference.
func (organisation *Organisation) InsertAsset(asset model.Asset) model.Asset {
	organisation.t.Helper()
	asset = organisation.applyAssetDefaults(asset)
	organisation.Insert(&asset)
	return asset
}

// InsertAssets stores count copies of template with generated references and returns their ids.
func (organisation *Organisation) InsertAssets(count int, template model.Asset) []uuid.UUID {
	organisation.t.Helper()
	ids := []uuid.UUID{organisation.InsertAsset(template).ID}
	var references []string
	for range count - 1 {
		ids = append(ids, uuid.New())
		references = append(references, organisation.generateReference())
	}
	// PostgreSQL copies the first row, because GORM is slow with thousands of rows under the race detector.
	require.NoError(organisation.t, sharedDatabase.Exec(`
		INSERT INTO assets (id, reference, `+copiedAssetColumns+`)
		SELECT copies.id, copies.reference, `+copiedAssetColumns+`
		FROM assets, unnest(?::uuid[], ?::text[]) AS copies (id, reference)
		WHERE assets.id = ?`, database.UUIDArray(ids[1:]), database.Array(references), ids[0]).Error)
	return ids
}

func (organisation *Organisation) generateReference() string {
	organisation.assetCount++
	return fmt.Sprintf("A-%05d", organisation.assetCount)
}

func (organisation *Organisation) applyAssetDefaults(asset model.Asset) model.Asset {
	asset.ID = uuid.New()
	asset.OrgID = organisation.ID
	asset.Reference = cmp.Or(asset.Reference, organisation.generateReference())
	asset.Status = cmp.Or(asset.Status, api.AssetStatusOk)
	asset.Version = 1
	asset.CreatedAt = organisation.Now()
	asset.UpdatedAt = organisation.Now()
	if asset.Lat == 0 && asset.Lng == 0 {
		asset.Lat, asset.Lng = Centre.Lat, Centre.Lng
	}
	if asset.TypeID == uuid.Nil {
		asset.TypeID = organisation.GetColumnTypeID()
	}
	if asset.Custom == nil {
		asset.Custom = api.FieldValues{}
	}
	return asset
}

// InsertComponent stores component, by default as a Lantern.
func (organisation *Organisation) InsertComponent(component model.Component) model.Component {
	organisation.t.Helper()
	component.ID = uuid.New()
	component.OrgID = organisation.ID
	component.Kind = cmp.Or(component.Kind, "Lantern")
	component.CreatedAt = organisation.Now()
	organisation.Insert(&component)
	scope := access.Scope{Actor: access.Actor{OrgID: organisation.ID}, DB: sharedDatabase.DB}
	require.NoError(organisation.t, asset.StoreTotalWattage(scope, component.AssetID))
	return component
}
