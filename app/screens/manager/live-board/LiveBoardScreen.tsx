import { Screen } from '../../../components/Screen';
import { TeamHeader } from '../team/TeamHeader';

export function LiveBoardScreen() {
  return <Screen header={<TeamHeader section="liveBoard" />} />;
}
