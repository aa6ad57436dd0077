import { z } from 'zod';

import { instantSchema } from './calendar';

export const CHARM_IDS = [
  'firstWrapper',
  'firstHeldPause',
  'fiveHeldPauses',
  'twoEmptyDays',
  'fourPacks',
  'allFlavours',
] as const;

export const charmSchema = z.object({ id: z.enum(CHARM_IDS), earnedAt: instantSchema });

export type Charm = z.infer<typeof charmSchema>;
export type CharmId = Charm['id'];
