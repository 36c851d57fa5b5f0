import { useEffect } from 'react';
import { create } from 'zustand';

const useSheetCount = create(() => 0);

/** Counts the calling sheet as shown for as long as it is mounted. */
export function useRegisterSheet(): void {
  useEffect(() => {
    useSheetCount.setState((count) => count + 1);
    return () => useSheetCount.setState((count) => count - 1);
  }, []);
}

/** For whatever must wait until no sheet covers the screen. */
export function useIsAnySheetShown(): boolean {
  return useSheetCount((count) => count > 0);
}
