import { View } from 'react-native';

import type { Tool } from '@/api/generated';
import { RadioButton } from '@/components/forms/radio-button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { LABEL_SHEETS } from '@/constants/label-sheets';
import { FIXED_COLORS, type ForegroundColor, SHADOW, SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { LabelBatch } from '@/lib/label-batch';

interface SheetPreviewProps {
  batch: LabelBatch;
  onStartChange: (startIndex: number) => void;
}

/** The batch's first sheet. A tap on a label makes it the first one to print. */
export function SheetPreview(props: SheetPreviewProps) {
  const styles = useStyles();
  const { columnCount, rowCount } = LABEL_SHEETS[props.batch.sheet];
  return (
    <View role="radiogroup" aria-label="First free label" style={styles.sheet}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <LabelCell key={columnIndex} rowIndex={rowIndex} columnIndex={columnIndex} {...props} />
          ))}
        </View>
      ))}
    </View>
  );
}

/** `labelIndex` counts from the first printed label. */
function getCellKind(labelIndex: number, labelCount: number) {
  if (labelIndex < 0) return 'used';
  if (labelIndex === 0) return 'first';
  return labelIndex < labelCount ? 'printed' : 'free';
}

interface LabelCellProps extends SheetPreviewProps {
  rowIndex: number;
  columnIndex: number;
}

function LabelCell({ batch, rowIndex, columnIndex, onStartChange }: LabelCellProps) {
  const styles = useStyles();
  const cellIndex = rowIndex * LABEL_SHEETS[batch.sheet].columnCount + columnIndex;
  const labelIndex = cellIndex - batch.startIndex;
  const kind = getCellKind(labelIndex, batch.labelCount);
  return (
    <RadioButton
      label={`Row ${rowIndex + 1}, column ${columnIndex + 1}`}
      isSelected={kind === 'first'}
      onSelect={() => onStartChange(cellIndex)}
      style={[styles.cell, styles[kind]]}
    >
      {(kind === 'first' || kind === 'printed') && (
        <CellContent tool={batch.tools?.[labelIndex]} color={kind === 'first' ? 'white' : 'blue'} />
      )}
    </RadioButton>
  );
}

function CellContent({ tool, color }: { tool: Tool | undefined; color: ForegroundColor }) {
  const styles = useStyles();
  const textProps = { color, numberOfLines: 1, allowFontScaling: false };
  return (
    <>
      <Icon name="qr-code-sharp" size={22} color={color} />
      <View style={styles.texts}>
        <Text variant="captionStrong" {...textProps}>
          {tool?.asset_tag ?? 'Blank'}
        </Text>
        {tool && (
          <Text variant="caption" {...textProps}>
            {tool.name}
          </Text>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  sheet: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: theme.divider,
    backgroundColor: theme.card,
    boxShadow: SHADOW.card,
  },
  row: { flexDirection: 'row', gap: SPACING.xs },
  cell: {
    flex: 1,
    height: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  used: { borderColor: theme.fieldBorder, borderStyle: 'dashed', opacity: 0.5 },
  first: { backgroundColor: FIXED_COLORS.brand },
  printed: { backgroundColor: theme.tint.blue },
  free: { backgroundColor: theme.inset },
  texts: { flex: 1 },
}));
