import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { useTranslation } from '../i18n/useTranslation';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetContentProps extends PropsWithChildren {
  title?: string;
  /** Names a sheet that has no `title`. */
  accessibilityLabel?: string;
  /** The main action of a tall form. It stays visible while the content scrolls. */
  footer?: ReactNode;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
}

export function SheetContent({ title, accessibilityLabel, footer, onClose, children }: SheetContentProps) {
  const t = useTranslation();
  const bottomPadding = useSafeAreaInsets().bottom + 16;
  // The sheet takes its height from the scroll content, which therefore reserves the footer's height.
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollRef, contentRef, onLayout } =
    useFocusedInputScroll<BottomSheetScrollViewMethods>(footerHeight);
  return (
    <View role="dialog" aria-modal aria-label={title ?? accessibilityLabel} className="flex-1">
      <BottomSheetScrollView ref={scrollRef} onLayout={onLayout} keyboardShouldPersistTaps="handled">
        <View
          ref={contentRef}
          className="gap-3 px-4"
          style={{ paddingBottom: footer ? footerHeight : bottomPadding }}
        >
          {title ? (
            <View className="flex-row items-center gap-2">
              <Text role="heading" variant="title" className="flex-1">
                {title}
              </Text>
              <IconButton
                icon="close"
                color="muted"
                label={t('common.close')}
                onPress={onClose}
                className="-mr-2"
              />
            </View>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          className="absolute bottom-0 w-full gap-3 bg-surface px-4 pt-3"
          style={{ paddingBottom: bottomPadding }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}
