import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import type { CurrentUser } from '@/api/generated';

import {
  createTestApp,
  fillField,
  pressButton,
  pressControl,
  type TestApp,
} from '../support/render-app';

let app: TestApp;
let admin: CurrentUser;

beforeEach(() => {
  app = createTestApp();
  admin = app.database.addUser({ role: 'admin' });
});

describe('an organisation that is set up', () => {
  beforeEach(() => {
    const yesterday = dayjs().subtract(1, 'day').toISOString();
    const luis = app.database.addUser();
    app.database.addTool({ name: 'Impact Drill', qr_value: 'LABEL-1' });
    app.database.addTool({ name: 'Laser Level', missing_since: yesterday });
    app.database.addTool({
      name: 'Clamp Meter',
      status: 'checked_out',
      holder_id: luis.id,
      due_at: yesterday,
    });
    app.fakeApi.applyAction({
      kind: 'report_problem',
      toolId: app.database.addTool({ name: 'Angle Grinder' }).id,
      user: luis,
      payload: { title: 'Guard will not lock', description: '', severity: 'high' },
    });
  });

  it('counts neither missing nor retired tools as available', async () => {
    app.database.addTool({ status: 'retired' });

    await app.renderApp(admin, '/admin');

    expect(screen.getByRole('button', { name: '1 available' })).toBeOnTheScreen();
    expect(screen.getByText('of 4 tools available')).toBeOnTheScreen();
  });

  it.each([
    ['Overdue: 1', 'Clamp Meter'],
    ['Missing: 1', 'Laser Level'],
    ['1 to repair', 'Angle Grinder'],
    ['Open tickets: 1', 'Guard will not lock'],
  ])('opens the matching list from "%s"', async (buttonName, expectedText) => {
    await app.renderApp(admin, '/admin');

    await pressButton(buttonName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Impact Drill')).toBeNull();
  });

  it('opens a list without the search that was left in the Tools tab', async () => {
    await app.renderApp(admin, '/?filter=overdue');
    await fillField('Search by name or tag', 'drill');
    await pressControl('tab', 'Admin');

    await pressButton('Overdue: 1');

    expect(await screen.findByText('Clamp Meter')).toBeOnTheScreen();
  });

  it('counts active users and pending invites', async () => {
    app.database.addUser({ active: false });
    app.database.addInvite(admin, { email: 'sam@example.com' });

    await app.renderApp(admin, '/admin');

    expect(screen.getByText('2 active · 1 invited')).toBeOnTheScreen();
  });

  it('shows no first steps', async () => {
    await app.renderApp(admin, '/admin');

    expect(screen.getByText('2 active')).toBeOnTheScreen();
    expect(screen.queryByText('Get set up')).toBeNull();
  });

  it('shows neither counts nor first steps before the tools have loaded', async () => {
    app.fakeApi.switches.isOffline = true;

    await app.renderApp(admin, '/admin');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByText(/Get set up|Overdue/)).toBeNull();
  });
});

describe('a new organisation', () => {
  it('sees three first steps instead of counts', async () => {
    await app.renderApp(admin, '/admin');

    expect(screen.getAllByText(/^(Add your tools|Bind labels|Invite your team)$/)).toHaveLength(3);
    expect(screen.queryByText('Overdue')).toBeNull();
  });

  it('keeps the first steps hidden after a restart', async () => {
    await app.renderApp(admin, '/admin');
    await pressButton('Hide these steps');

    screen.unmount();
    await app.renderApp(admin, '/admin');

    expect(screen.getByText('1 active')).toBeOnTheScreen();
    expect(screen.queryByText('Get set up')).toBeNull();
  });

  it('is led to labels once it has a tool', async () => {
    app.database.addTool({ qr_value: null });

    await app.renderApp(admin, '/admin');

    expect(screen.getByText('1 of 3 steps done')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Print labels' })).toBeOnTheScreen();
  });
});
