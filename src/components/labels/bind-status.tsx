import type { BindQueue } from '@/components/labels/use-bind-queue';
import { OfflineBanner } from '@/components/status/offline-banner';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSyncStatus } from '@/hooks/use-sync-status';

/** The outcome of the latest scan, with the way to repeat or undo it. */
export function BindStatus({ queue }: { queue: BindQueue }) {
  const { isOnline } = useSyncStatus();
  const { errorMessage, lastBoundTool } = queue;
  useAnnouncement(errorMessage);

  if (errorMessage) {
    return (
      <Banner tone="red" icon="alert-circle" title="Not saved" message={errorMessage}>
        <IconButton icon="refresh" label="Try again" variant="plain" onPress={queue.retrySave} />
      </Banner>
    );
  }
  if (!isOnline) return <OfflineBanner message="Binding needs a connection." />;
  if (!lastBoundTool) return null;
  return (
    <Banner tone="green" icon="checkmark-circle" title={`${lastBoundTool.asset_tag} is labelled`}>
      <Button
        size="regular"
        label="Undo"
        variant="plain"
        isDisabled={queue.isSaving}
        onPress={queue.undoLastBinding}
      />
    </Banner>
  );
}
