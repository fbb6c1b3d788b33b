import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { ListCard } from '../../../../components/Card';
import type { IconName } from '../../../../components/Icon';
import { IconCircle } from '../../../../components/IconCircle';
import { Quote } from '../../../../components/Quote';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { Tone } from '../../../../theme/theme';
import { getDateOf } from '../../../../utils/date';
import { joinDetails } from '../../../../utils/text';
import { useEntryTimeText } from './useEntryTimeText';

const actionAppearances: Record<Schemas['TimeEntryAction'], { icon: IconName; tone: Tone }> = {
  clockIn: { icon: 'log-in-outline', tone: 'success' },
  clockOut: { icon: 'log-out-outline', tone: 'neutral' },
  flagOverdue: { icon: 'flag-outline', tone: 'warning' },
  closeOverdue: { icon: 'flag-outline', tone: 'warning' },
  add: { icon: 'add', tone: 'primary' },
  close: { icon: 'stop-circle-outline', tone: 'primary' },
  correct: { icon: 'create-outline', tone: 'primary' },
  void: { icon: 'ban-outline', tone: 'danger' },
  accept: { icon: 'checkmark', tone: 'success' },
};

/** Every version of an entry, newest first. */
export function EntryHistory({ history }: { history: Schemas['TimeEntryChange'][] }) {
  const t = useTranslation();
  if (history.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('timeReview.history.title')} />
      <ListCard>
        {history.map((change, index) => <HistoryRow key={index} change={change} />).reverse()}
      </ListCard>
    </>
  );
}

function HistoryRow({ change }: { change: Schemas['TimeEntryChange'] }) {
  const t = useTranslation();
  const { formatDate, formatDateTime, timeZone } = useFormatter();
  const formatEntryTimes = useEntryTimeText();
  const { action, before, after } = change;
  const hasNewTimes = before?.clockInAt !== after.clockInAt || before.clockOutAt !== after.clockOutAt;
  const hasNewDate = before && getDateOf(before.clockInAt, timeZone) !== getDateOf(after.clockInAt, timeZone);
  const formatVersion = (version: Schemas['TimeEntrySnapshot']) =>
    joinDetails(
      hasNewDate && formatDate(getDateOf(version.clockInAt, timeZone), 'short'),
      formatEntryTimes(version),
    );
  const clearedFlags = action === 'accept' ? (before?.flags ?? []) : [];

  return (
    <View accessible className="flex-row gap-3 px-4 py-3">
      <IconCircle {...actionAppearances[action]} size={32} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{t(`timeReview.history.action.${action}`)}</Text>
        <Text variant="caption" color="muted">
          {joinDetails(change.actorName, formatDateTime(change.createdAt))}
        </Text>
        {hasNewTimes && <Text>{formatVersion(after)}</Text>}
        {hasNewTimes && before && action !== 'clockOut' && (
          <Text variant="caption" color="muted">
            {t('timeReview.history.before', { times: formatVersion(before) })}
          </Text>
        )}
        {clearedFlags.map((flag) => (
          <Text key={flag}>{t(`timeReview.flag.${flag}`)}</Text>
        ))}
        <Quote text={change.reason} />
      </View>
    </View>
  );
}
