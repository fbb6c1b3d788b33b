import { z } from 'zod';
import { create } from 'zustand';

import { readStoredValue, writeStoredValue } from './storedValue';

const STORAGE_KEY = 'reportQueue';

export const REPORT_TYPES = ['lowStock', 'damage'] as const;

/** What the user enters. The stored draft has the same shape, so a change raises both versions. */
export const reportContentSchema = z.object({
  type: z.enum(REPORT_TYPES),
  title: z.string(),
  description: z.string(),
  /** Keys of PhotoStorage. */
  photoKeys: z.array(z.string()),
});

const queuedReportSchema = reportContentSchema.extend({
  clientId: z.string(),
  userId: z.string(),
  venueId: z.string(),
  /** The server's reason. A refused report is not sent again until the user asks. */
  refusalMessage: z.string().optional(),
});

const storedQueueSchema = z.object({ version: z.literal(1), reports: z.array(queuedReportSchema) });

export type QueuedReport = z.infer<typeof queuedReportSchema>;

interface ReportQueueState {
  /** The unsent reports of every user of this phone, oldest first. */
  reports: QueuedReport[];
  /** The running upload; `progress` is from 0 to 1. */
  upload: { clientId: string; progress: number } | null;
  /** Consecutive failed uploads, which set the retry delay. */
  failureCount: number;
}

export const useReportQueue = create<ReportQueueState>(() => ({
  reports: [],
  upload: null,
  failureCount: 0,
}));

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Changes the stored queue and then the state. Updates run one at a time, so that none is lost. */
function updateQueue(update: (reports: QueuedReport[]) => QueuedReport[]) {
  const result = lastUpdate.then(async () => {
    const stored = await readStoredValue(STORAGE_KEY, storedQueueSchema);
    const queue = { version: 1, reports: update(stored?.reports ?? []) };
    await writeStoredValue(STORAGE_KEY, queue);
    useReportQueue.setState({ reports: queue.reports });
  });
  lastUpdate = result.catch(() => undefined);
  return result;
}

export function restoreReportQueue() {
  return updateQueue((reports) => reports);
}

/** Clears the state at sign-out. The stored queue stays for the next sign-in. */
export function unloadReportQueue() {
  useReportQueue.setState({ reports: [], failureCount: 0 });
}

export function enqueueReport(report: QueuedReport) {
  return updateQueue((reports) => [...reports, report]);
}

export function dequeueReport(clientId: string) {
  return updateQueue((reports) => reports.filter((report) => report.clientId !== clientId));
}

export function setReportRefusal(clientId: string, refusalMessage: string | undefined) {
  return updateQueue((reports) =>
    reports.map((report) => (report.clientId === clientId ? { ...report, refusalMessage } : report)),
  );
}

export function resetReportRetryDelay() {
  useReportQueue.setState({ failureCount: 0 });
}
