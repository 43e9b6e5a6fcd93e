package main

// defect is a kind of fault with the way in which it is reported and repaired.
type defect struct {
	assetType, faultCode string
	// yearlyCount is how many were repaired in the past year.
	yearlyCount int
	// usualRepairDays is the longest that most repairs take. It is 0 for an emergency.
	usualRepairDays int
	callerNotes     []string

	workType string
	// replacedKind is the kind of component that the repair replaces, or empty.
	replacedKind string
	workNotes    []string
}

var (
	lampOut = defect{
		assetType: "column", faultCode: "OUT", yearlyCount: 120, usualRepairDays: 2,
		callerNotes: []string{
			"Resident says it has been out since the weekend.",
			"Very dark by the crossing. The caller walks this way from the tram.",
			"Out for three nights, according to the shop next to it.",
			"The caller's entrance is in complete darkness.",
		},
		workType: "Lantern replaced", replacedKind: "Lantern",
		workNotes: []string{"Driver failed. Replaced the lantern and tested.", "Water in the lantern. Replaced like for like.", "LED board burnt out. New lantern fitted."},
	}
	flickering = defect{
		assetType: "column", faultCode: "FLK", yearlyCount: 40, usualRepairDays: 2,
		callerNotes: []string{"Flashes all night into a bedroom window.", "Goes on and off every few minutes."},
		workType:    "Repaired",
		workNotes:   []string{"Loose neutral at the cut-out. Remade the connection.", "Corroded fuse carrier cleaned and refitted."},
	}
	dayBurner = defect{
		assetType: "column", faultCode: "DAY", yearlyCount: 34, usualRepairDays: 20,
		callerNotes: []string{"Has been on day and night for a week.", "Still lit at midday."},
		workType:    "Component replaced", replacedKind: "Photocell",
		workNotes: []string{"Photocell stuck on. Replaced and checked switching.", "Cracked photocell replaced."},
	}
	dimLight = defect{
		assetType: "column", faultCode: "DIM", yearlyCount: 18, usualRepairDays: 20,
		callerNotes: []string{"Much dimmer than the lights on either side."},
		workType:    "Cleaned",
		workNotes:   []string{"Bowl was very dirty. Cleaned and resealed."},
	}
	doorMissing = defect{
		assetType: "column", faultCode: "DOOR", yearlyCount: 10,
		callerNotes: []string{"Door is off and wires can be seen. Children pass here on the way to school."},
		workType:    "Repaired",
		workNotes:   []string{"Wiring undamaged. Fitted a new door and a steel band."},
	}
	knockedDown = defect{
		assetType: "bollard", faultCode: "DOWN", yearlyCount: 6,
		callerNotes: []string{"Hit by a delivery van and lying across the pavement."},
		workType:    "Repaired",
		workNotes:   []string{"Reset on its base, reconnected and tested."},
	}
	signOut = defect{
		assetType: "sign", faultCode: "OUT", yearlyCount: 14, usualRepairDays: 2,
		callerNotes: []string{"The sign at the stop is not lit."},
		workType:    "Lantern replaced", replacedKind: "Lantern",
		workNotes: []string{"Sign light replaced."},
	}
	overgrownTree = defect{
		assetType: "tree", faultCode: "OBS", yearlyCount: 16, usualRepairDays: 24,
		callerNotes: []string{"Branches hide the light and the path is in shadow."},
		workType:    "Pruned",
		workNotes:   []string{"Cut back to two metres from the lantern."},
	}
	looseCover = defect{
		assetType: "manhole", faultCode: "COVER", yearlyCount: 12, usualRepairDays: 2,
		callerNotes: []string{"The cover bangs whenever a car goes over it."},
		workType:    "Repaired",
		workNotes:   []string{"Frame rebedded and cover seated."},
	}

	defects = []defect{lampOut, flickering, dayBurner, dimLight, doorMissing, knockedDown, signOut, overgrownTree, looseCover}
)
