import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { useHasLargeText } from '../../../../hooks/useScreenLayout';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import { buildRows, UNASSIGNED_ROW_ID } from '../scheduleRows';
import { countConflicts, isDraft, listWeekDates, type ScheduleWeek, type Shift } from '../scheduleWeek';
import { describeCopyExceptions } from '../shiftText';
import { useBuilderSheets } from '../useBuilderSheets';
import { useCellActions } from '../useCellActions';
import { useScheduleEditor } from '../useScheduleEditor';
import type { ViewSettings } from '../useViewSettings';
import { AutoFillButton } from './AutoFillButton';
import { BuilderMenu, type MenuAction, type MenuState } from './BuilderMenu';
import { BuilderSheets } from './BuilderSheets';
import { BuilderToolbar } from './BuilderToolbar';
import { CopyReport } from './CopyReport';
import { DayHeader } from './DayHeader';
import { DayView } from './DayView';
import { TemplateBar } from './TemplateBar';
import { WeekGrid } from './WeekGrid';
import { WeekTotals } from './WeekTotals';

interface Props {
  venue: Schemas['Venue'];
  /** The Monday's date. */
  week: string;
  storedWeek: ScheduleWeek;
  settings: ViewSettings;
  menu: MenuState;
}

export function WeekBuilder({ venue, week, storedWeek, settings, menu }: Props) {
  const t = useTranslation();
  const toast = useToast();
  const hasLargeText = useHasLargeText();
  const { editor, schedule, canUndo } = useScheduleEditor(venue.id, week, storedWeek);
  const [sheetState, sheets] = useBuilderSheets();
  const cellActions = useCellActions(venue, editor, sheets, settings);
  const dates = useMemo(() => listWeekDates(week), [week]);
  const rows = useMemo(
    () => buildRows(schedule, dates, settings.positionFilterId),
    [schedule, dates, settings.positionFilterId],
  );
  const selectedDate = settings.dayIndex === undefined ? undefined : dates[settings.dayIndex];
  const drafts = schedule.items.filter(isDraft);
  const conflictCount = countConflicts(schedule.items);

  const copy = useMutation({
    mutationFn: editor.copyPreviousWeek,
    onSuccess: ({ shiftIds: { length: count } }) =>
      toast.showSuccess(count > 0 ? t('builder.copy.done', { count }) : t('builder.copy.nothing')),
    onError: toast.showError,
  });

  function deleteDrafts(shifts: Shift[]) {
    editor
      .deleteDrafts(shifts)
      .then((count) => toast.showSuccess(t('builder.deleted', { count })), toast.showError);
  }

  function undoLastChange() {
    copy.reset();
    editor.undoLastChange().then(() => toast.showSuccess(t('builder.undone')), toast.showError);
  }

  function addUnassignedShifts() {
    cellActions.openNewShiftForm({ id: UNASSIGNED_ROW_ID }, selectedDate);
  }

  const menuActions: MenuAction[] = [
    { label: t('builder.copy.action'), icon: 'copy-outline', onPress: copy.mutate },
    {
      label: t('builder.menu.addUnassigned'),
      icon: 'people-outline',
      onPress: addUnassignedShifts,
    },
  ];
  if (drafts.length > 0)
    menuActions.push({
      label: t('builder.menu.clearDrafts'),
      icon: 'trash-outline',
      onPress: () => deleteDrafts(drafts),
    });

  // Large text leaves little room for rows, so the totals, and in the day view the templates, scroll with them.
  const totals = (
    <WeekTotals
      totals={schedule.totals}
      conflictCount={conflictCount}
      onPressConflicts={sheets.openConflicts}
    />
  );
  const templateBar = (
    <TemplateBar
      settings={settings}
      onAddCustom={() => cellActions.openNewShiftForm(undefined, selectedDate)}
    />
  );
  const isTemplateBarPinned = !hasLargeText || !selectedDate;

  return (
    <View className="flex-1">
      {!hasLargeText && totals}
      <CopyReport message={copy.data && describeCopyExceptions(copy.data, t)} onDismiss={copy.reset} />
      <DayHeader dates={dates} settings={settings} />
      {selectedDate ? (
        <DayView
          date={selectedDate}
          rows={rows}
          cellActions={cellActions}
          templateBar={!isTemplateBarPinned && templateBar}
          footer={hasLargeText && totals}
          onPressShift={sheets.openDetails}
          onShowWeek={() => settings.setDayIndex(undefined)}
        />
      ) : (
        <WeekGrid rows={rows} cellActions={cellActions} footer={hasLargeText && totals} />
      )}
      <BuilderToolbar
        shiftCount={schedule.items.length}
        draftCount={drafts.length}
        isCopying={copy.isPending}
        templateBar={isTemplateBarPinned && templateBar}
        autoFillButton={
          <AutoFillButton
            editor={editor}
            drafts={drafts}
            onAddUnassigned={addUnassignedShifts}
            onAssign={sheets.openReassign}
            onUndo={undoLastChange}
          />
        }
        onUndo={canUndo ? undoLastChange : undefined}
        onCopy={schedule.previousWeekShiftCount > 0 ? copy.mutate : undefined}
        onPublish={conflictCount > 0 ? sheets.openConflicts : sheets.openPublish}
      />
      <BuilderMenu {...menu} week={week} actions={menuActions} />
      <BuilderSheets
        state={sheetState}
        sheets={sheets}
        cellActions={cellActions}
        editor={editor}
        venueId={venue.id}
        week={week}
        schedule={schedule}
        settings={settings}
        onDeleteDraft={(draft) => deleteDrafts([draft])}
      />
    </View>
  );
}
