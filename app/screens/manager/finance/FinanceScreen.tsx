import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function FinanceScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
