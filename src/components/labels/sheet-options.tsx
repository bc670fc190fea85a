import { View } from 'react-native';

import type { LabelSheet } from '@/api/generated';
import { SegmentedControl } from '@/components/forms/segmented-control';
import { LabelSample } from '@/components/labels/label-sample';
import { SheetPreview } from '@/components/labels/sheet-preview';
import { Text } from '@/components/ui/text';
import { LABEL_SHEETS } from '@/constants/label-sheets';
import { type BatchPosition, getLabelsPerSheet, type LabelBatch } from '@/lib/label-batch';

const SHEETS: readonly LabelSheet[] = ['avery_5160', 'avery_l7163', 'roll_57x32'];
const SHEET_OPTIONS = SHEETS.map((sheet) => ({ value: sheet, label: LABEL_SHEETS[sheet].label }));

interface SheetOptionsProps {
  batch: LabelBatch;
  onChange: (position: BatchPosition) => void;
}

/** The choice of label stock, and of the first free label on it. */
export function SheetOptions({ batch, onChange }: SheetOptionsProps) {
  const { sheet, offset } = batch;
  const isRoll = getLabelsPerSheet(sheet) === 1;
  return (
    <>
      <SegmentedControl
        label="Label sheet"
        options={SHEET_OPTIONS}
        value={sheet}
        onChange={(newSheet) => onChange({ sheet: newSheet, startIndex: 0, offset })}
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
        <SheetPreview
          batch={batch}
          onStartChange={(startIndex) => onChange({ sheet, startIndex, offset })}
        />
      )}
    </>
  );
}
