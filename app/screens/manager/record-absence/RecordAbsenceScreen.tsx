import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function RecordAbsenceScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
