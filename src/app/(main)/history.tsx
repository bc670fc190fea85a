import { EventList } from '@/components/events/event-list';
import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { OfflineNotice } from '@/components/status/offline-notice';
import { Screen } from '@/components/ui/screen';
import { useEvents } from '@/hooks/use-events';
import { useSession } from '@/hooks/use-session';

export default function HistoryScreen() {
  const { user } = useSession();
  const history = useEvents({ user: user.id });
  return (
    <Screen>
      <Header title="My history" subtitle="Your check-outs, returns and reports" onBack={goBack} />
      <OfflineNotice updatedAt={history.dataUpdatedAt} />
      <EventList query={history} layout="log" />
    </Screen>
  );
}
