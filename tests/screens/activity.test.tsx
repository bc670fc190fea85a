import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
  type TestApp,
} from '../support/render-app';

let app: TestApp;

beforeEach(async () => {
  app = createTestApp();
  const { database } = app;
  const admin = database.addUser({ display_name: 'Dana Reyes', role: 'admin' });
  const owen = database.addUser({ email: 'owen@example.com', active: false });
  database.addEvent(
    database.addTool({ name: 'Jigsaw', asset_tag: 'S-01', status: 'retired' }),
    owen,
    {
      type: 'tool_edited',
      occurred_at: new Date('2024-07-12T23:30').toISOString(),
    },
  );
  database.addEvent(database.addTool({ name: 'Impact Drill', asset_tag: 'D-01' }), admin, {
    type: 'tool_created',
  });
  await app.renderApp(admin, '/admin/activity');
});

async function selectFilter(pillName: RegExp, optionName: string) {
  await pressButton(pillName);
  await pressButton(optionName);
  await advanceTime(100);
}

async function pickDay(label: string, time: string) {
  await pressButton(label);
  await fillField(label, time);
}

it('groups the events by day', () => {
  expect(screen.getByRole('heading', { name: 'Jul 12, 2024' })).toBeOnTheScreen();
});

it.each([
  ['a retired tool', /^Tool filter/, 'Jigsaw'],
  ['a deactivated user', /^Person filter/, 'owen@example.com'],
])('filters by %s', async (_subject, pillName, optionName) => {
  await selectFilter(pillName, optionName);

  expect(screen.getByText('Jigsaw · S-01')).toBeOnTheScreen();
  expect(screen.queryByText('Impact Drill · D-01')).toBeNull();
});

it('filters by a preset range', async () => {
  await selectFilter(/^Date filter/, 'Last 7 days');

  expect(screen.getByText('Impact Drill · D-01')).toBeOnTheScreen();
  expect(screen.queryByText('Jigsaw · S-01')).toBeNull();
});

it('sends local midnights that include the last day', async () => {
  await pressButton(/^Date filter/);
  await pickDay('First day', '2024-07-10T09:00');
  await pickDay('Last day', '2024-07-12T09:00');

  await pressButton('Apply');

  expect(app.fakeApi.listRequests('GET /events').at(-1)?.query).toMatchObject({
    from: new Date('2024-07-10T00:00').toISOString(),
    to: new Date('2024-07-13T00:00').toISOString(),
  });
});

it('moves the first day along with an earlier last day', async () => {
  await pressButton(/^Date filter/);
  await pickDay('Last day', '2024-07-12T09:00');

  await pressButton('Apply');

  expect(screen.getByRole('button', { name: 'Date filter: Jul 12, 2024' })).toBeOnTheScreen();
});

it('clears one filter from its sheet', async () => {
  await selectFilter(/^Tool filter/, 'Jigsaw');

  await selectFilter(/^Tool filter/, 'Any tool');

  expect(screen.getByText('Impact Drill · D-01')).toBeOnTheScreen();
});

it('offers to clear filters that match nothing', async () => {
  await selectFilter(/^Tool filter/, 'Jigsaw');
  await selectFilter(/^Date filter/, 'Last 7 days');

  await pressButton('Clear filters');

  expect(await screen.findByText('Impact Drill · D-01')).toBeOnTheScreen();
  expect(screen.getByText('Jigsaw · S-01')).toBeOnTheScreen();
});
