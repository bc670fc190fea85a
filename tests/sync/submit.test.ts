import {
  buildCheckIn,
  buildCheckOut,
  buildFaultyCheckIn,
  buildProblemReport,
  CHECK_OUT_ROUTE,
  startScenario,
  TICKET,
} from './scenario';
import { advanceTime, TestPhone } from './test-phone';

afterEach(() => jest.restoreAllMocks());

describe('online', () => {
  it("returns the server's tool once the action is acknowledged", async () => {
    const { phone, database, drill } = await startScenario();

    const outcome = await phone.submitAction(buildCheckOut(drill));

    expect(outcome).toEqual({ status: 'synced', tool: database.getTool(drill.id) });
    expect(phone.getQueue()).toEqual([]);
  });

  it('sends a faulty check-in as one request, with each photo on its own record', async () => {
    const { phone, saw, listNewEvents } = await startScenario();

    await phone.submitAction(buildFaultyCheckIn(saw));

    expect(listNewEvents()).toMatchObject([
      { type: 'check_in', photo_keys: [expect.any(String)] },
      { type: 'ticket_opened', photo_keys: [expect.any(String)] },
    ]);
    expect(phone.photoStore.paths.size).toBe(0);
  });

  it('caches the tool that a High report sent to repair', async () => {
    const { phone, database, drill } = await startScenario();

    const outcome = await phone.submitAction({
      ...buildProblemReport(drill),
      payload: { ...TICKET, severity: 'high' },
    });

    expect(outcome).toEqual({ status: 'synced', tool: database.getTool(drill.id) });
    expect(phone.getTool(drill.id)?.status).toBe('needs_repair');
  });

  it('lets an admin check a tool out to someone else', async () => {
    const { fakeApi, database, drill, luis, maya } = await startScenario();
    const adminPhone = new TestPhone(fakeApi, maya);
    await adminPhone.startApp();

    await adminPhone.submitAction({
      ...buildCheckOut(drill),
      payload: { condition: 'good', holder: luis },
    });

    expect(database.getTool(drill.id).holder_id).toBe(luis.id);
  });

  it('stops waiting for a slow server after 1.5 seconds', async () => {
    const { phone, fakeApi, drill } = await startScenario();
    fakeApi.switches.isSlow = true;

    const outcome = phone.submitAction(buildCheckOut(drill));
    await advanceTime(1500);

    expect(await outcome).toMatchObject({ status: 'pending' });
    expect(phone.getQueue()).toMatchObject([{ status: 'sending' }]);
  });

  it('gives each action of a batch its own outcome', async () => {
    const { phone, database, drill, checkOutAsMaya } = await startScenario();
    const [ladder, level] = [database.addTool(), database.addTool()];
    await phone.engine.pullTools();
    checkOutAsMaya(ladder);

    const inputs = [drill, ladder, level].map(buildCheckOut);
    const outcomes = await Promise.all(inputs.map((input) => phone.submitAction(input)));

    expect(outcomes.map((outcome) => outcome.status)).toEqual(['synced', 'refused', 'synced']);
  });
});

describe('offline', () => {
  it('returns the predicted tool at once', async () => {
    const { phone, drill, luis, setOnline } = await startScenario();
    await setOnline(false);

    const outcome = await phone.submitAction(buildCheckOut(drill));

    expect(outcome).toMatchObject({ status: 'pending', tool: { holder_id: luis.id } });
  });

  it('shows the tools and the pending check-out after a restart', async () => {
    const { phone, drill, luis, setOnline } = await startScenario();
    await setOnline(false);
    await phone.submitAction(buildCheckOut(drill));

    await phone.startApp();

    expect(phone.getTools()).toMatchObject([
      { name: 'Impact Drill', holder_id: luis.id },
      { name: 'Saw' },
    ]);
  });
});

