import type { BrewEntry } from './brewEntry';
import { normalizeSearchText } from './searchText';

/** A match within this many words of the start is visible without shortening the text. */
const VISIBLE_WORD_COUNT = 8;
const CONTEXT_WORD_COUNT = 5;

export interface SearchDocument {
  entry: BrewEntry;
  /** The entry's searchable fields, after `normalizeSearchText`. */
  text: string;
}

interface ExcerptWord {
  text: string;
  isMatch: boolean;
}

export function parseSearchTerms(query: string): string[] {
  return [...new Set(normalizeSearchText(query).split(' '))].filter(term => term !== '');
}

/** The entries that contain all `terms`, in the order of `index`. */
export function searchEntries(index: SearchDocument[], terms: string[]): BrewEntry[] {
  return index
    .filter(({ text }) => terms.every(term => text.includes(term)))
    .map(({ entry }) => entry);
}

/** The words of `text`, starting shortly before the first that contains one of `terms`. */
export function buildExcerpt(text: string, terms: string[]): ExcerptWord[] {
  const words = text.split(/\s+/).map(word => {
    const normalizedWord = normalizeSearchText(word);
    return { text: word, isMatch: terms.some(term => normalizedWord.includes(term)) };
  });
  const matchIndex = words.findIndex(word => word.isMatch);
  return matchIndex < VISIBLE_WORD_COUNT
    ? words
    : [{ text: '…', isMatch: false }, ...words.slice(matchIndex - CONTEXT_WORD_COUNT)];
}

/** The entries whose beans are `beanName`, ignoring case, accents and spacing. */
export function filterByBeanName(entries: BrewEntry[], beanName: string): BrewEntry[] {
  const normalizedName = normalizeSearchText(beanName);
  // Normalizing is slow, and a journal has far fewer names than entries.
  const distinctNames = [...new Set(entries.map(entry => entry.beanName))];
  const spellings = distinctNames.filter(name => normalizeSearchText(name) === normalizedName);
  return entries.filter(entry => spellings.includes(entry.beanName));
}
