import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function CorrectionRequestDetailScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
