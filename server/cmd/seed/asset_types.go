package main

import (
	"time"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/settings"
)

var (
	treeSpecies = []string{"Common lime", "Norway maple", "Silver birch", "Wych elm", "Rowan", "English oak"}

	heightField     = api.CreateFieldRequest{Key: new("height"), Label: "Height (m)", Kind: api.FieldKindNumber}
	lastTestedField = api.CreateFieldRequest{Key: new("last_tested"), Label: "Last tested", Kind: api.FieldKindDate}
	ownerField      = api.CreateFieldRequest{Key: new("owner"), Label: "Owner", Kind: api.FieldKindText}
)

var extraFaultCodes = []api.CreateFaultCodeRequest{
	{Code: "OBS", Label: "Branches over a light", DefaultPriority: api.PriorityP3, CheckGuarantees: new(false)},
	{Code: "COVER", Label: "Loose cover", DefaultPriority: api.PriorityP2, CheckGuarantees: new(false)},
}

type assetTypeDefinition struct {
	// icon is also the type's name in inventory.json.
	icon, name, defaultFaultCode string
	isLighting                   bool
	fields                       []api.CreateFieldRequest
}

var assetTypes = []assetTypeDefinition{
	{icon: "column", name: "Column", defaultFaultCode: "OUT", isLighting: true, fields: []api.CreateFieldRequest{
		heightField,
		{Key: new("material"), Label: "Material", Kind: api.FieldKindChoice, Options: []string{"Steel", "Aluminium", "Cast iron", "Concrete"}},
		ownerField,
		lastTestedField,
		{Key: new("heritage"), Label: "Heritage", Kind: api.FieldKindBool},
	}},
	{icon: "pillar", name: "Feeder pillar", defaultFaultCode: "DMG", fields: []api.CreateFieldRequest{
		{Key: new("supply_point"), Label: "Supply point", Kind: api.FieldKindText, Required: new(true)},
		{Key: new("main_fuse"), Label: "Main fuse (A)", Kind: api.FieldKindNumber},
		{Key: new("metered"), Label: "Metered", Kind: api.FieldKindBool},
		ownerField,
		lastTestedField,
	}},
	{icon: "bollard", name: "Bollard", defaultFaultCode: "OUT", isLighting: true, fields: []api.CreateFieldRequest{ownerField, lastTestedField}},
	{icon: "sign", name: "Lit sign", defaultFaultCode: "OUT", isLighting: true, fields: []api.CreateFieldRequest{heightField, ownerField, lastTestedField}},
	{icon: "tree", name: "Tree", defaultFaultCode: "OBS", fields: []api.CreateFieldRequest{
		{Key: new("species"), Label: "Species", Kind: api.FieldKindChoice, Options: treeSpecies},
		heightField,
		ownerField,
		{Key: new("protected"), Label: "Protected", Kind: api.FieldKindBool},
	}},
	{icon: "manhole", name: "Manhole", defaultFaultCode: "COVER", fields: []api.CreateFieldRequest{
		{Key: new("load_class"), Label: "Load class", Kind: api.FieldKindChoice, Options: []string{"B125", "C250", "D400"}},
		{Key: new("depth"), Label: "Depth (m)", Kind: api.FieldKindNumber},
		ownerField,
	}},
}

func (demo *demo) createAssetTypes() error {
	scope := demo.newSetupScope(demo.admin)
	if err := demo.createFaultCodes(scope); err != nil {
		return err
	}
	demo.assetTypeIDs = map[string]uuid.UUID{}
	for _, definition := range assetTypes {
		// Types are listed in order of creation.
		scope.Now = scope.Now.Add(time.Minute)
		assetType, err := settings.CreateAssetType(scope, api.CreateAssetTypeRequest{
			Name:               definition.name,
			Icon:               &definition.icon,
			DefaultFaultCodeID: new(demo.faultCodeIDs[definition.defaultFaultCode]),
			IsLighting:         &definition.isLighting,
			IsFeederPillar:     new(definition.icon == "pillar"),
		})
		if err != nil {
			return err
		}
		demo.assetTypeIDs[definition.icon] = assetType.ID
		for _, field := range definition.fields {
			if _, err := settings.CreateField(scope, assetType.ID, field); err != nil {
				return err
			}
		}
	}
	return nil
}

func (demo *demo) createFaultCodes(scope access.Scope) error {
	for _, request := range extraFaultCodes {
		if _, err := settings.CreateFaultCode(scope, request); err != nil {
			return err
		}
	}
	lookups, err := settings.GetLookups(scope)
	demo.faultCodeIDs = map[string]uuid.UUID{}
	for _, faultCode := range lookups.FaultCodes {
		demo.faultCodeIDs[faultCode.Code] = faultCode.ID
	}
	return err
}
