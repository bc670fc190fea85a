import type { User } from '@/api/generated';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { RowContent } from '@/components/ui/row';
import { PERSON_STATUSES, ROLES } from '@/components/users/appearance';
import { UserActions } from '@/components/users/user-actions';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useNow } from '@/hooks/use-now';
import { formatDay } from '@/lib/dates';

/** A user's role and state, with the buttons that change them. */
export function UserCard({ user }: { user: User }) {
  const now = useNow();
  const isCompact = useCompactLayout();
  const status = <Chip {...PERSON_STATUSES[user.active ? 'active' : 'deactivated']} />;
  return (
    <Card>
      <RowContent
        leading={<Avatar name={user.display_name} tone={user.active ? 'blue' : 'grey'} />}
        title={ROLES[user.role].label}
        subtitle={`Joined ${formatDay(user.created_at, now)}`}
        trailing={!isCompact && status}
      >
        {isCompact && <ChipRow>{status}</ChipRow>}
      </RowContent>
      <UserActions user={user} />
    </Card>
  );
}
