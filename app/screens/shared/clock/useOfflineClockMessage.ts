import { useClockStatus } from '../../../hooks/useClock';
import { useTranslation } from '../../../i18n/useTranslation';

/** Returns the offline banner's text while a clock event waits on this phone. */
export function useOfflineClockMessage() {
  const t = useTranslation();
  const lastEvent = useClockStatus().pendingEvents.at(-1);
  return lastEvent && t(`clock.offline.${lastEvent.type}`);
}
