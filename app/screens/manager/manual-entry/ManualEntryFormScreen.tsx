import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function ManualEntryFormScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
