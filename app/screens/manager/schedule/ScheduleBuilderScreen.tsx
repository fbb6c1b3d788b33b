import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function ScheduleBuilderScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
