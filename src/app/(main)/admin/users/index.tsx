import { router } from 'expo-router';

import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { LoadFallback } from '@/components/status/load-fallback';
import { OfflineNotice } from '@/components/status/offline-notice';
import { IconButton } from '@/components/ui/icon-button';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { PeopleList } from '@/components/users/people-list';
import { useInvites } from '@/hooks/use-invites';
import { useUsers } from '@/hooks/use-users';
import { formatHeadcount, listPeople } from '@/lib/people';

export default function UsersScreen() {
  const users = useUsers();
  const invites = useInvites();
  const refetchPeople = () => Promise.all([users.refetch(), invites.refetch()]);

  return (
    <Screen>
      <Header
        title="Users"
        subtitle={users.data && formatHeadcount(users.data, invites.data)}
        onBack={goBack}
        action={
          <IconButton
            icon="person-add"
            label="Invite people"
            variant="tinted"
            onPress={() => router.navigate('/admin/users/invite')}
          />
        }
      />
      <OfflineNotice updatedAt={users.dataUpdatedAt} />
      {users.data && invites.data ? (
        <PeopleList people={listPeople(users.data, invites.data)} onRefresh={refetchPeople} />
      ) : (
        <ScreenBody onRefresh={refetchPeople}>
          <LoadFallback
            subject="the users"
            error={users.error ?? invites.error}
            onRetry={refetchPeople}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
