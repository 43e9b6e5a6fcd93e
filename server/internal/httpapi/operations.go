package httpapi

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"lampwright/server/api"
)

const noPermission api.Permission = "none"

// operation is an OpenAPI operation with its x- extensions read.
type operation struct {
	definition        *openapi3.Operation
	permission        api.Permission
	allowsDeactivated bool
	// maxUploadBytes is 0 unless the operation streams a file.
	maxUploadBytes int64
}

// loadOperations indexes the operations by method and Gin route, such as "GET /assets/:id".
func loadOperations() (map[string]operation, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI definition: %w", err)
	}
	toGinRoute := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			permissionName, _ := definition.Extensions["x-permission"].(string)
			permission := api.Permission(permissionName)
			if permission != noPermission && !permission.Valid() {
				return nil, fmt.Errorf("operation %s %s has invalid x-permission %q", method, path, permission)
			}
			maxUploadBytes, _ := definition.Extensions["x-max-upload-bytes"].(float64)
			operations[method+" "+toGinRoute.Replace(path)] = operation{
				definition:        definition,
				permission:        permission,
				allowsDeactivated: definition.Extensions["x-allow-deactivated"] == true,
				maxUploadBytes:    int64(maxUploadBytes),
			}
		}
	}
	return operations, nil
}
