import { indexBeanNames, suggestBeanNames } from '../../src/domain/beanSuggestions';
import { createEntry } from '../fixtures/entries';

function listSuggestions(beanNames: string[], text: string) {
  const entries = beanNames.map(beanName => createEntry({ beanName }));
  return suggestBeanNames(indexBeanNames(entries), text);
}

describe('suggestBeanNames', () => {
  it('lists each name once, in its first spelling, for empty text', () => {
    expect(listSuggestions(['Huila', '', 'Guji', 'HUILA'], '')).toEqual(['Huila', 'Guji']);
  });

  it('matches part of a name, ignoring case and accents', () => {
    expect(listSuggestions(['Huila', 'Tarrazú honey'], 'AZU')).toEqual(['Tarrazú honey']);
  });

  it('lists the other names for a complete name', () => {
    expect(listSuggestions(['Huila', 'Guji'], 'Huila')).toEqual(['Guji']);
  });

  it('lists the first six names at most', () => {
    expect(listSuggestions([...'ABCDEFGH'], '')).toEqual([...'ABCDEF']);
  });
});
