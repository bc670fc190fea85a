import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Colleague } from '@/api/generated';
import { SearchField } from '@/components/forms/search-field';
import { LoadFallback } from '@/components/status/load-fallback';
import { NoMatches } from '@/components/status/no-matches';
import { Avatar } from '@/components/ui/avatar';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { RowList } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { ScreenBody, ScreenToolbar } from '@/components/ui/screen';
import { triggerSelectionHaptic } from '@/device/haptics';
import { useColleagues } from '@/hooks/use-colleagues';
import { useSession } from '@/hooks/use-session';
import { createTextMatcher, foldText } from '@/lib/search-text';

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
          <ColleagueRow colleague={item} isSelected={item.id === selectedId} onSelect={onSelect} />
        )}
        ListEmptyComponent={
          <NoMatches subject="colleagues" message="Check the spelling and try again." />
        }
      />
    </>
  );
}

interface ColleagueRowProps extends Pick<ColleagueListProps, 'onSelect'> {
  colleague: Colleague;
  isSelected: boolean;
}

function ColleagueRow({ colleague, isSelected, onSelect }: ColleagueRowProps) {
  const { user } = useSession();
  const name = colleague.display_name;
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      leading={<Avatar name={name} tone={isSelected ? 'blue' : 'grey'} />}
      title={colleague.id === user.id ? `${name} (you)` : name}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'blue' : 'muted'}
        />
      }
      onPress={() => {
        triggerSelectionHaptic();
        Keyboard.dismiss();
        onSelect(colleague);
      }}
    />
  );
}
