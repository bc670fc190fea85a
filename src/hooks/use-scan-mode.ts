import { useEffect, useState } from 'react';

import { useServices } from '@/context/services';
import { getPreferenceKey } from '@/db/storage-keys';

import { useSession } from './use-session';

export type ScanMode = 'single' | 'batch';

function logStorageError(error: unknown): void {
  console.warn('Could not access the stored scan mode', error);
}

/** The Scan tab's mode, which is remembered across restarts. */
export function useScanMode(): [ScanMode, (mode: ScanMode) => void] {
  const { storage } = useServices();
  const key = getPreferenceKey(useSession().user.id, 'scan-mode');
  const [mode, setMode] = useState<ScanMode>('single');

  useEffect(() => {
    storage.getItem(key).then((stored) => stored === 'batch' && setMode(stored), logStorageError);
  }, [storage, key]);

  function saveMode(newMode: ScanMode) {
    setMode(newMode);
    storage.setItem(key, newMode).catch(logStorageError);
  }

  return [mode, saveMode];
}
