import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Chip, ChipGroup } from '../../../../components/Chip';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { TimeField } from '../../../../components/TimeField';
import { useClockActions } from '../../../../hooks/useClock';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { ClockEntry } from '../../../../store/clockQueue/record';
import { countMinutes, getTimeOfDayOf } from '../../../../utils/date';
import { resolveOccurrences, toEntryTimes } from '../../../../utils/entryTimes';
import { formatDuration } from '../../../../utils/formatter';

interface Props {
  isOpen: boolean;
  entry: ClockEntry;
  /** The end of the entry's shift, which is the likeliest answer. */
  shiftEndAt: string | undefined;
  onClose: () => void;
  /** Clocks in without an answer; a manager then corrects the flagged entry. */
  onSkip: () => void;
}

/** Asks when the user left, and queues the answer as a correction request, so that it also works offline. */
export function MissedClockOutSheet({ isOpen, entry, shiftEndAt, onClose, onSkip }: Props) {
  const t = useTranslation();
  const toast = useToast();
  const { formatDateTime, timeZone } = useFormatter();
  const { recordEvent } = useClockActions();
  const [timeOfDay, setTimeOfDay] = useState(shiftEndAt && getTimeOfDayOf(shiftEndAt, timeZone));
  const schema = z.object({
    clockOutAt: z
      .string()
      .refine((instant) => Date.parse(instant) > Date.parse(entry.clockInAt), t('clock.missed.timeRequired'))
      .refine(isPastInstant, t('clock.missed.timeInFuture')),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { clockOutAt: shiftEndAt ?? '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'clockOutAt' });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async ({ clockOutAt }) => {
    await recordEvent({
      type: 'correctionRequest',
      clientId: randomUUID(),
      entry,
      clockOutAt,
      reason: t('clock.missed.reason'),
    });
    toast.showSuccess(t('clock.missed.saved'));
    onClose();
  });

  const instants = timeOfDay ? listClockOutInstants(entry.clockInAt, timeOfDay, timeZone) : [];
  const describeInstant = (instant: string) =>
    t('clock.missed.worked', {
      time: formatDateTime(instant),
      duration: formatDuration(countMinutes(entry.clockInAt, instant)),
    });

  function changeTime(value: string) {
    setTimeOfDay(value);
    field.onChange(listClockOutInstants(entry.clockInAt, value, timeZone)[0] ?? '');
  }

  return (
    <Sheet isOpen={isOpen} title={t('clock.missed.question')} onClose={onClose}>
      <Text color="muted">
        {t('clock.missed.message', { venue: entry.venueName, time: formatDateTime(entry.clockInAt) })}
      </Text>
      <TimeField
        label={t('clock.missed.leftAt')}
        value={timeOfDay}
        hint={field.value ? describeInstant(field.value) : undefined}
        error={fieldState.error?.message}
        onChange={changeTime}
      />
      {instants.length > 1 && (
        <ChipGroup>
          {instants.map((instant) => (
            <Chip
              key={instant}
              label={describeInstant(instant)}
              isSelected={Date.parse(instant) === Date.parse(field.value)}
              onPress={() => field.onChange(instant)}
            />
          ))}
        </ChipGroup>
      )}
      <Banner message={errorMessage} />
      <Button label={t('clock.missed.send')} isLoading={isSubmitting} onPress={submit} />
      <Button compact variant="plain" label={t('clock.missed.skip')} onPress={onSkip} />
    </Sheet>
  );
}

/** Returns the next instant after `clockInAt` with this wall-clock time; two if a DST change repeats it. */
function listClockOutInstants(clockInAt: string, clockOutTime: string, timeZone: string) {
  const times = { ...toEntryTimes(clockInAt, undefined, timeZone), clockOutTime };
  return resolveOccurrences(times, timeZone).clockOutOccurrences.map((time) => new Date(time).toISOString());
}

function isPastInstant(instant: string) {
  return Date.parse(instant) <= Date.now();
}
