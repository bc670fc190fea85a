import { discardAction, retryAction } from '@/sync/failed-actions';
import { getRetryDelay } from '@/sync/replayer';

import type { FakeOutcome } from '../../dev/fake-api/adapter';
import { Refusal } from '../../dev/fake-api/refusal';

import {
  buildCheckIn,
  buildCheckOut,
  buildFaultyCheckIn,
  buildProblemReport,
  CHECK_IN_ROUTE,
  CHECK_OUT_ROUTE,
  startScenario,
} from './scenario';
import { advanceTime } from './test-phone';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const UNAVAILABLE = new Refusal(503, 'service_unavailable', 'The server is busy');

it('sends every kind of action in order when the network returns', async () => {
  const { phone, drill, saw, setOnline, listNewEvents } = await startScenario();
  await setOnline(false);
  await phone.submitAction(buildCheckOut(drill));
  await phone.submitAction({
    kind: 'report_missing',
    toolId: saw.id,
    payload: { note: 'Left on site' },
  });
  await phone.submitAction({ kind: 'mark_found', toolId: saw.id, payload: {} });
  await phone.submitAction(buildProblemReport(saw));
  await phone.submitAction(buildCheckIn(drill));

  await setOnline(true);

  expect(listNewEvents().map((event) => event.type)).toEqual([
    'check_out',
    'tool_missing',
    'tool_found',
    'ticket_opened',
    'check_in',
  ]);
  expect(phone.getQueue()).toEqual([]);
});

it('keeps the order when the clock is set back and the app restarts', async () => {
  const { phone, drill, setOnline, listNewEvents } = await startScenario();
  await setOnline(false);
  await phone.submitAction(buildCheckOut(drill));
  jest.setSystemTime(Date.now() - DAY_MS);
  await phone.startApp();
  await phone.submitAction(buildCheckIn(drill));

  await setOnline(true);

  expect(listNewEvents().map((event) => event.type)).toEqual(['check_out', 'check_in']);
});

it.each<[string, FakeOutcome]>([
  ['a network error', 'network_error'],
  ['a timeout', 'timeout'],
  ['408', new Refusal(408, 'validation_failed', 'The request timed out')],
  ['429', new Refusal(429, 'rate_limited', 'Too many requests')],
  ['500', new Refusal(500, 'internal_error', 'Internal error')],
  ['503', UNAVAILABLE],
  ["a captive portal's HTML 200", { status: 200, body: '<html>Sign in to Wi-Fi</html>' }],
  ["a captive portal's JSON 200", { status: 200, body: { captive: true } }],
  ["a proxy's HTML 401", { status: 401, body: '<html>Unauthorized</html>' }],
  ["a proxy's HTML 404", { status: 404, body: '<html>Not found</html>' }],
])('keeps an action after %s and retries it on a timer', async (_, reply) => {
  const { phone, fakeApi, drill, listNewEvents } = await startScenario();
  const restoreRoute = fakeApi.overrideRoute(CHECK_OUT_ROUTE, reply);
  const outcome = await phone.submitAction(buildCheckOut(drill));

  restoreRoute();
  await advanceTime(2000);

  expect(outcome.status).toBe('pending');
  expect(listNewEvents()).toHaveLength(1);
  expect(phone.getQueue()).toEqual([]);
});

it.each([
  [1, 1000, 2000],
  [3, 4000, 8000],
  [5000, 30_000, 60_000],
])('waits after attempt %i for between %i and %i ms', (attempts, minDelay, maxDelay) => {
  const delay = getRetryDelay(attempts);

  expect(delay).toBeGreaterThanOrEqual(minDelay);
  expect(delay).toBeLessThanOrEqual(maxDelay);
});

it('records the attempts and the reason', async () => {
  const { phone, fakeApi, drill } = await startScenario();
  fakeApi.overrideRoute(CHECK_OUT_ROUTE, UNAVAILABLE);

  await phone.submitAction(buildCheckOut(drill));
  await phone.engine.syncNow();

  expect(phone.getQueue()).toMatchObject([
    {
      status: 'waiting',
      needsAttention: false,
      reason: 'The server is busy',
      action: { attempts: 2 },
    },
  ]);
});

it('blocks later actions while the first one is being retried', async () => {
  const { phone, fakeApi, drill, saw, listNewEvents } = await startScenario();
  fakeApi.overrideRoute(CHECK_OUT_ROUTE, UNAVAILABLE);
  await phone.submitAction(buildCheckOut(drill));

  await phone.submitAction(buildCheckIn(saw));

  expect(listNewEvents()).toEqual([]);
});

it('tells the user once when an action keeps getting bad replies', async () => {
  const { phone, fakeApi, drill } = await startScenario();
  fakeApi.overrideRoute(CHECK_OUT_ROUTE, UNAVAILABLE);
  await phone.submitAction(buildCheckOut(drill));

  await advanceTime(10 * MINUTE_MS);

  expect(phone.notices).toMatchObject([{ attempts: 5 }]);
  expect(phone.getQueue()).toMatchObject([{ status: 'waiting', needsAttention: true }]);
});

