import type { Schemas } from '../../../api/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTranslation } from '../../../i18n/useTranslation';
import { countDays, type DateRange } from '../../../utils/date';
import { joinDetails } from '../../../utils/text';

/** Returns the phrases that name a range of days off and a shift. */
export function useRequestText() {
  const t = useTranslation();
  const { formatDate, formatDateRange, formatTimeRange } = useFormatter();
  return {
    /** "22 – 24 January · 3 days" */
    formatDayOffPeriod: ({ from, to }: DateRange) =>
      joinDetails(formatDateRange(from, to), t('daysOff.dayCount', { count: countDays(from, to) })),
    /** "Fri 15 Jan · 18:00 – 02:00" */
    formatShiftPeriod: ({ date, startAt, endAt }: Schemas['ShiftSummary']) =>
      joinDetails(formatDate(date, 'short'), formatTimeRange(startAt, endAt)),
  };
}
