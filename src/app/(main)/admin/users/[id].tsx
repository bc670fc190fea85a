import { useLocalSearchParams } from 'expo-router';

import { EventList } from '@/components/events/event-list';
import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { LoadFallback } from '@/components/status/load-fallback';
import { OfflineNotice } from '@/components/status/offline-notice';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { HeldTools } from '@/components/users/held-tools';
import { UserCard } from '@/components/users/user-card';
import { useEvents } from '@/hooks/use-events';
import { useUserDetail } from '@/hooks/use-users';

export default function UserScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: user, error, refetch, dataUpdatedAt } = useUserDetail(id);
  const history = useEvents({ user: id });

  if (!user) {
    return (
      <Screen>
        <Header title="User" onBack={goBack} />
        <ScreenBody>
          <LoadFallback subject="this user" error={error} onRetry={refetch} />
        </ScreenBody>
      </Screen>
    );
  }

  return (
    <Screen>
      <Header title={user.display_name} subtitle={user.email} onBack={goBack} />
      <OfflineNotice updatedAt={dataUpdatedAt} />
      <EventList query={history} layout="log">
        <UserCard user={user} />
        <HeldTools userId={user.id} />
      </EventList>
    </Screen>
  );
}
