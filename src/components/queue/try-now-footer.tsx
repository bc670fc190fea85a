import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSyncNow, useSyncStatus } from '@/hooks/use-sync-status';

export function TryNowFooter() {
  const syncNow = useSyncNow();
  const { isOnline } = useSyncStatus();
  const result = syncNow.isSuccess && !isOnline ? 'Still offline. Pegboard keeps trying.' : null;
  useAnnouncement(result);
  return (
    <ScreenFooter>
      {result !== null && (
        <Text variant="captionStrong" color="violet" align="center">
          {result}
        </Text>
      )}
      <Button
        label="Try now"
        icon="refresh"
        variant="tinted"
        isLoading={syncNow.isPending}
        onPress={syncNow.mutate}
      />
    </ScreenFooter>
  );
}
