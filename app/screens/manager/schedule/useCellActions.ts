import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { useMemo } from 'react';

import type { Schemas } from '../../../api/types';
import { useProfile } from '../../../context/ProfileContext';
import { useToast } from '../../../hooks/useToast';
import { getEmployeePosition } from './defaultPosition';
import type { ScheduleEditor } from './scheduleEditor';
import type { ScheduleCell, ScheduleRow } from './scheduleRows';
import { buildOptimisticDraft } from './scheduleWeek';
import type { SheetActions } from './useBuilderSheets';
import type { ViewSettings } from './useViewSettings';

export type CellActions = ReturnType<typeof useCellActions>;

/** Returns what a tap on the schedule does. The result keeps its identity while shifts change, so rows stay memoized. */
export function useCellActions(
  venue: Schemas['Venue'],
  editor: ScheduleEditor,
  sheets: SheetActions,
  { template, positionFilterId }: ViewSettings,
) {
  const { positions, shiftTemplates, organization } = useProfile();
  const toast = useToast();

  return useMemo(() => {
    /** Opens the form for new shifts. Without `row`, the employee is still to be chosen. */
    function openNewShiftForm(row?: Pick<ScheduleRow, 'id' | 'employee'>, date?: string) {
      const times = template ?? shiftTemplates[0];
      const position = row?.employee && getEmployeePosition(positions, row.employee, positionFilterId);
      sheets.openForm({
        initialValues: {
          userId: row?.id ?? '',
          headcount: 1,
          dates: date ? [date] : [],
          startTime: times?.start ?? '09:00',
          endTime: times?.end ?? '17:00',
          positionId: position?.id ?? positionFilterId ?? '',
          note: '',
        },
      });
    }

    function openCell(row: ScheduleRow, { date, shifts }: ScheduleCell) {
      const [firstShift] = shifts;
      if (!firstShift) openNewShiftForm(row.employee?.isSchedulable === false ? undefined : row, date);
      else if (shifts.length === 1) sheets.openDetails(firstShift);
      else sheets.openCell({ rowId: row.id, date });
    }

    /** Adds a shift from the selected template. If there is none, or the cell already has it, opens the cell. */
    function pressCell(row: ScheduleRow, cell: ScheduleCell) {
      const { employee } = row;
      const position = employee && getEmployeePosition(positions, employee, positionFilterId);
      const isTemplatePresent = cell.shifts.some((shift) => shift.templateId === template?.id);
      if (!template || isTemplatePresent || !employee?.isSchedulable) return openCell(row, cell);
      if (!position) return openNewShiftForm(row, cell.date);

      const draft = buildOptimisticDraft({
        clientId: randomUUID(),
        venue,
        employee,
        position,
        template,
        date: cell.date,
        timeZone: organization.timezone,
      });
      editor.addOptimisticDraft(draft).catch(toast.showError);
      // Not every device can vibrate.
      Haptics.selectionAsync().catch(() => undefined);
    }

    return { openNewShiftForm, openCell, pressCell };
  }, [
    venue,
    editor,
    sheets,
    template,
    positionFilterId,
    positions,
    shiftTemplates,
    organization.timezone,
    toast,
  ]);
}
