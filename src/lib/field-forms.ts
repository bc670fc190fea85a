import { z } from 'zod';

import { MIN_LENGTH } from '@/constants/limits';

const CONDITION_REQUIRED_MESSAGE = "Choose the tool's condition";

const conditionSchema = z.enum(['good', 'issue', 'not_working']).nullable();

export const checkOutSchema = z.object({
  condition: conditionSchema.pipe(z.enum(['good', 'issue'], CONDITION_REQUIRED_MESSAGE)),
  note: z.string().trim(),
});

export const problemSchema = z.object({
  title: z
    .string()
    .trim()
    // The server counts code points, where `length` counts UTF-16 code units.
    .refine(
      (title) => Array.from(title).length >= MIN_LENGTH.ticketTitle,
      `Tap a title, or type at least ${MIN_LENGTH.ticketTitle} characters`,
    ),
  description: z.string().trim(),
  severity: z.enum(['low', 'medium', 'high']),
  photoUris: z.array(z.string()),
});

const checkInFieldsSchema = z.object({
  photoUris: z.array(z.string()),
  condition: conditionSchema,
  /** Applies only to a forced check-in without a photo. */
  presence: z.enum(['back', 'missing']),
  note: z.string().trim(),
});

export type ProblemValues = z.infer<typeof problemSchema>;
export type CheckInValues = z.infer<typeof checkInFieldsSchema>;

/** A check-in needs a photo and a condition. In a forced one, a note can replace both. */
export function createCheckInSchema(isForced: boolean) {
  return checkInFieldsSchema.superRefine(({ photoUris, condition, note }, context) => {
    function addError(field: keyof CheckInValues, message: string) {
      context.addIssue({ code: 'custom', path: [field], message });
    }

    if (isForced && photoUris.length === 0) {
      if (note === '') addError('note', 'Add a return photo or a note');
      return;
    }
    if (photoUris.length === 0) addError('photoUris', 'Add a return photo');
    if (condition === null) addError('condition', CONDITION_REQUIRED_MESSAGE);
  });
}
