import { router } from 'expo-router';

import type { Ticket } from '@/api/generated';
import { reportWriteResult } from '@/components/status/report-write-result';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { showDialog } from '@/components/ui/dialog';
import type { IconName } from '@/components/ui/icon';
import { ScreenFooter } from '@/components/ui/screen';
import { useSession } from '@/hooks/use-session';
import { useUpdateTicket, type TicketChanges } from '@/hooks/use-tickets';

function confirmClose(): Promise<boolean> {
  return showDialog({
    icon: 'lock-closed',
    title: 'Close this ticket?',
    message: "It stays in the history, but can't be reopened.",
    confirmLabel: 'Close it',
  });
}

function confirmReopen({ severity, tool_name: toolName }: Ticket): Promise<boolean> {
  return showDialog({
    icon: 'arrow-undo',
    title: 'Reopen this ticket?',
    message:
      severity === 'high'
        ? `It's a High ticket, so ${toolName} will be out of service until it's resolved again.`
        : "It goes back to Open until it's resolved again.",
    confirmLabel: 'Reopen it',
  });
}

interface UpdateButtonProps {
  ticket: Ticket;
  changes: TicketChanges;
  label: string;
  successTitle: string;
  confirmUpdate?: (ticket: Ticket) => Promise<boolean>;
  variant?: 'neutral';
  icon?: IconName;
}

function UpdateButton({
  ticket,
  changes,
  successTitle,
  confirmUpdate,
  ...buttonProps
}: UpdateButtonProps) {
  const updateTicket = useUpdateTicket(ticket);

  async function saveChanges() {
    if (confirmUpdate && !(await confirmUpdate(ticket))) return;
    await reportWriteResult(updateTicket.mutateAsync(changes), {
      success: successTitle,
      failure: "Couldn't update the ticket",
    });
  }

  return <Button {...buttonProps} isLoading={updateTicket.isPending} onPress={saveChanges} />;
}

/** The footer of Ticket detail: an admin's next steps. Renders nothing for anyone else. */
export function TicketActions({ ticket }: { ticket: Ticket }) {
  const { isAdmin } = useSession();
  if (!isAdmin || ticket.status === 'closed') return null;
  return (
    <ScreenFooter>
      {ticket.status === 'resolved' ? (
        <ResolvedActions ticket={ticket} />
      ) : (
        <UnresolvedActions ticket={ticket} />
      )}
    </ScreenFooter>
  );
}

function UnresolvedActions({ ticket }: { ticket: Ticket }) {
  const { user } = useSession();
  const params = { ticketId: ticket.id };
  return (
    <ButtonRow>
      {ticket.assignee_id !== user.id && (
        <UpdateButton
          ticket={ticket}
          changes={{ assignee_id: user.id }}
          label="Assign to me"
          variant="neutral"
          successTitle="This ticket is yours"
        />
      )}
      {ticket.status === 'open' ? (
        <UpdateButton
          ticket={ticket}
          changes={{ status: 'in_progress', assignee_id: ticket.assignee_id ? undefined : user.id }}
          label="Start work"
          icon="construct"
          successTitle="Work started"
        />
      ) : (
        <Button
          label="Resolve ticket"
          icon="checkmark-circle"
          onPress={() => router.navigate({ pathname: '/resolve-ticket', params })}
        />
      )}
    </ButtonRow>
  );
}

function ResolvedActions({ ticket }: { ticket: Ticket }) {
  return (
    <ButtonRow>
      <UpdateButton
        ticket={ticket}
        changes={{ status: 'open' }}
        label="Reopen"
        variant="neutral"
        confirmUpdate={confirmReopen}
        successTitle="Ticket reopened"
      />
      <UpdateButton
        ticket={ticket}
        changes={{ status: 'closed' }}
        label="Close ticket"
        icon="lock-closed"
        confirmUpdate={confirmClose}
        successTitle="Ticket closed"
      />
    </ButtonRow>
  );
}
