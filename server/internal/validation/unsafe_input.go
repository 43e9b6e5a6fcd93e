package validation

import (
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

const nulCause = "contains a NUL character"

var emptySchema = openapi3.NewSchema()

// findUnsafeInput returns the path and cause of input that a schema accepts and PostgreSQL may not: a NUL
// character, or a property in another case, which the schema ignores and encoding/json decodes.
// It skips raw JSON, such as the payload of a sync item, which is validated and refused on its own.
func findUnsafeInput(schema *openapi3.Schema, value any) (path []string, cause string) {
	if schema.Extensions["x-go-type"] == "json.RawMessage" {
		return nil, ""
	}
	switch typedValue := value.(type) {
	case string:
		if strings.ContainsRune(typedValue, 0) {
			return nil, nulCause
		}
	case []any:
		return findUnsafeItem(schema, typedValue)
	case map[string]any:
		return findUnsafeProperty(schema, typedValue)
	}
	return nil, ""
}

func findUnsafeItem(schema *openapi3.Schema, items []any) (path []string, cause string) {
	itemSchema := emptySchema
	if schema.Items != nil {
		itemSchema = schema.Items.Value
	}
	for index, item := range items {
		if path, cause := findUnsafeInput(itemSchema, item); cause != "" {
			return append([]string{strconv.Itoa(index)}, path...), cause
		}
	}
	return nil, ""
}

func findUnsafeProperty(schema *openapi3.Schema, object map[string]any) (path []string, cause string) {
	for key, value := range object {
		if strings.ContainsRune(key, 0) {
			return nil, nulCause
		}
		name, propertySchema := findPropertyIgnoringCase(schema, key)
		if name != "" && name != key {
			return []string{key}, "must be spelled " + name
		}
		if path, cause := findUnsafeInput(propertySchema, value); cause != "" {
			return append([]string{key}, path...), cause
		}
	}
	return nil, ""
}

// findPropertyIgnoringCase returns an empty name and schema when schema has no such property.
func findPropertyIgnoringCase(schema *openapi3.Schema, key string) (name string, propertySchema *openapi3.Schema) {
	for name, property := range schema.Properties {
		if strings.EqualFold(name, key) {
			return name, property.Value
		}
	}
	for _, part := range schema.AllOf {
		if name, propertySchema := findPropertyIgnoringCase(part.Value, key); name != "" {
			return name, propertySchema
		}
	}
	return "", emptySchema
}
