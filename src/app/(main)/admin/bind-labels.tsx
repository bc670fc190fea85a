import { useState } from 'react';

import { ScannerView } from '@/components/camera/scanner-view';
import { BindPanel } from '@/components/labels/bind-panel';
import { BindSummary } from '@/components/labels/bind-summary';
import { useBindQueue } from '@/components/labels/use-bind-queue';
import { goBack } from '@/components/nav/go-back';
import { ToolPicker } from '@/components/tools/tool-picker';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';

export default function BindLabelsScreen() {
  const queue = useBindQueue();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const tool = queue.currentTool;
  useAnnouncement(tool && `Scan the label for ${tool.name}, ${tool.asset_tag}`);

  if (!tool) return <BindSummary queue={queue} />;
  return (
    <ScannerView
      hint="Scan a label for the tool below"
      isPaused={isPickerOpen}
      onScan={queue.bindLabel}
      header={
        <>
          <IconButton icon="chevron-back" label="Back" variant="scrim" onPress={goBack} />
          <Text role="heading" variant="heading" color="white">
            Bind labels
          </Text>
        </>
      }
    >
      <BindPanel queue={queue} tool={tool} onChangeTool={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <ToolPicker
          title="Choose the next tool"
          filter={{ isUnlabelled: true }}
          onSelect={(selectedTool) => {
            queue.selectTool(selectedTool.id);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScannerView>
  );
}
