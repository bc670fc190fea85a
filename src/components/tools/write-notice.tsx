import { OfflineBanner } from '@/components/status/offline-banner';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { PENDING_SYNC } from '@/constants/appearance';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useIsToolPending } from '@/hooks/use-tools';

interface WriteNoticeProps {
  toolId: string;
  /** The write, as it starts a sentence: "A handover". */
  subject: string;
  errorMessage: string | null;
}

/** Says why a write that needs a connection has failed, or is likely to. */
export function WriteNotice({ toolId, subject, errorMessage }: WriteNoticeProps) {
  const { isOnline } = useSyncStatus();
  const isPending = useIsToolPending(toolId);
  if (errorMessage) return <ErrorBanner message={errorMessage} />;
  if (!isOnline) return <OfflineBanner message={`${subject} needs a connection.`} />;
  if (!isPending) return null;
  return (
    <Banner
      tone={PENDING_SYNC.tone}
      icon={PENDING_SYNC.icon}
      title={PENDING_SYNC.label}
      message="Your last change to this tool hasn't been sent yet."
    />
  );
}
