import { useController, type Control } from 'react-hook-form';

import { Chip, ChipGroup } from '../../../../components/Chip';
import { Field } from '../../../../components/Field';
import { FormTextField } from '../../../../components/TextField';
import { useTranslation } from '../../../../i18n/useTranslation';
import { joinDetails } from '../../../../utils/text';
import type { EntryFormValues } from './entryFormSchema';

const presetNames = ['forgotClockIn', 'forgotClockOut', 'phoneDead', 'noSignal'] as const;

/** The reason as presets and as text. A preset starts the text, and keeps what the user has typed. */
export function ReasonFields({ control, hint }: { control: Control<EntryFormValues>; hint: string }) {
  const t = useTranslation();
  const { field } = useController({ control, name: 'reason' });
  const presets = presetNames.map((name) => t(`timeReview.presetReason.${name}`));
  const selectedPreset = presets.find((preset) => field.value.startsWith(preset));

  function selectPreset(preset: string) {
    field.onChange(
      selectedPreset ? field.value.replace(selectedPreset, preset) : joinDetails(preset, field.value.trim()),
    );
  }

  return (
    <>
      <Field label={t('timeReview.form.whatHappened')}>
        <ChipGroup>
          {presets.map((preset) => (
            <Chip
              key={preset}
              label={preset}
              isSelected={preset === selectedPreset}
              onPress={() => selectPreset(preset)}
            />
          ))}
        </ChipGroup>
      </Field>
      <FormTextField control={control} name="reason" label={t('timeReview.reason')} hint={hint} multiline />
    </>
  );
}
