import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Divider } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import type { HoursFilter } from '../../../../hooks/usePayroll';
import { useTranslation } from '../../../../i18n/useTranslation';
import { LockNotice } from '../../../shared/hours/components/LockNotice';
import { RefreshableList } from '../../../shared/hours/components/RefreshableList';
import { isRunningEntry } from '../unreviewedItems';
import { EmployeeRow } from './EmployeeRow';
import { MissedShiftsNotice } from './MissedShiftsNotice';
import { PayrollActions } from './PayrollActions';
import { ReviewNotice } from './ReviewNotice';

/** The longest bar fills nine tenths of its track. */
const BAR_SCALE_FACTOR = 10 / 9;

function countWorkedMinutes(row: Schemas['HoursRow']) {
  return row.regularMinutes + row.overtimeMinutes;
}

interface Props {
  report: Schemas['HoursReport'];
  filter: HoursFilter;
  header: ReactNode;
}

/** The report's rows with the most hours first, drawn as one card. */
export function EmployeeList({ report, filter, header }: Props) {
  const t = useTranslation();
  const navigation = useNavigation();
  const rows = [...report.rows].sort((a, b) => countWorkedMinutes(b) - countWorkedMinutes(a));
  const scaleMinutes = Math.max(1, ...rows.map(countWorkedMinutes)) * BAR_SCALE_FACTOR;
  const reviewItems = report.unreviewedItems.filter((item) => !isRunningEntry(item));

  return (
    <RefreshableList
      data={rows}
      keyExtractor={(row) => row.userId}
      renderItem={({ item: row, index }) => (
        <View
          className={`bg-surface ${index === 0 ? 'rounded-t-2xl' : ''} ${index === rows.length - 1 ? 'rounded-b-2xl' : ''}`}
        >
          {index > 0 && <Divider />}
          <EmployeeRow
            row={row}
            items={report.unreviewedItems.filter((item) => item.userId === row.userId)}
            scaleMinutes={scaleMinutes}
            onPress={() =>
              navigation.navigate('EmployeeHours', { ...filter, userId: row.userId, userName: row.userName })
            }
          />
        </View>
      )}
      ListHeaderComponent={
        // The empty last child adds a gap above the rows only if there is a header or a notice.
        <View className="gap-3">
          {header}
          <LockNotice period={filter} />
          {reviewItems.length > 0 && <ReviewNotice items={reviewItems} />}
          <MissedShiftsNotice filter={filter} />
          <View />
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="time-outline" title={t('payroll.empty.title')} message={t('payroll.empty.team')} />
      }
      ListFooterComponent={
        <View className="pt-3">
          <PayrollActions filter={filter} />
        </View>
      }
    />
  );
}
