import { createStore, type StoreApi } from 'zustand';

import {
  EMPTY_RECORD,
  readRecord,
  writeRecord,
  type ClockEvent,
  type ClockRecord,
  type ClockOwner,
} from './record';
import { applyEvent, isPendingEvent } from './selectors';
import { fetchOpenEntry, sendEvent } from './requests';

export interface ClockQueueState extends ClockRecord {
  isLoaded: boolean;
}

/** One user's clock events, from the moment they are made until the server acknowledges them. */
export class ClockQueue {
  /** Mirrors the stored record. It changes only after a write has succeeded. */
  readonly store: StoreApi<ClockQueueState> = createStore(() => ({ ...EMPTY_RECORD, isLoaded: false }));

  private lastUpdate: Promise<unknown> = Promise.resolve();
  private activeFlush: Promise<void> | null = null;
  /** Incremented whenever a fetch of the open entry that is in flight may have become stale. */
  private serverRevision = 0;

  constructor(private readonly userId: string) {}

  loadRecord(): Promise<void> {
    return this.updateRecord((record) => record);
  }

  /** Resolves once `event` is on the device. It does not send it. */
  appendEvent(event: ClockEvent, owner: ClockOwner): Promise<void> {
    return this.updateRecord((record) => ({ ...record, owner, events: [...record.events, event] }));
  }

  discardRefusedEvents(entryClientId: string): Promise<void> {
    return this.updateRecord((record) => ({
      ...record,
      events: record.events.filter(
        (event) => isPendingEvent(event) || event.entry.clientId !== entryClientId,
      ),
    }));
  }

  /** Sends the pending events in order, and rejects at the first whose outcome is unknown. Concurrent calls share one run. */
  flushEvents(): Promise<void> {
    this.activeFlush ??= this.sendPendingEvents();
    return this.activeFlush;
  }

  /** Learns of changes made elsewhere: on another phone, or by a manager. */
  async refreshOpenEntry(): Promise<void> {
    const revision = ++this.serverRevision;
    const confirmedEntry = await fetchOpenEntry(this.userId);
    await this.updateRecord((record) =>
      revision === this.serverRevision ? { ...record, confirmedEntry } : record,
    );
  }

  private async sendPendingEvents(): Promise<void> {
    try {
      await this.loadRecord();
      for (let event = this.findNextEvent(); event; event = this.findNextEvent()) {
        const result = await sendEvent(this.userId, event);
        await (result.status === 'acknowledged'
          ? this.removeEvent(event)
          : this.markRefused(event, result.reason));
      }
    } finally {
      this.activeFlush = null;
    }
  }

  private findNextEvent(): ClockEvent | undefined {
    return this.store.getState().events.find(isPendingEvent);
  }

  private removeEvent(acknowledged: ClockEvent): Promise<void> {
    this.serverRevision++;
    return this.updateRecord((record) => ({
      ...record,
      events: record.events.filter((event) => event.clientId !== acknowledged.clientId),
      confirmedEntry: applyEvent(record.confirmedEntry, acknowledged),
    }));
  }

  private markRefused(refused: ClockEvent, refusal: string): Promise<void> {
    return this.updateRecord((record) => ({
      ...record,
      events: record.events.map((event) =>
        event.clientId === refused.clientId ? { ...event, refusal } : event,
      ),
    }));
  }

  /** Runs read-modify-write cycles one at a time, so that none overwrites another's result. */
  private updateRecord(change: (record: ClockRecord) => ClockRecord): Promise<void> {
    const update = this.lastUpdate.then(async () => {
      const stored = await readRecord(this.userId);
      const changed = change(stored);
      if (changed !== stored) await writeRecord(this.userId, changed);
      this.store.setState({ ...changed, isLoaded: true });
    });
    // The caller receives the failure; the next update must still run.
    this.lastUpdate = update.catch(() => undefined);
    return update;
  }
}

const queues = new Map<string, ClockQueue>();

/** Returns the user's only queue. It outlives a session, because a request can finish after sign-out. */
export function getClockQueue(userId: string) {
  const queue = queues.get(userId) ?? new ClockQueue(userId);
  queues.set(userId, queue);
  return queue;
}
