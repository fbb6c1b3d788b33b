import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../../../api/types';
import { ListCard } from '../../../../components/Card';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { Text } from '../../../../components/Text';
import { useProfile } from '../../../../context/ProfileContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getShiftAppearance } from '../../../../theme/shiftAppearance';
import { abbreviateName } from '../../../../utils/text';
import { RequestStatusBadge } from '../../../shared/request-parts/RequestStatusBadge';

export function OwnTransferRow({ transfer }: { transfer: Schemas['ShiftTransfer'] }) {
  const t = useTranslation();
  const profile = useProfile();
  const navigation = useNavigation();
  const { formatDate, formatTimeRange } = useFormatter();
  const { shift, fromUserName } = transfer;

  function getLabel() {
    if (!fromUserName) return t('shiftTransfers.unassigned');
    return transfer.fromUserId === profile.id
      ? t('shiftTransfers.coverRequest')
      : t('shiftTransfers.coverFor', { name: abbreviateName(fromUserName) });
  }

  return (
    <ListCard>
      <ListRow
        leading={<IconCircle {...getShiftAppearance(shift.templateName)} />}
        title={formatDate(shift.date, 'short')}
        subtitle={formatTimeRange(shift.startAt, shift.endAt)}
        trailing={<RequestStatusBadge status={transfer.status} />}
        onPress={() => navigation.navigate('ShiftTransferDetail', { transferId: transfer.id })}
      >
        <Text variant="caption" color="muted">
          {getLabel()}
        </Text>
      </ListRow>
    </ListCard>
  );
}
