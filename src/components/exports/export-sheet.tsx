import dayjs from 'dayjs';
import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { ExportResource } from '@/api/exports';
import type { ExportFormat } from '@/api/generated';
import { EXPORT_RESOURCES } from '@/components/exports/export-resources';
import { type Choice, ChoiceGroup } from '@/components/forms/choice-group';
import { OverlaySheet } from '@/components/nav/sheet';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/tile';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/context/services';
import type { LocalFile } from '@/device/local-file';
import { useDownloadExport, useExportRowCounts } from '@/hooks/use-exports';
import type { EventFilter } from '@/lib/pending-rows';
import { formatCount, joinDetails } from '@/lib/text';

const XLSX_CHOICE: Choice<ExportFormat> = {
  value: 'xlsx',
  label: 'Excel',
  description: 'Also for Numbers and Sheets',
  icon: 'grid',
  tone: 'green',
};

const CSV_CHOICE: Choice<ExportFormat> = {
  value: 'csv',
  label: 'CSV',
  description: 'Plain text for other systems',
  icon: 'document-text',
  tone: 'blue',
};

interface ExportSheetProps {
  resource: ExportResource;
  filter?: EventFilter;
  onClose: () => void;
}

/** Asks for a format, then hands the file to the share sheet. It is open while mounted. */
export function ExportSheet({ resource, filter = {}, onClose }: ExportSheetProps) {
  const { documents } = useServices();
  const counts = useExportRowCounts(filter);
  const download = useDownloadExport();
  const [preferredFormat, setPreferredFormat] = useState<ExportFormat>('xlsx');

  const { label, icon, tone } = EXPORT_RESOURCES[resource];
  const rowCount = counts.data?.[resource] ?? 0;
  const maxXlsxRowCount = counts.data?.max_xlsx_row_count ?? Infinity;
  const isCsvOnly = rowCount > maxXlsxRowCount;
  const format = isCsvOnly ? 'csv' : preferredFormat;
  const sizeText = isCsvOnly
    ? `More than ${formatCount(maxXlsxRowCount, 'row')}`
    : formatCount(rowCount, 'row');
  const error = download.error ?? counts.error;

  async function shareFile(file: LocalFile) {
    // On iOS, this sheet would cover the share sheet.
    onClose();
    try {
      await documents.shareFile(file);
    } catch {
      showToast({ kind: 'error', title: "Couldn't share the file" });
    }
  }

  function startExport() {
    const fileStem = `${label.toLowerCase()}-${dayjs().format('YYYY-MM-DD')}`;
    download.mutate({ resource, format, filter, fileStem }, { onSuccess: shareFile });
  }

  return (
    <OverlaySheet
      title={`Export ${label.toLowerCase()}`}
      subtitle={joinDetails(
        counts.data && sizeText,
        Object.values(filter).some(Boolean) && 'Filtered',
      )}
      leading={<IconTile icon={icon} tone={tone} />}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={error && getErrorMessage(error)} />
          <Button
            label="Export and share"
            icon="share-outline"
            isLoading={download.isPending}
            onPress={startExport}
          />
        </>
      }
    >
      {isCsvOnly && (
        <Banner
          tone="amber"
          icon="information-circle"
          title="Too large for an Excel file"
          message={
            resource === 'events' ? 'Export it as CSV, or filter Activity first.' : undefined
          }
        />
      )}
      <ChoiceGroup
        label="File format"
        choices={isCsvOnly ? [CSV_CHOICE] : [XLSX_CHOICE, CSV_CHOICE]}
        value={format}
        onChange={setPreferredFormat}
      />
    </OverlaySheet>
  );
}
