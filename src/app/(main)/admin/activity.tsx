import { useState } from 'react';

import { ActivityFilters, type ActivitySelection } from '@/components/activity/activity-filters';
import { EventList } from '@/components/events/event-list';
import { ExportEventsButton } from '@/components/exports/export-events-button';
import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { NoMatches } from '@/components/status/no-matches';
import { OfflineNotice } from '@/components/status/offline-notice';
import { Screen, ScreenToolbar } from '@/components/ui/screen';
import { useEvents } from '@/hooks/use-events';
import { useSession } from '@/hooks/use-session';
import { getRangeBounds } from '@/lib/day-range';
import type { EventFilter } from '@/lib/pending-rows';

export default function ActivityScreen() {
  const { organisation } = useSession();
  const [selection, setSelection] = useState<ActivitySelection>({});
  const { tool, user, range } = selection;
  const filter: EventFilter = {
    tool: tool?.id,
    user: user?.id,
    ...(range && getRangeBounds(range)),
  };
  const query = useEvents(filter);
  const isFiltered = Object.values(filter).some(Boolean);
  const noMatches = (
    <NoMatches
      subject="activity"
      message="Try another tool, person or date."
      action={{ label: 'Clear filters', onPress: () => setSelection({}) }}
    />
  );

  return (
    <Screen>
      <Header
        title="Activity"
        subtitle={organisation.name}
        onBack={goBack}
        action={<ExportEventsButton filter={filter} />}
      />
      <OfflineNotice updatedAt={query.dataUpdatedAt} />
      <ScreenToolbar>
        <ActivityFilters selection={selection} onChange={setSelection} />
      </ScreenToolbar>
      {/* The `key` resets the scroll position when the filter changes. */}
      <EventList
        key={JSON.stringify(filter)}
        query={query}
        layout="log"
        emptyState={isFiltered ? noMatches : undefined}
      />
    </Screen>
  );
}
