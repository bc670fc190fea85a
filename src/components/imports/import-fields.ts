import type { ImportField } from '@/api/generated';
import type { IconName } from '@/components/ui/icon';

export interface FieldDescription {
  field: ImportField;
  label: string;
  icon: IconName;
  /** What the field's column should hold, if `label` alone is ambiguous. */
  hint?: string;
}

export const IMPORT_FIELDS: readonly FieldDescription[] = [
  { field: 'name', label: 'Name', icon: 'hammer', hint: 'If empty, the model is used' },
  {
    field: 'asset_tag',
    label: 'Asset tag',
    icon: 'pricetag',
    hint: 'If empty, the next free tag is used',
  },
  { field: 'category', label: 'Category', icon: 'albums' },
  { field: 'location', label: 'Location', icon: 'location' },
  { field: 'manufacturer', label: 'Manufacturer', icon: 'business' },
  { field: 'model', label: 'Model', icon: 'cube' },
  { field: 'serial_number', label: 'Serial number', icon: 'finger-print' },
  {
    field: 'qr_value',
    label: 'Barcode',
    icon: 'barcode',
    hint: 'For labels already on your tools',
  },
  {
    field: 'default_due_days',
    label: 'Default due days',
    icon: 'time',
    hint: 'How many days a loan lasts',
  },
  {
    field: 'status',
    label: 'Status',
    icon: 'flag',
    hint: 'Available, unless Retired or Needs repair',
  },
];
