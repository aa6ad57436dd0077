import { z } from 'zod';

import { flavourSchema, shapeSchema } from './wrapper';

const MAX_WORD_LENGTH = 12;
const MAX_TAG_LENGTH = 24;
const WHITESPACE_PATTERN = /[\s\u0085]+/g;
/** Combining marks add no length, so their limit bounds the stored size of a tag. */
const WORD_PATTERN = /^(?:[\p{L}\p{Nd}]\p{M}{0,8})+$/u;

export type TagError = 'wordCount' | 'invalidCharacter' | 'wordTooLong' | 'tagTooLong';

/** Returns `text` in NFC, trimmed, with one space in place of each run of whitespace. */
export function normalizeTag(text: string): string {
  return text.normalize('NFC').replace(WHITESPACE_PATTERN, ' ').trim();
}

/** Counts code points. A combining mark counts with its base letter. */
function countCharacters(text: string): number {
  return Array.from(text.replace(/\p{M}/gu, '')).length;
}

export function getTagError(text: string): TagError | null {
  const tag = normalizeTag(text);
  const words = tag.split(' ');
  if (words.length !== 2) return 'wordCount';
  if (!words.every(word => WORD_PATTERN.test(word))) return 'invalidCharacter';
  if (words.some(word => countCharacters(word) > MAX_WORD_LENGTH)) return 'wordTooLong';
  return countCharacters(tag) > MAX_TAG_LENGTH ? 'tagTooLong' : null;
}

/** The output is normalized. The message of an issue is a `TagError`. */
export const tagSchema = z
  .string()
  .overwrite(normalizeTag)
  .superRefine((tag, context) => {
    const error = getTagError(tag);
    if (error) context.addIssue({ code: 'custom', message: error });
  });

export const wrapperInputSchema = z.object({
  shape: shapeSchema,
  flavour: flavourSchema,
  tag: tagSchema,
});
