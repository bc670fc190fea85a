import { AttentionCounts } from '@/components/admin/attention-counts';
import { AvailabilityCard } from '@/components/admin/availability-card';
import { FirstSteps } from '@/components/admin/first-steps';
import { ManageLinks } from '@/components/admin/manage-links';
import { Header } from '@/components/nav/header';
import { OfflineNotice } from '@/components/status/offline-notice';
import { ToolCacheGate } from '@/components/status/tool-cache-gate';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { useSession } from '@/hooks/use-session';
import { useSyncNow } from '@/hooks/use-sync-status';
import { useToolCounts } from '@/hooks/use-tools';

export default function AdminScreen() {
  const { organisation } = useSession();
  const counts = useToolCounts();
  const { mutateAsync: syncNow } = useSyncNow();

  return (
    <Screen>
      <Header title="Admin" subtitle={organisation.name} />
      <OfflineNotice />
      <ScreenBody onRefresh={syncNow}>
        <ToolCacheGate subject="the overview" skeletonRowCount={3}>
          <FirstSteps counts={counts} />
          {counts.active > 0 && <AvailabilityCard counts={counts} />}
          {counts.active > 0 && <AttentionCounts counts={counts} />}
        </ToolCacheGate>
        <ManageLinks />
      </ScreenBody>
    </Screen>
  );
}
