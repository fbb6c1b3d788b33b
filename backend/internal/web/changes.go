package web

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strconv"
	"strings"
	"time"

	"tapshift/backend/internal/calendar"
)

// enumeratedFields lists the fields whose values have a label "web.value.<value>".
var enumeratedFields = []string{"role", "status", "flags"}

type fieldChange struct{ Label, Before, After string }

// changeFormatter turns the differences between two versions of a record into text.
type changeFormatter struct {
	formatter
	namesByID map[string]string
}

// newChangeFormatter knows the names of the user's venues, positions and shift templates.
func (c *requestContext) newChangeFormatter() changeFormatter {
	namesByID := map[string]string{}
	for _, venue := range c.profile.Venues {
		namesByID[venue.ID.String()] = venue.Name
	}
	for _, position := range c.profile.Positions {
		namesByID[position.ID.String()] = position.Name
	}
	for _, template := range c.profile.ShiftTemplates {
		namesByID[template.ID.String()] = c.translate("web.value." + string(template.Name))
	}
	return changeFormatter{formatter: c.newFormatter(), namesByID: namesByID}
}

// compareRecords is listChanges for two structs.
func (f changeFormatter) compareRecords(before, after any) ([]fieldChange, error) {
	encoded, err := json.Marshal([]any{before, after})
	if err != nil {
		return nil, fmt.Errorf("encode records: %w", err)
	}
	var objects [2]map[string]any
	if err := json.Unmarshal(encoded, &objects); err != nil {
		return nil, fmt.Errorf("decode records: %w", err)
	}
	return f.listChanges(objects[0], objects[1]), nil
}

// listChanges compares the fields of two JSON objects that have a label "web.field.<name>", which leaves out technical ones.
func (f changeFormatter) listChanges(before, after map[string]any) (changes []fieldChange) {
	fields := slices.AppendSeq(slices.Collect(maps.Keys(before)), maps.Keys(after))
	slices.Sort(fields)
	for _, field := range slices.Compact(fields) {
		change := fieldChange{
			Label:  translateOr(f.localizer, "web.field."+field, ""),
			Before: f.formatValue(field, before[field]), After: f.formatValue(field, after[field]),
		}
		if change.Label != "" && change.Before != change.After {
			changes = append(changes, change)
		}
	}
	return changes
}

func (f changeFormatter) formatValue(field string, value any) string {
	switch typed := value.(type) {
	case string:
		return f.formatText(field, typed)
	case float64:
		return f.formatNumber(field, typed)
	case bool:
		return f.localizer.Translate("web.value."+strconv.FormatBool(typed), nil)
	case []any:
		items := make([]string, len(typed))
		for index, item := range typed {
			items[index] = f.formatValue(field, item)
		}
		return strings.Join(items, ", ")
	case map[string]any: // An expense line.
		return f.formatValue("amountCents", typed["amountCents"])
	default:
		return ""
	}
}

func (f changeFormatter) formatText(field, text string) string {
	if name, isID := f.namesByID[text]; isID {
		return name
	}
	if strings.HasSuffix(field, "Ids") { // The id of a deleted position.
		return f.localizer.Translate("web.value.removed", nil)
	}
	if field == "locale" && text != "" {
		return getLanguageName(text)
	}
	if slices.Contains(enumeratedFields, field) {
		return translateOr(f.localizer, "web.value."+text, text)
	}
	if timeOfDay, err := calendar.ParseTimeOfDay(text); err == nil && (field == "start" || field == "end") {
		return f.FormatTimeOfDay(timeOfDay)
	}
	if instant, err := time.Parse(time.RFC3339, text); err == nil {
		return f.FormatInstant(instant)
	}
	if date, err := calendar.ParseDate(text); err == nil {
		return f.FormatDate(date)
	}
	return text
}

func (f changeFormatter) formatNumber(field string, number float64) string {
	switch {
	case strings.HasSuffix(field, "Cents"):
		return f.FormatMoney(int64(number))
	case strings.HasSuffix(field, "Minutes"):
		return f.FormatMinutes(int(number))
	case strings.HasSuffix(field, "Percent"):
		return f.FormatHundredths(int(number))
	default:
		return fmt.Sprint(number)
	}
}
