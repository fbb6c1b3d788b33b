import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateTopics } from '../api/queryClient';
import { useProfile } from '../context/ProfileContext';
import { getDeviceLocale } from '../i18n/useTranslation';
import { useConnectivity } from '../store/connectivity';
import { updatePreferences, usePreferences } from '../store/preferences';
import { useUpdateProfile } from './useProfileQuery';

/**
 * Keeps the app's language and the user record in step. A change made on this phone wins until it is
 * saved; otherwise the user record does. A user without a language gets the device's.
 */
export function useLocaleSync() {
  const queryClient = useQueryClient();
  const savedLocale = useProfile().locale;
  const locale = usePreferences((preferences) => preferences.locale);
  const isLocaleUnsaved = usePreferences((preferences) => preferences.isLocaleUnsaved);
  const isOnline = useConnectivity((connectivity) => connectivity.isOnline);
  const { mutate: updateProfile } = useUpdateProfile();

  useEffect(() => {
    if (usePreferences.getState().isLocaleUnsaved) return;
    void updatePreferences({ locale: savedLocale ?? getDeviceLocale(), isLocaleUnsaved: !savedLocale });
  }, [savedLocale]);

  useEffect(() => {
    if (!isLocaleUnsaved || !locale || !isOnline) return;
    const markSaved = () => {
      void updatePreferences({ isLocaleUnsaved: false });
      // The server renders notifications in the reader's language.
      void invalidateTopics(queryClient, ['notifications']);
    };
    updateProfile({ locale }, { onSuccess: markSaved });
  }, [isLocaleUnsaved, isOnline, locale, queryClient, updateProfile]);
}
