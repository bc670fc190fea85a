import { AttentionCounts } from '@/components/admin/attention-counts';
import { AvailabilityCard } from '@/components/admin/availability-card';
import { FirstSteps } from '@/components/admin/first-steps';
import { ManageLinks } from '@/components/admin/manage-links';
import { Header } from '@/components/nav/header';
import { LoadFallback } from '@/components/status/load-fallback';
import { OfflineNotice } from '@/components/status/offline-notice';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { useSession } from '@/hooks/use-session';
import { useSyncNow, useSyncStatus } from '@/hooks/use-sync-status';
import { useToolCounts } from '@/hooks/use-tools';

export default function AdminScreen() {
  const { organisation } = useSession();
  const counts = useToolCounts();
  const { isFirstLoad, loadError } = useSyncStatus();
  const { mutateAsync: syncNow } = useSyncNow();

  return (
    <Screen>
      <Header title="Admin" subtitle={organisation.name} />
      <OfflineNotice />
      <ScreenBody onRefresh={syncNow}>
        {isFirstLoad ? (
          <LoadFallback
            subject="the overview"
            error={loadError}
            onRetry={syncNow}
            skeletonRowCount={3}
          />
        ) : (
          <>
            {counts.active > 0 && <AvailabilityCard counts={counts} />}
            {counts.active > 0 && <AttentionCounts counts={counts} />}
            <FirstSteps counts={counts} />
          </>
        )}
        <ManageLinks />
      </ScreenBody>
    </Screen>
  );
}
