import { AppState } from 'react-native';

import { refreshTokens } from '../api/tokenRefresh';
import type { Schemas } from '../api/types';
import { setOnline } from '../store/connectivity';
import { useSession } from '../store/session';
import { WebSocketLiveConnection } from './liveConnection';

jest.mock('../api/tokenRefresh', () => ({ refreshTokens: jest.fn(async () => undefined) }));

const tokens = { accessToken: 'access-1', refreshToken: 'refresh-1', userId: 'user-1' };
let sockets: FakeWebSocket[];

class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }

  receiveMessage(message: Schemas['LiveMessage']) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

const unsubscribers: (() => void)[] = [];

function subscribeListener(connection = new WebSocketLiveConnection('https://api.example')) {
  const listener = jest.fn();
  const unsubscribe = connection.subscribe(listener);
  unsubscribers.push(unsubscribe);
  return { connection, listener, unsubscribe };
}

const getLastSocket = () => sockets.at(-1)!;
const dropConnection = (code = 1006) => getLastSocket().onclose?.({ code });
const changeAppState = (state: 'active' | 'background') =>
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = FakeWebSocket as unknown as typeof WebSocket;
  useSession.setState({ tokens });
  setOnline(true);
});

afterEach(() => {
  for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
  jest.useRealTimers();
});

test('sends the token in the first message and not in the URL', () => {
  subscribeListener();

  getLastSocket().onopen?.();

  expect(getLastSocket().url).toBe('wss://api.example/live');
  expect(getLastSocket().send).toHaveBeenCalledWith('{"accessToken":"access-1"}');
});

test('passes on the topics of a change', () => {
  const { listener } = subscribeListener();

  getLastSocket().receiveMessage({ type: 'change', topics: ['schedule'] });

  expect(listener.mock.calls).toEqual([[['schedule']]]);
});

test('reports every topic when the connection is ready', () => {
  const { listener } = subscribeListener();

  getLastSocket().receiveMessage({ type: 'ready' });

  expect(listener).toHaveBeenCalledWith(expect.arrayContaining(['profile', 'schedule', 'notifications']));
});

test('shares one socket between listeners', () => {
  subscribeListener(subscribeListener().connection);

  expect(sockets).toHaveLength(1);
});

test('doubles the reconnect delay after each failure', () => {
  subscribeListener();
  for (const maxDelayMs of [1000, 2000]) {
    dropConnection();
    jest.advanceTimersByTime(maxDelayMs);
  }

  dropConnection();
  jest.advanceTimersByTime(1999);
  expect(sockets).toHaveLength(3);
  jest.advanceTimersByTime(2001);
  expect(sockets).toHaveLength(4);
});

test('reconnects when heartbeats stop', () => {
  subscribeListener();
  getLastSocket().receiveMessage({ type: 'ready' });

  jest.advanceTimersByTime(61_000);

  expect(sockets).toHaveLength(2);
});

test('stays connected while heartbeats arrive', () => {
  subscribeListener();

  for (let count = 0; count < 5; count += 1) {
    jest.advanceTimersByTime(25_000);
    getLastSocket().receiveMessage({ type: 'heartbeat' });
  }

  expect(sockets).toHaveLength(1);
});

test('refreshes a token that the server rejects', () => {
  subscribeListener();

  dropConnection(4401);

  expect(refreshTokens).toHaveBeenCalledWith(tokens);
});

test('reconnects without delay when the network returns', () => {
  subscribeListener();
  setOnline(false);
  dropConnection();

  setOnline(true);

  expect(sockets).toHaveLength(2);
});

test('closes in the background and reconnects in the foreground', () => {
  subscribeListener();

  changeAppState('background');
  expect(getLastSocket().close).toHaveBeenCalled();
  changeAppState('active');
  expect(sockets).toHaveLength(2);
});

test('stops reconnecting after the last listener leaves', () => {
  const { unsubscribe } = subscribeListener();
  dropConnection();

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
