import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { formatTime } from '@/lib/dates';

import { checkOutOnServer, pressRepeatedly } from '../support/field-steps';
import { createLoanScenario, type LoanScenario } from '../support/loan-scenario';
import { pressButton, pressControl } from '../support/render-app';

let app: LoanScenario;

beforeEach(() => {
  app = createLoanScenario();
});

it("lists only the user's tools, with the overdue one first", async () => {
  const saw = checkOutOnServer(app, app.database.addTool({ name: 'Saw' }), app.holder);
  app.database.saveTool({ ...saw, due_at: dayjs().subtract(50, 'hour').toISOString() });
  checkOutOnServer(app, app.database.addTool({ name: 'Ladder' }), app.colleague);

  await app.renderApp(app.holder, '/my-tools');

  const buttons = screen.getAllByRole('button', { name: /^Check in: / });
  expect(buttons).toHaveLength(2);
  expect(buttons[0]).toHaveAccessibleName('Check in: Saw');
  expect(screen.getByText('2 checked out · 1 overdue')).toBeOnTheScreen();
  expect(screen.getByText('2 days overdue')).toBeOnTheScreen();
});

it('shows when a tool is due back', async () => {
  const dueTime = dayjs().add(22, 'hour').toISOString();
  app.updateDrill({ due_at: dueTime });

  await app.renderApp(app.holder, '/my-tools');

  expect(screen.getByText(`Due tomorrow, ${formatTime(dueTime)}`)).toBeOnTheScreen();
});

it('leads to Scan when the user holds nothing', async () => {
  await app.renderApp(app.colleague, '/my-tools');
  expect(screen.getByText('You have no tools checked out')).toBeOnTheScreen();

  await pressButton('Scan a tool');

  expect(app.getPathname()).toBe('/scan');
});

it('does not claim to be empty before the tools have loaded', async () => {
  app.fakeApi.switches.isOffline = true;

  await app.renderApp(app.holder, '/my-tools');

  expect(screen.getByText('Connect to the internet to load your tools.')).toBeOnTheScreen();
  expect(screen.queryByText('You have no tools checked out')).toBeNull();
});

it('marks a tool that was checked out offline as Pending sync', async () => {
  const saw = app.database.addTool({ name: 'Saw' });
  await app.renderApp(app.colleague, `/check-out?toolId=${saw.id}`);
  await app.setOnline(false);

  await pressControl('radio', 'Good');
  await pressButton('Confirm check-out');
  await pressControl('tab', 'My Tools');

  expect(screen.getByRole('button', { name: 'Saw' })).toHaveTextContent(/Pending sync/);
});

it('opens one sheet for a double tap', async () => {
  await app.renderApp(app.holder, '/my-tools');

  await pressRepeatedly('Check in: Impact Drill', 2);
  await pressButton('Close');

  expect(app.getPathname()).toBe('/my-tools');
});

it('leaves a missing tool out of Return all', async () => {
  checkOutOnServer(app, app.database.addTool({ name: 'Saw' }), app.holder);
  checkOutOnServer(app, app.database.addTool({ name: 'Ladder' }), app.holder);
  app.updateDrill({ missing_since: dayjs().toISOString() });
  await app.renderApp(app.holder, '/my-tools');

  await pressButton('Return all');

  expect(await screen.findByText('Tool 1 of 2')).toBeOnTheScreen();
});

it("opens a history of the user's own events", async () => {
  checkOutOnServer(app, app.database.addTool({ name: 'Ladder' }), app.colleague);
  await app.renderApp(app.holder, '/my-tools');

  await pressButton('My history');

  expect(await screen.findByText('Luis Ortega checked out')).toBeOnTheScreen();
  expect(screen.queryByText(/Ladder/)).toBeNull();
});
