import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function ShiftDetailScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
