import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { hasErrorCode } from '../../../../api/errors';
import { Badge } from '../../../../components/Badge';
import { Banner } from '../../../../components/Banner';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { Text } from '../../../../components/Text';
import { useProfile } from '../../../../context/ProfileContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import { addDays } from '../../../../utils/date';
import { abbreviateName, joinDetails } from '../../../../utils/text';
import type { ScheduleEditor } from '../scheduleEditor';
import type { Shift } from '../scheduleWeek';

/** More names would push the button below the screen's edge. */
const MAX_LISTED_RECIPIENTS = 15;

interface Props {
  isOpen: boolean;
  week: string;
  drafts: Shift[];
  editor: ScheduleEditor;
  /** Called when the server finds conflicts that the app did not know about. */
  onBlocked: () => void;
  onClose: () => void;
}

/** Returns the employees of `drafts` by name, except the publisher, whom the server does not notify. */
function listRecipients(drafts: Shift[], publisherId: string) {
  const recipients = new Map<string, { userId: string; name: string; shiftCount: number }>();
  for (const { userId, userName = '' } of drafts) {
    if (!userId || userId === publisherId) continue;
    recipients.set(userId, {
      userId,
      name: userName,
      shiftCount: (recipients.get(userId)?.shiftCount ?? 0) + 1,
    });
  }
  return [...recipients.values()].sort((a, b) => a.name.localeCompare(b.name));
}

export function PublishSheet({ isOpen, week, drafts, editor, onBlocked, onClose }: Props) {
  const t = useTranslation();
  const toast = useToast();
  const { formatDateRange } = useFormatter();
  const recipients = listRecipients(drafts, useProfile().id);
  const unlistedCount = recipients.length - MAX_LISTED_RECIPIENTS;
  const unassignedCount = drafts.filter((draft) => !draft.userId).length;
  const warningCount = drafts.filter((draft) => draft.warnings.length > 0).length;
  const recipientSentences = [
    recipients.length > 0 && t('builder.publish.recipients', { count: recipients.length }),
    unassignedCount > 0 && t('builder.publish.unassignedRecipients'),
  ];

  const publication = useMutation({
    mutationFn: editor.publishWeek,
    onSuccess: ({ publishedCount, notifiedCount }) => {
      toast.showSuccess(
        joinDetails(
          t('builder.publish.done', { count: publishedCount }),
          notifiedCount > 0 && t('builder.publish.notified', { count: notifiedCount }),
        ),
      );
      onClose();
    },
    onError: (error) => {
      toast.showError(error);
      if (hasErrorCode(error, 'schedule_conflicts')) onBlocked();
    },
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('builder.publish.title', { count: drafts.length })}
      message={joinDetails(drafts[0]?.venueName, formatDateRange(week, addDays(week, 6)))}
      confirmLabel={t('builder.publish.confirm')}
      isLoading={publication.isPending}
      onConfirm={publication.mutate}
      onClose={onClose}
    >
      <Text>{recipientSentences.filter(Boolean).join(' ') || t('builder.publish.noRecipients')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {recipients.slice(0, MAX_LISTED_RECIPIENTS).map(({ userId, name, shiftCount }) => (
          <Badge key={userId} tone="primary" label={joinDetails(abbreviateName(name), String(shiftCount))} />
        ))}
        {unlistedCount > 0 && <Badge tone="primary" label={`+${unlistedCount}`} />}
        {unassignedCount > 0 && (
          <Badge label={joinDetails(t('builder.unassignedShifts'), String(unassignedCount))} />
        )}
      </View>
      {warningCount > 0 && (
        <Banner tone="warning" message={t('builder.publish.warnings', { count: warningCount })} />
      )}
    </ConfirmSheet>
  );
}
