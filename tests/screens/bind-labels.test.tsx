import { screen } from '@testing-library/react-native';

import type { Tool } from '@/api/generated';

import { deliverServerChanges, scanLabel } from '../support/field-steps';
import { advanceTime, createTestApp, pressButton, type TestApp } from '../support/render-app';

const ROUTE = 'PATCH /tools/{tool_id}';

let app: TestApp;
let drill: Tool;
let ladder: Tool;

beforeEach(async () => {
  app = createTestApp();
  const admin = app.database.addUser({ role: 'admin' });
  app.database.addTool({ name: 'Circular Saw', qr_value: 'TAKEN' });
  drill = app.database.addTool({ name: 'Impact Drill', asset_tag: 'D-01', qr_value: null });
  ladder = app.database.addTool({ name: 'Step Ladder', asset_tag: 'L-06', qr_value: null });
  await app.renderApp(admin, '/admin/bind-labels');
});

function getQrValue(tool: Tool) {
  return app.database.tools.get(tool.id)?.qr_value;
}

it('binds each scan to the next unlabelled tool', async () => {
  await scanLabel(app, 'A');
  await scanLabel(app, 'B');

  expect([drill, ladder].map(getQrValue)).toEqual(['A', 'B']);
  expect(screen.getByText('Every tool has a label')).toBeOnTheScreen();
});

it('ignores the last label when it comes back into view', async () => {
  await scanLabel(app, 'A');
  await advanceTime(10_000);

  await scanLabel(app, 'A');

  expect(app.fakeApi.listRequests(ROUTE)).toHaveLength(1);
});

it('returns to a skipped tool at the end', async () => {
  await pressButton('Skip');
  await scanLabel(app, 'A');

  await pressButton('Go back to skipped');
  await scanLabel(app, 'B');

  expect([drill, ladder].map(getQrValue)).toEqual(['B', 'A']);
});

it('binds the tool that was chosen out of order', async () => {
  await pressButton('Other tool');
  await pressButton('Step Ladder');

  await scanLabel(app, 'A');

  expect([drill, ladder].map(getQrValue)).toEqual([null, 'A']);
});

it('removes the last label and shows its tool again on Undo', async () => {
  await scanLabel(app, 'A');

  await pressButton('Undo');

  expect(await screen.findByText('Impact Drill')).toBeOnTheScreen();
  expect(getQrValue(drill)).toBeNull();
});

it("stays on the tool when the user declines to move another tool's label", async () => {
  await scanLabel(app, 'TAKEN');

  await pressButton('Cancel');

  expect(screen.getByText('Impact Drill')).toBeOnTheScreen();
  expect(getQrValue(drill)).toBeNull();
});

it('does not report a save while it asks whether to move a label', async () => {
  await scanLabel(app, 'TAKEN');

  expect(await screen.findByText('Label already in use')).toBeOnTheScreen();
  expect(screen.queryByText('Saving…', { includeHiddenElements: true })).toBeNull();
});

it('keeps the tool on screen when another admin adds one that sorts first', async () => {
  app.database.addTool({ name: 'Angle Grinder', qr_value: null });
  await deliverServerChanges(app);

  await scanLabel(app, 'A');

  expect(getQrValue(drill)).toBe('A');
});

it('saves a failed scan on Try again', async () => {
  await app.setOnline(false);
  await scanLabel(app, 'A');
  await app.setOnline(true);

  await pressButton('Try again');

  expect(await screen.findByText('D-01 is labelled')).toBeOnTheScreen();
});
