import { z } from 'zod';

import { MIN_LENGTH } from '@/constants/limits';

// Fields that several forms share. An input's `maxLength` enforces the upper limit.

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, 'Enter an email address such as dana@example.com');

export const displayNameSchema = z.string().trim().min(1, 'Enter your name');

export const organisationNameSchema = z
  .string()
  .trim()
  .min(MIN_LENGTH.organisationName, `Enter at least ${MIN_LENGTH.organisationName} characters`);
