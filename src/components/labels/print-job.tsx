import { PrintResult } from '@/components/labels/print-result';
import { SheetOptions } from '@/components/labels/sheet-options';
import { type PrintJobState, usePrintJob } from '@/components/labels/use-print-job';
import { Header } from '@/components/nav/header';
import { OfflineNotice } from '@/components/status/offline-notice';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { getLabelsPerSheet, type LabelBatch, type LabelSource } from '@/lib/label-batch';
import { formatCount, formatNumber, joinDetails } from '@/lib/text';

function describeBatch(batch: LabelBatch): string {
  const { tools, sheet, offset, labelCount, sheetCount, remainingCount } = batch;
  const totalCount = offset + labelCount + remainingCount;
  if (totalCount === 1 && tools?.[0]) return joinDetails(tools[0].asset_tag, tools[0].name);
  const range = `${formatNumber(offset + 1)}–${formatNumber(offset + labelCount)}`;
  const totalText = formatCount(totalCount, tools ? 'label' : 'blank label');
  return joinDetails(
    labelCount === totalCount ? totalText : `${range} of ${totalText}`,
    getLabelsPerSheet(sheet) > 1 && formatCount(sheetCount, 'sheet'),
  );
}

/** The screen that prints the labels of `source`, one batch after another. */
export function PrintJob({ source, onClose }: { source: LabelSource; onClose: () => void }) {
  const job = usePrintJob(source);
  const { batch, finishedBatch } = job;

  if (finishedBatch) {
    return (
      <Screen>
        <Header
          title="Print labels"
          subtitle={describeBatch(finishedBatch)}
          onBack={job.reopenBatch}
        />
        <PrintResult
          batch={finishedBatch}
          onRepeat={job.reopenBatch}
          onNextBatch={() => job.openNextBatch(finishedBatch)}
          onDone={onClose}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <Header title="Print labels" subtitle={describeBatch(batch)} onBack={onClose} />
      <OfflineNotice />
      <ScreenBody>
        <SheetOptions
          batch={batch}
          onSheetChange={job.selectSheet}
          onStartChange={job.setStartIndex}
        />
      </ScreenBody>
      <OutputFooter job={job} />
    </Screen>
  );
}

function OutputFooter({ job }: { job: PrintJobState }) {
  const { pendingDestination } = job;
  return (
    <ScreenFooter>
      <ErrorBanner message={job.errorMessage} />
      <ButtonRow>
        <Button
          label="Share PDF"
          icon="share-outline"
          variant="tinted"
          isLoading={pendingDestination === 'share_sheet'}
          isDisabled={pendingDestination === 'printer'}
          onPress={() => job.outputBatch('share_sheet')}
        />
        <Button
          label="Print"
          icon="print"
          isLoading={pendingDestination === 'printer'}
          isDisabled={pendingDestination === 'share_sheet'}
          onPress={() => job.outputBatch('printer')}
        />
      </ButtonRow>
    </ScreenFooter>
  );
}
