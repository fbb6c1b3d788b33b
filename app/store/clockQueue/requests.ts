import { api } from '../../api/client';
import { isRefusal } from '../../api/errors';
import type { ClockEvent, OpenEntry } from './record';

type SendResult = { status: 'acknowledged' } | { status: 'refused'; reason: string };

/** Sends `event` as `userId`. It rejects if the outcome is unknown, and the event must then be sent again. */
export async function sendEvent(userId: string, event: ClockEvent): Promise<SendResult> {
  try {
    await postEvent(userId, event);
    return { status: 'acknowledged' };
  } catch (error) {
    if (isRefusal(error)) return { status: 'refused', reason: error.message };
    throw error;
  }
}

function postEvent(asUserId: string, event: ClockEvent) {
  const { clientId } = event;
  const { clientId: entryClientId, venueId, clockInAt } = event.entry;
  // The server compares sentAt with its own clock to detect a skewed phone, so each attempt stamps it anew.
  const sentAt = new Date().toISOString();
  switch (event.type) {
    case 'clockIn':
      return api.post('/time-entries', {
        asUserId,
        body: { clientId, venueId, deviceTime: clockInAt, sentAt, fix: event.fix },
      });
    case 'clockOut':
      return api.post('/time-entries/clock-out', {
        asUserId,
        body: { clientId, entryClientId, deviceTime: event.clockOutAt, sentAt, fix: event.fix },
      });
    case 'correctionRequest':
      return api.post('/correction-requests', {
        asUserId,
        body: {
          clientId,
          entryClientId,
          venueId,
          clockInAt,
          clockOutAt: event.clockOutAt,
          reason: event.reason,
        },
      });
  }
}

export async function fetchOpenEntry(userId: string): Promise<OpenEntry | null> {
  const { openEntry, hasPendingCorrection } = await api.get('/me/clock', { asUserId: userId });
  if (!openEntry) return null;
  const { clientId, venueId, venueName, clockInAt } = openEntry;
  return { clientId, venueId, venueName, clockInAt, hasPendingCorrection };
}
