import { changeQuery } from '../http/pageState.js';
import { Icon } from './Icon.js';
import { usePage } from './pageContext.js';

const LANGUAGE_NAMES = { en: 'English', ko: '한국어' };

export function LanguageLink() {
  const page = usePage();
  const otherLocale = page.locale === 'en' ? 'ko' : 'en';
  return (
    <a class="nav-link" href={changeQuery(page, { lang: otherLocale })} lang={otherLocale}>
      <Icon name="language" />
      {LANGUAGE_NAMES[otherLocale]}
    </a>
  );
}
