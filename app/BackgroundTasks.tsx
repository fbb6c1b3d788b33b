import { useClockSync } from './hooks/useClock';
import { useLocaleSync } from './hooks/useLocaleSync';

/** Runs the hooks that work for as long as a user is signed in, whatever the screen. */
export function BackgroundTasks() {
  useLocaleSync();
  useClockSync();
  return null;
}
