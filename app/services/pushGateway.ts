import { api } from '../api/client';
import type { LiveConnection, PushGateway } from './notificationTypes';

/** Delivers over the live connection, so only while the app is open. Events carry no content; it is fetched. */
export function createLivePushGateway(liveConnection: LiveConnection): PushGateway {
  return {
    register: (userId, token, platform) =>
      api.put('/me/device', { body: { pushDeviceToken: token, platform }, asUserId: userId }),

    onMessage(handler) {
      let isSubscribed = true;
      /** Undefined until the first fetch, whose notifications predate the subscription. */
      let knownIds: Set<string> | undefined;
      let lastDelivery = Promise.resolve();

      async function deliverNewNotifications() {
        const { items } = await api.get('/notifications');
        const newItems = items.filter(({ id, read }) => !read && knownIds && !knownIds.has(id));
        knownIds = new Set(items.map(({ id }) => id));
        if (isSubscribed) for (const notification of newItems.reverse()) handler(notification);
      }

      const unsubscribe = liveConnection.subscribe((topics) => {
        if (!topics.includes('notifications')) return;
        // After a failed fetch, the next event or reconnect delivers what was missed.
        lastDelivery = lastDelivery.then(deliverNewNotifications).catch(() => undefined);
      });
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
  };
}
