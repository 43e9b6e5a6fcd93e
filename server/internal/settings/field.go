package settings

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
	"lampwright/server/internal/optional"
	"lampwright/server/internal/readmodel"
)

// CreateField adds a custom field to the asset type with assetTypeID, by default after its other fields.
func CreateField(scope access.Scope, assetTypeID uuid.UUID, request api.CreateFieldRequest) (api.FieldDefinition, error) {
	return runCommandWithResult(scope, func(scope access.Scope) (api.FieldDefinition, error) {
		if _, err := access.FindByID[model.AssetType](scope, "asset type", assetTypeID); err != nil {
			return api.FieldDefinition{}, err
		}
		organisationFields, err := listFields(scope)
		if err != nil {
			return api.FieldDefinition{}, err
		}
		nextSortOrder := 0
		for _, sibling := range filterFieldsByType(organisationFields, assetTypeID) {
			nextSortOrder = max(nextSortOrder, sibling.SortOrder+1)
		}
		field := model.FieldDefinition{
			ID:          uuid.New(),
			OrgID:       scope.OrgID,
			AssetTypeID: assetTypeID,
			Label:       strings.TrimSpace(request.Label),
			Kind:        request.Kind,
			Options:     request.Options,
			Required:    optional.GetOr(request.Required, false),
			SortOrder:   optional.GetOr(request.Order, nextSortOrder),
		}
		field.Key = optional.GetOr(request.Key, deriveFieldKey(field, organisationFields))
		if isReservedKey(field.Key) {
			return api.FieldDefinition{}, apperror.InvalidField("key", "%q is reserved", field.Key)
		}
		return saveField(scope, field)
	})
}

// UpdateField applies patch to the field with id. Its key never changes, and a removed option stays in stored values.
func UpdateField(scope access.Scope, id uuid.UUID, patch api.FieldPatch) (api.FieldDefinition, error) {
	return runCommandWithResult(scope, func(scope access.Scope) (api.FieldDefinition, error) {
		field, err := access.FindByID[model.FieldDefinition](scope.WithRowLock("UPDATE"), "field", id)
		if err != nil {
			return api.FieldDefinition{}, err
		}
		if patch.Kind != nil && *patch.Kind != field.Kind {
			if err := requireNoValues(scope, field); err != nil {
				return api.FieldDefinition{}, err
			}
			field.Kind = *patch.Kind
		}
		if patch.Options != nil {
			field.FormerOptions = slices.DeleteFunc(slices.Concat(field.FormerOptions, field.Options),
				func(option string) bool { return containsOption(patch.Options, option) })
			field.Options = patch.Options
		}
		field.Label = optional.GetTrimmedOr(patch.Label, field.Label)
		field.Required = optional.GetOr(patch.Required, field.Required)
		field.Hidden = optional.GetOr(patch.Hidden, field.Hidden)
		return saveField(scope, field)
	})
}

// DeleteField deletes the field with id, unless an asset holds a value for it.
func DeleteField(scope access.Scope, id uuid.UUID) error {
	return runCommand(scope, func(scope access.Scope) error {
		field, err := access.FindByID[model.FieldDefinition](scope.WithRowLock("UPDATE"), "field", id)
		if err != nil {
			return err
		}
		if err := requireNoValues(scope, field); err != nil {
			return err
		}
		return scope.DB.Delete(&field).Error
	})
}

// requireNoValues counts removed assets too, because their details stay readable.
func requireNoValues(scope access.Scope, field model.FieldDefinition) error {
	return refuseIfExists(scope, apperror.Conflict("field_has_values", "assets hold values for field %q", field.Key),
		"SELECT FROM assets WHERE type_id = ? AND custom ->> ?::text IS NOT NULL", field.AssetTypeID, field.Key)
}

func saveField(scope access.Scope, field model.FieldDefinition) (api.FieldDefinition, error) {
	field.Options = normaliseOptions(field.Kind, field.Options)
	if field.Kind == api.FieldKindChoice && len(field.Options) == 0 {
		return api.FieldDefinition{}, apperror.InvalidField("options", "has 0 items, minimum for kind choice is 1")
	}
	err := scope.DB.Save(&field).Error
	switch {
	case database.IsUniqueViolation(err, "field_definitions_key_key"):
		return api.FieldDefinition{}, apperror.Conflict("field_key_taken", "key %q belongs to another field of the type", field.Key)
	case database.IsUniqueViolation(err, "field_definitions_label_key"):
		return api.FieldDefinition{}, apperror.Conflict("field_label_taken", "label %q belongs to another field of the type", field.Label)
	default:
		return toFieldDefinition(field), err
	}
}

// normaliseOptions trims options and drops repeats, ignoring case. Only the choice kind has options.
func normaliseOptions(kind api.FieldKind, options []string) []string {
	normalised := []string{}
	if kind != api.FieldKindChoice {
		return normalised
	}
	for _, option := range options {
		option = strings.TrimSpace(option)
		if !containsOption(normalised, option) {
			normalised = append(normalised, option)
		}
	}
	return normalised
}

func containsOption(options []string, option string) bool {
	return slices.ContainsFunc(options, func(other string) bool { return strings.EqualFold(strings.TrimSpace(other), option) })
}

func reorderFields(scope access.Scope, assetTypeID uuid.UUID, fieldIDs []uuid.UUID) error {
	organisationFields, err := listFields(scope)
	if err != nil {
		return err
	}
	getID := func(field model.FieldDefinition) uuid.UUID { return field.ID }
	if err := readmodel.RequireAllFound("field", fieldIDs, organisationFields, getID); err != nil {
		return err
	}
	fields := filterFieldsByType(organisationFields, assetTypeID)
	isOmitted := func(field model.FieldDefinition) bool { return !slices.Contains(fieldIDs, field.ID) }
	if len(fieldIDs) != len(fields) || slices.ContainsFunc(fields, isOmitted) {
		return apperror.InvalidField("field_ids", "must list each of the type's %d fields once", len(fields))
	}
	return scope.DB.Exec("UPDATE field_definitions SET sort_order = array_position(?::uuid[], id) - 1 WHERE asset_type_id = ?",
		database.UUIDArray(fieldIDs), assetTypeID).Error
}

func listFields(scope access.Scope) ([]model.FieldDefinition, error) {
	var fields []model.FieldDefinition
	err := scope.InOrganisation().Order("sort_order, key").Find(&fields).Error
	return fields, err
}

func filterFieldsByType(fields []model.FieldDefinition, assetTypeID uuid.UUID) []model.FieldDefinition {
	return slices.DeleteFunc(slices.Clone(fields), func(field model.FieldDefinition) bool { return field.AssetTypeID != assetTypeID })
}

func toFieldDefinition(field model.FieldDefinition) api.FieldDefinition {
	return api.FieldDefinition{
		ID:            field.ID,
		AssetTypeID:   field.AssetTypeID,
		Key:           field.Key,
		Label:         field.Label,
		Kind:          field.Kind,
		Options:       field.Options,
		FormerOptions: field.FormerOptions,
		Required:      field.Required,
		Hidden:        field.Hidden,
		Order:         field.SortOrder,
	}
}
