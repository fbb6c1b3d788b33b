import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function CorrectionRequestFormScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
