import { useState } from 'react';

import type { Schemas } from '../../../../api/types';
import { Button } from '../../../../components/Button';
import { CommentSheet } from '../../../../components/CommentSheet';
import { useUpdateDayOff } from '../../../../hooks/useDayOffs';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import { joinDetails } from '../../../../utils/text';
import { useRequestText } from '../../request-parts/useRequestText';

/** Lets a manager revoke approved days off. */
export function RevokeDayOffButton({ dayOff }: { dayOff: Schemas['DayOff'] }) {
  const t = useTranslation();
  const toast = useToast();
  const { formatDayOffPeriod } = useRequestText();
  const { mutateAsync: updateDayOff } = useUpdateDayOff(dayOff.id);
  const [isOpen, setIsOpen] = useState(false);

  async function revokeApproval(comment: string) {
    await updateDayOff({ status: 'cancelled', comment });
    toast.showSuccess(t('daysOff.revoke.done'));
  }

  return (
    <>
      <Button compact variant="danger" label={t('daysOff.revoke.action')} onPress={() => setIsOpen(true)} />
      <CommentSheet
        isOpen={isOpen}
        isDestructive
        title={t('daysOff.revoke.title')}
        message={joinDetails(dayOff.userName, formatDayOffPeriod(dayOff))}
        fieldLabel={t('daysOff.comment')}
        confirmLabel={t('daysOff.revoke.action')}
        onSubmit={revokeApproval}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
