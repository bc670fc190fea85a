import { router } from 'expo-router';

import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { IconTile } from '@/components/ui/tile';
import { PENDING_SYNC } from '@/constants/appearance';
import type { Tone } from '@/constants/theme';
import { useQueueCounts, type QueueCounts } from '@/hooks/use-queue';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { formatCount, formatNumber, joinDetails } from '@/lib/text';

function describeQueue(
  { unsentCount, attentionCount }: QueueCounts,
  isOnline: boolean,
): { label: string; icon: IconName; tone: Tone } {
  const waitingCount = unsentCount - attentionCount;
  const waitingText = `${formatNumber(waitingCount)} waiting`;
  if (attentionCount > 0) {
    const attentionText = `${formatCount(attentionCount, 'needs', 'need')} your attention`;
    const label = joinDetails(attentionText, waitingCount > 0 && waitingText);
    return { label, icon: 'alert-circle', tone: 'red' };
  }
  if (waitingCount > 0) return { ...PENDING_SYNC, label: `${waitingText} to send` };
  if (!isOnline) {
    return { label: 'Offline · nothing to send', icon: 'cloud-offline', tone: 'violet' };
  }
  return { label: 'Everything is synced', icon: 'cloud-done', tone: 'green' };
}

export function QueueStatusRow() {
  const counts = useQueueCounts();
  const { isOnline } = useSyncStatus();
  const { label, icon, tone } = describeQueue(counts, isOnline);
  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      title="Offline queue"
      subtitle={label}
      subtitleTone={counts.unsentCount > 0 ? tone : undefined}
      onPress={() => router.navigate('/queue')}
    />
  );
}
