import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The start of the current minute in epoch milliseconds. Re-renders the caller when it changes. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
