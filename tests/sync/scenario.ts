import type { Tool } from '@/api/generated';
import type { ActionInput } from '@/sync/submitter';

import { createFakeApi } from '../../dev/fake-api';

import { TestPhone } from './test-phone';

export const CHECK_OUT_ROUTE = 'POST /tools/{tool_id}/check-out';
export const CHECK_IN_ROUTE = 'POST /tools/{tool_id}/check-in';

export const TICKET = {
  title: 'Cracked case',
  description: 'Near the grip',
  severity: 'low',
} as const;

export function buildCheckOut(tool: Tool) {
  return {
    kind: 'check_out',
    toolId: tool.id,
    payload: { condition: 'good' },
  } satisfies ActionInput;
}

export function buildCheckIn(tool: Tool) {
  return {
    kind: 'check_in',
    toolId: tool.id,
    payload: { condition: 'good' },
    returnPhotoUris: ['file:///cache/return.jpg'],
  } satisfies ActionInput;
}

export function buildFaultyCheckIn(tool: Tool) {
  return {
    ...buildCheckIn(tool),
    payload: { condition: 'not_working', ticket: TICKET },
    ticketPhotoUris: ['file:///cache/fault.jpg'],
  } satisfies ActionInput;
}

export function buildProblemReport(tool: Tool) {
  return { kind: 'report_problem', toolId: tool.id, payload: TICKET } satisfies ActionInput;
}

/** Starts Luis's phone. The drill is available, Luis holds the saw, and Maya is the admin. */
export async function startScenario() {
  const fakeApi = createFakeApi();
  const { database, switches, applyAction } = fakeApi;
  const luis = database.addUser({ display_name: 'Luis Ortega' });
  const maya = database.addUser({ display_name: 'Maya Chen', role: 'admin' });
  const drill = database.addTool({ name: 'Impact Drill' });
  const saw = applyAction({ ...buildCheckOut(database.addTool({ name: 'Saw' })), user: luis });
  const setupEventCount = database.events.length;

  const phone = new TestPhone(fakeApi, luis);
  await phone.startApp();

  return {
    fakeApi,
    database,
    phone,
    luis,
    maya,
    drill,
    saw,
    listNewEvents: () => database.events.slice(setupEventCount),
    checkOutAsMaya: (tool: Tool) => applyAction({ ...buildCheckOut(tool), user: maya }),
    checkInAsMaya: (tool: Tool) =>
      applyAction({
        kind: 'check_in',
        toolId: tool.id,
        user: maya,
        payload: { condition: null, force: true, is_back: true },
      }),
    setOnline(isOnline: boolean) {
      switches.isOffline = !isOnline;
      phone.network.emit(isOnline);
      return jest.advanceTimersByTimeAsync(0);
    },
  };
}
