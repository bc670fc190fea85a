import { StyleSheet, View } from 'react-native';

import type { User } from '@/api/generated';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { StatusRow } from '@/components/ui/status-row';
import { PERSON_STATUSES, ROLES } from '@/components/users/appearance';
import { UserActions } from '@/components/users/user-actions';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { formatDay } from '@/lib/dates';

/** A user's role and state, with the buttons that change them. */
export function UserCard({ user }: { user: User }) {
  const now = useNow();
  return (
    <Card isPadded={false}>
      <View style={styles.summary}>
        <StatusRow
          leading={<Avatar name={user.display_name} tone={user.active ? 'blue' : 'grey'} />}
          title={ROLES[user.role].label}
          subtitle={`Joined ${formatDay(user.created_at, now)}`}
        >
          <Chip {...PERSON_STATUSES[user.active ? 'active' : 'deactivated']} />
        </StatusRow>
      </View>
      <View style={styles.actions}>
        <UserActions user={user} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACING.xs },
  actions: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
