import dayjs from 'dayjs';

import { planReminders } from '@/lib/reminder-plan';

import { buildTool } from '../../dev/fake-api/records';

const NOW = Date.parse('2027-07-12T09:00:00Z');
const DRILL = buildTool({ due_at: '2027-07-13T07:00:00Z', location: 'Shelf A1' });

it('reminds an hour before the due time and at the due time', () => {
  const sharedFields = { body: 'D-01 · Check it in at Shelf A1', toolId: DRILL.id };

  expect(planReminders([DRILL], NOW)).toMatchObject([
    {
      ...sharedFields,
      title: 'Impact Drill is due back in 1 hour',
      date: new Date('2027-07-13T06:00:00Z'),
    },
    {
      ...sharedFields,
      title: 'Impact Drill is due back now',
      date: new Date('2027-07-13T07:00:00Z'),
    },
  ]);
});

it('skips the early reminder when the due time is less than an hour away', () => {
  const tool = { ...DRILL, due_at: '2027-07-12T09:30:00Z' };

  expect(planReminders([tool], NOW)).toMatchObject([{ title: 'Impact Drill is due back now' }]);
});

it.each([
  ['has no due time', { due_at: null }],
  ['is overdue', { due_at: '2027-07-12T08:59:00Z' }],
  ['is missing', { missing_since: '2027-07-12T08:00:00Z' }],
])('plans nothing for a tool that %s', (_state, fields) => {
  expect(planReminders([{ ...DRILL, ...fields }], NOW)).toEqual([]);
});

it('keeps the 64 earliest reminders', () => {
  const tools = Array.from({ length: 50 }, (_, index) =>
    buildTool({
      id: `tool-${index}`,
      due_at: dayjs(NOW)
        .add(50 - index, 'day')
        .toISOString(),
    }),
  );

  const plan = planReminders(tools, NOW);

  expect(plan).toHaveLength(64);
  expect(plan.at(-1)?.date).toEqual(dayjs(NOW).add(32, 'day').toDate());
});
