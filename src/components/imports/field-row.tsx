import { useState } from 'react';

import type { ImportColumn } from '@/api/generated';
import { ColumnPicker } from '@/components/imports/column-picker';
import type { FieldDescription } from '@/components/imports/import-fields';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import { formatSampleValues, getColumnTitle } from '@/lib/import-report';

interface FieldRowProps {
  description: FieldDescription;
  columns: readonly ImportColumn[];
  selectedIndex: number | undefined;
  onSelect: (columnIndex: number | undefined) => void;
}

/** A tool field with the column that fills it. A tap offers the other columns. */
export function FieldRow(props: FieldRowProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label, icon } = props.description;
  const column = props.columns.find(({ index }) => index === props.selectedIndex);
  return (
    <>
      <Row
        leading={<IconTile icon={icon} tone={column ? 'blue' : 'grey'} />}
        title={label}
        subtitle={column ? `From “${getColumnTitle(column)}”` : 'No column'}
        subtitleTone={column && 'blue'}
        onPress={() => setIsPickerOpen(true)}
      >
        {column && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {formatSampleValues(column)}
          </Text>
        )}
      </Row>
      {isPickerOpen && <ColumnPicker {...props} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
