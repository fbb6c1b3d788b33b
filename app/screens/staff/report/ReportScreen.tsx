import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { NoVenueState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { VenuePicker } from '../../../components/VenuePicker';
import { useQueuedReportActions } from '../../../hooks/useQueuedReports';
import { useIsTabScreen } from '../../../hooks/useScreenLayout';
import { useSelectedVenue } from '../../../hooks/useSelectedVenue';
import { useSubmit } from '../../../hooks/useSubmit';
import { useToast } from '../../../hooks/useToast';
import { useTranslation } from '../../../i18n/useTranslation';
import { useConnectivity } from '../../../store/connectivity';
import { OwnReportList } from './components/OwnReportList';
import { ReportFields } from './components/ReportFields';
import { useReportForm } from './useReportForm';

export function ReportScreen() {
  const t = useTranslation();
  const toast = useToast();
  const venue = useSelectedVenue();
  const isTabScreen = useIsTabScreen();
  const isOnline = useConnectivity((connectivity) => connectivity.isOnline);
  const { queueReport } = useQueuedReportActions();
  const [section, setSection] = useState<'form' | 'list'>('form');
  // The form lives here, so that its input survives a look at the list.
  const form = useReportForm();
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async (values) => {
    if (!venue) return;
    await queueReport({ ...values, venueId: venue.id });
    Keyboard.dismiss();
    form.reset();
    setSection('list');
    if (!isOnline) toast.showSuccess(t('reports.queued'));
  });
  const showsForm = section === 'form';

  return (
    <Screen
      offlineMessage={t('reports.offline')}
      header={
        <ScreenHeader title={t('common.tab.report')} trailing={showsForm && <VenuePicker />}>
          <SegmentedControl
            value={section}
            options={[
              { value: 'form', label: t('reports.newReport') },
              { value: 'list', label: t('reports.myReports') },
            ]}
            onChange={setSection}
          />
        </ScreenHeader>
      }
      footer={
        showsForm &&
        venue && (
          <>
            <Banner message={errorMessage} />
            <Button label={t('reports.form.send')} isLoading={isSubmitting} onPress={submit} />
          </>
        )
      }
    >
      {showsForm && (venue ? <ReportFields control={form.control} /> : <NoVenueState />)}
      {!showsForm && <OwnReportList onCreateReport={() => setSection('form')} />}
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !isTabScreen} />
    </Screen>
  );
}
