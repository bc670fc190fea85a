import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import type { CurrentUser, Tool } from '@/api/generated';
import * as toolHooks from '@/hooks/use-tools';

import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
  pressControl,
  type TestApp,
} from '../support/render-app';

let app: TestApp;
let employee: CurrentUser;

beforeEach(() => {
  app = createTestApp();
  employee = app.database.addUser({ display_name: 'Luis Ortega' });
});

function addHeldTool(fields: Partial<Tool>) {
  return app.database.addTool({
    status: 'checked_out',
    holder_id: employee.id,
    holder_name: employee.display_name,
    checked_out_at: dayjs().subtract(5, 'day').toISOString(),
    ...fields,
  });
}

it('shows the tag, holder and status of a checked-out tool', async () => {
  addHeldTool({ name: 'Impact Drill', asset_tag: 'D-01' });

  await app.renderApp(employee);

  expect(screen.getByRole('button', { name: 'Impact Drill' })).toHaveTextContent(
    /D-01 · Luis OrtegaChecked out/,
  );
});

it('says how long a tool is overdue', async () => {
  addHeldTool({ due_at: dayjs().subtract(50, 'hour').toISOString() });

  await app.renderApp(employee);

  expect(screen.getByText('2 days overdue')).toBeOnTheScreen();
});

it('narrows the list to the tools that match the search', async () => {
  app.database.addTool({ name: 'Étagère' });
  app.database.addTool({ name: 'Impact Drill' });
  await app.renderApp(employee);

  await fillField('Search by name or tag', 'etagere');

  expect(screen.getByText('Étagère')).toBeOnTheScreen();
  expect(screen.queryByText('Impact Drill')).toBeNull();
});

it('narrows the list to the selected status', async () => {
  app.database.addTool({ name: 'Angle Grinder', status: 'needs_repair' });
  app.database.addTool({ name: 'Impact Drill' });
  await app.renderApp(employee);

  await pressControl('radio', 'Needs repair 1');

  expect(screen.getByText('Angle Grinder')).toBeOnTheScreen();
  expect(screen.queryByText('Impact Drill')).toBeNull();
});

it('leaves retired tools out of the default list', async () => {
  app.database.addTool({ name: 'Old Drill', status: 'retired' });

  await app.renderApp(employee);

  expect(screen.getByRole('radio', { name: 'Retired 1' })).toBeOnTheScreen();
  expect(screen.queryByText('Old Drill')).toBeNull();
});

it('says when no tool matches the search', async () => {
  app.database.addTool({ name: 'Impact Drill' });
  await app.renderApp(employee);

  await fillField('Search by name or tag', 'ladder');

  expect(screen.getByText('No matching tools')).toBeOnTheScreen();
});

it('leads from a search under All to the retired tool that matches', async () => {
  app.database.addTool({ name: 'Old Drill', asset_tag: 'D-09', status: 'retired' });
  await app.renderApp(employee);
  await fillField('Search by name or tag', 'd-09');

  await pressButton('Show 1 retired tool');

  expect(screen.getByText('Old Drill')).toBeOnTheScreen();
});

it('leads to a match that the selected status excludes', async () => {
  addHeldTool({ name: 'Impact Drill' });
  await app.renderApp(employee, '/?filter=available');
  await fillField('Search by name or tag', 'drill');

  await pressButton('Show 1 other tool');

  expect(screen.getByText('Impact Drill')).toBeOnTheScreen();
});

it('says what an empty filter means', async () => {
  app.database.addTool();

  await app.renderApp(employee, '/?filter=overdue');

  expect(screen.getByRole('heading', { name: 'Nothing is overdue' })).toBeOnTheScreen();
});

it('keeps the search of a list that Admin home opened across a change of tab', async () => {
  app.database.addTool();
  await app.renderApp(employee, '/?filter=available&openedAt=1');
  await fillField('Search by name or tag', 'drill');

  await pressControl('tab', 'More');
  await pressControl('tab', 'Tools');

  expect(screen.getByLabelText('Search by name or tag')).toHaveDisplayValue('drill');
});

it('opens Tool detail from a row', async () => {
  const drill = app.database.addTool({ name: 'Impact Drill' });
  await app.renderApp(employee);

  await pressButton('Impact Drill');

  expect(app.getPathname()).toBe(`/tools/${drill.id}`);
});

it.each([
  ['admin', 'No tools yet — add one'],
  ['employee', 'No tools yet'],
] as const)('shows an %s the empty state "%s"', async (role, expectedTitle) => {
  await app.renderApp(app.database.addUser({ role }));

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('leads an admin from the empty state to the import', async () => {
  await app.renderApp(app.database.addUser({ role: 'admin' }));

  await pressButton('Import a spreadsheet');

  expect(app.getPathname()).toBe('/admin/import');
});

it('loads the tools on Try again after the first load failed', async () => {
  app.database.addTool({ name: 'Impact Drill' });
  app.fakeApi.switches.isOffline = true;
  await app.renderApp(employee);
  app.fakeApi.switches.isOffline = false;

  await pressButton('Try again');

  expect(await screen.findByText('Impact Drill')).toBeOnTheScreen();
});

it('gives the age of the data while offline', async () => {
  await app.renderApp(employee);

  await app.setOnline(false);
  await advanceTime(150 * 60_000);

  expect(screen.getByText('Offline · last synced 2 hours ago')).toBeOnTheScreen();
});

it('re-renders only the row of a tool that changed', async () => {
  const [, drill] = ['Clamp', 'Drill', 'Saw'].map((name) => app.database.addTool({ name }));
  await app.renderApp(employee);
  // Each row's status calls this hook on every render, which React Compiler cannot skip.
  const rowHook = jest.spyOn(toolHooks, 'useIsToolPending');

  app.database.saveTool({ ...drill!, status: 'needs_repair' });
  app.fakeApi.announceChange();
  await screen.findByRole('radio', { name: 'Needs repair 1' });

  expect(rowHook.mock.calls).toEqual([[drill!.id]]);
});
