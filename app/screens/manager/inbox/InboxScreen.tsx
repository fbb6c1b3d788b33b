import type { ScreenProps } from '../../../navigation/types';
import { ReportsInboxScreen } from '../reports-inbox/ReportsInboxScreen';
import { RequestsInboxScreen } from '../requests-inbox/RequestsInboxScreen';

export function InboxScreen({ route }: ScreenProps<'Inbox'>) {
  return route.params?.section === 'requests' ? <RequestsInboxScreen /> : <ReportsInboxScreen />;
}
