import { io } from 'socket.io-client';

import type { ChangeSubscriptionOptions } from '@/device/api-connection';
import type { Unsubscribe } from '@/device/subscription';

// Spreads out the reconnections of all phones after a server restart.
const MAX_RECONNECTION_DELAY_MS = 20_000;

/** Calls `onChange` whenever the organisation's data may have changed. */
export function subscribeToChanges({
  baseUrl,
  token,
  onChange,
}: ChangeSubscriptionOptions): Unsubscribe {
  // socket.io would read a path in `baseUrl` as a namespace.
  const { origin, pathname } = new URL(`${baseUrl}/socket.io`);
  const socket = io(origin, {
    path: pathname,
    auth: { token },
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  socket.on('changed', onChange);
  // Changes made while the socket was down were never announced.
  socket.on('connect', onChange);
  // The server disconnects a deactivated user; the pull that follows ends the session.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') onChange();
  });
  return () => socket.disconnect();
}
