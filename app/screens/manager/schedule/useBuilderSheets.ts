import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import type { Shift } from './scheduleWeek';
import type { ShiftFormValues } from './shiftForm';

export interface CellAddress {
  rowId: string;
  date: string;
}

export interface FormRequest {
  /** Without an employee, an empty `positionId` is replaced by the form's default. */
  initialValues: ShiftFormValues;
  /** The shift to edit. Without it the form adds shifts. */
  shift?: Shift;
}

export interface SheetState {
  openSheet?: 'cell' | 'conflicts' | 'details' | 'form' | 'publish' | 'reassign';
  // A sheet's subject is kept after it closes, so that its content stays during the animation.
  cell?: CellAddress;
  shift?: Shift;
  form?: FormRequest & { key: string };
}

export type SheetActions = ReturnType<typeof useBuilderSheets>[1];

/** Tracks which of the builder's sheets is open. The actions keep their identity, so memoized rows can use them. */
export function useBuilderSheets() {
  const [state, setState] = useState<SheetState>({});
  const actions = useMemo(() => {
    const updateState = (changes: SheetState) => setState((current) => ({ ...current, ...changes }));
    return {
      openCell: (cell: CellAddress) => updateState({ openSheet: 'cell', cell }),
      openConflicts: () => updateState({ openSheet: 'conflicts' }),
      openDetails: (shift: Shift) => updateState({ openSheet: 'details', shift }),
      openForm: (form: FormRequest) =>
        updateState({ openSheet: 'form', form: { ...form, key: randomUUID() } }),
      openPublish: () => updateState({ openSheet: 'publish' }),
      openReassign: (shift: Shift) => updateState({ openSheet: 'reassign', shift }),
      closeSheet: () => updateState({ openSheet: undefined }),
    };
  }, []);
  return [state, actions] as const;
}
