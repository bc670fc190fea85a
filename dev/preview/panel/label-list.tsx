import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Tool } from '@/api/generated';
import { FieldError } from '@/components/forms/field-error';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { IconTile } from '@/components/ui/tile';
import { useServices } from '@/context/services';
import { loadSession } from '@/db/session-repository';
import { ToolRepository } from '@/db/tool-repository';
import type { Services } from '@/device/services';

import { simulateScan } from '../simulated-scan';

// The list is not virtualised.
const MAX_TOOL_COUNT = 200;

/** Reads the app's own cache, so that a scan can also be simulated offline. */
async function loadCachedTools(services: Services): Promise<Tool[]> {
  const session = await loadSession(services);
  if (!session) throw new Error('Sign in first.');
  const snapshot = await new ToolRepository(services.storage, session.user.id).loadSnapshot();
  const tools = snapshot?.tools ?? [];
  return tools.sort((left, right) => left.name.localeCompare(right.name)).slice(0, MAX_TOOL_COUNT);
}

export function LabelList({ onScan }: { onScan: () => void }): ReactElement {
  const services = useServices();
  const tools = useQuery({ queryKey: ['tools'], queryFn: () => loadCachedTools(services) });

  function scanLabel(value: string): void {
    onScan();
    simulateScan(value);
  }

  if (!tools.data) return <FieldError message={tools.error?.message} />;
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="add" tone="grey" />}
        title="Scan a new label"
        subtitle="Not bound to any tool"
        onPress={() => scanLabel(services.createUuid().slice(0, 8))}
      />
      {tools.data.map(
        ({ id, name, asset_tag, qr_value, holder_name, status }) =>
          qr_value !== null && (
            <Row
              key={id}
              leading={<IconTile icon="qr-code" tone="blue" />}
              title={`Scan ${name}`}
              subtitle={`${asset_tag} · ${holder_name ?? status}`}
              onPress={() => scanLabel(qr_value)}
            />
          ),
      )}
    </RowGroup>
  );
}
