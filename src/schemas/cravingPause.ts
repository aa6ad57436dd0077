import { z } from 'zod';

import { dayPartSchema, daySchema, instantSchema } from './calendar';

export const PAUSE_MINUTES = [3, 5, 10] as const;

export const cravingPauseSchema = z.object({
  id: z.string().min(1),
  startedAt: instantSchema,
  minutes: z.literal(PAUSE_MINUTES),
  endsAt: instantSchema,
  outcome: z.enum(['running', 'held', 'gaveIn', 'abandoned']),
  part: dayPartSchema,
  day: daySchema,
});

export type CravingPause = z.infer<typeof cravingPauseSchema>;
export type PauseMinutes = CravingPause['minutes'];
export type EndedPauseOutcome = Exclude<CravingPause['outcome'], 'running'>;
