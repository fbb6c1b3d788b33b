import type { ClockEntry, ClockEvent, ClockOwner } from '../../app/store/clockQueue/record';

const fix = { latitude: 52.52, longitude: 13.405, accuracyM: 20 };

export const clockOwner: ClockOwner = { email: 'ana@example.com', timeZone: 'Europe/Berlin' };

export function buildClockIn(clientId: string): ClockEvent {
  const entry = { clientId, venueId: 'venue-1', venueName: 'Harbor Bar', clockInAt: '2024-10-14T15:56:00Z' };
  return { type: 'clockIn', clientId, entry, fix };
}

export function buildClockOut(clientId: string, entry: ClockEntry): ClockEvent {
  return { type: 'clockOut', clientId, entry, clockOutAt: '2024-10-15T00:03:00Z', fix };
}
