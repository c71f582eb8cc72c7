import fc from 'fast-check';

import { filterBySearch } from '~common/format/search';

const PROPERTY_OPTIONS = { seed: 42, numRuns: 200 };

const SPACES = [
  { name: 'Board room', floor: '3F' },
  { name: '회의실', floor: '3F' },
  { name: '3F overflow', floor: '4F' },
  { name: 'Sky lounge', floor: '13F' },
];

const searchSpaces = (spaces, query) =>
  filterBySearch(spaces, query, ({ name, floor }) => ({ floor, names: [name] }));
const searchNames = query => searchSpaces(SPACES, query).map(space => space.name);

describe('filterBySearch', () => {
  it('matches only that floor when the query is a floor', () => {
    expect(searchNames('3F')).toEqual(['Board room', '회의실']);
  });

  it('matches names when the query is not a floor', () => {
    expect(searchNames('3F over')).toEqual(['3F overflow']);
  });

  it.each(['３ｆ', ' 3f '])('treats "%s" as the floor 3F', query => {
    expect(searchNames(query)).toEqual(['Board room', '회의실']);
  });

  it('matches decomposed Hangul', () => {
    expect(searchNames('회의실'.normalize('NFD'))).toEqual(['회의실']);
  });

  it.each(['ㅎ', '횡', '회읫', '회의시'])('matches half-typed Hangul "%s"', query => {
    expect(searchNames(query)).toEqual(['회의실']);
  });

  it('returns every item for a blank query', () => {
    expect(searchSpaces(SPACES, '  ')).toEqual(SPACES);
  });

  it('treats regular expression syntax as text', () => {
    expect(searchNames('.*')).toEqual([]);
  });

  it('finds a name by each of its prefixes', () => {
    const characters = fc.array(fc.constantFrom(...'aBé 7회의실닭Ｚ'), { minLength: 1 });
    fc.assert(
      fc.property(characters, fc.nat(), (nameCharacters, prefixLength) => {
        const space = { name: nameCharacters.join(''), floor: '1F' };
        expect(searchSpaces([space], space.name.slice(0, prefixLength % 12))).toEqual([space]);
      }),
      PROPERTY_OPTIONS
    );
  });

  it('returns exactly the spaces of a floor whatever their names are', () => {
    const floor = fc.constantFrom('B1', '1F', '3F', '11F', '13F');
    const spaces = fc.array(fc.record({ floor, name: floor }), { minLength: 1 });
    fc.assert(
      fc.property(spaces, items => {
        const query = items[0].floor;
        expect(searchSpaces(items, query)).toEqual(items.filter(item => item.floor === query));
      }),
      PROPERTY_OPTIONS
    );
  });
});
