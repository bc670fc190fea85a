import type { Backend } from './backend';
import { createFakeBackend } from './fake-backend';
import { createServerBackend } from './server-backend';

export function selectBackend(hostname: string): Backend {
  if (process.env.EXPO_PUBLIC_DEV_BACKEND === 'fake') return createFakeBackend();
  return createServerBackend(
    `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 8000}`,
  );
}
