import { router } from 'expo-router';
import { useState } from 'react';

import type { ExportResource } from '@/api/exports';
import { EXPORT_RESOURCES } from '@/components/exports/export-resources';
import { ExportSheet } from '@/components/exports/export-sheet';
import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { OfflineNotice } from '@/components/status/offline-notice';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row, RowContent } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';

const RESOURCES: readonly ExportResource[] = ['tools', 'events', 'tickets'];

export default function ImportExportScreen() {
  const [openResource, setOpenResource] = useState<ExportResource | null>(null);
  return (
    <Screen>
      <Header title="Import and export" subtitle="Excel or CSV" onBack={goBack} />
      <OfflineNotice />
      <ScreenBody>
        <Section title="Import">
          <Card>
            <RowContent
              leading={<IconTile icon="cloud-upload" tone="blue" />}
              title="Already have a tool list?"
              subtitle="Add all your tools at once, or update the ones you have."
            />
            <Button
              label="Import a spreadsheet"
              size="regular"
              onPress={() => router.navigate('/admin/import')}
            />
          </Card>
        </Section>
        <Section title="Export">
          <RowGroup>
            {RESOURCES.map((resource) => {
              const { label, description, icon, tone } = EXPORT_RESOURCES[resource];
              return (
                <Row
                  key={resource}
                  leading={<IconTile icon={icon} tone={tone} />}
                  title={label}
                  subtitle={description}
                  trailing={<Icon name="share-outline" color="muted" />}
                  onPress={() => setOpenResource(resource)}
                />
              );
            })}
          </RowGroup>
          <Text variant="caption" color="muted">
            For one tool, person or date range, filter Activity and export from there.
          </Text>
        </Section>
      </ScreenBody>
      {openResource && (
        <ExportSheet resource={openResource} onClose={() => setOpenResource(null)} />
      )}
    </Screen>
  );
}
