import { hasErrorCode } from '../../../../api/errors';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { useProfile } from '../../../../context/ProfileContext';
import { useClearFinanceDay } from '../../../../hooks/useFinance';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import { joinDetails } from '../../../../utils/text';
import type { FinanceDay } from '../financeDay';
import { DayFiguresBox } from './DayFiguresBox';

interface Props {
  day: FinanceDay;
  isOpen: boolean;
  onClose: () => void;
  /** Called when `day` is no longer the stored version: it was cleared, or someone else changed it. */
  onDayChanged: () => void;
}

export function ClearDaySheet({ day, isOpen, onClose, onDayChanged }: Props) {
  const t = useTranslation();
  const toast = useToast();
  const { formatDate } = useFormatter();
  const venue = useProfile().venues.find(({ id }) => id === day.venueId);
  const { mutateAsync, isPending } = useClearFinanceDay();

  async function clearDay() {
    try {
      await mutateAsync(day);
      toast.showSuccess(t('finance.clear.done'));
    } catch (error) {
      toast.showError(error);
      if (!hasErrorCode(error, 'stale_version')) return;
    }
    onClose();
    onDayChanged();
  }

  return (
    <ConfirmSheet
      isDestructive
      isOpen={isOpen}
      isLoading={isPending}
      title={t('finance.clear.question')}
      message={t('finance.clear.message')}
      confirmLabel={t('finance.clear.confirm')}
      onConfirm={clearDay}
      onClose={onClose}
    >
      <DayFiguresBox title={joinDetails(venue?.name, formatDate(day.date, 'long'))} figures={day} />
    </ConfirmSheet>
  );
}
