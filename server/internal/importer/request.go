package importer

import (
	"cmp"
	"encoding/json"
	"io"
	"strconv"
	"unicode/utf8"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/importer/table"
	"lampwright/server/internal/validation"
)

const maxReferencePrefixLength = 20

// Request is a decoded api.ImportUpload.
type Request struct {
	File   *io.SectionReader
	TypeID uuid.UUID
	// Mapping is nil for the suggested mapping.
	Mapping            api.ImportMapping
	SheetName          string
	ReferencePrefix    string
	OverwriteConflicts bool
}

// ParseRequest validates the form fields of an upload. getField returns "" for an absent field.
func ParseRequest(file *io.SectionReader, getField func(name string) string) (Request, error) {
	request := Request{File: file, SheetName: getField("sheet_name"), ReferencePrefix: table.CleanText(getField("reference_prefix"))}
	var err error
	if request.TypeID, err = uuid.Parse(getField("type_id")); err != nil {
		return Request{}, apperror.InvalidField("type_id", "must be a UUID")
	}
	if request.OverwriteConflicts, err = strconv.ParseBool(cmp.Or(getField("overwrite_conflicts"), "false")); err != nil {
		return Request{}, apperror.InvalidField("overwrite_conflicts", "must be true or false")
	}
	if utf8.RuneCountInString(request.ReferencePrefix) > maxReferencePrefixLength {
		return Request{}, apperror.InvalidField("reference_prefix", "must have at most %d characters", maxReferencePrefixLength)
	}
	if mappingJSON := getField("column_mapping"); mappingJSON != "" {
		request.Mapping, err = parseMapping([]byte(mappingJSON))
	}
	return request, err
}

func parseMapping(document []byte) (api.ImportMapping, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	if err := validation.ValidateJSON(spec.Components.Schemas["ImportMapping"].Value, document); err != nil {
		return nil, newMappingError("%v", err)
	}
	var mapping api.ImportMapping
	if err := json.Unmarshal(document, &mapping); err != nil {
		return nil, newMappingError("%v", err)
	}
	return mapping, nil
}

func newMappingError(format string, args ...any) error {
	return apperror.InvalidField("column_mapping", format, args...)
}
