import type { Schemas } from '../../../../api/types';
import { ConfirmButton } from '../../../../components/ConfirmButton';
import { useUpdateDayOff } from '../../../../hooks/useDayOffs';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useRequestText } from '../../request-parts/useRequestText';

/** Lets the requester cancel a pending request. */
export function CancelDayOffButton({ dayOff }: { dayOff: Schemas['DayOff'] }) {
  const t = useTranslation();
  const { formatDayOffPeriod } = useRequestText();
  const { mutateAsync: updateDayOff } = useUpdateDayOff(dayOff.id);
  return (
    <ConfirmButton
      label={t('daysOff.cancel.action')}
      title={t('daysOff.cancel.title')}
      message={formatDayOffPeriod(dayOff)}
      cancelLabel={t('daysOff.cancel.keep')}
      successMessage={t('daysOff.cancel.done')}
      onConfirm={() => updateDayOff({ status: 'cancelled' })}
    />
  );
}
