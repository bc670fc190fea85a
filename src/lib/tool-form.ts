import { z } from 'zod';

import type { Tool } from '@/api/generated';
import { MAX_DUE_DAYS, MAX_LENGTH } from '@/constants/limits';

const optionalTextSchema = z.string().transform((text) => text.trim() || null);

const DUE_DAYS_MESSAGE = `Enter a whole number from 1 to ${MAX_DUE_DAYS}`;

const dueDaysSchema = z
  .string()
  .trim()
  .regex(/^\d*$/, DUE_DAYS_MESSAGE)
  .transform((text) => (text === '' ? null : Number(text)))
  .refine((days) => days === null || (days >= 1 && days <= MAX_DUE_DAYS), DUE_DAYS_MESSAGE);

export const toolFormSchema = z
  .object({
    name: z.string().trim().min(1, 'Enter a name'),
    asset_tag: z.string().trim().min(1, 'Enter an asset tag'),
    qr_value: z
      .string()
      .max(MAX_LENGTH.qrValue, `A label can hold up to ${MAX_LENGTH.qrValue} characters`),
    /** The scanned or stored label. Labels match exactly, so only a typed one is trimmed. */
    exact_qr_value: z.string(),
    category: optionalTextSchema,
    location: optionalTextSchema,
    default_due_days: dueDaysSchema,
    manufacturer: optionalTextSchema,
    model: optionalTextSchema,
    serial_number: optionalTextSchema,
    photo_key: z.string().nullable(),
    /** A new photo, which is uploaded on save. */
    photo_uri: z.string().nullable(),
  })
  .transform(({ qr_value: label, exact_qr_value: exactLabel, photo_uri: photoUri, ...fields }) => ({
    fields: { ...fields, qr_value: (label === exactLabel ? label : label.trim()) || null },
    photoUri,
  }));

export type ToolFormValues = z.input<typeof toolFormSchema>;
export type ToolDraft = z.output<typeof toolFormSchema>;

export function createToolFormValues(tool: Partial<Tool>): ToolFormValues {
  return {
    name: tool.name ?? '',
    asset_tag: tool.asset_tag ?? '',
    qr_value: tool.qr_value ?? '',
    exact_qr_value: tool.qr_value ?? '',
    category: tool.category ?? '',
    location: tool.location ?? '',
    default_due_days: String(tool.default_due_days ?? ''),
    manufacturer: tool.manufacturer ?? '',
    model: tool.model ?? '',
    serial_number: tool.serial_number ?? '',
    photo_key: tool.photo_key ?? null,
    photo_uri: null,
  };
}

/** An edit sends only these, so that it cannot undo another admin's change to another field. */
export function pickChangedFields(
  fields: ToolDraft['fields'],
  tool: Tool,
): Partial<ToolDraft['fields']> {
  const storedValues: Record<string, unknown> = tool;
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== storedValues[name]),
  );
}
