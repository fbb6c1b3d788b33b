import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function DayOffDetailScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
