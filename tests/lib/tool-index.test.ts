import fc from 'fast-check';

import type { Tool } from '@/api/generated';
import { ToolIndex } from '@/lib/tool-index';

import { buildTool } from '../../dev/fake-api/records';

function createIndex(...tools: Partial<Tool>[]) {
  const index = new ToolIndex();
  index.putTools(tools.map((fields, position) => buildTool({ id: String(position), ...fields })));
  return index;
}

function listTools(index: ToolIndex) {
  return index.entries.map((entry) => entry.tool);
}

it('sorts by name, ignoring case and accents and comparing numbers by value', () => {
  const names = ['drill', 'Drill 2', 'Drill 10', 'Étagère', 'Extension'];

  const index = createIndex(...[...names].reverse().map((name) => ({ name })));

  expect(listTools(index).map((tool) => tool.name)).toEqual(names);
});

it('sorts tools of one name by tag', () => {
  const index = createIndex({ asset_tag: 'D-10' }, { asset_tag: 'D-9' });

  expect(listTools(index).map((tool) => tool.asset_tag)).toEqual(['D-9', 'D-10']);
});

it('has the same order after any series of updates as when built at once', () => {
  const toolArbitrary = fc
    .record({ id: fc.nat(9).map(String), name: fc.string({ maxLength: 2 }) })
    .map(buildTool);
  const batches = fc.array(fc.uniqueArray(toolArbitrary, { selector: (tool) => tool.id }));

  const property = fc.property(batches, (toolBatches) => {
    const index = new ToolIndex();
    toolBatches.forEach((tools) => index.putTools(tools));

    const latestTools = new Map(toolBatches.flat().map((tool) => [tool.id, tool]));
    expect(listTools(index)).toEqual(listTools(createIndex(...latestTools.values())));
  });
  fc.assert(property, { seed: 1 });
});

describe('a label', () => {
  it('matches exactly', () => {
    const index = createIndex({ qr_value: 'Abc' });

    expect(['Abc', 'abc', 'Abc '].map((label) => index.findByLabel(label)?.id)).toEqual([
      '0',
      undefined,
      undefined,
    ]);
  });

  it('is forgotten when it is unbound', () => {
    const index = createIndex({ qr_value: 'label' });

    index.putTools([buildTool({ id: '0', qr_value: null })]);

    expect(index.findByLabel('label')).toBeUndefined();
  });

  it("stays with its new tool when the old tool's updates arrive late", () => {
    const index = createIndex({ id: 'new', qr_value: 'label', revision: 6 });

    index.putTools([buildTool({ id: 'old', qr_value: 'label', revision: 5 })]);
    expect(index.findByLabel('label')?.id).toBe('new');

    index.putTools([buildTool({ id: 'old', qr_value: null, revision: 6 })]);
    expect(index.findByLabel('label')?.id).toBe('new');
  });
});

describe('typed text', () => {
  const index = createIndex(
    { id: 'tagged', asset_tag: 'É-01' },
    { id: 'labelled', asset_tag: '007', qr_value: 'Label' },
    { id: 'shadowed', asset_tag: 'X', qr_value: 'É-01' },
  );

  it.each([
    ['matches a tag before a label', 'É-01', 'tagged'],
    ['ignores the case, padding and composition of a tag', ' e\u0301-01 ', 'tagged'],
    ['falls back to the label', ' Label ', 'labelled'],
    ['counts leading zeros', '7', undefined],
  ])('%s', (_, text, expectedId) => {
    expect(index.findByTypedText(text)?.id).toBe(expectedId);
  });
});
