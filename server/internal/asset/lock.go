// Package asset holds the inventory rules: locking, status, fields, components and spatial queries.
package asset

import (
	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
)

// Lock locks the assets with ids, removed or not, and returns them ordered by id without repeats.
// It returns a 404 refusal for an id that the organisation does not have.
//
// Every command locks in one order: assets before any insert, then cable faults, tickets and number counters.
func Lock(scope access.Scope, ids []uuid.UUID) ([]model.Asset, error) {
	var assets []model.Asset
	err := scope.InOrganisation().
		Where("id = ANY(?)", database.UUIDArray(ids)).
		Order("id").
		Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Find(&assets).Error
	if err != nil {
		return nil, err
	}

	isFound := make(map[uuid.UUID]bool, len(assets))
	for _, asset := range assets {
		isFound[asset.ID] = true
	}
	for _, id := range ids {
		if !isFound[id] {
			return nil, apperror.NotFound("asset", id)
		}
	}
	return assets, nil
}
