import type { Unsubscribe } from '@/device/subscription';
import { throttleCalls } from '@/lib/throttle';
import type { SyncServices } from '@/sync/sync-store';

interface TriggerHandlers {
  /** On start, foreground and each new network link. */
  onResume: () => void;
  /** When the server announces a change, and on a timer in case the socket is down. */
  onPossibleChange: () => void;
  onDisconnect: () => void;
}

const POLL_INTERVAL_MS = 60_000;

// Every phone receives every change, so the load grows with the square of the phone count.
const MIN_CHANGE_INTERVAL_MS = 1000;
const MAX_CHANGE_INTERVAL_MS = 10_000;

/** Watches the network, and while the app is in the foreground, the socket and the poll timer. */
export function subscribeToTriggers(
  { api, foreground, network }: SyncServices,
  token: string,
  { onResume, onPossibleChange, onDisconnect }: TriggerHandlers,
): Unsubscribe {
  const throttle = throttleCalls(onPossibleChange, MIN_CHANGE_INTERVAL_MS, MAX_CHANGE_INTERVAL_MS);
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let unsubscribeFromChanges: Unsubscribe | undefined;

  function stopLiveUpdates(): void {
    throttle.cancel();
    clearInterval(pollTimer);
    unsubscribeFromChanges?.();
    unsubscribeFromChanges = undefined;
  }

  function handleForeground(isForeground: boolean): void {
    stopLiveUpdates();
    if (!isForeground) return;
    pollTimer = setInterval(throttle.request, POLL_INTERVAL_MS);
    unsubscribeFromChanges = api.subscribeToChanges({
      baseUrl: api.baseUrl,
      token,
      onChange: throttle.request,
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
