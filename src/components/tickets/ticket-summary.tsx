import type { Ticket } from '@/api/generated';
import { PhotoStrip } from '@/components/photos/photo-thumbnail';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Divider } from '@/components/ui/divider';
import { Section } from '@/components/ui/section';
import { StepIndicator } from '@/components/ui/step-indicator';
import { Text } from '@/components/ui/text';
import { SEVERITIES, TICKET_STATUSES } from '@/constants/appearance';
import { usePhotos } from '@/hooks/use-photos';
import { useSession } from '@/hooks/use-session';
import { TICKET_STATUS_ORDER } from '@/lib/ticket-state';

const STATUS_LABELS = TICKET_STATUS_ORDER.map((status) => TICKET_STATUSES[status].label);

/** Three photos of this size fit side by side on the narrowest phone. */
const PHOTO_SIZE = 78;

function describeAssignee(ticket: Ticket, userId: string): string {
  if (ticket.assignee_id === null) return 'Not assigned';
  return `Assigned to ${ticket.assignee_id === userId ? 'you' : ticket.assignee_name}`;
}

export function TicketSummary({ ticket }: { ticket: Ticket }) {
  const { user } = useSession();
  const photos = usePhotos(ticket);
  return (
    <Card>
      <StepIndicator
        label="Status"
        steps={STATUS_LABELS}
        currentIndex={TICKET_STATUS_ORDER.indexOf(ticket.status)}
      />
      <ChipRow>
        <Chip {...SEVERITIES[ticket.severity]} />
        <Chip icon="person" tone="grey" label={describeAssignee(ticket, user.id)} />
      </ChipRow>
      {ticket.description ? <Text selectable>{ticket.description}</Text> : null}
      <PhotoStrip photos={photos} size={PHOTO_SIZE} />
      {ticket.resolution ? (
        <>
          <Divider />
          <Section title="Resolution">
            <Text selectable>{ticket.resolution}</Text>
          </Section>
        </>
      ) : null}
    </Card>
  );
}
