import { useState } from 'react';

import type { User } from '@/api/generated';
import { PickerSheet, type PickerFrameProps } from '@/components/nav/picker-sheet';
import { LoadFallback } from '@/components/status/load-fallback';
import { NoMatches } from '@/components/status/no-matches';
import { UserRow } from '@/components/users/user-row';
import { useUsers } from '@/hooks/use-users';
import { searchPeople } from '@/lib/people';

interface UserPickerProps extends PickerFrameProps {
  onSelect: (user: User) => void;
}

/** A sheet that searches all users, including deactivated ones. It is open while mounted. */
export function UserPicker({ onSelect, ...frameProps }: UserPickerProps) {
  const [query, setQuery] = useState('');
  const { data: users, error, refetch } = useUsers();
  return (
    <PickerSheet
      {...frameProps}
      searchLabel="Search by name or email"
      query={query}
      onQueryChange={setQuery}
      items={searchPeople(users ?? [], query)}
      renderRow={(user) => <UserRow user={user} onSelect={onSelect} />}
      emptyState={
        users ? (
          <NoMatches subject="users" message="Check the spelling, or try their email address." />
        ) : (
          <LoadFallback subject="the users" error={error} onRetry={refetch} />
        )
      }
    />
  );
}
