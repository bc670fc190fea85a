import { router } from 'expo-router';
import { useState } from 'react';

import type { Invite, User } from '@/api/generated';
import { FilterPills, type FilterOption } from '@/components/forms/filter-pills';
import { SearchField } from '@/components/forms/search-field';
import { InviteRow } from '@/components/invites/invite-row';
import { InviteSheet } from '@/components/invites/invite-sheet';
import { NoMatches } from '@/components/status/no-matches';
import { EmptyState } from '@/components/ui/empty-state';
import { RowList } from '@/components/ui/list';
import { ScreenToolbar } from '@/components/ui/screen';
import { PERSON_STATUSES } from '@/components/users/appearance';
import { UserRow } from '@/components/users/user-row';
import { searchPeople, type Person } from '@/lib/people';

type StatusFilter = Person['status'] | 'all';

const STATUS_FILTERS: StatusFilter[] = ['all', 'active', 'invited', 'deactivated'];

function filterPeople(people: readonly Person[], filter: StatusFilter): Person[] {
  return people.filter((person) => filter === 'all' || person.status === filter);
}

function listFilterOptions(people: readonly Person[]): FilterOption<StatusFilter>[] {
  return STATUS_FILTERS.map((value) => ({
    value,
    label: value === 'all' ? 'All' : PERSON_STATUSES[value].label,
    count: filterPeople(people, value).length,
  }));
}

function openUser({ id }: User): void {
  router.navigate({ pathname: '/admin/users/[id]', params: { id } });
}

interface PeopleListProps {
  people: readonly Person[];
  onRefresh: () => Promise<unknown>;
}

export function PeopleList({ people, onRefresh }: PeopleListProps) {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StatusFilter>('all');
  const [openInvite, setOpenInvite] = useState<Invite | null>(null);

  return (
    <>
      <ScreenToolbar>
        <SearchField label="Search by name or email" value={query} onChange={setQuery} />
        <FilterPills
          label="Status"
          options={listFilterOptions(people)}
          value={filter}
          onChange={setFilter}
        />
      </ScreenToolbar>
      <RowList
        scrollResetKey={`${filter}/${query}`}
        data={searchPeople(filterPeople(people, filter), query)}
        getItemType={(person) => person.status}
        renderItem={({ item }) =>
          item.status === 'invited' ? (
            <InviteRow invite={item} onSelect={setOpenInvite} />
          ) : (
            <UserRow user={item} onSelect={openUser} />
          )
        }
        onRefresh={onRefresh}
        ListEmptyComponent={
          <NoMatches
            subject="users"
            message={filter === 'all' ? 'Check the spelling.' : 'Try another filter.'}
          />
        }
        ListFooterComponent={people.length === 1 && filter === 'all' && !query ? NoTeam : null}
      />
      {openInvite && <InviteSheet invite={openInvite} onClose={() => setOpenInvite(null)} />}
    </>
  );
}

function NoTeam() {
  return (
    <EmptyState
      icon="people-outline"
      title="It's just you so far"
      message="Invite your team, so that they can check tools out and in."
      action={{
        label: 'Invite your team',
        icon: 'person-add',
        onPress: () => router.navigate('/admin/users/invite'),
      }}
    />
  );
}
