import { Pressable, View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Avatar } from '../../../../components/Avatar';
import { Badge } from '../../../../components/Badge';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useHasLargeText } from '../../../../hooks/useScreenLayout';
import { useTranslation } from '../../../../i18n/useTranslation';
import { formatDuration } from '../../../../utils/formatter';
import { isRunningEntry, listReviewLabels } from '../unreviewedItems';

interface Props {
  row: Schemas['HoursRow'];
  /** The employee's own unreviewed items. */
  items: Schemas['UnreviewedItem'][];
  /** The minutes that fill the bar. */
  scaleMinutes: number;
  onPress: () => void;
}

export function EmployeeRow({ row, items, scaleMinutes, onPress }: Props) {
  const t = useTranslation();
  const { formatMoney } = useFormatter();
  const hasLargeText = useHasLargeText();
  const dayOffCount = row.daysOff.vacation + row.daysOff.sick + row.daysOff.personal;
  const reviewLabels = new Set(
    items.filter((item) => !isRunningEntry(item)).flatMap((item) => listReviewLabels(item, t)),
  );
  const getBarWidth = (minutes: number) => `${(100 * minutes) / scaleMinutes}%` as const;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
    >
      {!hasLargeText && <Avatar name={row.userName} tone={row.active ? undefined : 'neutral'} />}
      <View className="flex-1 gap-0.5">
        <View className={hasLargeText ? 'gap-0.5' : 'flex-row items-start gap-2'}>
          <View
            className={`flex-row flex-wrap items-center gap-x-1.5 gap-y-1 ${hasLargeText ? '' : 'flex-1'}`}
          >
            <Text variant="label" className="shrink">
              {row.userName}
            </Text>
            {!row.active && <Badge label={t('payroll.inactive')} />}
            {[...reviewLabels].map((label) => (
              <Badge key={label} label={label} tone="warning" />
            ))}
          </View>
          <Text variant="label" tabular>
            {formatMoney(row.costCents)}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {t('payroll.regularDuration', { duration: formatDuration(row.regularMinutes) })}
          {row.overtimeMinutes > 0 && (
            <>
              {' · '}
              <Text variant="captionStrong" color="warning">
                {t('payroll.overtimeDuration', { duration: formatDuration(row.overtimeMinutes) })}
              </Text>
            </>
          )}
          {dayOffCount > 0 && ` · ${t('payroll.dayOffCount', { count: dayOffCount })}`}
          {items.some(isRunningEntry) && ` · ${t('timeReview.board.working')}`}
        </Text>
        <View aria-hidden className="mt-1 h-1.5 flex-row overflow-hidden rounded-full bg-border">
          <View className="bg-action" style={{ width: getBarWidth(row.regularMinutes) }} />
          <View className="bg-highlight" style={{ width: getBarWidth(row.overtimeMinutes) }} />
        </View>
      </View>
    </Pressable>
  );
}