describe('a refusal while the form waits', () => {
  it('leaves nothing in the queue and sends no notice', async () => {
    const { phone, drill, checkOutAsMaya } = await startScenario();
    checkOutAsMaya(drill);

    const outcome = await phone.submitAction(buildCheckOut(drill));

    expect(outcome).toMatchObject({
      status: 'refused',
      message: 'Already checked out by Maya Chen',
    });
    expect(phone.getQueue()).toEqual([]);
    expect(phone.notices).toEqual([]);
  });

  it('is followed by a pull that shows the real holder', async () => {
    const { phone, drill, maya, checkOutAsMaya } = await startScenario();
    checkOutAsMaya(drill);

    await phone.submitAction(buildCheckOut(drill));
    await advanceTime();

    expect(phone.getTool(drill.id)?.holder_id).toBe(maya.id);
  });

  it('keeps an action that has photos as failed, without a notice', async () => {
    const { phone, saw, checkInAsMaya } = await startScenario();
    checkInAsMaya(saw);

    const outcome = await phone.submitAction(buildCheckIn(saw));

    expect(outcome).toMatchObject({ status: 'refused', keptActionId: phone.getActionId() });
    expect(phone.photoStore.paths.size).toBe(1);
    expect(phone.notices).toEqual([]);
  });

  it('keeps a check-out whose check-in is already queued', async () => {
    const { phone, fakeApi, drill, checkOutAsMaya } = await startScenario();
    checkOutAsMaya(drill);
    fakeApi.overrideRoute(
      CHECK_OUT_ROUTE,
      (_, runRoute) => new Promise((resolve) => setTimeout(() => resolve(runRoute()), 1000)),
    );

    void phone.submitAction(buildCheckOut(drill));
    await advanceTime(500);
    void phone.submitAction(buildCheckIn(drill));
    await advanceTime(500);

    expect(phone.getQueue()).toMatchObject([{ status: 'failed' }, { status: 'failed' }]);
  });

  it('is the outcome of a check-in whose queued check-out is refused', async () => {
    const { phone, fakeApi, drill, checkOutAsMaya } = await startScenario();
    checkOutAsMaya(drill);
    fakeApi.switches.isSlow = true;
    void phone.submitAction(buildCheckOut(drill));
    await advanceTime(2000);

    const outcome = phone.submitAction(buildCheckIn(drill));
    await advanceTime(1500);

    expect(await outcome).toMatchObject({
      status: 'refused',
      message: 'Its check-out failed: Already checked out by Maya Chen',
    });
  });

  it('stays in the queue with a notice if the form closes before showing it', async () => {
    const { phone, fakeApi, luis, drill, saw, checkOutAsMaya } = await startScenario();
    checkOutAsMaya(drill);
    fakeApi.overrideRoute('POST /media', () => new Promise(() => {}));
    const form = new AbortController();
    for (const input of [buildCheckOut(drill), buildCheckIn(saw)]) {
      void phone.engine.submitter.submitAction(input, { user: luis, formSignal: form.signal });
    }
    await advanceTime(500);

    form.abort();
    await advanceTime();

    expect(phone.getQueue()).toMatchObject([{ status: 'failed' }, { status: 'sending' }]);
    expect(phone.notices).toMatchObject([{ kind: 'check_out' }]);
  });

  it('is replaced when the same form is submitted again', async () => {
    const { phone, saw, checkInAsMaya } = await startScenario();
    checkInAsMaya(saw);
    await phone.submitAction(buildCheckIn(saw));

    await phone.submitAction(buildFaultyCheckIn(saw), phone.getActionId());

    expect(phone.getQueue()).toMatchObject([{ status: 'failed', canSendAsReport: true }]);
  });
});

describe('repeated taps', () => {
  it('give one request when they are simultaneous', async () => {
    const { phone, fakeApi, drill } = await startScenario();

    const taps = Array.from({ length: 5 }, () => phone.submitAction(buildCheckOut(drill)));
    const outcomes = await Promise.all(taps);

    expect(outcomes.map((outcome) => outcome.status)).toEqual(Array(5).fill('synced'));
    expect(fakeApi.listRequests(CHECK_OUT_ROUTE)).toHaveLength(1);
  });

  it('give one action when they follow an instant offline outcome', async () => {
    const { phone, drill, setOnline } = await startScenario();
    await setOnline(false);

    for (let tapCount = 0; tapCount < 5; tapCount += 1) {
      await phone.submitAction(buildProblemReport(drill));
      await advanceTime(200);
    }

    expect(phone.getQueue()).toHaveLength(1);
  });

  it('are distinguished from a second loan of the same tool', async () => {
    const { phone, drill, listNewEvents } = await startScenario();

    await phone.submitAction(buildCheckOut(drill));
    await phone.submitAction(buildCheckIn(drill));
    await phone.submitAction(buildCheckOut(drill));

    expect(listNewEvents().map((event) => event.type)).toEqual([
      'check_out',
      'check_in',
      'check_out',
    ]);
  });
});

describe('a storage failure', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

  it('is reported, and the action is neither shown nor sent', async () => {
    const { phone, drill, listNewEvents } = await startScenario();
    jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('disk is full'));

    const outcome = await phone.submitAction(buildCheckOut(drill));
    await phone.engine.syncNow();

    expect(outcome.status).toBe('not_stored');
    expect(phone.getTool(drill.id)?.status).toBe('available');
    expect(listNewEvents()).toEqual([]);
  });

  it('is reported when a photo cannot be copied', async () => {
    const { phone, saw } = await startScenario();
    jest.spyOn(phone.photoStore, 'savePhoto').mockRejectedValue(new Error('disk is full'));

    const outcome = await phone.submitAction(buildCheckIn(saw));

    expect(outcome.status).toBe('not_stored');
    expect(phone.getQueue()).toEqual([]);
  });

  it('does not block an immediate second try', async () => {
    const { phone, drill } = await startScenario();
    jest.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
    await phone.submitAction(buildCheckOut(drill));

    const outcome = await phone.submitAction(buildCheckOut(drill));

    expect(outcome.status).toBe('synced');
  });

  it('does not stop stored actions from being sent', async () => {
    const { phone, saw, setOnline, listNewEvents } = await startScenario();
    await setOnline(false);
    await phone.submitAction(buildCheckIn(saw));
    jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('disk is full'));

    await setOnline(true);

    expect(listNewEvents()).toMatchObject([{ type: 'check_in' }]);
    expect(phone.getQueue()).toEqual([]);
  });
});
