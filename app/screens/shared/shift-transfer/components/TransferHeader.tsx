import type { Schemas } from '../../../../api/types';
import { useTranslation } from '../../../../i18n/useTranslation';
import { RequestHeader } from '../../request-parts/RequestHeader';
import { describeTransfer } from '../transferText';

export function TransferHeader({ transfer }: { transfer: Schemas['ShiftTransfer'] }) {
  const t = useTranslation();
  return (
    <RequestHeader
      {...describeTransfer(transfer, t)}
      createdAt={transfer.createdAt}
      status={transfer.status}
    />
  );
}
