import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Button } from '../../../../components/Button';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ReassignShiftSheet } from '../../../manager/schedule/components/ReassignShiftSheet';

/** Lets a manager reassign a shift while it is on offer. That expires the offer, so the sheet outlives the button. */
export function ReassignOfferAction({ transfer }: { transfer: Schemas['ShiftTransfer'] }) {
  const t = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {transfer.status === 'offered' && (
        <View className="grow justify-end pt-3">
          <Button
            variant="tinted"
            icon="swap-horizontal"
            label={t('builder.shift.reassign')}
            onPress={() => setIsOpen(true)}
          />
        </View>
      )}
      <ReassignShiftSheet shiftId={isOpen ? transfer.shift.id : undefined} onClose={() => setIsOpen(false)} />
    </>
  );
}
