import AsyncStorage from '@react-native-async-storage/async-storage';
import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import { ApiError, createNetworkError } from '../../api/errors';
import { sendRequest } from '../../api/transport';
import { buildClockIn, buildClockOut, clockOwner } from '../../../dev/testing/clockEvents';
import { SimulatedClockServer } from '../../../dev/testing/SimulatedClockServer';
import { endSession, restoreSession, saveTokens } from '../session';
import { ClockQueue } from './queue';
import { readRecord } from './record';
import { selectOpenEntry, selectPendingEvents } from './selectors';

// Only the HTTP call is replaced. The queue, its storage, the API client and the token refresh are real.
jest.mock('../../api/transport');

const SEQUENCE_COUNT = 1000;
const STEP_COUNT = 60;
const USER_IDS = ['ana', 'ben'] as const;

type UserId = (typeof USER_IDS)[number];
type Outcome = 'delivered' | 'requestDropped' | 'responseLost' | 'errorBeforeCommit' | 'errorAfterCommit';

/** One phone that two users share, with a network whose requests stay in flight until a step ends them. */
class Simulation {
  readonly server = new SimulatedClockServer();
  /** The events that the phone confirmed to its user, in order. */
  readonly recordedEvents: { clientId: string; userId: UserId }[] = [];
  private readonly requestsInFlight: ((outcome: Outcome) => void)[] = [];
  private queues = createQueues();
  private userId: UserId = 'ana';
  private eventCount = 0;

  constructor(private randomState: number) {
    jest.mocked(sendRequest).mockImplementation(async (config, accessToken) => {
      const outcome = await new Promise<Outcome>((resolve) => this.requestsInFlight.push(resolve));
      const internalError = new ApiError(500, { code: 'internal', message: '' });
      if (outcome === 'requestDropped') throw createNetworkError(outcome);
      if (outcome === 'errorBeforeCommit') throw internalError;
      const response = this.server.handleRequest(config, accessToken);
      if (outcome === 'responseLost') throw createNetworkError(outcome);
      if (outcome === 'errorAfterCommit') throw internalError;
      return response;
    });
  }

  async runSequence() {
    await this.switchAccount('ana');
    for (let step = 0; step < STEP_COUNT; step++) {
      await this.runRandomStep();
      await waitForMicrotasks();
    }
    for (const userId of USER_IDS) {
      await this.switchAccount(userId);
      await this.endAllRequests('delivered');
      this.startFlush();
      await this.endAllRequests('delivered');
    }
  }

  private runRandomStep() {
    const faults: Outcome[] = ['requestDropped', 'responseLost', 'errorBeforeCommit', 'errorAfterCommit'];
    const deliverRequest = () => this.endRequest('delivered');
    return this.chooseItem<() => unknown>([
      () => this.recordEvent(),
      () => this.recordEvent(),
      () => this.startFlush(),
      deliverRequest,
      deliverRequest,
      deliverRequest,
      () => this.endRequest(this.chooseItem(faults)),
      () => this.endRequest(this.chooseItem(faults)),
      () => this.runWithFullDisk(this.chooseItem<() => unknown>([deliverRequest, () => this.recordEvent()])),
      () => this.server.expireAccessTokens(),
      () => this.switchAccount(this.chooseItem(USER_IDS)),
      () => this.restartApp(),
    ])();
  }

  private async recordEvent() {
    const { userId } = this;
    const queue = this.queues[userId];
    await queue.loadRecord();
    const openEntry = selectOpenEntry(queue.store.getState());
    const clientId = `event-${this.eventCount++}`;
    if (this.drawInteger(8) === 0) this.server.invalidClientIds.add(clientId);
    const event = openEntry ? buildClockOut(clientId, openEntry) : buildClockIn(clientId);
    await queue
      .appendEvent(event, clockOwner)
      .then(() => this.recordedEvents.push({ clientId, userId }), ignoreFailure);
    this.startFlush();
  }

  private startFlush() {
    this.queues[this.userId].flushEvents().catch(ignoreFailure);
  }

  private endRequest(outcome: Outcome) {
    this.requestsInFlight.splice(this.drawInteger(this.requestsInFlight.length), 1)[0]?.(outcome);
  }

  private async endAllRequests(outcome: Outcome) {
    await waitForMicrotasks();
    while (this.requestsInFlight.length > 0) {
      this.endRequest(outcome);
      await waitForMicrotasks();
    }
  }

  /** A failed write after an acknowledgement is also what a crash at that moment leaves behind. */
  private async runWithFullDisk(runStep: () => unknown) {
    const { setItem } = AsyncStorage;
    AsyncStorage.setItem = () => Promise.reject(new Error('disk full'));
    await runStep();
    await waitForMicrotasks();
    AsyncStorage.setItem = setItem;
  }

  /** The previous user's requests stay in flight. */
  private async switchAccount(userId: UserId) {
    await endSession('userRequest');
    await saveTokens(this.server.issueTokens(userId));
    this.userId = userId;
    this.startFlush();
  }

  private async restartApp() {
    await this.endAllRequests(this.chooseItem(['requestDropped', 'responseLost'] as const));
    this.queues = createQueues();
    await restoreSession(AsyncStorage);
    this.startFlush();
  }

  private chooseItem<Item>(items: readonly Item[]) {
    return items[this.drawInteger(items.length)] as Item;
  }

  /** Returns an integer from 0 to `limit` - 1, from a linear congruential generator. */
  private drawInteger(limit: number) {
    this.randomState = (Math.imul(this.randomState, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((this.randomState / 2 ** 32) * limit);
  }
}

function createQueues() {
  return { ana: new ClockQueue('ana'), ben: new ClockQueue('ben') };
}

function ignoreFailure() {}

test(`stores each event exactly once, in order and for its user, or shows it as refused, in ${SEQUENCE_COUNT} seeded sequences`, async () => {
  const totals = { storedCount: 0, refusedCount: 0 };
  for (let seed = 1; seed <= SEQUENCE_COUNT; seed++) {
    jest.clearAllMocks();
    await AsyncStorage.clear();
    await restoreSession(AsyncStorage);
    const simulation = new Simulation(seed);

    await simulation.runSequence();

    const isInvalid = (clientId: string) => simulation.server.invalidClientIds.has(clientId);
    for (const userId of USER_IDS) {
      const record = await readRecord(userId);
      const refusedIds = record.events.map((event) => event.clientId);
      const storedEvents = simulation.server.storedEvents.filter((event) => event.userId === userId);
      // The seed is part of both objects so that a failure's diff shows it.
      expect({
        seed,
        storedEvents,
        pendingEvents: selectPendingEvents(record),
        validRefusedEvents: record.events.filter(
          (event) => !isInvalid(event.clientId) && !isInvalid(event.entry.clientId),
        ),
        openClientId: selectOpenEntry(record)?.clientId,
      }).toEqual({
        seed,
        storedEvents: simulation.recordedEvents.filter(
          (event) => event.userId === userId && !refusedIds.includes(event.clientId),
        ),
        pendingEvents: [],
        validRefusedEvents: [],
        openClientId: simulation.server.getOpenClientId(userId),
      });
      totals.storedCount += storedEvents.length;
      totals.refusedCount += refusedIds.length;
    }
  }
  // Guards against a simulation that no longer reaches both outcomes.
  expect(Math.min(totals.storedCount, totals.refusedCount)).toBeGreaterThan(SEQUENCE_COUNT);
}, 300_000);
