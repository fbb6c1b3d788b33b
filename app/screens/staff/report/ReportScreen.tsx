import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { NoVenueState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { VenuePicker } from '../../../components/VenuePicker';
import { useReportDraft, useReportDraftActions } from '../../../hooks/useReportDraft';
import { useSelectedVenue } from '../../../hooks/useSelectedVenue';
import { useSubmit } from '../../../hooks/useSubmit';
import { useToast } from '../../../hooks/useToast';
import { useTranslation } from '../../../i18n/useTranslation';
import { useConnectivity } from '../../../store/connectivity';
import { EMPTY_REPORT_DRAFT, type ReportDraft } from '../../../store/reportDraft';
import { OwnReportList } from './components/OwnReportList';
import { ReportFields } from './components/ReportFields';
import { toFormValues, useReportForm } from './useReportForm';

export function ReportScreen() {
  const draft = useReportDraft();
  return draft ? <ReportSections draft={draft} /> : null;
}

function ReportSections({ draft }: { draft: ReportDraft }) {
  const t = useTranslation();
  const toast = useToast();
  const venue = useSelectedVenue();
  const isOnline = useConnectivity((connectivity) => connectivity.isOnline);
  const { queueDraft, discardDraft } = useReportDraftActions();
  const [section, setSection] = useState<'form' | 'list'>('form');
  const form = useReportForm(draft);
  const clearForm = () => form.reset(toFormValues(EMPTY_REPORT_DRAFT));
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async (values) => {
    if (!venue) return;
    await queueDraft(values, venue.id);
    Keyboard.dismiss();
    clearForm();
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
      {showsForm &&
        (venue ? (
          <ReportFields
            control={form.control}
            draft={draft}
            onDiscard={() => discardDraft().finally(clearForm)}
          />
        ) : (
          <NoVenueState />
        ))}
      {!showsForm && <OwnReportList onCreateReport={() => setSection('form')} />}
    </Screen>
  );
}
