import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../../../components/Avatar';
import { Badge } from '../../../../components/Badge';
import { Card, ListCard } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { ListRow } from '../../../../components/ListRow';
import { ScrollContent } from '../../../../components/ScrollContent';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useHasLargeText } from '../../../../hooks/useScreenLayout';
import { useTranslation } from '../../../../i18n/useTranslation';
import { joinDetails } from '../../../../utils/text';
import { countHeadsByPosition, type ScheduleRow } from '../scheduleRows';
import { getShiftKey, sortByStart, type Shift } from '../scheduleWeek';
import { describeAbsences, describePreferredHours, formatHours } from '../shiftText';
import type { CellActions } from '../useCellActions';
import { ShiftRow } from './ShiftRow';

const addIcon = <Icon name="add-circle-outline" size={24} color="primary" />;

interface Props {
  date: string;
  rows: ScheduleRow[];
  cellActions: CellActions;
  /** Shown between the shifts and the employees without one. */
  templateBar: ReactNode;
  footer: ReactNode;
  onPressShift: (shift: Shift) => void;
  onShowWeek: () => void;
}

/** One day's shifts by time. Tapping someone without a shift works like tapping their grid cell. */
export function DayView({ date, rows, cellActions, templateBar, footer, onPressShift, onShowWeek }: Props) {
  const t = useTranslation();
  const formatter = useFormatter();
  const hasLargeText = useHasLargeText();
  const entries = rows.flatMap((row) =>
    row.cells.filter((cell) => cell.date === date).map((cell) => ({ row, cell })),
  );
  const shifts = sortByStart(entries.flatMap(({ cell }) => cell.shifts));
  const unscheduledEntries = entries.flatMap(({ row, cell }) =>
    row.employee?.isSchedulable && cell.shifts.length === 0 ? [{ row, cell, employee: row.employee }] : [],
  );

  return (
    <ScrollContent key={date}>
      <SectionHeader
        title={formatter.formatDate(date, hasLargeText ? 'short' : 'long')}
        action={{ label: t('builder.day.showWeek'), onPress: onShowWeek }}
      />
      {shifts.length === 0 ? (
        <Card>
          <Text color="muted">{t('builder.day.empty')}</Text>
        </Card>
      ) : (
        <>
          {!hasLargeText && <Headcounts shifts={shifts} />}
          <ListCard>
            {shifts.map((shift) => (
              <ShiftRow key={getShiftKey(shift)} shift={shift} onPress={() => onPressShift(shift)} />
            ))}
          </ListCard>
          {hasLargeText && <Headcounts shifts={shifts} />}
        </>
      )}
      {templateBar && <View className="-mx-1">{templateBar}</View>}
      {unscheduledEntries.length > 0 && (
        <>
          <SectionHeader title={t('builder.day.notScheduled')} />
          <ListCard>
            {unscheduledEntries.map(({ row, cell, employee }) => (
              <ListRow
                key={row.id}
                title={employee.displayName}
                subtitle={joinDetails(
                  t('builder.hoursThisWeek', { duration: formatHours(employee.plannedMinutes, t) }),
                  describePreferredHours(employee, t, formatter),
                  ...describeAbsences(cell, t, formatter),
                )}
                leading={hasLargeText ? addIcon : <Avatar name={employee.displayName} />}
                trailing={!hasLargeText && addIcon}
                showsChevron={false}
                onPress={() => cellActions.pressCell(row, cell)}
              />
            ))}
          </ListCard>
        </>
      )}
      {footer && <View className="-mx-4">{footer}</View>}
    </ScrollContent>
  );
}

function Headcounts({ shifts }: { shifts: Shift[] }) {
  const t = useTranslation();
  const unassignedCount = shifts.filter((shift) => !shift.userId).length;
  return (
    <View className="flex-row flex-wrap gap-2">
      {countHeadsByPosition(shifts).map(({ positionName, headcount }) => (
        <Badge key={positionName} tone="primary" label={`${headcount} × ${positionName}`} />
      ))}
      {unassignedCount > 0 && (
        <Badge tone="warning" label={joinDetails(t('builder.unassignedShifts'), String(unassignedCount))} />
      )}
    </View>
  );
}
