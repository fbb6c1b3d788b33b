import type { Schemas } from '../../../../api/types';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { addDays, getDateOf } from '../../../../utils/date';

interface Props {
  notification: Schemas['Notification'];
  previous: Schemas['Notification'] | undefined;
  today: string;
}

/** Renders the date above the first notification of each day. */
export function NotificationDayHeader({ notification, previous, today }: Props) {
  const t = useTranslation();
  const { formatDate, timeZone } = useFormatter();
  const date = getDateOf(notification.createdAt, timeZone);
  if (previous && getDateOf(previous.createdAt, timeZone) === date) return null;

  const relativeNames = { [today]: t('common.today'), [addDays(today, -1)]: t('notifications.yesterday') };
  return (
    <Text role="heading" variant="heading" className={previous ? 'mb-3 mt-1.5' : 'mb-3'}>
      {relativeNames[date] ?? formatDate(date, 'long')}
    </Text>
  );
}
