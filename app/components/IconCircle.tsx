import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import type { Tone } from '../theme/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 40 }: Props) {
  const { colors } = useTheme();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[`${tone}Tint`] }}
    >
      <Icon name={icon} color={tone} size={size / 2} />
    </View>
  );
}
