import { router } from 'expo-router';

import type { Condition } from '@/api/generated';
import { OverlaySheet } from '@/components/nav/sheet';
import { OpenTicketsSection } from '@/components/tickets/open-tickets-section';
import { ConditionChoice } from '@/components/tools/condition-choice';
import { ToolTile } from '@/components/tools/tool-tile';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import type { ScanBatch } from '@/hooks/use-scan-batch';
import type { BatchItem } from '@/lib/scan-batch';

interface BatchItemSheetProps {
  batch: ScanBatch;
  item: BatchItem;
  onClose: () => void;
}

/** Changes the condition of one scanned tool, or takes it out of the batch. */
export function BatchItemSheet({ batch, item, onClose }: BatchItemSheetProps) {
  const { tool } = item;
  const condition = item.status === 'ready' ? item.condition : 'not_working';

  function selectCondition(selected: Condition) {
    batch.updateEntries([tool.id], { condition: selected });
    if (selected !== 'not_working') onClose();
  }

  function removeTool() {
    onClose();
    batch.removeTool(tool.id);
  }

  function reportProblem() {
    onClose();
    router.navigate({ pathname: '/report-problem', params: { toolId: tool.id, severity: 'high' } });
  }

  return (
    <OverlaySheet
      title={tool.name}
      subtitle={tool.asset_tag}
      leading={<ToolTile tool={tool} tone="blue" />}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label="Remove"
            accessibilityLabel="Remove from the list"
            variant="neutral"
            onPress={removeTool}
          />
          {condition === 'not_working' && <Button label="Report problem" onPress={reportProblem} />}
        </ButtonRow>
      }
    >
      <OpenTicketsSection toolId={tool.id} isInForm />
      <ConditionChoice value={condition} onChange={selectCondition} />
    </OverlaySheet>
  );
}
