import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTabScreen } from '../hooks/useScreenLayout';
import { useTranslation } from '../i18n/useTranslation';
import { useConnectivity } from '../store/connectivity';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  header: ReactNode;
  /** The main action or the totals. It stays at the bottom, within reach of a thumb and above the keyboard. */
  footer?: ReactNode;
  /** Replaces the default text of the offline banner. */
  offlineMessage?: string;
}

export function Screen({ header, footer, offlineMessage, children }: Props) {
  const t = useTranslation();
  const isOnline = useConnectivity((connectivity) => connectivity.isOnline);
  const safeBottom = useSafeAreaInsets().bottom;
  const bottomInset = useIsTabScreen() ? 0 : safeBottom;

  // Android is edge-to-edge and no longer resizes the window, so both platforms use padding.
  // The negative offset lets the keyboard cover the bottom inset.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={{ flex: 1 }}>
      {header}
      {!isOnline && (
        <View accessible aria-live="polite" className="flex-row items-center gap-2 bg-warningTint px-4 py-2">
          <Icon name="cloud-offline-outline" size={18} color="warning" />
          <Text variant="caption" color="warning" className="flex-1">
            {offlineMessage ?? t('common.offline')}
          </Text>
        </View>
      )}
      <View className="flex-1 bg-background" style={{ paddingBottom: footer ? 0 : bottomInset }}>
        {children}
      </View>
      {footer ? (
        <View
          className="gap-2 border-t border-border bg-surface px-4 pt-3"
          style={{ paddingBottom: bottomInset + 12 }}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
