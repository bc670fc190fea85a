import { View } from 'react-native';

import type { ImportColumn } from '@/api/generated';
import { RadioRow } from '@/components/forms/radio-row';
import type { FieldDescription } from '@/components/imports/import-fields';
import { OverlaySheet } from '@/components/nav/sheet';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { triggerSelectionHaptic } from '@/device/haptics';
import { formatSampleValues, getColumnTitle } from '@/lib/import-report';

interface ColumnPickerProps {
  description: FieldDescription;
  columns: readonly ImportColumn[];
  selectedIndex: number | undefined;
  /** Receives undefined if the field is not to be imported. */
  onSelect: (columnIndex: number | undefined) => void;
  onClose: () => void;
}

export function ColumnPicker({
  description,
  columns,
  selectedIndex,
  onSelect,
  onClose,
}: ColumnPickerProps) {
  function selectColumn(columnIndex?: number) {
    triggerSelectionHaptic();
    onSelect(columnIndex);
    onClose();
  }

  return (
    <OverlaySheet
      title={`Column for ${description.label}`}
      subtitle={description.hint}
      onClose={onClose}
      footer={<Button label="Use no column" variant="neutral" onPress={selectColumn} />}
    >
      <View role="radiogroup" aria-label="Columns">
        <RowGroup>
          {columns.map((column) => (
            <ColumnRow
              key={column.index}
              column={column}
              isSelected={column.index === selectedIndex}
              onPress={() => selectColumn(column.index)}
            />
          ))}
        </RowGroup>
      </View>
    </OverlaySheet>
  );
}

interface ColumnRowProps {
  column: ImportColumn;
  isSelected: boolean;
  onPress: () => void;
}

function ColumnRow({ column, isSelected, onPress }: ColumnRowProps) {
  const tone = isSelected ? 'blue' : 'grey';
  return (
    <RadioRow
      leading={
        <Tile tone={tone}>
          <Text variant="subheading" color={tone} allowFontScaling={false}>
            {column.letter}
          </Text>
        </Tile>
      }
      title={getColumnTitle(column)}
      subtitle={formatSampleValues(column)}
      isSelected={isSelected}
      onSelect={onPress}
    />
  );
}
