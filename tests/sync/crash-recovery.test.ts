import { buildCheckIn, buildFaultyCheckIn, CHECK_IN_ROUTE, startScenario } from './scenario';
import { advanceTime } from './test-phone';

/** Submits a faulty check-in, and ends the process after the first step that matches. */
async function crashDuringCheckIn(stepPattern: RegExp) {
  const scenario = await startScenario();
  const { phone, saw } = scenario;
  phone.shouldCrash = (step) => stepPattern.test(step);
  void phone.submitAction(buildFaultyCheckIn(saw));
  await advanceTime();
  expect(phone.process.isAlive).toBe(false);
  return scenario;
}

describe.each([
  ['the action is stored', /^setItem .*\/queue\//],
  ['a photo is uploaded', /^post \/media/],
  ['the server commits, before the reply arrives', /^post .*\/check-in/],
  ['the returned tool is cached', /^multiSet/],
  ['the action is deleted', /^removeItem .*\/queue\//],
  ['a photo is deleted', /^deletePhoto/],
])('a crash just after %s', (_, stepPattern) => {
  it('applies the action exactly once and leaves nothing behind', async () => {
    const { phone, database, listNewEvents } = await crashDuringCheckIn(stepPattern);

    await phone.startApp();

    expect(listNewEvents().map((event) => event.type)).toEqual(['check_in', 'ticket_opened']);
    expect(database.photoKeys.size).toBe(2);
    expect(phone.getQueue()).toEqual([]);
    expect(phone.photoStore.paths.size).toBe(0);
  });

  it('still shows the tool as returned after a restart offline', async () => {
    const { phone, saw, setOnline } = await crashDuringCheckIn(stepPattern);
    await setOnline(false);

    await phone.startApp();

    expect(phone.getTool(saw.id)).toMatchObject({ status: 'needs_repair', holder_id: null });
  });
});

it('sends nothing and deletes the copy after a crash between photo and action', async () => {
  const { phone, listNewEvents } = await crashDuringCheckIn(/^savePhoto/);

  await phone.startApp();

  expect(listNewEvents()).toEqual([]);
  expect(phone.photoStore.paths.size).toBe(0);
});

it('keeps the newer tool when a replayed response is old', async () => {
  const { phone, fakeApi, maya, saw, checkOutAsMaya } = await startScenario();
  const restoreRoute = fakeApi.overrideRoute(CHECK_IN_ROUTE, (_, runRoute) => {
    runRoute();
    return 'timeout';
  });
  await phone.submitAction(buildCheckIn(saw));
  checkOutAsMaya(saw);
  await phone.engine.syncNow();

  restoreRoute();
  await phone.engine.syncNow();

  expect(phone.getQueue()).toEqual([]);
  expect(phone.getTool(saw.id)?.holder_id).toBe(maya.id);
});

it('leaves an unreadable action and its photo in storage', async () => {
  const { phone, saw, setOnline } = await startScenario();
  await setOnline(false);
  await phone.submitAction(buildCheckIn(saw));
  const key = [...phone.storage.values.keys()].find((name) => name.includes('/queue/'))!;
  phone.storage.values.set(key, '{"kind":"from_a_newer_version"}');

  await phone.startApp();

  expect(phone.storage.values.has(key)).toBe(true);
  expect(phone.photoStore.paths.size).toBe(1);
});
