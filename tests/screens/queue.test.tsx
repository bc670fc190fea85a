import { screen } from '@testing-library/react-native';

import type { CurrentUser, Tool } from '@/api/generated';
import { getQueuePrefix } from '@/db/storage-keys';

import { Refusal } from '../../dev/fake-api/refusal';
import { checkOutOnServer } from '../support/field-steps';
import { storeQueuedAction } from '../support/queued-actions';
import { advanceTime, createTestApp, pressButton, type TestApp } from '../support/render-app';

const CHECK_OUT_ROUTE = 'POST /tools/{tool_id}/check-out';
const CHECK_OUT = { kind: 'check_out', payload: { condition: 'good' } } as const;

let app: TestApp;
let user: CurrentUser;
let drill: Tool;

beforeEach(() => {
  app = createTestApp();
  user = app.database.addUser();
  drill = app.database.addTool({ name: 'Impact Drill' });
});

function queueCheckOut() {
  return storeQueuedAction(app, { ...CHECK_OUT, user, tool: drill });
}

function queueFaultyCheckIn(checkoutId: string, photoCount = 1) {
  const ticket = { title: 'Damaged cord', description: '', severity: 'medium' } as const;
  return storeQueuedAction(
    app,
    {
      kind: 'check_in',
      payload: { condition: 'not_working', ticket },
      user,
      tool: { ...drill, checkout_id: checkoutId },
    },
    photoCount,
  );
}

it('says so when nothing is waiting', async () => {
  await app.renderApp(user, '/queue');

  expect(screen.getByText('Nothing waiting to send')).toBeOnTheScreen();
});

describe('an unreadable action', () => {
  beforeEach(() => app.services.storage.setItem(`${getQueuePrefix(user.id)}damaged`, '{"kind":'));

  it('is counted on the More tab', async () => {
    await app.renderApp(user, '/more');

    expect(screen.getByRole('tab', { name: 'More, 1 to look at' })).toBeOnTheScreen();
  });

  it('is shown in the queue', async () => {
    await app.renderApp(user, '/queue');

    expect(screen.getByText("1 saved action can't be read")).toBeOnTheScreen();
  });

  it('is deleted by Discard', async () => {
    await app.renderApp(user, '/queue');

    await pressButton("Discard: 1 saved action can't be read");
    await pressButton('Discard it');

    expect(await screen.findByText('Nothing waiting to send')).toBeOnTheScreen();
    expect(await app.services.storage.getItem(`${getQueuePrefix(user.id)}damaged`)).toBeNull();
  });
});

describe('a waiting action', () => {
  beforeEach(queueCheckOut);

  it('stays Pending sync when Try now finds no connection', async () => {
    await app.setOnline(false);
    await app.renderApp(user, '/queue');

    await pressButton('Try now');

    expect(await screen.findByText(/^Still offline/)).toBeOnTheScreen();
    expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  });

  it('is sent by Try now', async () => {
    await app.setOnline(false);
    await app.renderApp(user, '/queue');
    app.fakeApi.switches.isOffline = false;

    await pressButton('Try now');

    expect(app.database.getTool(drill.id).holder_id).toBe(user.id);
  });

  it('shows as sending until the server replies', async () => {
    app.fakeApi.switches.isSlow = true;

    await app.renderApp(user, '/queue');

    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  it('shows its attempts and the reason after a server error', async () => {
    app.fakeApi.overrideRoute(CHECK_OUT_ROUTE, new Refusal(500, 'internal_error', ''));

    await app.renderApp(user, '/queue');

    expect(screen.getByText('1 attempt · The server ran into a problem.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Discard/ })).not.toBeOnTheScreen();
  });

  it('can be discarded after five server errors', async () => {
    app.fakeApi.overrideRoute(CHECK_OUT_ROUTE, new Refusal(500, 'internal_error', ''));
    await app.renderApp(user, '/queue');

    await advanceTime(30_000);

    expect(screen.getByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
  });
});

describe('a refused check-out', () => {
  let checkoutId: string;

  beforeEach(async () => {
    checkOutOnServer(app, drill, app.database.addUser({ display_name: 'Sam Okafor' }));
    checkoutId = (await queueCheckOut()).client_id;
  });

  it('raises a notice and badges More on any screen', async () => {
    await app.renderApp(user);

    expect(await screen.findByText("Couldn't check out Impact Drill")).toBeOnTheScreen();
    expect(screen.getByText(/Already checked out by Sam Okafor/)).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'More, 1 to look at' })).toBeOnTheScreen();
  });

  it('succeeds on Try again once the tool is free', async () => {
    await app.renderApp(user, '/queue');
    app.database.saveTool(drill);

    await pressButton('Try again: Check out Impact Drill');

    expect(app.database.getTool(drill.id).holder_id).toBe(user.id);
  });

  it('warns that Discard also deletes its check-in', async () => {
    await queueFaultyCheckIn(checkoutId);
    await app.renderApp(user, '/queue');

    await pressButton('Discard: Check out Impact Drill');

    expect(screen.getByText(/and 1 later action on it won't be sent/)).toBeOnTheScreen();
  });

  it('stays, with an error, when storage fails during Discard', async () => {
    await app.renderApp(user, '/queue');
    jest.spyOn(app.services.storage, 'removeItem').mockRejectedValue(new Error('Disk is full'));

    await pressButton('Discard: Check out Impact Drill');
    await pressButton('Discard it');

    expect(await screen.findByText("Couldn't save that on your phone")).toBeOnTheScreen();
    expect(screen.getByText('Check out Impact Drill')).toBeOnTheScreen();
  });
});

describe('a refused faulty check-in with more photos than a ticket holds', () => {
  beforeEach(async () => {
    await queueFaultyCheckIn(app.database.createId(), 4);
    await app.renderApp(user, '/queue');
    await pressButton(/^Send as problem report/);
  });

  it('keeps every photo if the user cancels the report', async () => {
    await pressButton('Cancel');

    expect(app.services.photoStore.paths.size).toBe(4);
  });

  it('sends three photos if the user confirms the report', async () => {
    await pressButton('Send report');

    expect(app.database.tickets[0]?.photo_keys).toHaveLength(3);
  });
});

describe('a refused faulty check-in', () => {
  beforeEach(async () => {
    await queueFaultyCheckIn(app.database.createId());
    await app.renderApp(user, '/queue');
  });

  it('keeps its photo and report', () => {
    expect(screen.getByRole('button', { name: 'View photo 1 of 1' })).toBeOnTheScreen();
    expect(
      screen.getByText('Your photo and problem report are still on this phone.'),
    ).toBeOnTheScreen();
  });

  it('becomes a High ticket with its photo when sent as a problem report', async () => {
    await pressButton(/^Send as problem report/);

    expect(app.database.tickets).toMatchObject([
      { title: 'Damaged cord', severity: 'high', photo_keys: [expect.any(String)] },
    ]);
  });

  it('loses its photo when Discard is confirmed', async () => {
    await pressButton('Discard: Check in Impact Drill');
    await pressButton('Discard it');

    expect(screen.getByText('Nothing waiting to send')).toBeOnTheScreen();
    expect(app.services.photoStore.paths.size).toBe(0);
  });

  it('keeps its photo when Discard is cancelled', async () => {
    await pressButton('Discard: Check in Impact Drill');
    await pressButton('Keep it');

    expect(app.services.photoStore.paths.size).toBe(1);
  });
});
