import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

function ToastMessage({ type, text1, isVisible, hide }: ToastConfigParams<unknown>) {
  const isError = type === 'error';
  if (!isVisible) return null;
  return (
    <Pressable
      role="alert"
      onPress={() => hide()}
      className={`mx-2 min-h-control flex-row items-center gap-2.5 self-stretch rounded-2xl px-4 py-3 ${isError ? 'bg-dangerStart' : 'bg-successStart'}`}
    >
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="onAction" />
      <Text variant="label" color="onAction" className="flex-1">
        {text1}
      </Text>
    </Pressable>
  );
}

function NotificationToast({ text1, text2, isVisible, hide, onPress }: ToastConfigParams<unknown>) {
  if (!isVisible) return null;
  return (
    <Pressable
      role="button"
      onPress={() => {
        hide();
        onPress();
      }}
      className="mx-2 flex-row items-center gap-3 self-stretch rounded-2xl border border-primary bg-surface p-3 shadow-lg active:opacity-80"
    >
      <IconCircle icon="notifications" />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{text1}</Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {text2}
        </Text>
      </View>
    </Pressable>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => <ToastMessage {...params} />,
  error: (params) => <ToastMessage {...params} />,
  notification: (params) => <NotificationToast {...params} />,
};

/** Shows the toasts of useToast and usePushNotifications. */
export function ToastHost() {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + 6} />;
}
