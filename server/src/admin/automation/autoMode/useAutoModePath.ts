import { changeQuery } from '../../http/pageState.js';
import { usePage, useSitePath } from '../../ui/pageContext.js';

/** Builds paths under /auto-mode that keep the list's search and page, to return to the same rows. */
export function useAutoModePath() {
  const page = usePage();
  const listPath = useSitePath()('auto-mode');
  return (subpath = '') => changeQuery({ ...page, path: `${listPath}${subpath}` }, {});
}
