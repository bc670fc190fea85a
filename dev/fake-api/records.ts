import type { Tool } from '@/api/generated';

/** Formats `number` as a UUID, so that ids are the same in each run. */
export function formatUuid(number: number): string {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export function buildTool(fields: Partial<Tool> = {}): Tool {
  return {
    id: formatUuid(0),
    name: 'Impact Drill',
    asset_tag: 'D-01',
    qr_value: null,
    category: null,
    location: null,
    manufacturer: null,
    model: null,
    serial_number: null,
    photo_key: null,
    default_due_days: null,
    status: 'available',
    last_condition: null,
    missing_since: null,
    holder_id: null,
    holder_name: null,
    checkout_id: null,
    checked_out_at: null,
    due_at: null,
    offer_id: null,
    offer_recipient_id: null,
    offer_recipient_name: null,
    revision: 1,
    updated_at: new Date().toISOString(),
    ...fields,
  };
}
