import { Screen } from '../../../components/Screen';
import { TeamHeader } from '../team/TeamHeader';

export function HoursScreen() {
  return <Screen header={<TeamHeader section="hours" />} />;
}
