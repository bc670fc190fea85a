import type { Tool } from '@/api/generated';
import { updateToolEntries } from '@/lib/tool-entries';
import { searchTools, type ToolFilter } from '@/lib/tool-search';
import { countTools } from '@/lib/tool-state';

import { buildTool } from '../../dev/fake-api/records';

const NOW = Date.parse('2027-01-08T12:00:00Z');
const PAST = '2027-01-08T11:59:00Z';
const FUTURE = '2027-01-08T12:01:00Z';

function createEntries(...tools: Partial<Tool>[]) {
  const builtTools = tools.map((fields) => buildTool({ qr_value: 'label', ...fields }));
  return updateToolEntries([], builtTools);
}

describe('search', () => {
  it.each<[string, Partial<Tool>]>([
    ['etagere', { name: 'Étagère' }],
    ['ÉTAGÈRE', { name: 'etagere' }],
    ['e\u0301tage\u0300re', { name: 'Étagère' }],
    ['schweissgerat', { name: 'Schweißgerät' }],
    ['1/2”', { name: 'Wrench, 1/2"' }],
    ['1/2', { name: 'Wrench ½' }],
    ['дрель', { name: 'ДРЕЛЬ' }],
    ['  saw   circular ', { name: 'Circular Saw' }],
    ['s-07', { asset_tag: 'S-07' }],
    ['makita saw', { name: 'Saw', manufacturer: 'Makita' }],
    ['dhs680', { model: 'DHS680Z' }],
    ['4471', { serial_number: 'SN-004471' }],
    ['(18v) +', { name: 'Saw (18V) + case' }],
  ])('"%s" finds %j', (query, fields) => {
    const entries = createEntries({ name: 'Ladder' }, fields);

    expect(searchTools(entries, { query }, NOW)).toMatchObject([fields]);
  });

  it.each(['saw ladder', 'saws-07', 'null'])('"%s" does not find Saw S-07', (query) => {
    const entries = createEntries({ name: 'Saw', asset_tag: 'S-07' });

    expect(searchTools(entries, { query }, NOW)).toEqual([]);
  });
});

describe('filters and counts', () => {
  const entries = createEntries(
    { name: 'free' },
    { name: 'bare', qr_value: null },
    { name: 'lost', missing_since: PAST },
    {
      name: 'out',
      status: 'checked_out',
      holder_id: 'luis',
      due_at: FUTURE,
      offer_recipient_id: 'sam',
    },
    { name: 'late', status: 'needs_repair', holder_id: 'luis', due_at: PAST },
    { name: 'written off', status: 'retired', qr_value: null, missing_since: PAST },
  );

  it.each<[ToolFilter, string[]]>([
    [{ statuses: ['available'] }, ['bare', 'free']],
    [{ statuses: ['needs_repair', 'retired'] }, ['late', 'written off']],
    [{ holderId: 'luis' }, ['late', 'out']],
    [{ recipientId: 'sam' }, ['out']],
    [{ isOverdue: true }, ['late']],
    [{ isMissing: true }, ['lost']],
    [{ isUnlabelled: true }, ['bare']],
    [{ isActive: true, query: 'o' }, ['lost', 'out']],
  ])('%j selects %j', (filter, expectedNames) => {
    expect(searchTools(entries, filter, NOW).map((tool) => tool.name)).toEqual(expectedNames);
  });

  it('counts a missing tool as active but not as available', () => {
    expect(countTools(entries, NOW)).toEqual({
      active: 5,
      available: 2,
      checked_out: 1,
      needs_repair: 1,
      retired: 1,
      overdue: 1,
      missing: 1,
      unlabelled: 1,
    });
  });
});
