import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useOwnDayOffHistory } from '../../../hooks/useDayOffs';
import { useHasLargeText } from '../../../hooks/useScreenLayout';
import { useClaimableShifts } from '../../../hooks/useShiftTransfers';
import { useTranslation } from '../../../i18n/useTranslation';
import { joinDetails } from '../../../utils/text';
import { OwnDayOffRow } from './components/OwnDayOffRow';
import { OwnTransferList } from './components/OwnTransferList';

export function RequestsScreen() {
  const t = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const [section, setSection] = useState<'dayOffs' | 'shifts'>('dayOffs');
  const dayOffsQuery = useOwnDayOffHistory();
  const claimableCount = useClaimableShifts().data?.length ?? 0;

  const availabilityLink = (
    <Button
      compact
      variant="plain"
      icon="repeat"
      isIconOnly={hasLargeText}
      label={t('availability.title')}
      onPress={() => navigation.navigate('Availability')}
      className="-mr-4 shrink"
    />
  );
  const header = (
    <ScreenHeader title={t('common.tab.requests')} trailing={availabilityLink}>
      <SegmentedControl
        value={section}
        options={[
          { value: 'dayOffs', label: t('daysOff.title') },
          {
            value: 'shifts',
            label: joinDetails(t('shiftTransfers.section'), claimableCount > 0 && String(claimableCount)),
          },
        ]}
        onChange={setSection}
      />
    </ScreenHeader>
  );
  if (section === 'shifts') {
    return (
      <Screen header={header}>
        <OwnTransferList />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="add"
          label={t('daysOff.form.title')}
          onPress={() => navigation.navigate('DayOffForm')}
        />
      }
    >
      <PagedList
        query={dayOffsQuery}
        renderItem={({ item }) => <OwnDayOffRow dayOff={item} />}
        empty={
          <EmptyState
            icon="sunny-outline"
            tone="warning"
            title={t('daysOff.emptyTitle')}
            message={t('daysOff.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
