import { convertToProblemReport, discardAction, retryAction } from '@/sync/failed-actions';

import {
  buildCheckIn,
  buildCheckOut,
  buildFaultyCheckIn,
  CHECK_IN_ROUTE,
  startScenario,
  TICKET,
} from './scenario';
import { advanceTime } from './test-phone';

/** Luis borrows and returns the drill offline, but Maya has checked it out when he reconnects. */
async function loseConflict() {
  const scenario = await startScenario();
  const { phone, drill, setOnline, checkOutAsMaya } = scenario;
  await setOnline(false);
  await phone.submitAction(buildCheckOut(drill));
  await phone.submitAction(buildFaultyCheckIn(drill));
  checkOutAsMaya(drill);
  await setOnline(true);
  return scenario;
}

describe('a refused check-out', () => {
  it('fails its queued check-in too, without sending it', async () => {
    const { phone, fakeApi } = await loseConflict();

    expect(phone.getQueue()).toMatchObject([
      {
        title: 'Check out Impact Drill',
        status: 'failed',
        reason: 'Already checked out by Maya Chen',
      },
      { title: 'Check in Impact Drill', status: 'failed', linkedActionCount: 1 },
    ]);
    expect(fakeApi.listRequests(CHECK_IN_ROUTE)).toEqual([]);
  });

  it('keeps the photos, also across a restart', async () => {
    const { phone } = await loseConflict();

    await phone.startApp();

    expect(phone.photoStore.paths.size).toBe(2);
  });

  it('notifies the user once, also across a restart', async () => {
    const { phone } = await loseConflict();

    await phone.startApp();

    expect(phone.notices).toMatchObject([{ kind: 'check_out' }]);
  });

  it("shows the server's tool again", async () => {
    const { phone, database, drill } = await loseConflict();

    expect(phone.getTool(drill.id)).toEqual(database.getTool(drill.id));
  });

  it('does not block other actions', async () => {
    const { phone, saw } = await loseConflict();

    const outcome = await phone.submitAction(buildCheckIn(saw));

    expect(outcome.status).toBe('synced');
  });
});

describe('a stale action', () => {
  it('fails a check-out that is older than a loan that someone else has since ended', async () => {
    const { phone, database, drill, setOnline, checkOutAsMaya, checkInAsMaya } =
      await startScenario();
    await setOnline(false);
    await phone.submitAction(buildCheckOut(drill));
    await advanceTime(5000);
    checkOutAsMaya(drill);
    checkInAsMaya(drill);

    await setOnline(true);

    expect(phone.getQueue()).toMatchObject([{ status: 'failed' }]);
    expect(database.getTool(drill.id).status).toBe('available');
  });

  it("does not let a late check-in end the same user's later loan", async () => {
    const { phone, fakeApi, database, luis, saw, setOnline, checkInAsMaya } = await startScenario();
    await setOnline(false);
    await phone.submitAction(buildCheckIn(saw));
    checkInAsMaya(saw);
    fakeApi.applyAction({ ...buildCheckOut(saw), user: luis });

    await setOnline(true);

    expect(phone.getQueue()).toMatchObject([{ status: 'failed' }]);
    expect(database.getTool(saw.id).holder_id).toBe(luis.id);
  });

  it('does not let a check-in of an unheld tool end a later loan', async () => {
    const { phone, fakeApi, database, luis, drill, setOnline } = await startScenario();
    await setOnline(false);
    await phone.submitAction(buildCheckIn(drill));
    fakeApi.applyAction({ ...buildCheckOut(drill), user: luis });

    await setOnline(true);

    expect(database.getTool(drill.id).holder_id).toBe(luis.id);
  });
});

describe('Try again', () => {
  it('on a check-in sends its failed check-out first', async () => {
    const { phone, luis, drill, checkInAsMaya, listNewEvents } = await loseConflict();
    checkInAsMaya(drill);

    await retryAction(phone.engine.queue, phone.getActionId(1));
    await phone.engine.syncNow();

    const events = listNewEvents().filter((event) => event.user_id === luis.id);
    expect(events.map((event) => event.type)).toEqual(['check_out', 'check_in', 'ticket_opened']);
  });

  it('notifies the user if the action fails again', async () => {
    const { phone } = await loseConflict();

    await retryAction(phone.engine.queue, phone.getActionId());
    await phone.engine.syncNow();

    expect(phone.notices).toHaveLength(2);
  });

  it('re-uploads a photo that the server has deleted', async () => {
    const { phone, fakeApi, database, saw, listNewEvents } = await startScenario();
    const restoreRoute = fakeApi.overrideRoute(CHECK_IN_ROUTE, (_, runRoute) => {
      database.photoKeys.clear();
      return runRoute();
    });
    await phone.submitAction(buildCheckIn(saw));
    restoreRoute();

    await retryAction(phone.engine.queue, phone.getActionId());
    await phone.engine.syncNow();

    expect(listNewEvents()).toMatchObject([{ photo_keys: [...database.photoKeys] }]);
  });
});

describe('Discard', () => {
  it('deletes a check-out together with its check-in and the photos', async () => {
    const { phone } = await loseConflict();

    await discardAction(phone.engine.queue, phone.getActionId());

    expect(phone.getQueue()).toEqual([]);
    expect(phone.photoStore.paths.size).toBe(0);
  });

  it('leaves no check-in to be sent if the app crashes halfway', async () => {
    const { phone } = await loseConflict();
    phone.shouldCrash = (step) => step.startsWith('removeItem');
    void discardAction(phone.engine.queue, phone.getActionId());
    await advanceTime();

    await phone.startApp();

    expect(phone.getQueue()).toMatchObject([{ status: 'failed', action: { kind: 'check_out' } }]);
  });

  it('rejects and keeps everything if storage fails', async () => {
    const { phone } = await loseConflict();
    jest.spyOn(phone.storage, 'removeItem').mockRejectedValue(new Error('I/O error'));

    const discard = discardAction(phone.engine.queue, phone.getActionId());

    await expect(discard).rejects.toThrow('I/O error');
    expect(phone.getQueue()).toHaveLength(2);
    expect(phone.photoStore.paths.size).toBe(2);
  });
});

describe('Send as problem report', () => {
  it('opens a High ticket with every photo for a tool that was not working', async () => {
    const { phone, database } = await loseConflict();

    await convertToProblemReport(phone.engine.queue, phone.getActionId(1));
    await phone.engine.syncNow();

    expect(database.tickets).toMatchObject([
      {
        title: TICKET.title,
        severity: 'high',
        photo_keys: [expect.any(String), expect.any(String)],
      },
    ]);
  });

  it('discards the failed check-out, whose retry would start a loan with no check-in', async () => {
    const { phone } = await loseConflict();

    await convertToProblemReport(phone.engine.queue, phone.getActionId(1));

    expect(phone.getQueue()).toMatchObject([{ action: { kind: 'report_problem' } }]);
  });

  it('keeps the chosen severity for a tool that was usable', async () => {
    const { phone, database, saw, checkInAsMaya } = await startScenario();
    checkInAsMaya(saw);
    await phone.submitAction({
      ...buildCheckIn(saw),
      payload: { condition: 'issue', ticket: TICKET },
    });

    await convertToProblemReport(phone.engine.queue, phone.getActionId());
    await phone.engine.syncNow();

    expect(database.tickets).toMatchObject([{ severity: TICKET.severity }]);
    expect(phone.getQueue()).toEqual([]);
  });
});
