import type { PropsWithChildren } from 'react';

import { LoadFallback } from '@/components/status/load-fallback';
import { useSyncNow, useSyncStatus } from '@/hooks/use-sync-status';

interface ToolCacheGateProps {
  subject?: string;
  skeletonRowCount?: number;
}

/** Renders `children` once the tool cache has had its first load, and a `LoadFallback` until then. */
export function ToolCacheGate({
  children,
  ...fallbackProps
}: PropsWithChildren<ToolCacheGateProps>) {
  const { isFirstLoad, loadError } = useSyncStatus();
  const { mutate: syncNow } = useSyncNow();
  if (!isFirstLoad) return children;
  return (
    <LoadFallback subject="the tools" error={loadError} onRetry={syncNow} {...fallbackProps} />
  );
}
