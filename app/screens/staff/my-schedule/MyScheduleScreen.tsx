import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function MyScheduleScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
