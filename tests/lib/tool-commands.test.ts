import type { Tool } from '@/api/generated';
import { getToolCommands } from '@/lib/tool-commands';

import { buildTool } from '../../dev/fake-api/records';

const HOLDER = { id: 'holder', role: 'employee' } as const;
const COLLEAGUE = { id: 'colleague', role: 'employee' } as const;
const ADMIN = { id: 'admin', role: 'admin' } as const;

const HELD = { status: 'checked_out', holder_id: HOLDER.id } as const;
const MISSING = { missing_since: '2027-07-12T09:00:00Z' };

const STATES = {
  available: {},
  held: HELD,
  offered: { ...HELD, offer_id: 'offer', offer_recipient_id: COLLEAGUE.id },
  'held and missing': { ...HELD, ...MISSING },
  'held and faulty': { ...HELD, status: 'needs_repair' },
  missing: MISSING,
  faulty: { status: 'needs_repair' },
  retired: { status: 'retired' },
} satisfies Record<string, Partial<Tool>>;

it.each([
  ['held', ['report_problem', 'check_in'], ['offer_transfer', 'report_missing']],
  ['offered', ['report_problem', 'check_in'], ['cancel_transfer', 'report_missing']],
  ['held and missing', ['mark_found'], ['check_in', 'report_problem']],
  ['held and faulty', ['report_problem', 'check_in'], ['report_missing']],
] as const)('gives the holder of a tool that is %s the footer %j', (state, footer, menu) => {
  expect(getToolCommands(buildTool(STATES[state]), HOLDER, 0)).toMatchObject({ footer, menu });
});

it.each([
  ['available', ['report_problem', 'check_out'], []],
  ['held', ['report_problem'], []],
  ['offered', ['decline_transfer', 'accept_transfer'], ['report_problem']],
  ['held and missing', ['mark_found'], ['report_problem']],
  ['missing', ['mark_found'], ['check_out', 'report_problem']],
  ['faulty', ['report_problem'], []],
  ['retired', [], []],
] as const)('gives a colleague, for a tool that is %s, the footer %j', (state, footer, menu) => {
  expect(getToolCommands(buildTool(STATES[state]), COLLEAGUE, 0)).toMatchObject({ footer, menu });
});

it.each([
  ['available', ['report_missing', 'edit', 'print_label', 'retire']],
  [
    'offered',
    ['force_check_in', 'change_due_time', 'report_missing', 'edit', 'print_label', 'retire'],
  ],
  [
    'held and missing',
    ['force_check_in', 'change_due_time', 'report_problem', 'edit', 'print_label', 'write_off'],
  ],
  ['retired', ['edit']],
] as const)('gives an admin, for a tool that is %s, the menu %j', (state, menu) => {
  expect(getToolCommands(buildTool(STATES[state]), ADMIN, 0).menu).toEqual(menu);
});

it.each([
  ['held', ['offer_transfer', 'check_in']],
  ['offered', ['cancel_transfer', 'check_in']],
  ['held and missing', ['mark_found', 'check_in']],
  ['held and faulty', ['check_in']],
] as const)("gives the holder's card of a tool that is %s %j", (state, card) => {
  expect(getToolCommands(buildTool(STATES[state]), HOLDER).card).toEqual(card);
});

it.each([
  [0, ['confirm_good']],
  [1, ['report_problem']],
  [undefined, ['report_problem']],
])('gives an admin, for a faulty tool with %s open tickets, the footer %j', (count, footer) => {
  expect(getToolCommands(buildTool(STATES.faulty), ADMIN, count).footer).toEqual(footer);
});

it('gives an admin no forced check-in of their own tool', () => {
  const tool = buildTool({ ...HELD, holder_id: ADMIN.id });

  expect(getToolCommands(tool, ADMIN).all).not.toContain('force_check_in');
});
