// Package cablefault holds the rules of cable faults: supply failures that affect several assets at once.
package cablefault

import (
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/idempotency"
	"lampwright/server/internal/model"
	"lampwright/server/internal/numbering"
	"lampwright/server/internal/optional"
)

var topics = []api.EventTopic{api.EventTopicCableFaults, api.EventTopicFaults, api.EventTopicClaims}

// FindFaultCode returns the organisation's built-in code for the faults that a cable fault raises.
func FindFaultCode(scope access.Scope) (model.FaultCode, error) {
	var faultCode model.FaultCode
	err := scope.InOrganisation().Take(&faultCode, "is_cable_fault = true").Error
	return faultCode, err
}

// LockOpen locks the cable fault with id, or refuses if it is closed. The caller locks its assets first.
func LockOpen(scope access.Scope, id uuid.UUID) (model.CableFault, error) {
	cableFault, err := access.FindByID[model.CableFault](scope.WithRowLock("NO KEY UPDATE"), "cable fault", id)
	if cableFault.ClosedAt != nil {
		return cableFault, apperror.Conflict("cable_fault_closed", "cable fault %s is closed", id)
	}
	return cableFault, err
}

// Create adds a cable fault and raises one fault on each affected asset.
func Create(scope access.Scope, request api.CreateCableFaultRequest) (idempotency.Result, error) {
	cableFault := model.CableFault{
		ID:           uuid.New(),
		OrgID:        scope.OrgID,
		Status:       optional.GetOr(request.Status, api.CableFaultStatusReported),
		SectionNote:  optional.GetTrimmed(request.SectionNote),
		AuthorityRef: optional.GetTrimmed(request.AuthorityRef),
		RaisedBy:     scope.UserID,
		RaisedAt:     scope.Now,
	}
	if cableFault.Status == api.CableFaultStatusClosed {
		return idempotency.Result{}, apperror.InvalidField("status", "cannot be closed for a new cable fault")
	}
	err := scope.Transact(func(scope access.Scope) error {
		pillarIDs, err := findPillarIDs(scope, request.AssetIDs)
		if err != nil {
			return err
		}
		assetIDs, err := includeCircuits(scope, request.AssetIDs, pillarIDs)
		if err != nil {
			return err
		}
		assets, err := asset.Lock(scope, assetIDs)
		if err != nil {
			return err
		}
		if len(assets) < 2 && len(pillarIDs) == 0 {
			return apperror.InvalidField("asset_ids", "needs two or more assets, or a feeder pillar")
		}
		if cableFault.Number, err = numbering.Allocate(scope, numbering.CableFault, 1); err != nil {
			return err
		}
		if err := scope.DB.Create(&cableFault).Error; err != nil {
			return err
		}
		if err := addAssets(scope, cableFault.ID, assets); err != nil {
			return err
		}
		return asset.MarkChanged(scope, assetIDs, topics...)
	})
	return idempotency.Result{RecordID: cableFault.ID}, err
}
