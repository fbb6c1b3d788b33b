import { useWindowDimensions } from 'react-native';

const MIN_CELL_WIDTH = 44;
const MIN_NAME_WIDTH = 52;
const MAX_NAME_WIDTH = 104;

/** The names get what seven touch targets leave: 52 pt on a 360 pt phone. */
export function useNameColumnWidth() {
  const { width } = useWindowDimensions();
  return Math.min(MAX_NAME_WIDTH, Math.max(MIN_NAME_WIDTH, width - 7 * MIN_CELL_WIDTH));
}
