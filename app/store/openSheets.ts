import { create } from 'zustand';

/** The ids of the visible sheets, from the lowest to the topmost. */
export const useOpenSheets = create(() => ({ sheetIds: [] as string[] }));

/** Records `sheetId` as the topmost sheet until the returned function is called. */
export function registerOpenSheet(sheetId: string) {
  useOpenSheets.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () =>
    useOpenSheets.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
}
