import { focusManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createQueryClient } from './api/queryClient';
import { createPersistOptions } from './api/queryPersister';
import { BackgroundTasks } from './BackgroundTasks';
import { ProfileContext } from './context/ProfileContext';
import { useProfileQuery } from './hooks/useProfileQuery';
import { MainNavigator } from './navigation/MainNavigator';
import { ProfileLoadingScreen } from './screens/auth/profile-loading/ProfileLoadingScreen';
import { useSession } from './store/session';

/** Gives each user a query cache of their own, restored from the phone before any request is sent. */
export function SignedInApp({ userId }: { userId: string }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(userId, () => useSession.getState().tokens?.userId === userId),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <ProfileGate />
    </PersistQueryClientProvider>
  );
}

function ProfileGate() {
  const { data: profile, error, refetch } = useProfileQuery();
  if (!profile) return <ProfileLoadingScreen error={error} onRetry={refetch} />;
  return (
    <ProfileContext value={profile}>
      <BackgroundTasks />
      <MainNavigator />
    </ProfileContext>
  );
}
