import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/components/photos/photo-thumbnail';
import { openTool } from '@/components/tools/open-tool';
import { Chip } from '@/components/ui/chip';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { Text } from '@/components/ui/text';
import { TimelineItem, TimelineNote } from '@/components/ui/timeline-item';
import { CONDITIONS, EVENT_MARKERS, PENDING_SYNC, SEVERITIES } from '@/constants/appearance';
import { SIZE, SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { usePhotos } from '@/hooks/use-photos';
import { formatDayAndTime, formatTime } from '@/lib/dates';
import { describeEvent } from '@/lib/event-text';
import type { EventRow } from '@/lib/pending-rows';
import { capitalizeText, joinDetails } from '@/lib/text';

/** `tool` is one tool's history. `log` spans tools: it names each, and is grouped by day. */
export type EventLayout = 'tool' | 'log';

interface EventProps {
  event: EventRow;
  layout: EventLayout;
}

function EventSummary({ event, layout }: EventProps) {
  const now = useNow();
  const { occurred_at: occurredAt, condition, ticket_severity: severity } = event;
  const time = layout === 'log' ? formatTime(occurredAt) : formatDayAndTime(occurredAt, now);
  return (
    <>
      <Text>
        <Text variant={layout === 'log' ? 'body' : 'bodyStrong'}>{event.user_name}</Text>{' '}
        {describeEvent(event, now)}
      </Text>
      <Text variant="caption" color="muted">
        {joinDetails(
          capitalizeText(time),
          condition && CONDITIONS[condition].label,
          event.type === 'ticket_opened' && severity && SEVERITIES[severity].label,
          event.forced && 'checked in by admin',
        )}
      </Text>
    </>
  );
}

export function EventItem({ event, layout, isLast }: EventProps & { isLast: boolean }) {
  const photos = usePhotos(event);
  return (
    <TimelineItem {...EVENT_MARKERS[event.type]} isLast={isLast}>
      <View style={styles.heading}>
        {layout === 'log' ? (
          <SpringPressable onPress={() => openTool({ id: event.tool_id })} style={styles.summary}>
            <Text variant="bodyStrong" numberOfLines={3}>
              {joinDetails(event.tool_name, event.tool_asset_tag)}
            </Text>
            <EventSummary event={event} layout={layout} />
          </SpringPressable>
        ) : (
          <View style={styles.summary}>
            <EventSummary event={event} layout={layout} />
          </View>
        )}
        <PhotoThumbnail photos={photos} size={SIZE.touchTarget} showsCount />
      </View>
      {event.note ? <TimelineNote text={event.note} /> : null}
      {event.is_pending && (
        <View style={styles.pending}>
          <Chip {...PENDING_SYNC} />
        </View>
      )}
    </TimelineItem>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  summary: { flex: 1 },
  pending: { alignItems: 'flex-start', marginTop: SPACING.xs },
});
