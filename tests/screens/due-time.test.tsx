import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { deliverServerChanges } from '../support/field-steps';
import { createLoanScenario, selectMenuItem, type LoanScenario } from '../support/loan-scenario';
import { fillField, pressButton, pressControl } from '../support/render-app';

const DUE_TIME_ROUTE = 'POST /tools/{tool_id}/due-time';

let app: LoanScenario;

beforeEach(async () => {
  app = createLoanScenario();
  app.stubDrillRoute(DUE_TIME_ROUTE, {});
  await app.renderApp(app.admin, `/tools/${app.drill.id}`);
  await selectMenuItem('Change due time');
});

it('moves the current loan to a preset day at the same time of day', async () => {
  const dueTime = dayjs(app.drill.due_at);
  const expectedTime = dayjs().add(7, 'day').hour(dueTime.hour()).minute(dueTime.minute());

  await pressControl('radio', 'In a week');
  await pressButton('Save due time');

  expect(app.fakeApi.listRequests(DUE_TIME_ROUTE)[0]?.body).toMatchObject({
    due_at: expectedTime.startOf('minute').toISOString(),
    checkout_id: app.drill.checkout_id,
  });
});

it('removes the due time', async () => {
  await pressButton('Remove due time');

  expect(app.fakeApi.listRequests(DUE_TIME_ROUTE)).toMatchObject([{ body: { due_at: null } }]);
});

it('refuses a time in the past', async () => {
  await pressButton('Due time');

  await fillField('Due time', dayjs().subtract(1, 'hour').toISOString());

  expect(screen.getByText('Choose a time in the future')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save due time' })).toBeDisabled();
});

it('does not apply to a loan that started while the sheet was open', async () => {
  app.updateDrill({ holder_id: app.colleague.id, checkout_id: app.database.createId() });

  await deliverServerChanges(app);

  expect(screen.getByText('Impact Drill has been checked in or handed over')).toBeOnTheScreen();
});
