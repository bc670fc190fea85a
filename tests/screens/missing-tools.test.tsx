import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { deliverServerChanges } from '../support/field-steps';
import { createLoanScenario, selectMenuItem, type LoanScenario } from '../support/loan-scenario';
import { fillField, pressButton } from '../support/render-app';

const WRITE_OFF_ROUTE = 'POST /tools/{tool_id}/write-off';

let app: LoanScenario;

beforeEach(() => {
  app = createLoanScenario();
});

describe('Report missing', () => {
  beforeEach(async () => {
    await app.renderApp(app.holder, `/tools/${app.drill.id}`);
    await selectMenuItem('Report missing');
  });

  it('needs a note', async () => {
    await fillField('Where was it last seen?', '   ');

    await pressButton('Report missing');

    expect(screen.getByText('Say where it was last seen')).toBeOnTheScreen();
  });

  it('works offline, and keeps the holder', async () => {
    await app.setOnline(false);

    await fillField('Where was it last seen?', 'Van 3');
    await pressButton('Report missing');

    expect(await screen.findByText('Reported missing just now')).toBeOnTheScreen();
    expect(screen.getByText('Luis Ortega (you)')).toBeOnTheScreen();
  });

  it('asks before it discards a note', async () => {
    await fillField('Where was it last seen?', 'Van 3');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a missing tool', () => {
  beforeEach(() => {
    app.updateDrill({ missing_since: dayjs().subtract(2, 'day').toISOString() });
  });

  it('can be marked as found by anyone', async () => {
    await app.renderApp(app.colleague, `/mark-found?toolId=${app.drill.id}`);

    await fillField('Where was it? (optional)', 'Behind the skip');
    await pressButton('Mark as found');

    expect(await screen.findByText('Impact Drill marked as found')).toBeOnTheScreen();
    expect(app.database.events.at(-1)).toMatchObject({
      type: 'tool_found',
      note: 'Behind the skip',
    });
  });

  it('leads its holder from Mark as found to the check-in', async () => {
    await app.renderApp(app.holder, '/my-tools');

    await pressButton('Mark as found: Impact Drill');
    await pressButton('Found it, check it in');

    expect(app.getPathname()).toBe('/check-in');
  });

  it('stays found, with its note, when the check-in that follows is abandoned', async () => {
    await app.renderApp(app.holder, `/mark-found?toolId=${app.drill.id}`);
    await fillField('Where was it? (optional)', 'Behind the skip');

    await pressButton('Found it, check it in');
    await pressButton('Close');

    expect(app.database.events.at(-1)).toMatchObject({
      type: 'tool_found',
      note: 'Behind the skip',
    });
  });

  it('stays found when an admin goes on to check it in with only a note', async () => {
    await app.renderApp(app.admin, `/mark-found?toolId=${app.drill.id}`);

    await pressButton('Found it, check it in');
    await fillField('Note', 'Left in the yard');
    await pressButton('Save check-in');

    expect(app.database.getTool(app.drill.id)).toMatchObject({
      holder_id: null,
      missing_since: null,
    });
  });

  it('is written off with a reason', async () => {
    app.stubDrillRoute(WRITE_OFF_ROUTE, { status: 'retired', missing_since: null });
    await app.renderApp(app.admin, `/tools/${app.drill.id}`);

    await selectMenuItem('Write off');
    await fillField('Reason (optional)', 'Stolen');
    await pressButton('Write off');

    expect(await screen.findByText('Impact Drill written off')).toBeOnTheScreen();
    expect(app.fakeApi.listRequests(WRITE_OFF_ROUTE)).toMatchObject([{ body: { note: 'Stolen' } }]);
  });

  it('cannot be written off once someone has found it', async () => {
    await app.renderApp(app.admin, `/write-off?toolId=${app.drill.id}`);

    app.updateDrill({ missing_since: null });
    await deliverServerChanges(app);

    expect(screen.getByText("It's no longer missing")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Write off' })).toBeNull();
  });
});
