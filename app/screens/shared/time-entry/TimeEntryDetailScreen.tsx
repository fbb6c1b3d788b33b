import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function TimeEntryDetailScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
