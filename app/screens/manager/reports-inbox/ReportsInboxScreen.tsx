import { Screen } from '../../../components/Screen';
import { InboxHeader } from '../inbox/InboxHeader';

export function ReportsInboxScreen() {
  return <Screen header={<InboxHeader section="reports" />} />;
}
