import { Banner } from '@/components/ui/banner';
import { useSyncStatus } from '@/hooks/use-sync-status';

/** Says what being offline means for the task at hand. Renders nothing while online. */
export function OfflineBanner({ message }: { message: string }) {
  const { isOnline } = useSyncStatus();
  if (isOnline) return null;
  return <Banner tone="violet" icon="cloud-offline" title="You're offline" message={message} />;
}
