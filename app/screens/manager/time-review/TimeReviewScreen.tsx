import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function TimeReviewScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
