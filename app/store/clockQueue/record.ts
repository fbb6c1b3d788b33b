import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { writeStoredValue } from '../storedValue';

const instantSchema = z.string().datetime({ offset: true });

/** Identifies a time entry before the server knows it. `clientId` is that of its clock-in. */
const entrySchema = z.object({
  clientId: z.string(),
  venueId: z.string(),
  venueName: z.string(),
  clockInAt: instantSchema,
});

const fixSchema = z.object({
  latitude: z.number(),
  longitude: z.number(),
  accuracyM: z.number(),
  mocked: z.boolean().optional(),
});

const baseEventSchema = z.object({
  clientId: z.string(),
  entry: entrySchema,
  /** The server's reason. A refused event is not sent again. */
  refusal: z.string().optional(),
});

const eventSchema = z.discriminatedUnion('type', [
  baseEventSchema.extend({ type: z.literal('clockIn'), fix: fixSchema }),
  baseEventSchema.extend({ type: z.literal('clockOut'), clockOutAt: instantSchema, fix: fixSchema }),
  baseEventSchema.extend({
    type: z.literal('correctionRequest'),
    clockOutAt: instantSchema,
    reason: z.string(),
  }),
]);

const openEntrySchema = entrySchema.extend({ hasPendingCorrection: z.boolean() });

const recordSchema = z.object({
  version: z.literal(1),
  /** What is needed to show the events after sign-out, when the profile is gone. */
  owner: z.object({ email: z.string(), timeZone: z.string() }).nullable(),
  /** The events that the server has not acknowledged, oldest first. */
  events: z.array(eventSchema),
  /**
   * The open entry as the server last confirmed it. It is stored with the events, and not in the query
   * cache, so that one write both removes an acknowledged event and keeps its effect.
   */
  confirmedEntry: openEntrySchema.nullable(),
});

export type ClockEntry = z.infer<typeof entrySchema>;
export type OpenEntry = z.infer<typeof openEntrySchema>;
export type ClockEvent = z.infer<typeof eventSchema>;
export type ClockRecord = z.infer<typeof recordSchema>;
export type ClockOwner = NonNullable<ClockRecord['owner']>;

export const EMPTY_RECORD: ClockRecord = { version: 1, owner: null, events: [], confirmedEntry: null };

const KEY_PREFIX = 'clock-queue:';

/** Reads the user's record. One that cannot be parsed is copied to a backup key before it can be overwritten. */
export async function readRecord(userId: string): Promise<ClockRecord> {
  const json = await AsyncStorage.getItem(KEY_PREFIX + userId);
  if (json === null) return EMPTY_RECORD;
  try {
    return recordSchema.parse(JSON.parse(json));
  } catch {
    await AsyncStorage.setItem(`clock-queue-backup:${userId}`, json);
    return EMPTY_RECORD;
  }
}

export function writeRecord(userId: string, record: ClockRecord) {
  return writeStoredValue(KEY_PREFIX + userId, record);
}

/** Finds the record of a user who cannot sign in, and whose id is therefore unknown. */
export async function findRecordByEmail(email: string) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const records = await Promise.all(keys.map((key) => readRecord(key.slice(KEY_PREFIX.length))));
  return records.find((record) => record.owner?.email === email.trim().toLowerCase());
}
