import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { invalidateTopics } from '../api/queryClient';
import { useProfile } from '../context/ProfileContext';
import { getDeviceLocale } from '../i18n/useTranslation';
import { useConnectivity } from '../store/connectivity';
import { updatePreferences, usePreferences } from '../store/preferences';
import { useProfileQuery, useUpdateProfile } from './useProfileQuery';

/**
 * Keeps the app's language and the user record in step. A change made on this phone wins until it is
 * saved; otherwise the user record does. A user without a language gets the device's.
 */
export function useLocaleSync() {
  const queryClient = useQueryClient();
  const savedLocale = useProfile().locale;
  const [mountedAt] = useState(Date.now);
  const isProfileFresh = useProfileQuery().dataUpdatedAt > mountedAt;
  const locale = usePreferences((preferences) => preferences.locale);
  const isLocaleUnsaved = usePreferences((preferences) => preferences.isLocaleUnsaved);
  const isOnline = useConnectivity((connectivity) => connectivity.isOnline);
  const { mutate: updateProfile } = useUpdateProfile();

  useEffect(() => {
    const preferences = usePreferences.getState();
    // A profile restored from the cache can predate the last language change.
    if (preferences.isLocaleUnsaved || (preferences.locale && !isProfileFresh)) return;
    void updatePreferences({ locale: savedLocale ?? getDeviceLocale(), isLocaleUnsaved: !savedLocale });
  }, [isProfileFresh, savedLocale]);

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
