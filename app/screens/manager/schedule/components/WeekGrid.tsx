import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';

import { EmptyState } from '../../../../components/EmptyState';
import { usePullToRefresh } from '../../../../hooks/usePullToRefresh';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { ScheduleRow } from '../scheduleRows';
import type { CellActions } from '../useCellActions';
import { GridRow } from './GridRow';

interface Props {
  rows: ScheduleRow[];
  cellActions: CellActions;
  footer: ReactNode;
}

export function WeekGrid({ rows, cellActions, footer }: Props) {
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
          <>
            {footer}
            {!hasEmployees && (
              <EmptyState
                icon="people-outline"
                title={t('builder.noEmployees.title')}
                message={t('builder.noEmployees.message')}
              />
            )}
          </>
        }
      />
    </View>
  );
}
