import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { countMinutes } from '../../../../utils/date';
import { formatDuration } from '../../../../utils/formatter';
import { joinDetails } from '../../../../utils/text';

interface Times {
  clockInAt: string;
  clockOutAt?: string;
}

/** Returns a function that formats "18:00 – 02:00 · 8:00 h", or "In at 18:00" for an open entry. */
export function useEntryTimeText() {
  const t = useTranslation();
  const { formatTime, formatTimeRange } = useFormatter();
  return ({ clockInAt, clockOutAt }: Times) =>
    clockOutAt
      ? joinDetails(
          formatTimeRange(clockInAt, clockOutAt),
          t('timeReview.hours', { duration: formatDuration(countMinutes(clockInAt, clockOutAt)) }),
        )
      : t('timeReview.inAt', { time: formatTime(clockInAt) });
}
