import { useState } from 'react';

import type { Schemas } from '../../../../api/types';
import { Button } from '../../../../components/Button';
import { CommentSheet } from '../../../../components/CommentSheet';
import { useProfile } from '../../../../context/ProfileContext';
import { useUpdateDayOff } from '../../../../hooks/useDayOffs';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import { addDays } from '../../../../utils/date';
import { joinDetails } from '../../../../utils/text';
import { useRequestText } from '../../request-parts/useRequestText';

/** Lets a manager revoke approved days off. If they span the payroll lock, the locked ones stay approved. */
export function RevokeDayOffButton({ dayOff }: { dayOff: Schemas['DayOff'] }) {
  const t = useTranslation();
  const toast = useToast();
  const lockDate = useProfile().organization.payrollLockedThrough;
  const { formatDate } = useFormatter();
  const { formatDayOffPeriod } = useRequestText();
  const { mutateAsync: updateDayOff } = useUpdateDayOff(dayOff.id);
  const [isOpen, setIsOpen] = useState(false);

  function describeRevocation() {
    const { userName, from, to } = dayOff;
    const spansLock = lockDate !== undefined && from <= lockDate && lockDate < to;
    if (!spansLock) return joinDetails(userName, formatDayOffPeriod(dayOff));
    const summary = joinDetails(userName, formatDayOffPeriod({ from: addDays(lockDate, 1), to }));
    return `${summary}\n\n${t('daysOff.revoke.lockedDaysStay', { date: formatDate(lockDate) })}`;
  }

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
        message={describeRevocation()}
        fieldLabel={t('daysOff.comment')}
        confirmLabel={t('daysOff.revoke.action')}
        onSubmit={revokeApproval}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
