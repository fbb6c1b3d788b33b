import type { PropsWithChildren } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../context/ThemeContext';

const center = { cx: 180, cy: 90 };

/** The venue and its geofence, for when no map is available. `children` are SVG shapes drawn behind them. */
export function GeofenceDiagram({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 180" preserveAspectRatio="xMidYMid slice">
      {children ??
        [90, 135, 180].map((radius) => (
          <Circle key={radius} {...center} r={radius} fill="none" stroke={colors.border} strokeWidth={1.5} />
        ))}
      <Circle
        {...center}
        r={45}
        fill={colors.action}
        fillOpacity={0.2}
        stroke={colors.primary}
        strokeWidth={2}
      />
      <Circle {...center} r={8} fill={colors.action} stroke={colors.onAction} strokeWidth={3} />
    </Svg>
  );
}
