import { useController } from 'react-hook-form';

import { SelectField } from '../../../../components/SelectField';
import { useProfile } from '../../../../context/ProfileContext';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { EntryFormApi } from './EntryForm';

/** Renders nothing for a user with one venue. */
export function EntryVenueField({ form, onChange }: { form: EntryFormApi; onChange?: () => void }) {
  const t = useTranslation();
  const { venues } = useProfile();
  const { field, fieldState } = useController({ control: form.control, name: 'venueId' });
  if (venues.length < 2) return null;
  return (
    <SelectField
      label={t('common.venue')}
      options={venues.map((venue) => ({ value: venue.id, label: venue.name }))}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(venueId) => {
        if (venueId === field.value) return;
        field.onChange(venueId);
        onChange?.();
      }}
    />
  );
}
