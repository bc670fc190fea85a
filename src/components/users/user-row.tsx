import type { User } from '@/api/generated';
import { Avatar } from '@/components/ui/avatar';
import { Chip } from '@/components/ui/chip';
import { StatusRow } from '@/components/ui/status-row';
import { Text } from '@/components/ui/text';
import { PERSON_STATUSES, ROLES } from '@/components/users/appearance';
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
      <Chip label={ROLES[user.role].label} tone={user.role === 'admin' ? 'blue' : 'grey'} />
      {!user.active && (
        <Text variant="chip" color={PERSON_STATUSES.deactivated.tone}>
          {PERSON_STATUSES.deactivated.label}
        </Text>
      )}
    </StatusRow>
  );
}
