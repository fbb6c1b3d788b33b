import { AppState } from 'react-native';

import { api } from '../../api/client';
import { createNetworkError } from '../../api/errors';
import { buildClockIn, clockOwner } from '../../../dev/testing/clockEvents';
import { setOnline } from '../connectivity';
import { ClockQueue } from './queue';
import { startClockSender } from './sender';

jest.mock('../../api/client', () => ({ api: { post: jest.fn() } }));

const postRequest = api.post as jest.Mock;
const HOUR_MS = 3_600_000;
let queue: ClockQueue;
let stopSender: () => void;

/** Starts each test with a clock-in whose first attempt has failed. */
beforeEach(async () => {
  jest.useFakeTimers();
  postRequest.mockReset().mockRejectedValue(createNetworkError('timeout'));
  queue = new ClockQueue('ana');
  stopSender = startClockSender(queue, () => undefined);
  await queue.appendEvent(buildClockIn('in-1'), clockOwner);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  stopSender();
  jest.useRealTimers();
});

test('sends a new event at once', () => {
  expect(postRequest).toHaveBeenCalledTimes(1);
});

test('sends again on reconnect', async () => {
  setOnline(false);
  setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(postRequest).toHaveBeenCalledTimes(2);
});

test('retries within two seconds if the attempt at a reconnect fails after a long outage', async () => {
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  setOnline(false);
  setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  postRequest.mockResolvedValue({});

  await jest.advanceTimersByTimeAsync(2000);

  expect(queue.store.getState().events).toEqual([]);
});

test('retries within two seconds if several reconnects join one failing attempt', async () => {
  let failAttempt = () => {};
  postRequest.mockReturnValueOnce(
    new Promise((_resolve, reject) => (failAttempt = () => reject(createNetworkError('timeout')))),
  );
  await jest.advanceTimersToNextTimerAsync();
  for (const isOnline of [false, true, false, true]) setOnline(isOnline);
  failAttempt();
  postRequest.mockResolvedValue({});

  await jest.advanceTimersByTimeAsync(2000);

  expect(queue.store.getState().events).toEqual([]);
});

test('sends again on foreground', async () => {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(postRequest).toHaveBeenCalledTimes(2);
});

test('delivers the event on the timer after hours of failures', async () => {
  await jest.advanceTimersByTimeAsync(8 * HOUR_MS);
  postRequest.mockResolvedValue({});

  await jest.advanceTimersByTimeAsync(60_000);

  expect(queue.store.getState().events).toEqual([]);
});

test('stamps sentAt anew and keeps deviceTime', async () => {
  await jest.advanceTimersToNextTimerAsync();

  const [first, second] = postRequest.mock.calls.map(([, input]) => input.body);
  expect(second).toEqual({ ...first, sentAt: new Date().toISOString() });
  expect(second.sentAt).not.toBe(first.sentAt);
});

test('does not retry after it is stopped', async () => {
  stopSender();

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(postRequest).toHaveBeenCalledTimes(1);
});
