import { useState } from 'react';

import type { Schemas } from '../../../../api/types';
import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { useUpdateDayOff } from '../../../../hooks/useDayOffs';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useRequestText } from '../../request-parts/useRequestText';

/** Lets the requester cancel a pending request. */
export function CancelDayOffButton({ dayOff }: { dayOff: Schemas['DayOff'] }) {
  const t = useTranslation();
  const toast = useToast();
  const { formatDayOffPeriod } = useRequestText();
  const { mutateAsync: updateDayOff, isPending } = useUpdateDayOff(dayOff.id);
  const [isOpen, setIsOpen] = useState(false);

  async function cancelRequest() {
    await updateDayOff({ status: 'cancelled' }).then(
      () => toast.showSuccess(t('daysOff.cancel.done')),
      toast.showError,
    );
    setIsOpen(false);
  }

  return (
    <>
      <Button variant="danger" label={t('daysOff.cancel.action')} onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        isDestructive
        isLoading={isPending}
        title={t('daysOff.cancel.title')}
        message={formatDayOffPeriod(dayOff)}
        confirmLabel={t('daysOff.cancel.action')}
        cancelLabel={t('daysOff.cancel.keep')}
        onConfirm={cancelRequest}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
