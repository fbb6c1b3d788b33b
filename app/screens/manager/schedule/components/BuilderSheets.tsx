import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { ScheduleEditor } from '../scheduleEditor';
import { UNASSIGNED_ROW_ID } from '../scheduleRows';
import { getShiftKey, hasConflict, isDraft, type ScheduleWeek, type Shift } from '../scheduleWeek';
import type { SheetActions, SheetState } from '../useBuilderSheets';
import type { CellActions } from '../useCellActions';
import type { ViewSettings } from '../useViewSettings';
import { PublishSheet } from './PublishSheet';
import { ReassignShiftSheet } from './ReassignShiftSheet';
import { ShiftActionsSheet } from './ShiftActionsSheet';
import { ShiftFormSheet } from './ShiftFormSheet';
import { ShiftListSheet } from './ShiftListSheet';

interface Props {
  state: SheetState;
  sheets: SheetActions;
  cellActions: CellActions;
  editor: ScheduleEditor;
  venueId: string;
  week: string;
  schedule: ScheduleWeek;
  settings: ViewSettings;
  onDeleteDraft: (draft: Shift) => void;
}

export function BuilderSheets({
  state,
  sheets,
  cellActions,
  editor,
  venueId,
  week,
  schedule,
  settings,
  onDeleteDraft,
}: Props) {
  const t = useTranslation();
  const { formatDate } = useFormatter();
  const { openSheet, cell, form } = state;
  const selectedKey = state.shift && getShiftKey(state.shift);
  const selectedShift = schedule.items.find((shift) => getShiftKey(shift) === selectedKey) ?? state.shift;
  const conflictingShifts = schedule.items.filter(hasConflict);

  function addShiftToCell(rowId: string, date: string) {
    const employee = schedule.employees.find(({ id }) => id === rowId);
    cellActions.openNewShiftForm({ id: rowId, employee }, date);
  }

  return (
    <>
      <ShiftListSheet
        isOpen={openSheet === 'conflicts'}
        title={t('builder.conflicts.title')}
        header={conflictingShifts.length > 0 && <Banner message={t('builder.conflicts.message')} />}
        shifts={conflictingShifts}
        showsDates
        onPressShift={sheets.openDetails}
        onClose={sheets.closeSheet}
      />
      {cell && (
        <ShiftListSheet
          isOpen={openSheet === 'cell'}
          title={formatDate(cell.date, 'long')}
          shifts={schedule.items.filter(
            ({ userId = UNASSIGNED_ROW_ID, date }) => userId === cell.rowId && date === cell.date,
          )}
          footer={
            <Button
              variant="tinted"
              icon="add"
              label={t('builder.shift.addAnother')}
              onPress={() => addShiftToCell(cell.rowId, cell.date)}
            />
          }
          onPressShift={sheets.openDetails}
          onClose={sheets.closeSheet}
        />
      )}
      {selectedShift && (
        <ShiftActionsSheet
          isOpen={openSheet === 'details'}
          shift={selectedShift}
          sheets={sheets}
          onDeleteDraft={() => onDeleteDraft(selectedShift)}
          onAddAnother={() => addShiftToCell(selectedShift.userId ?? UNASSIGNED_ROW_ID, selectedShift.date)}
        />
      )}
      <ReassignShiftSheet
        shiftId={openSheet === 'reassign' ? selectedShift?.id : undefined}
        onReassigned={editor.recordUpdate}
        onClose={sheets.closeSheet}
      />
      {form && (
        <ShiftFormSheet
          key={form.key}
          isOpen={openSheet === 'form'}
          request={form}
          editor={editor}
          venueId={venueId}
          week={week}
          schedule={schedule}
          settings={settings}
          onClose={sheets.closeSheet}
        />
      )}
      <PublishSheet
        isOpen={openSheet === 'publish'}
        week={week}
        drafts={schedule.items.filter(isDraft)}
        editor={editor}
        onBlocked={sheets.openConflicts}
        onClose={sheets.closeSheet}
      />
    </>
  );
}
