import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Sheet } from '../../../../components/Sheet';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useOwnActiveTransfers } from '../../../../hooks/useShiftTransfers';
import { addDays, listDates } from '../../../../utils/date';
import { OfferShiftAction } from '../../shift-detail/components/OfferShiftAction';
import { ShiftDetails } from '../../shift-detail/components/ShiftDetails';
import { DayRow } from './DayRow';

interface Props {
  /** The Monday's date. */
  week: string;
  shifts: Schemas['ShiftSummary'][];
  dayOffs: Schemas['DayOff'][];
}

/** A row for each day of the week, and the sheet that a tapped shift opens. */
export function WeekDays({ week, shifts, dayOffs }: Props) {
  const { formatDate } = useFormatter();
  const { data: transfers = [] } = useOwnActiveTransfers();
  // The id outlives `isSheetOpen`, so the sheet keeps its content while it closes.
  const [selectedShiftId, setSelectedShiftId] = useState<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedShift = shifts.find((shift) => shift.id === selectedShiftId);
  const closeSheet = () => setIsSheetOpen(false);

  function openSheet(shiftId: string) {
    setSelectedShiftId(shiftId);
    setIsSheetOpen(true);
  }

  return (
    <View className="gap-2.5">
      {listDates(week, addDays(week, 6)).map((date) => (
        <DayRow
          key={date}
          date={date}
          shifts={shifts.filter((shift) => shift.date === date)}
          dayOff={dayOffs.find(({ from, to }) => date >= from && date <= to)}
          transfers={transfers}
          onPressShift={openSheet}
        />
      ))}
      {selectedShift && (
        <Sheet isOpen={isSheetOpen} title={formatDate(selectedShift.date, 'long')} onClose={closeSheet}>
          <ShiftDetails shift={selectedShift} />
          <OfferShiftAction key={selectedShift.id} shift={selectedShift} onNavigate={closeSheet} />
        </Sheet>
      )}
    </View>
  );
}
