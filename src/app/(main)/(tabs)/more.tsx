import Constants from 'expo-constants';
import { router } from 'expo-router';

import { Header } from '@/components/nav/header';
import { QueueStatusRow } from '@/components/queue/queue-status-row';
import { NotificationSettings } from '@/components/settings/notification-settings';
import { OrganisationSettings } from '@/components/settings/organisation-settings';
import { ProfileCard } from '@/components/settings/profile-card';
import { SignOutButton } from '@/components/settings/sign-out-button';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import { useSession } from '@/hooks/use-session';

export default function MoreScreen() {
  const { organisation, isAdmin } = useSession();
  return (
    <Screen>
      <Header title="More" subtitle={organisation.name} />
      <ScreenBody>
        <ProfileCard />
        <RowGroup>
          <QueueStatusRow />
          <Row
            leading={<IconTile icon="time" tone="blue" />}
            title="My history"
            subtitle="Check-outs and reports"
            onPress={() => router.navigate('/history')}
          />
        </RowGroup>
        <NotificationSettings />
        {isAdmin && <OrganisationSettings />}
        <SignOutButton />
        <Text variant="caption" color="muted" align="center">
          Pegboard {Constants.expoConfig?.version}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
