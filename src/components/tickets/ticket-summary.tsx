import type { Ticket } from '@/api/generated';
import { PhotoStrip } from '@/components/photos/photo-thumbnail';
import { TicketProgress } from '@/components/tickets/ticket-progress';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Divider } from '@/components/ui/divider';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { SEVERITIES } from '@/constants/appearance';
import { usePhotos } from '@/hooks/use-photos';
import { useSession } from '@/hooks/use-session';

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
      <TicketProgress status={ticket.status} />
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
