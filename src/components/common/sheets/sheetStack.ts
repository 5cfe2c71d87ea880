import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The ids of the open sheets, from bottom to top. */
const useSheetIds = create<readonly string[]>(() => []);

export function useHasOpenSheet(): boolean {
  return useSheetIds(sheetIds => sheetIds.length > 0);
}

/** Registers a sheet while `isOpen`, and returns whether it is the top one. */
export function useIsTopSheet(isOpen: boolean): boolean {
  const sheetId = useId();
  useEffect(() => {
    if (!isOpen) {
      return;
    }
    useSheetIds.setState(sheetIds => [...sheetIds, sheetId], true);
    return () =>
      useSheetIds.setState(
        sheetIds => sheetIds.filter(otherId => otherId !== sheetId),
        true,
      );
  }, [isOpen, sheetId]);
  return useSheetIds(sheetIds => sheetIds[sheetIds.length - 1] === sheetId);
}
