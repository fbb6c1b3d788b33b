import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { removeQueryCache } from '../api/queryPersister';
import { useTranslation } from '../i18n/useTranslation';
import { useConnectivity } from '../store/connectivity';
import { useSession } from '../store/session';
import { EmptyState } from './EmptyState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const t = useTranslation();

  /** Cached data may have caused the error. Offline it stays, because clocking in needs it. */
  async function restartApp() {
    const userId = useSession.getState().tokens?.userId;
    if (userId && useConnectivity.getState().isOnline) await removeQueryCache(userId);
    resetErrorBoundary();
  }

  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon="construct-outline"
        tone="danger"
        title={t('common.error.crashTitle')}
        message={t('common.error.crashMessage')}
        action={{ label: t('common.retry'), onPress: restartApp }}
      />
    </View>
  );
}
