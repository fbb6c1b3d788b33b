import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { useTranslation } from '../i18n/useTranslation';
import { EmptyState } from './EmptyState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const t = useTranslation();
  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon="construct-outline"
        tone="danger"
        title={t('common.error.crashTitle')}
        message={t('common.error.crashMessage')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}
