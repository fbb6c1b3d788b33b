import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { ReminderPermissionCard } from '../../../components/ReminderPermissionCard';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useOpenNotification,
  useUnreadNotificationCount,
} from '../../../hooks/useNotifications';
import { useToday } from '../../../hooks/useNow';
import { useToast } from '../../../hooks/useToast';
import { useTranslation } from '../../../i18n/useTranslation';
import { NotificationDayHeader } from './components/NotificationDayHeader';
import { NotificationRow } from './components/NotificationRow';

export function NotificationsScreen() {
  const t = useTranslation();
  const today = useToday();
  const query = useNotifications();
  const openNotification = useOpenNotification();
  const hasUnread = useUnreadNotificationCount() > 0;

  return (
    <Screen
      header={<ScreenHeader title={t('notifications.title')} />}
      footer={hasUnread && query.data !== undefined && <MarkAllReadButton />}
    >
      <PagedList
        query={query}
        header={<ReminderPermissionCard />}
        renderItem={({ item, index }) => (
          <>
            <NotificationDayHeader notification={item} previous={query.data?.[index - 1]} today={today} />
            <NotificationRow notification={item} onPress={() => openNotification(item)} />
          </>
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          />
        }
      />
    </Screen>
  );
}

function MarkAllReadButton() {
  const t = useTranslation();
  const toast = useToast();
  const { mutateAsync: markAllRead, isPending } = useMarkAllNotificationsRead();
  return (
    <Button
      variant="tinted"
      icon="checkmark-done"
      label={t('notifications.markAllRead')}
      isLoading={isPending}
      onPress={() => markAllRead().then(() => toast.showSuccess(t('notifications.allRead')), toast.showError)}
    />
  );
}
