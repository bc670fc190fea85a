import { act, screen } from '@testing-library/react-native';

import { createTestApp, pressButton, pressControl, type TestApp } from '../support/render-app';
import type { TestCamera } from '../support/test-camera';

let app: TestApp;
let camera: TestCamera;

beforeEach(() => {
  app = createTestApp();
  camera = app.services.camera;
});

function openScan() {
  return app.renderApp(app.database.addUser(), '/scan');
}

function setForeground(isForeground: boolean) {
  return act(async () => app.services.foreground.emit(isForeground));
}

it.each(['undetermined', 'denied'] as const)(
  'starts once a permission that was %s is granted',
  async (permission) => {
    camera.permission = permission;
    await openScan();
    expect(camera.previews.size).toBe(0);

    await pressButton('Allow camera');

    expect(camera.previews.size).toBe(1);
  },
);

it.each(['denied', 'blocked'] as const)(
  'leads to Settings while the permission is %s',
  async (permission) => {
    camera.permission = permission;
    await openScan();

    await pressButton('Open Settings');

    expect(app.services.openSettings).toHaveBeenCalledTimes(1);
  },
);

it('starts when the user returns from granting the permission in Settings', async () => {
  camera.permission = 'blocked';
  await openScan();

  await setForeground(false);
  camera.permission = 'granted';
  await setForeground(true);

  expect(camera.previews.size).toBe(1);
});

it('is released in the background', async () => {
  await openScan();

  await setForeground(false);

  expect(camera.previews.size).toBe(0);
});

it('is released on another tab', async () => {
  await openScan();

  await pressControl('tab', 'Tools');

  expect(camera.previews.size).toBe(0);
});

it('can be restarted after it fails to start', async () => {
  await openScan();
  await act(async () => [...camera.previews][0]?.onError?.('Camera in use'));
  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();

  await pressButton('Try again');

  expect(camera.previews.size).toBe(1);
});

it('turns the torch on', async () => {
  await openScan();

  await pressControl('switch', 'Torch');

  expect([...camera.previews]).toMatchObject([{ isTorchOn: true }]);
});
