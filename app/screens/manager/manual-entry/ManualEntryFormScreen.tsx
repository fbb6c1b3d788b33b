import { useNavigation } from '@react-navigation/native';
import { useController, useWatch } from 'react-hook-form';

import { NoVenueState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SelectField } from '../../../components/SelectField';
import { ListSkeleton } from '../../../components/Skeleton';
import { useClientId } from '../../../hooks/useClientId';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useSelectedVenue } from '../../../hooks/useSelectedVenue';
import { useCreateManualEntry, useEntryEmployees } from '../../../hooks/useTimeEntries';
import { useToast } from '../../../hooks/useToast';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ScreenProps } from '../../../navigation/types';
import { createEmptyEntryTimes, toEntryTimes } from '../../../utils/entryTimes';
import { joinDetails } from '../../../utils/text';
import { EntryForm, type EntryFormApi } from '../../shared/time-entry/components/EntryForm';
import { requireClosedTimes, type EntryFormResult } from '../../shared/time-entry/components/entryFormSchema';
import { EntryVenueField } from '../../shared/time-entry/components/EntryVenueField';

export function ManualEntryFormScreen({ route }: ScreenProps<'ManualEntryForm'>) {
  const t = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const today = useToday();
  const { timeZone } = useFormatter();
  const selectedVenue = useSelectedVenue();
  const createEntry = useCreateManualEntry();
  const getClientId = useClientId();
  const {
    userId = '',
    venueId = selectedVenue?.id,
    date = today,
    clockInAt,
    clockOutAt,
  } = route.params ?? {};
  const defaultTimes = clockInAt
    ? toEntryTimes(clockInAt, clockOutAt, timeZone)
    : createEmptyEntryTimes(date);
  const header = <ScreenHeader title={t('timeReview.manual.title')} />;

  async function saveEntry({ times, ...values }: EntryFormResult) {
    const entry = { ...values, ...requireClosedTimes(times) };
    await createEntry.mutateAsync({ ...entry, clientId: getClientId(entry) });
    toast.showSuccess(t('timeReview.manual.done'));
    navigation.goBack();
  }

  if (!venueId) {
    return (
      <Screen header={header}>
        <NoVenueState />
      </Screen>
    );
  }
  return (
    <EntryForm
      header={header}
      submitLabel={t('common.save')}
      reasonHint={t('timeReview.form.employeeSeesReason')}
      defaults={{ venueId, userId, times: defaultTimes }}
      renderLeadingFields={(form) => (
        <>
          <EntryVenueField form={form} onChange={() => form.setValue('userId', '')} />
          <EmployeeField form={form} />
        </>
      )}
      onSave={saveEntry}
    />
  );
}

function EmployeeField({ form }: { form: EntryFormApi }) {
  const t = useTranslation();
  const query = useEntryEmployees(useWatch({ control: form.control, name: 'venueId' }));
  const { field, fieldState } = useController({ control: form.control, name: 'userId' });
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
      {(employees) => (
        <SelectField
          label={t('timeReview.manual.employee')}
          options={employees.map(({ id, displayName, isFormer }) => ({
            value: id,
            label: joinDetails(displayName, isFormer && t('timeReview.manual.former')),
          }))}
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
    </QueryView>
  );
}
