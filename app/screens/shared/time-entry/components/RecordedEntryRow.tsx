import type { Schemas } from '../../../../api/types';
import { Avatar } from '../../../../components/Avatar';
import { ListCard } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { useFormatter } from '../../../../hooks/useFormatter';
import { joinDetails } from '../../../../utils/text';
import { useEntryTimeText } from './useEntryTimeText';

/** Names the entry that a form is about to change. */
export function RecordedEntryRow({ entry }: { entry: Schemas['TimeEntry'] }) {
  const { formatDate } = useFormatter();
  const formatEntryTimes = useEntryTimeText();
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={entry.userName} />}
        title={joinDetails(entry.userName, entry.venueName)}
        subtitle={joinDetails(formatDate(entry.workDate, 'short'), formatEntryTimes(entry))}
      />
    </ListCard>
  );
}
