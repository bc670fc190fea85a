import type { FakeApi } from '../../dev/fake-api';

import { buildCheckOut, startScenario } from './scenario';
import { advanceTime } from './test-phone';

it("shows another phone's change when the server announces it", async () => {
  const { phone, fakeApi, drill, maya, checkOutAsMaya } = await startScenario();
  checkOutAsMaya(drill);

  fakeApi.announceChange();
  await advanceTime();

  expect(phone.getTool(drill.id)?.holder_id).toBe(maya.id);
});

it('pulls twice for a burst of 100 changes, and misses none', async () => {
  const { phone, fakeApi, database } = await startScenario();
  const requestCount = fakeApi.listRequests('GET /tools').length;

  for (let changeCount = 0; changeCount < 100; changeCount += 1) {
    database.addTool();
    fakeApi.announceChange();
    await advanceTime(5);
  }
  await advanceTime(5000);

  expect(fakeApi.listRequests('GET /tools')).toHaveLength(requestCount + 2);
  expect(phone.getTools()).toHaveLength(database.tools.size);
});

describe('with two changes a second', () => {
  async function announceChanges(fakeApi: FakeApi, durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
      fakeApi.announceChange();
      await advanceTime(500);
    }
  }

  it('slows to six pulls a minute', async () => {
    const { fakeApi } = await startScenario();
    await announceChanges(fakeApi, 30_000);
    const requestCount = fakeApi.listRequests('GET /tools').length;

    await announceChanges(fakeApi, 60_000);

    expect(fakeApi.listRequests('GET /tools').length - requestCount).toBe(6);
  });

  it('still pulls at once for a scan', async () => {
    const { phone, fakeApi, drill, maya, checkOutAsMaya } = await startScenario();
    await announceChanges(fakeApi, 30_000);
    checkOutAsMaya(drill);

    phone.engine.requestPull();
    await advanceTime();

    expect(phone.getTool(drill.id)?.holder_id).toBe(maya.id);
  });
});

it('pulls again for a change that is announced during a slow pull', async () => {
  const { phone, fakeApi, drill, maya, checkOutAsMaya } = await startScenario();
  fakeApi.switches.isSlow = true;
  void phone.engine.pullTools();
  await advanceTime();

  checkOutAsMaya(drill);
  fakeApi.announceChange();
  await advanceTime(10_000);

  expect(phone.getTool(drill.id)?.holder_id).toBe(maya.id);
});

it('finds an unannounced change within 60 seconds', async () => {
  const { phone, drill, maya, checkOutAsMaya } = await startScenario();
  checkOutAsMaya(drill);

  await advanceTime(60_000);

  expect(phone.getTool(drill.id)?.holder_id).toBe(maya.id);
  expect(phone.onSynced).toHaveBeenLastCalledWith(true);
});

it('reports no change after a poll that found none', async () => {
  const { phone } = await startScenario();

  await advanceTime(60_000);

  expect(phone.onSynced).toHaveBeenLastCalledWith(false);
});

it('makes no pull in the background', async () => {
  const { phone, fakeApi } = await startScenario();
  const requestCount = fakeApi.listRequests('GET /tools').length;

  phone.foreground.emit(false);
  fakeApi.announceChange();
  await advanceTime(180_000);

  expect(fakeApi.listRequests('GET /tools')).toHaveLength(requestCount);
});

it('catches up on returning to the foreground', async () => {
  const { phone, drill, maya, checkOutAsMaya } = await startScenario();
  phone.foreground.emit(false);
  checkOutAsMaya(drill);

  phone.foreground.emit(true);
  await advanceTime();

  expect(phone.getTool(drill.id)?.holder_id).toBe(maya.id);
});

it('replays without waiting for the backoff when the socket shows that the server is back', async () => {
  const { phone, fakeApi, drill } = await startScenario();
  fakeApi.switches.isOffline = true;
  await phone.submitAction(buildCheckOut(drill));

  fakeApi.switches.isOffline = false;
  fakeApi.announceChange();
  await advanceTime();

  expect(phone.getQueue()).toEqual([]);
});

it('leaves no timer running after it stops', async () => {
  const { phone, drill, setOnline } = await startScenario();
  await setOnline(false);
  await phone.submitAction(buildCheckOut(drill));
  phone.engine.requestPull();

  await phone.engine.stop();
  await advanceTime();

  expect(jest.getTimerCount()).toBe(0);
});
