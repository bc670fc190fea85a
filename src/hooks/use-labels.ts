import { useMutation } from '@tanstack/react-query';

import { buildLabelFileRequest } from '@/api/labels';
import { useServices } from '@/context/services';
import { useDownloadFile } from '@/hooks/use-api';
import { useOnlineWrite } from '@/hooks/use-online-write';
import { buildPdfRequest, type LabelBatch } from '@/lib/label-batch';

export type LabelDestination = 'printer' | 'share_sheet';

interface LabelOutput {
  batch: LabelBatch;
  destination: LabelDestination;
}

/** Gives the batch's unlabelled tools a QR value, then prints or shares its PDF. */
export function useOutputLabels() {
  const { documents } = useServices();
  const downloadFile = useDownloadFile();
  const bindLabels = useOnlineWrite(
    (toolIds: string[], { api, clientId }) =>
      api.bindLabels({ tool_ids: toolIds, client_id: clientId }),
    (toolIds) => toolIds.join(),
  );

  return useMutation({
    mutationFn: async ({ batch, destination }: LabelOutput) => {
      const request = buildPdfRequest(batch);
      if (request.tool_ids) await bindLabels.mutateAsync(request.tool_ids);
      const fileStem = `labels-${batch.offset + 1}-${batch.offset + batch.labelCount}`;
      const file = await downloadFile(buildLabelFileRequest(request, fileStem));
      await (destination === 'printer' ? documents.printPdf(file) : documents.shareFile(file));
    },
  });
}
