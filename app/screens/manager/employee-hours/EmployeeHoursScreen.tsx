import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function EmployeeHoursScreen() {
  return <Screen header={<ScreenHeader title="" />} />;
}
