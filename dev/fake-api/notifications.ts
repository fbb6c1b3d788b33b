import type { Schemas } from '../../app/api/types';
import type { FakeApi } from './FakeApi';

/** Serves `initialItems`, newest first, as one page. */
export function addNotificationRoutes(fakeApi: FakeApi, initialItems: Schemas['Notification'][] = []) {
  let items = initialItems;
  fakeApi.on('get', '/notifications', () => ({ items }));
  fakeApi.on('get', '/notifications/unread-count', () => ({
    count: items.filter(({ read }) => !read).length,
  }));
  fakeApi.on('post', '/notifications/{id}/read', ({ params }) => {
    items = items.map((item) => (item.id === params.id ? { ...item, read: true } : item));
  });
  fakeApi.on('post', '/notifications/read-all', () => {
    items = items.map((item) => ({ ...item, read: true }));
  });
  fakeApi.on('put', '/me/device', () => undefined);
}
