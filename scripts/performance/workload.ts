import type { WrapperInput } from '@schemas/wrapper';

/** A clearing day, on which the most wrappers are unpacked. */
export const TODAY = '2027-01-17';
export const LOCAL_TIME = `${TODAY}T22:00`;

export const SAVED_WRAPPERS: WrapperInput[] = [
  { shape: 'lolly', flavour: 'cherry', tag: 'rainy bus' },
  { shape: 'drop', flavour: 'lemon', tag: 'quiet desk' },
  { shape: 'bar', flavour: 'milk', tag: 'film night' },
];

/** The query after each keystroke. */
export const TYPED_QUERIES = [
  'r',
  'ra',
  'rai',
  'rain',
  'rainy',
  'rainy b',
  'rainy bu',
  'rainy bus',
];
export const MISSPELLED_QUERIES = ['rainey', 'kitchn', 'chery'];
