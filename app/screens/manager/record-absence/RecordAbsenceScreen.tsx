import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { NoVenueState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { FormContent } from '../../../components/ScrollContent';
import { VenuePicker } from '../../../components/VenuePicker';
import { useClientId } from '../../../hooks/useClientId';
import { useRecordAbsence } from '../../../hooks/useDayOffs';
import { useToday } from '../../../hooks/useNow';
import { useScheduleWeek } from '../../../hooks/useScheduleWeek';
import { useSelectedVenue } from '../../../hooks/useSelectedVenue';
import { useSubmit } from '../../../hooks/useSubmit';
import { useToast } from '../../../hooks/useToast';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ScreenProps } from '../../../navigation/types';
import { getWeekStart } from '../../../utils/date';
import { createDayOffSchema, type DayOffValues } from '../../../utils/dayOffForm';
import { DayOffFields } from '../../staff/day-off-form/components/DayOffFields';
import { EmployeeChoice } from './components/EmployeeChoice';

export function RecordAbsenceScreen({ route }: ScreenProps<'RecordAbsence'>) {
  const t = useTranslation();
  const today = useToday();
  const venue = useSelectedVenue();
  const header = <ScreenHeader title={t('daysOff.absence.title')} trailing={<VenuePicker />} />;
  if (!venue) {
    return (
      <Screen header={header}>
        <NoVenueState />
      </Screen>
    );
  }
  return (
    <AbsenceForm
      header={header}
      venueId={venue.id}
      initialUserId={route.params?.userId}
      initialDate={route.params?.date ?? today}
    />
  );
}

interface Props {
  header: ReactNode;
  venueId: string;
  initialUserId: string | undefined;
  initialDate: string;
}

function AbsenceForm({ header, venueId, initialUserId, initialDate }: Props) {
  const t = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const weekQuery = useScheduleWeek(venueId, getWeekStart(initialDate));
  const { mutateAsync: recordAbsence } = useRecordAbsence();
  const [selectedUserId, setSelectedUserId] = useState(initialUserId);
  // A selection made at another venue does not carry over.
  const userId = weekQuery.data?.employees.find((employee) => employee.id === selectedUserId)?.id;
  const form = useForm<DayOffValues>({
    resolver: zodResolver(createDayOffSchema(t)),
    defaultValues: { type: 'sick', from: initialDate, to: initialDate, reason: '' },
  });
  const getClientId = useClientId();
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async (values) => {
    if (!userId) return;
    const absence = { ...values, userId };
    const { id } = await recordAbsence({ ...absence, clientId: getClientId(absence) });
    toast.showSuccess(t('daysOff.absence.done'));
    navigation.dispatch(StackActions.replace('DayOffDetail', { dayOffId: id }));
  });

  const footer = (
    <>
      <Banner message={errorMessage ?? form.formState.errors.to?.message} />
      <Button label={t('daysOff.absence.save')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Screen header={header} footer={userId && footer}>
      <FormContent>
        <QueryView query={weekQuery}>
          {(week) => (
            <>
              <EmployeeChoice week={week} userId={userId} onChange={setSelectedUserId} />
              {userId && (
                <DayOffFields
                  form={form}
                  shiftDates={week.items
                    .filter((shift) => shift.userId === userId)
                    .map((shift) => shift.date)}
                />
              )}
            </>
          )}
        </QueryView>
      </FormContent>
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !isSubmitting} />
    </Screen>
  );
}
