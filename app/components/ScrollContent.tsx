import type { PropsWithChildren } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { usePullToRefresh } from '../hooks/usePullToRefresh';

const contentStyle = { flexGrow: 1, gap: 12, padding: 16 };

/** A screen's scrolling body, with pull to refresh. */
export function ScrollContent({ children }: PropsWithChildren) {
  const refreshProps = usePullToRefresh();
  return (
    <ScrollView
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      {children}
    </ScrollView>
  );
}

/** A form's scrolling body. */
export function FormContent({ children }: PropsWithChildren) {
  return (
    <ScrollView contentContainerStyle={contentStyle} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}
