import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../../components/Button';
import { Columns } from '../../../../components/Columns';
import { Text } from '../../../../components/Text';
import { useRemoveShift } from '../../../../hooks/useShiftReassignment';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import { isDraft, type Shift } from '../scheduleWeek';

/** Cancels a published shift or deletes a draft, after a confirmation in place. */
export function RemoveShiftButton({ shift, onRemoved }: { shift: Shift; onRemoved: () => void }) {
  const t = useTranslation();
  const toast = useToast();
  const removal = useRemoveShift(shift);
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t(isDraft(shift) ? 'builder.shift.delete' : 'builder.shift.cancel');
  const notifiedName = isDraft(shift) ? undefined : shift.userName;

  function removeShift() {
    removal.mutateAsync().then(() => {
      toast.showSuccess(isDraft(shift) ? t('builder.deleted', { count: 1 }) : t('builder.shift.cancelled'));
      onRemoved();
    }, toast.showError);
  }

  if (!isConfirming)
    return <Button compact variant="danger" label={label} onPress={() => setIsConfirming(true)} />;
  return (
    <View className="gap-3 rounded-2xl border border-danger p-3">
      <Text aria-live="polite">
        {notifiedName
          ? t('builder.shift.cancelNotice', { name: notifiedName })
          : t('builder.shift.removeNotice')}
      </Text>
      <Columns>
        <Button
          compact
          variant="secondary"
          label={t('builder.shift.keep')}
          onPress={() => setIsConfirming(false)}
          className="grow"
        />
        <Button
          compact
          variant="danger"
          label={label}
          isLoading={removal.isPending}
          onPress={removeShift}
          className="grow"
        />
      </Columns>
    </View>
  );
}
