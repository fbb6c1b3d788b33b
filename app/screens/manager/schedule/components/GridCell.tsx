import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { useTheme } from '../../../../context/ThemeContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getShiftAppearance } from '../../../../theme/shiftAppearance';
import type { Tone } from '../../../../theme/theme';
import { isWholeDay } from '../../../../utils/availability';
import type { ScheduleCell } from '../scheduleRows';
import { hasConflict, isDraft, type Employee, type Shift } from '../scheduleWeek';
import { formatCompactTime } from '../shiftText';

/** Shows a cell's content by priority: a conflict, then its shifts, then why its employee is away. */
export function GridCell({ cell, employee }: { cell: ScheduleCell; employee: Employee | undefined }) {
  const t = useTranslation();
  const formatter = useFormatter();
  const [firstShift] = cell.shifts;
  const [firstBusyPeriod] = cell.busyPeriods;

  if (firstShift) return <ShiftTile firstShift={firstShift} shifts={cell.shifts} />;
  if (cell.dayOff) {
    const { isApproved } = cell.dayOff;
    return (
      <Tile tone="neutral" border={isApproved ? 'none' : 'dashed'}>
        {!isApproved && <Icon name="hourglass-outline" size={12} color="neutral" />}
        <TileText tone="neutral" text={t('builder.cell.dayOff')} />
      </Tile>
    );
  }
  if (firstBusyPeriod) {
    return (
      <Tile tone="neutral" border="none">
        <TileText tone="neutral" text={t('builder.cell.busy')} />
        <TileText tone="neutral" text={formatCompactTime(firstBusyPeriod.startAt, formatter)} />
      </Tile>
    );
  }
  if (cell.unavailablePeriods.length > 0) {
    return (
      <View className="grow items-center justify-center rounded-lg bg-background">
        <Icon name={cell.unavailablePeriods.some(isWholeDay) ? 'ban-outline' : 'time-outline'} size={16} />
      </View>
    );
  }
  return (
    <View className="grow items-center justify-center">
      <Icon name="add" size={16} color={employee ? 'border' : 'muted'} />
    </View>
  );
}

function ShiftTile({ firstShift, shifts }: { firstShift: Shift; shifts: Shift[] }) {
  const formatter = useFormatter();
  const startTime = formatCompactTime(firstShift.startAt, formatter);
  const countLabel = shifts.length > 1 ? `×${shifts.length}` : undefined;
  if (shifts.some(hasConflict)) {
    return (
      <Tile tone="danger" border="solid">
        <Icon name="warning" size={13} color="danger" />
        <TileText tone="danger" text={countLabel ?? startTime} />
      </Tile>
    );
  }
  const { tone } = getShiftAppearance(firstShift.templateName);
  // A shift with custom times is gray like a day off, so it is outlined.
  const publishedBorder = firstShift.templateName ? 'none' : 'solid';
  return (
    <>
      <Tile tone={tone} border={shifts.some(isDraft) ? 'dashed' : publishedBorder}>
        <TileText tone={tone} text={startTime} />
        <TileText tone={tone} text={countLabel ?? formatCompactTime(firstShift.endAt, formatter)} />
      </Tile>
      {shifts.some((shift) => shift.warnings.length > 0) && (
        <View className="absolute -right-px -top-0.5 rounded-full bg-surface">
          <Icon name="alert-circle" size={12} color="highlight" />
        </View>
      )}
    </>
  );
}

interface TileProps extends PropsWithChildren {
  tone: Tone;
  /** A dashed tile is provisional, and has no fill. */
  border: 'none' | 'solid' | 'dashed';
}

function Tile({ tone, border, children }: TileProps) {
  const { colors } = useTheme();
  return (
    <View
      className="grow items-center justify-center rounded-lg"
      style={[
        { backgroundColor: border === 'dashed' ? colors.surface : colors[`${tone}Tint`] },
        border !== 'none' && { borderWidth: 1, borderColor: colors[tone], borderStyle: border },
      ]}
    >
      {children}
    </View>
  );
}

function TileText({ tone, text }: { tone: Tone; text: string }) {
  return (
    <Text variant="micro" color={tone} numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </Text>
  );
}
