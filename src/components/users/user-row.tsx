import type { User } from '@/api/generated';
import { Avatar } from '@/components/ui/avatar';
import { StatusRow } from '@/components/ui/status-row';
import { Text } from '@/components/ui/text';
import { PERSON_STATUSES } from '@/components/users/appearance';
import { RoleChip } from '@/components/users/role-chip';
import { useSession } from '@/hooks/use-session';

export function UserRow({ user, onSelect }: { user: User; onSelect: (user: User) => void }) {
  const isSelf = useSession().user.id === user.id;
  return (
    <StatusRow
      leading={<Avatar name={user.display_name} tone={user.active ? 'blue' : 'grey'} />}
      title={isSelf ? `${user.display_name} (you)` : user.display_name}
      subtitle={user.email}
      onPress={() => onSelect(user)}
    >
      <RoleChip userRole={user.role} />
      {!user.active && (
        <Text variant="chip" color={PERSON_STATUSES.deactivated.tone}>
          {PERSON_STATUSES.deactivated.label}
        </Text>
      )}
    </StatusRow>
  );
}
