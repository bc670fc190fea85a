import { screen } from '@testing-library/react-native';

import type { CurrentUser, Tool } from '@/api/generated';

import { createBaseScenario } from '../support/base-scenario';
import {
  checkOutOnServer,
  failStorageWrites,
  pressRepeatedly,
  scanLabel,
} from '../support/field-steps';
import { buildOffer } from '../support/loan-scenario';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  type TestApp,
} from '../support/render-app';

let app: TestApp;
let admin: CurrentUser;
let employee: CurrentUser;
let drill: Tool;
let level: Tool;

beforeEach(() => {
  ({ app, admin, employee, drill } = createBaseScenario());
  level = app.database.addTool({ name: 'Laser Level', asset_tag: 'M-03', qr_value: 'level' });
});

async function scanBothTools(user = employee) {
  await app.renderApp(user, '/scan');
  await pressControl('radio', 'Several');
  await scanLabel(app, 'drill');
  await scanLabel(app, 'level');
}

it('remembers the mode across a restart', async () => {
  await app.renderApp(employee, '/scan');
  await pressControl('radio', 'Several');

  screen.unmount();
  await app.renderApp(employee, '/scan');

  expect(screen.getByRole('radio', { name: 'Several' })).toBeChecked();
});

it('checks each tool out once for five taps', async () => {
  await scanBothTools();

  await pressRepeatedly('Check out 2 tools as Good', 5);

  expect(app.fakeApi.listRequests('POST /tools/{tool_id}/check-out')).toHaveLength(2);
  expect(await screen.findByText('2 tools checked out')).toBeOnTheScreen();
  expect(screen.queryByText(/scanned/)).toBeNull();
});

it('signals a repeated scan and does not add the tool twice', async () => {
  await scanBothTools();
  await advanceTime(3000);

  await scanLabel(app, 'drill');

  expect(screen.getByRole('button', { name: 'Impact Drill' })).toHaveTextContent(/Already scanned/);
  expect(screen.getByText('2 scanned · 2 ready')).toBeOnTheScreen();
});

it('adds a tool by its typed tag', async () => {
  app.database.addTool({ asset_tag: 'H-22' });
  await scanBothTools();

  await pressButton('Type a tag');
  await fillField('Asset tag', 'H-22');
  await pressButton('Find tool');

  expect(screen.getByText('3 scanned · 3 ready')).toBeOnTheScreen();
});

it("sends each tool's own condition", async () => {
  await scanBothTools();

  await pressButton('Laser Level');
  await pressControl('radio', 'Usable with issue');
  await pressButton('Check out 2 tools');

  expect(app.database.getTool(drill.id).last_condition).toBe('good');
  expect(app.database.getTool(level.id).last_condition).toBe('issue');
});

it('leaves out a tool that is marked Not working', async () => {
  await scanBothTools();

  await pressButton('Laser Level');
  await pressControl('radio', 'Not working');
  await pressButton('Close');
  await pressButton('Check out 1 tool as Good');

  expect(app.database.events).toMatchObject([{ tool_id: drill.id }]);
});

it('says why a tool is blocked as soon as it is scanned', async () => {
  app.database.saveTool({ ...level, status: 'needs_repair' });

  await scanBothTools();

  expect(screen.getByText('This tool needs repair')).toBeOnTheScreen();
  expect(screen.getByText('2 scanned · 1 ready')).toBeOnTheScreen();
});

it("offers to mark a colleague's missing tool as found", async () => {
  const missingSince = new Date().toISOString();
  app.database.saveTool({ ...checkOutOnServer(app, level, admin), missing_since: missingSince });
  await scanBothTools();

  await pressButton('Missing · tap to mark as found');

  expect(app.getPathname()).toBe('/mark-found');
});

it('leads the recipient of an offered tool to the handover', async () => {
  app.database.saveTool({ ...checkOutOnServer(app, level, admin), ...buildOffer(employee) });
  await scanBothTools();

  await pressButton('Offered to you · tap to accept');

  expect(app.getPathname()).toBe('/accept-transfer');
});

it('accounts for a tool that someone else took after it was scanned', async () => {
  await scanBothTools();
  checkOutOnServer(app, level, admin);

  await pressButton('Check out 2 tools as Good');

  expect(screen.getByText('1 of 2 checked out')).toBeOnTheScreen();
  expect(screen.getByText('M-03 · Already checked out by Dana Reyes')).toBeOnTheScreen();
});

it('corrects a pending result that the server later refuses', async () => {
  app.database.saveTool({ ...level, status: 'retired' });
  await scanBothTools();
  await app.setOnline(false);
  await pressButton('Check out 1 tool as Good');
  expect(screen.getByText('D-01 · Pending sync')).toBeOnTheScreen();

  checkOutOnServer(app, drill, admin);
  await app.setOnline(true);

  expect(await screen.findByText('0 of 2 checked out')).toBeOnTheScreen();
});

it('keeps the scanned tools when the actions cannot be stored', async () => {
  await scanBothTools();
  failStorageWrites(app);

  await pressButton('Check out 2 tools as Good');
  expect(screen.getByText('0 of 2 checked out')).toBeOnTheScreen();
  await pressButton('Done');

  expect(screen.getByText('2 scanned · 2 ready')).toBeOnTheScreen();
});

describe("an admin's batch for someone else", () => {
  beforeEach(async () => {
    await scanBothTools(admin);
    await pressButton('For you, change person');
    await pressControl('radio', /Luis Ortega/);
  });

  it('is checked out to that person', async () => {
    await pressButton('Check out 2 tools as Good');

    expect(app.database.listHeldTools(employee.id)).toHaveLength(2);
  });

  it('keeps its holder for a retry', async () => {
    failStorageWrites(app);

    await pressButton('Check out 2 tools as Good');
    await pressButton('Done');

    expect(screen.getByText('For Luis Ortega')).toBeOnTheScreen();
  });

  it('does not pass its holder to the next batch', async () => {
    app.database.addTool({ qr_value: 'saw' });
    await pressButton('Check out 2 tools as Good');

    await scanLabel(app, 'saw');

    expect(await screen.findByText('For you')).toBeOnTheScreen();
  });
});

it('does not offer a tool for check-out that was just returned from the batch', async () => {
  checkOutOnServer(app, level, employee);
  await scanBothTools();

  await pressButton('Return 1');
  await pressButton('Take photo');
  await pressButton('Save check-in');
  await pressButton('Done');

  expect(screen.getByText('1 scanned · 1 ready')).toBeOnTheScreen();
});
