import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Avatar } from '../../../../components/Avatar';
import { Card } from '../../../../components/Card';
import { Columns } from '../../../../components/Columns';
import { CardHeader } from '../../../../components/ListRow';
import { Quote } from '../../../../components/Quote';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { ColorName } from '../../../../theme/theme';
import { countMinutes } from '../../../../utils/date';
import { formatDuration } from '../../../../utils/formatter';
import { joinDetails } from '../../../../utils/text';
import { DurationSummary } from '../../time-entry/components/DurationSummary';
import { CorrectionStatusBadge } from './CorrectionStatusBadge';

/** The requested times. While the request is pending, the recorded times and the difference stand beside them. */
export function RequestSummary({
  detail: { request, entry },
}: {
  detail: Schemas['CorrectionRequestDetail'];
}) {
  const t = useTranslation();
  const { formatDateTime } = useFormatter();
  const isPending = request.status === 'pending';
  const recordedEntry = entry?.status === 'voided' ? undefined : entry;
  const recordedMinutes = recordedEntry?.clockOutAt
    ? countMinutes(recordedEntry.clockInAt, recordedEntry.clockOutAt)
    : 0;
  const addedMinutes = countMinutes(request.clockInAt, request.clockOutAt) - recordedMinutes;

  return (
    <Card>
      <CardHeader
        leading={<Avatar name={request.userName} />}
        title={request.userName}
        subtitle={request.venueName}
        trailing={<CorrectionStatusBadge status={request.status} />}
      />

      <View className="h-px bg-border" />
      <Columns>
        {isPending && (
          <TimesSummary label={t('timeReview.request.recorded')} times={recordedEntry} color="muted" />
        )}
        <TimesSummary label={t('timeReview.request.requested')} times={request} color="text" />
      </Columns>
      {isPending && (
        <DurationSummary
          label={t('timeReview.request.difference')}
          value={(addedMinutes < 0 ? '−' : '+') + formatDuration(Math.abs(addedMinutes))}
        />
      )}
      <View className="gap-0.5">
        <Text variant="captionStrong" color="muted">
          {joinDetails(t('timeReview.reason'), formatDateTime(request.createdAt))}
        </Text>
        <Quote text={request.reason} />
      </View>
      {request.decidedAt ? (
        <View className="gap-0.5">
          <Text variant="captionStrong" color="muted">
            {joinDetails(
              t(`timeReview.requestStatus.${request.status}`),
              request.decidedByName,
              formatDateTime(request.decidedAt),
            )}
          </Text>
          <Quote text={request.comment} />
        </View>
      ) : null}
    </Card>
  );
}

interface TimesSummaryProps {
  label: string;
  times: { workDate: string; clockInAt: string; clockOutAt?: string } | undefined;
  color: ColorName;
}

function TimesSummary({ label, times, color }: TimesSummaryProps) {
  const t = useTranslation();
  const { formatDate, formatTime, formatTimeRange } = useFormatter();

  function formatHeadline() {
    if (!times) return t('timeReview.request.noEntry');
    if (!times.clockOutAt) return t('timeReview.inAt', { time: formatTime(times.clockInAt) });
    return formatTimeRange(times.clockInAt, times.clockOutAt);
  }

  return (
    <View accessible className="gap-0.5">
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      <Text variant="heading" color={color} tabular>
        {formatHeadline()}
      </Text>
      {times && (
        <Text variant="caption" color="muted">
          {joinDetails(
            formatDate(times.workDate, 'short'),
            times.clockOutAt &&
              t('timeReview.hours', {
                duration: formatDuration(countMinutes(times.clockInAt, times.clockOutAt)),
              }),
          )}
        </Text>
      )}
    </View>
  );
}
