import { useSyncEngine, useSyncState } from '@/hooks/use-sync-engine';
import {
  createPendingEvents,
  createPendingTickets,
  type EventRow,
  type TicketRow,
} from '@/lib/pending-rows';

/** The events that the waiting actions will append, newest first. */
export function usePendingEvents(): EventRow[] {
  const { getPhotoUri } = useSyncEngine().queue.photos;
  const actions = useSyncState((state) => state.waitingActions);
  return createPendingEvents(actions, getPhotoUri);
}

/** The tickets that the waiting actions will open, newest first. See `prependPendingRows`. */
export function usePendingTickets(): TicketRow[] {
  const { getPhotoUri } = useSyncEngine().queue.photos;
  const actions = useSyncState((state) => state.waitingActions);
  return createPendingTickets(actions, getPhotoUri);
}
