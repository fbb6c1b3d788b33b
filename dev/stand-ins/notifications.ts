import type { Schemas } from '../../app/api/types';
import type {
  LiveConnection,
  LiveListener,
  PushGateway,
  Reminder,
  ReminderPermission,
  ReminderScheduler,
} from '../../app/services/notificationTypes';

class Emitter<Value> {
  private readonly handlers = new Set<(value: Value) => void>();

  addHandler(handler: (value: Value) => void) {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  emitValue(value: Value) {
    for (const handler of this.handlers) handler(value);
  }
}

export function buildNotification(overrides: Partial<Schemas['Notification']> = {}): Schemas['Notification'] {
  return {
    id: 'notification-1',
    kind: 'schedulePublished',
    refType: 'scheduleWeek',
    refId: '2026-10-19',
    title: 'Schedule published',
    body: 'You have 3 new shifts at Harbor Bar in the week of 19 October 2026.',
    read: false,
    createdAt: '2026-10-14T10:00:00Z',
    ...overrides,
  };
}

/** Emits the topics that a test gives it. */
export class FakeLiveConnection implements LiveConnection {
  private readonly changes = new Emitter<Parameters<LiveListener>[0]>();

  subscribe(listener: LiveListener) {
    return this.changes.addHandler(listener);
  }

  emitTopics(...topics: Schemas['LiveTopic'][]) {
    this.changes.emitValue(topics);
  }
}

/** Records registrations and emits canned notifications. */
export class FakePushGateway implements PushGateway {
  readonly registrations: { userId: string; token: string; platform: string }[] = [];
  private readonly messages = new Emitter<Schemas['Notification']>();

  async register(userId: string, token: string, platform: string) {
    this.registrations.push({ userId, token, platform });
  }

  onMessage(handler: (notification: Schemas['Notification']) => void) {
    return this.messages.addHandler(handler);
  }

  emitNotification(notification = buildNotification()) {
    this.messages.emitValue(notification);
  }
}

/** Keeps the scheduled reminders in memory, and grants the permission when asked. */
export class FakeReminderScheduler implements ReminderScheduler {
  reminders: Reminder[] = [];
  private readonly presses = new Emitter<void>();

  constructor(private permission: ReminderPermission = 'requestable') {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'requestable') this.permission = 'granted';
  }

  async replaceReminders(reminders: Reminder[]) {
    this.reminders = reminders;
  }

  async clearReminders() {
    this.reminders = [];
  }

  onPress(handler: () => void) {
    return this.presses.addHandler(handler);
  }

  pressReminder() {
    this.presses.emitValue();
  }
}

export function createNotificationStandIns() {
  return {
    liveConnection: new FakeLiveConnection(),
    pushGateway: new FakePushGateway(),
    reminderScheduler: new FakeReminderScheduler(),
  };
}
