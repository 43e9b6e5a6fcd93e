package main

import (
	"fmt"
	"hash/crc32"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"lampwright/server/api"
	"lampwright/server/internal/asset"
)

type inventoryFile struct {
	Assets []*demoAsset
}

// demoAsset is a record of inventory.json with the state that the history needs.
type demoAsset struct {
	Type, Reference, Street, Location string
	Lat, Lng                          float64
	// Setting is "main_road", "side_street" or "path". Only columns have it.
	Setting string
	// Circuit is the reference of a feeder pillar that comes earlier in the file.
	Circuit string

	id               uuid.UUID
	activeComponents []api.ComponentInput
	reservedDaysAgo  []int
}

// product is a component that can be bought. The makes and suppliers are invented.
type product struct {
	kind, make, supplier string
	wattageW             *float64
	guaranteeMonths      int
}

var (
	mainRoadLantern = product{"Lantern", "Boreal Avenue 90", "Norrsken Lighting", new(90.0), 60}
	streetLantern   = product{"Lantern", "Boreal Street 40", "Norrsken Lighting", new(40.0), 60}
	pathLantern     = product{"Lantern", "Kajo Park 24", "Kajo Luminaires", new(24.0), 48}
	heritageLantern = product{"Lantern", "Regent Globe 55", "Harbour Foundry", new(55.0), 84}
	sodiumLantern   = product{"Lantern", "Meridian SON 70", "Baltic Lamp Supply", new(70.0), 24}
	bollardLantern  = product{"Lantern", "Kajo Base 11", "Kajo Luminaires", new(11.0), 36}
	signLantern     = product{"Lantern", "Waymark Downlight 8", "Baltic Lamp Supply", new(8.0), 36}
	photocell       = product{"Photocell", "Duskline P20", "Duskline Controls", nil, 24}

	heritageStreets = []string{"Pohjoisesplanadi", "Eteläesplanadi", "Aleksanterinkatu", "Bulevardi"}
)

func (product product) toComponent(installedAt time.Time) api.ComponentInput {
	return api.ComponentInput{
		ID:              new(uuid.New()),
		Kind:            product.kind,
		Make:            &product.make,
		Supplier:        &product.supplier,
		WattageW:        product.wattageW,
		GuaranteeMonths: &product.guaranteeMonths,
		InstalledOn:     &types.Date{Time: installedAt.Truncate(day)},
	}
}

func (demo *demo) createInventory(inventory inventoryFile) error {
	scope := demo.newSetupScope(demo.admin)
	idsByReference := map[string]*uuid.UUID{}
	demo.assets = inventory.Assets
	for _, record := range demo.assets {
		record.id = uuid.New()
		idsByReference[record.Reference] = &record.id

		// A street is lit in one project and tested in one round, so its assets share their products and dates.
		streetRandom := rand.New(rand.NewPCG(uint64(crc32.ChecksumIEEE([]byte(record.Street+record.Type+record.Setting))), 1))
		installedAt := scope.Now.AddDate(0, 0, -30-streetRandom.IntN(9*365))
		testedOn := scope.Now.AddDate(0, 0, -streetRandom.IntN(5*365)).Format(time.DateOnly)
		values, products := demo.generateAttributes(record, streetRandom, testedOn)
		for _, product := range products {
			record.activeComponents = append(record.activeComponents, product.toComponent(installedAt))
		}
		_, err := asset.Create(scope, api.CreateAssetRequest{
			ID:                  &record.id,
			TypeID:              demo.assetTypeIDs[record.Type],
			Reference:           record.Reference,
			Lat:                 record.Lat,
			Lng:                 record.Lng,
			Street:              &record.Street,
			LocationDescription: &record.Location,
			CircuitID:           idsByReference[record.Circuit],
			Custom:              values,
			Components:          record.activeComponents,
		})
		if err != nil {
			return fmt.Errorf("create asset %s: %w", record.Reference, err)
		}
	}
	// Without statistics, the history would run on query plans made for empty tables.
	return demo.db.Exec("ANALYZE assets, components").Error
}

func (demo *demo) generateAttributes(record *demoAsset, streetRandom *rand.Rand, testedOn string) (api.FieldValues, []product) {
	switch record.Type {
	case "column":
		values, lantern := generateColumnAttributes(record, streetRandom)
		values["last_tested"] = testedOn
		return values, []product{lantern, photocell}
	case "pillar":
		return api.FieldValues{
			"supply_point": fmt.Sprintf("SP-%d", 40000+demo.random.IntN(9000)),
			"main_fuse":    pickItem(demo.random, 35.0, 63.0, 80.0),
			"metered":      demo.random.IntN(4) > 0,
			"owner":        "City",
			"last_tested":  testedOn,
		}, nil
	case "bollard":
		lantern := bollardLantern
		// Every real inventory has gaps, which the energy report lists as unknown.
		if demo.random.IntN(10) == 0 {
			lantern.wattageW = nil
		}
		return api.FieldValues{"owner": "City", "last_tested": testedOn}, []product{lantern}
	case "sign":
		return api.FieldValues{"height": 3.0, "owner": "Transport", "last_tested": testedOn}, []product{signLantern}
	case "tree":
		return api.FieldValues{
			"species":   pickItem(streetRandom, treeSpecies...),
			"height":    float64(6 + demo.random.IntN(14)),
			"owner":     "Parks",
			"protected": demo.random.IntN(8) == 0,
		}, nil
	default:
		return api.FieldValues{
			"load_class": pickItem(demo.random, "B125", "C250", "D400"),
			"depth":      float64(8+demo.random.IntN(20)) / 10,
			"owner":      pickItem(demo.random, "City", "Water"),
		}, nil
	}
}

func generateColumnAttributes(record *demoAsset, streetRandom *rand.Rand) (api.FieldValues, product) {
	switch {
	case slices.Contains(heritageStreets, record.Street):
		return api.FieldValues{"height": 5.0, "material": "Cast iron", "owner": "City", "heritage": true}, heritageLantern
	case record.Setting == "main_road":
		return api.FieldValues{"height": 10.0, "material": "Steel", "owner": "City", "heritage": false}, mainRoadLantern
	case record.Setting == "path":
		return api.FieldValues{"height": 4.5, "material": "Aluminium", "owner": "Parks", "heritage": false}, pathLantern
	case streetRandom.IntN(4) == 0:
		return api.FieldValues{"height": 8.0, "material": "Concrete", "owner": "City", "heritage": false}, sodiumLantern
	default:
		return api.FieldValues{"height": 6.0, "material": "Steel", "owner": "City", "heritage": false}, streetLantern
	}
}
