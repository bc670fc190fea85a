import type { Invite } from '@/api/generated';
import { Chevron, Row } from '@/components/ui/row';
import { IconTile } from '@/components/ui/tile';
import { PERSON_STATUSES, ROLES } from '@/components/users/appearance';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useNow } from '@/hooks/use-now';
import { formatAge } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

interface InviteRowProps {
  invite: Invite;
  onSelect: (invite: Invite) => void;
}

export function InviteRow({ invite, onSelect }: InviteRowProps) {
  const now = useNow();
  const isCompact = useCompactLayout();
  return (
    <Row
      leading={<IconTile icon="mail" tone={PERSON_STATUSES.invited.tone} isRound />}
      title={invite.email}
      subtitle={joinDetails(ROLES[invite.role].label, `invited ${formatAge(invite.sent_at, now)}`)}
      trailing={!isCompact && <Chevron />}
      onPress={() => onSelect(invite)}
    />
  );
}
