import { router } from 'expo-router';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tile';
import { useInvites } from '@/hooks/use-invites';
import { useUsers } from '@/hooks/use-users';
import { formatHeadcount } from '@/lib/people';

export function ManageLinks() {
  const { data: users } = useUsers();
  const { data: invites } = useInvites();
  return (
    <Section title="Manage">
      <RowGroup>
        <Row
          leading={<IconTile icon="hammer" tone="blue" />}
          title="Tools"
          subtitle="Add, edit and retire"
          onPress={() => router.navigate('/admin/tools')}
        />
        <Row
          leading={<IconTile icon="people" tone="violet" />}
          title="Users"
          subtitle={users ? formatHeadcount(users, invites) : 'Invites and roles'}
          onPress={() => router.navigate('/admin/users')}
        />
        <Row
          leading={<IconTile icon="pulse" tone="green" />}
          title="Activity"
          subtitle="Everything, by tool, person or date"
          onPress={() => router.navigate('/admin/activity')}
        />
        <Row
          leading={<IconTile icon="qr-code" tone="amber" />}
          title="Labels"
          subtitle="Print sheets or bind your own"
          onPress={() => router.navigate('/admin/labels')}
        />
        <Row
          leading={<IconTile icon="document-text" tone="grey" />}
          title="Import and export"
          subtitle="Excel or CSV"
          onPress={() => router.navigate('/admin/import-export')}
        />
      </RowGroup>
    </Section>
  );
}
