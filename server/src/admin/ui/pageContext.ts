import { createContext } from 'preact';
import { useContext } from 'preact/hooks';

import type { TranslationValues } from '../../translations/createTranslator.js';
import type { Locale } from '../../translations/locale.js';
import { type PageState, requireSite } from '../http/pageState.js';
import { getSitePath } from '../paths.js';

export const PageContext = createContext<PageState | undefined>(undefined);

export function usePage(): PageState {
  const page = useContext(PageContext);
  if (!page) throw new Error('usePage requires a page that is rendered by sendPage');
  return page;
}

/** Binds an area's translator to the page's language. */
export function useTranslate<Key>(
  translate: (locale: Locale, key: Key, values?: TranslationValues) => string
) {
  const { locale } = usePage();
  return (key: Key, values?: TranslationValues) => translate(locale, key, values);
}

/** Returns a function that builds paths under the current site. */
export function useSitePath() {
  const site = requireSite(usePage());
  return (subpath?: string) => getSitePath(site.id, subpath);
}
