import type { ImportReport } from '@/api/generated';
import { SwitchRow } from '@/components/forms/switch-row';
import { ImportCounts } from '@/components/imports/import-counts';
import { ImportFooter } from '@/components/imports/import-footer';
import { RowMessageList } from '@/components/imports/row-message-list';
import type { ImportStepProps } from '@/components/imports/use-import-flow';
import { ToolTile } from '@/components/tools/tool-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TOOL_STATUSES } from '@/constants/appearance';
import { formatImportAction, hasChanges } from '@/lib/import-report';
import { formatCount, joinDetails } from '@/lib/text';

export function ReviewStep({ flow, draft: { report, options } }: ImportStepProps) {
  return (
    <>
      <RowMessageList report={report} footer={<SampleTools report={report} />}>
        <ImportCounts report={report} />
        <RowGroup>
          <SwitchRow
            title="Update existing tools"
            subtitle="An empty cell changes nothing"
            value={(flow.pendingOptions ?? options).update_existing ?? false}
            isDisabled={flow.isSaving}
            onChange={(shouldUpdate) => flow.changeOptions({ update_existing: shouldUpdate })}
          />
        </RowGroup>
      </RowMessageList>
      <ImportFooter
        flow={flow}
        label={formatImportAction(report)}
        isDisabled={!hasChanges(report)}
        onPress={flow.confirmImport}
      />
    </>
  );
}

function SampleTools({ report }: { report: ImportReport }) {
  if (report.sample_tools.length === 0) return null;
  return (
    <Section title="Preview">
      <RowGroup>
        {report.sample_tools.map((tool) => (
          <Row
            key={tool.asset_tag}
            leading={<ToolTile tool={tool} tone={TOOL_STATUSES[tool.status].tone} />}
            title={tool.name}
            subtitle={joinDetails(tool.asset_tag, tool.category, tool.location)}
          />
        ))}
      </RowGroup>
      {report.generated_tag_count > 0 && (
        <Text variant="caption" color="muted">
          {formatCount(report.generated_tag_count, 'tool')} without a tag will get the next free
          one.
        </Text>
      )}
    </Section>
  );
}
