import { Icon } from './Icon.js';
import { useTranslate } from './pageContext.js';
import { translateUi } from './translations.js';

export function CopyableValue({ value }: { value: string }) {
  const t = useTranslate(translateUi);
  return (
    <div class="copyable">
      <code>{value}</code>
      <button class="button" data-copy-text={value} data-copied-label={t('copied')} hidden>
        <Icon name="copy" />
        <span aria-live="polite">{t('copy')}</span>
      </button>
    </div>
  );
}
