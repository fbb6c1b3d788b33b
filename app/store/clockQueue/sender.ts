import { AppState } from 'react-native';

import { getRetryDelay } from '../../utils/backoff';
import { useConnectivity } from '../connectivity';
import type { ClockQueue } from './queue';
import { selectPendingEvents } from './selectors';

/**
 * Flushes `queue` now, after each new event, on reconnect, on foreground and on a backoff timer, until the
 * returned function is called. `onEventSettled` runs when the server has acknowledged or refused an event.
 */
export function startClockSender(queue: ClockQueue, onEventSettled: () => void) {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function flushQueue() {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    try {
      await queue.flushEvents();
      failureCount = 0;
    } catch {
      // Concurrent calls share one attempt, whose failure must count once.
      if (!isStopped) retryTimer ??= setTimeout(flushQueue, getRetryDelay(failureCount++));
    }
  }

  /** The flush can join an attempt that began offline and will fail; the next retry must then come soon. */
  function restartBackoff() {
    failureCount = 0;
    void flushQueue();
  }

  const unsubscribeFromQueue = queue.store.subscribe((state, previous) => {
    const addedCount = selectPendingEvents(state).length - selectPendingEvents(previous).length;
    if (addedCount > 0) void flushQueue();
    if (addedCount < 0) onEventSettled();
  });
  const unsubscribeFromConnectivity = useConnectivity.subscribe((state, previous) => {
    if (state.isOnline && !previous.isOnline) restartBackoff();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') restartBackoff();
  });
  void flushQueue();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromQueue();
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
  };
}
