import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function AvailabilityScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
