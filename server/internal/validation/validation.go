// Package validation checks JSON input against the schemas of the OpenAPI definition.
package validation

import (
	"encoding/json"
	"errors"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/apperror"
)

const maxFieldErrors = 20

// The formats are checked with the parsers that decode them, so that a bad value is reported with its field.
func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	defineTimeFormat("date", time.DateOnly)
	defineTimeFormat("date-time", time.RFC3339)
}

func defineTimeFormat(name, layout string) {
	openapi3.DefineStringFormatValidator(name, openapi3.NewCallbackValidator(func(value string) error {
		_, err := time.Parse(layout, value)
		return err
	}))
}

// ValidateJSON returns a refusal that names the fields of document that violate schema.
func ValidateJSON(schema *openapi3.Schema, document []byte) error {
	var value any
	if err := json.Unmarshal(document, &value); err != nil {
		return apperror.InvalidField("body", "is not valid JSON: %v", err)
	}
	if path, cause := findUnsafeInput(schema, value); cause != "" {
		return apperror.InvalidField(formatPath(path), "%s", cause)
	}

	err := schema.VisitJSON(value, openapi3.MultiErrors())
	if err == nil {
		return nil
	}
	schemaErrors := flattenSchemaErrors(err)
	if len(schemaErrors) == 0 {
		return apperror.InvalidField("body", "%v", err)
	}
	var fieldErrors []api.FieldError
	for _, schemaError := range schemaErrors[:min(len(schemaErrors), maxFieldErrors)] {
		field := formatPath(schemaError.JSONPointer())
		if items, isArray := schemaError.Value.([]any); isArray && schemaError.SchemaField == "maxItems" {
			return apperror.TooMany("too_many_items", field, len(items), int(*schemaError.Schema.MaxItems))
		}
		fieldErrors = append(fieldErrors, api.FieldError{Field: field, Message: schemaError.Reason})
	}
	return apperror.InvalidFields(fieldErrors)
}

// flattenSchemaErrors unpacks multi-errors and the errors that an allOf wraps.
func flattenSchemaErrors(err error) []*openapi3.SchemaError {
	switch typedError := err.(type) { //nolint:errorlint // Each level of the chain is handled separately.
	case nil:
		return nil
	case openapi3.MultiError:
		var schemaErrors []*openapi3.SchemaError
		for _, item := range typedError {
			schemaErrors = append(schemaErrors, flattenSchemaErrors(item)...)
		}
		return schemaErrors
	case *openapi3.SchemaError:
		if typedError.SchemaField == "allOf" {
			return flattenSchemaErrors(typedError.Origin)
		}
		return []*openapi3.SchemaError{typedError}
	default:
		return flattenSchemaErrors(errors.Unwrap(err))
	}
}

func formatPath(path []string) string {
	if len(path) == 0 {
		return "body"
	}
	return strings.Join(path, ".")
}
