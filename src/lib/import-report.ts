import type { ImportColumn, ImportField, ImportReport } from '@/api/generated';
import { formatCount, formatNumber } from '@/lib/text';

/** The index of the column that fills each field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export function getColumnMapping({ columns }: ImportReport): ColumnMapping {
  return Object.fromEntries(
    columns.flatMap(({ index, fields }) => fields.map((field) => [field, index])),
  );
}

/** A row needs a name or a model to add a tool, or a tag to update one. */
export function canIdentifyTools(mapping: ColumnMapping): boolean {
  return [mapping.name, mapping.model, mapping.asset_tag].some((index) => index !== undefined);
}

export function getColumnTitle({ header, letter }: ImportColumn): string {
  return header || `Column ${letter}`;
}

export function formatSampleValues({ sample_values: values }: ImportColumn): string {
  return [...new Set(values)].join(' · ') || 'No values';
}

export function hasChanges(report: ImportReport): boolean {
  return report.create_count + report.update_count > 0;
}

/** The label of the button that confirms the import. */
export function formatImportAction(report: ImportReport): string {
  const { create_count: createCount, update_count: updateCount } = report;
  if (!hasChanges(report)) return 'Nothing to import';
  if (updateCount === 0) return `Import ${formatCount(createCount, 'tool')}`;
  if (createCount === 0) return `Update ${formatCount(updateCount, 'tool')}`;
  return `Import ${formatNumber(createCount)}, update ${formatNumber(updateCount)}`;
}

export function formatImportResult(report: ImportReport): string {
  const { create_count: createCount, update_count: updateCount } = report;
  if (!hasChanges(report)) return 'Nothing was imported';
  if (createCount === 0) return `${formatCount(updateCount, 'tool')} updated`;
  const text = `${formatCount(createCount, 'tool')} imported`;
  return updateCount === 0 ? text : `${text}, ${formatNumber(updateCount)} updated`;
}
