import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Banner } from '../../../../components/Banner';
import { ListCard } from '../../../../components/Card';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useMissedShifts, type HoursFilter } from '../../../../hooks/usePayroll';
import { useTranslation } from '../../../../i18n/useTranslation';
import { MissedRow } from '../../live-board/components/BoardRows';
import { ShiftActionsSheet } from '../../live-board/components/ShiftActionsSheet';
import { NoticeButton } from './NoticeButton';

/** Lists the period's shifts that have no hours, because someone who never clocked in has no row. */
export function MissedShiftsNotice({ filter }: { filter: HoursFilter }) {
  const t = useTranslation();
  const { data } = useMissedShifts(filter);
  const [openSheet, setOpenSheet] = useState<'list' | 'actions'>();
  const [selectedShift, setSelectedShift] = useState<Schemas['LiveBoardShift']>();
  if (!data?.count) return null;

  const title = t('timeReview.home.missedShifts', { count: data.count });
  const closeSheet = () => setOpenSheet(undefined);

  function selectShift(shift: Schemas['LiveBoardShift']) {
    setSelectedShift(shift);
    setOpenSheet('actions');
  }

  return (
    <>
      <NoticeButton icon="person-remove-outline" label={title} onPress={() => setOpenSheet('list')} />
      <Sheet isOpen={openSheet === 'list'} title={title} onClose={closeSheet}>
        <View className="-mx-4">
          <ListCard>
            {data.items.map((shift) => (
              <MissedRow
                key={shift.shiftId}
                shift={shift}
                showsVenue={!filter.venueId}
                onPress={() => selectShift(shift)}
              />
            ))}
          </ListCard>
        </View>
        {data.count > data.items.length && (
          <Text color="muted" className="text-center">
            {t('payroll.review.more', { number: data.count - data.items.length })}
          </Text>
        )}
      </Sheet>
      {selectedShift && (
        <ShiftActionsSheet
          hasEnded
          shift={selectedShift}
          isOpen={openSheet === 'actions'}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

/** Warns before an export that would leave the period's missed shifts unpaid. */
export function MissedShiftsBanner({ filter }: { filter: HoursFilter }) {
  const t = useTranslation();
  const count = useMissedShifts(filter).data?.count;
  return <Banner tone="warning" message={count ? t('payroll.export.missedShifts', { count }) : undefined} />;
}
