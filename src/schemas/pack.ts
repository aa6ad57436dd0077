import { z } from 'zod';

import { daySchema, instantSchema } from './calendar';
import { flavourSchema, shapeSchema } from './wrapper';

// The summary is derived from the archive and only displayed, so its counts have no range checks.
// Every launch validates every pack, and such checks would double that time.
const packSummarySchema = z.object({
  count: z.number(),
  bareDays: z.number(),
  byPart: z.object({ morning: z.number(), noon: z.number(), evening: z.number() }),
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
