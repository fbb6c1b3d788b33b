import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../../../api/types';
import { Avatar } from '../../../../components/Avatar';
import { ListCard } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { SectionHeader } from '../../../../components/SectionHeader';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { joinDetails } from '../../../../utils/text';

export function PendingCorrections({ requests }: { requests: Schemas['CorrectionRequest'][] }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTimeRange } = useFormatter();
  if (requests.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('daysOff.inbox.corrections')} />
      <ListCard>
        {requests.map((request) => (
          <ListRow
            key={request.id}
            leading={<Avatar name={request.userName} />}
            title={request.userName}
            subtitle={joinDetails(
              formatDate(request.workDate, 'short'),
              formatTimeRange(request.clockInAt, request.clockOutAt),
            )}
            onPress={() => navigation.navigate('CorrectionRequestDetail', { requestId: request.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
