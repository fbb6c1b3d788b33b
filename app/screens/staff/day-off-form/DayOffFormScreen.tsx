import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function DayOffFormScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
