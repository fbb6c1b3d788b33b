import { Button } from '../../app/components/Button';
import { Sheet } from '../../app/components/Sheet';
import { TextField } from '../../app/components/TextField';
import { useTranslation } from '../../app/i18n/useTranslation';
import type { TimePickerProps } from '../../app/services/types';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Replaces the platform's time picker with a field labelled HH:mm. */
export function TypedTimePicker({ isOpen, title, value, onChange, onClose }: TimePickerProps) {
  const t = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <TextField
        label="HH:mm"
        defaultValue={value}
        onChangeText={(text) => TIME_PATTERN.test(text) && onChange(text)}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
