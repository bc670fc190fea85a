import { View } from 'react-native';

import type { LabelSheet } from '@/api/generated';
import { SegmentedControl } from '@/components/forms/segmented-control';
import { LabelSample } from '@/components/labels/label-sample';
import { SheetPreview } from '@/components/labels/sheet-preview';
import { Text } from '@/components/ui/text';
import { LABEL_SHEET_IDS, LABEL_SHEETS } from '@/constants/label-sheets';
import { getLabelsPerSheet, type LabelBatch } from '@/lib/label-batch';

const SHEET_OPTIONS = LABEL_SHEET_IDS.map((sheet) => ({
  value: sheet,
  label: LABEL_SHEETS[sheet].label,
}));

interface SheetOptionsProps {
  batch: LabelBatch;
  onSheetChange: (sheet: LabelSheet) => void;
  onStartChange: (startIndex: number) => void;
}

/** The choice of label stock, and of the first free label on it. */
export function SheetOptions({ batch, onSheetChange, onStartChange }: SheetOptionsProps) {
  const { sheet } = batch;
  const isRoll = getLabelsPerSheet(sheet) === 1;
  return (
    <>
      <SegmentedControl
        label="Label sheet"
        options={SHEET_OPTIONS}
        value={sheet}
        onChange={onSheetChange}
      />
      <View>
        <Text variant="subheading">{LABEL_SHEETS[sheet].description}</Text>
        <Text variant="caption" color="muted">
          Print at actual size (100%).
          {!isRoll && ' On a partly used sheet, tap the first free label.'}
        </Text>
      </View>
      {isRoll ? (
        <LabelSample tool={batch.tools?.[0]} />
      ) : (
        <SheetPreview batch={batch} onStartChange={onStartChange} />
      )}
    </>
  );
}
