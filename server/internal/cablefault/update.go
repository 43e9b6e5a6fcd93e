package cablefault

import (
	"slices"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/event"
	"lampwright/server/internal/model"
	"lampwright/server/internal/optional"
	"lampwright/server/internal/readmodel"
)

// Update edits a cable fault that is not closed, or closes it.
func Update(scope access.Scope, id uuid.UUID, patch api.CableFaultPatch) (api.CableFault, error) {
	err := scope.Transact(func(scope access.Scope) error {
		cableFault, change, err := lockForUpdate(scope, id, patch.AssetIDs)
		if err != nil {
			return err
		}
		if err := removeAssets(scope, id, change.removedIDs); err != nil {
			return err
		}
		if err := addAssets(scope, id, change.added); err != nil {
			return err
		}
		changedIDs := slices.Concat(change.removedIDs, readmodel.CollectIDs(change.added, model.Asset.GetID))

		cableFault.Status = optional.GetOr(patch.Status, cableFault.Status)
		cableFault.SectionNote = optional.GetTrimmedOr(patch.SectionNote, cableFault.SectionNote)
		cableFault.AuthorityRef = optional.GetTrimmedOr(patch.AuthorityRef, cableFault.AuthorityRef)
		if cableFault.Status == api.CableFaultStatusClosed {
			if err := fixFaults(scope, id); err != nil {
				return err
			}
			cableFault.ClosedAt = &scope.Now
			changedIDs = change.lockedIDs
		}
		err = scope.InOrganisation().Select("status", "section_note", "authority_ref", "closed_at").Updates(&cableFault).Error
		if err != nil {
			return err
		}
		if len(changedIDs) == 0 {
			return event.PublishTopics(scope, topics...)
		}
		return asset.MarkChanged(scope, changedIDs, topics...)
	})
	if err != nil {
		return api.CableFault{}, err
	}
	return Get(scope, id)
}

// assetChange is the difference between a cable fault's assets and the requested ones.
type assetChange struct {
	added      []model.Asset
	removedIDs []uuid.UUID
	// lockedIDs holds the current assets and the added ones.
	lockedIDs []uuid.UUID
}

// lockForUpdate locks a cable fault with its current and requested assets. Nil requestedIDs keeps the current ones.
func lockForUpdate(scope access.Scope, id uuid.UUID, requestedIDs []uuid.UUID) (cableFault model.CableFault, change assetChange, err error) {
	currentIDs, err := listAssetIDs(scope, id)
	if err != nil {
		return cableFault, change, err
	}
	newIDs, err := resolveAssetIDs(scope, currentIDs, requestedIDs)
	if err != nil {
		return cableFault, change, err
	}
	addedIDs := subtractIDs(newIDs, currentIDs)
	change = assetChange{removedIDs: subtractIDs(currentIDs, newIDs), lockedIDs: slices.Concat(currentIDs, addedIDs)}
	assets, err := asset.Lock(scope, change.lockedIDs)
	if err != nil {
		return cableFault, change, err
	}
	assetsByID := readmodel.IndexByID(assets, model.Asset.GetID)
	for _, addedID := range addedIDs {
		change.added = append(change.added, assetsByID[addedID])
	}
	if cableFault, err = LockOpen(scope, id); err != nil {
		return cableFault, change, err
	}
	return cableFault, change, requireSameAssets(scope, id, currentIDs)
}

// resolveAssetIDs expands only the pillars that are new, so an asset can be taken off while its pillar stays.
func resolveAssetIDs(scope access.Scope, currentIDs, requestedIDs []uuid.UUID) ([]uuid.UUID, error) {
	if requestedIDs == nil {
		return currentIDs, nil
	}
	addedPillarIDs, err := findPillarIDs(scope, subtractIDs(requestedIDs, currentIDs))
	if err != nil {
		return nil, err
	}
	return includeCircuits(scope, requestedIDs, addedPillarIDs)
}

// requireSameAssets detects an edit that committed while the locks were awaited. Locking its assets now would
// break the lock order, and the caller has not seen them.
func requireSameAssets(scope access.Scope, id uuid.UUID, expectedIDs []uuid.UUID) error {
	assetIDs, err := listAssetIDs(scope, id)
	if err == nil && !slices.Equal(assetIDs, expectedIDs) {
		return apperror.Conflict("cable_fault_changed", "asset_ids of cable fault %s changed during the request", id)
	}
	return err
}

// fixFaults fixes the faults of a locked cable fault, or refuses while a linked ticket is open.
func fixFaults(scope access.Scope, id uuid.UUID) error {
	var ticketNumbers []int
	err := scope.InOrganisation().Model(&model.Ticket{}).
		Where("cable_fault_id = ? AND closed_at IS NULL", id).Order("number").Pluck("number", &ticketNumbers).Error
	if err != nil {
		return err
	}
	if len(ticketNumbers) > 0 {
		return apperror.OpenTickets("cable fault", id, ticketNumbers)
	}
	return scope.DB.Exec("UPDATE faults SET status = 'fixed', fixed_at = ? WHERE org_id = ? AND cable_fault_id = ? AND status = 'open'",
		scope.Now, scope.OrgID, id).Error
}
