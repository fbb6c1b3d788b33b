import { Switch, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: Props) {
  const { colors } = useTheme();
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Switch
        accessible
        // Switch does not map aria-label.
        accessibilityLabel={title}
        hitSlop={12}
        value={value}
        onValueChange={onChange}
        thumbColor={colors.onAction}
        trackColor={{ true: colors.action, false: colors.muted }}
      />
    </View>
  );
}
