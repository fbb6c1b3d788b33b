import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { api } from '../../../api/client';
import { isRefusal } from '../../../api/errors';
import { invalidateTopics } from '../../../api/queryClient';
import type { Schemas } from '../../../api/types';
import { getScheduleWeekOptions } from '../../../hooks/useScheduleWeek';
import { getWeekStart } from '../../../utils/date';
import { addShifts, getShiftKey, isDraft, sortByStart, type ScheduleWeek, type Shift } from './scheduleWeek';
import { toChanges, toCreateRequests, toFormValues } from './shiftForm';

/** Undo covers drafts only: a change to a published shift has already been announced to its employee. */
type UndoStep =
  | { type: 'delete'; shiftKeys: string[] }
  | { type: 'recreate'; drafts: Shift[] }
  | { type: 'unassign'; shiftKeys: string[] }
  | { type: 'revert'; draft: Shift };

interface EditorState {
  /** Drafts that are shown but not stored yet. */
  optimisticDrafts: Shift[];
  undoSteps: UndoStep[];
}

interface EditorOptions {
  queryClient: QueryClient;
  venueId: string;
  week: string;
  templates: Schemas['ShiftTemplate'][];
  timeZone: string;
}

export type ScheduleEditor = ReturnType<typeof createScheduleEditor>;

/**
 * The writes to one venue's week, with their undo history. They are sent one at a time in order, so undo
 * and publish always see the drafts that were added before them.
 */
