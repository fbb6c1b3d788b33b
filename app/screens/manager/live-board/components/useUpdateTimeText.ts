import { useFormatter } from '../../../../hooks/useFormatter';
import { useToday } from '../../../../hooks/useNow';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getDateOf } from '../../../../utils/date';

/** Returns a function that formats "Updated 18:14", with the date if a cached board is from an earlier day. */
export function useUpdateTimeText() {
  const t = useTranslation();
  const today = useToday();
  const { formatTime, formatDateTime, timeZone } = useFormatter();
  return (generatedAt: string) =>
    t('timeReview.board.updated', {
      time:
        getDateOf(generatedAt, timeZone) === today ? formatTime(generatedAt) : formatDateTime(generatedAt),
    });
}
