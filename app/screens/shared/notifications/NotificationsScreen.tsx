import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function NotificationsScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
