import { useState } from 'react';

import type { Colleague } from '@/api/generated';
import { RadioRow } from '@/components/forms/radio-row';
import { SearchField } from '@/components/forms/search-field';
import { LoadFallback } from '@/components/status/load-fallback';
import { NoMatches } from '@/components/status/no-matches';
import { Avatar } from '@/components/ui/avatar';
import { EmptyState } from '@/components/ui/empty-state';
import { RowList } from '@/components/ui/list';
import { ScreenBody, ScreenToolbar } from '@/components/ui/screen';
import { useColleagues } from '@/hooks/use-colleagues';
import { useSession } from '@/hooks/use-session';
import { createTextMatcher, foldText } from '@/lib/search-text';
import { formatUserName } from '@/lib/text';

export interface ColleagueListProps {
  selectedId: string | undefined;
  onSelect: (colleague: Colleague) => void;
  /** Lists the signed-in user too, first. */
  includesSelf?: boolean;
}

/** A searchable single choice between the active users. Fills a full-height sheet. */
export function ColleagueList({ selectedId, onSelect, includesSelf = false }: ColleagueListProps) {
  const { user } = useSession();
  const { data, error, refetch } = useColleagues();
  const [query, setQuery] = useState('');
  const others = data?.filter(({ id }) => id !== user.id) ?? [];
  const self = { id: user.id, display_name: user.display_name };
  const colleagues = includesSelf ? [self, ...others] : others;

  if (!data) {
    return (
      <ScreenBody>
        <LoadFallback subject="your colleagues" error={error} onRetry={refetch} />
      </ScreenBody>
    );
  }
  if (colleagues.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="No colleagues yet"
        message="People appear here once they've been invited and have signed in."
      />
    );
  }

  const matchesQuery = createTextMatcher(query);
  return (
    <>
      <ScreenToolbar>
        <SearchField label="Search by name" value={query} onChange={setQuery} />
      </ScreenToolbar>
      <RowList
        scrollResetKey={query}
        data={colleagues.filter((colleague) => matchesQuery(foldText(colleague.display_name)))}
        renderItem={({ item }) => (
          <RadioRow
            leading={
              <Avatar name={item.display_name} tone={item.id === selectedId ? 'blue' : 'grey'} />
            }
            title={formatUserName(item.display_name, item.id === user.id)}
            isSelected={item.id === selectedId}
            onSelect={() => onSelect(item)}
          />
        )}
        ListEmptyComponent={
          <NoMatches subject="colleagues" message="Check the spelling and try again." />
        }
      />
    </>
  );
}
