package asset

import (
	"fmt"
	"math"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
	"lampwright/server/internal/readmodel"
)

const (
	maxSelectionCount = 2000
	// polygonScale shrinks the 1e-6 tolerance of PostgreSQL's polygon test, which in degrees admits points metres outside.
	polygonScale = 1e7
)

func parseBounds(bbox string) (api.Bounds, error) {
	var bounds api.Bounds
	edges := []*float64{&bounds.West, &bounds.South, &bounds.East, &bounds.North}
	for index, text := range strings.SplitN(bbox, ",", len(edges)) {
		degrees, err := strconv.ParseFloat(text, 64)
		if err != nil {
			return bounds, apperror.InvalidField("bbox", "%q is not a number", text)
		}
		*edges[index] = degrees
	}
	if bounds.West > bounds.East || bounds.South > bounds.North {
		return bounds, apperror.InvalidField("bbox", "%q must be W,S,E,N with W <= E and S <= N", bbox)
	}
	return bounds, nil
}

func buildBoundsCondition(bounds api.Bounds) clause.Expr {
	return gorm.Expr("point(lng, lat) <@ box(point(?, ?), point(?, ?))", bounds.West, bounds.South, bounds.East, bounds.North)
}

// SelectInPolygon returns the assets that a loop encloses by the nonzero winding rule, which PostgreSQL's <@ applies.
func SelectInPolygon(scope access.Scope, request api.SelectAssetsRequest) (*readmodel.EncodedList, error) {
	if err := requireAssetTypes(scope, request.TypeIDs); err != nil {
		return nil, err
	}
	bounds := api.Bounds{West: math.Inf(1), South: math.Inf(1), East: math.Inf(-1), North: math.Inf(-1)}
	vertices := make([]string, len(request.Polygon))
	for index, vertex := range request.Polygon {
		bounds.West, bounds.East = min(bounds.West, vertex.Lng), max(bounds.East, vertex.Lng)
		bounds.South, bounds.North = min(bounds.South, vertex.Lat), max(bounds.North, vertex.Lat)
		vertices[index] = fmt.Sprintf("(%f,%f)", vertex.Lng*polygonScale, vertex.Lat*polygonScale)
	}
	query := queryActive(scope, request.TypeIDs).
		Where(buildBoundsCondition(bounds)).
		Where("point(lng * ?, lat * ?) <@ ?::polygon", polygonScale, polygonScale, "("+strings.Join(vertices, ",")+")")
	if request.Statuses != nil {
		query = query.Where("status = ANY(?)", database.Array(request.Statuses))
	}
	return listAll(query, "polygon selection", maxSelectionCount)
}

func requireAssetTypes(scope access.Scope, ids []uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	var assetTypes []model.AssetType
	if err := scope.InOrganisation().Find(&assetTypes).Error; err != nil {
		return err
	}
	return readmodel.RequireAllFound("asset type", ids, assetTypes, func(assetType model.AssetType) uuid.UUID { return assetType.ID })
}