export function createScheduleEditor({ queryClient, venueId, week, templates, timeZone }: EditorOptions) {
  const store = createStore<EditorState>(() => ({ optimisticDrafts: [], undoSteps: [] }));
  const { queryKey } = getScheduleWeekOptions(venueId, week);
  let lastWrite: Promise<unknown> = Promise.resolve();

  function enqueueWrite<Result>(write: () => Promise<Result>) {
    // Invalidating also cancels a refetch that started before the write and would hide its result.
    const result = lastWrite
      .then(write)
      .finally(() => void invalidateTopics(queryClient, ['schedule', 'dayOffs']));
    lastWrite = result.catch(() => undefined);
    return result;
  }

  function updateCache(update: (cached: ScheduleWeek) => ScheduleWeek) {
    queryClient.setQueryData(queryKey, (cached) => cached && update(cached));
  }

  function findDrafts(shiftKeys: string[]) {
    const shifts = queryClient.getQueryData(queryKey)?.items ?? [];
    return shifts.filter((shift) => isDraft(shift) && shiftKeys.includes(getShiftKey(shift)));
  }

  function pushUndoStep(step: UndoStep) {
    store.setState(({ undoSteps }) => ({ undoSteps: [...undoSteps, step] }));
  }

  async function sendCreate(items: Schemas['CreateShiftRequest'][]) {
    const created = (await api.post('/shifts/batch', { body: { items } })).items;
    updateCache((cached) => addShifts(cached, created));
    return created;
  }

  async function sendDelete(drafts: Shift[]) {
    const shiftIds = drafts.map((draft) => draft.id);
    await api.post('/shifts/clear', { body: { venueId, week, shiftIds } });
    updateCache((cached) => ({ ...cached, items: cached.items.filter(({ id }) => !shiftIds.includes(id)) }));
  }

  async function sendUpdate(id: string, body: Schemas['UpdateShiftRequest']) {
    const updated = await api.patch('/shifts/{id}', { path: { id }, body });
    const isInWeek = getWeekStart(updated.date) === week;
    updateCache((cached) => {
      const otherShifts = cached.items.filter((shift) => shift.id !== id);
      return { ...cached, items: isInWeek ? sortByStart([...otherShifts, updated]) : otherShifts };
    });
  }

  async function sendUndoAutoFill(drafts: Shift[]) {
    const assigned = drafts.map(({ id, version }) => ({ id, version }));
    await api.post('/shifts/auto-fill/undo', { body: { venueId, week, assigned } });
    // An earlier undo step may follow at once, and needs the drafts' new versions.
    await queryClient.refetchQueries({ queryKey });
  }

  /** Reusing the draft's key as `clientId` keeps earlier undo steps valid after it is recreated. */
  function toRecreateRequests(draft: Shift) {
    const requests = toCreateRequests(toFormValues(draft, timeZone), venueId, templates);
    const hasEmployeeLeft = draft.conflicts.some(({ type }) => type === 'employeeLeft');
    const userId = hasEmployeeLeft ? undefined : draft.userId;
    return requests.map((request) => ({ ...request, userId, clientId: getShiftKey(draft) }));
  }

  async function sendRevert(previous: Shift) {
    const [cachedDraft] = findDrafts([getShiftKey(previous)]);
    // A draft that was moved to another week is not in this week's cache.
    const current = cachedDraft ?? (await api.get('/shifts/{id}', { path: { id: previous.id } }));
    if (!isDraft(current)) return;
    const changes = toChanges(toFormValues(current, timeZone), toFormValues(previous, timeZone), templates);
    await sendUpdate(current.id, { ...changes, version: current.version });
  }

  function applyUndoStep(step: UndoStep) {
    if (step.type === 'delete') return sendDelete(findDrafts(step.shiftKeys));
    if (step.type === 'recreate') return sendCreate(step.drafts.flatMap(toRecreateRequests));
    if (step.type === 'unassign') return sendUndoAutoFill(findDrafts(step.shiftKeys));
    return sendRevert(step.draft);
  }

  function createDrafts(requests: Schemas['CreateShiftRequest'][]) {
    return enqueueWrite(async () => {
      pushUndoStep({ type: 'delete', shiftKeys: (await sendCreate(requests)).map(getShiftKey) });
    });
  }

  /** Makes a change to `before` undoable. */
  function recordUpdate(before: Shift) {
    if (isDraft(before)) pushUndoStep({ type: 'revert', draft: before });
  }

  return {
    store,
    createDrafts,
    recordUpdate,

    /** Shows `draft` at once, and removes it again if the server does not store it. */
    async addOptimisticDraft(draft: Shift) {
      const { clientId, userId, positionId, date, templateId } = draft;
      store.setState(({ optimisticDrafts }) => ({ optimisticDrafts: [...optimisticDrafts, draft] }));
      try {
        await createDrafts([{ clientId, venueId, userId, positionId, date, templateId }]);
      } finally {
        store.setState(({ optimisticDrafts }) => ({
          optimisticDrafts: optimisticDrafts.filter((other) => other !== draft),
        }));
      }
    },

    updateShift: (before: Shift, changes: Omit<Schemas['UpdateShiftRequest'], 'version'>) =>
      enqueueWrite(async () => {
        await sendUpdate(before.id, { ...changes, version: before.version });
        recordUpdate(before);
      }),

    /** Returns the number of drafts deleted. */
    deleteDrafts: (shifts: Shift[]) =>
      enqueueWrite(async () => {
        const drafts = findDrafts(shifts.map(getShiftKey));
        await sendDelete(drafts);
        if (drafts.length > 0) pushUndoStep({ type: 'recreate', drafts });
        return drafts.length;
      }),

    copyPreviousWeek: () =>
      enqueueWrite(async () => {
        const result = await api.post('/shifts/copy', { body: { venueId, week } });
        await queryClient.refetchQueries({ queryKey });
        if (result.shiftIds.length > 0) pushUndoStep({ type: 'delete', shiftKeys: result.shiftIds });
        return result;
      }),

    autoFillWeek: () =>
      enqueueWrite(async () => {
        const result = await api.post('/shifts/auto-fill', { body: { venueId, week } });
        await queryClient.refetchQueries({ queryKey });
        const assignedIds = new Set(result.assigned.map(({ id }) => id));
        const shifts = queryClient.getQueryData(queryKey)?.items ?? [];
        const shiftKeys = shifts.filter(({ id }) => assignedIds.has(id)).map(getShiftKey);
        if (shiftKeys.length > 0) pushUndoStep({ type: 'unassign', shiftKeys });
        return result;
      }),

    publishWeek: () =>
      enqueueWrite(async () => {
        const result = await api.post('/shifts/publish', { body: { venueId, week } });
        store.setState({ undoSteps: [] });
        return result;
      }),

    /** Reverses the last change. A step that failed for lack of a connection is kept for another attempt. */
    undoLastChange: () =>
      enqueueWrite(async () => {
        const step = store.getState().undoSteps.at(-1);
        if (!step) return;
        store.setState(({ undoSteps }) => ({ undoSteps: undoSteps.slice(0, -1) }));
        try {
          await applyUndoStep(step);
        } catch (error) {
          if (!isRefusal(error)) pushUndoStep(step);
          throw error;
        }
      }),
  };
}
