package web

import (
	"errors"
	"maps"
	"net/url"
	"slices"

	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/validation"
)

// form holds a form's text as it was typed, and the errors to show with it. Fields are named like
// the JSON names of the service's input, so that its errors appear beside them.
type form struct {
	url.Values
	// Message is an error that belongs to no field.
	Message     string
	FieldErrors map[string]string
	// ConcurrentChanges lists what changed in the record between loading and saving the form.
	ConcurrentChanges []fieldChange
	localizer         i18n.Localizer
	status            int
	// fatalError replaces the form with an error page.
	fatalError error
}

func (c *requestContext) newForm(values url.Values) *form {
	return &form{Values: values, FieldErrors: map[string]string{}, localizer: c.localizer}
}

// Contains reports whether value is one of the field's values.
func (f *form) Contains(field, value string) bool { return slices.Contains(f.Values[field], value) }

// HasErrors reports whether the form was refused.
func (f *form) HasErrors() bool { return f.status != 0 }

// setDefaults fills the fields that were not submitted.
func (f *form) setDefaults(defaults url.Values) {
	merged := maps.Clone(defaults)
	maps.Copy(merged, f.Values)
	f.Values = merged
}

// submit calls save if every field could be parsed, and reports whether it succeeded. Otherwise it
// checks input's validation tags, so that the user sees those errors at the same time.
func (f *form) submit(input any, save func() error) bool {
	if f.HasErrors() {
		f.addError(validation.ValidateStruct(input))
		return false
	}
	f.addError(save())
	return !f.HasErrors()
}

// addError records err, unless it is nil. A field keeps its first error.
func (f *form) addError(err error) {
	if err == nil {
		return
	}
	appError := apperror.Classify(err)
	f.status = int(appError.Kind)
	switch {
	case appError.Kind == apperror.Internal, errors.Is(err, apperror.ErrForbidden), errors.Is(err, apperror.ErrNotFound):
		f.fatalError = err
	case len(appError.Fields) == 0:
		f.Message = f.localizer.Render(appError.Message)
	}
	for field, message := range appError.Fields {
		if f.FieldErrors[field] == "" {
			f.FieldErrors[field] = f.localizer.Render(message)
		}
	}
}
