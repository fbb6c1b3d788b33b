import { useEffect } from 'react';

import { useProfile } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import { useTranslation } from '../i18n/useTranslation';
import { navigationRef } from '../navigation/NavigationRoot';
import { useSession } from '../store/session';
import { buildReminders } from '../utils/reminders';
import { useClockStatus } from './useClock';
import { useFormatter } from './useFormatter';
import { useUpcomingShifts } from './useOwnShifts';
import { useReminderPermission } from './useReminderPermission';

/** Keeps the phone's reminders in step with the schedule, the open entry and the preferences, until sign-out. */
export function useReminders() {
  const t = useTranslation();
  const formatter = useFormatter();
  const profile = useProfile();
  const { reminderScheduler } = useServices();
  const isGranted = useReminderPermission().permission === 'granted';
  const { data: shifts } = useUpcomingShifts();
  const { openEntry } = useClockStatus();

  useEffect(() => {
    if (!isGranted || !shifts) return;
    const reminders = buildReminders({
      preferences: profile,
      shifts,
      openEntry,
      now: Date.now(),
      t,
      formatter,
    });
    // The next change or app start schedules them again.
    reminderScheduler.replaceReminders(reminders).catch(() => undefined);
  }, [formatter, isGranted, openEntry, profile, reminderScheduler, shifts, t]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it destroys the activity, and reminders must survive that.
      const isSignedOut = useSession.getState().tokens?.userId !== profile.id;
      if (isSignedOut) reminderScheduler.clearReminders().catch(() => undefined);
    },
    [profile.id, reminderScheduler],
  );

  useEffect(
    () =>
      reminderScheduler.onPress(() => {
        if (navigationRef.isReady()) navigationRef.navigate('Tabs', { screen: 'Home' }, { pop: true });
      }),
    [reminderScheduler],
  );
}
