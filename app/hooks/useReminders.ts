import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api } from '../api/client';
import { useProfile } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import { useTranslation } from '../i18n/useTranslation';
import { navigationRef } from '../navigation/NavigationRoot';
import { useSession } from '../store/session';
import { addDays, getDateOf } from '../utils/date';
import { buildReminders } from '../utils/reminders';
import { useClockStatus } from './useClock';
import { useFormatter } from './useFormatter';
import { useReminderPermission } from './useReminderPermission';

const REMINDER_DAY_COUNT = 28;

/** Keeps the phone's reminders in step with the schedule, the open entry and the preferences, until sign-out. */
export function useReminders() {
  const t = useTranslation();
  const formatter = useFormatter();
  const profile = useProfile();
  const { reminderScheduler } = useServices();
  const isGranted = useReminderPermission().permission === 'granted';
  const shifts = useUpcomingShifts(isGranted);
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

/** The key holds no dates, so that the cached shifts are still found offline on a later day. */
function useUpcomingShifts(isEnabled: boolean) {
  const { timezone } = useProfile().organization;
  return useQuery({
    queryKey: ['schedule', 'own', 'upcoming'],
    enabled: isEnabled,
    queryFn: async () => {
      const today = getDateOf(Date.now(), timezone);
      const query = { from: addDays(today, -1), to: addDays(today, REMINDER_DAY_COUNT) };
      return (await api.get('/me/shifts', { query })).items;
    },
  }).data;
}
