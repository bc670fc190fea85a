import type { OpenTicket } from '@/api/generated';
import { Field } from '@/components/forms/field';
import { openTicket } from '@/components/tickets/open-ticket';
import { Chip } from '@/components/ui/chip';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { StatusRow } from '@/components/ui/status-row';
import { IconTile } from '@/components/ui/tile';
import { PENDING_SYNC, SEVERITIES, TICKET_STATUSES } from '@/constants/appearance';
import { useNow } from '@/hooks/use-now';
import { useSession } from '@/hooks/use-session';
import { useToolDetail } from '@/hooks/use-tools';
import { formatAge } from '@/lib/dates';
import type { PendingFields } from '@/lib/pending-rows';
import { joinDetails } from '@/lib/text';

interface OpenTicketsSectionProps {
  toolId: string;
  /** In a form the rows are not links, since leaving would hide the draft. */
  isInForm?: boolean;
}

/** The tool's open tickets. Renders nothing if it has none. */
export function OpenTicketsSection({ toolId, isInForm = false }: OpenTicketsSectionProps) {
  const { openTickets } = useToolDetail(toolId);
  if (openTickets.length === 0) return null;
  const rows = (
    <RowGroup>
      {openTickets.map((ticket) => (
        <OpenTicketRow key={ticket.id} ticket={ticket} hasLink={!isInForm} />
      ))}
    </RowGroup>
  );
  if (!isInForm) return <Section title="Open tickets">{rows}</Section>;
  return (
    <Field isLabelAccessible label="Open tickets">
      {rows}
    </Field>
  );
}

interface OpenTicketRowProps {
  ticket: OpenTicket & PendingFields;
  hasLink: boolean;
}

function OpenTicketRow({ ticket, hasLink }: OpenTicketRowProps) {
  const now = useNow();
  const { user, isAdmin } = useSession();
  const severity = SEVERITIES[ticket.severity];
  const status = ticket.is_pending ? PENDING_SYNC : TICKET_STATUSES[ticket.status];
  const canOpen = hasLink && (isAdmin || ticket.reporter_id === user.id);
  return (
    <StatusRow
      leading={<IconTile icon="construct" tone={severity.tone} />}
      title={ticket.title}
      subtitle={joinDetails(severity.label, formatAge(ticket.created_at, now))}
      onPress={canOpen ? () => openTicket(ticket) : undefined}
    >
      <Chip label={status.label} tone={status.tone} />
    </StatusRow>
  );
}
