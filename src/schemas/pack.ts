import { z } from 'zod';

import { daySchema, instantSchema } from './calendar';
import { flavourSchema, shapeSchema } from './wrapper';

const countSchema = z.int().nonnegative();

const packSummarySchema = z.object({
  count: countSchema,
  bareDays: countSchema,
  byPart: z.object({ morning: countSchema, noon: countSchema, evening: countSchema }),
  topShape: shapeSchema.nullable(),
  topFlavour: flavourSchema.nullable(),
});

/** A pack as stored. Its wrapper ids are those in its archive key. */
export const packSchema = z.object({
  id: z.string().min(1),
  weekStart: daySchema,
  weekEnd: daySchema,
  tiedAt: instantSchema,
  summary: packSummarySchema,
});

export type PackSummary = z.infer<typeof packSummarySchema>;
export type Pack = z.infer<typeof packSchema>;
