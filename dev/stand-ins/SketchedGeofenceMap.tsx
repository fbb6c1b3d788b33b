import { Path } from 'react-native-svg';

import { GeofenceDiagram } from '../../app/components/GeofenceDiagram';
import { useTheme } from '../../app/context/ThemeContext';

const RIVER_PATH = 'M0 152C80 140 150 154 205 180H0Z';
const STREETS_PATH = 'M0 44L360 20M0 132L360 114M84 0L116 180M222 0L210 180M304 0L298 180';

/** Replaces the platform's map with invented streets. */
export function SketchedGeofenceMap() {
  const { colors } = useTheme();
  return (
    <GeofenceDiagram>
      <Path d={STREETS_PATH} stroke={colors.surface} strokeWidth={9} />
      <Path d={RIVER_PATH} fill={colors.primaryTint} />
    </GeofenceDiagram>
  );
}
