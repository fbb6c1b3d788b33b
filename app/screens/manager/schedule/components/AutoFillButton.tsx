import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '../../../../components/Button';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useHasLargeText } from '../../../../hooks/useScreenLayout';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { ScheduleEditor } from '../scheduleEditor';
import type { Shift } from '../scheduleWeek';
import { AutoFillResultSheet } from './AutoFillResultSheet';

interface Props {
  editor: ScheduleEditor;
  drafts: Shift[];
  onAddUnassigned: () => void;
  onAssign: (draft: Shift) => void;
  onUndo: () => void;
}

/** Assigns the unassigned drafts and lists those that stay unassigned. Without any, it explains how to add some. */
export function AutoFillButton({ editor, drafts, onAddUnassigned, onAssign, onUndo }: Props) {
  const t = useTranslation();
  const toast = useToast();
  const hasLargeText = useHasLargeText();
  const [openSheet, setOpenSheet] = useState<'introduction' | 'result' | null>(null);
  const autoFill = useMutation({
    mutationFn: editor.autoFillWeek,
    onSuccess: ({ assigned, unfilled }) => {
      if (unfilled.length > 0) setOpenSheet('result');
      else toast.showSuccess(t('availability.autoFill.assigned', { count: assigned.length }));
    },
    onError: toast.showError,
  });
  const hasUnassignedDrafts = drafts.some((draft) => !draft.userId);

  function closeSheetAndRun(action: () => void) {
    setOpenSheet(null);
    action();
  }

  function assignDraft(shiftId: string) {
    const draft = drafts.find(({ id }) => id === shiftId);
    if (draft) onAssign(draft);
  }

  return (
    <>
      <Button
        compact
        variant="tinted"
        icon={hasLargeText ? 'sparkles-outline' : undefined}
        isIconOnly={hasLargeText}
        label={t('availability.autoFill.action')}
        isLoading={autoFill.isPending}
        onPress={() => (hasUnassignedDrafts ? autoFill.mutate() : setOpenSheet('introduction'))}
        className={hasLargeText ? '' : 'shrink grow'}
      />
      <Sheet
        isOpen={openSheet === 'introduction'}
        title={t('availability.autoFill.action')}
        onClose={() => setOpenSheet(null)}
      >
        <Text color="muted">{t('availability.autoFill.introduction')}</Text>
        <Button
          icon="add"
          label={t('builder.menu.addUnassigned')}
          onPress={() => closeSheetAndRun(onAddUnassigned)}
        />
      </Sheet>
      {autoFill.data && (
        <AutoFillResultSheet
          isOpen={openSheet === 'result'}
          result={autoFill.data}
          onPressShift={(shiftId) => closeSheetAndRun(() => assignDraft(shiftId))}
          onUndo={() => closeSheetAndRun(onUndo)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
