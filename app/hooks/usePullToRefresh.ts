import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useTheme } from '../context/ThemeContext';

/** Returns RefreshControl props that refetch every query in use. Background refetches show no spinner. */
export function usePullToRefresh() {
  const queryClient = useQueryClient();
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setRefreshing(false);
  }

  return {
    refreshing,
    onRefresh,
    tintColor: colors.muted,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
