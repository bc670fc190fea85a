import type { Tool } from '@/api/generated';
import { toolSchema } from '@/api/tool-schema';
import { actionDetailsSchema } from '@/lib/pending-action';
import { predictRefusal, predictTool, type ToolAction } from '@/lib/tool-prediction';

import transitions from '../../contract/tool-transitions.json';
import { buildTool } from '../../dev/fake-api/records';

type Transition = (typeof transitions)[number];

const TIME = '2027-03-13T15:00:00.000Z';

function createTool({
  status,
  holder,
  last_condition,
  is_missing,
  has_offer,
}: Transition['before']) {
  return toolSchema.parse({
    ...buildTool(),
    status,
    last_condition,
    holder_id: holder,
    checkout_id: holder && 'loan',
    missing_since: is_missing ? TIME : null,
    offer_id: has_offer ? 'offer' : null,
  });
}

function createAction(row: Transition['action'], tool: Tool): ToolAction {
  const ticket = row.severity
    ? { title: 'Fault', description: '', severity: row.severity }
    : undefined;
  const holder = row.for_other ? { id: 'other', display_name: 'Other' } : undefined;
  const payload = { ...row, ...ticket, ticket, holder, note: 'Note' };
  return {
    ...actionDetailsSchema.parse({ kind: row.kind, payload }),
    client_id: 'action',
    occurred_at: TIME,
    user: { id: 'actor', display_name: 'Actor', role: row.role === 'admin' ? 'admin' : 'employee' },
    tool,
    photos: row.has_photo ? [{ purpose: 'return' }] : [],
  };
}

function describeTool(tool: Tool) {
  return {
    status: tool.status,
    holder: tool.holder_id,
    last_condition: tool.last_condition,
    is_missing: tool.missing_since !== null,
    has_offer: tool.offer_id !== null,
  };
}

it.each(transitions)('$name', ({ before, action, after, error }) => {
  const tool = createTool(before);
  const toolAction = createAction(action, tool);

  expect(predictRefusal(tool, toolAction)).toBe(error);
  expect(describeTool(predictTool(tool, toolAction))).toEqual(after);
});

it('sets the due time to 24 hours for each default due day', () => {
  const tool = buildTool({ default_due_days: 3 });
  const checkOut = transitions.find(({ action }) => action.kind === 'check_out')!.action;

  const { due_at } = predictTool(tool, createAction(checkOut, tool));

  expect(due_at).toBe('2027-03-16T15:00:00.000Z');
});
