import { z } from 'zod';

import type { Tool } from '@/api/generated';

const optionalText = z.string().nullable();

/** Checks a stored tool or a write's reply, and strips the fields that `Tool` lacks. */
export const toolSchema: z.ZodType<Tool> = z.object({
  id: z.string(),
  name: z.string(),
  asset_tag: z.string(),
  qr_value: optionalText,
  category: optionalText,
  location: optionalText,
  manufacturer: optionalText,
  model: optionalText,
  serial_number: optionalText,
  photo_key: optionalText,
  default_due_days: z.number().nullable(),
  status: z.enum(['available', 'checked_out', 'needs_repair', 'retired']),
  last_condition: z.enum(['good', 'issue', 'not_working']).nullable(),
  missing_since: optionalText,
  holder_id: optionalText,
  holder_name: optionalText,
  checkout_id: optionalText,
  checked_out_at: optionalText,
  due_at: optionalText,
  offer_id: optionalText,
  offer_recipient_id: optionalText,
  offer_recipient_name: optionalText,
  revision: z.number(),
  updated_at: z.string(),
});
