package asset

import (
	"regexp"
	"strings"
	"unicode"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// matchMode holds the LIKE wildcards around a term. The searched text has a space on both sides of every word.
type matchMode struct{ prefix, suffix string }

var (
	matchSubstring       = matchMode{"%", "%"}
	matchWordPrefix      = matchMode{"% ", "%"}
	matchWord            = matchMode{"% ", " %"}
	matchFirstWordPrefix = matchMode{" ", "%"}
	matchFirstWord       = matchMode{" ", " %"}
)

// trigramPattern matches a term with at least three letters or digits.
var trigramPattern = regexp.MustCompile(`(?:[\pL\pN].*){3}`)

// equivalentWords maps a term to a spelling that it does not match as a substring.
var equivalentWords = map[string]string{
	"avenue": "ave", "drive": "dr", "place": "pl", "saint": "st", "square": "sq", "street": "st",
	"boulevard": "blvd", "court": "ct", "gardens": "gdns", "lane": "ln", "road": "rd",
	"blvd": "boulevard", "ct": "court", "gdns": "gardens", "ln": "lane", "rd": "road",
}

// BuildSearchCondition matches the rows of the table assets whose reference, street and location description
// contain every term of search, ignoring case, accents, punctuation and order. A blank search matches every row.
func BuildSearchCondition(search string) clause.Expr {
	return matchAllTerms("assets.search_text", splitTerms(search), matchSubstring)
}

func splitTerms(search string) []string {
	return strings.FieldsFunc(search, func(character rune) bool { return unicode.IsSpace(character) || character == ',' })
}

func matchAllTerms(column string, terms []string, mode matchMode) clause.Expr {
	condition := gorm.Expr("true")
	for _, term := range terms {
		termCondition := matchTerm(column, term, mode)
		if word, hasEquivalent := equivalentWords[strings.ToLower(strings.TrimSuffix(term, "."))]; hasEquivalent {
			termCondition = gorm.Expr("(? OR ?)", termCondition, matchTerm(column, word, matchWord))
		}
		condition = gorm.Expr("(? AND ?)", condition, termCondition)
	}
	return condition
}

// matchTerm builds the pattern in a subquery, so that a prepared statement computes it once and not for each row.
func matchTerm(column, term string, mode matchMode) clause.Expr {
	// With LIKE, the planner would read the whole trigram index for such a term, which is slower than reading the table.
	if mode == matchSubstring && !trigramPattern.MatchString(term) {
		return gorm.Expr("strpos("+column+", (SELECT normalise_search_text(?))) > 0", term)
	}
	return gorm.Expr(column+" LIKE (SELECT '"+mode.prefix+"' || escape_search_term(?) || '"+mode.suffix+"')", term)
}

// BuildStreetCondition matches the rows of the table assets that a search lists as one street.
func BuildStreetCondition(street string) clause.Expr {
	return gorm.Expr(streetTextSQL+" = (SELECT normalise_search_text(' ' || ? || ' '))", street)
}
