import type { Schemas } from '../../../../api/types';
import { Banner } from '../../../../components/Banner';
import { useTranslation } from '../../../../i18n/useTranslation';
import { formatDuration } from '../../../../utils/formatter';
import { getFirstName } from '../../../../utils/text';

/** What approval would do to both employees' hours. Only managers receive the impact. */
export function TransferImpactBanner({ transfer }: { transfer: Schemas['ShiftTransfer'] }) {
  const t = useTranslation();
  if (!transfer.impact) return null;
  const { plannedMinutes, addedOvertimeMinutes, removedOvertimeMinutes, hasConflict, hasShortRest } =
    transfer.impact;
  const name = getFirstName(transfer.toUserName ?? '');
  if (hasConflict) return <Banner message={t('shiftTransfers.impact.conflict', { name })} />;

  const sentences = [
    t('shiftTransfers.impact.planned', { name, duration: formatDuration(plannedMinutes) }),
    addedOvertimeMinutes > 0
      ? t('shiftTransfers.impact.addedOvertime', { duration: formatDuration(addedOvertimeMinutes) })
      : t('shiftTransfers.impact.noOvertime'),
    removedOvertimeMinutes > 0 &&
      t('shiftTransfers.impact.removedOvertime', {
        name: getFirstName(transfer.fromUserName ?? ''),
        duration: formatDuration(removedOvertimeMinutes),
      }),
    hasShortRest && t('shiftTransfers.impact.shortRest'),
  ];
  return (
    <Banner
      tone={addedOvertimeMinutes > 0 || hasShortRest ? 'warning' : 'success'}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
