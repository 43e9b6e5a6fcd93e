package main

import (
	"time"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/bulk"
)

// scheduleOfficeWork adds an old bulk update and one that can still be undone.
func (demo *demo) scheduleOfficeWork() {
	demo.scheduleOwnerChange(demo.pickTime(120, 9, 16), "column", "Elielinaukio", "Transport")
	demo.scheduleOwnerChange(demo.now.Add(-15*time.Minute), "tree", "Mannerheimintie", "City")
}

func (demo *demo) scheduleOwnerChange(appliedAt time.Time, assetType, street, owner string) {
	filter := &api.BulkFilter{TypeID: new(demo.assetTypeIDs[assetType]), Street: &street}
	demo.schedule(appliedAt, demo.supervisor, func(scope access.Scope) error {
		preview, err := bulk.Preview(scope, api.BulkUpdateRequest{Filter: filter, FieldKey: "owner", NewValue: owner})
		if err != nil {
			return err
		}
		_, err = bulk.Apply(scope, api.ApplyBulkUpdateRequest{Filter: filter, FieldKey: "owner", NewValue: owner, PreviewToken: preview.PreviewToken})
		return err
	})
}
