import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function ReportScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
