import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { LabelSheet } from '@/api/generated';
import { LABEL_SHEET_IDS } from '@/constants/label-sheets';
import { type LabelDestination, useOutputLabels } from '@/hooks/use-labels';
import { usePreference } from '@/hooks/use-preference';
import { useSession } from '@/hooks/use-session';
import {
  buildLabelBatch,
  getDefaultSheet,
  type LabelBatch,
  type LabelSource,
} from '@/lib/label-batch';

export type PrintJobState = ReturnType<typeof usePrintJob>;

/** Outputs the labels of `source` batch by batch, on the kind of sheet that was selected last. */
export function usePrintJob(source: LabelSource) {
  const { organisation } = useSession();
  const output = useOutputLabels();
  const [storedSheet, saveSheet] = usePreference('label-sheet');
  const [startIndex, setStartIndex] = useState(0);
  const [offset, setOffset] = useState(0);
  const sheet =
    LABEL_SHEET_IDS.find((id) => id === storedSheet) ?? getDefaultSheet(organisation.time_zone);
  const batch = buildLabelBatch(source, { sheet, startIndex, offset });

  function selectSheet(newSheet: LabelSheet) {
    saveSheet(newSheet);
    setStartIndex(0);
  }

  function openNextBatch(finishedBatch: LabelBatch) {
    setOffset(finishedBatch.offset + finishedBatch.labelCount);
    setStartIndex(0);
    output.reset();
  }

  return {
    batch,
    finishedBatch: output.isSuccess ? output.variables.batch : null,
    pendingDestination: output.isPending ? output.variables.destination : null,
    errorMessage: output.error && getErrorMessage(output.error),
    selectSheet,
    setStartIndex,
    outputBatch: (destination: LabelDestination) => output.mutate({ batch, destination }),
    reopenBatch: output.reset,
    openNextBatch,
  };
}
