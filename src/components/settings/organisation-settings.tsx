import { router } from 'expo-router';
import { useState } from 'react';

import { TimeZonePicker } from '@/components/settings/time-zone-picker';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tile';
import { useSession } from '@/hooks/use-session';
import { formatTimeZone } from '@/lib/time-zones';

export function OrganisationSettings() {
  const { organisation } = useSession();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Section title="Organisation">
      <RowGroup>
        <Row
          leading={<IconTile icon="business" tone="grey" />}
          title="Organisation name"
          subtitle={organisation.name}
          onPress={() => router.navigate('/rename-organisation')}
        />
        <Row
          leading={<IconTile icon="earth" tone="grey" />}
          title="Time zone"
          subtitle={formatTimeZone(organisation.time_zone)}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && <TimeZonePicker onClose={() => setIsPickerOpen(false)} />}
    </Section>
  );
}
