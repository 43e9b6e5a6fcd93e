// Package asset holds the inventory rules: locking, status, fields, components and spatial queries.
package asset

import (
	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lampwright/server/internal/access"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
	"lampwright/server/internal/readmodel"
)

// Lock locks the assets with ids, removed or not, and returns them ordered by id without repeats.
// It returns a 404 refusal for an id that the organisation does not have.
//
// Every command locks in one order: assets before any insert, then cable faults, tickets and number counters.
func Lock(scope access.Scope, ids []uuid.UUID) ([]model.Asset, error) {
	var assets []model.Asset
	err := scope.InOrganisation().
		Where("id = ?", database.AnyUUID(ids)).
		Order("id").
		Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Find(&assets).Error
	if err != nil {
		return nil, err
	}
	return assets, readmodel.RequireAllFound("asset", ids, assets, model.Asset.GetID)
}

// LockActive locks one asset. It returns a 409 asset_removed refusal for an asset that was deleted.
func LockActive(scope access.Scope, id uuid.UUID) (model.Asset, error) {
	assets, err := Lock(scope, []uuid.UUID{id})
	if err != nil {
		return model.Asset{}, err
	}
	return assets[0], RequireNotRemoved(assets)
}
