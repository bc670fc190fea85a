import { createStore } from 'zustand/vanilla';

import { createApi } from '@/api/api';
import { getErrorMessage } from '@/api/errors';
import type { Account, CreateOrganisationRequest, VerifyCodeRequest } from '@/api/generated';
import { SessionQueries } from '@/context/session-queries';
import { createQueryPersister } from '@/db/query-persister';
import {
  clearSession,
  loadSession,
  saveAccount,
  saveSession,
  type StoredSession,
} from '@/db/session-repository';
import type { ForegroundMonitor } from '@/device/foreground-monitor';
import type { Services } from '@/device/services';
import { SyncEngine } from '@/sync/sync-engine';

export type AuthStatus =
  'loading' | 'signed_out' | 'needs_organisation' | 'needs_name' | 'signed_in';

export interface Session {
  token: string;
  account: Account;
  engine: SyncEngine;
  queries: SessionQueries;
}

export interface AuthState {
  status: AuthStatus;
  /** Why the session ended, if the user did not end it. */
  signOutReason: string | null;
  /** The address that signed in last. */
  email: string | null;
  /** Stays, stopped, after sign-out, so that signed-in screens can render until they unmount. */
  session: Session | null;
}

const STORAGE_ERROR_MESSAGE = "Couldn't read the data saved on this phone. Sign in again.";

function getStatus({ user }: Account): AuthStatus {
  return user.needs_display_name ? 'needs_name' : 'signed_in';
}

function waitForForeground(foreground: ForegroundMonitor): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = foreground.subscribe((isForeground) => {
      if (!isForeground) return;
      unsubscribe();
      resolve();
    });
  });
}

export function hasOpenSession(status: AuthStatus): boolean {
  return status === 'signed_in' || status === 'needs_name';
}

/** Signs users in and out, and owns the sync engine and query cache of the current one. */
export class AuthController {
  readonly store = createStore<AuthState>(() => ({
    status: 'loading',
    signOutReason: null,
    email: null,
    session: null,
  }));

  /** Of an address that has yet to create its organisation. It is not stored. */
  private pendingToken = '';
  /** The next sign-in waits for the previous session's data to be deleted. */
  private cleanup: Promise<unknown> = Promise.resolve();

  constructor(private readonly services: Services) {}

  /** Opens the stored session, if any, without a request. */
  async restoreSession(): Promise<void> {
    try {
      const storedSession = await loadSession(this.services);
      if (storedSession) await this.openSession(storedSession);
      else this.store.setState({ status: 'signed_out' });
    } catch (error) {
      // iOS can launch the app before the first unlock, when the keychain cannot be read.
      if (!this.services.foreground.isForeground()) {
        await waitForForeground(this.services.foreground);
        return this.restoreSession();
      }
      console.warn('Could not restore the stored session', error);
      this.store.setState({ status: 'signed_out', signOutReason: STORAGE_ERROR_MESSAGE });
    }
  }

  async verifyCode(request: VerifyCodeRequest): Promise<void> {
    const { token, user, organisation } = await createApi(this.services).verifyCode(request);
    if (user && organisation) return this.signIn({ token, user, organisation });
    this.pendingToken = token;
    this.store.setState({
      status: 'needs_organisation',
      email: request.email,
      signOutReason: null,
    });
  }

  async createOrganisation(request: CreateOrganisationRequest): Promise<void> {
    const token = this.pendingToken;
    const api = createApi(this.services, { token });
    // An earlier attempt may have been committed with its reply lost.
    const { user, organisation } = await api.getAccount();
    const account =
      user && organisation ? { user, organisation } : await api.createOrganisation(request);
    await this.signIn({ token, ...account });
  }

  /** Ignores a late reply for a user who has signed out. */
  updateAccount(account: Account): void {
    const { status, session } = this.store.getState();
    if (!hasOpenSession(status) || session?.account.user.id !== account.user.id) return;
    if (JSON.stringify(account) === JSON.stringify(session.account)) return;
    this.store.setState({ status: getStatus(account), session: { ...session, account } });
    saveAccount(this.services, account).catch((error: unknown) => {
      console.warn(`Could not store the account of user ${account.user.id}`, error);
    });
  }

  /** Works offline; the server then keeps the token until it expires. */
  async signOut(): Promise<void> {
    const { status, session } = this.store.getState();
    const token = hasOpenSession(status) ? session?.token : this.pendingToken;
    void Promise.allSettled([createApi(this.services, { token }).logOut()]);
    await this.endSession(null);
  }

  /** Stops all requests and timers, and leaves the stored session as it is. */
  async stopSession(): Promise<void> {
    const { session } = this.store.getState();
    session?.queries.stop();
    await session?.engine.stop();
  }

  private async signIn(storedSession: StoredSession): Promise<void> {
    await this.cleanup;
    await saveSession(this.services, storedSession);
    await this.openSession(storedSession);
  }

  private async openSession({ token, ...account }: StoredSession): Promise<void> {
    const { id: userId, email } = account.user;
    const queries = new SessionQueries(createQueryPersister(this.services.storage, userId));
    const engine = new SyncEngine({
      services: this.services,
      userId,
      token,
      onSynced: (hasChanged) => void queries.refreshQueries(hasChanged),
      onSessionEnd: (error) => void this.endSession(getErrorMessage(error)),
    });
    await Promise.all([engine.load(), queries.load()]);
    const session = { token, account, engine, queries };
    this.store.setState({ status: getStatus(account), signOutReason: null, email, session });
    engine.start();
  }

  private async endSession(signOutReason: string | null): Promise<void> {
    this.store.setState({ status: 'signed_out', signOutReason });
    this.cleanup = this.deleteSessionData();
    await this.cleanup;
  }

  /** Keeps the user's queued actions and their photos. */
  private async deleteSessionData(): Promise<void> {
    const { session } = this.store.getState();
    await this.stopSession();
    await Promise.all([
      clearSession(this.services),
      session?.queries.deleteStoredQueries(),
      this.services.clearImageCache(),
    ]).catch((error: unknown) => console.warn('Could not delete the session data', error));
  }
}
