import { useState } from 'react';

import type { Tool } from '@/api/generated';
import { PickerSheet, type PickerFrameProps } from '@/components/nav/picker-sheet';
import { NoMatches } from '@/components/status/no-matches';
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
  const tools = useTools({ ...filter, query });
  return (
    <PickerSheet
      {...frameProps}
      searchLabel="Search by name or tag"
      query={query}
      onQueryChange={setQuery}
      items={tools}
      renderRow={(tool) => <ToolRow tool={tool} onSelect={onSelect} />}
      emptyState={<NoToolChoices query={query} />}
    />
  );
}

export function NoToolChoices({ query }: { query: string }) {
  if (!query) return <EmptyState icon="hammer-outline" title="No tools to choose from" />;
  return <NoMatches subject="tools" message="Check the spelling, or try the tag." />;
}
