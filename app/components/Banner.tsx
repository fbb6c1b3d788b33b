import { useEffect, type PropsWithChildren } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const icons = {
  danger: 'alert-circle',
  warning: 'warning-outline',
  success: 'checkmark-circle',
  primary: 'information-circle-outline',
} satisfies Record<string, IconName>;

interface Props extends PropsWithChildren {
  /** Nothing renders without a message, so a form can pass its `errorMessage` directly. */
  message: string | undefined;
  tone?: keyof typeof icons;
}

export function Banner({ message, tone = 'danger', children }: Props) {
  const { colors } = useTheme();
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios' && tone === 'danger' && message)
      AccessibilityInfo.announceForAccessibility(message);
  }, [message, tone]);

  if (!message) return null;
  return (
    <View className="gap-2 rounded-xl px-3.5 py-3" style={{ backgroundColor: colors[`${tone}Tint`] }}>
      <View
        accessible
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        className="flex-row items-center gap-2.5"
      >
        <Icon name={icons[tone]} color={tone} />
        <Text color={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
