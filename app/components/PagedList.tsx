import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, RefreshControl, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useTranslation } from '../i18n/useTranslation';
import { QueryView } from './QueryView';
import { ScrollContent } from './ScrollContent';

interface Props<Item> {
  /** The result of usePagedQuery. */
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: ListRenderItem<Item>;
  /** Shown above the items, and above the loading, error and empty states. */
  header?: ReactElement;
  empty: ReactElement | null;
}

/** A list of cards with its loading, error and empty states, pull to refresh and paging. */
export function PagedList<Item extends { id: string }>({ query, renderItem, header, empty }: Props<Item>) {
  const t = useTranslation();
  const { colors } = useTheme();
  const refreshProps = usePullToRefresh();

  if (!query.data?.length) {
    return (
      <ScrollContent>
        {header}
        <QueryView query={query}>{() => empty}</QueryView>
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={query.data}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      contentContainerStyle={{ padding: 16 }}
      keyboardShouldPersistTaps="handled"
      // New items arrive at the top and should be visible there.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} style={{ margin: 16 }} />
        ) : null
      }
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
      }}
    />
  );
}

function ItemSeparator() {
  return <View className="h-3" />;
}
