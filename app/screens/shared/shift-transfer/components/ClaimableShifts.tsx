import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Avatar } from '../../../../components/Avatar';
import { ListCard } from '../../../../components/Card';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { Quote } from '../../../../components/Quote';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getShiftAppearance } from '../../../../theme/shiftAppearance';
import { joinDetails } from '../../../../utils/text';
import { ShiftDetails } from '../../../staff/shift-detail/components/ShiftDetails';
import { useRequestText } from '../../request-parts/useRequestText';
import { describeShiftSource } from '../transferText';
import { ClaimAction } from './ClaimAction';

/** The shifts that the user can pick up, and the sheet that claims one. */
export function ClaimableShifts({ items }: { items: Schemas['ClaimableShift'][] }) {
  const t = useTranslation();
  const { formatDate } = useFormatter();
  const { formatShiftPeriod } = useRequestText();
  // A copy, so the claim carries the version that the user saw, whatever is refetched meanwhile.
  const [selected, setSelected] = useState<Schemas['ClaimableShift']>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function openSheet(claimable: Schemas['ClaimableShift']) {
    setSelected(claimable);
    setIsSheetOpen(true);
  }

  return (
    <>
      {items.length > 0 && (
        <>
          <SectionHeader title={t('shiftTransfers.claimableTitle')} />
          <ListCard>
            {items.map((claimable) => (
              <ListRow
                key={claimable.shift.id}
                leading={<IconCircle {...getShiftAppearance(claimable.shift.templateName)} />}
                title={formatShiftPeriod(claimable.shift)}
                subtitle={joinDetails(claimable.shift.positionName, claimable.shift.venueName)}
                onPress={() => openSheet(claimable)}
              >
                <Text variant="captionStrong" color="primary">
                  {describeShiftSource(claimable.offeredByName, t)}
                </Text>
              </ListRow>
            ))}
          </ListCard>
        </>
      )}
      {selected && (
        <Sheet isOpen={isSheetOpen} title={formatDate(selected.shift.date, 'long')} onClose={closeSheet}>
          <ShiftDetails shift={selected.shift} />
          {selected.offeredByName && (
            <View className="-mx-4 -my-2">
              <ListRow
                leading={<Avatar name={selected.offeredByName} size={48} />}
                title={describeShiftSource(selected.offeredByName, t)}
              >
                <Quote text={selected.offerNote} />
              </ListRow>
            </View>
          )}
          <ClaimAction claimable={selected} onSettled={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
