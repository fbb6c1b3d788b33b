import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function ShiftTransferDetailScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
