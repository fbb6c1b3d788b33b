package web

import (
	"cmp"
	"slices"
	"strconv"
	"strings"

	"tapshift/backend/internal/organization"
)

// auditEntityTypes lists the entity types that the filter offers. A record of another type is still listed.
var auditEntityTypes = []string{
	"user", "hourlyRate", "timeEntry", "correctionRequest", "payroll", "overtimeRule", "scheduleWeek", "shift", "shiftTransfer",
	"dayOff", "financeDay", "issueReport", "venue", "position", "shiftTemplate", "organization",
}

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
	format := c.newChangeFormatter()
	for _, entity := range log.Names {
		format.namesByID[entity.ID] = entity.Name
		if entity.IsPerson {
			data.ActorOptions = append(data.ActorOptions, option{entity.ID, entity.Name})
		}
	}
	for _, entry := range log.Entries {
		data.Rows = append(data.Rows, format.buildAuditRow(entry))
	}
	if log.NextBeforeID != 0 {
		data.NextURL = c.buildPageURL("before", log.NextBeforeID)
	}
	return c.render(page{Template: "audit_log", Title: c.translate("web.nav.auditLog"), Form: f, Data: data})
}

func (f changeFormatter) buildAuditRow(entry organization.AuditEntry) auditRow {
	return auditRow{
		AuditEntry:  entry,
		EntityLabel: translateOr(f.localizer, "web.entity."+entry.EntityType, entry.EntityType),
		ActionLabel: translateOr(f.localizer, "web.action."+entry.Action, entry.Action),
		Subject:     f.formatSubject(entry),
		Changes:     f.listChanges(entry.Before, entry.After),
	}
}

// formatSubject names the person, venue or position and the date that a record is about, as far as it has them.
func (f changeFormatter) formatSubject(entry organization.AuditEntry) string {
	_, idSuffix, _ := strings.Cut(entry.EntityID, "_") // The id of a finance day or a schedule week ends with its date.
	dateValue := cmp.Or(entry.After["workDate"], entry.After["date"], entry.After["effectiveFrom"], any(idSuffix))
	parts := []string{f.namesByID[entry.SubjectID], f.formatValue("date", dateValue)}
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), ", ")
}
