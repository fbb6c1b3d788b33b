import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { FormContent } from '../../../components/ScrollContent';
import { useClientId } from '../../../hooks/useClientId';
import { useCreateDayOff } from '../../../hooks/useDayOffs';
import { useToday } from '../../../hooks/useNow';
import { useOwnShifts } from '../../../hooks/useOwnShifts';
import { useSubmit } from '../../../hooks/useSubmit';
import { useToast } from '../../../hooks/useToast';
import { useTranslation } from '../../../i18n/useTranslation';
import { addDays } from '../../../utils/date';
import { createDayOffSchema, type DayOffValues } from '../../../utils/dayOffForm';
import { DayOffFields } from './components/DayOffFields';

/** The longest range that GET /me/shifts accepts. */
const MARKED_DAY_COUNT = 62;

export function DayOffFormScreen() {
  const t = useTranslation();
  const toast = useToast();
  const today = useToday();
  const navigation = useNavigation();
  const { data: shifts = [] } = useOwnShifts(today, addDays(today, MARKED_DAY_COUNT - 1));
  const { mutateAsync: createDayOff } = useCreateDayOff();
  const form = useForm<DayOffValues>({
    resolver: zodResolver(createDayOffSchema(t)),
    defaultValues: { type: 'vacation', from: '', to: '', reason: '' },
  });
  const getClientId = useClientId();
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async (values) => {
    await createDayOff({ ...values, clientId: getClientId(values) });
    toast.showSuccess(t('daysOff.form.sent'));
    navigation.goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={t('daysOff.form.title')} />}
      footer={
        <>
          <Banner message={errorMessage ?? form.formState.errors.to?.message} />
          <Button label={t('daysOff.form.send')} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormContent>
        <DayOffFields form={form} shiftDates={shifts.map((shift) => shift.date)} />
      </FormContent>
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !isSubmitting} />
    </Screen>
  );
}
