import { FilterPills } from '@/components/forms/filter-pills';
import { SwitchRow } from '@/components/forms/switch-row';
import { FieldRow } from '@/components/imports/field-row';
import { IMPORT_FIELDS } from '@/components/imports/import-fields';
import { ImportFooter } from '@/components/imports/import-footer';
import type { ImportDraft, ImportStepProps } from '@/components/imports/use-import-flow';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { RowGroup } from '@/components/ui/row-group';
import { ScreenBody } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { canIdentifyTools, getColumnTitle } from '@/lib/import-report';
import { formatCount } from '@/lib/text';

export function ColumnsStep({ flow, draft }: ImportStepProps) {
  const { report } = draft;
  const mapping = draft.options.column_mapping;
  const unusedColumns = listUnusedColumns(draft);
  return (
    <>
      <ScreenBody>
        <MappingBanner draft={draft} />
        <TableOptions flow={flow} draft={draft} />
        <RowGroup>
          {IMPORT_FIELDS.map((description) => (
            <FieldRow
              key={description.field}
              description={description}
              columns={report.columns}
              selectedIndex={mapping[description.field]}
              onSelect={(columnIndex) => flow.mapField(description.field, columnIndex)}
            />
          ))}
        </RowGroup>
        {unusedColumns.length > 0 && (
          <Section title="Won't be imported">
            <Card>
              <ChipRow>
                {unusedColumns.map((column) => (
                  <Chip key={column.index} label={getColumnTitle(column)} tone="grey" />
                ))}
              </ChipRow>
            </Card>
          </Section>
        )}
      </ScreenBody>
      <ImportFooter
        flow={flow}
        label="Continue"
        isDisabled={!canIdentifyTools(mapping)}
        onPress={flow.openReview}
      />
    </>
  );
}

/** Where the table is: its sheet, and whether it starts with a header row. */
function TableOptions({ flow, draft }: ImportStepProps) {
  const { report } = draft;
  return (
    <>
      {report.sheet_name !== null && report.sheet_names.length > 1 && (
        <Section title="Sheet to import">
          <FilterPills
            label="Sheet to import"
            options={report.sheet_names.map((name) => ({ value: name, label: name }))}
            value={flow.pendingOptions?.sheet_name ?? report.sheet_name}
            onChange={(name) => flow.changeOptions({ sheet_name: name, column_mapping: undefined })}
          />
        </Section>
      )}
      <RowGroup>
        <SwitchRow
          title="The file has headings"
          subtitle={
            report.header_row_number
              ? `Found in row ${report.header_row_number}`
              : 'Every row is a tool'
          }
          value={(flow.pendingOptions ?? draft.options).has_header ?? true}
          onChange={(hasHeader) => flow.changeOptions({ has_header: hasHeader })}
        />
      </RowGroup>
    </>
  );
}

function listUnusedColumns({ report, options }: ImportDraft) {
  const usedIndexes = Object.values(options.column_mapping);
  return report.columns.filter(({ index }) => !usedIndexes.includes(index));
}

function MappingBanner({ draft }: { draft: ImportDraft }) {
  if (!canIdentifyTools(draft.options.column_mapping)) {
    return (
      <Banner
        tone="amber"
        icon="help-circle"
        title="Which column has the names?"
        message="Tap Name below to choose it."
      />
    );
  }
  const columnCount = draft.report.columns.length;
  const usedCount = columnCount - listUnusedColumns(draft).length;
  return (
    <Banner
      tone="green"
      icon="checkmark-circle"
      title={`${usedCount} of ${formatCount(columnCount, 'column')} matched`}
      message="Tap a field to change its column."
    />
  );
}
