import type { ScreenProps } from '../../../navigation/types';
import { HoursScreen } from '../hours/HoursScreen';
import { LiveBoardScreen } from '../live-board/LiveBoardScreen';

export function TeamScreen({ route }: ScreenProps<'Team'>) {
  return route.params?.section === 'hours' ? <HoursScreen /> : <LiveBoardScreen />;
}
