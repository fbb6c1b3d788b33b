import { useQuery } from '@tanstack/react-query';

import { api } from '../api/client';
import type { Schemas } from '../api/types';
import { openNotificationItem } from '../navigation/notificationLinks';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export function useNotifications() {
  return usePagedQuery(['notifications', 'list'], (cursor) =>
    api.get('/notifications', { query: { cursor } }),
  );
}

export function useUnreadNotificationCount() {
  const { data } = useQuery({
    queryKey: ['notifications', 'unreadCount'],
    queryFn: () => api.get('/notifications/unread-count'),
  });
  return data?.count ?? 0;
}

export function useMarkAllNotificationsRead() {
  return useApiMutation(() => api.post('/notifications/read-all'), ['notifications']);
}

/** Returns a function that opens a notification's item and marks it as read. Offline, it stays unread. */
export function useOpenNotification() {
  const { mutate: markRead } = useApiMutation(
    (id: string) => api.post('/notifications/{id}/read', { path: { id } }),
    ['notifications'],
  );
  return (notification: Schemas['Notification']) => {
    if (!notification.read) markRead(notification.id);
    openNotificationItem(notification);
  };
}
