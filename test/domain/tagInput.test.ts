import { listCustomTags, resolveTag } from '../../src/domain/tagInput';
import { createEntry } from '../fixtures/entries';

describe('resolveTag', () => {
  const knownTags = ['sweet', 'Stone fruit'];
  const getGermanLabel = (tag: string) => (tag === 'sweet' ? 'Süß' : tag);

  it.each([
    ['SÜSS', 'sweet'],
    ['Sweet', 'sweet'],
    [' stonefruit ', 'Stone fruit'],
  ])('matches %j to the known tag %j', (text, expectedTag) => {
    expect(resolveTag(text, knownTags, getGermanLabel)).toBe(expectedTag);
  });

  it('keeps a new tag as typed, without surplus spaces', () => {
    expect(resolveTag(' Earl  Grey ', knownTags, getGermanLabel)).toBe('Earl Grey');
  });
});

describe('listCustomTags', () => {
  it('lists each custom tag once and no preset tag', () => {
    const entries = [
      createEntry({ tags: ['sour', 'Plum'] }),
      createEntry({ tags: ['Fig', 'Plum'] }),
    ];

    expect(listCustomTags(entries)).toEqual(['Plum', 'Fig']);
  });
});
