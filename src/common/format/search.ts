// While typing 회의, a Korean keyboard shows 횡: the next syllable's initial consonant is first
// attached as a final one. Treating both forms as equal keeps the results steady between keys.
const HANGUL_FINALS = 'ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ';
const HANGUL_INITIALS = 'ᄀᄁᄂᄃᄅᄆᄇᄉᄊᄋᄌᄎᄏᄐᄑᄒ';
const HANGUL_FINAL_PATTERN = new RegExp(`[${HANGUL_FINALS}]`, 'g');

/** Removes differences of case, character width, spacing and Hangul composition. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(HANGUL_FINAL_PATTERN, final => HANGUL_INITIALS.charAt(HANGUL_FINALS.indexOf(final)));
}

interface SearchFields {
  floor: string;
  names: string[];
}

/**
 * Returns the `items` that match `query`, in their original order. A query that equals a floor
 * selects exactly that floor; any other query matches part of a name.
 */
export function filterBySearch<Item>(
  items: Item[],
  query: string,
  getFields: (item: Item) => SearchFields
): Item[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return items;

  const floorMatches = items.filter(
    item => normalizeSearchText(getFields(item).floor) === normalizedQuery
  );
  if (floorMatches.length > 0) return floorMatches;

  return items.filter(item =>
    getFields(item).names.some(name => normalizeSearchText(name).includes(normalizedQuery))
  );
}
