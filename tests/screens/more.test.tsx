import { act, fireEvent, screen } from '@testing-library/react-native';

import type { CurrentUser } from '@/api/generated';

import { storeQueuedAction } from '../support/queued-actions';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
  pressControl,
  type TestApp,
} from '../support/render-app';

let app: TestApp;
let user: CurrentUser;

beforeEach(() => {
  app = createTestApp();
  user = app.database.addUser({ display_name: 'Luis Ortega' });
});

describe('profile', () => {
  it('saves a new name', async () => {
    await app.renderApp(user, '/more');

    await pressButton('Edit your name');
    await fillField('Your name', ' Luis O. ');
    await pressButton('Save');

    expect(await screen.findByText('Luis O.')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/more');
  });

  it('refuses a blank name', async () => {
    await app.renderApp(user, '/edit-name');

    await fillField('Your name', ' ');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter your name/);
  });
});

describe('notifications', () => {
  async function turnSwitchOff(name: string) {
    fireEvent(screen.getByRole('switch', { name }), 'valueChange', false);
    await advanceTime(100);
  }

  it.each([
    ['Due-back reminders', { reminders_enabled: false, mail_enabled: true }],
    ['Email updates', { reminders_enabled: true, mail_enabled: false }],
  ])('turns off %s', async (name, expectedFields) => {
    await app.renderApp(user, '/more');

    await turnSwitchOff(name);

    expect(app.database.getUser(user.id)).toMatchObject(expectedFields);
    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  });

  it('toggles a switch by a tap on its row', async () => {
    await app.renderApp(user, '/more');

    fireEvent.press(screen.getByText('Email updates'));
    await advanceTime(100);

    expect(screen.getByRole('switch', { name: 'Email updates' })).not.toBeChecked();
  });

  it('restores a switch that cannot be saved', async () => {
    await app.renderApp(user, '/more');
    await app.setOnline(false);

    await turnSwitchOff('Email updates');

    expect(screen.getByText("Couldn't save the setting")).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Email updates' })).toBeChecked();
  });

  it('requests a permission that can still be requested', async () => {
    app.services.reminders.getPermission = async () => 'denied';
    await app.renderApp(user, '/more');

    await pressButton('Allow notifications');

    expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen();
  });

  it('opens Settings for a blocked permission', async () => {
    app.services.reminders.getPermission = async () => 'blocked';
    await app.renderApp(user, '/more');

    await pressButton('Allow in Settings');

    expect(app.services.openSettings).toHaveBeenCalled();
  });

  it('clears the warning on return from Settings', async () => {
    app.services.reminders.getPermission = async () => 'blocked';
    await app.renderApp(user, '/more');
    app.services.reminders.getPermission = async () => 'granted';

    await act(async () => app.services.foreground.emit(true));

    expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen();
  });
});

describe('organisation', () => {
  async function renderAsAdmin() {
    user.role = 'admin';
    app.fakeApi.overrideRoute('PATCH /orgs/current', ({ body }) => ({
      status: 200,
      body: { user, organisation: Object.assign(app.database.getOrganisation(), body) },
    }));
    await app.renderApp(user, '/more');
  }

  it('is hidden from employees', async () => {
    await app.renderApp(user, '/more');

    expect(screen.queryByRole('button', { name: 'Time zone' })).not.toBeOnTheScreen();
  });

  it('is renamed by an admin', async () => {
    await renderAsAdmin();

    await pressButton('Organisation name');
    await fillField('Organisation name', 'Southside Electric');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Southside Electric' })).toBeOnTheScreen();
  });

  it('takes a time zone that is found by city', async () => {
    await renderAsAdmin();

    await pressButton('Time zone');
    await fillField('Search by city or country', 'wellington');
    await pressControl('radio', 'Wellington');

    expect(app.database.getOrganisation().time_zone).toBe('Pacific/Auckland');
    expect(await screen.findByText('New Zealand Time · New Zealand')).toBeOnTheScreen();
  });
});

describe('with unsent work', () => {
  beforeEach(async () => {
    const tool = app.database.addTool();
    await storeQueuedAction(app, { kind: 'check_out', payload: { condition: 'good' }, user, tool });
    await app.setOnline(false);
    await app.renderApp(user, '/more');
  });

  it('counts the waiting actions', () => {
    expect(screen.getByText('1 waiting to send')).toBeOnTheScreen();
  });

  it('warns before signing out', async () => {
    await pressButton('Sign out');

    expect(screen.getByText("1 action hasn't been sent")).toBeOnTheScreen();
  });

  it.each([
    ['Stay signed in', '/more'],
    ['Sign out anyway', '/sign-in'],
  ])('answers "%s" with %s', async (answer, expectedPathname) => {
    await pressButton('Sign out');

    await pressButton(answer);

    expect(app.getPathname()).toBe(expectedPathname);
  });
});
