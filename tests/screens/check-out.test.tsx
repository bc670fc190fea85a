import { screen } from '@testing-library/react-native';

import type { CurrentUser, Tool } from '@/api/generated';

import { createBaseScenario } from '../support/base-scenario';
import {
  checkOutOnServer,
  deliverServerChanges,
  failStorageWrites,
  pressRepeatedly,
} from '../support/field-steps';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  type TestApp,
} from '../support/render-app';

const CHECK_OUT_ROUTE = 'POST /tools/{tool_id}/check-out';

let app: TestApp;
let admin: CurrentUser;
let employee: CurrentUser;
let drill: Tool;

beforeEach(() => {
  ({ app, admin, employee, drill } = createBaseScenario());
});

async function openSheet(user = employee) {
  await app.renderApp(user, `/tools/${drill.id}`);
  await pressButton('Check out');
}

async function confirmAsGood() {
  await pressControl('radio', 'Good');
  await pressButton('Confirm check-out');
}

it('records the condition and the note', async () => {
  await openSheet();

  await pressControl('radio', 'Usable with issue');
  await fillField('Note (optional)', ' Chuck sticks ');
  await pressButton('Confirm check-out');

  expect(app.database.events).toMatchObject([
    { type: 'check_out', holder_id: employee.id, condition: 'issue', note: 'Chuck sticks' },
  ]);
});

it('reports success with the due time', async () => {
  await openSheet();

  await confirmAsGood();

  expect(await screen.findByText('Impact Drill checked out')).toBeOnTheScreen();
  expect(screen.getByText(/^Due back \w+day, /)).toBeOnTheScreen();
});

it('requires a condition', async () => {
  await openSheet();

  await pressButton('Confirm check-out');

  expect(screen.getByText("Choose the tool's condition")).toBeOnTheScreen();
  expect(app.database.events).toEqual([]);
});

it('gives one event and closes one route for five taps on Confirm', async () => {
  await openSheet();
  await pressControl('radio', 'Good');

  await pressRepeatedly('Confirm check-out', 5);

  expect(app.fakeApi.listRequests(CHECK_OUT_ROUTE)).toHaveLength(1);
  expect(app.database.events).toHaveLength(1);
  expect(app.getPathname()).toBe(`/tools/${drill.id}`);
});

it('shows no success when the action cannot be stored', async () => {
  await openSheet();
  failStorageWrites(app);

  await confirmAsGood();

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save this on your phone/);
  expect(screen.queryByText('Impact Drill checked out')).toBeNull();
  expect(app.database.events).toEqual([]);
});

it('closes with "Pending sync" at once when offline', async () => {
  await openSheet();
  await app.setOnline(false);

  await confirmAsGood();

  expect(app.getPathname()).toBe(`/tools/${drill.id}`);
  expect(await screen.findByText('Saved · Pending sync')).toBeOnTheScreen();
});

it('does not mistake its own pending check-out for a refusal', async () => {
  await openSheet();
  app.fakeApi.switches.isSlow = true;

  await confirmAsGood();
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Confirm check-out', busy: true })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows a lost race in place', async () => {
  await openSheet();
  checkOutOnServer(app, drill, admin);

  await confirmAsGood();

  expect(screen.getByRole('alert')).toHaveTextContent(/Already checked out by Dana Reyes/);
});

it('reports a refusal that arrives after the sheet was closed', async () => {
  await openSheet();
  checkOutOnServer(app, drill, admin);
  app.fakeApi.overrideRoute(
    CHECK_OUT_ROUTE,
    (_, runRoute) => new Promise((resolve) => setTimeout(() => resolve(runRoute()), 1000)),
  );

  await confirmAsGood();
  await pressButton('Close');
  await advanceTime(1000);

  expect(await screen.findByText(/Already checked out by Dana Reyes/)).toBeOnTheScreen();
  expect(app.getPathname()).toBe(`/tools/${drill.id}`);
});

it('withdraws Confirm when someone else takes the tool', async () => {
  await openSheet();

  checkOutOnServer(app, drill, admin);
  await deliverServerChanges(app);

  expect(screen.getByRole('alert')).toHaveTextContent(/Already checked out by Dana Reyes/);
  expect(screen.queryByRole('button', { name: 'Confirm check-out' })).toBeNull();
});

it('turns Not working into a High report that keeps the note', async () => {
  await openSheet();
  await fillField('Note (optional)', 'Smells burnt');

  await pressControl('radio', 'Not working');
  expect(screen.queryByRole('button', { name: 'Confirm check-out' })).toBeNull();
  await pressButton('Report problem');
  await pressButton("Won't turn on");
  await pressButton('Send report');

  expect(app.database.tickets).toMatchObject([
    { title: "Won't turn on", severity: 'high', description: 'Smells burnt' },
  ]);
});

it('asks before discarding a typed note', async () => {
  await openSheet();
  await fillField('Note (optional)', 'Chuck sticks');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Chuck sticks')).toBeOnTheScreen();
});

it('lets an admin check out to someone else', async () => {
  await openSheet(admin);

  await pressButton('For you, change person');
  await pressControl('radio', /Luis Ortega/);
  await confirmAsGood();

  expect(app.database.events).toMatchObject([{ user_id: admin.id, holder_id: employee.id }]);
});

it('offers an employee no choice of holder', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: /change person/ })).toBeNull();
});
