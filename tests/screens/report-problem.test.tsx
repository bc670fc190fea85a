import { screen } from '@testing-library/react-native';

import type { CurrentUser, Tool } from '@/api/generated';

import { createBaseScenario } from '../support/base-scenario';
import { addPhoto, reportProblemOnServer } from '../support/field-steps';
import { fillField, pressButton, pressControl, type TestApp } from '../support/render-app';

let app: TestApp;
let employee: CurrentUser;
let drill: Tool;

beforeEach(() => {
  ({ app, employee, drill } = createBaseScenario());
});

it('opens a ticket with every field', async () => {
  await app.renderApp(employee, `/report-problem?toolId=${drill.id}`);

  await fillField('Title', 'Chuck wobbles');
  await pressControl('radio', 'Low');
  await fillField('Description (optional)', 'Only at full speed');
  await addPhoto();
  await pressButton('Send report');

  expect(app.database.tickets).toMatchObject([
    {
      title: 'Chuck wobbles',
      severity: 'low',
      description: 'Only at full speed',
      photo_keys: [expect.any(String)],
    },
  ]);
});

it.each([' ab ', '🔥🔥'])('rejects the title "%s" as too short', async (title) => {
  await app.renderApp(employee, `/report-problem?toolId=${drill.id}`);

  await fillField('Title', title);
  await pressButton('Send report');

  expect(screen.getByRole('alert')).toHaveTextContent(/at least 3 characters/);
  expect(app.database.tickets).toEqual([]);
});

it.each(['/report-problem', '/check-out'])("shows the tool's open tickets in %s", async (path) => {
  reportProblemOnServer(app, drill, employee, { title: 'Loose handle', severity: 'low' });

  await app.renderApp(employee, `${path}?toolId=${drill.id}`);

  expect(await screen.findByText('Loose handle')).toBeOnTheScreen();
});

it('says so when the link names no tool', async () => {
  await app.renderApp(employee, '/report-problem?toolId=unknown');

  expect(screen.getByText("Can't find this tool")).toBeOnTheScreen();
});
