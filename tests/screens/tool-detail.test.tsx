import { screen } from '@testing-library/react-native';

import { addPhoto, deliverServerChanges, reportProblemOnServer } from '../support/field-steps';
import {
  buildOffer,
  createLoanScenario,
  selectMenuItem,
  type LoanScenario,
} from '../support/loan-scenario';
import { pressButton, pressControl } from '../support/render-app';

let app: LoanScenario;

beforeEach(() => {
  app = createLoanScenario();
});

function openHighTicket() {
  reportProblemOnServer(app, app.drill, app.holder);
}

it('shows a colleague the holder, and neither Check out nor a menu', async () => {
  await app.renderApp(app.colleague, `/tools/${app.drill.id}`);

  expect(screen.getByText('Luis Ortega checked out')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Report problem' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Check out|Check in|More actions/ })).toBeNull();
});

it('says who stays responsible during a handover', async () => {
  app.updateDrill(buildOffer(app.colleague));

  await app.renderApp(app.admin, `/tools/${app.drill.id}`);

  expect(screen.getByText('Offered to Sam Okafor')).toBeOnTheScreen();
  expect(screen.getByText(/^Luis Ortega stays responsible/)).toBeOnTheScreen();
});

it('says so when the tool does not exist', async () => {
  await app.renderApp(app.holder, `/tools/${app.database.createId()}`);

  expect(screen.getByText("Can't find this tool")).toBeOnTheScreen();
});

it.each([
  ['Check in as admin', /^\/check-in$/],
  ['Edit', /^\/admin\/tools\/.+/],
  ['Print label', /^\/admin\/labels$/],
])('opens the route of "%s"', async (name, expectedPath) => {
  await app.renderApp(app.admin, `/tools/${app.drill.id}`);

  await selectMenuItem(name);

  expect(app.getPathname()).toMatch(expectedPath);
});

describe('a held tool with a High ticket', () => {
  beforeEach(openHighTicket);

  it('keeps its holder', async () => {
    await app.renderApp(app.holder, `/tools/${app.drill.id}`);

    expect(screen.getByText('Needs repair')).toBeOnTheScreen();
    expect(screen.getByText('Luis Ortega (you)')).toBeOnTheScreen();
  });

  it('stays in My Tools, without Hand over', async () => {
    await app.renderApp(app.holder, '/my-tools');

    expect(screen.getByRole('button', { name: 'Impact Drill' })).toHaveTextContent(/Needs repair/);
    expect(screen.queryByRole('button', { name: /Hand over/ })).toBeNull();
  });

  it('can be checked in, and still needs repair', async () => {
    await app.renderApp(app.holder, '/my-tools');

    await pressButton('Check in: Impact Drill');
    await addPhoto();
    await pressControl('radio', 'Good');
    await pressButton('Save check-in');

    expect(await screen.findByText('You have no tools checked out')).toBeOnTheScreen();
    expect(app.database.getTool(app.drill.id)).toMatchObject({
      status: 'needs_repair',
      holder_id: null,
    });
  });

  it('cannot be retired', async () => {
    await app.renderApp(app.admin, `/tools/${app.drill.id}`);

    await selectMenuItem('Retire');
    expect(screen.getByText(/while it's checked out to Luis Ortega/)).toBeOnTheScreen();
    await pressButton('OK');

    expect(app.fakeApi.listRequests('POST /tools/{tool_id}/retire')).toEqual([]);
  });
});

describe('Retire', () => {
  it.each([
    ['Retire', 'retired'],
    ['Cancel', 'available'],
  ])('answered with "%s" leaves the tool %s', async (answer, expectedStatus) => {
    const saw = app.database.addTool({ name: 'Saw' });
    await app.renderApp(app.admin, `/tools/${saw.id}`);

    await selectMenuItem('Retire');
    await pressButton(answer);

    expect(app.database.getTool(saw.id).status).toBe(expectedStatus);
  });

  it('shows that it is waiting for a slow server', async () => {
    const saw = app.database.addTool({ name: 'Saw' });
    await app.renderApp(app.admin, `/tools/${saw.id}`);
    app.fakeApi.switches.isSlow = true;

    await selectMenuItem('Retire');
    await pressButton('Retire');

    expect(await screen.findByRole('button', { name: 'More actions', busy: true })).toBeDisabled();
  });

  it('reports its failure when offline', async () => {
    const saw = app.database.addTool({ name: 'Saw' });
    await app.renderApp(app.admin, `/tools/${saw.id}`);
    await app.setOnline(false);

    await selectMenuItem('Retire');
    await pressButton('Retire');

    expect(await screen.findByText("Couldn't retire Saw")).toBeOnTheScreen();
  });
});

describe('Confirm Good', () => {
  it('returns a tool without open tickets to service', async () => {
    const saw = app.database.addTool({ name: 'Saw', status: 'needs_repair' });
    await app.renderApp(app.admin, `/tools/${saw.id}`);

    await pressButton('Confirm Good');
    await pressButton("Yes, it's Good");

    expect(await screen.findByRole('button', { name: 'Check out' })).toBeOnTheScreen();
  });

  it('is not offered while the ticket that took the tool out of service has not loaded', async () => {
    await app.renderApp(app.admin, `/tools/${app.drill.id}`);
    app.fakeApi.overrideRoute('GET /tools/{tool_id}', 'timeout');

    openHighTicket();
    await deliverServerChanges(app);

    expect(screen.getByText('Needs repair')).toBeOnTheScreen();
    expect(screen.queryByText('No open tickets')).toBeNull();
  });
});
