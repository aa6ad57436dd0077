import { normalizeTag } from '@schemas/tag';
import type { Wrapper } from '@schemas/wrapper';

import { foldText } from './textFolding';

/**
 * Returns the tags in which a word starts with `typedText`, in the order of `wrappers`. Tags that
 * differ only in case appear once.
 */
export function getRecentTags(
  wrappers: readonly Wrapper[],
  typedText: string,
  limit: number
): string[] {
  const wordPrefix = ` ${foldText(normalizeTag(typedText))}`;
  const tagsByLowerCase = new Map<string, string>();
  for (const { tag } of wrappers) {
    if (tagsByLowerCase.size >= limit) break;
    const lowerCaseTag = tag.toLowerCase();
    if (!tagsByLowerCase.has(lowerCaseTag) && ` ${foldText(tag)}`.includes(wordPrefix)) {
      tagsByLowerCase.set(lowerCaseTag, tag);
    }
  }
  return [...tagsByLowerCase.values()];
}
