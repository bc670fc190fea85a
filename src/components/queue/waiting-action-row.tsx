import { StyleSheet, View } from 'react-native';

import { PhotoStrip } from '@/components/photos/photo-thumbnail';
import { formatActionTime, formatAttempts } from '@/components/queue/queue-text';
import { Chip } from '@/components/ui/chip';
import { StatusRow } from '@/components/ui/status-row';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import { ACTION_KINDS, PENDING_SYNC } from '@/constants/appearance';
import { SIZE, SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { joinDetails } from '@/lib/text';
import type { QueueItem } from '@/sync/queue-items';

export function WaitingActionRow({ item }: { item: QueueItem }) {
  const now = useNow();
  const { isOnline } = useSyncStatus();
  const { action } = item;
  const { label, icon, tone } = ACTION_KINDS[action.kind];
  const photos = item.photoUris.map((uri) => ({ source: { uri } }));
  // The screen's offline banner already explains attempts that got no reply.
  const showsReason = isOnline || action.reply_count > 0;
  const isSending = item.status === 'sending' && isOnline;

  return (
    <View>
      <StatusRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={action.tool.name}
        subtitle={joinDetails(label, formatActionTime(action, now))}
      >
        {isSending ? (
          <Chip label="Sending…" tone="blue" />
        ) : (
          <Chip label={PENDING_SYNC.label} tone={PENDING_SYNC.tone} />
        )}
      </StatusRow>
      {(photos.length > 0 || action.attempts > 0) && (
        <View style={styles.details}>
          <PhotoStrip photos={photos} size={SIZE.touchTarget} />
          {action.attempts > 0 && (
            <Text variant="caption" color="muted">
              {joinDetails(formatAttempts(action), showsReason ? item.reason : 'No connection')}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
    marginLeft: SIZE.tile + SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
