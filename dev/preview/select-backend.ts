import type { Backend } from './backend';
import { createServerBackend } from './server-backend';

export function selectBackend(hostname: string): Backend {
  return createServerBackend(
    `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 8000}`,
  );
}
