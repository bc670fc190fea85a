import { router } from 'expo-router';

import { BatchHeader } from '@/components/batch/batch-header';
import { BatchPanel } from '@/components/batch/batch-panel';
import { isBatchAccepted } from '@/components/batch/batch-results';
import { BatchRow } from '@/components/batch/batch-row';
import { openScannedTool } from '@/components/scan/open-scanned-tool';
import { showOutcomeToast } from '@/components/status/outcome-toast';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { triggerErrorHaptic } from '@/device/haptics';
import type { BatchResult } from '@/hooks/use-batch-results';
import type { ScanBatch } from '@/hooks/use-scan-batch';
import { useSession } from '@/hooks/use-session';
import type { BatchItem } from '@/lib/scan-batch';
import { formatCount } from '@/lib/text';

interface BatchDrawerProps {
  batch: ScanBatch;
  onTypeTag: () => void;
  onEditCondition: (toolId: string) => void;
  /** Called after a check-out that left at least one tool out. */
  onPartialResult: (results: BatchResult[]) => void;
}

/** The scanned tools, and the buttons that check them out or return them. */
export function BatchDrawer({
  batch,
  onTypeTag,
  onEditCondition,
  onPartialResult,
}: BatchDrawerProps) {
  const { user } = useSession();
  const { holder } = batch;

  async function checkOutTools() {
    const results = await batch.checkOutItems();
    if (isBatchAccepted(results)) {
      const isSynced = results.every(({ status }) => status === 'synced');
      showOutcomeToast(isSynced ? 'synced' : 'pending', {
        title: `${formatCount(results.length, 'tool')} checked out`,
        message: holder && `To ${holder.display_name}`,
      });
    } else {
      triggerErrorHaptic();
      onPartialResult(results);
    }
  }

  function openItem({ status, tool }: BatchItem) {
    if (batch.isSubmitting) return;
    if (status === 'ready' || status === 'not_working') return onEditCondition(tool.id);
    batch.updateEntries([tool.id], { isReturning: status === 'held' });
    openScannedTool(tool, user.id);
  }

  return (
    <BatchPanel
      header={
        <BatchHeader
          batch={batch}

          onTypeTag={onTypeTag}
        />
      }
      footer={<BatchButtons batch={batch} onCheckOut={checkOutTools} />}
      scrollResetKey={batch.items[0]?.tool.id}
    >
      {batch.items.map((item) => (
        <BatchRow
          key={item.tool.id}
          item={item}
          isRepeated={item.tool.id === batch.repeatedToolId}
          onPress={() => openItem(item)}
          onRemove={() => batch.removeTool(item.tool.id)}
        />
      ))}
    </BatchPanel>
  );
}

function BatchButtons({ batch, onCheckOut }: { batch: ScanBatch; onCheckOut: () => void }) {
  const readyItems = batch.items.filter((item) => item.status === 'ready');
  const heldIds = batch.items.filter(({ status }) => status === 'held').map(({ tool }) => tool.id);
  const isMixed = readyItems.length > 0 && heldIds.length > 0;
  const isAllGood = readyItems.every(({ condition }) => condition === 'good');
  const formatToolCount = (count: number) => (isMixed ? count : formatCount(count, 'tool'));
  const checkOutLabel = `Check out ${formatToolCount(readyItems.length)}`;

  function returnTools() {
    batch.updateEntries(heldIds, { isReturning: true });
    router.navigate({ pathname: '/return-all', params: { toolIds: heldIds.join(',') } });
  }

  return (
    <ButtonRow>
      {heldIds.length > 0 && (
        <Button
          label={`Return ${formatToolCount(heldIds.length)}`}
          variant={isMixed ? 'tinted' : 'primary'}
          isDisabled={batch.isSubmitting}
          onPress={returnTools}
        />
      )}
      {readyItems.length > 0 && (
        <Button
          label={isAllGood && !isMixed ? `${checkOutLabel} as Good` : checkOutLabel}
          isLoading={batch.isSubmitting}
          onPress={onCheckOut}
        />
      )}
    </ButtonRow>
  );
}
