import { z } from 'zod';

import { daySchema } from './calendar';

/** Counted in code points. */
export const MAX_VOW_LENGTH = 40;

const vowTextSchema = z
  .string()
  .refine(text => Array.from(text).length <= MAX_VOW_LENGTH, 'vowTooLong');

/** Normalizes typed text to one trimmed line in NFC. Empty text is valid and means no vow. */
export const vowInputSchema = z
  .string()
  .overwrite(text => text.normalize('NFC').replace(/\s+/g, ' ').trim())
  .pipe(vowTextSchema);

export const vowSchema = z.object({ date: daySchema, text: vowTextSchema });

export type Vow = z.infer<typeof vowSchema>;
