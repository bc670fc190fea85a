import { screen } from '@testing-library/react-native';

import type { CurrentUser } from '@/api/generated';

import { Refusal } from '../../dev/fake-api/refusal';
import { checkOutOnServer } from '../support/field-steps';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
  pressControl,
  type TestApp,
} from '../support/render-app';

const CHECK_IN_ROUTE = 'POST /users/{user_id}/check-in-and-deactivate';

let app: TestApp;
let admin: CurrentUser;
let luis: CurrentUser;

beforeEach(() => {
  app = createTestApp();
  admin = app.database.addUser({ display_name: 'Dana Reyes', role: 'admin' });
  luis = app.database.addUser({ display_name: 'Luis Ortega', email: 'foreman@example.com' });
});

function checkOutToLuis(name: string) {
  return checkOutOnServer(app, app.database.addTool({ name }), luis);
}

describe('the list', () => {
  it("shows a user's email, role and state", async () => {
    luis.active = false;

    await app.renderApp(admin, '/admin/users');

    expect(screen.getByRole('button', { name: 'Luis Ortega' })).toHaveTextContent(
      /foreman@example.comEmployeeDeactivated/,
    );
  });

  it.each(['ortega', 'FOREMAN@'])('finds a user by "%s"', async (query) => {
    await app.renderApp(admin, '/admin/users');

    await fillField('Search by name or email', query);

    expect(screen.getByText('Luis Ortega')).toBeOnTheScreen();
    expect(screen.queryByText('Dana Reyes (you)')).toBeNull();
  });

  it('narrows to pending invites', async () => {
    app.database.addInvite(admin, { email: 'sam@example.com' });
    await app.renderApp(admin, '/admin/users');

    await pressControl('radio', 'Invited 1');

    expect(screen.getByText('sam@example.com')).toBeOnTheScreen();
    expect(screen.queryByText('Luis Ortega')).toBeNull();
  });

  it('loads on a retry after a server error', async () => {
    const restoreRoute = app.fakeApi.overrideRoute(
      'GET /users',
      new Refusal(500, 'internal_error', ''),
    );
    await app.renderApp(admin, '/admin/users');
    restoreRoute();

    await pressButton('Try again');

    expect(await screen.findByText('Luis Ortega')).toBeOnTheScreen();
  });

  it("opens a user's page without a connection", async () => {
    checkOutToLuis('Jigsaw');
    await app.renderApp(admin, '/admin/users');
    await app.setOnline(false);

    await pressButton('Luis Ortega');

    expect(await screen.findByText('Holds 1 tool')).toBeOnTheScreen();
  });

  it('shows a new role after going back to it', async () => {
    await app.renderApp(admin, '/admin/users');
    await pressButton('Luis Ortega');
    await pressButton('Make admin');
    await pressButton('Change role');

    await pressButton('Back');
    await advanceTime(2000);

    expect(screen.getByRole('button', { name: 'Luis Ortega' })).toHaveTextContent(/Admin/);
  });
});

describe('deactivation', () => {
  const openUserPage = () => app.renderApp(admin, `/admin/users/${luis.id}`);

  it('happens after confirmation', async () => {
    await openUserPage();

    await pressButton('Deactivate Luis Ortega');
    await pressButton('Deactivate user');

    expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
    expect(luis.active).toBe(false);
  });

  it('can be undone', async () => {
    luis.active = false;
    await openUserPage();

    await pressButton('Reactivate');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
    expect(luis.active).toBe(true);
  });

  it('is refused for the last admin', async () => {
    await app.renderApp(admin, `/admin/users/${admin.id}`);

    await pressButton('Deactivate Dana Reyes');
    await pressButton('Deactivate user');

    expect(await screen.findByText(/You are the last administrator/)).toBeOnTheScreen();
  });

  it('lists a held tool that the phone had not pulled yet', async () => {
    await openUserPage();
    await pressButton('Deactivate Luis Ortega');
    checkOutToLuis('Jigsaw');

    await pressButton('Deactivate user');

    expect(await screen.findByRole('checkbox', { name: 'Jigsaw' })).not.toBeChecked();
    expect(screen.getByRole('heading', { name: 'User holds 1 tool' })).toBeOnTheScreen();
  });

  it('reports only the ticked tools as returned', async () => {
    const saw = checkOutToLuis('Jigsaw');
    checkOutToLuis('Laser Level');
    app.fakeApi.overrideRoute(CHECK_IN_ROUTE, { status: 200, body: { ...luis, active: false } });
    await openUserPage();
    await pressButton('Deactivate Luis Ortega');
    await pressControl('checkbox', 'Jigsaw');

    await pressButton('Check in and deactivate');

    expect(app.fakeApi.listRequests(CHECK_IN_ROUTE)).toMatchObject([
      { body: { returned_tool_ids: [saw.id] } },
    ]);
  });

  it('keeps the ticks when the check-in fails', async () => {
    checkOutToLuis('Jigsaw');
    app.fakeApi.overrideRoute(CHECK_IN_ROUTE, 'network_error');
    await openUserPage();
    await pressButton('Deactivate Luis Ortega');
    await pressControl('checkbox', 'Jigsaw');

    await pressButton('Check in and deactivate');

    expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Jigsaw' })).toBeChecked();
  });
});
