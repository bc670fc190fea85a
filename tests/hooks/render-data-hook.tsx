import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { DataProvider } from '@/context/data-provider';
import { ServicesProvider } from '@/context/services';
import { saveSession } from '@/db/session-repository';
import { useAuthState } from '@/hooks/use-auth';

import { advanceTime, createTestApp } from '../support/render-app';

function LoadingGate({ children }: { children: ReactNode }) {
  return useAuthState().status === 'loading' ? null : children;
}

/** Stores the session of Maya, an admin, in a company with one available drill. */
export async function createHookScenario() {
  const app = createTestApp();
  const maya = app.database.addUser({ display_name: 'Maya Chen', role: 'admin' });
  const luis = app.database.addUser({ display_name: 'Luis Ortega' });
  const drill = app.database.addTool({ name: 'Impact Drill' });
  await saveSession(app.services, app.database.addSession(maya));

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesProvider services={app.services}>
        <DataProvider>
          <LoadingGate>{children}</LoadingGate>
        </DataProvider>
      </ServicesProvider>
    );
  }

  /** Starts the data layer on the scenario's storage; unmount and call again to restart it. */
  async function renderDataHook<Result>(useHook: () => Result) {
    const view = renderHook(useHook, { wrapper: Providers });
    await advanceTime(0);
    await advanceTime(100);
    return view;
  }

  return { ...app, maya, luis, drill, Providers, renderDataHook };
}
