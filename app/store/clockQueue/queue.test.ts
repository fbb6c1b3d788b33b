import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildClockIn, buildClockOut, clockOwner } from '../../../dev/testing/clockEvents';
import { ClockQueue } from './queue';
import type { ClockEvent } from './record';
import { fetchOpenEntry, sendEvent } from './requests';
import { selectOpenEntry, selectRefusedTimes } from './selectors';

jest.mock('./requests');

const clockIn = buildClockIn('in-1');
const clockOut = buildClockOut('out-1', clockIn.entry);

beforeEach(() => {
  jest.mocked(sendEvent).mockReset().mockResolvedValue({ status: 'acknowledged' });
});

async function createQueue(...events: ClockEvent[]) {
  const queue = new ClockQueue('ana');
  for (const event of events) await queue.appendEvent(event, clockOwner);
  return queue;
}

async function readStateAfterRestart(userId = 'ana') {
  const queue = new ClockQueue(userId);
  await queue.loadRecord();
  return queue.store.getState();
}

test('keeps an event whose outcome is unknown, and holds back later ones', async () => {
  const queue = await createQueue(clockIn, clockOut);
  jest.mocked(sendEvent).mockRejectedValue(new Error('timeout'));

  await expect(queue.flushEvents()).rejects.toThrow('timeout');

  expect(sendEvent).toHaveBeenCalledTimes(1);
  expect((await readStateAfterRestart()).events).toEqual([clockIn, clockOut]);
});

test('stays clocked in after an acknowledgement and a restart', async () => {
  const queue = await createQueue(clockIn);

  await queue.flushEvents();

  const state = await readStateAfterRestart();
  expect(state.events).toEqual([]);
  expect(selectOpenEntry(state)).toMatchObject(clockIn.entry);
});

test('sends later events past a refused one', async () => {
  const queue = await createQueue(clockIn, buildClockIn('in-2'));
  jest.mocked(sendEvent).mockResolvedValueOnce({ status: 'refused', reason: 'Too far' });

  await queue.flushEvents();

  expect(queue.store.getState().events).toEqual([{ ...clockIn, refusal: 'Too far' }]);
});

test("shows a refused clock-in and its clock-out as one time with the clock-in's reason", async () => {
  const queue = await createQueue(clockIn, clockOut);
  jest
    .mocked(sendEvent)
    .mockResolvedValueOnce({ status: 'refused', reason: 'Too far' })
    .mockResolvedValueOnce({ status: 'refused', reason: 'Not found' });

  await queue.flushEvents();

  expect(selectRefusedTimes(queue.store.getState())).toEqual([
    { ...clockIn.entry, clockOutAt: '2024-10-15T00:03:00Z', refusal: 'Too far' },
  ]);
});

test('discards only refused events', async () => {
  const queue = await createQueue({ ...clockIn, refusal: 'Too far' }, clockOut);

  await queue.discardRefusedEvents(clockIn.clientId);

  expect(queue.store.getState().events).toEqual([clockOut]);
});

test('ignores an open entry that was fetched before an acknowledgement', async () => {
  const queue = await createQueue(clockIn);
  jest.mocked(fetchOpenEntry).mockImplementation(() => queue.flushEvents().then(() => null));

  await queue.refreshOpenEntry();

  expect(selectOpenEntry(queue.store.getState())).toMatchObject(clockIn.entry);
});

test('does not show an event that could not be stored', async () => {
  const queue = await createQueue();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

  await expect(queue.appendEvent(clockIn, clockOwner)).rejects.toThrow('disk full');

  expect(queue.store.getState().events).toEqual([]);
});

test("hides one user's events from another", async () => {
  await createQueue(clockIn);

  expect((await readStateAfterRestart('ben')).events).toEqual([]);
});

test('backs up an unreadable record before replacing it', async () => {
  await AsyncStorage.setItem('clock-queue:ana', '{"version":2}');

  await createQueue(clockIn);

  expect(await AsyncStorage.getItem('clock-queue-backup:ana')).toBe('{"version":2}');
});
