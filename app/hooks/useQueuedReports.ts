import { useShallow } from 'zustand/react/shallow';

import { useProfile } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import {
  dequeueReport,
  resetReportRetryDelay,
  setReportRefusal,
  useReportQueue,
  type QueuedReport,
} from '../store/reportQueue';

/** Returns the user's reports that the server has not acknowledged, newest first. */
export function useQueuedReports() {
  const userId = useProfile().id;
  return useReportQueue(
    useShallow((queue) => queue.reports.filter((report) => report.userId === userId).reverse()),
  );
}

export function useQueuedReportActions() {
  const { photoStorage } = useServices();

  return {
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
