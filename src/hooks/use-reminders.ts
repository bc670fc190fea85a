import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Tool } from '@/api/generated';
import type { AuthState } from '@/context/auth-controller';
import { useAuthController } from '@/context/data-provider';
import { useServices } from '@/context/services';
import { coalesceCalls } from '@/lib/coalesce';
import { searchTools } from '@/lib/tool-search';
import { reconcileReminders } from '@/sync/reconcile-reminders';

function listReminderTools({ status, session }: AuthState): Tool[] {
  if (status !== 'signed_in' || !session?.account.user.reminders_enabled) return [];
  const { toolEntries } = session.engine.store.getState();
  return searchTools(toolEntries, { holderId: session.account.user.id }, Date.now());
}

/**
 * Keeps the phone's reminders in sync with the tools that the user holds. Call it once, above the
 * signed-in routes: it must see a sign-out, and unmounting must cancel nothing.
 */
export function useReminderSync(): void {
  const services = useServices();
  const { store } = useAuthController();
  const { status, session } = useStore(store);
  const [syncReminders] = useState(() =>
    coalesceCalls(() =>
      reconcileReminders(services, listReminderTools(store.getState())).catch((error: unknown) =>
        console.warn('Could not update the scheduled reminders', error),
      ),
    ),
  );

  useEffect(() => {
    if (status === 'loading') return;
    void syncReminders();
    const unsubscribeFromTools = session?.engine.store.subscribe((state, previousState) => {
      if (state.toolEntries !== previousState.toolEntries) void syncReminders();
    });
    // Settings may have granted the permission, and delivered reminders make room for later ones.
    const unsubscribeFromForeground = services.foreground.subscribe((isForeground) => {
      if (isForeground) void syncReminders();
    });
    return () => {
      unsubscribeFromTools?.();
      unsubscribeFromForeground();
    };
  }, [services, session, status, syncReminders]);
}

/** Calls `onTap` for each tapped reminder, including the one that launched the app. */
export function useReminderTaps(onTap: (tool: Pick<Tool, 'id'>) => void): void {
  const { reminders } = useServices();
  useEffect(() => reminders.subscribeToTaps((id) => onTap({ id })), [onTap, reminders]);
}
