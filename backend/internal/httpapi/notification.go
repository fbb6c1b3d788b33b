package httpapi

import (
	"context"

	"tapshift/backend/api"
)

func (s server) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	page, err := s.Notifications.ListNotifications(ctx, getActor(ctx), request.Params.Cursor)
	return api.ListNotifications200JSONResponse(page), err
}

func (s server) CountUnreadNotifications(ctx context.Context, _ api.CountUnreadNotificationsRequestObject) (api.CountUnreadNotificationsResponseObject, error) {
	unreadCount, err := s.Notifications.CountUnread(ctx, getActor(ctx))
	return api.CountUnreadNotifications200JSONResponse{Count: unreadCount}, err
}

func (s server) MarkNotificationRead(ctx context.Context, request api.MarkNotificationReadRequestObject) (api.MarkNotificationReadResponseObject, error) {
	return api.MarkNotificationRead204Response{}, s.Notifications.MarkRead(ctx, getActor(ctx), request.ID)
}

func (s server) MarkAllNotificationsRead(ctx context.Context, _ api.MarkAllNotificationsReadRequestObject) (api.MarkAllNotificationsReadResponseObject, error) {
	return api.MarkAllNotificationsRead204Response{}, s.Notifications.MarkAllRead(ctx, getActor(ctx))
}

func (s server) RegisterDevice(ctx context.Context, request api.RegisterDeviceRequestObject) (api.RegisterDeviceResponseObject, error) {
	return api.RegisterDevice204Response{}, s.Notifications.RegisterDevice(ctx, getActor(ctx), *request.Body)
}
