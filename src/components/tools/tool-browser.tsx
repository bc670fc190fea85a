import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import type { Tool } from '@/api/generated';
import { FilterPills } from '@/components/forms/filter-pills';
import { SearchField } from '@/components/forms/search-field';
import { ToolCacheGate } from '@/components/status/tool-cache-gate';
import { NoTools } from '@/components/tools/no-tools';
import { DEFAULT_TOOL_FILTER, TOOL_FILTERS } from '@/components/tools/tool-filters';
import { ToolRow } from '@/components/tools/tool-row';
import { EmptyState } from '@/components/ui/empty-state';
import { RowList } from '@/components/ui/list';
import { ScreenBody, ScreenToolbar } from '@/components/ui/screen';
import { useSyncNow } from '@/hooks/use-sync-status';
import { useToolCounts, useTools } from '@/hooks/use-tools';

/** The tool list with search and filters. The route's `filter` parameter selects the filter. */
export function ToolBrowser({ onSelect }: { onSelect: (tool: Tool) => void }) {
  const params = useLocalSearchParams<{ filter?: string }>();
  const selected = TOOL_FILTERS.find(({ value }) => value === params.filter) ?? DEFAULT_TOOL_FILTER;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const tools = useTools({ ...selected.filter, query: deferredQuery });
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
          onChange={(filter) => router.setParams({ filter })}
        />
      </ScreenToolbar>
      <RowList
        scrollResetKey={`${selected.value}/${deferredQuery}`}
        data={tools}
        renderItem={({ item }) => <ToolRow tool={item} onSelect={onSelect} />}
        onRefresh={syncNow}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="grey"
            title="No matching tools"
            message={query ? 'Check the spelling, or try another filter.' : 'Try another filter.'}
          />
        }
      />
    </>
  );
}
