import { useLocalSearchParams } from 'expo-router';

import { EventList } from '@/components/events/event-list';
import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { LoadFallback } from '@/components/status/load-fallback';
import { OfflineNotice } from '@/components/status/offline-notice';
import { OpenTickets } from '@/components/tickets/open-tickets';
import { ToolActions } from '@/components/tools/tool-actions';
import { ToolSummary } from '@/components/tools/tool-summary';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { useToolEvents } from '@/hooks/use-events';
import { useTool, useToolDetail } from '@/hooks/use-tools';
import { joinDetails } from '@/lib/text';

export default function ToolDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useToolDetail(id);
  const history = useToolEvents(id);
  const tool = useTool(id) ?? detail.data;

  if (!tool) {
    return (
      <Screen>
        <Header title="Tool" onBack={goBack} />
        <ScreenBody>
          <LoadFallback subject="this tool" error={detail.error} onRetry={detail.refetch} />
        </ScreenBody>
      </Screen>
    );
  }

  return (
    <Screen>
      <Header
        title={tool.name}
        subtitle={joinDetails(tool.asset_tag, tool.category)}
        onBack={goBack}
      />
      <OfflineNotice />
      <EventList query={history} layout="tool">
        <ToolSummary tool={tool} />
        <OpenTickets toolId={tool.id} hasLinks />
      </EventList>
      <ToolActions tool={tool} />
    </Screen>
  );
}
