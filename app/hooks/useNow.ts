import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useProfile } from '../context/ProfileContext';
import { getDateOf } from '../utils/date';

const DEFAULT_INTERVAL_MS = 30_000;

/** Calls `listener` every `intervalMs` and when the app returns to the foreground, where timers were paused. */
function subscribeToClock(listener: () => void, intervalMs: number) {
  const timer = setInterval(listener, intervalMs);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the current time in epoch milliseconds, and re-renders the caller every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => subscribeToClock(() => setNow(Date.now()), intervalMs), [intervalMs]);
  return now;
}

/** Returns today's date in the organization's timezone, and re-renders the caller only when it changes. */
export function useToday() {
  const { timezone } = useProfile().organization;
  const [today, setToday] = useState(() => getDateOf(Date.now(), timezone));
  useEffect(
    () => subscribeToClock(() => setToday(getDateOf(Date.now(), timezone)), DEFAULT_INTERVAL_MS),
    [timezone],
  );
  return today;
}
