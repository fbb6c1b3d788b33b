import { AppState } from 'react-native';

import { refreshTokens } from '../api/tokenRefresh';
import type { Schemas } from '../api/types';
import { useConnectivity } from '../store/connectivity';
import { useSession } from '../store/session';
import { getRetryDelay } from '../utils/backoff';
import type { LiveConnection, LiveListener } from './notificationTypes';

const ALL_TOPICS = Object.values({
  profile: 'profile',
  schedule: 'schedule',
  dayOffs: 'dayOffs',
  timeEntries: 'timeEntries',
  finance: 'finance',
  reports: 'reports',
  notifications: 'notifications',
} satisfies { [Topic in Schemas['LiveTopic']]: Topic });

const UNAUTHENTICATED_CLOSE_CODE = 4401;
/** The server sends a heartbeat every 25 s. */
const IDLE_TIMEOUT_MS = 60_000;
const RECONNECT_BACKOFF = { firstDelayMs: 1000, maxDelayMs: 30_000 };

/** Keeps one WebSocket open while it has listeners and the app is in the foreground. */
export class WebSocketLiveConnection implements LiveConnection {
  private readonly url: string;
  private readonly listeners = new Set<LiveListener>();
  private socket: WebSocket | null = null;
  private isReady = false;
  private failureCount = 0;
  /** The idle timeout while there is a socket, and the reconnect delay otherwise. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private stopWatchingDevice = () => {};

  constructor(apiUrl: string) {
    this.url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  }

  subscribe(listener: LiveListener) {
    this.listeners.add(listener);
    if (this.isReady) listener(ALL_TOPICS);
    if (this.listeners.size === 1) {
      this.stopWatchingDevice = this.watchDevice();
      this.openSocket();
    }
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size > 0) return;
      this.stopWatchingDevice();
      this.closeSocket();
    };
  }

  private watchDevice() {
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') this.closeSocket();
      else if (state === 'active' && !this.socket) this.openSocket();
    });
    const unsubscribeConnectivity = useConnectivity.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline && !this.isReady) this.openSocket();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeConnectivity();
    };
  }

  private openSocket() {
    this.closeSocket();
    const { tokens } = useSession.getState();
    if (!tokens || AppState.currentState === 'background') return;

    const socket = new WebSocket(this.url);
    const authentication: Schemas['LiveAuthentication'] = { accessToken: tokens.accessToken };
    socket.onopen = () => socket.send(JSON.stringify(authentication));
    socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => {
      // The refresh either renews an expired token for the next attempt or ends the session.
      if (code === UNAUTHENTICATED_CLOSE_CODE) refreshTokens(tokens).catch(() => undefined);
      this.scheduleReconnect();
    };
    this.socket = socket;
    this.restartIdleTimeout();
  }

  private handleMessage(message: Schemas['LiveMessage']) {
    this.restartIdleTimeout();
    if (message.type === 'ready') {
      this.isReady = true;
      this.failureCount = 0;
    }
    const topics = message.type === 'ready' ? ALL_TOPICS : message.topics;
    if (topics) for (const listener of this.listeners) listener(topics);
  }

  private restartIdleTimeout() {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), IDLE_TIMEOUT_MS);
  }

  private scheduleReconnect() {
    this.closeSocket();
    this.timer = setTimeout(() => this.openSocket(), getRetryDelay(this.failureCount++, RECONNECT_BACKOFF));
  }

  private closeSocket() {
    clearTimeout(this.timer);
    this.isReady = false;
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }
}
