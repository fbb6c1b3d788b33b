package web

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/url"
	"slices"

	"tapshift/backend/internal/apperror"
)

// originalField is the hidden field in which an edit form carries its record, as loaded, in JSON.
const originalField = "original"

// checkboxFields lists the fields of edit forms that hold a set of values.
var checkboxFields = []string{"venueIds", "positionIds"}

// editForm converts between a record's editable fields and the text of the form that edits them.
type editForm[T any] struct {
	parse  func(f *form) T
	format func(record T) url.Values
}

// fill sets the fields that were not submitted from record.
func (e editForm[T]) fill(f *form, record T) {
	f.setDefaults(e.format(record))
	if !f.Has(originalField) {
		setOriginal(f, record)
	}
}

// submit calls save with the record as the user loaded it and as they edited it, and reports whether
// it succeeded. If the record has changed meanwhile, it prepares f to be submitted again.
func (e editForm[T]) submit(c *requestContext, f *form, save func(original, input T) error) bool {
	var original T
	if json.Unmarshal([]byte(f.Get(originalField)), &original) != nil {
		f.addError(errMalformedRequest)
		f.Del(originalField)
	}
	input := e.parse(f)
	return f.submit(input, func() error {
		err := save(original, input)
		if errors.Is(err, apperror.ErrStaleVersion) {
			e.rebase(c, f, original, apperror.Classify(err).Details.(T))
		}
		return err
	})
}

// rebase moves the user's edits from original onto current, so that saving again undoes only what
// they changed themselves.
func (e editForm[T]) rebase(c *requestContext, f *form, original, current T) {
	originalValues := e.format(original)
	for field, currentValues := range e.format(current) {
		if slices.Contains(checkboxFields, field) {
			f.Values[field] = mergeSets(originalValues[field], f.Values[field], currentValues)
		} else if f.Get(field) == originalValues.Get(field) {
			f.Values[field] = currentValues
		}
	}
	setOriginal(f, current)
	changes, err := c.newChangeFormatter().compareRecords(original, current)
	f.addError(err)
	f.ConcurrentChanges = changes
}

// mergeSets applies the additions and removals between original and edited to current.
func mergeSets(original, edited, current []string) []string {
	return slices.DeleteFunc(slices.Concat(edited, current), func(value string) bool {
		isInBoth := slices.Contains(edited, value) && slices.Contains(current, value)
		return slices.Contains(original, value) && !isInBoth
	})
}

func setOriginal(f *form, record any) {
	encoded, err := json.Marshal(record)
	if err != nil {
		f.addError(fmt.Errorf("encode original record: %w", err))
	}
	f.Set(originalField, string(encoded))
}
