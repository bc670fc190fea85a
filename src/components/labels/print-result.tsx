import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { LabelBatch } from '@/lib/label-batch';
import { formatCount } from '@/lib/text';

interface PrintResultProps {
  batch: LabelBatch;
  /** The system does not report whether anything was printed, so a repeat is always offered. */
  onRepeat: () => void;
  onNextBatch: () => void;
  onDone: () => void;
}

function describeNextStep({ tools, remainingCount }: LabelBatch): string {
  if (remainingCount > 0) return `${formatCount(remainingCount, 'label')} to go.`;
  if (tools) return 'Stick each label on its tool, and your team can scan it.';
  return 'Stick one on a tool, then scan it to bind the two.';
}

export function PrintResult({ batch, onRepeat, onNextBatch, onDone }: PrintResultProps) {
  const title = `${formatCount(batch.labelCount, 'label')} ready`;
  useAnnouncement(title);
  return (
    <>
      <ScreenBody>
        <EmptyState icon="print" tone="green" title={title} message={describeNextStep(batch)} />
      </ScreenBody>
      <ScreenFooter>
        <ButtonRow>
          <Button label="Print again" variant="neutral" onPress={onRepeat} />
          {batch.remainingCount > 0 ? (
            <Button label="Next batch" onPress={onNextBatch} />
          ) : (
            <Button label="Done" onPress={onDone} />
          )}
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}
