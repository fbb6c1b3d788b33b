import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import type { Tone } from '../theme/theme';
import { getInitials } from '../utils/text';
import { Text } from './Text';

const avatarTones: Tone[] = ['violet', 'teal', 'warning', 'primary', 'success'];

interface Props {
  name: string;
  /** Defaults to a tone derived from the name, so that a person has the same one everywhere. */
  tone?: Tone;
  size?: number;
}

function getNameTone(name: string) {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarTones[checksum % avatarTones.length] ?? 'primary';
}

export function Avatar({ name, tone = getNameTone(name), size = 40 }: Props) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[`${tone}Tint`] }}
    >
      <Text variant={size > 48 ? 'title' : 'captionStrong'} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
