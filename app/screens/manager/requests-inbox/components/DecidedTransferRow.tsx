import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../../../api/types';
import { Avatar } from '../../../../components/Avatar';
import { ListCard } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { RequestStatusBadge } from '../../../shared/request-parts/RequestStatusBadge';
import { describeTransfer } from '../../../shared/shift-transfer/transferText';

export function DecidedTransferRow({ transfer }: { transfer: Schemas['ShiftTransfer'] }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { name, label } = describeTransfer(transfer, t);
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={`${label}\n${formatDate(transfer.shift.date, 'short')}`}
        trailing={<RequestStatusBadge status={transfer.status} />}
        onPress={() => navigation.navigate('ShiftTransferDetail', { transferId: transfer.id })}
      />
    </ListCard>
  );
}
