import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useIsShortWindow } from '../../../../hooks/useScreenLayout';
import { useTranslation } from '../../../../i18n/useTranslation';
import { abbreviateName, joinDetails } from '../../../../utils/text';
import type { ScheduleRow } from '../scheduleRows';
import type { Employee } from '../scheduleWeek';
import { describeCell, formatHours } from '../shiftText';
import type { CellActions } from '../useCellActions';
import { useNameColumnWidth } from '../useNameColumnWidth';
import { GridCell } from './GridCell';

/** Below this width of the name column, names use the smallest font. */
const NARROW_NAME_WIDTH = 72;

interface Props {
  row: ScheduleRow;
  cellActions: CellActions;
}

/** Every change to the week rebuilds all row objects, so rows are compared by value. */
function arePropsEqual(previous: Props, next: Props) {
  return (
    previous.cellActions === next.cellActions && replaceEqualDeep(previous.row, next.row) === previous.row
  );
}

export const GridRow = memo(function GridRow({ row, cellActions }: Props) {
  const t = useTranslation();
  const formatter = useFormatter();
  const nameWidth = useNameColumnWidth();
  const isShortWindow = useIsShortWindow();
  const isNarrow = nameWidth < NARROW_NAME_WIDTH;
  const rowName = row.employee?.displayName ?? t('builder.unassignedShifts');
  return (
    <View
      className={`flex-row border-b border-border ${isShortWindow ? 'min-h-[46px]' : 'min-h-control'} ${row.employee ? '' : 'bg-background'}`}
    >
      <View className={`justify-center py-0.5 ${isNarrow ? 'pl-1' : 'pl-3'}`} style={{ width: nameWidth }}>
        {row.employee ? (
          <EmployeeLabel employee={row.employee} isNarrow={isNarrow} />
        ) : (
          <Text variant="micro" color="muted" numberOfLines={2}>
            {rowName}
          </Text>
        )}
      </View>
      {row.cells.map((cell) => (
        <Pressable
          key={cell.date}
          role="button"
          aria-label={describeCell(rowName, cell, t, formatter)}
          onPress={() => cellActions.pressCell(row, cell)}
          onLongPress={() => cellActions.openCell(row, cell)}
          className="flex-1 px-[1.5px] py-[3px] active:opacity-50"
        >
          <GridCell cell={cell} employee={row.employee} />
        </Pressable>
      ))}
    </View>
  );
}, arePropsEqual);

function EmployeeLabel({ employee, isNarrow }: { employee: Employee; isNarrow: boolean }) {
  const t = useTranslation();
  const hours = formatHours(employee.plannedMinutes, t);
  const hasOvertime = employee.overtimeMinutes > 0;
  const overtime =
    hasOvertime && t('builder.warning.overtime', { duration: formatHours(employee.overtimeMinutes, t) });
  return (
    <View accessible role="heading" aria-label={joinDetails(employee.displayName, hours, overtime)}>
      <Text
        variant={isNarrow ? 'micro' : 'captionStrong'}
        color={employee.isSchedulable ? 'text' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.8}
        maxFontSizeMultiplier={1.2}
      >
        {abbreviateName(employee.displayName)}
      </Text>
      <View className="flex-row items-center gap-0.5">
        <Text variant="micro" color={hasOvertime ? 'warning' : 'muted'} numberOfLines={1} className="shrink">
          {hours}
        </Text>
        {hasOvertime && <Icon name="alert-circle" size={11} color="warning" />}
      </View>
    </View>
  );
}
