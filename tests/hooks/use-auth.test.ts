import { act } from '@testing-library/react-native';

import type { CurrentUser } from '@/api/generated';
import {
  useAuthState,
  useRequestCode,
  useSignOut,
  useUpdateProfile,
  useVerifyCode,
} from '@/hooks/use-auth';
import { useQueueCounts } from '@/hooks/use-queue';
import { useSession } from '@/hooks/use-session';
import { useSubmitAction } from '@/hooks/use-submit-action';

import { advanceTime } from '../support/render-app';
import { buildCheckIn, buildCheckOut } from '../sync/scenario';

import { createHookScenario } from './render-data-hook';

async function renderAuth() {
  const scenario = await createHookScenario();
  const { fakeApi, drill, setOnline } = scenario;
  const { result, unmount } = await scenario.renderDataHook(() => ({
    ...useAuthState(),
    ...useSession(),
    ...useQueueCounts(),
    ...useSubmitAction(),
    requestCode: useRequestCode().mutateAsync,
    verifyCode: useVerifyCode().mutateAsync,
    updateProfile: useUpdateProfile().mutateAsync,
    signOut: useSignOut().mutateAsync,
  }));

  return {
    ...scenario,
    result,
    unmount,

    async signIn({ email }: CurrentUser) {
      await act(() => result.current.requestCode({ email }));
      await act(() => result.current.verifyCode({ email, code: fakeApi.getSignInCode(email)! }));
      await advanceTime(100);
    },

    async signOut() {
      await act(() => result.current.signOut());
      await advanceTime(5000);
    },

    async queueLoanOffline() {
      await setOnline(false);
      await act(() => result.current.submitAction(buildCheckOut(drill)));
      await act(() => result.current.submitAction(buildCheckIn(drill)));
    },
  };
}

describe('the session', () => {
  it('opens offline with the latest saved name', async () => {
    const { result, unmount, renderDataHook, setOnline } = await renderAuth();
    await act(() => result.current.updateProfile({ display_name: 'Maya Chen-Diaz' }));
    unmount();
    await setOnline(false);

    const restarted = await renderDataHook(useSession);

    expect(restarted.result.current.user.display_name).toBe('Maya Chen-Diaz');
  });

  it('follows a change of role', async () => {
    const { fakeApi, maya, result } = await renderAuth();

    maya.role = 'employee';
    fakeApi.announceChange();
    await advanceTime(100);

    expect(result.current.isAdmin).toBe(false);
  });

  it('is not opened by a token that outlived a reinstall', async () => {
    const { services, renderDataHook } = await createHookScenario();
    services.storage.values.clear();

    const { result } = await renderDataHook(useAuthState);

    expect(result.current.status).toBe('signed_out');
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    const { database, signOut } = await renderAuth();

    await signOut();

    expect(database.emailsByToken.size).toBe(0);
  });

  it('keeps the session readable for screens that are still mounted', async () => {
    const { result, signOut } = await renderAuth();

    await signOut();

    expect(result.current).toMatchObject({
      status: 'signed_out',
      signOutReason: null,
      isAdmin: true,
    });
  });

  it('leaves only the unsent actions and their photos on the phone', async () => {
    const { services, queueLoanOffline, signOut } = await renderAuth();
    await queueLoanOffline();

    await signOut();

    expect([...services.storage.values.keys()]).toEqual(
      Array(2).fill(expect.stringContaining('/queue/')),
    );
    expect(services.photoStore.paths.size).toBe(1);
    expect(await services.tokenStore.getToken()).toBeNull();
    expect(services.clearImageCache).toHaveBeenCalled();
  });

  it('stores nothing from a reply that arrives afterwards', async () => {
    const { fakeApi, database, services, signOut } = await renderAuth();
    fakeApi.switches.isSlow = true;
    database.addTool();
    fakeApi.announceChange();
    await advanceTime(100);

    await signOut();

    expect(services.storage.values.size).toBe(0);
  });
});

describe('a user switch with a full queue', () => {
  it("neither shows nor sends the first user's actions", async () => {
    const { database, luis, result, queueLoanOffline, setOnline, signIn, signOut } =
      await renderAuth();
    await queueLoanOffline();
    await signOut();
    await setOnline(true);

    await signIn(luis);
    await advanceTime(120_000);

    expect(result.current).toMatchObject({ user: { id: luis.id }, unsentCount: 0 });
    expect(database.events).toEqual([]);
  });

  it('sends them, as the first user, when that user signs in again', async () => {
    const { database, luis, maya, queueLoanOffline, setOnline, signIn, signOut } =
      await renderAuth();
    await queueLoanOffline();
    await signOut();
    await setOnline(true);
    await signIn(luis);
    await signOut();

    await signIn(maya);

    expect(database.events).toMatchObject([
      { type: 'check_out', user_id: maya.id },
      { type: 'check_in', user_id: maya.id, photo_keys: [expect.any(String)] },
    ]);
  });
});

describe('a session that the server ends', () => {
  it('signs out on a 401, says why, and deletes the caches', async () => {
    const { fakeApi, database, services, result } = await renderAuth();
    database.emailsByToken.clear();

    fakeApi.announceChange();
    await advanceTime(5000);

    expect(result.current.status).toBe('signed_out');
    expect(result.current.signOutReason).toBe('Your session has ended. Sign in again.');
    expect(services.storage.values.size).toBe(0);
  });

  it('signs a deactivated user out, and says why', async () => {
    const { fakeApi, maya, result } = await renderAuth();
    maya.active = false;

    fakeApi.announceChange();
    await advanceTime(100);

    expect(result.current.signOutReason).toContain('deactivated');
  });

  it('keeps the queue for the next sign-in', async () => {
    const { database, maya, queueLoanOffline, setOnline, signIn } = await renderAuth();
    await queueLoanOffline();
    database.emailsByToken.clear();
    await setOnline(true);
    await advanceTime(100);

    await signIn(maya);

    expect(database.events).toHaveLength(2);
  });
});
