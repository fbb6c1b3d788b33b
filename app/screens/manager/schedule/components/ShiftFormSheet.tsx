import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { hasErrorCode } from '../../../../api/errors';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { Sheet } from '../../../../components/Sheet';
import { useProfile } from '../../../../context/ProfileContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import { findMostCommonPositionId } from '../defaultPosition';
import type { ScheduleEditor } from '../scheduleEditor';
import { UNASSIGNED_ROW_ID } from '../scheduleRows';
import type { ScheduleWeek, Shift } from '../scheduleWeek';
import {
  countNewShifts,
  createShiftFormSchema,
  toChanges,
  toCreateRequests,
  type ShiftFormValues,
} from '../shiftForm';
import type { FormRequest } from '../useBuilderSheets';
import type { ViewSettings } from '../useViewSettings';
import { ShiftFormFields } from './ShiftFormFields';
import { ShiftRow } from './ShiftRow';

interface Props {
  isOpen: boolean;
  request: FormRequest;
  editor: ScheduleEditor;
  venueId: string;
  week: string;
  schedule: ScheduleWeek;
  settings: ViewSettings;
  onClose: () => void;
}

/** Adds shifts on several days at once, or edits one. Give it a new `key` for each `request`. */
export function ShiftFormSheet({
  isOpen,
  request,
  editor,
  venueId,
  week,
  schedule,
  settings,
  onClose,
}: Props) {
  const { initialValues, shift } = request;
  const t = useTranslation();
  const toast = useToast();
  const { formatDate } = useFormatter();
  const { shiftTemplates } = useProfile();
  // An employee comes with their own position. If they hold none, the manager has to choose.
  const hasEmployee = schedule.employees.some(({ id }) => id === initialValues.userId);
  const defaultPositionId = hasEmployee
    ? ''
    : (settings.lastUnassignedPositionId ?? findMostCommonPositionId(schedule) ?? '');
  const form = useForm<ShiftFormValues>({
    resolver: zodResolver(createShiftFormSchema(t)),
    defaultValues: { ...initialValues, positionId: initialValues.positionId || defaultPositionId },
  });
  const [userId, headcount, selectedDates] = useWatch({
    control: form.control,
    name: ['userId', 'headcount', 'dates'],
  });
  const newShiftCount = countNewShifts({ userId, headcount, dates: selectedDates });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // The server's state after someone else changed the shift. The next save applies on top of it.
  const [newerShift, setNewerShift] = useState<Shift>();
  // Resubmitting the same shift reuses its clientId, so a lost response creates no duplicate.
  const clientIds = useRef(new Map<string, string>());

  async function createShifts(values: ShiftFormValues) {
    const requests = toCreateRequests(values, venueId, shiftTemplates).map((item, index) => {
      const key = JSON.stringify([index, item]);
      const clientId = clientIds.current.get(key) ?? randomUUID();
      clientIds.current.set(key, clientId);
      return { ...item, clientId };
    });
    await editor.createDrafts(requests);
    if (values.userId === UNASSIGNED_ROW_ID) settings.setLastUnassignedPositionId(values.positionId);
    toast.showSuccess(t('builder.form.added', { count: requests.length }));
  }

  async function updateShift(before: Shift, values: ShiftFormValues) {
    const changes = toChanges(initialValues, values, shiftTemplates);
    try {
      await editor.updateShift(before, changes);
    } catch (error) {
      if (hasErrorCode(error, 'stale_version')) setNewerShift(error.details as Shift);
      throw error;
    }
    toast.showSuccess(
      changes.date
        ? t('builder.form.moved', { date: formatDate(changes.date, 'short') })
        : t('builder.form.saved'),
    );
  }

  const { submit, isSubmitting, errorMessage } = useSubmit(form, async (values) => {
    await (shift ? updateShift(newerShift ?? shift, values) : createShifts(values));
    onClose();
  });

  function requestClose() {
    if (form.getValues('note') === initialValues.note) onClose();
    else setIsConfirmingDiscard(true);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && !isConfirmingDiscard}
        title={t(shift ? 'builder.form.editTitle' : 'builder.form.addTitle')}
        onClose={requestClose}
        footer={
          <>
            <Banner message={errorMessage} />
            <Button
              label={shift ? t('common.save') : t('builder.form.add', { count: Math.max(1, newShiftCount) })}
              isLoading={isSubmitting}
              onPress={submit}
            />
          </>
        }
      >
        <ShiftFormFields
          form={form}
          week={week}
          employees={schedule.employees}
          positionFilterId={settings.positionFilterId}
          isEditing={shift !== undefined}
        />
        {shift?.status === 'published' && !errorMessage && (
          <Banner tone="primary" message={t('builder.form.publishedNotice')} />
        )}
        {newerShift && (
          <View className="rounded-2xl bg-background">
            <ShiftRow shift={newerShift} showsDate />
          </View>
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={isOpen && isConfirmingDiscard}
        isDestructive
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.keep')}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
