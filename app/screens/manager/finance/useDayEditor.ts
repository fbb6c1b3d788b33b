import { useState } from 'react';

import { hasErrorCode } from '../../../api/errors';
import { useSaveFinanceDay } from '../../../hooks/useFinance';
import { useToast } from '../../../hooks/useToast';
import { useTranslation } from '../../../i18n/useTranslation';
import type { DayEdit, FinanceDay } from './financeDay';

export type DayEditor = ReturnType<typeof useDayEditor>;

/**
 * Saves edits to the version of a day that the user saw. After a conflict, `day` is the server's newer
 * version, and the next save applies the edit to that.
 */
export function useDayEditor(openedDay: FinanceDay, onSaved: () => void) {
  const t = useTranslation();
  const toast = useToast();
  const { mutateAsync: saveDay } = useSaveFinanceDay();
  const [newerDay, setNewerDay] = useState<FinanceDay>();
  const day = newerDay ?? openedDay;

  /** Throws for any failure except a conflict. */
  async function saveEdit(edit: DayEdit) {
    try {
      await saveDay({ id: day.id, version: day.version, ...edit(day) });
    } catch (error) {
      if (!hasErrorCode(error, 'stale_version')) throw error;
      setNewerDay(error.details as FinanceDay);
      return;
    }
    toast.showSuccess(t('finance.savedToast'));
    onSaved();
  }

  return { day, hasConflict: newerDay !== undefined, saveEdit };
}
