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

/** For a sheet that opens by itself, and must not do so over another. */
export function useIsAnySheetShown(): boolean {
  return useSheetCount((count) => count > 0);
}
