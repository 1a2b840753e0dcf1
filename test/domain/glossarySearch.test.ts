import {
  type GlossaryText,
  groupByInitial,
  searchGlossary,
  sortGlossary,
} from '../../src/domain/glossarySearch';

function createEntry(term: string, overrides: Partial<GlossaryText> = {}) {
  return { term, summary: '', definition: '', ...overrides };
}

function createEntries(...terms: string[]) {
  return terms.map(term => createEntry(term));
}

function listTerms(entries: GlossaryText[]) {
  return entries.map(entry => entry.term);
}

describe('sortGlossary', () => {
  it('sorts an accented letter with its base letter', () => {
    const entries = createEntries('Fines', 'Extraction', 'Écoulement', 'Dose');

    expect(listTerms(sortGlossary(entries, 'fr-FR'))).toEqual([
      'Dose',
      'Écoulement',
      'Extraction',
      'Fines',
    ]);
  });

  it('ignores letter case', () => {
    expect(listTerms(sortGlossary(createEntries('TDS', 'Tasting notes'), 'en-US'))).toEqual([
      'Tasting notes',
      'TDS',
    ]);
  });

  it('leaves its input unchanged', () => {
    const entries = createEntries('Body', 'Acidity');

    sortGlossary(entries, 'en-US');

    expect(listTerms(entries)).toEqual(['Body', 'Acidity']);
  });
});

describe('groupByInitial', () => {
  it('makes one group for each initial', () => {
    expect(groupByInitial(createEntries('Acidity', 'Bed', 'Bloom'))).toEqual([
      { initial: 'A', entries: createEntries('Acidity') },
      { initial: 'B', entries: createEntries('Bed', 'Bloom') },
    ]);
  });

  it('groups an accented initial with its base letter', () => {
    const entries = createEntries('Überextraktion', 'Unterextraktion');

    expect(groupByInitial(entries)).toEqual([{ initial: 'U', entries }]);
  });
});

describe('searchGlossary', () => {
  it.each([
    ['letter case', 'BLOOM', 'Bloom'],
    ['accents in the term', 'proporcao', 'Proporção'],
    ['accents in the query', 'arábica', 'Arabica'],
    ['surrounding spaces', '  bloom ', 'Bloom'],
    ['a hyphen in the term', 'pour over', 'Pour-over'],
    ['a hyphen in the query', 'first-crack', 'First crack'],
    ['an omitted hyphen', 'preinfusion', 'Pré-infusion'],
  ])('ignores %s', (_difference, query, term) => {
    const { termMatches } = searchGlossary(createEntries('Dose', term), query);

    expect(listTerms(termMatches)).toEqual([term]);
  });

  it('ranks a prefix of the term above a match inside the term', () => {
    const { termMatches } = searchGlossary(createEntries('Burr grinder', 'Grind size'), 'grind');

    expect(listTerms(termMatches)).toEqual(['Grind size', 'Burr grinder']);
  });

  it('keeps the order of equal matches', () => {
    const entries = createEntries('Medium roast', 'Dark roast', 'Light roast');

    expect(searchGlossary(entries, 'roast').termMatches).toEqual(entries);
  });

  it.each(['summary', 'definition'])('reports a match in the %s as a mention', field => {
    const entries = [createEntry('Dégazage', { [field]: 'Après la Torréfaction' })];

    expect(searchGlossary(entries, 'torrefaction')).toEqual({ termMatches: [], mentions: entries });
  });

  it('does not repeat a matching term among the mentions', () => {
    const entries = [createEntry('Bed', { definition: 'A flat bed drains evenly.' })];

    expect(searchGlossary(entries, 'bed')).toEqual({ termMatches: entries, mentions: [] });
  });

  it('does not match across the words of a definition', () => {
    const entries = [createEntry('Cupping', { definition: 'It may be done at home.' })];

    expect(searchGlossary(entries, 'bed').mentions).toEqual([]);
  });

  it('treats regular expression syntax as literal text', () => {
    expect(searchGlossary(createEntries('Bloom'), '.*')).toEqual({ termMatches: [], mentions: [] });
  });
});
