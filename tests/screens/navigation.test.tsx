import { screen } from '@testing-library/react-native';

import * as toolHooks from '@/hooks/use-tools';

import { deliverServerChanges, pressRepeatedly } from '../support/field-steps';
import { createTestApp, pressButton, type TestApp } from '../support/render-app';

let app: TestApp;

beforeEach(() => {
  app = createTestApp();
});

function listTabLabels() {
  return screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
}

it('gives an employee five tabs', async () => {
  await app.renderApp(app.database.addUser());

  expect(listTabLabels()).toEqual(['Tools', 'Scan', 'My Tools', 'Tickets', 'More']);
});

it('adds the Admin tab for an admin', async () => {
  await app.renderApp(app.database.addUser({ role: 'admin' }));

  expect(listTabLabels()).toEqual(['Tools', 'Scan', 'My Tools', 'Tickets', 'Admin', 'More']);
});

it('leads an employee from a link to an admin screen to Tools', async () => {
  await app.renderApp(app.database.addUser(), '/admin/tools');

  expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
});

it('tells a demoted admin why the admin screen closed', async () => {
  const user = app.database.addUser({ role: 'admin' });
  await app.renderApp(user, '/admin/tools');

  user.role = 'employee';
  await deliverServerChanges(app);

  expect(await screen.findByText("You're now an employee")).toBeOnTheScreen();
});

it('leads from an unknown link to Tools', async () => {
  await app.renderApp(app.database.addUser(), '/no-such-route');

  await pressButton('Go to Tools');

  expect(await screen.findByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
});

it('opens one screen for a double tap', async () => {
  await app.renderApp(app.database.addUser({ role: 'admin' }));
  await pressRepeatedly('Add tool', 2);

  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
});

it('recovers from a render error on Reload', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const failingHook = jest.spyOn(toolHooks, 'useToolCounts').mockImplementation(() => {
    throw new Error('Simulated render error');
  });
  await app.renderApp(app.database.addUser());
  failingHook.mockRestore();
  consoleError.mockRestore();

  await pressButton('Reload');

  expect(await screen.findByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
});