it('never asks for attention while the phone is merely offline', async () => {
  const { phone, drill, setOnline } = await startScenario();
  await setOnline(false);
  await phone.submitAction(buildCheckOut(drill));

  await advanceTime(30 * MINUTE_MS);

  expect(phone.notices).toEqual([]);
  expect(phone.getQueue()).toMatchObject([{ needsAttention: false }]);
});

it('reports a 401 as the end of the session, and leaves the action untouched', async () => {
  const { phone, database, drill } = await startScenario();
  database.emailsByToken.clear();

  await phone.submitAction(buildCheckOut(drill));

  expect(phone.onSessionEnd).toHaveBeenCalled();
  expect(phone.getQueue()).toMatchObject([{ status: 'waiting', action: { attempts: 0 } }]);
});

it('records the true time of an action from a phone whose clock is 24 hours fast', async () => {
  const { phone, fakeApi, drill, setOnline, listNewEvents } = await startScenario();
  const trueTime = new Date().toISOString();
  jest.setSystemTime(Date.now() + DAY_MS);
  fakeApi.overrideRoute(CHECK_OUT_ROUTE, (_, runRoute) => {
    jest.setSystemTime(Date.now() - DAY_MS);
    return runRoute();
  });
  await setOnline(false);
  await phone.submitAction(buildCheckOut(drill));
  await advanceTime(10 * MINUTE_MS);

  await setOnline(true);

  expect(listNewEvents()).toMatchObject([{ occurred_at: trueTime }]);
});

describe('photos', () => {
  it('stay on the phone while their upload fails', async () => {
    const { phone, fakeApi, saw } = await startScenario();
    fakeApi.overrideRoute('POST /media', 'timeout');

    await phone.submitAction(buildCheckIn(saw));

    expect(phone.getQueue()).toMatchObject([
      { status: 'waiting', photoUris: [expect.any(String)] },
    ]);
    expect(fakeApi.listRequests(CHECK_IN_ROUTE)).toEqual([]);
  });

  it('are not uploaded again when the check-in is retried after a restart', async () => {
    const { phone, fakeApi, saw } = await startScenario();
    const restoreRoute = fakeApi.overrideRoute(CHECK_IN_ROUTE, UNAVAILABLE);
    await phone.submitAction(buildCheckIn(saw));

    restoreRoute();
    await phone.startApp();

    expect(phone.getQueue()).toEqual([]);
    expect(fakeApi.listRequests('POST /media')).toHaveLength(1);
  });

  it("are uploaded again after a captive portal's JSON 200", async () => {
    const { phone, fakeApi, database, saw } = await startScenario();
    const restoreRoute = fakeApi.overrideRoute('POST /media', { status: 200, body: {} });
    await phone.submitAction({
      ...buildProblemReport(saw),
      ticketPhotoUris: ['file:///cache/a.jpg'],
    });

    restoreRoute();
    await phone.engine.syncNow();

    expect(database.tickets).toMatchObject([{ photo_keys: [expect.any(String)] }]);
  });
});

it('does not send an action that is discarded during its upload', async () => {
  const { phone, fakeApi, saw, listNewEvents } = await startScenario();
  fakeApi.switches.isSlow = true;
  void phone.submitAction(buildCheckIn(saw));
  await advanceTime(2000);

  await discardAction(phone.engine.queue, phone.getActionId());
  await advanceTime(MINUTE_MS);

  expect(listNewEvents()).toEqual([]);
});

describe('a missing photo file', () => {
  /** Replays a faulty check-in that has lost its photo for `purpose`, and then a check-out. */
  async function replayWithoutFile(purpose: 'return' | 'ticket') {
    const scenario = await startScenario();
    const { phone, luis, drill, saw, setOnline } = scenario;
    await setOnline(false);
    await phone.submitAction(buildFaultyCheckIn(saw));
    await phone.submitAction(buildCheckOut(drill));
    const photo = phone.getQueue()[0]!.action.photos.find((other) => other.purpose === purpose)!;
    await phone.photoStore.deletePhoto(luis.id, photo.file_name);
    await setOnline(true);
    return scenario;
  }

  it('fails its action and notifies the user', async () => {
    const { phone } = await replayWithoutFile('ticket');

    expect(phone.notices).toMatchObject([
      { is_failed: true, last_error: expect.stringContaining('no longer on this phone') },
    ]);
  });

  it('does not block later actions', async () => {
    const { listNewEvents } = await replayWithoutFile('return');

    expect(listNewEvents()).toMatchObject([{ type: 'check_out' }]);
  });

  it('is no longer listed among the kept photos', async () => {
    const { phone } = await replayWithoutFile('return');

    expect(phone.getQueue()[0]?.photoUris).toHaveLength(1);
  });

  it('is omitted by Try again', async () => {
    const { phone, database } = await replayWithoutFile('ticket');

    await retryAction(phone.engine.queue, phone.getActionId());
    await phone.engine.syncNow();

    expect(database.tickets).toMatchObject([{ photo_keys: [] }]);
  });

  it('fails a check-in again if it was the only return photo', async () => {
    const { phone } = await replayWithoutFile('return');

    await retryAction(phone.engine.queue, phone.getActionId());
    await phone.engine.syncNow();

    expect(phone.getQueue()).toMatchObject([
      { status: 'failed', reason: expect.stringContaining('with a new photo') },
    ]);
  });
});
