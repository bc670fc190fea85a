import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import type { CurrentUser } from '@/api/generated';
import { ServicesProvider } from '@/context/services';
import { saveSession } from '@/db/session-repository';

import { createFakeApi } from '../../dev/fake-api';

import { createTestServices } from './test-services';

export type TestApp = ReturnType<typeof createTestApp>;

/** Runs the fake timers and the promises that they start. */
export function advanceTime(milliseconds: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** The whole app on the fake API. Arrange `database` and `services`, then call `renderApp`. */
export function createTestApp() {
  const fakeApi = createFakeApi();
  const services = createTestServices(fakeApi);
  let view: ReturnType<typeof renderRouter>;

  return {
    fakeApi,
    database: fakeApi.database,
    services,
    getPathname: () => view.getPathname(),

    /** Starts the app at `path`, signed in as `user` or signed out. */
    async renderApp(user: CurrentUser | null, path = '/'): Promise<void> {
      if (user) await saveSession(services, fakeApi.database.addSession(user));
      view = renderRouter('src/app', {
        initialUrl: path,
        wrapper: ({ children }) => (
          <ServicesProvider services={services}>{children}</ServicesProvider>
        ),
      });
      // The first step restores the session, and the second answers the screen's queries.
      await advanceTime(0);
      await advanceTime(100);
    },

    async setOnline(isOnline: boolean): Promise<void> {
      fakeApi.switches.isOffline = !isOnline;
      await act(async () => services.network.emit(isOnline));
    },
  };
}

type Role = Parameters<typeof screen.findByRole>[0];

export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Replaces the text of the input that has `label`. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
