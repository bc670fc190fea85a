import type { Invite } from '@/api/generated';
import { StatusRow } from '@/components/ui/status-row';
import { IconTile } from '@/components/ui/tile';
import { PERSON_STATUSES } from '@/components/users/appearance';
import { RoleChip } from '@/components/users/role-chip';
import { useNow } from '@/hooks/use-now';
import { formatAge } from '@/lib/dates';

interface InviteRowProps {
  invite: Invite;
  onSelect: (invite: Invite) => void;
}

export function InviteRow({ invite, onSelect }: InviteRowProps) {
  const now = useNow();
  return (
    <StatusRow
      leading={<IconTile icon="mail" tone={PERSON_STATUSES.invited.tone} isRound />}
      title={`Invited ${formatAge(invite.sent_at, now)}`}
      subtitle={invite.email}
      onPress={() => onSelect(invite)}
    >
      <RoleChip userRole={invite.role} />
    </StatusRow>
  );
}
