import { z } from 'zod';
import { create } from 'zustand';

import { reportContentSchema } from './reportQueue';
import { readStoredValue, writeStoredValue } from './storedValue';

const KEY_PREFIX = 'report-draft:';

const storedDraftSchema = z.object({ version: z.literal(1), draft: reportContentSchema });

export type ReportDraft = z.infer<typeof reportContentSchema>;

export const EMPTY_REPORT_DRAFT: ReportDraft = {
  type: 'lowStock',
  title: '',
  description: '',
  photoKeys: [],
};

/** The report that each user is writing, by user id. A draft is undefined until it has been restored. */
export const useReportDrafts = create<Record<string, ReportDraft | undefined>>(() => ({}));

export async function restoreReportDraft(userId: string) {
  const stored = await readStoredValue(KEY_PREFIX + userId, storedDraftSchema).catch(() => undefined);
  useReportDrafts.setState({ [userId]: stored?.draft ?? EMPTY_REPORT_DRAFT });
}

export function getReportDraft(userId: string) {
  return useReportDrafts.getState()[userId] ?? EMPTY_REPORT_DRAFT;
}

/** Never rejects: after a failed write the draft is still in memory, and the next change writes all of it. */
export async function updateReportDraft(userId: string, changes: Partial<ReportDraft>) {
  const stored = { version: 1, draft: { ...getReportDraft(userId), ...changes } };
  useReportDrafts.setState({ [userId]: stored.draft });
  await writeStoredValue(KEY_PREFIX + userId, stored).catch(() => undefined);
}
