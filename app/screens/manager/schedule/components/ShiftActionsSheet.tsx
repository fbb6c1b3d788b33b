import { View } from 'react-native';

import { Button } from '../../../../components/Button';
import { Columns } from '../../../../components/Columns';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useProfile } from '../../../../context/ProfileContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { isDraft, isUnsaved, type Shift } from '../scheduleWeek';
import { toFormValues } from '../shiftForm';
import type { SheetActions } from '../useBuilderSheets';
import { RemoveShiftButton } from './RemoveShiftButton';
import { ShiftRow } from './ShiftRow';

interface Props {
  isOpen: boolean;
  shift: Shift;
  sheets: SheetActions;
  onAddAnother: () => void;
  onDeleteDraft: () => void;
}

export function ShiftActionsSheet({ isOpen, shift, sheets, onAddAnother, onDeleteDraft }: Props) {
  const t = useTranslation();
  const { formatDate } = useFormatter();
  const initialValues = toFormValues(shift, useProfile().organization.timezone);

  function deleteDraft() {
    sheets.closeSheet();
    onDeleteDraft();
  }

  return (
    <Sheet isOpen={isOpen} title={formatDate(shift.date, 'long')} onClose={sheets.closeSheet}>
      <View className="-mx-4 -mt-3">
        <ShiftRow shift={shift} />
      </View>
      {shift.note ? <Text className="rounded-xl bg-background px-3.5 py-3">{shift.note}</Text> : null}
      <Button
        icon="create-outline"
        label={t('builder.shift.edit')}
        disabled={isUnsaved(shift)}
        onPress={() => sheets.openForm({ initialValues, shift })}
      />
      <Button
        compact
        variant="tinted"
        icon="swap-horizontal"
        label={t(shift.userId ? 'builder.shift.reassign' : 'builder.shift.assign')}
        disabled={isUnsaved(shift)}
        onPress={() => sheets.openReassign(shift)}
      />
      <Columns>
        <Button
          compact
          variant="secondary"
          label={t('builder.shift.duplicate')}
          onPress={() => sheets.openForm({ initialValues: { ...initialValues, dates: [] } })}
          className="grow"
        />
        <Button
          compact
          variant="secondary"
          label={t('builder.shift.addAnother')}
          onPress={onAddAnother}
          className="grow"
        />
      </Columns>
      {isDraft(shift) ? (
        <Button compact variant="danger" label={t('builder.shift.delete')} onPress={deleteDraft} />
      ) : (
        <RemoveShiftButton key={shift.id} shift={shift} onRemoved={sheets.closeSheet} />
      )}
    </Sheet>
  );
}
