import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';

import { useProfile } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import {
  dequeueReport,
  enqueueReport,
  resetReportRetryDelay,
  setReportRefusal,
  useReportQueue,
  type QueuedReport,
} from '../store/reportQueue';

type NewReport = Pick<QueuedReport, 'venueId' | 'type' | 'title' | 'description'> & { photoUris: string[] };

/** Returns the user's reports that the server has not acknowledged, newest first. */
export function useQueuedReports() {
  const userId = useProfile().id;
  return useReportQueue(
    useShallow((queue) => queue.reports.filter((report) => report.userId === userId).reverse()),
  );
}

export function useQueuedReportActions() {
  const userId = useProfile().id;
  const { photoStorage } = useServices();

  return {
    /** Resolves once the report and its photos are stored on the phone. useReportSync sends it. */
    async queueReport({ photoUris, ...fields }: NewReport) {
      const photoKeys = await Promise.all(photoUris.map(photoStorage.savePhoto));
      await enqueueReport({ ...fields, photoKeys, userId, clientId: randomUUID() });
      resetReportRetryDelay();
    },

    async retryReport(report: QueuedReport) {
      await setReportRefusal(report.clientId, undefined);
      resetReportRetryDelay();
    },

    async removeReport(report: QueuedReport) {
      await dequeueReport(report.clientId);
      await Promise.all(report.photoKeys.map(photoStorage.deletePhoto));
    },
  };
}
