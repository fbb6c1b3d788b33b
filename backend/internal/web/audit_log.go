package web

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strconv"
	"strings"
	"time"

	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/organization"
)

// auditEntityTypes lists the entity types that the filter offers. A record of another type is still listed.
var auditEntityTypes = []string{
	"user", "hourlyRate", "timeEntry", "correctionRequest", "payroll", "overtimeRule", "scheduleWeek", "shift", "shiftTransfer",
	"dayOff", "financeDay", "issueReport", "venue", "position", "shiftTemplate", "organization",
}

// enumeratedFields lists the fields whose values have a label "web.value.<value>".
var enumeratedFields = []string{"role", "status", "flags"}

type auditData struct {
	Rows                        []auditRow
	EntityOptions, ActorOptions []option
	NextURL                     string
}

type auditRow struct {
	organization.AuditEntry
	EntityLabel, ActionLabel, Subject string
	Changes                           []fieldChange
}

type fieldChange struct{ Label, Before, After string }

// auditFormatter turns stored JSON into text.
type auditFormatter struct {
	formatter
	namesByID map[string]string
}

func (s *site) showAuditLog(c *requestContext) error {
	f := c.newForm(c.Form)
	beforeID, _ := strconv.ParseInt(f.Get("before"), 10, 64) // Anything but a number selects the first page.
	log, err := s.Organization.ListAuditLog(c.Context(), c.actor, organization.AuditFilter{
		EntityType: f.Get("entityType"), ActorID: parseOptional(f, "actorId", f.parseID),
		From: parseOptional(f, "from", f.parseDate), To: parseOptional(f, "to", f.parseDate), BeforeID: beforeID,
	})
	if err != nil {
		return err
	}
	data := auditData{EntityOptions: listTranslatedOptions(c, "web.entity.", auditEntityTypes...)}
	format := auditFormatter{formatter: c.newFormatter(), namesByID: map[string]string{}}
	for _, entity := range log.Names {
		format.namesByID[entity.ID] = entity.Name
		if entity.IsPerson {
			data.ActorOptions = append(data.ActorOptions, option{entity.ID, entity.Name})
		}
	}
	for _, template := range c.profile.ShiftTemplates {
		format.namesByID[template.ID.String()] = c.translate("web.value." + string(template.Name))
	}
	for _, entry := range log.Entries {
		data.Rows = append(data.Rows, format.buildRow(entry))
	}
	if log.NextBeforeID != 0 {
		data.NextURL = c.buildPageURL("before", log.NextBeforeID)
	}
	return c.render(page{Template: "audit_log", Title: c.translate("web.nav.auditLog"), Form: f, Data: data})
}

// buildRow lists the changed fields that have a label "web.field.<name>", which leaves out technical ones.
func (f auditFormatter) buildRow(entry organization.AuditEntry) auditRow {
	row := auditRow{
		AuditEntry:  entry,
		EntityLabel: translateOr(f.localizer, "web.entity."+entry.EntityType, entry.EntityType),
		ActionLabel: translateOr(f.localizer, "web.action."+entry.Action, entry.Action),
		Subject:     f.formatSubject(entry),
	}
	fields := slices.AppendSeq(slices.Collect(maps.Keys(entry.Before)), maps.Keys(entry.After))
	slices.Sort(fields)
	for _, field := range slices.Compact(fields) {
		change := fieldChange{
			Label:  translateOr(f.localizer, "web.field."+field, ""),
			Before: f.formatValue(field, entry.Before[field]), After: f.formatValue(field, entry.After[field]),
		}
		if change.Label != "" && change.Before != change.After {
			row.Changes = append(row.Changes, change)
		}
	}
	return row
}

// formatSubject names the person, venue or position and the date that a record is about, as far as it has them.
func (f auditFormatter) formatSubject(entry organization.AuditEntry) string {
	_, idSuffix, _ := strings.Cut(entry.EntityID, "_") // The id of a finance day or a schedule week ends with its date.
	dateValue := cmp.Or(entry.After["workDate"], entry.After["date"], entry.After["effectiveFrom"], any(idSuffix))
	parts := []string{f.namesByID[entry.SubjectID], f.formatValue("date", dateValue)}
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), ", ")
}

func (f auditFormatter) formatValue(field string, value any) string {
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

func (f auditFormatter) formatText(field, text string) string {
	if name, isID := f.namesByID[text]; isID {
		return name
	}
	if slices.Contains(enumeratedFields, field) {
		return translateOr(f.localizer, "web.value."+text, text)
	}
	if instant, err := time.Parse(time.RFC3339, text); err == nil {
		return f.FormatInstant(instant)
	}
	if date, err := calendar.ParseDate(text); err == nil {
		return f.FormatDate(date)
	}
	return text
}

func (f auditFormatter) formatNumber(field string, number float64) string {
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
