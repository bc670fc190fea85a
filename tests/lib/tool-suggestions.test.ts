import { listUsedValues, selectSuggestions, suggestNextTag } from '@/lib/tool-suggestions';

import { buildTool } from '../../dev/fake-api/records';

it.each([
  ['D-01', 'D-02'],
  ['D-99', 'D-100'],
  ['00120', '00121'],
  ['2024-009-B', '2024-010-B'],
  ['90071992547409930', '90071992547409931'],
  ['DRILL', ''],
])('follows the tag "%s" with "%s"', (tag, expected) => {
  expect(suggestNextTag(tag, () => false)).toBe(expected);
});

it('skips the tags that are taken', () => {
  expect(suggestNextTag('D-01', (tag) => ['D-02', 'D-03'].includes(tag))).toBe('D-04');
});

it('lists the most used value first', () => {
  const tools = ['Saws', 'Drills', null, 'Drills'].map((category) => buildTool({ category }));

  expect(listUsedValues(tools, 'category')).toEqual(['Drills', 'Saws']);
});

it('narrows the suggestions by the text, ignoring case and accents', () => {
  expect(selectSuggestions(['Van 2', 'Étagère A'], 'eta')).toEqual(['Étagère A']);
});

it('offers the alternatives to a whole value', () => {
  expect(selectSuggestions(['Drills', 'Saws'], 'Saws')).toEqual(['Drills', 'Saws']);
});
