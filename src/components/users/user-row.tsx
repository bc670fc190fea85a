import { StyleSheet, View } from 'react-native';

import type { User } from '@/api/generated';
import { Avatar } from '@/components/ui/avatar';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { PERSON_STATUSES, ROLES } from '@/components/users/appearance';
import { SPACING } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useSession } from '@/hooks/use-session';

export function UserRow({ user, onSelect }: { user: User; onSelect: (user: User) => void }) {
  const isSelf = useSession().user.id === user.id;
  const isCompact = useCompactLayout();
  const status = (
    <View style={isCompact ? styles.inline : styles.trailing}>
      <Chip label={ROLES[user.role].label} tone={user.role === 'admin' ? 'blue' : 'grey'} />
      {!user.active && (
        <Text variant="chip" color={PERSON_STATUSES.deactivated.tone}>
          {PERSON_STATUSES.deactivated.label}
        </Text>
      )}
    </View>
  );
  return (
    <Row
      leading={<Avatar name={user.display_name} tone={user.active ? 'blue' : 'grey'} />}
      title={isSelf ? `${user.display_name} (you)` : user.display_name}
      subtitle={user.email}
      trailing={isCompact ? null : status}
      onPress={() => onSelect(user)}
    >
      {isCompact && status}
    </Row>
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginTop: SPACING.xs,
  },
});
