import { NoMatches } from '@/components/status/no-matches';
import type { ToolFilterOption } from '@/components/tools/tool-filters';
import { EmptyState } from '@/components/ui/empty-state';
import { useTools } from '@/hooks/use-tools';
import { formatCount } from '@/lib/text';

interface NoMatchingToolsProps {
  query: string;
  option: ToolFilterOption;
  onFilterChange: (value: ToolFilterOption['value']) => void;
}

/** The empty state of a filtered tool list. It leads to the matches that the filter excludes. */
export function NoMatchingTools({ query, option, onFilterChange }: NoMatchingToolsProps) {
  const matches = useTools({ query });
  if (query.trim() === '') return <EmptyState icon="hammer-outline" title={option.emptyTitle} />;
  if (matches.length === 0) {
    return <NoMatches subject="tools" message="Check the spelling, or try the tag." />;
  }

  const activeCount = matches.filter((tool) => tool.status !== 'retired').length;
  const action =
    activeCount > 0
      ? {
          label: `Show ${formatCount(activeCount, 'other tool')}`,
          onPress: () => onFilterChange('active'),
        }
      : {
          label: `Show ${formatCount(matches.length, 'retired tool')}`,
          onPress: () => onFilterChange('retired'),
        };
  return (
    <NoMatches
      subject="tools here"

      action={action}
    />
  );
}
