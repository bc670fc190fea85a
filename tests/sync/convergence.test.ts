import fc from 'fast-check';

import type { Tool } from '@/api/generated';
import type { PendingAction } from '@/lib/pending-action';
import { createPendingEvents } from '@/lib/pending-rows';
import { getFileNames } from '@/sync/action-photos';
import { convertToProblemReport, retryAction } from '@/sync/failed-actions';
import { findLinkedActions } from '@/sync/queue-items';
import { type ActionInput, isAccepted } from '@/sync/submitter';

import { createFakeApi, type FakeApi } from '../../dev/fake-api';

import {
  buildCheckIn,
  buildCheckOut,
  buildFaultyCheckIn,
  buildProblemReport,
  TICKET,
} from './scenario';
import { advanceTime, TestPhone } from './test-phone';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);
const LOSS_PROBABILITY = 0.3;
const MAX_LATENCY_MS = 400;
const LOSSY_ROUTES = [
  'GET /tools',
  'POST /media',
  'POST /tickets',
  'POST /tools/{tool_id}/{action}',
];

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  toolIndex: fc.nat(3),
  command: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom('scan', 'scan_with_issue') },
    { weight: 2, arbitrary: fc.constantFrom('report', 'retry', 'send_as_report', 'restart') },
  ),
  durationMs: fc.constantFrom(0, 100, 500, 5000),
  /** Crashes the app after this many further requests and writes. */
  crashStepCount: fc.oneof(
    { weight: 4, arbitrary: fc.constant(Infinity) },
    { weight: 1, arbitrary: fc.nat(8) },
  ),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Delays every request and reply, and loses each with `LOSS_PROBABILITY`. Returns a cleanup. */
function addPacketLoss(fakeApi: FakeApi, percentages: Iterator<number>) {
  const drawFraction = () => percentages.next().value / 100;
  async function transmitPacket() {
    await new Promise((resolve) => setTimeout(resolve, drawFraction() * MAX_LATENCY_MS));
    return drawFraction() >= LOSS_PROBABILITY;
  }
  const restoreFunctions = LOSSY_ROUTES.map((route) =>
    fakeApi.overrideRoute(route, async (_, runRoute) => {
      if (!(await transmitPacket())) return 'network_error';
      const reply = runRoute();
      return (await transmitPacket()) ? reply : 'timeout';
    }),
  );
  return () => restoreFunctions.forEach((restoreRoute) => restoreRoute());
}

function chooseInput(command: Step['command'], tool: Tool, userId: string): ActionInput {
  if (command !== 'report' && tool.status === 'available') return buildCheckOut(tool);
  if (tool.holder_id !== userId) return buildProblemReport(tool);
  if (command === 'scan') return buildCheckIn(tool);
  if (command === 'scan_with_issue') {
    return { ...buildFaultyCheckIn(tool), payload: { condition: 'issue', ticket: TICKET } };
  }
  return { kind: 'report_missing', toolId: tool.id, payload: { note: 'Gone' } };
}

class RecordingPhone extends TestPhone {
  /** The latest version of every action that storage has ever received. */
  readonly storedActions = new Map<string, PendingAction>();
  /** The actions whose form closed with "done" or "Pending sync". */
  readonly acceptedIds = new Set<string>();
  /** The failed actions that "Send as problem report" discards. */
  readonly discardedIds = new Set<string>();

  constructor(fakeApi: FakeApi) {
    super(fakeApi, fakeApi.database.addUser());
    const { setItem } = this.storage;
    this.storage.setItem = (key, value) => {
      if (key.includes('/queue/')) this.storedActions.set(key, JSON.parse(value));
      return setItem(key, value);
    };
  }

  async runStep({ command, toolIndex, durationMs, crashStepCount }: Step) {
    if (command === 'restart' || !this.process.isAlive) await this.startApp();
    let stepCount = 0;
    this.shouldCrash = () => stepCount++ >= crashStepCount;

    const tool = this.getTools()[toolIndex];
    if (command === 'retry' || command === 'send_as_report') {
      void this.runQueueCommand(command);
    } else if (tool && command !== 'restart') {
      await this.submitAndRecord(chooseInput(command, tool, this.user.id));
    }
    await advanceTime(durationMs);
  }

