package importer

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/database"
)

type storedAsset struct {
	ID        uuid.UUID
	Reference string
}

type positionKey struct {
	typeID       uuid.UUID
	positionText string
}

// matcher finds the stored asset of a row: by reference, or by type and position in a file without references.
type matcher struct {
	// assetsByReference has lower-case keys.
	assetsByReference map[string]storedAsset

	assetsByPosition    map[positionKey][]storedAsset
	isMatched           map[uuid.UUID]bool
	referencePrefix     string
	lastReferenceNumber int
}

// loadMatcher loads the assets that the file can update. An import locks them here, before it inserts anything.
func (job *job) loadMatcher() (*matcher, error) {
	candidates := job.scope.InOrganisation().Table("assets").Where("removed_at IS NULL").Order("id")
	if job.isApplying {
		candidates = candidates.Clauses(clause.Locking{Strength: "NO KEY UPDATE"})
	}
	if job.layout.reference == nil {
		return job.loadPositionMatcher(candidates)
	}
	assetsByReference, err := loadAssetsByReference(
		candidates.Where("lower(reference) IN (SELECT lower(unnest(?::text[])))", database.Array(job.survey.references)))
	// A file without positions can only update.
	if err == nil && len(assetsByReference) == 0 && !job.layout.hasPosition() {
		return nil, newPositionNotMappedError()
	}
	return &matcher{assetsByReference: assetsByReference}, err
}

func (job *job) loadPositionMatcher(candidates *gorm.DB) (*matcher, error) {
	if !job.layout.hasPosition() {
		return nil, newPositionNotMappedError()
	}
	prefix := job.request.ReferencePrefix
	if prefix == "" {
		return nil, apperror.New(http.StatusUnprocessableEntity, "reference_not_mapped", "column_mapping has no reference column and reference_prefix is empty")
	}

	var assets []struct {
		ID, TypeID        uuid.UUID
		Reference         string
		Lat, Lng          float64
		PreviousPositions []string `gorm:"serializer:json"`
	}
	err := candidates.Select(`id, type_id, reference, lat, lng,
			(SELECT json_agg(before_value) FROM asset_changes WHERE asset_id = assets.id AND org_id = assets.org_id AND field_key = 'position') AS previous_positions`).
		Where("type_id = ANY(?)", database.UUIDArray(slices.Collect(maps.Keys(job.survey.hasType)))).
		Scan(&assets).Error
	if err != nil {
		return nil, err
	}

	result := &matcher{assetsByPosition: map[positionKey][]storedAsset{}, isMatched: map[uuid.UUID]bool{}, referencePrefix: prefix}
	for _, stored := range assets {
		// An asset that was moved since the last import still matches its row.
		for _, positionText := range append(stored.PreviousPositions, asset.FormatPosition(stored.Lat, stored.Lng)) {
			key := positionKey{stored.TypeID, positionText}
			result.assetsByPosition[key] = append(result.assetsByPosition[key], storedAsset{stored.ID, stored.Reference})
		}
	}
	err = job.scope.DB.Raw(`
		SELECT coalesce(max(suffix::bigint), 0) FROM assets, substr(reference, length(?::text) + 1) AS suffix
		WHERE org_id = ? AND starts_with(lower(reference), lower(?)) AND suffix ~ '^[0-9]{1,15}$'`,
		prefix, job.scope.OrgID, prefix).Scan(&result.lastReferenceNumber).Error
	return result, err
}

// takeByPosition matches each asset once, so several rows at one position stay several assets.
func (matcher *matcher) takeByPosition(typeID uuid.UUID, position api.Position) storedAsset {
	key := positionKey{typeID, asset.FormatPosition(position.Lat, position.Lng)}
	for index, stored := range matcher.assetsByPosition[key] {
		if !matcher.isMatched[stored.ID] {
			matcher.isMatched[stored.ID] = true
			matcher.assetsByPosition[key] = matcher.assetsByPosition[key][index+1:]
			return stored
		}
	}
	return storedAsset{}
}

func (matcher *matcher) generateReference() string {
	matcher.lastReferenceNumber++
	return fmt.Sprintf("%s%05d", matcher.referencePrefix, matcher.lastReferenceNumber)
}

func loadFeederPillars(scope access.Scope) (map[string]storedAsset, error) {
	return loadAssetsByReference(scope.InOrganisation().Table("assets").
		Where("removed_at IS NULL AND type_id IN (SELECT id FROM asset_types WHERE org_id = ? AND is_feeder_pillar)", scope.OrgID))
}

// loadAssetsByReference returns the assets of query by lower-case reference.
func loadAssetsByReference(query *gorm.DB) (map[string]storedAsset, error) {
	var assets []storedAsset
	err := query.Select("id, reference").Scan(&assets).Error
	assetsByReference := make(map[string]storedAsset, len(assets))
	for _, stored := range assets {
		assetsByReference[strings.ToLower(stored.Reference)] = stored
	}
	return assetsByReference, err
}
