import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { ImportRequest } from '@/api/imports';
import { IMPORT_LIMITS } from '@/constants/limits';
import { useServices } from '@/context/services';
import type { Documents } from '@/device/documents';
import type { LocalFile } from '@/device/local-file';
import { useApi } from '@/hooks/use-api';
import { useOnlineWrite, type WriteFields } from '@/hooks/use-online-write';

export type ImportOptions = WriteFields<ImportRequest>;

class FileTooLargeError extends Error {}

/** Refuses an oversized file here, because the server would do so only after the upload. */
async function pickFile(documents: Documents): Promise<LocalFile | null> {
  const file = await documents.pickSpreadsheet();
  if (file?.byteCount && file.byteCount > IMPORT_LIMITS.megabyteCount * 2 ** 20) {
    throw new FileTooLargeError(`A file can be at most ${IMPORT_LIMITS.megabyteCount} MB`);
  }
  return file;
}

function getImportErrorMessage(error: Error): string {
  return error instanceof FileTooLargeError ? error.message : getErrorMessage(error);
}

/** The mutations of an import, of which one runs at a time, and their combined status. */
export function useImportRequests() {
  const api = useApi();
  const { documents, createUuid } = useServices();
  const [uploadedFraction, setUploadedFraction] = useState(0);

  const picker = useMutation({ mutationFn: () => pickFile(documents) });
  const dryRun = useMutation({
    mutationFn: (options: ImportOptions) =>
      api.importTools({ ...options, client_id: createUuid(), dry_run: true }, setUploadedFraction),
    // A report can hold 20,000 messages.
    gcTime: 0,
  });
  const save = useOnlineWrite((options: ImportOptions, { clientId }) =>
    api.importTools({ ...options, client_id: clientId }, setUploadedFraction),
  );
  const error = picker.error ?? dryRun.error ?? save.error;

  return {
    picker,
    dryRun,
    save,
    uploadedFraction,
    /** The options that a running dry run is trying. */
    pendingOptions: dryRun.isPending ? dryRun.variables : null,
    isSaving: save.isPending,
    isBusy: dryRun.isPending || save.isPending,
    errorMessage: error && getImportErrorMessage(error),
    /** Clears any error, and ignores the outcome of a request that is still running. */
    resetRequests() {
      setUploadedFraction(0);
      for (const mutation of [picker, dryRun, save]) mutation.reset();
    },
  };
}
