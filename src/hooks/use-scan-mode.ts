import { usePreference } from '@/hooks/use-preference';

export type ScanMode = 'single' | 'batch';

/** The Scan tab's mode, which is remembered across restarts. */
export function useScanMode(): [ScanMode, (mode: ScanMode) => void] {
  const [storedMode, saveMode] = usePreference('scan-mode');
  return [storedMode === 'batch' ? 'batch' : 'single', saveMode];
}
