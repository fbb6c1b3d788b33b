import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext';

const gradients = {
  blue: ['action', 'actionEnd'],
  green: ['successStart', 'successEnd'],
  red: ['dangerStart', 'dangerEnd'],
} as const;

/** A screen's main card. Its text uses the color `onAction`. */
export function GradientCard({
  gradient = 'blue',
  children,
}: PropsWithChildren<{ gradient?: keyof typeof gradients }>) {
  const { colors } = useTheme();
  const [startColor, endColor] = gradients[gradient];
  return (
    <LinearGradient
      colors={[colors[startColor], colors[endColor]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: 20 }}
    >
      <View className="gap-1.5 p-5">{children}</View>
    </LinearGradient>
  );
}
