import { router } from 'expo-router';

import type { ImportReport } from '@/api/generated';
import { ImportCounts } from '@/components/imports/import-counts';
import { RowMessageList } from '@/components/imports/row-message-list';
import { buildToolListHref } from '@/components/tools/open-tool-list';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenFooter } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';
import { formatImportResult } from '@/lib/import-report';

export function ResultStep({ report }: { report: ImportReport }) {
  const title = formatImportResult(report);
  const message =
    report.errors.length > 0
      ? 'Fix the problems below and import the file again. Nothing is added twice.'
      : 'Once a tool has a label, your team can scan it out.';
  useAnnouncement(title);

  return (
    <>
      <RowMessageList report={report}>
        <EmptyState icon="checkmark-circle" tone="green" title={title} message={message} />
        <ImportCounts report={report} />
      </RowMessageList>
      <ScreenFooter>
        <ButtonRow>
          <Button
            label="View tools"
            variant="neutral"
            onPress={() => router.dismissTo(buildToolListHref('active'))}
          />
          <Button
            label="Print labels"
            icon="qr-code"
            onPress={() => router.replace('/admin/labels')}
          />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}
