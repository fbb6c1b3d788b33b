import { StackActions, useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../../api/types';
import { NoVenueState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useProfile } from '../../../context/ProfileContext';
import { useClientId } from '../../../hooks/useClientId';
import { useClockActions } from '../../../hooks/useClock';
import { useCreateCorrectionRequest } from '../../../hooks/useCorrectionRequests';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useSelectedVenue } from '../../../hooks/useSelectedVenue';
import { useToast } from '../../../hooks/useToast';
import { useTranslation } from '../../../i18n/useTranslation';
import type { MainParamList, ScreenProps } from '../../../navigation/types';
import { createEmptyEntryTimes, toEntryTimes } from '../../../utils/entryTimes';
import { EntryForm } from '../time-entry/components/EntryForm';
import { requireClosedTimes, type EntryFormResult } from '../time-entry/components/entryFormSchema';
import { EntryVenueField } from '../time-entry/components/EntryVenueField';
import { RecordedEntryRow } from '../time-entry/components/RecordedEntryRow';
import { WithTimeEntry } from '../time-entry/components/WithTimeEntry';

type Params = NonNullable<MainParamList['CorrectionRequestForm']>;

export function CorrectionRequestFormScreen({
  route: { params = {} },
}: ScreenProps<'CorrectionRequestForm'>) {
  const t = useTranslation();
  if (!params.entryId) return <RequestForm params={params} />;
  return (
    <WithTimeEntry entryId={params.entryId} title={t('timeReview.request.ask')}>
      {({ entry }) => <RequestForm params={params} entry={entry} />}
    </WithTimeEntry>
  );
}

/** Without `entry`, the request is for a missing one. The times in `params` replace the entry's as defaults. */
function RequestForm({ params, entry }: { params: Params; entry?: Schemas['TimeEntry'] }) {
  const t = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const today = useToday();
  const profile = useProfile();
  const selectedVenue = useSelectedVenue();
  const { timeZone } = useFormatter();
  const createRequest = useCreateCorrectionRequest();
  const { discardRefusedTime } = useClockActions();
  const getClientId = useClientId();
  const { refusedClientId, clockInAt = entry?.clockInAt, clockOutAt = entry?.clockOutAt } = params;
  const defaultVenueId = entry?.venueId ?? params.venueId ?? selectedVenue?.id;
  const header = (
    <ScreenHeader title={t(entry ? 'timeReview.request.ask' : 'timeReview.request.missingEntry')} />
  );

  async function sendRequest({ venueId, times, reason }: EntryFormResult) {
    const request = await createRequest.mutateAsync({
      ...requireClosedTimes(times),
      clientId: getClientId({ venueId, times, reason }),
      venueId,
      entryId: entry?.id,
      entryClientId: refusedClientId,
      reason,
    });
    if (refusedClientId) await discardRefusedTime(refusedClientId);
    toast.showSuccess(t('timeReview.request.sent'));
    navigation.dispatch(StackActions.replace('CorrectionRequestDetail', { requestId: request.id }));
  }

  if (!defaultVenueId) {
    return (
      <Screen header={header}>
        <NoVenueState />
      </Screen>
    );
  }
  return (
    <EntryForm
      header={header}
      submitLabel={t('timeReview.request.send')}
      reasonHint={t('timeReview.form.managerDecides')}
      defaults={{
        venueId: defaultVenueId,
        userId: profile.id,
        times: clockInAt ? toEntryTimes(clockInAt, clockOutAt, timeZone) : createEmptyEntryTimes(today),
      }}
      original={{ clockInAt, clockOutAt }}
      renderLeadingFields={(form) =>
        entry ? <RecordedEntryRow entry={entry} /> : <EntryVenueField form={form} />
      }
      onSave={sendRequest}
    />
  );
}
