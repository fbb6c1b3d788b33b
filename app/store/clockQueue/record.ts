import { z } from 'zod';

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
  baseEventSchema.extend({ type: z.literal('correctionRequest'), clockOutAt: instantSchema, reason: z.string() }),
]);

const openEntrySchema = entrySchema.extend({ hasPendingCorrection: z.boolean() });

const recordSchema = z.object({
  version: z.literal(1),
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

export interface ClockStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export const EMPTY_RECORD: ClockRecord = { version: 1, events: [], confirmedEntry: null };

function getStorageKey(userId: string): string {
  return `clockQueue.${userId}`;
}

/** Reads the user's record. An unreadable one is copied to a backup key before it can be overwritten. */
export async function readRecord(storage: ClockStorage, userId: string): Promise<ClockRecord> {
  const text = await storage.getItem(getStorageKey(userId));
  if (text === null) return EMPTY_RECORD;
  try {
    return recordSchema.parse(JSON.parse(text));
  } catch {
    await storage.setItem(`${getStorageKey(userId)}.unreadable`, text);
    return EMPTY_RECORD;
  }
}

export function writeRecord(storage: ClockStorage, userId: string, record: ClockRecord): Promise<void> {
  return storage.setItem(getStorageKey(userId), JSON.stringify(record));
}
