import { useState } from 'react';
import { View } from 'react-native';

import { PeriodNavigator } from '../../../../components/PeriodNavigator';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useToday } from '../../../../hooks/useNow';
import { useHasLargeText } from '../../../../hooks/useScreenLayout';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { DateRange } from '../../../../utils/date';
import {
  clampDate,
  getAdjacentPeriod,
  getMonthOf,
  getPeriodKind,
  getWeekOf,
  type PeriodKind,
} from '../../../../utils/period';
import { CustomPeriodSheet } from './CustomPeriodSheet';

const presetKinds = ['week', 'month'] as const;

/** Makes a range that needs two lines break after its dash. */
function preventBreakInEndDate(range: string) {
  return range.replace(/– (.+)/, (_, endDate: string) => `– ${endDate.replaceAll(' ', '\u00A0')}`);
}

interface Props {
  period: DateRange;
  onChange: (period: DateRange) => void;
}

/** Steps through weeks, months or custom periods, up to the one that contains today. */
export function PeriodPicker({ period, onChange }: Props) {
  const t = useTranslation();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const { formatDate, formatDateRange } = useFormatter();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const kind = getPeriodKind(period);

  function formatPeriod() {
    if (kind === 'month') return formatDate(period.from, 'monthYear');
    const year = period.to.slice(0, 4);
    const range = preventBreakInEndDate(formatDateRange(period.from, period.to, 'dayMonthShort'));
    return today.startsWith(year) ? range : `${range} ${year}`;
  }

  function selectKind(selectedKind: PeriodKind) {
    const anchorDate = clampDate(today, period.from, period.to);
    onChange(selectedKind === 'week' ? getWeekOf(anchorDate) : getMonthOf(anchorDate));
  }

  return (
    <View className={hasLargeText ? 'gap-2' : 'flex-row items-center gap-2'}>
      <View className={hasLargeText ? '' : 'flex-1'}>
        <PeriodNavigator
          label={formatPeriod()}
          onPrevious={() => onChange(getAdjacentPeriod(period, -1))}
          onNext={period.to < today ? () => onChange(getAdjacentPeriod(period, 1)) : undefined}
          onPressLabel={() => setIsCalendarOpen(true)}
          pickerName={t('payroll.period.chooseDates')}
        />
      </View>
      <SegmentedControl
        compact={!hasLargeText}
        options={presetKinds.map((value) => ({ value, label: t(`payroll.period.${value}`) }))}
        value={kind}
        onChange={selectKind}
      />
      <CustomPeriodSheet
        isOpen={isCalendarOpen}
        period={period}
        onChange={onChange}
        onClose={() => setIsCalendarOpen(false)}
      />
    </View>
  );
}
