import type { BrewEntry } from './brewEntry';
import { normalizeSearchText } from './searchText';

const MAX_SUGGESTION_COUNT = 6;

/** Maps each normalized bean name of `entries` to its first spelling, in order of occurrence. */
export function indexBeanNames(entries: BrewEntry[]): Map<string, string> {
  const namesByKey = new Map<string, string>();
  for (const name of new Set(entries.map(entry => entry.beanName))) {
    const key = normalizeSearchText(name);
    if (key !== '' && !namesByKey.has(key)) {
      namesByKey.set(key, name);
    }
  }
  return namesByKey;
}

/** The names that contain `text`. Where `text` is already a complete name, all the others. */
export function suggestBeanNames(namesByKey: Map<string, string>, text: string): string[] {
  const query = normalizeSearchText(text);
  const isCompleteName = namesByKey.has(query);
  return [...namesByKey]
    .filter(([key, name]) => (isCompleteName ? name !== text : key.includes(query)))
    .map(([, name]) => name)
    .slice(0, MAX_SUGGESTION_COUNT);
}
