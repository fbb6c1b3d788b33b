import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';

import { useProfile } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import { navigationRef } from '../navigation/NavigationRoot';
import {
  EMPTY_REPORT_DRAFT,
  getReportDraft,
  restoreReportDraft,
  updateReportDraft,
  useReportDrafts,
  type ReportDraft,
} from '../store/reportDraft';
import { enqueueReport, resetReportRetryDelay } from '../store/reportQueue';

export const MAX_PHOTO_COUNT = 4;

/** Returns the report that the user is writing, or undefined until it has been read from the phone. */
export function useReportDraft() {
  const userId = useProfile().id;
  return useReportDrafts((drafts) => drafts[userId]);
}

/** A draft owns its photo files until it is queued. Files are deleted last, so no stored key lacks its file. */
export function useReportDraftActions() {
  const userId = useProfile().id;
  const { photoStorage } = useServices();
  const getPhotoKeys = () => getReportDraft(userId).photoKeys;

  return {
    async addPhotos(uris: string[]) {
      for (const uri of uris) {
        const key = await photoStorage.savePhoto(uri);
        await updateReportDraft(userId, { photoKeys: [...getPhotoKeys(), key] });
      }
    },

    async removePhoto(key: string) {
      await updateReportDraft(userId, { photoKeys: getPhotoKeys().filter((other) => other !== key) });
      await photoStorage.deletePhoto(key);
    },

    async discardDraft() {
      const photoKeys = getPhotoKeys();
      await updateReportDraft(userId, EMPTY_REPORT_DRAFT);
      await Promise.all(photoKeys.map(photoStorage.deletePhoto));
    },

    /** Queues the validated `fields` with the draft's photos, and clears the draft. useReportSync sends the report. */
    async queueDraft(fields: Omit<ReportDraft, 'photoKeys'>, venueId: string) {
      await enqueueReport({ ...fields, photoKeys: getPhotoKeys(), venueId, userId, clientId: randomUUID() });
      resetReportRetryDelay();
      await updateReportDraft(userId, EMPTY_REPORT_DRAFT);
    },
  };
}

/** Restores the draft at startup. If Android ended the app behind the picker, it adds the photos and opens the form. */
export function useReportDraftRecovery() {
  const { id: userId, role } = useProfile();
  const { photoPicker } = useServices();
  const { addPhotos } = useReportDraftActions();

  const recoverPhotos = useEffectEvent(async () => {
    const uris = await photoPicker.getPendingPhotos(
      MAX_PHOTO_COUNT - getReportDraft(userId).photoKeys.length,
    );
    if (uris.length === 0) return;
    await addPhotos(uris);
    if (role === 'staff') navigationRef.navigate('Tabs', { screen: 'Report' });
    else navigationRef.navigate('ReportIssue');
  });

  useEffect(() => {
    restoreReportDraft(userId)
      .then(() => recoverPhotos())
      // An unreadable photo leaves the rest of the draft intact, and the user can take it again.
      .catch(() => undefined);
  }, [userId]);
}
