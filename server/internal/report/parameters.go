package report

import (
	"fmt"

	"lampwright/server/internal/access"
)

// parameters holds the named parameters of a statement. It is an alias because GORM matches the exact type.
type parameters = map[string]any

func newParameters(scope access.Scope) parameters {
	return parameters{"org_id": scope.OrgID, "now": scope.Now, "time_zone": scope.Location.String()}
}

// bindValue adds value to bound and returns the SQL that refers to it.
func bindValue(bound parameters, value any, sqlType string) string {
	name := fmt.Sprintf("value_%d", len(bound))
	bound[name] = value
	return "CAST(@" + name + " AS " + sqlType + ")"
}
