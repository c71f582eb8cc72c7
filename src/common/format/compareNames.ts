// `localeCompare` would create a collator for each comparison on Hermes.
const collator = new Intl.Collator(undefined, { numeric: true });

/** Orders names alphabetically, with `Room 2` before `Room 10`. */
export const compareNames = (first: string, second: string) => collator.compare(first, second);
