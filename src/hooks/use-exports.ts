import { useMutation, useQuery } from '@tanstack/react-query';

import { buildExportFileRequest, type ExportRequest } from '@/api/exports';
import { queryKeys } from '@/api/query-keys';
import { useApi, useDownloadFile } from '@/hooks/use-api';
import type { EventFilter } from '@/lib/pending-rows';

export function useExportRowCounts(filter: EventFilter) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.exportRowCounts(filter),
    queryFn: () => api.countExportRows(filter),
  });
}

export function useDownloadExport() {
  const downloadFile = useDownloadFile();
  return useMutation({
    mutationFn: (request: ExportRequest) => downloadFile(buildExportFileRequest(request)),
  });
}
