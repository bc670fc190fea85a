import { useLocalSearchParams } from 'expo-router';

import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { LoadFallback } from '@/components/status/load-fallback';
import { OfflineNotice } from '@/components/status/offline-notice';
import { CommentForm } from '@/components/tickets/comment-form';
import { TicketActions } from '@/components/tickets/ticket-actions';
import { TicketSummary } from '@/components/tickets/ticket-summary';
import { TicketTimeline } from '@/components/tickets/ticket-timeline';
import { openTool } from '@/components/tools/open-tool';
import { ToolRow } from '@/components/tools/tool-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useSyncNow } from '@/hooks/use-sync-status';
import { useTicketDetail } from '@/hooks/use-tickets';
import { useTool } from '@/hooks/use-tools';
import { joinDetails } from '@/lib/text';

export default function TicketDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { ticket, data: detail, dataUpdatedAt, error, refetch } = useTicketDetail(id);
  const tool = useTool(ticket?.tool_id);
  const { mutateAsync: syncNow } = useSyncNow();

  if (!ticket) {
    return (
      <Screen>
        <Header title="Ticket" onBack={goBack} />
        <ScreenBody>
          <LoadFallback subject="this ticket" error={error} onRetry={refetch} />
        </ScreenBody>
      </Screen>
    );
  }

  return (
    <Screen>
      <Header
        title={ticket.title}
        subtitle={joinDetails(ticket.tool_name, ticket.tool_asset_tag)}
        onBack={goBack}
      />
      <OfflineNotice updatedAt={dataUpdatedAt} />
      <ScreenBody onRefresh={() => Promise.all([syncNow(), refetch()])}>
        <TicketSummary ticket={ticket} />
        {tool && (
          <RowGroup>
            <ToolRow tool={tool} onSelect={openTool} />
          </RowGroup>
        )}
        <Section title="Timeline">
          {detail ? (
            <TicketTimeline ticket={detail} />
          ) : (
            <LoadFallback
              subject="the timeline"
              error={error}
              onRetry={refetch}
              skeletonRowCount={2}
            />
          )}
        </Section>
        {detail && <CommentForm ticketId={ticket.id} />}
      </ScreenBody>
      <TicketActions ticket={ticket} />
    </Screen>
  );
}
