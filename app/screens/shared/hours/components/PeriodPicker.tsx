import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { OptionSheet } from '../../../../components/OptionSheet';
import { PeriodNavigator } from '../../../../components/PeriodNavigator';
import { Text } from '../../../../components/Text';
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

const periodKinds: PeriodKind[] = ['week', 'month', 'custom'];

/** Makes a range that needs two lines break after its dash. */
function preventBreakInEndDate(range: string) {
  return range.replace(/(– \S+) /, '$1\u00A0');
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
  const [openSheet, setOpenSheet] = useState<'kind' | 'dates' | null>(null);
  const kind = getPeriodKind(period);

  function formatPeriod() {
    if (kind === 'month') return formatDate(period.from, 'monthYear');
    const year = period.to.slice(0, 4);
    const range = formatDateRange(period.from, period.to);
    const label = today.startsWith(year) ? range : `${range} ${year}`;
    return hasLargeText ? label : preventBreakInEndDate(label);
  }

  function selectKind(selectedKind: PeriodKind) {
    const anchorDate = clampDate(today, period.from, period.to);
    if (selectedKind === 'custom') setOpenSheet('dates');
    else onChange(selectedKind === 'week' ? getWeekOf(anchorDate) : getMonthOf(anchorDate));
  }

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <PeriodNavigator
          label={formatPeriod()}
          onPrevious={() => onChange(getAdjacentPeriod(period, -1))}
          onNext={period.to < today ? () => onChange(getAdjacentPeriod(period, 1)) : undefined}
          onPressLabel={() => setOpenSheet('dates')}
        />
      </View>
      <Pressable
        role="button"
        aria-label={`${t('payroll.period.title')}: ${t(`payroll.period.${kind}`)}`}
        onPress={() => setOpenSheet('kind')}
        className="min-h-11 flex-row items-center gap-1.5 rounded-xl bg-background px-3 active:opacity-70"
      >
        {hasLargeText ? (
          <Icon name="calendar-outline" color="text" />
        ) : (
          <Text variant="label">{t(`payroll.period.${kind}`)}</Text>
        )}
        <Icon name="chevron-down" size={14} />
      </Pressable>
      <OptionSheet
        isOpen={openSheet === 'kind'}
        title={t('payroll.period.title')}
        options={periodKinds.map((value) => ({
          value,
          label: t(value === 'custom' ? 'payroll.period.chooseDates' : `payroll.period.${value}`),
        }))}
        value={kind}
        onSelect={selectKind}
        onClose={() => setOpenSheet(null)}
      />
      <CustomPeriodSheet
        isOpen={openSheet === 'dates'}
        period={period}
        onChange={onChange}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}
