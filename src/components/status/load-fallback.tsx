import { getErrorMessage, hasErrorCode, isConnectionError } from '@/api/errors';
import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonRows } from '@/components/ui/skeleton-rows';

interface LoadFallbackProps {
  /** What is being loaded, as it reads in a sentence: "the history". */
  subject: string;
  error: Error | null;
  onRetry: () => unknown;
  skeletonRowCount?: number;
}

/** The placeholder for data that is not available: loading, offline, not found or failed. */
export function LoadFallback({ subject, error, onRetry, skeletonRowCount }: LoadFallbackProps) {
  if (!error) return <SkeletonRows rowCount={skeletonRowCount} />;

  if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'forbidden')) {
    return (
      <EmptyState
        icon="help-circle-outline"
        tone="grey"
        title={`Can't find ${subject}`}
        message="The link may be wrong, or you may not have access."
      />
    );
  }

  const retryAction = { label: 'Try again', onPress: onRetry };
  if (isConnectionError(error)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="violet"
        title="You're offline"
        message={`Connect to the internet to load ${subject}.`}
        action={retryAction}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={`Couldn't load ${subject}`}
      message={getErrorMessage(error)}
      action={retryAction}
    />
  );
}
