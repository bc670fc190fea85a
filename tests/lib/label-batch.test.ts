import { buildLabelBatch } from '@/lib/label-batch';

it.each([
  { sheet: 'avery_5160', startIndex: 0, labelCount: 990 },
  { sheet: 'avery_5160', startIndex: 25, labelCount: 995 },
  { sheet: 'avery_l7163', startIndex: 0, labelCount: 994 },
  { sheet: 'roll_57x32', startIndex: 0, labelCount: 1000 },
] as const)(
  'ends a batch on $sheet from index $startIndex with a full sheet',
  ({ labelCount, ...position }) => {
    const batch = buildLabelBatch({ blankCount: 1500 }, { ...position, offset: 0 });

    expect(batch).toMatchObject({ labelCount, remainingCount: 1500 - labelCount });
  },
);

it('keeps 1,000 labels in one batch', () => {
  const batch = buildLabelBatch(
    { blankCount: 1000 },
    { sheet: 'avery_5160', startIndex: 0, offset: 0 },
  );

  expect(batch).toMatchObject({ labelCount: 1000, remainingCount: 0 });
});

it('counts the sheet that a late start adds', () => {
  const batch = buildLabelBatch(
    { blankCount: 2 },
    { sheet: 'avery_5160', startIndex: 29, offset: 0 },
  );

  expect(batch.sheetCount).toBe(2);
});
