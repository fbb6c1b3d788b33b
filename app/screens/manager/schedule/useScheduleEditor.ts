import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useProfile } from '../../../context/ProfileContext';
import { createScheduleEditor } from './scheduleEditor';
import { addShifts, type ScheduleWeek } from './scheduleWeek';

/** Returns the week's editor, and `storedWeek` with the editor's optimistic drafts. */
export function useScheduleEditor(venueId: string, week: string, storedWeek: ScheduleWeek) {
  const queryClient = useQueryClient();
  const { shiftTemplates: templates, organization } = useProfile();
  const timeZone = organization.timezone;
  const editor = useMemo(
    () => createScheduleEditor({ queryClient, venueId, week, templates, timeZone }),
    [queryClient, venueId, week, templates, timeZone],
  );
  const { optimisticDrafts, undoSteps } = useStore(editor.store);
  const schedule = useMemo(() => addShifts(storedWeek, optimisticDrafts), [storedWeek, optimisticDrafts]);
  return { editor, schedule, canUndo: undoSteps.length + optimisticDrafts.length > 0 };
}
