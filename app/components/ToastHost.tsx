import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from './Icon';
import { Text } from './Text';

function ToastMessage({ type, text1, isVisible, hide }: ToastConfigParams<unknown>) {
  const isError = type === 'error';
  if (!isVisible) return null;
  return (
    <Pressable
      role="alert"
      onPress={() => hide()}
      className={`mx-4 min-h-control flex-row items-center gap-2.5 self-stretch rounded-2xl px-4 py-3 ${isError ? 'bg-dangerStart' : 'bg-successStart'}`}
    >
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="onAction" />
      <Text variant="label" color="onAction" className="flex-1">
        {text1}
      </Text>
    </Pressable>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => <ToastMessage {...params} />,
  error: (params) => <ToastMessage {...params} />,
};

/** Shows the toasts of useToast. */
export function ToastHost() {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + 6} />;
}
