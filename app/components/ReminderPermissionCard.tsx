import { View } from 'react-native';

import { useProfile } from '../context/ProfileContext';
import { useReminderPermission } from '../hooks/useReminderPermission';
import { useToast } from '../hooks/useToast';
import { useTranslation } from '../i18n/useTranslation';
import { Button } from './Button';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

/** Explains the notification permission before the system prompt, while an enabled reminder lacks it. */
export function ReminderPermissionCard() {
  const t = useTranslation();
  const toast = useToast();
  const { shiftReminderEnabled, clockOutReminderEnabled } = useProfile();
  const { permission, requestPermission } = useReminderPermission();
  if (!permission || permission === 'granted' || !(shiftReminderEnabled || clockOutReminderEnabled))
    return null;

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconCircle icon="alarm-outline" tone="warning" />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{t('notifications.permission.title')}</Text>
          <Text variant="caption" color="muted">
            {t(`notifications.permission.${permission}.message`)}
          </Text>
        </View>
      </View>
      <Button
        compact
        variant="tinted"
        label={t(`notifications.permission.${permission}.action`)}
        onPress={() => requestPermission().catch(toast.showError)}
      />
    </Card>
  );
}
