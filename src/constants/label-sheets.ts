import type { LabelSheet } from '@/api/generated';

interface LabelSheetLayout {
  label: string;
  description: string;
  columnCount: number;
  rowCount: number;
}

export const LABEL_SHEET_IDS: readonly LabelSheet[] = ['avery_5160', 'avery_l7163', 'roll_57x32'];

export const LABEL_SHEETS: Record<LabelSheet, LabelSheetLayout> = {
  avery_5160: {
    label: 'Letter',
    description: 'Avery 5160 · 2⅝ × 1 in',
    columnCount: 3,
    rowCount: 10,
  },
  avery_l7163: {
    label: 'A4',
    description: 'Avery L7163 · 99 × 38 mm',
    columnCount: 2,
    rowCount: 7,
  },
  roll_57x32: {
    label: 'Roll',
    description: 'Label printer · 57 × 32 mm',
    columnCount: 1,
    rowCount: 1,
  },
};
