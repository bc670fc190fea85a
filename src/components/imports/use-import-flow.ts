import { useState } from 'react';

import type { ImportField, ImportReport } from '@/api/generated';
import { triggerSuccessHaptic } from '@/device/haptics';
import { type ImportOptions, useImportRequests } from '@/hooks/use-import';
import { type ColumnMapping, getColumnMapping } from '@/lib/import-report';

export interface ImportDraft {
  step: 'columns' | 'review' | 'result';
  options: ImportOptions & { column_mapping: ColumnMapping };
  report: ImportReport;
  /** The mapping has changed since the dry run that gave `report`. */
  isReportStale?: boolean;
}

export type ImportFlow = ReturnType<typeof useImportFlow>;

export interface ImportStepProps {
  flow: ImportFlow;
  draft: ImportDraft;
}

/** The steps from picking a file to its result. `draft` is null until a file has been read. */
export function useImportFlow() {
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const { picker, dryRun, save, resetRequests, ...status } = useImportRequests();

  function runDryRun(options: ImportOptions, step: ImportDraft['step']) {
    resetRequests();
    dryRun.mutate(options, {
      onSuccess: (report) =>
        setDraft({
          step,
          report,
          options: {
            ...options,
            column_mapping: options.column_mapping ?? getColumnMapping(report),
          },
        }),
    });
  }

  return {
    ...status,
    draft,

    pickFile() {
      resetRequests();
      picker.mutate(undefined, { onSuccess: (file) => file && runDryRun({ file }, 'columns') });
    },

    changeOptions(changes: Partial<ImportOptions>) {
      if (draft) runDryRun({ ...draft.options, ...changes }, draft.step);
    },

    mapField(field: ImportField, columnIndex: number | undefined) {
      if (!draft) return;
      resetRequests();
      const mapping = { ...draft.options.column_mapping, [field]: columnIndex };
      setDraft({
        ...draft,
        options: { ...draft.options, column_mapping: mapping },
        isReportStale: true,
      });
    },

    openReview() {
      if (!draft) return;
      resetRequests();
      if (draft.isReportStale) runDryRun(draft.options, 'review');
      else setDraft({ ...draft, step: 'review' });
    },

    confirmImport() {
      if (!draft) return;
      resetRequests();
      save.mutate(draft.options, {
        onSuccess: (report) => {
          triggerSuccessHaptic();
          setDraft({ ...draft, step: 'result', report });
        },
      });
    },

    openPreviousStep() {
      resetRequests();
      setDraft(draft?.step === 'review' ? { ...draft, step: 'columns' } : null);
    },
  };
}
