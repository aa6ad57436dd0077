import { z } from 'zod';

import { dayPartSchema, daySchema, instantSchema } from './calendar';

export const SHAPES = ['lolly', 'drop', 'bear', 'bar'] as const;
export const FLAVOURS = [
  'cherry',
  'strawberry',
  'lemon',
  'orange',
  'lime',
  'grape',
  'milk',
  'white',
] as const;

export const shapeSchema = z.enum(SHAPES);
export const flavourSchema = z.enum(FLAVOURS);

export const wrapperSchema = z.object({
  id: z.string().min(1),
  shape: shapeSchema,
  flavour: flavourSchema,
  tag: z.string().min(1),
  laidAt: instantSchema,
  day: daySchema,
  part: dayPartSchema,
  order: z.int(),
  packId: z.string().min(1).nullable(),
});

export type Shape = z.infer<typeof shapeSchema>;
export type Flavour = z.infer<typeof flavourSchema>;
export type Wrapper = z.infer<typeof wrapperSchema>;
/** The fields that the wrapper form edits. */
export type WrapperInput = Pick<Wrapper, 'shape' | 'flavour' | 'tag'>;
