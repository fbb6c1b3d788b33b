import { useEffect, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Text } from '../../../components/Text';
import { getFormatter, useFormatter } from '../../../hooks/useFormatter';
import { useLocale, useTranslation } from '../../../i18n/useTranslation';
import { findRecordByEmail, readRecord, type ClockRecord } from '../../../store/clockQueue/record';
import { groupEventsByEntry } from '../../../store/clockQueue/selectors';
import { formatUnsentTime } from './formatUnsentTime';

/** `email` identifies a user whose sign-in was refused; `userId` one whose session has just ended. */
type Props = { userId: string; email?: undefined } | { userId?: undefined; email: string };

/** Lists the times that a deactivated user can no longer send, so that they can give them to a manager. */
export function UnsentTimesNotice({ userId, email }: Props) {
  const t = useTranslation();
  const locale = useLocale();
  const { currency } = useFormatter();
  const [record, setRecord] = useState<ClockRecord>();

  useEffect(() => {
    const lookup = userId === undefined ? findRecordByEmail(email) : readRecord(userId);
    lookup.then(setRecord, () => setRecord(undefined));
  }, [email, userId]);

  if (!record?.owner || record.events.length === 0) return null;
  const formatter = getFormatter(locale, record.owner.timeZone, currency);
  return (
    <Banner tone="warning" message={t('clock.unsent.inactive')}>
      {groupEventsByEntry(record.events).map((time) => (
        <Text key={time.clientId} selectable variant="label" color="warning">
          {formatUnsentTime(time, formatter)}
        </Text>
      ))}
    </Banner>
  );
}
