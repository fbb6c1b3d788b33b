import type { ReactNode } from 'react';

import { hasErrorCode, NETWORK_ERROR_CODE } from '../api/errors';
import { getErrorMessage } from '../i18n/errorMessage';
import { useTranslation } from '../i18n/useTranslation';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data if there is any, cached or fresh; otherwise the error with a retry, or a skeleton. */
export function QueryView<Data>({ query, skeleton = <ListSkeleton />, children }: Props<Data>) {
  // Cached data must not outlive the user's access to it.
  const isAccessLost = hasErrorCode(query.error, 'not_found') || hasErrorCode(query.error, 'forbidden');
  if (query.data !== undefined && !isAccessLost) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const t = useTranslation();
  const isOffline = hasErrorCode(error, NETWORK_ERROR_CODE);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={t(isOffline ? 'common.error.offlineTitle' : 'common.error.loadTitle')}
      message={getErrorMessage(error, t)}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}
