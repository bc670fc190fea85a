import { registerRootComponent } from 'expo';

import { saveSession, type StoredSession } from '@/db/session-repository';
import type { PermissionState } from '@/device/permission';
import { Root } from '@/root';

import { createServerBackend } from '../server-backend';

import { createBrowserServices } from './browser-services';

interface TestOptions {
  serverUrl: string;
  session: StoredSession | null;
  notificationPermission?: PermissionState;
}

declare global {
  interface Window {
    /** Set by Playwright before the bundle runs. */
    testOptions?: TestOptions;
  }
}

/** Starts the app without the dev panel. `session` is stored on the first start only. */
export async function startTestApp(options: TestOptions): Promise<void> {
  const { serverUrl, session, notificationPermission } = options;
  const services = createBrowserServices(createServerBackend(serverUrl).connection);
  if (notificationPermission) services.reminders.getPermission = async () => notificationPermission;
  if (session && !sessionStorage.getItem('hasStarted')) await saveSession(services, session);
  sessionStorage.setItem('hasStarted', 'true');
  registerRootComponent(() => <Root services={services} />);
}
