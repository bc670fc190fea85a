import { useDeferredValue, useState } from 'react';

import type { Tool } from '@/api/generated';
import { PickerSheet, type PickerFrameProps } from '@/components/nav/picker-sheet';
import { ToolRow } from '@/components/tools/tool-row';
import { EmptyState } from '@/components/ui/empty-state';
import { useTools } from '@/hooks/use-tools';
import type { ToolFilter } from '@/lib/tool-search';

interface ToolPickerProps extends PickerFrameProps {
  /** Without it, retired tools are listed too. */
  filter?: ToolFilter;
  onSelect: (tool: Tool) => void;
}

/** A sheet that searches the tool cache. It is open while mounted, also after `onSelect`. */
export function ToolPicker({ filter, onSelect, ...frameProps }: ToolPickerProps) {
  const [query, setQuery] = useState('');
  const tools = useTools({ ...filter, query: useDeferredValue(query) });
  return (
    <PickerSheet
      {...frameProps}
      searchLabel="Search by name or tag"
      query={query}
      onQueryChange={setQuery}
      items={tools}
      renderRow={(tool) => <ToolRow tool={tool} onSelect={onSelect} />}
      emptyState={
        query ? (
          <EmptyState
            icon="search"
            tone="grey"
            title="No matching tools"
            message="Check the spelling, or try the tag."
          />
        ) : (
          <EmptyState icon="hammer-outline" title="No tools to choose from" />
        )
      }
    />
  );
}
