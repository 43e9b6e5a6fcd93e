package asset

import (
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/readmodel"
)

const (
	maxStreetCount = 8
	// candidateLimitSQL is the number of matches from which a search is too broad to rank them all.
	candidateLimitSQL = "3000"
	// streetTextSQL is the expression of assets_street_index.
	streetTextSQL = "normalise_search_text(' ' || street || ' ')"
)

func searchAssets(scope access.Scope, query *gorm.DB, search string, limit int) (api.AssetSummaryList, error) {
	var result struct {
		Items   []api.AssetSummary `gorm:"serializer:json"`
		Streets []api.StreetMatch  `gorm:"serializer:json"`
	}
	err := scope.DB.Raw(`
		WITH searched_assets AS NOT MATERIALIZED (?), candidates AS (?)
		SELECT
			(
				SELECT coalesce(json_agg(items), '[]')
				FROM (SELECT `+readmodel.AssetSummaryColumns+` FROM candidates ORDER BY ? LIMIT ?) AS items
			) AS items,
			(SELECT json_agg(streets) FROM (?) AS streets) AS streets`,
		query.Select(readmodel.AssetSummaryColumns+", search_text"), selectCandidates(search),
		buildRelevanceOrder(search), limit,
		selectStreets(splitTerms(search)),
	).Scan(&result).Error
	return api.AssetSummaryList{Items: result.Items, Streets: result.Streets}, err
}

// selectCandidates selects every match among searched_assets. For a broad search, such as "road", it selects
// a fixed number that includes the most relevant kinds of match, so that ranking does not grow with the inventory.
func selectCandidates(search string) clause.Expr {
	const column = "search_text"
	terms := splitTerms(search)
	// A single term that is a reference is also a whole word, which the index finds faster.
	isSplitReference := gorm.Expr("false")
	if len(terms) > 1 {
		isSplitReference = matchTerm(column, strings.Join(terms, ""), matchFirstWord)
	}
	return gorm.Expr(`
		WITH first_matches AS (SELECT * FROM searched_assets WHERE ? LIMIT `+candidateLimitSQL+`),
		relevant_matches AS (
			SELECT * FROM searched_assets WHERE lower(reference) = lower(?)
			UNION ALL SELECT * FROM searched_assets WHERE ?
			UNION ALL SELECT * FROM searched_assets WHERE ?
			UNION ALL SELECT * FROM searched_assets WHERE ?
			LIMIT `+candidateLimitSQL+`
		)
		SELECT * FROM first_matches
		UNION SELECT * FROM relevant_matches WHERE (SELECT count(*) FROM first_matches) = `+candidateLimitSQL,
		matchAllTerms(column, terms, matchSubstring),
		search,
		isSplitReference,
		matchAllTerms(column, terms, matchWord),
		matchAllTerms(column, terms, matchWordPrefix),
	)
}

// buildRelevanceOrder ranks the exact reference first, then the reference with other punctuation, whole words,
// the start of a reference, the starts of words, and last any other part. Within a rank, a match that needs
// the location description comes last. Within a street, 9 precedes 10.
func buildRelevanceOrder(search string) clause.Expr {
	const column = "search_text"
	terms := splitTerms(search)
	joinedTerms := strings.Join(terms, "")
	return gorm.Expr(`
		CASE
			WHEN ? THEN CASE WHEN lower(reference) = lower(?) THEN 0 ELSE 1 END
			WHEN ? THEN 2
			WHEN ? THEN 3
			WHEN ? THEN 4
			ELSE 5
		END, ? DESC, street COLLATE "C", length(reference), reference`,
		matchTerm(column, joinedTerms, matchFirstWord), search,
		matchAllTerms(column, terms, matchWord),
		matchTerm(column, joinedTerms, matchFirstWordPrefix),
		matchAllTerms(column, terms, matchWordPrefix),
		matchAllTerms(`split_part(search_text, E'\t', 1)`, terms, matchSubstring),
	)
}

// selectStreets selects the streets of candidates whose name alone contains every term, each with all its assets.
// Spellings that normalise to the same text are one street, named by the most common of them.
func selectStreets(terms []string) clause.Expr {
	const column = "street_text"
	// MATERIALIZED normalises each street once. Without it the planner does so for each asset.
	return gorm.Expr(`
		WITH spellings AS MATERIALIZED (
			SELECT street, `+streetTextSQL+` AS street_text, count(*) AS match_count FROM candidates GROUP BY street
		), best_streets AS (
			SELECT street_text, (array_agg(street ORDER BY match_count DESC, street))[1] AS name,
				row_number() OVER (ORDER BY ? DESC, ? DESC, sum(match_count) DESC, street_text) AS rank
			FROM spellings
			WHERE street <> '' AND ?
			GROUP BY street_text
		)
		SELECT name, asset_count, bounds
		FROM best_streets, LATERAL (
			SELECT count(*) AS asset_count,
				json_build_object('west', min(lng), 'south', min(lat), 'east', max(lng), 'north', max(lat)) AS bounds
			FROM searched_assets WHERE `+streetTextSQL+` = street_text
		) AS totals
		WHERE rank <= ?
		ORDER BY rank`,
		matchTerm(column, strings.Join(terms, " "), matchFirstWordPrefix),
		matchAllTerms(column, terms, matchWordPrefix),
		matchAllTerms(column, terms, matchSubstring),
		maxStreetCount,
	)
}
