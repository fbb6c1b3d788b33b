import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { invalidateTopics, isAwaitingFirstResponse } from '../api/queryClient';
import { useProfile } from '../context/ProfileContext';
import { getClockQueue } from '../store/clockQueue/queue';
import type { ClockEvent } from '../store/clockQueue/record';
import { selectOpenEntry, selectPendingEvents, selectRefusedTimes } from '../store/clockQueue/selectors';
import { startClockSender } from '../store/clockQueue/sender';

function useClockQueue() {
  return getClockQueue(useProfile().id);
}

/** Sends the user's clock events for as long as they are signed in. */
export function useClockSync() {
  const queue = useClockQueue();
  const queryClient = useQueryClient();
  useEffect(
    () => startClockSender(queue, () => void invalidateTopics(queryClient, ['timeEntries'])),
    [queue, queryClient],
  );
}

/** Returns whether the user is clocked in, counting the events that wait on this phone. */
export function useClockStatus() {
  const queue = useClockQueue();
  const state = useStore(queue.store);
  // The queue stores the response. The query only decides when to fetch it.
  const refresh = useQuery({
    queryKey: ['timeEntries', 'own', 'clock'],
    queryFn: () => queue.refreshOpenEntry().then(() => null),
  });
  const isLoading = isAwaitingFirstResponse(refresh) || !state.isLoaded;

  return useMemo(
    () => ({
      isLoading,
      openEntry: selectOpenEntry(state),
      pendingEvents: selectPendingEvents(state),
      refusedTimes: selectRefusedTimes(state),
    }),
    [isLoading, state],
  );
}

/** Counts the pending and the refused events. */
export function useUnsentClockEventCount() {
  return useStore(useClockQueue().store, (state) => state.events.length);
}

export function useClockActions() {
  const queue = useClockQueue();
  const { email, organization } = useProfile();
  return {
    /** Resolves once the event is stored on the phone; useClockSync then sends it. */
    recordEvent: (event: ClockEvent) => queue.appendEvent(event, { email, timeZone: organization.timezone }),
    discardRefusedTime: (entryClientId: string) => queue.discardRefusedEvents(entryClientId),
  };
}
