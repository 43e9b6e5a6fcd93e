package claim

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/database"
	"lampwright/server/internal/event"
	"lampwright/server/internal/model"
	"lampwright/server/internal/optional"
	"lampwright/server/internal/readmodel"
)

var allowedTransitions = map[api.ClaimStatus][]api.ClaimStatus{
	api.ClaimStatusFlagged:  {api.ClaimStatusAccepted, api.ClaimStatusRejected},
	api.ClaimStatusAccepted: {api.ClaimStatusRecovered, api.ClaimStatusRejected},
}

// Decide moves claims to a status, all of them or none.
func Decide(scope access.Scope, request api.DecideClaimsRequest) (api.ClaimList, error) {
	columns, err := buildDecisionColumns(scope, request)
	if err != nil {
		return api.ClaimList{}, err
	}
	var claims []model.Claim
	err = scope.Transact(func(scope access.Scope) error {
		requested := scope.InOrganisation().Model(&model.Claim{}).Where("id = ANY(?)", database.UUIDArray(request.ClaimIDs)).Session(&gorm.Session{})
		if err := requested.Order("id").Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Find(&claims).Error; err != nil {
			return err
		}
		if err := validateTransitions(claims, request); err != nil {
			return err
		}
		if err := requested.Updates(columns).Error; err != nil {
			return err
		}
		if err := requested.Order(newestFirst).Find(&claims).Error; err != nil {
			return err
		}
		return event.PublishTopics(scope, api.EventTopicClaims)
	})
	if err != nil {
		return api.ClaimList{}, err
	}
	items, err := loadDetails(scope, claims)
	return api.ClaimList{Items: items}, err
}

func buildDecisionColumns(scope access.Scope, request api.DecideClaimsRequest) (map[string]any, error) {
	reason := optional.GetTrimmed(request.Reason)
	isRecovery := request.Status == api.ClaimStatusRecovered
	switch {
	case request.Status == api.ClaimStatusRejected && reason == "":
		return nil, apperror.InvalidField("reason", "is required for status rejected")
	case isRecovery && request.Amount == nil:
		return nil, apperror.InvalidField("amount", "is required for status recovered")
	case !isRecovery && request.Amount != nil:
		return nil, apperror.InvalidField("amount", "is allowed only for status recovered")
	case isRecovery && len(request.ClaimIDs) > 1:
		return nil, apperror.InvalidField("claim_ids", "has %d items, status recovered takes 1", len(request.ClaimIDs))
	}
	columns := map[string]any{"status": request.Status, "amount": request.Amount, "decided_at": scope.Now}
	if reason != "" {
		columns["reason"] = reason
	}
	return columns, nil
}

func validateTransitions(claims []model.Claim, request api.DecideClaimsRequest) error {
	if err := readmodel.RequireAllFound("claim", request.ClaimIDs, claims, func(claim model.Claim) uuid.UUID { return claim.ID }); err != nil {
		return err
	}
	for _, claim := range claims {
		if !slices.Contains(allowedTransitions[claim.Status], request.Status) {
			return apperror.Conflict("invalid_transition", "claim %s cannot move from %s to %s", claim.ID, claim.Status, request.Status)
		}
	}
	return nil
}
