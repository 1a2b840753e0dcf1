import type { BrewEntry } from './brewEntry';
import { MAX_TAG_LENGTH } from './limits';
import { normalizeSearchText } from './searchText';
import { isPresetTag } from './tags';

function cleanTag(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

function getTagKey(text: string): string {
  return normalizeSearchText(text).replaceAll(' ', '');
}

export function isTagTooLong(text: string): boolean {
  return cleanTag(text).length > MAX_TAG_LENGTH;
}

/** The distinct custom tags of `entries`, in order of first occurrence. */
export function listCustomTags(entries: BrewEntry[]): string[] {
  return [...new Set(entries.flatMap(entry => entry.tags))].filter(tag => !isPresetTag(tag));
}

/**
 * The first of `knownTags` whose label or id equals `text`, ignoring case, accents and spaces.
 * Any other `text` is a new custom tag.
 */
export function resolveTag(
  text: string,
  knownTags: string[],
  getLabel: (tag: string) => string,
): string {
  const key = getTagKey(text);
  return (
    knownTags.find(tag => getTagKey(getLabel(tag)) === key || getTagKey(tag) === key) ??
    cleanTag(text)
  );
}
