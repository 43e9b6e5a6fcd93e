// Package claim flags, lists and decides guarantee claims.
package claim

import (
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
	"lampwright/server/internal/event"
)

// FlagForFaults flags one claim for each component that is installed and under guarantee on the day of
// scope.Now, for those of the new faults whose code checks guarantees. The caller publishes the claims topic.
// On the day of its installation a component counts only if it was recorded before the fault was raised.
func FlagForFaults(scope access.Scope, faultIDs []uuid.UUID) error {
	return scope.DB.Exec(`
		INSERT INTO claims (org_id, component_id, fault_id, supplier, status, created_at)
		SELECT faults.org_id, components.id, faults.id, components.supplier, 'flagged', faults.raised_at
		FROM faults
		JOIN fault_codes ON fault_codes.id = faults.fault_code_id
		JOIN components ON components.asset_id = faults.asset_id AND components.org_id = faults.org_id
		WHERE faults.org_id = @org_id AND faults.id = @fault_ids AND fault_codes.check_guarantees
			AND (components.installed_on, components.created_at) <= (@today, faults.raised_at)
			AND components.guarantee_ends_on > @today
			AND (components.removed_on IS NULL OR components.removed_on > @today)`,
		map[string]any{"org_id": scope.OrgID, "fault_ids": database.AnyUUID(faultIDs), "today": scope.Today()}).Error
}

// DeleteFlagged deletes the claims of cancelled faults that nobody has decided. The caller publishes the claims topic.
func DeleteFlagged(scope access.Scope, faultIDs []uuid.UUID) error {
	// Locking in the order that Decide uses prevents a deadlock with it.
	return scope.DB.Exec(`
		DELETE FROM claims WHERE id IN (
			SELECT id FROM claims WHERE org_id = ? AND fault_id = ? AND status = 'flagged' ORDER BY id FOR UPDATE
		)`, scope.OrgID, database.AnyUUID(faultIDs)).Error
}

// CopySuppliers gives the outstanding claims on the locked assets the corrected suppliers of their components.
func CopySuppliers(scope access.Scope, assetIDs []uuid.UUID) error {
	if len(assetIDs) == 0 {
		return nil
	}
	update := scope.DB.Exec(`
		UPDATE claims SET supplier = corrected.supplier
		FROM (
			SELECT claims.id, components.supplier
			FROM components JOIN claims ON claims.component_id = components.id AND claims.org_id = components.org_id
			WHERE components.org_id = ? AND components.asset_id = ?
				AND claims.status IN ('flagged', 'accepted') AND claims.supplier <> components.supplier
			ORDER BY claims.id FOR UPDATE OF claims
		) AS corrected
		WHERE claims.id = corrected.id`, scope.OrgID, database.AnyUUID(assetIDs))
	if update.Error != nil || update.RowsAffected == 0 {
		return update.Error
	}
	return event.PublishTopics(scope, api.EventTopicClaims)
}
