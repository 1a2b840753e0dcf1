import { normalizeSearchText } from './searchText';

/** A glossary term in one language, as plain text. */
export interface GlossaryText {
  term: string;
  summary: string;
  definition: string;
}

interface GlossaryGroup<Entry> {
  initial: string;
  entries: Entry[];
}

interface GlossaryMatches<Entry> {
  /** Entries whose term contains the query. Those that start with it come first. */
  termMatches: Entry[];
  /** The other entries whose summary or definition contains the query. */
  mentions: Entry[];
}

export function sortGlossary<Entry extends GlossaryText>(
  entries: Entry[],
  languageTag: string,
): Entry[] {
  const collator = new Intl.Collator(languageTag);
  return [...entries].sort((left, right) => collator.compare(left.term, right.term));
}

function getInitial({ term }: GlossaryText): string {
  return normalizeSearchText(term).charAt(0).toUpperCase();
}

/** Keeps the order of `entries`. An accented initial joins its base letter. */
export function groupByInitial<Entry extends GlossaryText>(
  entries: Entry[],
): GlossaryGroup<Entry>[] {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    const initial = getInitial(entry);
    groups.set(initial, [...(groups.get(initial) ?? []), entry]);
  }
  return Array.from(groups, ([initial, groupEntries]) => ({ initial, entries: groupEntries }));
}

/** Drops separators, so that "pour over" and "pourover" both find "Pour-over". */
function normalizeTerm(text: string): string {
  return normalizeSearchText(text).replace(/[ -]/g, '');
}

/** Equal matches keep the order of `entries`. */
export function searchGlossary<Entry extends GlossaryText>(
  entries: Entry[],
  query: string,
): GlossaryMatches<Entry> {
  const termQuery = normalizeTerm(query);
  const textQuery = normalizeSearchText(query);
  const prefixMatches: Entry[] = [];
  const substringMatches: Entry[] = [];
  const mentions: Entry[] = [];
  for (const entry of entries) {
    const term = normalizeTerm(entry.term);
    if (term.startsWith(termQuery)) {
      prefixMatches.push(entry);
    } else if (term.includes(termQuery)) {
      substringMatches.push(entry);
    } else if (normalizeSearchText(`${entry.summary} ${entry.definition}`).includes(textQuery)) {
      mentions.push(entry);
    }
  }
  return { termMatches: [...prefixMatches, ...substringMatches], mentions };
}
