import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { useUnreadNotificationCount } from '../hooks/useNotifications';
import { useTranslation } from '../i18n/useTranslation';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** Opens the notifications, with a badge for the unread ones. */
export function NotificationBell() {
  const t = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <Pressable
      role="button"
      aria-label={
        unreadCount > 0 ? t('notifications.bellUnread', { count: unreadCount }) : t('notifications.title')
      }
      onPress={() => navigation.navigate('Notifications')}
      className="-mr-1.5 h-11 w-11 items-center justify-center active:opacity-50"
    >
      <Icon name="notifications-outline" size={26} color="text" />
      {unreadCount > 0 && (
        <View className="absolute right-0 top-0.5 min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-alert px-1">
          <Text variant="micro" color="onAction" tabular>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
