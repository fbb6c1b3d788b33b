import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function StaffHomeScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
