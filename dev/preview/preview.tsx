import { type ReactElement, useEffect, useState } from 'react';

import { saveSession, type StoredSession } from '@/db/session-repository';
import type { Services } from '@/device/services';
import { Root } from '@/root';

import type { Backend } from './backend';
import { DevPanel } from './panel/dev-panel';

interface PreviewProps {
  backend: Backend;
  services: Services;
}

/** The app with the dev panel over it. */
export function Preview({ backend, services }: PreviewProps): ReactElement {
  // Root reads the stored session when it mounts, and so is unmounted while that is replaced.
  const [nextSession, setNextSession] = useState<StoredSession | null>(null);

  useEffect(() => {
    if (nextSession) void saveSession(services, nextSession).then(() => setNextSession(null));
  }, [nextSession, services]);

  return (
    <>
      {!nextSession && <Root services={services} />}
      <DevPanel backend={backend} services={services} onSignIn={setNextSession} />
    </>
  );
}
