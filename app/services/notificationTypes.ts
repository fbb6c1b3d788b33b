import type { Schemas } from '../api/types';

type Unsubscribe = () => void;

export type LiveListener = (topics: readonly Schemas['LiveTopic'][]) => void;

export interface LiveConnection {
  /** `listener` receives the topics that changed, and all topics whenever it may have missed a change. */
  subscribe(listener: LiveListener): Unsubscribe;
}

export interface PushGateway {
  register(userId: string, token: string, platform: string): Promise<void>;
  /** `handler` receives each notification that arrives after this call. */
  onMessage(handler: (notification: Schemas['Notification']) => void): Unsubscribe;
}

export interface Reminder {
  id: string;
  /** Epoch milliseconds. */
  triggerAt: number;
  title: string;
  body: string;
}

/** `blocked` means that only the system settings can grant it. */
export type ReminderPermission = 'granted' | 'requestable' | 'blocked';

/** Local notifications, which the phone shows while the app is closed. */
export interface ReminderScheduler {
  getPermission(): Promise<ReminderPermission>;
  /** Shows the system prompt, or opens the system settings if the permission is blocked. */
  requestPermission(): Promise<void>;
  /** Cancels all scheduled reminders and schedules these. Calls take effect in order. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Cancels all scheduled reminders and removes those already shown. */
  clearReminders(): Promise<void>;
  onPress(handler: () => void): Unsubscribe;
}

export interface NotificationServices {
  liveConnection: LiveConnection;
  pushGateway: PushGateway;
  reminderScheduler: ReminderScheduler;
}
