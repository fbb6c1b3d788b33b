import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '../../../../components/Card';
import { Sheet } from '../../../../components/Sheet';
import { getShiftKey, type Shift } from '../scheduleWeek';
import { ShiftRow } from './ShiftRow';

interface Props {
  isOpen: boolean;
  title: string;
  header?: ReactNode;
  footer?: ReactNode;
  shifts: Shift[];
  showsDates?: boolean;
  onPressShift: (shift: Shift) => void;
  onClose: () => void;
}

export function ShiftListSheet({
  isOpen,
  title,
  header,
  footer,
  shifts,
  showsDates,
  onPressShift,
  onClose,
}: Props) {
  return (
    <Sheet isOpen={isOpen} title={title} footer={footer} onClose={onClose}>
      {header}
      <View className="-mx-4">
        <ListCard>
          {shifts.map((shift) => (
            <ShiftRow
              key={getShiftKey(shift)}
              shift={shift}
              showsDate={showsDates}
              onPress={() => onPressShift(shift)}
            />
          ))}
        </ListCard>
      </View>
    </Sheet>
  );
}
