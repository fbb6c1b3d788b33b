package notification

import (
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/i18n"
)

// selectNotificationSQL yields the columns of storedNotification.
const selectNotificationSQL = `
	SELECT id, kind, params, ref_type, ref_id, read_at IS NOT NULL AS read, created_at FROM notifications`

type storedNotification struct {
	ID        uuid.UUID
	Kind      string
	Params    Params
	RefType   api.NotificationRefType
	RefID     string
	Read      bool
	CreatedAt time.Time
}

func renderNotification(stored storedNotification, localizer i18n.Localizer) api.Notification {
	params := stored.Params.toCatalogParams()
	return api.Notification{
		ID: stored.ID, Kind: stored.Kind, RefType: stored.RefType, RefID: stored.RefID, Read: stored.Read, CreatedAt: stored.CreatedAt,
		Title: localizer.Translate("notification."+stored.Kind+".title", params),
		Body:  localizer.Translate("notification."+stored.Kind+".body", params),
	}
}

func (p Params) toCatalogParams() i18n.Params {
	params := i18n.Params{}
	for name, text := range p.Texts {
		params[name] = text
	}
	for name, date := range p.Dates {
		params[name] = date
	}
	if p.Count != nil {
		params["Count"] = *p.Count
	}
	return params
}