  /** True if the queue has shown `action` as failed, or it was refused before its form closed. */
  isVisiblyFailed({ client_id, is_failed }: PendingAction) {
    const item = this.getQueue().find(({ action }) => action.client_id === client_id);
    if (item) return item.status === 'failed';
    return this.discardedIds.has(client_id) || (is_failed && !this.acceptedIds.has(client_id));
  }

  private async runQueueCommand(command: 'retry' | 'send_as_report') {
    const { engine } = this;
    const item = this.getQueue().findLast(({ status }) => status === 'failed');
    if (!item) return;
    const { action } = item;
    const otherIds = findLinkedActions(action, engine.queue.getActions())
      .filter((other) => other !== action)
      .map((other) => other.client_id);
    if (command === 'retry') {
      otherIds.forEach((id) => this.discardedIds.delete(id));
      this.discardedIds.delete(action.client_id);
      await retryAction(engine.queue, action.client_id);
    } else if (item.canSendAsReport) {
      otherIds.forEach((id) => this.discardedIds.add(id));
      await convertToProblemReport(engine.queue, action.client_id);
    }
    await engine.syncNow();
  }

  private async submitAndRecord(input: ActionInput) {
    const actionCount = this.storedActions.size;
    const submission = this.submitAction(input);
    await advanceTime();
    const action = [...this.storedActions.values()][actionCount];
    void submission.then((outcome) => {
      if (action && isAccepted(outcome)) this.acceptedIds.add(action.client_id);
    });
  }
}

async function checkPhone(phone: RecordingPhone, { database }: FakeApi) {
  const queue = phone.getQueue();
  expect(queue.filter((item) => item.status !== 'failed' || !item.reason)).toEqual([]);

  const appliedActions = [...phone.storedActions.values()].filter(
    (action) => !phone.isVisiblyFailed(action),
  );
  const expectedEvents = createPendingEvents(appliedActions, (photo) => photo.key ?? '');
  const events = database.events.filter((event) => event.user_id === phone.user.id);
  expect(events.map((event) => [event.type, event.tool_id, event.photo_keys]).sort()).toEqual(
    expectedEvents.map((event) => [event.type, event.tool_id, event.local_photo_uris ?? []]).sort(),
  );
  expect(events.map((event) => event.client_id)).toEqual(
    expect.arrayContaining(appliedActions.map((action) => action.client_id)),
  );

  expect(await phone.photoStore.listPhotos(phone.user.id)).toEqual(
    expect.arrayContaining(queue.flatMap((item) => getFileNames(item.action))),
  );
  expect(new Set(phone.getTools())).toEqual(new Set(database.tools.values()));
}

async function checkConvergence(steps: Step[], percentages: Iterator<number>) {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 1) });
  const fakeApi = createFakeApi();
  while (fakeApi.database.tools.size < 4) fakeApi.database.addTool();
  const phones = Array.from({ length: 3 }, () => new RecordingPhone(fakeApi));
  for (const phone of phones) await phone.startApp();

  const removePacketLoss = addPacketLoss(fakeApi, percentages);
  for (const step of steps) await phones[step.phoneIndex]!.runStep(step);
  removePacketLoss();
  for (const phone of phones) phone.shouldCrash = () => false;
  for (const phone of phones.filter(({ process }) => !process.isAlive)) await phone.startApp();
  // The longest backoff, and then one poll.
  await advanceTime(130_000);

  for (const phone of phones) await checkPhone(phone, fakeApi);
}

// Fixes the backoff's jitter, so that a seed always gives the same run.
beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(0.5));
afterEach(() => jest.restoreAllMocks());

it.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'applies each action once or shows it as failed, and all caches equal the server (seed %i)',
  (seed) => {
    const steps = fc.array(stepArbitrary, { minLength: 20, maxLength: 60, size: 'max' });
    const percentages = fc.infiniteStream(fc.nat(99), { noHistory: true });
    const property = fc.asyncProperty(steps, percentages, checkConvergence);
    return fc.assert(property, { seed, numRuns: 1, unbiased: true });
  },
);
