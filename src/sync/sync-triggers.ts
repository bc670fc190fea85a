import type { Unsubscribe } from '@/device/subscription';

import type { SyncServices } from './sync-store';

interface TriggerHandlers {
  /** On start, foreground and each new network link. */
  onResume: () => void;
  /** When the server announces a change, and on a timer in case the socket is down. */
  onPossibleChange: () => void;
  onDisconnect: () => void;
}

const POLL_INTERVAL_MS = 60_000;

/** Watches the network, and while the app is in the foreground, the socket and the poll timer. */
export function subscribeToTriggers(
  { api, foreground, network }: SyncServices,
  token: string,
  { onResume, onPossibleChange, onDisconnect }: TriggerHandlers,
): Unsubscribe {
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let unsubscribeFromChanges: Unsubscribe | undefined;

  function stopLiveUpdates(): void {
    clearInterval(pollTimer);
    unsubscribeFromChanges?.();
    unsubscribeFromChanges = undefined;
  }

  function handleForeground(isForeground: boolean): void {
    stopLiveUpdates();
    if (!isForeground) return;
    pollTimer = setInterval(onPossibleChange, POLL_INTERVAL_MS);
    unsubscribeFromChanges = api.subscribeToChanges({
      baseUrl: api.baseUrl,
      token,
      onChange: onPossibleChange,
    });
    onResume();
  }

  handleForeground(foreground.isForeground());
  const unsubscribeFromForeground = foreground.subscribe(handleForeground);
  const unsubscribeFromNetwork = network.subscribe((isConnected) =>
    isConnected ? onResume() : onDisconnect(),
  );

  return () => {
    unsubscribeFromForeground();
    unsubscribeFromNetwork();
    stopLiveUpdates();
  };
}
