import type { LabelPdfRequest, LabelSheet, Tool } from '@/api/generated';
import { LABEL_SHEETS } from '@/constants/label-sheets';
import { MAX_LABEL_COUNT } from '@/constants/limits';

/** What to print: a label for each tool, or blanks to bind later. */
export type LabelSource = { tools: readonly Tool[] } | { blankCount: number };

interface BatchPosition {
  sheet: LabelSheet;
  /** The first free label on the first sheet. */
  startIndex: number;
  /** How many of the source's labels went into earlier batches. */
  offset: number;
}

/** The labels of one PDF. */
export interface LabelBatch extends BatchPosition {
  /** Null for blank labels. */
  tools: readonly Tool[] | null;
  labelCount: number;
  sheetCount: number;
  /** How many labels are left for later batches. */
  remainingCount: number;
}

export function getLabelsPerSheet(sheet: LabelSheet): number {
  return LABEL_SHEETS[sheet].columnCount * LABEL_SHEETS[sheet].rowCount;
}

/** Letter paper is usual in the Americas, and A4 elsewhere. */
export function getDefaultSheet(timeZone: string): LabelSheet {
  return timeZone.startsWith('America/') ? 'avery_5160' : 'avery_l7163';
}

/** A batch that is not the last ends with a full sheet, so that no label is wasted. */
export function buildLabelBatch(source: LabelSource, position: BatchPosition): LabelBatch {
  const { sheet, startIndex, offset } = position;
  const labelsPerSheet = getLabelsPerSheet(sheet);
  const unprintedCount = ('tools' in source ? source.tools.length : source.blankCount) - offset;
  const labelCount =
    unprintedCount <= MAX_LABEL_COUNT
      ? unprintedCount
      : MAX_LABEL_COUNT - ((startIndex + MAX_LABEL_COUNT) % labelsPerSheet);
  return {
    ...position,
    tools: 'tools' in source ? source.tools.slice(offset, offset + labelCount) : null,
    labelCount,
    sheetCount: Math.ceil((startIndex + labelCount) / labelsPerSheet),
    remainingCount: unprintedCount - labelCount,
  };
}

export function buildPdfRequest({
  tools,
  labelCount,
  sheet,
  startIndex,
}: LabelBatch): LabelPdfRequest {
  const content = tools ? { tool_ids: tools.map((tool) => tool.id) } : { blank_count: labelCount };
  return { ...content, sheet, start_index: startIndex };
}
