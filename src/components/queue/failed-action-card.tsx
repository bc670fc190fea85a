import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/components/photos/photo-thumbnail';
import { FailedActionButtons } from '@/components/queue/failed-action-buttons';
import {
  describeKeptAttachments,
  formatActionTime,
  formatAttempts,
} from '@/components/queue/queue-text';
import { Card } from '@/components/ui/card';
import { RowContent } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import { SIZE, SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { joinDetails } from '@/lib/text';
import type { QueueItem } from '@/sync/queue-items';

/** An action that the server refused, or one that has stalled and is still being retried. */
export function FailedActionCard({ item }: { item: QueueItem }) {
  const now = useNow();
  const { action } = item;
  const isStalled = item.status !== 'failed';
  const tone = isStalled ? 'amber' : 'red';
  const photos = item.photoUris.map((uri) => ({ source: { uri } }));
  const attachmentText = describeKeptAttachments(action);
  return (
    <Card>
      <RowContent
        leading={<IconTile icon={isStalled ? 'hourglass' : 'alert-circle'} tone={tone} />}
        title={item.title}
      >
        <Text variant="captionStrong" color={tone}>
          {item.reason}
        </Text>
        <Text variant="caption" color="muted">
          {joinDetails(
            action.tool.asset_tag,
            formatActionTime(action, now),
            formatAttempts(action),
          )}
        </Text>
      </RowContent>
      {isStalled && (
        <Text variant="caption" color="secondary">
          Pegboard keeps trying. Newer work waits until this is sent or discarded.
        </Text>
      )}
      {attachmentText !== null && (
        <View style={styles.attachments}>
          <PhotoThumbnail photos={photos} size={SIZE.touchTarget} showsCount />
          <Text variant="caption" color="muted" style={styles.attachmentText}>
            {attachmentText}
          </Text>
        </View>
      )}
      <FailedActionButtons item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  attachments: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  attachmentText: { flex: 1 },
});
