import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { ListCard } from '../../../../components/Card';
import { Columns } from '../../../../components/Columns';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getShiftAppearance } from '../../../../theme/shiftAppearance';

/** The sheet renders all its rows at once. */
const MAX_LISTED_SHIFT_COUNT = 100;

interface Props {
  isOpen: boolean;
  result: Schemas['AutoFillResult'];
  onPressShift: (shiftId: string) => void;
  onUndo: () => void;
  onClose: () => void;
}

export function AutoFillResultSheet({ isOpen, result, onPressShift, onUndo, onClose }: Props) {
  const t = useTranslation();
  const { assigned, unfilled } = result;
  const hasAssigned = assigned.length > 0;
  const footer = (
    <Columns>
      {hasAssigned && <Button variant="secondary" label={t('builder.undo')} onPress={onUndo} />}
      <Button label={t('common.done')} onPress={onClose} />
    </Columns>
  );
  return (
    <Sheet isOpen={isOpen} title={t('availability.autoFill.action')} onClose={onClose} footer={footer}>
      {hasAssigned && (
        <Banner tone="success" message={t('availability.autoFill.assigned', { count: assigned.length })} />
      )}
      <SectionHeader title={t('availability.autoFill.unfilled', { count: unfilled.length })} />
      <View className="-mx-4 -mt-2">
        <ListCard>
          {unfilled.slice(0, MAX_LISTED_SHIFT_COUNT).map((shift) => (
            <UnfilledShiftRow key={shift.id} shift={shift} onPress={() => onPressShift(shift.id)} />
          ))}
        </ListCard>
      </View>
    </Sheet>
  );
}

function UnfilledShiftRow({ shift, onPress }: { shift: Schemas['UnfilledShift']; onPress: () => void }) {
  const t = useTranslation();
  const { formatDate, formatTimeRange } = useFormatter();
  const reasons = shift.reasons.map(({ constraint, employeeCount }) =>
    t(`availability.autoFill.reason.${constraint}`, { count: employeeCount }),
  );
  return (
    <ListRow
      leading={<IconCircle {...getShiftAppearance(shift.templateName)} />}
      title={`${formatDate(shift.date, 'short')}, ${formatTimeRange(shift.startAt, shift.endAt)}`}
      subtitle={shift.positionName}
      onPress={onPress}
    >
      <Text variant="caption" color="warning">
        {reasons.join('\n') || t('availability.autoFill.reason.noPositionHolder')}
      </Text>
    </ListRow>
  );
}
