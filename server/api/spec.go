// Package api holds the OpenAPI definition and the types generated from it.
package api

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config codegen.yaml openapi.yaml

//go:embed openapi.yaml
var specYAML []byte

// LoadSpec returns the parsed definition. Callers share it and must not modify it.
var LoadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(specYAML)
})
