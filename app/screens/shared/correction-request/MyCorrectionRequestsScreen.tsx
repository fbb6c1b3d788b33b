import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useOwnCorrectionRequests } from '../../../hooks/useCorrectionRequests';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTranslation } from '../../../i18n/useTranslation';
import { joinDetails } from '../../../utils/text';
import { useEntryTimeText } from '../time-entry/components/useEntryTimeText';
import { CorrectionStatusBadge } from './components/CorrectionStatusBadge';

export function MyCorrectionRequestsScreen() {
  const t = useTranslation();
  const navigation = useNavigation();
  const query = useOwnCorrectionRequests();
  return (
    <Screen
      header={<ScreenHeader title={t('timeReview.own.title')} />}
      footer={
        <Button
          icon="add"
          label={t('timeReview.request.missingEntry')}
          onPress={() => navigation.navigate('CorrectionRequestForm')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <OwnRequestCard request={item} />}
        empty={
          <EmptyState
            icon="create-outline"
            title={t('timeReview.own.emptyTitle')}
            message={t('timeReview.own.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function OwnRequestCard({ request }: { request: Schemas['CorrectionRequest'] }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const formatEntryTimes = useEntryTimeText();
  return (
    <ListCard>
      <ListRow
        title={joinDetails(formatDate(request.workDate, 'short'), request.venueName)}
        subtitle={formatEntryTimes(request)}
        trailing={<CorrectionStatusBadge status={request.status} />}
        showsChevron
        onPress={() => navigation.navigate('CorrectionRequestDetail', { requestId: request.id })}
      />
    </ListCard>
  );
}
