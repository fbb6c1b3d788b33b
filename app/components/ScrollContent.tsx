import type { PropsWithChildren } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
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
  const { scrollRef, contentRef, onLayout } = useFocusedInputScroll();
  return (
    <ScrollView
      ref={scrollRef}
      onLayout={onLayout}
      contentContainerStyle={{ flexGrow: 1 }}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
