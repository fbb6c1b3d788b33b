// Package validation checks request structs against their `validate` tags.
package validation

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"

	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/i18n"
)

var structValidator = newValidator()

// ValidateStruct returns an *apperror.Error with one localizable message per invalid field, or nil.
// Besides the validator's built-in tags, `notblank` refuses text that is only white space and
// `locale` requires a supported language code.
func ValidateStruct(value any) error {
	err := structValidator.Struct(value)
	if err == nil {
		return nil
	}
	fieldErrors, isFieldErrors := errors.AsType[validator.ValidationErrors](err)
	if !isFieldErrors {
		return fmt.Errorf("validate %T: %w", value, err)
	}
	fields := map[string]i18n.Message{}
	for _, fieldError := range fieldErrors {
		_, fieldPath, _ := strings.Cut(fieldError.Namespace(), ".")
		fields[fieldPath] = i18n.Message{Key: getMessageKey(fieldError), Params: i18n.Params{"Limit": fieldError.Param()}}
	}
	return apperror.NewFieldErrors(fields)
}

func getMessageKey(fieldError validator.FieldError) string {
	tag, kind := fieldError.Tag(), fieldError.Kind()
	switch {
	case tag == "required", tag == "notblank", tag == "min" && kind == reflect.Slice:
		return "validation.required"
	case tag == "email":
		return "validation.email"
	case tag == "max" && kind == reflect.String:
		return "validation.maxLength"
	case tag == "max" && kind == reflect.Slice:
		return "validation.maxItems"
	case tag == "max":
		return "validation.max"
	case tag == "min":
		return "validation.min"
	default:
		return "validation.invalid"
	}
}

func newValidator() *validator.Validate {
	created := validator.New(validator.WithRequiredStructEnabled())
	created.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	created.RegisterAlias("locale", "oneof="+strings.Join(i18n.Locales, " "))
	if err := created.RegisterValidation("notblank", validators.NotBlank); err != nil {
		panic(err)
	}
	return created
}
