package asset

import (
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/readmodel"
)

const maxStreetCount = 8

func searchAssets(scope access.Scope, query *gorm.DB, search string, limit int) (api.AssetSummaryList, error) {
	matches := query.Where(BuildSearchCondition(search)).Session(&gorm.Session{})
	summaries, err := readmodel.ScanAssetSummaries(matches.Order(buildRelevanceOrder(search)).Limit(limit))
	if err != nil || len(summaries) == 0 {
		return api.AssetSummaryList{Items: summaries}, err
	}
	streets, err := findStreets(scope, matches, splitTerms(search))
	return api.AssetSummaryList{Items: summaries, Streets: streets}, err
}

// buildRelevanceOrder ranks the exact reference first, then the reference with other punctuation, whole words,
// the start of a reference, the starts of words, and last any other part. Within a street, 9 precedes 10.
func buildRelevanceOrder(search string) clause.OrderBy {
	const column = "search_text"
	terms := splitTerms(search)
	joinedTerms := strings.Join(terms, "")
	return clause.OrderBy{Expression: gorm.Expr(`
		CASE
			WHEN ? THEN CASE WHEN lower(reference) = lower(?) THEN 0 ELSE 1 END
			WHEN ? THEN 2
			WHEN ? THEN 3
			WHEN ? THEN 4
			ELSE 5
		END, street COLLATE "C", length(reference), reference`,
		matchTerm(column, joinedTerms, matchFirstWord), search,
		matchAllTerms(column, terms, matchWord),
		matchTerm(column, joinedTerms, matchFirstWordPrefix),
		matchAllTerms(column, terms, matchWordPrefix),
	)}
}

// findStreets returns the streets whose name alone contains every term. All their assets are among matches.
// Spellings that normalise to the same text are one street, named by the most common of them.
func findStreets(scope access.Scope, matches *gorm.DB, terms []string) ([]api.StreetMatch, error) {
	const column = "street_text"
	spellings := matches.Group("street").Select(`
		street, normalise_search_text(' ' || street || ' ') AS street_text, count(*) AS asset_count,
		min(lng) AS west, min(lat) AS south, max(lng) AS east, max(lat) AS north`)
	var rows []struct {
		api.Bounds
		Name       string
		AssetCount int
	}
	// MATERIALIZED normalises each street once. Without it the planner does so for each asset.
	err := scope.DB.Raw(`
		WITH spellings AS MATERIALIZED (?)
		SELECT (array_agg(street ORDER BY asset_count DESC, street))[1] AS name, sum(asset_count)::integer AS asset_count,
			min(west) AS west, min(south) AS south, max(east) AS east, max(north) AS north
		FROM spellings
		WHERE street <> '' AND ?
		GROUP BY street_text
		ORDER BY ? DESC, ? DESC, asset_count DESC, street_text
		LIMIT ?`,
		spellings,
		matchAllTerms(column, terms, matchSubstring),
		matchTerm(column, strings.Join(terms, " "), matchFirstWordPrefix),
		matchAllTerms(column, terms, matchWordPrefix),
		maxStreetCount,
	).Scan(&rows).Error

	streets := make([]api.StreetMatch, len(rows))
	for index, row := range rows {
		streets[index] = api.StreetMatch{Name: row.Name, AssetCount: row.AssetCount, Bounds: row.Bounds}
	}
	return streets, err
}
