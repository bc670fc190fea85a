import { useLocalSearchParams } from 'expo-router';

import { EventList } from '@/components/events/event-list';
import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { LoadFallback } from '@/components/status/load-fallback';
import { OfflineNotice } from '@/components/status/offline-notice';
import { OpenTicketsSection } from '@/components/tickets/open-tickets-section';
import { ToolFooter, ToolMenu } from '@/components/tools/tool-actions';
import { ToolBanner } from '@/components/tools/tool-banner';
import { ToolSummary } from '@/components/tools/tool-summary';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { useToolEvents } from '@/hooks/use-events';
import { useSession } from '@/hooks/use-session';
import { useTool, useToolDetail } from '@/hooks/use-tools';
import { joinDetails } from '@/lib/text';
import { getToolCommands } from '@/lib/tool-commands';

export default function ToolDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useSession();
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

  // A detail from before the tool's status changed does not list the ticket that changed it.
  const openTicketCount =
    detail.data?.status === tool.status ? detail.openTickets.length : undefined;
  const commands = getToolCommands(tool, user, openTicketCount);
  return (
    <Screen>
      <Header
        title={tool.name}
        subtitle={joinDetails(tool.asset_tag, tool.category)}
        onBack={goBack}
        action={<ToolMenu tool={tool} commands={commands.menu} />}
      />
      <OfflineNotice />
      <EventList query={history} layout="tool">
        <ToolBanner tool={tool} commands={commands.all} />
        <ToolSummary tool={tool} />
        <OpenTicketsSection toolId={tool.id} />
      </EventList>
      <ToolFooter tool={tool} commands={commands.footer} />
    </Screen>
  );
}
