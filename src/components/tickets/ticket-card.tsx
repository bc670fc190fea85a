import { openTicket } from '@/components/tickets/open-ticket';
import { ToolTile } from '@/components/tools/tool-tile';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Chevron, RowContent } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { PENDING_SYNC, SEVERITIES, TICKET_STATUSES } from '@/constants/appearance';
import { useNow } from '@/hooks/use-now';
import { useSession } from '@/hooks/use-session';
import { formatAge } from '@/lib/dates';
import type { TicketRow } from '@/lib/pending-rows';
import { joinDetails } from '@/lib/text';

interface TicketCardProps {
  ticket: TicketRow;
  /** False in a list whose tickets all have one status. */
  showsStatus: boolean;
}

export function TicketCard({ ticket, showsStatus }: TicketCardProps) {
  const now = useNow();
  const { isAdmin } = useSession();
  const severity = SEVERITIES[ticket.severity];
  const status = ticket.is_pending ? PENDING_SYNC : TICKET_STATUSES[ticket.status];
  const tool = { name: ticket.tool_name, category: ticket.tool_category };
  const isFinished = ticket.status === 'resolved' || ticket.status === 'closed';
  const showsReporter = isAdmin && !ticket.is_pending;
  return (
    <Card onPress={() => openTicket(ticket)}>
      <RowContent
        leading={<ToolTile tool={tool} tone={isFinished ? status.tone : severity.tone} />}
        title={ticket.title}
        subtitle={joinDetails(ticket.tool_name, ticket.tool_asset_tag)}
        trailing={<Chevron />}
      />
      <ChipRow>
        <Chip {...severity} />
        {(showsStatus || ticket.is_pending) && <Chip {...status} />}
        <Text variant="caption" color="muted">
          {joinDetails(showsReporter && ticket.reporter_name, formatAge(ticket.created_at, now))}
        </Text>
      </ChipRow>
    </Card>
  );
}
