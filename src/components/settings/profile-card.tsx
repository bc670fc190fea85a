import { router } from 'expo-router';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { RowContent } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { ROLES } from '@/components/users/appearance';
import { SIZE } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useSession } from '@/hooks/use-session';

export function ProfileCard() {
  const { user } = useSession();
  const isCompact = useCompactLayout();
  return (
    <Card>
      <RowContent
        leading={<Avatar name={user.display_name} size={isCompact ? SIZE.tile : SIZE.mainButton} />}
        title={user.display_name}
        subtitle={ROLES[user.role].label}
        trailing={
          <IconButton
            icon="pencil"
            label="Edit your name"
            onPress={() => router.navigate('/edit-name')}
          />
        }
      >
        <Text variant="caption" color="muted" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
      </RowContent>
    </Card>
  );
}
