import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import type { Tone } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  /** `onAction` is for a GradientCard. */
  tone?: Tone | 'onAction';
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props) {
  const { colors } = useTheme();
  return (
    <View
      className="shrink flex-row items-center gap-1 rounded-2xl px-2.5 py-1"
      style={{ backgroundColor: colors[`${tone}Tint`] }}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="captionStrong" color={tone} maxFontSizeMultiplier={1.5} className="shrink">
        {label}
      </Text>
    </View>
  );
}
