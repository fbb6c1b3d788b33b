import { Screen } from '../../../components/Screen';
import { InboxHeader } from '../inbox/InboxHeader';

export function RequestsInboxScreen() {
  return <Screen header={<InboxHeader section="requests" />} />;
}
