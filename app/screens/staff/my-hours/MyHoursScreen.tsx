import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function MyHoursScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
