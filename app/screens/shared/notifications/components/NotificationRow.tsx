import { Pressable, View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import type { IconName } from '../../../../components/Icon';
import { IconCircle } from '../../../../components/IconCircle';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { Tone } from '../../../../theme/theme';

const appearances: Record<Schemas['NotificationRefType'], { icon: IconName; tone: Tone }> = {
  scheduleWeek: { icon: 'calendar-outline', tone: 'violet' },
  shift: { icon: 'today-outline', tone: 'violet' },
  dayOff: { icon: 'sunny-outline', tone: 'warning' },
  timeEntry: { icon: 'time-outline', tone: 'primary' },
  correctionRequest: { icon: 'create-outline', tone: 'primary' },
  issueReport: { icon: 'megaphone-outline', tone: 'danger' },
  shiftTransfer: { icon: 'swap-horizontal', tone: 'teal' },
};

interface Props {
  notification: Schemas['Notification'];
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: Props) {
  const t = useTranslation();
  const { formatTime } = useFormatter();
  const { title, body, read, refType, createdAt } = notification;
  const description = `${title}. ${body} ${formatTime(createdAt)}`;
  return (
    <Pressable
      role="button"
      aria-label={read ? description : `${t('notifications.unread')}: ${description}`}
      onPress={onPress}
      className="flex-row gap-3 rounded-2xl bg-surface px-4 py-3.5 active:opacity-60"
    >
      <IconCircle {...(appearances[refType] ?? { icon: 'notifications-outline' })} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text variant={read ? 'body' : 'label'} className="flex-1">
            {title}
          </Text>
          <View className="mt-px flex-row items-center gap-1.5">
            <Text
              variant={read ? 'caption' : 'captionStrong'}
              color={read ? 'muted' : 'primary'}
              maxFontSizeMultiplier={1.4}
              tabular
            >
              {formatTime(createdAt)}
            </Text>
            {!read && <View className="h-2 w-2 rounded-full bg-primary" />}
          </View>
        </View>
        <Text variant="caption" color="muted" numberOfLines={4}>
          {body}
        </Text>
      </View>
    </Pressable>
  );
}
