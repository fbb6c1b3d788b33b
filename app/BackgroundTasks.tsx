import { useClockSync } from './hooks/useClock';
import { useLiveUpdates } from './hooks/useLiveUpdates';
import { useLocaleSync } from './hooks/useLocaleSync';
import { usePushNotifications } from './hooks/usePushNotifications';
import { useReminders } from './hooks/useReminders';
import { useReportDraftRecovery } from './hooks/useReportDraft';
import { useReportSync } from './hooks/useReportSync';

/** Runs the hooks that work for as long as a user is signed in, whatever the screen. */
export function BackgroundTasks() {
  useLiveUpdates();
  usePushNotifications();
  useReminders();
  useLocaleSync();
  useClockSync();
  useReportSync();
  useReportDraftRecovery();
  return null;
}
