import type { Tool } from '@/api/generated';
import { createTextMatcher, foldText } from '@/lib/search-text';

export type SuggestedAttribute = 'category' | 'location';

const MAX_SUGGESTION_COUNT = 10;
const LAST_NUMBER_PATTERN = /\d+(?=\D*$)/;

function incrementTag(tag: string): string {
  return tag.replace(LAST_NUMBER_PATTERN, (digits) =>
    String(BigInt(digits) + 1n).padStart(digits.length, '0'),
  );
}

/** The first free tag after `tag` in its series ("D-09", "D-10"), or '' if `tag` has no number. */
export function suggestNextTag(tag: string, isTaken: (tag: string) => boolean): string {
  if (!LAST_NUMBER_PATTERN.test(tag)) return '';
  let nextTag = incrementTag(tag);
  while (isTaken(nextTag)) nextTag = incrementTag(nextTag);
  return nextTag;
}

/** The distinct values of `attribute`, the most used first. */
export function listUsedValues(tools: readonly Tool[], attribute: SuggestedAttribute): string[] {
  const counts = new Map<string, number>();
  for (const { [attribute]: value } of tools) {
    if (value) counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return [...counts].sort(([, left], [, right]) => right - left).map(([value]) => value);
}

/** The values that match `text`. Once `text` is a whole value, the alternatives show again. */
export function selectSuggestions(usedValues: readonly string[], text: string): string[] {
  const matchesText = createTextMatcher(text);
  const suggestions = usedValues.includes(text)
    ? usedValues
    : usedValues.filter((value) => matchesText(foldText(value)));
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}
