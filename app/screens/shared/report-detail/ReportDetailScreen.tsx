import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function ReportDetailScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
