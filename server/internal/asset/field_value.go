package asset

import (
	"math"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"lampwright/server/api"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/model"
)

// NormaliseFieldValue returns value as it is stored for definition, or nil when it is nil or blank.
// It returns a 400 refusal for the property custom.<key> when value does not fit the field's kind.
func NormaliseFieldValue(definition model.FieldDefinition, value any) (any, error) {
	text, isText := value.(string)
	text = strings.TrimSpace(text)
	if value == nil || (isText && text == "") {
		return nil, nil
	}

	field := getCustomFieldPath(definition.Key)
	switch definition.Kind {
	case api.FieldKindNumber:
		if number, isNumber := value.(float64); !isNumber || math.IsNaN(number) || math.IsInf(number, 0) {
			return nil, apperror.InvalidField(field, "must be a number")
		}
		return value, nil
	case api.FieldKindBool:
		if _, isBool := value.(bool); !isBool {
			return nil, apperror.InvalidField(field, "must be true or false")
		}
		return value, nil
	case api.FieldKindDate:
		// PostgreSQL has no year 0.
		if date, err := time.Parse(time.DateOnly, text); err != nil || date.Year() == 0 {
			return nil, apperror.InvalidField(field, "must be a date as YYYY-MM-DD")
		}
		return text, nil
	case api.FieldKindChoice:
		index := slices.IndexFunc(definition.Options, func(option string) bool { return strings.EqualFold(option, text) })
		if index < 0 {
			return nil, apperror.InvalidField(field, "must be one of %q", definition.Options)
		}
		return definition.Options[index], nil
	default:
		if !isText || utf8.RuneCountInString(text) > maxCustomTextLength {
			return nil, apperror.InvalidField(field, "must be text of at most %d characters", maxCustomTextLength)
		}
		return text, nil
	}
}

func getCustomFieldPath(key string) string {
	return "custom." + key
}
