import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { api } from '../api/client';
import { isRefusal } from '../api/errors';
import { invalidateTopics } from '../api/queryClient';
import { useProfile } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import { useTranslation } from '../i18n/useTranslation';
import type { PhotoStorage } from '../services/types';
import {
  resetReportRetryDelay,
  restoreReportQueue,
  setReportRefusal,
  unloadReportQueue,
  useReportQueue,
  type QueuedReport,
} from '../store/reportQueue';
import { getRetryDelay } from '../utils/backoff';
import { useQueuedReportActions } from './useQueuedReports';
import { useToast } from './useToast';

/** The server stops reading a request after two minutes. */
const UPLOAD_TIMEOUT_MS = 120_000;

async function uploadReport(report: QueuedReport, photoStorage: PhotoStorage) {
  const setProgress = (progress = 0) =>
    useReportQueue.setState({ upload: { clientId: report.clientId, progress } });
  setProgress();
  const body = new FormData();
  for (const field of ['clientId', 'venueId', 'type', 'title', 'description'] as const)
    body.append(field, report[field]);
  for (const key of report.photoKeys) await photoStorage.appendPhoto(body, 'photos', key);
  await api.post('/reports', {
    body,
    asUserId: report.userId,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => setProgress(event.progress),
  });
}

/** Sends the user's queued reports, oldest first, and retries until the server accepts or refuses each. */
export function useReportSync() {
  const t = useTranslation();
  const toast = useToast();
  const queryClient = useQueryClient();
  const { photoStorage } = useServices();
  const { removeReport } = useQueuedReportActions();
  const userId = useProfile().id;
  const nextReport = useReportQueue((queue) =>
    queue.reports.find((report) => report.userId === userId && report.refusalMessage === undefined),
  );
  const isUploading = useReportQueue((queue) => queue.upload !== null);
  const failureCount = useReportQueue((queue) => queue.failureCount);

  const sendReport = useEffectEvent(async (report: QueuedReport) => {
    try {
      await uploadReport(report, photoStorage);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      toast.showError(error);
      return setReportRefusal(report.clientId, error.message);
    }
    toast.showSuccess(t('reports.sent'));
    // Refetching first keeps the report in the list without a gap.
    await invalidateTopics(queryClient, ['reports']);
    await removeReport(report);
  });

  useEffect(() => {
    void restoreReportQueue();
    return unloadReportQueue;
  }, []);

  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && resetReportRetryDelay()), []);

  useEffect(() => {
    if (!nextReport || isUploading) return;
    const delayMs = failureCount === 0 ? 0 : getRetryDelay(failureCount - 1);
    const timer = setTimeout(() => {
      sendReport(nextReport).then(
        () => useReportQueue.setState({ upload: null, failureCount: 0 }),
        () => useReportQueue.setState((queue) => ({ upload: null, failureCount: queue.failureCount + 1 })),
      );
    }, delayMs);
    return () => clearTimeout(timer);
  }, [nextReport, isUploading, failureCount]);
}
