import { MAX_LENGTH } from '@/constants/limits';

import { formatUuid } from '../../dev/fake-api/records';

import { buildCheckIn, startScenario } from './scenario';
import { advanceTime, TestPhone } from './test-phone';

const MAX_CHUNK_BYTES = 256 * 1024;
const ANDROID_DATABASE_BYTES = 200 * 1024 * 1024;
const MAX_TOOL_COUNT = 25_000;

afterEach(() => jest.restoreAllMocks());

function findKey(phone: TestPhone, suffix: string) {
  return [...phone.storage.values.keys()].find((key) => key.endsWith(suffix))!;
}

function listByteCounts(phone: TestPhone) {
  return [...phone.storage.values.values()].map((value) => Buffer.byteLength(value));
}

it('asks only for the changes after a restart', async () => {
  const { phone, fakeApi, saw } = await startScenario();

  await phone.startApp();

  expect(fakeApi.listRequests('GET /tools').at(-1)?.query.cursor).toBe(String(saw.revision));
});

it('remembers the age of the data after a restart offline', async () => {
  const { phone, setOnline } = await startScenario();
  const syncedAt = Date.now();
  await setOnline(false);
  await advanceTime(90_000);

  await phone.startApp();

  expect(phone.engine.store.getState()).toMatchObject({ isOnline: false, lastSyncedAt: syncedAt });
});

it.each([
  ['a chunk is not JSON', '/tools/0', '[{"id":'],
  ['a chunk holds something else', '/tools/0', '[{"id":1},{"id":2}]'],
  ['a chunk has lost tools', '/tools/0', '[]'],
  ['the manifest is not JSON', '/tools', ''],
  ['the server rejects the cursor', '/tools', '{"tool_count":0,"cursor":"x","synced_at":1}'],
])('refetches every tool and keeps the queue when %s', async (_, keySuffix, text) => {
  const { phone, fakeApi, saw } = await startScenario();
  fakeApi.overrideRoute('POST /media', 'timeout');
  await phone.submitAction(buildCheckIn(saw));
  phone.storage.values.set(findKey(phone, keySuffix), text);

  await phone.startApp();

  expect(phone.getTools()).toHaveLength(2);
  expect(phone.getQueue()).toHaveLength(1);
  expect(phone.photoStore.paths.size).toBe(1);
});

describe('after the server is restored from a backup', () => {
  async function restoreBackup() {
    const scenario = await startScenario();
    const { phone, database, drill, checkOutAsMaya } = scenario;
    const backup = { tools: new Map(database.tools), revision: database.revision };
    checkOutAsMaya(drill);
    database.addTool();
    await phone.engine.pullTools();
    Object.assign(database, backup);
    return scenario;
  }

  it('drops the tools and revisions that are newer than the backup', async () => {
    const { phone, drill, saw } = await restoreBackup();

    await phone.engine.pullTools();

    expect(phone.getTools()).toEqual([drill, saw]);
  });

  it('opens the restored tools after a restart offline', async () => {
    const { phone, drill, saw, setOnline } = await restoreBackup();
    await phone.engine.pullTools();
    await setOnline(false);

    await phone.startApp();

    expect(phone.getTools()).toEqual([drill, saw]);
  });
});

it('never stores a cursor that is ahead of the stored tools', async () => {
  const { phone, drill, maya, checkOutAsMaya } = await startScenario();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(phone.storage, 'multiSet').mockRejectedValueOnce(new Error('disk is full'));
  checkOutAsMaya(drill);
  await phone.engine.pullTools();
  await phone.engine.pullTools();

  await phone.startApp();

  expect(phone.getTool(drill.id)?.holder_id).toBe(maya.id);
});

it('resumes an interrupted first load from its last stored page', async () => {
  const { fakeApi, database, maya } = await startScenario();
  while (database.tools.size < 2500) database.addTool();
  const phone = new TestPhone(fakeApi, maya);
  const restoreRoute = fakeApi.overrideRoute('GET /tools', ({ query }, runRoute) =>
    query.cursor === '2000' ? 'timeout' : runRoute(),
  );
  await phone.startApp();
  const requestCount = fakeApi.listRequests('GET /tools').length;

  restoreRoute();
  await phone.startApp();

  expect(phone.getTools()).toHaveLength(2500);
  expect(fakeApi.listRequests('GET /tools')).toHaveLength(requestCount + 1);
});

describe('with 20,000 tools', () => {
  async function startLargeScenario() {
    const scenario = await startScenario();
    while (scenario.database.tools.size < 20_000) scenario.database.addTool();
    await scenario.phone.engine.pullTools();
    return scenario;
  }

  it('opens offline from values that Android can read', async () => {
    const { phone, setOnline } = await startLargeScenario();
    await setOnline(false);

    await phone.startApp();

    expect(phone.getTools()).toHaveLength(20_000);
    expect(Math.max(...listByteCounts(phone))).toBeLessThan(MAX_CHUNK_BYTES);
  });

  it('rewrites one chunk for one changed tool', async () => {
    const { phone, drill, checkOutAsMaya } = await startLargeScenario();
    const multiSet = jest.spyOn(phone.storage, 'multiSet');
    checkOutAsMaya(drill);

    await phone.engine.pullTools();

    expect(multiSet.mock.calls.flatMap(([entries]) => entries)).toHaveLength(1);
  });
});

it("leaves room for the queue in Android's database with every field at its longest", async () => {
  const { phone, database } = await startScenario();
  const fillText = (length: number) => '🔧'.repeat(length);
  const attribute = fillText(MAX_LENGTH.toolAttribute);
  const time = '2027-01-01T00:00:00.000000Z';
  const id = formatUuid(0);
  while (database.tools.size < 500) {
    database.addTool({
      name: fillText(MAX_LENGTH.toolName),
      asset_tag: fillText(MAX_LENGTH.assetTag),
      qr_value: fillText(MAX_LENGTH.qrValue),
      holder_name: fillText(MAX_LENGTH.displayName),
      offer_recipient_name: fillText(MAX_LENGTH.displayName),
      ...{ category: attribute, location: attribute, manufacturer: attribute },
      ...{ model: attribute, serial_number: attribute, photo_key: id },
      ...{ holder_id: id, checkout_id: id, offer_id: id, offer_recipient_id: id },
      ...{ checked_out_at: time, due_at: time, missing_since: time },
    });
  }

  await phone.engine.pullTools();

  const bytesPerTool = listByteCounts(phone).reduce((sum, count) => sum + count) / 500;
  expect(Math.max(...listByteCounts(phone))).toBeLessThan(MAX_CHUNK_BYTES);
  expect(bytesPerTool * MAX_TOOL_COUNT).toBeLessThan(ANDROID_DATABASE_BYTES * 0.6);
});
