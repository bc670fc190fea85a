import { useEffect, useState } from 'react';

import { useServices } from '@/context/services';
import { getPreferenceKey } from '@/db/storage-keys';
import { useSession } from '@/hooks/use-session';

type PreferenceName = 'first-steps' | 'label-sheet' | 'scan-mode';

function logStorageError(error: unknown): null {
  console.warn('Could not access a stored preference', error);
  return null;
}

/** A choice of this user on this phone. The value is undefined while loading, and null if unset. */
export function usePreference(name: PreferenceName) {
  const { storage } = useServices();
  const key = getPreferenceKey(useSession().user.id, name);
  const [value, setValue] = useState<string | null>();

  useEffect(() => {
    void storage.getItem(key).catch(logStorageError).then(setValue);
  }, [storage, key]);

  function saveValue(newValue: string) {
    setValue(newValue);
    storage.setItem(key, newValue).catch(logStorageError);
  }

  return [value, saveValue] as const;
}
