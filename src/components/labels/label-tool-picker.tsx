import { useState } from 'react';

import type { Tool } from '@/api/generated';
import { CheckboxRow } from '@/components/forms/checkbox-row';
import { PickerSheet } from '@/components/nav/picker-sheet';
import { NoToolChoices } from '@/components/tools/tool-picker';
import { ToolTile } from '@/components/tools/tool-tile';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useTools } from '@/hooks/use-tools';
import { formatNumber, joinDetails } from '@/lib/text';

interface LabelToolPickerProps {
  onConfirm: (tools: Tool[]) => void;
  onClose: () => void;
}

/** A choice of several tools. The selection is kept across searches. */
export function LabelToolPicker({ onConfirm, onClose }: LabelToolPickerProps) {
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<ReadonlyMap<string, Tool>>(new Map());
  const tools = useTools({ isActive: true, query });
  const areAllSelected = tools.length > 0 && tools.every((tool) => selection.has(tool.id));

  function setSelected(changedTools: readonly Tool[], isSelected: boolean) {
    const newSelection = new Map(selection);
    for (const tool of changedTools) {
      if (isSelected) newSelection.set(tool.id, tool);
      else newSelection.delete(tool.id);
    }
    setSelection(newSelection);
  }

  return (
    <PickerSheet
      title="Choose tools"
      subtitle={`${formatNumber(selection.size)} selected`}
      searchLabel="Search by name or tag"
      query={query}
      onQueryChange={setQuery}
      onClose={onClose}
      items={tools}
      renderRow={(tool) => (
        <CheckboxRow
          leading={<ToolTile tool={tool} tone={selection.has(tool.id) ? 'blue' : 'grey'} />}
          title={tool.name}
          subtitle={joinDetails(
            tool.asset_tag,
            tool.location,
            tool.qr_value === null && 'No label yet',
          )}
          isChecked={selection.has(tool.id)}
          onChange={(isChecked) => setSelected([tool], isChecked)}
        />
      )}
      emptyState={<NoToolChoices query={query} />}
      footer={
        <ButtonRow>
          <Button
            label={areAllSelected ? 'Select none' : 'Select all'}
            variant="neutral"
            isDisabled={tools.length === 0}
            onPress={() => setSelected(tools, !areAllSelected)}
          />
          <Button
            label="Continue"
            isDisabled={selection.size === 0}
            onPress={() => onConfirm([...selection.values()])}
          />
        </ButtonRow>
      }
    />
  );
}
