import type { Tool } from '@/api/generated';
import { BatchItemSheet } from '@/components/batch/batch-item-sheet';
import { OverlaySheet } from '@/components/nav/sheet';
import { TagForm } from '@/components/scan/tag-form';
import { UnknownLabelSheet } from '@/components/scan/unknown-label-sheet';
import { IconTile } from '@/components/ui/tile';
import type { ScanBatch } from '@/hooks/use-scan-batch';

/** A question that the Scan tab asks in a sheet, during which it ignores labels. */
export type ScanPrompt =
  | { kind: 'tag' }
  | { kind: 'unknown_label'; qrValue: string }
  | { kind: 'condition'; toolId: string };

interface ScanPromptSheetProps {
  prompt: ScanPrompt;
  batch: ScanBatch;
  onPromptChange: (prompt: ScanPrompt | null) => void;
  onToolFound: (tool: Tool) => void;
}

export function ScanPromptSheet({
  prompt,
  batch,
  onPromptChange,
  onToolFound,
}: ScanPromptSheetProps) {
  const closeSheet = () => onPromptChange(null);
  switch (prompt.kind) {
    case 'tag':
      return (
        <OverlaySheet
          title="Type a tag"
          subtitle="For a label that won't scan"
          leading={<IconTile icon="keypad" tone="blue" />}
          onClose={closeSheet}
        >
          <TagForm layout="sheet" onFound={onToolFound} />
        </OverlaySheet>
      );
    case 'unknown_label':
      return (
        <UnknownLabelSheet
          qrValue={prompt.qrValue}
          onTypeTag={() => onPromptChange({ kind: 'tag' })}
          onClose={closeSheet}
        />
      );
    case 'condition': {
      const item = batch.items.find(({ tool }) => tool.id === prompt.toolId);
      return item && <BatchItemSheet batch={batch} item={item} onClose={closeSheet} />;
    }
  }
}
