import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { VenuePicker } from '../../../components/VenuePicker';
import { usePendingCorrectionRequests } from '../../../hooks/useCorrectionRequests';
import { usePendingActions } from '../../../hooks/useOverview';
import { useVenueFilter } from '../../../hooks/useSelectedVenue';
import { useFlaggedEntries } from '../../../hooks/useTimeEntries';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ScreenProps } from '../../../navigation/types';
import { joinDetails } from '../../../utils/text';
import { FlaggedEntryCard, PendingRequestCard } from './components/ReviewCards';

export function TimeReviewScreen({ route }: ScreenProps<'TimeReview'>) {
  const t = useTranslation();
  const navigation = useNavigation();
  const venueId = useVenueFilter();
  const pendingActions = usePendingActions(venueId).data;
  const [section, setSection] = useState(route.params?.section ?? 'flagged');
  const formatLabel = (label: string, count = 0) => joinDetails(label, count > 0 && String(count));

  return (
    <Screen
      header={
        <ScreenHeader title={t('timeReview.review.title')} trailing={<VenuePicker allowsAll />}>
          <SegmentedControl
            value={section}
            options={[
              {
                value: 'flagged',
                label: formatLabel(t('timeReview.review.flagged'), pendingActions?.flaggedEntries.count),
              },
              {
                value: 'requests',
                label: formatLabel(t('timeReview.review.requests'), pendingActions?.corrections.count),
              },
            ]}
            onChange={setSection}
          />
        </ScreenHeader>
      }
      footer={
        <Button
          variant="tinted"
          icon="add"
          label={t('timeReview.manual.title')}
          onPress={() => navigation.navigate('ManualEntryForm')}
        />
      }
    >
      {section === 'flagged' ? (
        <FlaggedEntryList venueId={venueId} />
      ) : (
        <PendingRequestList venueId={venueId} />
      )}
    </Screen>
  );
}

function FlaggedEntryList({ venueId }: { venueId: string | undefined }) {
  const t = useTranslation();
  return (
    <PagedList
      query={useFlaggedEntries(venueId)}
      renderItem={({ item }) => <FlaggedEntryCard entry={item} />}
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('timeReview.review.noFlagsTitle')}
          message={t('timeReview.review.noFlagsMessage')}
        />
      }
    />
  );
}

function PendingRequestList({ venueId }: { venueId: string | undefined }) {
  const t = useTranslation();
  return (
    <PagedList
      query={usePendingCorrectionRequests(venueId)}
      renderItem={({ item }) => <PendingRequestCard request={item} />}
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('timeReview.review.noRequestsTitle')}
          message={t('timeReview.review.noRequestsMessage')}
        />
      }
    />
  );
}
