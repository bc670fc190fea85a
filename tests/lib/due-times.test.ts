import { moveToDay, sortByDueTime, suggestDueTime } from '@/lib/due-times';

import { buildTool } from '../../dev/fake-api/records';

const NOW = Date.parse('2027-03-12T09:00');

it('sorts the earliest due time first and tools without one last', () => {
  const tools = [
    buildTool({ name: 'Drill' }),
    buildTool({ name: 'Ladder', due_at: '2027-03-14T09:00:00Z' }),
    buildTool({ name: 'Level' }),
    buildTool({ name: 'Saw', due_at: '2027-03-10T09:00:00Z' }),
  ];

  expect(sortByDueTime(tools).map(({ name }) => name)).toEqual(['Saw', 'Ladder', 'Drill', 'Level']);
});

it('keeps the local time of day when it moves a time to another day', () => {
  expect(moveToDay(new Date('2027-01-05T07:12:45'), 7, NOW)).toEqual(new Date('2027-03-19T07:12'));
});

it.each([
  ['a future due time', '2027-03-20T07:12', '2027-03-20T07:12'],
  ['a past due time', '2027-03-10T07:12', '2027-03-13T07:12'],
  ['no due time', null, '2027-03-13T17:00'],
])('suggests a time in the future for a loan with %s', (_state, dueAt, expectedTime) => {
  expect(suggestDueTime(dueAt, NOW)).toEqual(new Date(expectedTime));
});
