import type { Translate } from '../../../../i18n/translate';
import { formatDuration } from '../../../../utils/formatter';

/** Formats "14 min" or, from one hour, "2:05 h". */
export function formatLateness(minutes: number, t: Translate) {
  return minutes < 60
    ? t('timeReview.minutes', { minutes })
    : t('timeReview.hours', { duration: formatDuration(minutes) });
}
