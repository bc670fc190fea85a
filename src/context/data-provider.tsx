import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { queryKeys } from '@/api/query-keys';
import { AuthController, hasOpenSession, type Session } from '@/context/auth-controller';
import { useServices } from '@/context/services';
import { createQueryClient } from '@/context/session-queries';

const AuthContext = createContext<AuthController | null>(null);

export function useAuthController(): AuthController {
  const controller = use(AuthContext);
  if (!controller) throw new Error('useAuthController must be called inside DataProvider');
  return controller;
}

/** For signed-in screens. After sign-out it goes on selecting from the session that ended. */
export function useSessionSelector<Value>(selectValue: (session: Session) => Value): Value {
  return useStore(useAuthController().store, ({ session }) => {
    if (!session) throw new Error('useSessionSelector must not be called before sign-in');
    return selectValue(session);
  });
}

/** Keeps `GET /me` active, so that a change of role or name arrives like any other change. */
function AccountRefresher() {
  const controller = useAuthController();
  const { api } = useSessionSelector((session) => session.engine);
  useQuery({
    queryKey: queryKeys.account,
    queryFn: async ({ signal }) => {
      const { user, organisation } = await api.getAccount();
      if (user && organisation && !signal.aborted) controller.updateAccount({ user, organisation });
      return null;
    },
    notifyOnChangeProps: [],
  });
  return null;
}

/** Provides the session, its sync engine and its query client. Needs `ServicesProvider`. */
export function DataProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [controller] = useState(() => new AuthController(services));
  const [signedOutClient] = useState(createQueryClient);
  const sessionClient = useStore(controller.store, (state) => state.session?.queries.client);
  const isSessionOpen = useStore(controller.store, (state) => hasOpenSession(state.status));

  // Chained, so that an effect that runs again never has two engines on one queue.
  const lifecycle = useRef(Promise.resolve());
  useEffect(() => {
    lifecycle.current = lifecycle.current.then(() => controller.restoreSession());
    return () => {
      lifecycle.current = lifecycle.current.then(() => controller.stopSession());
    };
  }, [controller]);

  return (
    <AuthContext value={controller}>
      <QueryClientProvider client={sessionClient ?? signedOutClient}>
        {isSessionOpen && <AccountRefresher />}
        {children}
      </QueryClientProvider>
    </AuthContext>
  );
}
