import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { BatchResult } from '@/components/labels/batch-result';
import { SheetOptions } from '@/components/labels/sheet-options';
import { Header } from '@/components/nav/header';
import { OfflineNotice } from '@/components/status/offline-notice';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { useOutputLabels } from '@/hooks/use-labels';
import { useSession } from '@/hooks/use-session';
import {
  buildLabelBatch,
  getDefaultSheet,
  getLabelsPerSheet,
  type LabelBatch,
  type LabelSource,
} from '@/lib/label-batch';
import { formatCount, formatNumber, joinDetails } from '@/lib/text';

function describeBatch({
  tools,
  sheet,
  offset,
  labelCount,
  sheetCount,
  remainingCount,
}: LabelBatch): string {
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
  const { organisation } = useSession();
  const output = useOutputLabels();
  const [position, setPosition] = useState({
    sheet: getDefaultSheet(organisation.time_zone),
    startIndex: 0,
    offset: 0,
  });
  const batch = buildLabelBatch(source, position);
  const pendingDestination = output.isPending ? output.variables.destination : null;

  function openNextBatch({ sheet, offset, labelCount }: LabelBatch) {
    setPosition({ sheet, startIndex: 0, offset: offset + labelCount });
    output.reset();
  }

  if (output.isSuccess) {
    const finishedBatch = output.variables.batch;
    return (
      <Screen>
        <Header
          title="Print labels"
          subtitle={describeBatch(finishedBatch)}
          onBack={output.reset}
        />
        <BatchResult
          batch={finishedBatch}
          onRepeat={output.reset}
          onNextBatch={() => openNextBatch(finishedBatch)}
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
        <SheetOptions batch={batch} onChange={setPosition} />
      </ScreenBody>
      <ScreenFooter>
        <ErrorBanner message={output.error && getErrorMessage(output.error)} />
        <ButtonRow>
          <Button
            label="Share PDF"
            icon="share-outline"
            variant="tinted"
            isLoading={pendingDestination === 'share_sheet'}
            isDisabled={pendingDestination === 'printer'}
            onPress={() => output.mutate({ batch, destination: 'share_sheet' })}
          />
          <Button
            label="Print"
            icon="print"
            isLoading={pendingDestination === 'printer'}
            isDisabled={pendingDestination === 'share_sheet'}
            onPress={() => output.mutate({ batch, destination: 'printer' })}
          />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}
