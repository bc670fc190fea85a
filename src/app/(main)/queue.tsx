import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { FailedActionCard } from '@/components/queue/failed-action-card';
import { TryNowFooter } from '@/components/queue/try-now-footer';
import { UnreadableActionsCard } from '@/components/queue/unreadable-actions-card';
import { WaitingActionRow } from '@/components/queue/waiting-action-row';
import { OfflineBanner } from '@/components/status/offline-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { RowGroup } from '@/components/ui/row-group';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useNow } from '@/hooks/use-now';
import { useQueue, useUnreadableActionCount } from '@/hooks/use-queue';
import { useSyncNow, useSyncStatus } from '@/hooks/use-sync-status';
import { formatDayAndTime } from '@/lib/dates';

export default function QueueScreen() {
  const now = useNow();
  const items = useQueue();
  const unreadableCount = useUnreadableActionCount();
  const { lastSyncedAt } = useSyncStatus();
  const { mutateAsync: syncNow } = useSyncNow();
  const attentionItems = items.filter((item) => item.needsAttention);
  const waitingItems = items.filter((item) => !item.needsAttention);
  const subtitle =
    lastSyncedAt === null ? 'Not synced yet' : `Last synced ${formatDayAndTime(lastSyncedAt, now)}`;

  return (
    <Screen>
      <Header title="Offline queue" subtitle={subtitle} onBack={goBack} />
      <ScreenBody onRefresh={syncNow}>
        {waitingItems.length > 0 && (
          <OfflineBanner message="Your work is saved on this phone and will be sent when you're back online." />
        )}
        {attentionItems.length + unreadableCount > 0 && (
          <Section title="Needs your attention">
            {unreadableCount > 0 && <UnreadableActionsCard actionCount={unreadableCount} />}
            {attentionItems.map((item) => (
              <FailedActionCard key={item.action.client_id} item={item} />
            ))}
          </Section>
        )}
        {waitingItems.length > 0 && (
          <Section title="Waiting to send">
            <RowGroup>
              {waitingItems.map((item) => (
                <WaitingActionRow key={item.action.client_id} item={item} />
              ))}
            </RowGroup>
          </Section>
        )}
        {items.length + unreadableCount === 0 && (
          <EmptyState
            icon="cloud-done-outline"
            tone="green"
            title="Nothing waiting to send"
            message="Work you do without signal waits here until you're back online."
          />
        )}
      </ScreenBody>
      {waitingItems.length > 0 && <TryNowFooter />}
    </Screen>
  );
}
