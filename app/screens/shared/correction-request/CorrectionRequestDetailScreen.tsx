import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../../api/types';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { useProfile } from '../../../context/ProfileContext';
import { useCorrectionRequest } from '../../../hooks/useCorrectionRequests';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ScreenProps } from '../../../navigation/types';
import { useEntryTimeText } from '../time-entry/components/useEntryTimeText';
import { DecisionActions } from './components/DecisionActions';
import { RequestSummary } from './components/RequestSummary';
import { WithdrawRequestButton } from './components/WithdrawRequestButton';

export function CorrectionRequestDetailScreen({ route }: ScreenProps<'CorrectionRequestDetail'>) {
  const t = useTranslation();
  const query = useCorrectionRequest(route.params.requestId);
  return (
    <Screen
      header={<ScreenHeader title={t('timeReview.request.title')} />}
      footer={query.data?.canDecide && <DecisionActions detail={query.data} />}
    >
      <ScrollContent>
        <QueryView query={query}>{(detail) => <RequestDetail detail={detail} />}</QueryView>
      </ScrollContent>
    </Screen>
  );
}

function RequestDetail({ detail }: { detail: Schemas['CorrectionRequestDetail'] }) {
  const { request, entry, hasOverlap, overlappingEntryId, canDecide } = detail;
  const t = useTranslation();
  const navigation = useNavigation();
  const formatEntryTimes = useEntryTimeText();
  const isOwnRequest = useProfile().id === request.userId;
  const isPending = request.status === 'pending';
  const openEntry = (entryId: string) => navigation.navigate('TimeEntryDetail', { entryId });

  return (
    <>
      <RequestSummary detail={detail} />
      {isPending && request.isPayrollLocked && (
        <Banner
          tone="warning"
          message={t(canDecide ? 'timeReview.request.lockedForOwner' : 'timeReview.request.locked')}
        />
      )}
      {hasOverlap && (
        <Banner tone="warning" message={t('timeReview.request.overlap')}>
          {overlappingEntryId ? (
            <Button
              compact
              variant="plain"
              label={t('timeReview.request.openOverlap')}
              onPress={() => openEntry(overlappingEntryId)}
            />
          ) : null}
        </Banner>
      )}
      {entry && (
        <ListCard>
          <ListRow
            leading={<IconCircle icon="time-outline" />}
            title={t('timeReview.entry.title')}
            subtitle={formatEntryTimes(entry)}
            onPress={() => openEntry(entry.id)}
          />
        </ListCard>
      )}
      {isPending && isOwnRequest && <WithdrawRequestButton requestId={request.id} />}
    </>
  );
}
