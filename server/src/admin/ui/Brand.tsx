import { ASSETS_PATH, CONSOLE_PATH } from '../paths.js';
import { useTranslate } from './pageContext.js';
import { translateUi } from './translations.js';

export function Brand() {
  const t = useTranslate(translateUi);
  return (
    <a class="brand" href={CONSOLE_PATH}>
      <img src={`${ASSETS_PATH}/icon.svg`} alt="" width="36" height="36" />
      <span>
        <strong>{t('appName')}</strong>
        <small>{t('consoleName')}</small>
      </span>
    </a>
  );
}
