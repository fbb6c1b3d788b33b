import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeader } from '../../../components/SectionHeader';
import { useVenueFilter } from '../../../hooks/useSelectedVenue';
import { useTranslation } from '../../../i18n/useTranslation';
import { InboxHeader } from '../inbox/InboxHeader';
import { ActiveTransferCard } from './components/ActiveTransferCard';
import { DecidedDayOffRow } from './components/DecidedDayOffRow';
import { DecidedTransferRow } from './components/DecidedTransferRow';
import { PendingCorrections } from './components/PendingCorrections';
import { PendingDayOffCard } from './components/PendingDayOffCard';
import { useDecidedRequests } from './useDecidedRequests';
import { useOpenRequests } from './useOpenRequests';

export function RequestsInboxScreen() {
  const t = useTranslation();
  const navigation = useNavigation();
  const venueId = useVenueFilter();
  const openRequests = useOpenRequests(venueId);
  const decidedQuery = useDecidedRequests(venueId);

  const refetchAll = () => Promise.all([openRequests.refetch(), decidedQuery.refetch()]);

  const footer = (
    <Button
      compact
      variant="tinted"
      icon="medkit-outline"
      label={t('daysOff.absence.action')}
      onPress={() => navigation.navigate('RecordAbsence')}
    />
  );
  const openRequestsView = (
    <QueryView query={{ ...openRequests, refetch: refetchAll }}>
      {({ dayOffs, transfers, corrections }) => (
        <>
          {dayOffs.length + transfers.length + corrections.length === 0 && (
            <EmptyState
              icon="checkmark-done"
              tone="success"
              title={t('daysOff.inbox.emptyTitle')}
              message={t('daysOff.inbox.emptyMessage')}
            />
          )}
          {dayOffs.map((dayOff) => (
            <PendingDayOffCard key={dayOff.id} dayOff={dayOff} />
          ))}
          {transfers.length > 0 && <SectionHeader title={t('daysOff.inbox.transfers')} />}
          {transfers.map((transfer) => (
            <ActiveTransferCard key={transfer.id} transfer={transfer} />
          ))}
          <PendingCorrections requests={corrections} />
          {openRequests.hasNextPage && (
            <Button
              compact
              variant="plain"
              label={t('daysOff.inbox.showMore')}
              onPress={openRequests.fetchNextPage}
            />
          )}
          {Boolean(decidedQuery.data?.length) && <SectionHeader title={t('daysOff.inbox.decided')} />}
        </>
      )}
    </QueryView>
  );

  return (
    <Screen header={<InboxHeader section="requests" />} footer={footer}>
      {openRequests.data ? (
        <PagedList
          query={decidedQuery}
          header={openRequestsView}
          renderItem={({ item }) =>
            'shift' in item ? <DecidedTransferRow transfer={item} /> : <DecidedDayOffRow dayOff={item} />
          }
          empty={null}
        />
      ) : (
        <ScrollContent>{openRequestsView}</ScrollContent>
      )}
    </Screen>
  );
}
