import { FlashList } from '@shopify/flash-list';
import { RefreshControl, View } from 'react-native';

import { EmptyState } from '../../../../components/EmptyState';
import { usePullToRefresh } from '../../../../hooks/usePullToRefresh';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { ScheduleRow } from '../scheduleRows';
import type { CellActions } from '../useCellActions';
import { GridRow } from './GridRow';

export function WeekGrid({ rows, cellActions }: { rows: ScheduleRow[]; cellActions: CellActions }) {
  const t = useTranslation();
  const refreshProps = usePullToRefresh();
  const hasEmployees = rows.some((row) => row.employee);
  return (
    <View className="flex-1 bg-surface">
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <GridRow row={item} cellActions={cellActions} />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<RefreshControl {...refreshProps} />}
        ListFooterComponent={
          hasEmployees ? null : (
            <EmptyState
              icon="people-outline"
              title={t('builder.noEmployees.title')}
              message={t('builder.noEmployees.message')}
            />
          )
        }
      />
    </View>
  );
}
