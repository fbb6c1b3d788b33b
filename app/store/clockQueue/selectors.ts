import type { ClockEntry, ClockEvent, ClockRecord, OpenEntry } from './record';

/** The unacknowledged events of one time entry, as the user sees them. */
export interface UnsentTime extends ClockEntry {
  clockOutAt?: string;
  refusal?: string;
}

export function isPendingEvent(event: ClockEvent): boolean {
  return event.refusal === undefined;
}

export function selectPendingEvents({ events }: ClockRecord): ClockEvent[] {
  return events.filter(isPendingEvent);
}

/** Returns the open entry after `event`. Applying an event twice changes nothing. */
export function applyEvent(openEntry: OpenEntry | null, event: ClockEvent): OpenEntry | null {
  if (openEntry?.clientId !== event.entry.clientId) {
    return event.type === 'clockIn' ? { ...event.entry, hasPendingCorrection: false } : openEntry;
  }
  if (event.type === 'clockOut') return null;
  if (event.type === 'correctionRequest') return { ...openEntry, hasPendingCorrection: true };
  return openEntry;
}

/** Returns the open entry that the server will have once it accepts the pending events. */
export function selectOpenEntry(record: ClockRecord): OpenEntry | null {
  return selectPendingEvents(record).reduce(applyEvent, record.confirmedEntry);
}

/** Merges the events of each entry. A refused clock-in's reason wins, because it causes the clock-out's refusal. */
export function groupEventsByEntry(events: ClockEvent[]): UnsentTime[] {
  const timesByClientId = new Map<string, UnsentTime>();
  for (const event of events) {
    const earlier = timesByClientId.get(event.entry.clientId);
    timesByClientId.set(event.entry.clientId, {
      ...event.entry,
      clockOutAt: event.type === 'clockIn' ? undefined : event.clockOutAt,
      refusal: earlier?.refusal ?? event.refusal,
    });
  }
  return [...timesByClientId.values()];
}

export function selectRefusedTimes({ events }: ClockRecord): UnsentTime[] {
  return groupEventsByEntry(events.filter((event) => !isPendingEvent(event)));
}
