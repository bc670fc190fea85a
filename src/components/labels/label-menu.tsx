import { router } from 'expo-router';
import { useState } from 'react';

import { BlankCountSheet } from '@/components/labels/blank-count-sheet';
import { LabelSample } from '@/components/labels/label-sample';
import { LabelToolPicker } from '@/components/labels/label-tool-picker';
import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { OfflineNotice } from '@/components/status/offline-notice';
import { ToolCacheGate } from '@/components/status/tool-cache-gate';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tile';
import { useSyncNow } from '@/hooks/use-sync-status';
import { useTools } from '@/hooks/use-tools';
import type { LabelSource } from '@/lib/label-batch';
import { formatCount } from '@/lib/text';

const EXAMPLE_TOOL = { name: 'Impact Drill', asset_tag: 'D-01' };

interface LabelMenuProps {
  onSelect: (source: LabelSource) => void;
}

/** The screen that asks which labels to print, and leads to binding bought ones. */
export function LabelMenu({ onSelect }: LabelMenuProps) {
  const { mutateAsync: syncNow } = useSyncNow();
  return (
    <Screen>
      <Header title="Labels" subtitle="Print sheets or bind your own" onBack={goBack} />
      <OfflineNotice />
      <ScreenBody onRefresh={syncNow}>
        <ToolCacheGate>
          <LabelChoices onSelect={onSelect} />
        </ToolCacheGate>
      </ScreenBody>
    </Screen>
  );
}

function LabelChoices({ onSelect }: LabelMenuProps) {
  const unlabelledTools = useTools({ isUnlabelled: true });
  const [openSheet, setOpenSheet] = useState<'tools' | 'blanks' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <LabelSample tool={unlabelledTools[0] ?? EXAMPLE_TOOL} />
      <Section title="Print">
        <RowGroup>
          {unlabelledTools.length > 0 && (
            <Row
              leading={<IconTile icon="qr-code" tone="amber" />}
              title="All unlabelled tools"
              subtitle={formatCount(unlabelledTools.length, 'tool')}
              onPress={() => onSelect({ tools: unlabelledTools })}
            />
          )}
          <Row
            leading={<IconTile icon="checkmark-done" tone="blue" />}
            title="Choose tools"
            subtitle="A reprint keeps the same code"
            onPress={() => setOpenSheet('tools')}
          />
          <Row
            leading={<IconTile icon="documents" tone="violet" />}
            title="Blank labels"
            subtitle="To bind to tools later"
            onPress={() => setOpenSheet('blanks')}
          />
        </RowGroup>
      </Section>
      <Section title="Already have labels?">
        <RowGroup>
          <Row
            leading={<IconTile icon="scan" tone="green" />}
            title="Bind in a row"
            subtitle="Scan a label for each tool"
            onPress={() => router.navigate('/admin/bind-labels')}
          />
        </RowGroup>
      </Section>
      {openSheet === 'tools' && (
        <LabelToolPicker onConfirm={(tools) => onSelect({ tools })} onClose={closeSheet} />
      )}
      {openSheet === 'blanks' && (
        <BlankCountSheet
          onConfirm={(blankCount) => onSelect({ blankCount })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
