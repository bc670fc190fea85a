import { useState } from 'react';

import type { Tool } from '@/api/generated';
import { FilterPills } from '@/components/forms/filter-pills';
import { SearchField } from '@/components/forms/search-field';
import { ToolCacheGate } from '@/components/status/tool-cache-gate';
import { NoMatchingTools } from '@/components/tools/no-matching-tools';
import { NoTools } from '@/components/tools/no-tools';
import { DEFAULT_TOOL_FILTER, TOOL_FILTERS } from '@/components/tools/tool-filters';
import { ToolRow } from '@/components/tools/tool-row';
import { RowList } from '@/components/ui/list';
import { ScreenBody, ScreenToolbar } from '@/components/ui/screen';
import { useSyncNow } from '@/hooks/use-sync-status';
import { useToolCounts, useTools } from '@/hooks/use-tools';

interface ToolBrowserProps {
  /** The `value` of a filter option. Anything else selects the default. */
  initialFilter?: string;
  onSelect: (tool: Tool) => void;
}

/** The tool list with search and filters. */
export function ToolBrowser({ initialFilter, onSelect }: ToolBrowserProps) {
  const [filterValue, setFilterValue] = useState(initialFilter);
  const selected = TOOL_FILTERS.find(({ value }) => value === filterValue) ?? DEFAULT_TOOL_FILTER;
  const [query, setQuery] = useState('');
  const tools = useTools({ ...selected.filter, query });
  const counts = useToolCounts();
  const { mutateAsync: syncNow } = useSyncNow();

  if (counts.active + counts.retired === 0) {
    return (
      <ScreenBody onRefresh={syncNow}>
        <ToolCacheGate skeletonRowCount={8}>
          <NoTools />
        </ToolCacheGate>
      </ScreenBody>
    );
  }

  const options = TOOL_FILTERS.filter(
    (option) => !option.isHiddenWhenEmpty || counts[option.value] > 0 || option === selected,
  ).map(({ value, label }) => ({ value, label, count: counts[value] }));

  return (
    <>
      <ScreenToolbar>
        <SearchField label="Search by name or tag" value={query} onChange={setQuery} />
        <FilterPills
          label="Status"
          options={options}
          value={selected.value}
          onChange={setFilterValue}
        />
      </ScreenToolbar>
      <RowList
        scrollResetKey={`${selected.value}/${query}`}
        data={tools}
        renderItem={({ item }) => <ToolRow tool={item} onSelect={onSelect} />}
        onRefresh={syncNow}
        ListEmptyComponent={
          <NoMatchingTools query={query} option={selected} onFilterChange={setFilterValue} />
        }
      />
    </>
  );
}
