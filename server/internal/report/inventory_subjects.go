package report

import "slices"

func listStandardAssetFields(catalogue catalogue) []field {
	return []field{
		// A new asset can reuse the reference of a deleted one, whose history must stay a separate group.
		newTextField("reference", "Asset", "CASE WHEN assets.removed_at IS NULL THEN assets.reference ELSE assets.reference || ' (deleted)' END"),
		newLookupField("type", "Asset type", "assets.type_id", catalogue.AssetTypes),
		newTextField("street", "Street", "assets.street").asOptional(),
		newTextField("location_description", "Location", "assets.location_description").asOptional(),
	}
}

var componentFields = []field{
	newTextField("component_kind", "Component", "components.kind"),
	newTextField("make", "Make", "components.make").asOptional(),
	newNumberField("wattage_w", "Wattage (W)", "components.wattage_w").asOptional(),
	newDateField("installed_on", "Installed", "components.installed_on").asOptional(),
	newDateField("guarantee_ends_on", "Guarantee ends", "components.guarantee_ends_on").asOptional(),
}

func buildAssetSubject(context subjectContext) subject {
	return subject{
		from:         "assets LEFT JOIN assets AS pillars ON pillars.id = assets.circuit_id AND pillars.org_id = @org_id",
		condition:    "assets.org_id = @org_id AND assets.removed_at IS NULL",
		recordID:     "assets.id",
		defaultOrder: "lower(assets.reference)",
		fields: slices.Concat(context.assetFields, []field{
			newEnumField("status", "Status", "assets.status", assetStatusOptions),
			newNumberField("wattage_w", "Wattage (W)", "assets.total_wattage_w").asOptional(),
			newTextField("circuit", "Feeder pillar", "pillars.reference").asOptional(),
			newDatetimeField("created_at", "Added", "assets.created_at"),
		}),
		defaultColumns: []string{"reference", "type", "street", "status"},
		measures: []measure{
			countRecords("Assets"),
			countMatches("faulty_count", "Faulty", "assets.status = 'faulty'"),
			countMatches("in_work_count", "In work", "assets.status = 'in_work'"),
		},
	}
}

func buildComponentSubject(context subjectContext) subject {
	return subject{
		from:         "components" + buildJoin("assets", "components.asset_id"),
		condition:    "components.org_id = @org_id AND components.removed_on IS NULL AND assets.removed_at IS NULL",
		recordID:     "components.asset_id",
		defaultOrder: "lower(assets.reference), components.kind, components.id",
		fields: slices.Concat(componentFields, []field{
			newTextField("supplier", "Supplier", "components.supplier").asOptional(),
		}, context.assetFields),
		defaultColumns: []string{"reference", "component_kind", "make", "wattage_w", "installed_on", "guarantee_ends_on"},
		measures: []measure{
			countRecords("Components"),
			newMeasure("total_wattage_w", "Total load (W)", "round(CAST(%s AS numeric), 3)", "sum(components.wattage_w)"),
		},
	}
}
