import type { Schemas } from '../../../../api/types';
import { useTranslation } from '../../../../i18n/useTranslation';
import { abbreviateName } from '../../../../utils/text';
import { RequestHeader } from '../../request-parts/RequestHeader';

/** Names the claimant, or the offering employee until there is one. */
export function TransferHeader({ transfer }: { transfer: Schemas['ShiftTransfer'] }) {
  const t = useTranslation();
  const { fromUserName, toUserName } = transfer;

  function getLabel() {
    if (!fromUserName) return t('shiftTransfers.unassigned');
    return toUserName
      ? t('shiftTransfers.coverFor', { name: abbreviateName(fromUserName) })
      : t('shiftTransfers.coverRequest');
  }

  return (
    <RequestHeader
      name={toUserName ?? fromUserName ?? ''}
      label={getLabel()}
      createdAt={transfer.createdAt}
      status={transfer.status}
    />
  );
}
