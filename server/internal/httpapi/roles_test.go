package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
	"lampwright/server/internal/apitest"
)

var publicOperations = []string{"GET /health", "POST /auth/login"}

// operationsByRoles is written out, and not read from x-permission, so that a wrong declaration fails.
var operationsByRoles = map[string][]string{
	"admin supervisor operative clerk": {
		"POST /auth/refresh", "POST /auth/password", "GET /lookups", "GET /tile-archive", "POST /sync",
		"GET /assets", "GET /assets/cells", "POST /assets/details", "POST /assets/select", "POST /assets/export",
		"GET /assets/{id}", "GET /assets/{id}/history", "GET /photos/{id}",
		"GET /faults", "POST /faults", "GET /faults/counts", "GET /faults/{id}", "GET /cable-faults", "GET /cable-faults/{id}",
	},
	"admin supervisor operative": {
		"POST /assets", "PATCH /assets/{id}",
		"GET /tickets", "GET /tickets/counts", "GET /tickets/own", "GET /tickets/{id}",
		"POST /tickets/{id}/start", "POST /tickets/{id}/complete", "POST /work-records/{id}/photos",
	},
	"admin supervisor": {
		"POST /tickets", "POST /tickets/preview", "PATCH /tickets/{id}", "POST /tickets/{id}/cancel",
		"POST /faults/cancel", "POST /cable-faults", "PATCH /cable-faults/{id}",
		"GET /claims", "GET /claims/summary", "GET /claims/{id}",
		"GET /bulk", "POST /bulk/preview", "POST /bulk/apply", "POST /bulk/{id}/undo",
		"POST /imports/inspect", "POST /imports/preview", "POST /imports/apply", "POST /imports/failed-rows", "GET /imports/progress",
		"GET /reports/overview", "GET /reports/fields", "POST /reports/run", "POST /reports/export", "POST /reports/assets",
		"GET /reports/definitions", "POST /reports/definitions", "PUT /reports/definitions/{id}", "DELETE /reports/definitions/{id}",
	},
	"admin": {
		"POST /claims/decide", "DELETE /assets/{id}", "PATCH /organisation", "POST /tile-archive", "DELETE /tile-archive",
		"GET /users", "POST /users", "PATCH /users/{id}", "DELETE /users/{id}",
		"POST /asset-types", "PATCH /asset-types/{id}", "DELETE /asset-types/{id}",
		"POST /asset-types/{id}/fields", "PATCH /fields/{id}", "DELETE /fields/{id}",
		"POST /fault-codes", "PATCH /fault-codes/{id}",
	},
}

// loadOperations returns every operation of the OpenAPI definition by method and path.
func loadOperations(t *testing.T) map[string]*openapi3.Operation {
	t.Helper()
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	operations := map[string]*openapi3.Operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations[method+" "+path] = operation
		}
	}
	return operations
}

// callOperation sends an empty body and an unknown id, which is enough because the guard authorises first.
func callOperation(client *apitest.Client, operationName string) *apitest.Response {
	method, path, _ := strings.Cut(strings.ReplaceAll(operationName, "{id}", uuid.NewString()), " ")
	return client.SendJSON(method, path, apitest.JSON{})
}

func TestEveryOperationExceptThePublicOnesNeedsAToken(t *testing.T) {
	client := apitest.NewOrganisation(t).NewAnonymousClient()
	for name := range loadOperations(t) {
		isAccepted := callOperation(client, name).Code != http.StatusUnauthorized

		assert.Equal(t, slices.Contains(publicOperations, name), isAccepted, name)
	}
}

func TestEveryOperationAcceptsExactlyItsRoles(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	for name := range loadOperations(t) {
		if slices.Contains(publicOperations, name) {
			continue
		}
		var acceptedRoles []string
		for _, client := range []*apitest.Client{organisation.Admin, organisation.Supervisor, organisation.Operative, organisation.Clerk} {
			statusCode := callOperation(client, name).Code
			assert.Less(t, statusCode, http.StatusInternalServerError, name)
			if statusCode != http.StatusForbidden {
				acceptedRoles = append(acceptedRoles, string(client.User.Role))
			}
		}

		assert.Contains(t, operationsByRoles[strings.Join(acceptedRoles, " ")], name, "accepted roles: %v", acceptedRoles)
	}
}

func TestDeactivatedUserReachesOnlyTheUploadOperations(t *testing.T) {
	organisation := apitest.NewOrganisation(t)
	admin := organisation.NewClient(api.RoleAdmin)
	organisation.DeactivateUser(admin)

	var reachedOperations []string
	for name := range loadOperations(t) {
		if !slices.Contains(publicOperations, name) && callOperation(admin, name).Code != http.StatusUnauthorized {
			reachedOperations = append(reachedOperations, name)
		}
	}

	assert.ElementsMatch(t, []string{"POST /sync", "POST /work-records/{id}/photos"}, reachedOperations)
}
