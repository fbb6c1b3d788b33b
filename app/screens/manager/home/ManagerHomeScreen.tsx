import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function ManagerHomeScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
