import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { RefreshControl } from 'react-native';

import { usePullToRefresh } from '../../../../hooks/usePullToRefresh';

/** A screen's virtualized body for a list that arrives whole, with pull to refresh. */
export function RefreshableList<Item>(props: FlashListProps<Item>) {
  const refreshProps = usePullToRefresh();
  return (
    <FlashList
      contentContainerStyle={{ padding: 16 }}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
      {...props}
    />
  );
}
