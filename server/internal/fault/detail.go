package fault

import (
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/readmodel"
)

// Get returns one fault with its asset and cable fault.
func Get(scope access.Scope, id uuid.UUID) (api.FaultDetail, error) {
	details, err := loadDetails(scope, []uuid.UUID{id})
	if err != nil {
		return api.FaultDetail{}, err
	}
	if len(details) == 0 {
		return api.FaultDetail{}, apperror.NotFound("fault", id)
	}
	return details[0], nil
}

func loadDetails(scope access.Scope, ids []uuid.UUID) ([]api.FaultDetail, error) {
	faults, err := readmodel.LoadFaults(scope, ids)
	if err != nil {
		return nil, err
	}
	var assetIDs, cableFaultIDs []uuid.UUID
	for _, fault := range faults {
		assetIDs = append(assetIDs, fault.AssetID)
		if fault.CableFaultID != nil {
			cableFaultIDs = append(cableFaultIDs, *fault.CableFaultID)
		}
	}
	assetsByID, err := readmodel.LoadAssetSummariesByID(scope, assetIDs)
	if err != nil {
		return nil, err
	}
	cableFaultsByID, err := readmodel.LoadCableFaultSummariesByID(scope, cableFaultIDs)
	if err != nil {
		return nil, err
	}

	details := make([]api.FaultDetail, len(faults))
	for index, fault := range faults {
		details[index] = toDetail(fault, assetsByID[fault.AssetID])
		if fault.CableFaultID != nil {
			details[index].CableFault = new(cableFaultsByID[*fault.CableFaultID])
		}
	}
	return details, nil
}

func toDetail(fault api.Fault, asset api.AssetSummary) api.FaultDetail {
	return api.FaultDetail{
		ID:           fault.ID,
		Number:       fault.Number,
		AssetID:      fault.AssetID,
		FaultCodeID:  fault.FaultCodeID,
		Priority:     fault.Priority,
		Source:       fault.Source,
		Status:       fault.Status,
		RaisedBy:     fault.RaisedBy,
		RaisedAt:     fault.RaisedAt,
		FixedAt:      fault.FixedAt,
		CancelReason: fault.CancelReason,
		ReviewReason: fault.ReviewReason,
		CableFaultID: fault.CableFaultID,
		Notes:        fault.Notes,
		Ticket:       fault.Ticket,
		Asset:        asset,
	}
}
