import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Schemas } from '../../../api/types';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { useProfile } from '../../../context/ProfileContext';
import { useNow } from '../../../hooks/useNow';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ScreenProps } from '../../../navigation/types';
import { isEntryRunning } from '../../../utils/clockShift';
import { EntryHistory } from './components/EntryHistory';
import { EntrySummary } from './components/EntrySummary';
import { ManagerEntryActions } from './components/ManagerEntryActions';
import { useEntryTimeText } from './components/useEntryTimeText';
import { VoidEntrySheet } from './components/VoidEntrySheet';
import { WithTimeEntry } from './components/WithTimeEntry';

export function TimeEntryDetailScreen({ route }: ScreenProps<'TimeEntryDetail'>) {
  const t = useTranslation();
  return (
    <WithTimeEntry entryId={route.params.entryId} title={t('timeReview.entry.title')}>
      {(detail) => <EntryDetail detail={detail} />}
    </WithTimeEntry>
  );
}

function EntryDetail({ detail }: { detail: Schemas['TimeEntryDetail'] }) {
  const { entry, history, pendingRequest, canChange, isPayrollLocked } = detail;
  const t = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const formatEntryTimes = useEntryTimeText();
  const isOwnEntry = useProfile().id === entry.userId;
  const [isVoidSheetOpen, setIsVoidSheetOpen] = useState(false);

  function renderFooter() {
    if (canChange) return <ManagerEntryActions entry={entry} />;
    if (!isOwnEntry || pendingRequest) return undefined;
    if (isEntryRunning(entry, now))
      return <Banner tone="primary" message={t('timeReview.request.clockOutFirst')} />;
    return (
      <Button
        label={t('timeReview.request.ask')}
        onPress={() => navigation.navigate('CorrectionRequestForm', { entryId: entry.id })}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('timeReview.entry.title')} />} footer={renderFooter()}>
      <ScrollContent>
        <EntrySummary entry={entry} />
        {entry.flags.map((flag) => (
          <Banner key={flag} tone="warning" message={t(`timeReview.flagExplanation.${flag}`)} />
        ))}
        {isPayrollLocked && <Banner tone="primary" message={t('timeReview.entry.locked')} />}
        {pendingRequest && (
          <ListCard>
            <ListRow
              leading={<IconCircle icon="hourglass-outline" tone="warning" />}
              title={t('timeReview.entry.pendingRequest')}
              subtitle={formatEntryTimes(pendingRequest)}
              onPress={() => navigation.navigate('CorrectionRequestDetail', { requestId: pendingRequest.id })}
            />
          </ListCard>
        )}
        <EntryHistory history={history} />
        {canChange && (
          <Button
            compact
            variant="danger"
            icon="ban-outline"
            label={t('timeReview.void.open')}
            onPress={() => setIsVoidSheetOpen(true)}
          />
        )}
      </ScrollContent>
      <VoidEntrySheet entry={entry} isOpen={isVoidSheetOpen} onClose={() => setIsVoidSheetOpen(false)} />
    </Screen>
  );
}
