import { screen } from '@testing-library/react-native';

import type { CurrentUser, TicketStatus, Tool } from '@/api/generated';

import { Refusal } from '../../dev/fake-api/refusal';
import { createBaseScenario } from '../support/base-scenario';
import { reportProblemOnServer } from '../support/field-steps';
import { storeQueuedAction } from '../support/queued-actions';
import { advanceTime, pressButton, pressControl, type TestApp } from '../support/render-app';

let app: TestApp;
let admin: CurrentUser;
let employee: CurrentUser;
let drill: Tool;

beforeEach(() => {
  ({ app, admin, employee, drill } = createBaseScenario());
});

function addTicket(user: CurrentUser, title: string, status: TicketStatus = 'open') {
  reportProblemOnServer(app, drill, user, { title }).status = status;
}

async function startOfflineWithQueuedReport() {
  const payload = { title: 'Damaged cord', description: '', severity: 'low' } as const;
  await storeQueuedAction(app, { kind: 'report_problem', tool: drill, user: employee, payload });
  await app.setOnline(false);
  await app.renderApp(employee, '/tickets');
}

it("shows an admin each open ticket's tool, severity and reporter", async () => {
  addTicket(employee, 'Damaged cord');

  await app.renderApp(admin, '/tickets');

  expect(screen.getByRole('button', { name: 'Damaged cord' })).toHaveTextContent(
    /Impact Drill · D-01.*HighLuis Ortega · just now/,
  );
  expect(screen.getByText('1 tool waiting on repairs')).toBeOnTheScreen();
});

it('leads an admin to a tool that needs repair and has no ticket', async () => {
  app.database.addTool({ name: 'Band Saw', status: 'needs_repair' });
  await app.renderApp(admin, '/tickets');

  await pressButton('Tools that need repair');

  expect(await screen.findByText('Band Saw')).toBeOnTheScreen();
  expect(screen.queryByText('Impact Drill')).toBeNull();
});

it('filters by status, with a count for each', async () => {
  addTicket(employee, 'Damaged cord');
  addTicket(employee, 'Chuck slips', 'in_progress');
  await app.renderApp(admin, '/tickets');

  await pressControl('radio', 'In progress 1');

  expect(await screen.findByText('Chuck slips')).toBeOnTheScreen();
  expect(screen.queryByText('Damaged cord')).not.toBeOnTheScreen();
});

it.each([
  ['resolved', 'Resolved 0'],
  ['unknown', 'Open 0'],
])('selects the filter for status=%s', async (status, expectedName) => {
  await app.renderApp(admin, `/tickets?status=${status}`);

  expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
});

it('shows an employee their own tickets in every status', async () => {
  addTicket(employee, 'Chuck slips', 'resolved');
  addTicket(admin, 'Damaged cord');

  await app.renderApp(employee, '/tickets');

  expect(screen.getByRole('button', { name: 'Chuck slips' })).toHaveTextContent(/Resolved/);
  expect(screen.queryByText('Damaged cord')).not.toBeOnTheScreen();
});

it('leads an employee with no tickets to the tools', async () => {
  await app.renderApp(employee, '/tickets');

  await pressButton('Find a tool');

  expect(app.getPathname()).toBe('/');
});

it('loads the tickets on Try again after a server error', async () => {
  addTicket(employee, 'Damaged cord');
  const refusal = new Refusal(500, 'internal_error', '');
  const restoreRoute = app.fakeApi.overrideRoute('GET /tickets', refusal);
  await app.renderApp(admin, '/tickets');
  restoreRoute();

  await pressButton('Try again');

  expect(await screen.findByText('Damaged cord')).toBeOnTheScreen();
});

it('shows a queued report as Pending sync, even with no cached list', async () => {
  await startOfflineWithQueuedReport();

  expect(screen.getByRole('button', { name: 'Damaged cord' })).toHaveTextContent(/Pending sync/);
});

it('opens the offline queue from a queued report', async () => {
  await startOfflineWithQueuedReport();

  await pressButton('Damaged cord');

  expect(app.getPathname()).toBe('/queue');
});

it("replaces a queued report with the server's ticket after reconnecting", async () => {
  await startOfflineWithQueuedReport();

  await app.setOnline(true);
  await advanceTime(100);

  expect(screen.getByRole('button', { name: 'Damaged cord' })).toHaveTextContent(/Open/);
  expect(screen.getByRole('radio', { name: 'All 1' })).toBeOnTheScreen();
});

it('opens a listed ticket offline, without its timeline', async () => {
  addTicket(employee, 'Damaged cord');
  await app.renderApp(admin, '/tickets');
  await app.setOnline(false);

  await pressButton('Damaged cord');

  expect(screen.getByRole('heading', { name: 'Damaged cord' })).toBeOnTheScreen();
  expect(await screen.findByText(/to load the timeline/)).toBeOnTheScreen();
});
