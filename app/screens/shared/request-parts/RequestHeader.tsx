import { Avatar } from '../../../components/Avatar';
import { CardHeader } from '../../../components/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useTranslation } from '../../../i18n/useTranslation';
import { requestStatusTones } from '../../../theme/requestAppearance';
import { getDateOf } from '../../../utils/date';
import { joinDetails } from '../../../utils/text';
import { RequestStatusBadge } from './RequestStatusBadge';

const NO_BREAK_SPACE = '\u00a0';

interface Props {
  name: string;
  /** What kind of request it is. */
  label: string;
  createdAt: string;
  /** Whether the employee asked for it or a manager recorded it. */
  origin?: 'asked' | 'recorded';
  status: keyof typeof requestStatusTones;
}

/** The first row of a request's card: who asked for what, when, and its status. */
export function RequestHeader({ name, label, createdAt, origin = 'asked', status }: Props) {
  const t = useTranslation();
  const today = useToday();
  const { formatDate, timeZone } = useFormatter();
  const createdDate = getDateOf(createdAt, timeZone);
  const createdText =
    createdDate === today
      ? t(origin === 'asked' ? 'daysOff.askedToday' : 'daysOff.recordedToday')
      : t(origin === 'asked' ? 'daysOff.askedOn' : 'daysOff.recordedOn', {
          date: formatDate(createdDate, 'dayMonthShort'),
        });
  return (
    <CardHeader
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(label, createdText.replaceAll(' ', NO_BREAK_SPACE))}
      trailing={<RequestStatusBadge status={status} />}
    />
  );
}
