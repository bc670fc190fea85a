import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventItem, type EventLayout } from '@/components/events/event-item';
import { LoadFallback } from '@/components/status/load-fallback';
import { CardSegment } from '@/components/ui/card-segment';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import type { useEvents } from '@/hooks/use-events';
import { useNow } from '@/hooks/use-now';
import { useSyncNow } from '@/hooks/use-sync-status';
import { formatDay, isSameDay } from '@/lib/dates';
import type { EventRow } from '@/lib/pending-rows';
import { capitalizeText } from '@/lib/text';

const NO_HISTORY = (
  <EmptyState
    icon="time-outline"
    title="No history yet"
    message="Check-outs, check-ins and reports will appear here."
  />
);

interface EventListProps {
  query: ReturnType<typeof useEvents>;
  layout: EventLayout;
  emptyState?: ReactElement;
}

/** A timeline that loads more as it scrolls. `children` scroll with it, above the first event. */
export function EventList({
  query,
  layout,
  emptyState = NO_HISTORY,
  children,
}: PropsWithChildren<EventListProps>) {
  const { mutateAsync: syncNow } = useSyncNow();
  const { events } = query;

  function isInSameGroup(event: EventRow, adjacentEvent: EventRow | undefined): boolean {
    if (!adjacentEvent) return false;
    return layout === 'tool' || isSameDay(event.occurred_at, adjacentEvent.occurred_at);
  }

  return (
    <List
      data={events}
      renderItem={({ item, index }) => (
        <EventSegment
          event={item}
          layout={layout}
          isFirst={!isInSameGroup(item, events[index - 1])}
          isLast={!isInSameGroup(item, events[index + 1])}
        />
      )}
      ListHeaderComponent={children ? <View style={styles.header}>{children}</View> : null}
      ListEmptyComponent={query.data && emptyState}
      // A footer, so that pending events alone do not pass for the whole history.
      ListFooterComponent={
        query.data ? null : (
          <LoadFallback subject="the history" error={query.error} onRetry={query.refetch} />
        )
      }
      ListFooterComponentStyle={styles.footer}
      onRefresh={() => Promise.all([syncNow(), query.refetch()])}
      onEndReached={query.loadMore}
      isLoadingMore={query.isFetchingNextPage}
    />
  );
}

interface EventSegmentProps {
  event: EventRow;
  layout: EventLayout;
  isFirst: boolean;
  isLast: boolean;
}

function EventSegment({ event, layout, isFirst, isLast }: EventSegmentProps) {
  const now = useNow();
  const title = layout === 'tool' ? 'History' : capitalizeText(formatDay(event.occurred_at, now));
  return (
    <View style={[styles.segment, isLast && styles.last]}>
      {isFirst && <Section title={title} />}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <View style={[styles.event, isFirst && styles.first, isLast && styles.last]}>
          <EventItem event={event} layout={layout} isLast={isLast} />
        </View>
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { flexGrow: 1 },
  segment: { gap: SPACING.sm },
  event: { paddingHorizontal: SPACING.lg },
  first: { paddingTop: SPACING.lg },
  last: { paddingBottom: SPACING.lg },
});
